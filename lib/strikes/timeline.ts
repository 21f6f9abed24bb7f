// What happens when: lanes become ordered segments that never overlap.
import type { UsualWindows } from '@/constants/operators'
import { memoByKey, memoByObject } from '@/lib/memo'
import { parseMinutes, partsOf, type Day, type Instant } from '@/lib/time/days'
import { isSundayOrHoliday } from '@/lib/time/holidays'
import { romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import type { Lane } from './lanes'
import type { Service, Strike } from './model'
import { extentOf, lastEnd, occurrences, type Interval } from './spans'

/** Where strikes overlap, the most severe one shows. */
const SEVERITY = { guaranteed: 0, usual: 1, unknown: 2, risk: 3 }
export type SegmentKind = keyof typeof SEVERITY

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
function usualHoursOn(usual: UsualWindows, day: Day): string[] {
  if (usual.weak || usual.exceptMonths?.includes(partsOf(day).month)) return []
  return usual.holidayHours && isSundayOrHoliday(day) ? usual.holidayHours : usual.hours
}

function windowsOf({ service, usual }: Lane, within: Interval): Interval[] {
  if (!usual) return occurrences(service.windows, within)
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
        // A usual window from 00:00 is one from the start of service.
        fromServiceStart:
          (span.fromServiceStart && cursor === span.start) || (kind === 'usual' && romeMinutes(cursor) === 0),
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
  const worstFirst = segments.sort((a, b) => SEVERITY[b.kind] - SEVERITY[a.kind])
  const result: Segment[] = []
  let last: Segment | undefined
  for (let index = 1; index < ordered.length; index++) {
    const start = ordered[index - 1]!
    const end = ordered[index]!
    const worst = worstFirst.find((segment) => segment.start <= start && segment.end >= end)
    if (!worst) continue
    if (last?.end !== start || last.kind !== worst.kind) {
      const fromServiceStart = worst.fromServiceStart && worst.start === start
      result.push(
        (last = { start, end, kind: worst.kind, fromServiceStart, toServiceEnd: false, runsOn: false }),
      )
    }
    last.end = end
    last.toServiceEnd = worst.toServiceEnd && worst.end === end
  }
  if (last && segments.some((segment) => segment.runsOn))
    Object.assign(last, { runsOn: true, toServiceEnd: false })
  return result
}

const hoursKey = memoByObject(({ spans, windows }: Service) => JSON.stringify([spans, windows]))

/** The notices of one stoppage mostly have the same hours, which need working out only once. */
function distinct(lanes: readonly Lane[]): readonly Lane[] {
  if (lanes.length < 3) return lanes
  const seen = new Map<string, Lane['usual'][]>()
  return lanes.filter(({ service, usual }) => {
    const key = hoursKey(service)
    const usuals = seen.get(key)
    if (usuals?.includes(usual)) return false
    return usuals ? usuals.push(usual) : seen.set(key, [usual])
  })
}

/** The union of some lanes within an interval. Windows appear only inside a strike. */
export function segmentsIn(lanes: readonly Lane[], within: Interval): Segment[] {
  const segments: Segment[] = []
  for (const lane of distinct(lanes)) laneSegments(lane, within, segments)
  const isPlain = segments.every((segment, index) => {
    const before = segments[index - 1]
    return (
      !before || before.end < segment.start || (before.end === segment.start && before.kind !== segment.kind)
    )
  })
  return isPlain ? segments : union(segments)
}

export const segmentsOn = (lanes: readonly Lane[], day: Day): Segment[] => segmentsIn(lanes, dayInterval(day))

export const strikesOnDay = (strike: Strike, lane: Lane, day: Day): boolean =>
  strike.firstDay <= day &&
  day <= strike.lastDay &&
  (strike.firstDay === strike.lastDay || occurrences(lane.service.spans, dayInterval(day)).length > 0)

export const lanesExtent = (lanes: readonly Lane[]): Interval =>
  extentOf(lanes.flatMap((lane) => lane.service.spans))

export const segmentAt = (segments: readonly Segment[], instant: Instant): Segment | undefined =>
  segments.find(({ start, end }) => start <= instant && instant < end)

/** A moment that is shown in words when the notice says "end of service". */
export type Edge = { at: Instant; inWords: boolean }

const DAYS_FOLLOWED = 7

/** Follows one of a day's segments through those that adjoin it and are `alike`, past midnight too. */
export function followed(
  lanes: readonly Lane[],
  ofDay: Segment[],
  from: Segment,
  alike: (next: Segment) => boolean,
): Edge & { next: Segment | null } {
  const day = romeDay(from.start)
  const reachesMidnight = ofDay.at(-1)?.end === romeInstant(day + 1)
  const ahead = reachesMidnight ? segmentsIn(lanes, dayInterval(day + 1, day + DAYS_FOLLOWED)) : []
  let last = from
  for (const next of [...ofDay, ...ahead]) {
    if (next.end <= last.end) continue
    const adjoins = next.start === last.end && !last.toServiceEnd
    if (!adjoins || !alike(next))
      return { at: last.end, inWords: last.toServiceEnd, next: adjoins ? next : null }
    last = next
  }
  return { at: last.runsOn ? lanesExtent(lanes).end : last.end, inWords: last.toServiceEnd, next: null }
}

/** The first day after `today` on which some lanes strike, or Infinity. */
export function nextDayOf(lanes: readonly Lane[], today: Day): Day {
  const tomorrow = romeInstant(today + 1)
  let day = Infinity
  for (const lane of lanes) {
    for (const span of lane.service.spans) {
      if (lastEnd(span) > tomorrow) day = Math.min(day, Math.max(romeDay(span.start), today + 1))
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
