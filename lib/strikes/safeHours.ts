// The nearest times at which a departure that is at risk would not be.
import type { Instant } from '@/lib/time/days'
import { romeMinutes } from '@/lib/time/rome'
import { isWindow, segmentAt, type Segment } from './timeline'

/** What lies beyond an edge of the hours at risk: a window, or no strike at all. */
export type SafeEdge = {
  at: Instant
  kind: 'guaranteed' | 'usual' | 'noStrike'
  /** When the safe hours before it begin, if the strike stops the service earlier that day too. */
  since?: Instant
}

const LAST_MINUTE = 23 * 60 + 59

/** Whether a segment runs to the end of its day, so that no service resumes after it. */
export const closesDay = ({ end }: Segment): boolean => [0, LAST_MINUTE].includes(romeMinutes(end))

/** The edges of the unbroken risk around a departure, within its day. */
export function safeAround(
  segments: Segment[],
  departure: Instant,
): { before: SafeEdge | null; after: SafeEdge | null } {
  const current = segmentAt(segments, departure)
  if (!current || isWindow(current)) return { before: null, after: null }
  const edge = (at: Instant, beyond: Segment | undefined): SafeEdge => ({
    at,
    kind: beyond?.kind === 'usual' || beyond?.kind === 'guaranteed' ? beyond.kind : 'noStrike',
  })
  const previous = ({ start }: Segment) => segments.find(({ end }) => end === start)
  const next = ({ end }: Segment) => segments.find(({ start }) => start === end)
  const outermost = (from: Segment, step: typeof next): Segment => {
    const beyond = step(from)
    return beyond && !isWindow(beyond) ? outermost(beyond, step) : from
  }
  const [first, last] = [outermost(current, previous), outermost(current, next)]
  const earlier = segments.filter((one) => !isWindow(one) && one.end < first.start).at(-1)
  const since = earlier && { since: previous(first)?.start ?? earlier.end }
  return {
    before: romeMinutes(first.start) === 0 ? null : { ...edge(first.start, previous(first)), ...since },
    after: closesDay(last) ? null : edge(last.end, next(last)),
  }
}
