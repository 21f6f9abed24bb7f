import type { Day, Instant } from '@/lib/time/days'
import { addRomeDays, romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import type { Span } from './model'

export type Interval = { start: Instant; end: Instant }

export const dayInterval = (first: Day, last = first): Interval => ({
  start: romeInstant(first),
  end: romeInstant(last + 1),
})

export const lastEnd = (span: Span): Instant => addRomeDays(span.end, span.days - 1)

/** From the first start to the last end of some spans. */
export function extentOf(spans: readonly Span[]): Interval {
  let start = Infinity
  let end = -Infinity
  for (const span of spans) {
    start = Math.min(start, span.start)
    end = Math.max(end, lastEnd(span))
  }
  return { start, end }
}

export const isWholeDays = (span: Interval): boolean =>
  romeMinutes(span.start) === 0 && romeMinutes(span.end) === 0

/** Windows may overlap as written, and so may recurrences around a clock change. */
function disjoint(spans: Span[]): Span[] {
  let free = -Infinity
  return spans
    .sort((a, b) => a.start - b.start)
    .flatMap((span) => {
      const start = Math.max(span.start, free)
      free = Math.max(span.end, free)
      return span.end <= start ? [] : start === span.start ? span : { ...span, start }
    })
}

/** The recurrences of some spans that touch an interval, in order. Work grows with the interval, not with their length. */
export function occurrences(spans: readonly Span[], within: Interval): Span[] {
  const found: Span[] = []
  for (const span of spans) {
    const firstStep = span.days > 1 ? Math.max(romeDay(within.start) - romeDay(span.end), 0) : 0
    for (let step = firstStep; step < span.days; step++) {
      const start = addRomeDays(span.start, step)
      if (start >= within.end) break
      const end = addRomeDays(span.end, step)
      // An hour that a clock change skips leaves nothing.
      if (end > within.start && end > start)
        found.push(span.days === 1 ? span : { ...span, start, end, days: 1 })
    }
  }
  return found.length > 1 ? disjoint(found) : found
}

/** Something that changes only at some edges, as a function of time. Each stretch between two is worked out once. */
export function stepwise<Value>(
  within: Interval,
  edges: Instant[],
  read: (stretch: Interval) => Value,
): (now: Instant) => Value {
  const inside = edges.filter((at) => within.start < at && at < within.end).sort((a, b) => a - b)
  const values: Value[] = []
  return (now) => {
    let step = 0
    while (step < inside.length && inside[step]! <= now) step++
    return (values[step] ??= read({
      start: inside[step - 1] ?? within.start,
      end: inside[step] ?? within.end,
    }))
  }
}
