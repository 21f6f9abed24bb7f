// What happens when: lanes become ordered segments that never overlap.
import type { UsualWindows } from '@/constants/operators'
import { memoByKey } from '@/lib/memo'
import { parseMinutes, partsOf, type Day, type Instant } from '@/lib/time/days'
import { isSundayOrHoliday } from '@/lib/time/holidays'
import { romeDay, romeInstant } from '@/lib/time/rome'
import type { Lane } from './lanes'
import { extentOf, occurrences, type Interval } from './spans'

/** From the safest to the worst, which is the one that shows where strikes overlap. */
const KINDS = ['guaranteed', 'usual', 'unknown', 'risk'] as const
export type SegmentKind = (typeof KINDS)[number]

export type Segment = Interval & {
  kind: SegmentKind
  fromServiceStart: boolean
  toServiceEnd: boolean
  /** It is cut off here only because the day ends. */
  runsOn: boolean
}

export const isWindow = ({ kind }: Pick<Segment, 'kind'>): boolean =>
  kind === 'guaranteed' || kind === 'usual'

export const dayInterval = (first: Day, last = first): Interval => ({
  start: romeInstant(first),
  end: romeInstant(last + 1),
})

const minutesOf = memoByKey((hours: string) => [parseMinutes(hours), parseMinutes(hours.slice(6))] as const)

/** The "HH:mm-HH:mm" windows that can be relied on for a day. */
export function usualHoursOn(usual: UsualWindows, day: Day): string[] {
  if (usual.weak || usual.exceptMonths?.includes(partsOf(day).month)) return []
  return usual.holidayHours && isSundayOrHoliday(day) ? usual.holidayHours : usual.hours
}

function windowsOf({ service, usual }: Lane, within: Interval): Interval[] {
  if (!usual) return occurrences(service.windows, within).sort((a, b) => a.start - b.start)
  const windows = []
  for (let day = romeDay(within.start), last = romeDay(within.end - 1); day <= last; day++) {
    for (const hours of usualHoursOn(usual, day)) {
      const minutes = minutesOf(hours)
      windows.push({ start: romeInstant(day, minutes[0]), end: romeInstant(day, minutes[1]) })
    }
  }
  return windows
}

function laneSegments(lane: Lane, within: Interval, segments: Segment[]): void {
  const windowKind = lane.usual ? 'usual' : 'guaranteed'
  for (const span of occurrences(lane.service.spans, within)) {
    const end = Math.min(span.end, within.end)
    let cursor = Math.max(span.start, within.start)
    const advance = (until: Instant, kind: SegmentKind) => {
      if (until <= cursor) return
      segments.push({
        start: cursor,
        end: until,
        kind,
        fromServiceStart: span.fromServiceStart && cursor === span.start,
        toServiceEnd: span.toServiceEnd && until === span.end,
        runsOn: until === within.end && span.end > until,
      })
      cursor = until
    }
    const strikeKind = span.known ? 'risk' : 'unknown'
    for (const window of windowsOf(lane, { start: cursor, end })) {
      if (window.end <= cursor || window.start >= end) continue
      advance(window.start, strikeKind)
      advance(Math.min(window.end, end), windowKind)
    }
    advance(end, strikeKind)
  }
}

/** The worst that any of the segments says about each moment. */
function union(segments: Segment[]): Segment[] {
  const edges = new Set<Instant>()
  for (const { start, end } of segments) edges.add(start).add(end)
  const ordered = [...edges].sort((a, b) => a - b)
  const result: Segment[] = []
  for (let index = 1; index < ordered.length; index++) {
    const start = ordered[index - 1]!
    const end = ordered[index]!
    let worst: Segment | undefined
    for (const segment of segments) {
      if (segment.start > start || segment.end < end) continue
      if (!worst || KINDS.indexOf(segment.kind) > KINDS.indexOf(worst.kind)) worst = segment
    }
    if (!worst) continue
    const toServiceEnd = worst.toServiceEnd && worst.end === end
    const runsOn = segments.some((segment) => segment.runsOn && segment.end === end)
    const last = result.at(-1)
    if (last?.end === start && last.kind === worst.kind) Object.assign(last, { end, toServiceEnd, runsOn })
    else
      result.push({
        start,
        end,
        kind: worst.kind,
        fromServiceStart: worst.fromServiceStart && worst.start === start,
        toServiceEnd,
        runsOn,
      })
  }
  return result
}

/** The union of some lanes within an interval. Windows appear only inside a strike. */
export function segmentsIn(lanes: readonly Lane[], within: Interval): Segment[] {
  const segments: Segment[] = []
  for (const lane of lanes) laneSegments(lane, within, segments)
  const isPlain = segments.every((segment, index) => {
    const before = segments[index - 1]
    return (
      !before || before.end < segment.start || (before.end === segment.start && before.kind !== segment.kind)
    )
  })
  return isPlain ? segments : union(segments)
}

export const segmentsOn = (lanes: readonly Lane[], day: Day): Segment[] => segmentsIn(lanes, dayInterval(day))

export const lanesExtent = (lanes: readonly Lane[]): Interval =>
  extentOf(lanes.flatMap((lane) => lane.service.spans))

export const segmentAt = (segments: readonly Segment[], instant: Instant): Segment | undefined =>
  segments.find(({ start, end }) => start <= instant && instant < end)

/** A moment that is shown in words when the notice says "end of service". */
export type Edge = { at: Instant; inWords: boolean }

const DAYS_FOLLOWED = 7

/** Follows a segment through those that adjoin it and are `alike`, past midnight too. */
export function followed(
  lanes: readonly Lane[],
  from: Segment,
  alike: (next: Segment) => boolean,
): Edge & { next: Segment | null } {
  const day = romeDay(from.start)
  let last = from
  for (const within of [dayInterval(day), dayInterval(day + 1, day + DAYS_FOLLOWED)]) {
    for (const next of segmentsIn(lanes, within)) {
      if (next.end <= last.end) continue
      const adjoins = next.start === last.end && !last.toServiceEnd
      if (!adjoins || !alike(next))
        return { at: last.end, inWords: last.toServiceEnd, next: adjoins ? next : null }
      last = next
    }
    if (last.end < within.end || last.toServiceEnd) break
  }
  return { at: last.runsOn ? lanesExtent(lanes).end : last.end, inWords: last.toServiceEnd, next: null }
}

export function strikeEnd(lanes: readonly Lane[], from: Segment): Edge {
  const { at, inWords } = followed(lanes, from, () => true)
  return { at, inWords }
}

/** The first day after `today` on which some lanes strike, or Infinity. */
export function nextDayOf(lanes: readonly Lane[], today: Day): Day {
  let day = Infinity
  for (const lane of lanes) {
    for (const span of lane.service.spans) {
      if (romeDay(extentOf([span]).end - 1) > today)
        day = Math.min(day, Math.max(romeDay(span.start), today + 1))
    }
  }
  return day
}

/** The modes of a strike that are stopped at an instant: inside a span, and outside any window. */
export function stoppedModes(lanes: readonly Lane[], instant: Instant): Lane['modes'] {
  const day = romeDay(instant)
  return lanes.flatMap((lane) => {
    const segment = segmentAt(segmentsOn([lane], day), instant)
    return segment && !isWindow(segment) ? lane.modes : []
  })
}
