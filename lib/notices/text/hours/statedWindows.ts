// Guaranteed windows that a notice states.
import type { Days } from '@/lib/strikes/hours'
import type { Span } from '@/lib/strikes/model'
import { DAY, MINUTES_PER_DAY } from '@/lib/time/days'
import { momentAt } from '../grammar/timeRules'
import { placeDated, plain, toSpan } from './stretches'
import type { Range } from '../clauses/timings'

function windowOn(from: number, to: number, { first, last }: Days): Span {
  const start = first * MINUTES_PER_DAY
  return toSpan(plain(start + from, start + to + (to <= from ? MINUTES_PER_DAY : 0), true, last - first + 1))
}

/** A window that recurs on every day that a strike may touch. */
export const dailyWindow = (from: number, to: number, { first, last }: Days): Span =>
  windowOn(from, to, { first: first - 2, last: last + 1 })

/** `days` are those that the text gives the windows, if it gives any. */
export function readWindows(ranges: Range[], row: Days, days: Days[] | null): Span[] {
  return ranges
    .flatMap(({ from, to }) => {
      if (!to) return []
      // "fino alle 8" guarantees service from its start.
      const range = { from: from ?? momentAt(0), to, known: true }
      if (range.from.date || to.date) return toSpan(placeDated(range, { ...row, mayStartOnEve: true }))
      return (
        days?.map((some) => windowOn(range.from.minutes, to.minutes, some)) ??
        dailyWindow(range.from.minutes, to.minutes, row)
      )
    })
    .filter(({ start, end }) => end > start && end - start < DAY)
}
