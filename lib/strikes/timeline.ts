// What happens when: lanes become ordered segments that never overlap.
import { memoByObject } from '@/lib/memo'
import { MINUTE, type Day, type Instant } from '@/lib/time/days'
import { romeMinutes } from '@/lib/time/rome'
import type { Lane } from './lanes'
import type { Service } from './model'
import { dayInterval, occurrences, type Interval } from './spans'
import { windowsOf } from './laneWindows'

/** Where strikes overlap, the most severe one shows. */
const SEVERITY = { guaranteed: 0, usual: 1, unknown: 2, risk: 3 }
export type SegmentKind = keyof typeof SEVERITY

export type Segment = Interval & {
  kind: SegmentKind
  fromServiceStart: boolean
  toServiceEnd: boolean
  /** It is cut off here only because the day ends. */
  runsOn: boolean
  /** It starts here only because the day does. */
  ranIn: boolean
}

export const isWindow = ({ kind }: Pick<Segment, 'kind'>): boolean =>
  kind === 'guaranteed' || kind === 'usual'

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
        ranIn: cursor === within.start && span.start < cursor,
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
      const ranIn = segments.some((segment) => segment.ranIn && segment.start === start)
      result.push(
        (last = {
          start,
          end,
          kind: worst.kind,
          fromServiceStart,
          toServiceEnd: false,
          runsOn: false,
          ranIn,
        }),
      )
    }
    last.end = end
    last.toServiceEnd = segments.some((segment) => segment.toServiceEnd && segment.end === end)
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

export const segmentAt = (segments: readonly Segment[], instant: Instant): Segment | undefined =>
  segments.find(({ start, end }) => start <= instant && instant < end)

/** Equal for two days whose segments show the same clock times. */
export const shapeOf = (segments: Segment[]): string =>
  segments
    .map(
      ({ kind, start, end, toServiceEnd }) =>
        `${kind}${romeMinutes(start)}-${romeMinutes(end)}${toServiceEnd}`,
    )
    .join()

// Notices write 09:01–16:59 for 09:00–17:00.
export const roundedDown = (at: Instant): Instant => (romeMinutes(at) % 15 === 1 ? at - MINUTE : at)
export const roundedUp = (at: Instant): Instant => (romeMinutes(at) % 15 === 14 ? at + MINUTE : at)

/** A segment as sentences give it. A strike can only grow, and a window only shrink. */
export const widened = (segment: Segment): Segment =>
  isWindow(segment)
    ? { ...segment, start: roundedUp(segment.start), end: roundedDown(segment.end) }
    : { ...segment, start: roundedDown(segment.start), end: roundedUp(segment.end) }
