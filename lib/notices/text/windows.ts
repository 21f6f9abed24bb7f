// Guaranteed windows that a notice states.
import type { Span } from '@/lib/strikes/model'
import { DAY, MINUTES_PER_DAY } from '@/lib/time/days'
import type { Hours } from './hours'
import { at, placeDated, plain, toSpan, type RowDays } from './stretches'

/** A window that recurs on every day that a strike may touch. */
export function dailyWindow(from: number, to: number, { first, last }: RowDays): Span {
  const eve = (first - 2) * MINUTES_PER_DAY
  return toSpan(plain(eve + from, eve + to + (to <= from ? MINUTES_PER_DAY : 0), true, last - first + 4))
}

export function readWindows(hours: Hours[], row: RowDays): Span[] {
  return hours.flatMap((one) => {
    if (one.kind !== 'range' || !one.to) return []
    // "fino alle 8" guarantees service from its start.
    const range = { from: one.from ?? at(0), to: one.to, known: true }
    const window =
      range.from.date || range.to.date
        ? toSpan(placeDated(range, { ...row, mayStartOnEve: true }))
        : dailyWindow(range.from.minutes, range.to.minutes, row)
    return window.end > window.start && window.end - window.start < DAY ? window : []
  })
}

const FIRST_SERVICE = 5 * 60
const LONGEST_GUARANTEE = 9 * 60

/** The law guarantees about six hours. Ranges that fill the day to its end are the strike's own. */
export function couldBeWindows(hours: Hours[]): boolean {
  const ranges = hours.filter((one) => one.kind === 'range')
  const total = ranges.reduce((sum, { from, to }) => {
    if (!to) return Infinity
    const start = from?.minutes ?? 0
    return (
      sum + Math.max((to.minutes <= start ? MINUTES_PER_DAY : to.minutes) - Math.max(start, FIRST_SERVICE), 0)
    )
  }, 0)
  const lastsADay = ranges.some(
    ({ from, to }) => from && to && (from.minutes - to.minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY <= 1,
  )
  return ranges.length > 0 && total <= LONGEST_GUARANTEE && !lastsADay
}
