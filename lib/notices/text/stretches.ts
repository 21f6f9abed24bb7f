// Ranges of clock times are placed on a row's days.
import type { Span } from '@/lib/strikes/model'
import { MINUTES_PER_DAY, dayFrom, partsOf, type Day } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import type { WrittenDate } from './dates'
import type { Hours, Moment } from './hours'

export type RowDays = { first: Day; last: Day }

export type Setting = RowDays & {
  /** One mode of a general strike, which may start on the eve of the row's first day. */
  mayStartOnEve: boolean
}

/** Like a span, but in minutes on an Italian clock from 1970, where every day has 24 hours. */
export type Stretch = Span
type Range = { from: Moment; to: Moment; known: boolean }

export const dayOf = (minutes: number) => Math.floor(minutes / MINUTES_PER_DAY)
const instantOf = (minutes: number) => romeInstant(0, minutes)
export const toSpan = ({ start, end, days, known, fromServiceStart, toServiceEnd }: Stretch): Span => ({
  start: instantOf(start),
  end: instantOf(end),
  days,
  known,
  fromServiceStart,
  toServiceEnd,
})

export function plain(start: number, end: number, known = true, days = 1): Stretch {
  return { start, end, days, known, fromServiceStart: false, toServiceEnd: false }
}

/** The day nearest to the row that a written date can mean. The year is not trusted: it is often a slip. */
function resolve(written: WrittenDate, row: RowDays, base: Day): Day {
  if ('daysAfter' in written) return base + written.daysAfter
  const { year, month } = partsOf(row.first)
  const candidates = [-1, 0, 1].map((step) =>
    written.month === null
      ? dayFrom(year, month + step, written.date)
      : dayFrom(year + step, written.month, written.date),
  )
  const distance = (day: Day) => Math.max(row.first - day, day - row.last, 0)
  return candidates.reduce((best, day) => (distance(day) < distance(best) ? day : best))
}

function stretchOf({ from, to, known }: Range, startDay: Day, endDay: Day, days = 1): Stretch {
  return {
    start: startDay * MINUTES_PER_DAY + from.minutes,
    end: endDay * MINUTES_PER_DAY + to.minutes,
    days,
    known,
    fromServiceStart: from.inWords,
    toServiceEnd: to.inWords,
  }
}

const isOvernight = ({ from, to }: Range) => to.minutes <= from.minutes

function placeUndated(range: Range, setting: Setting): Stretch {
  const { first, last } = setting
  if (!isOvernight(range)) return stretchOf(range, first, first, last - first + 1)
  const isEveToEvening = range.from.minutes >= 20 * 60 && range.to.minutes >= 12 * 60
  if (setting.mayStartOnEve && isEveToEvening && first === last) return stretchOf(range, first - 1, first)
  return stretchOf(range, first, first + 1, Math.max(last - first, 1))
}

export function placeDated(range: Range, setting: Setting): Stretch {
  const { from, to } = range
  const { first, last } = setting
  const night = isOvernight(range) ? 1 : 0
  const writtenStart = from.date && resolve(from.date, setting, first)
  const endDay = to.date ? resolve(to.date, setting, writtenStart ?? first) : writtenStart! + night
  const startDay = writtenStart ?? endDay - night
  const stretch = stretchOf(range, startDay, endDay)

  const isNear = startDay >= first - 1 && startDay <= last && endDay >= first && endDay <= last + 1
  const wasMoved = !setting.mayStartOnEve && (startDay - first) * (endDay - last) > 0
  if (isNear && !wasMoved && stretch.end > stretch.start) return stretch
  // The text's dates contradict the row's, which win.
  return endDay !== startDay && last > first ? stretchOf(range, first, last) : placeUndated(range, setting)
}

export const at = (minutes: number, date: WrittenDate | null = null): Moment => ({
  minutes,
  inWords: false,
  date,
})

/** Completes half a range from the stated length, or else marks what it could cover as unknown. */
function completed(
  hours: Hours & { kind: 'range' },
  previous: Range | undefined,
  length: number | null,
  row: RowDays,
): Range | null {
  const { from, to } = hours
  if (from && to) {
    // Midnight opens a day as well as closing it, unless its date says which.
    const opensDay = from.minutes === MINUTES_PER_DAY && !(from.date && to.date)
    return { from: opensDay ? at(0, from.date) : from, to, known: true }
  }
  if (previous) return { from: at(previous.to.minutes), to: at(MINUTES_PER_DAY), known: false }
  if (from && length) {
    const daysAfter = Math.floor((from.minutes + length - 1) / MINUTES_PER_DAY)
    const end = from.minutes + length - daysAfter * MINUTES_PER_DAY
    if (daysAfter === 0) return { from, to: at(end), known: true }
    return { from: { ...from, date: from.date ?? { daysAfter: 0 } }, to: at(end, { daysAfter }), known: true }
  }
  if (from) return { from, to: at(MINUTES_PER_DAY, from.date && partsOf(row.last)), known: false }
  return to && { from: at(0, to.date && partsOf(row.first)), to, known: false }
}

const startingOn = (range: Range, date: WrittenDate): Range => ({ ...range, from: { ...range.from, date } })

export function placeRanges(hours: Hours[], setting: Setting): Stretch[] {
  const length = hours.find((one) => one.kind === 'length')?.minutes ?? null
  const ranges: Range[] = []
  let heading: WrittenDate[] = []
  for (const one of hours) {
    if (one.kind === 'dates') heading = one.isPeriod ? [] : one.dates
    const previous = ranges.at(-1)
    const range = one.kind === 'range' ? completed(one, previous, length, setting) : null
    if (!range) continue
    // "dalle 22 alle 24 e dalle 0 alle 2" over two days is one night.
    const passesMidnight =
      previous?.to.minutes === MINUTES_PER_DAY && range.from.minutes <= 1 && setting.last > setting.first
    if (heading.length > 0 && !range.from.date) ranges.push(...heading.map((date) => startingOn(range, date)))
    else if (passesMidnight && !previous.from.date && range.to.minutes <= previous.from.minutes)
      previous.to = range.to
    else ranges.push(range)
  }
  // "dalle 9 alle 13 del 5/3 e del 12/3": a date with no hours of its own has those before it.
  const closing = hours.at(-1)
  const lastRange = ranges.at(-1)
  if (closing?.kind === 'dates' && !closing.isPeriod && lastRange?.to.date && !lastRange.from.date) {
    const undated = ranges
      .filter(({ from }) => !from.date)
      .map((range) => ({ ...range, to: { ...range.to, date: null } }))
    ranges.push(...closing.dates.flatMap((date) => undated.map((range) => startingOn(range, date))))
  }
  // In "dalle 9 alle 13 e dalle 15 alle 18 del 5/3", the date at the end holds for both.
  let closingDate: WrittenDate | null = null
  return ranges.reverse().map((range) => {
    if (range.from.date || range.to.date) {
      closingDate = range.from.date || isOvernight(range) ? null : range.to.date
      return placeDated(range, setting)
    }
    if (closingDate) return placeDated({ ...range, to: { ...range.to, date: closingDate } }, setting)
    return placeUndated(range, setting)
  })
}
