// Ranges of clock times are placed on a row's days.
import type { Days } from '@/lib/strikes/hours'
import type { Span } from '@/lib/strikes/model'
import { MINUTES_PER_DAY, dayFrom, partsOf, type Day } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { momentAt } from '../grammar/timeRules'
import type { Range } from '../clauses/timings'
import type { Moment, WrittenDate } from '../tokens'

export type Dating = Days & {
  /** One mode of a general strike, which may start on the eve of the row's first day. */
  mayStartOnEve: boolean
}

/** Like a span, but in minutes on an Italian clock from 1970, where every day has 24 hours. */
export type Stretch = Span
type Whole = { from: Moment; to: Moment; known: boolean }

export const dayOf = (minutes: number) => Math.floor(minutes / MINUTES_PER_DAY)
const instantOf = (minutes: number) => romeInstant(0, minutes)
export const toSpan = (stretch: Stretch): Span => ({
  ...stretch,
  start: instantOf(stretch.start),
  end: instantOf(stretch.end),
})

export function plain(start: number, end: number, known = true, days = 1): Stretch {
  return { start, end, days, known, fromServiceStart: false, toServiceEnd: false }
}

export const lastEndOf = ({ end, days }: Stretch): number => end + (days - 1) * MINUTES_PER_DAY

export const wholeDays = ({ first, last }: Days, known: boolean): Stretch =>
  plain(first * MINUTES_PER_DAY, (last + 1) * MINUTES_PER_DAY, known)

/** 1970 began on a Thursday. */
const FIRST_WEEKDAY = 4

function daysMeant(written: Exclude<WrittenDate, { daysAfter: number }>, near: Day): Day[] {
  if ('weekday' in written) {
    const next = near + ((written.weekday - FIRST_WEEKDAY - (near % 7) + 14) % 7)
    return [next, next - 7]
  }
  const { year, month } = partsOf(near)
  return [0, -1, 1].map((step) =>
    written.month === null
      ? dayFrom(year, month + step, written.date)
      : dayFrom(year + step, written.month, written.date),
  )
}

/** The day nearest to the row that a written date can mean. The year is not trusted: it is often a slip. */
export function resolve(written: WrittenDate, row: Days, base = row.first): Day {
  if ('daysAfter' in written) return base + written.daysAfter
  const distance = (day: Day) => Math.max(row.first - day, day - row.last, 0)
  return daysMeant(written, row.first).reduce((best, day) => (distance(day) < distance(best) ? day : best))
}

function stretchOf({ from, to, known }: Whole, startDay: Day, endDay: Day, days = 1): Stretch {
  return {
    start: startDay * MINUTES_PER_DAY + from.minutes,
    end: endDay * MINUTES_PER_DAY + to.minutes,
    days,
    known,
    fromServiceStart: from.inWords,
    toServiceEnd: to.inWords,
  }
}

const isOvernight = ({ from, to }: Whole) => to.minutes <= from.minutes
const isRelative = (date: WrittenDate | null) => date !== null && 'daysAfter' in date

function placeUndated(range: Whole, setting: Dating): Stretch {
  const { first, last } = setting
  if (!isOvernight(range)) return stretchOf(range, first, first, last - first + 1)
  const isEveToEvening = range.from.minutes >= 20 * 60 && range.to.minutes >= 12 * 60
  if (setting.mayStartOnEve && isEveToEvening && first === last) return stretchOf(range, first - 1, first)
  return stretchOf(range, first, first + 1, Math.max(last - first, 1))
}

function writtenDays(range: Whole, row: Days): [start: Day, end: Day] {
  const { from, to } = range
  const night = isOvernight(range) ? 1 : 0
  const start = from.date ? resolve(from.date, row) : isRelative(to.date) ? row.first : null
  if (!to.date) return [start!, start! + night]
  const end = resolve(
    to.date,
    row,
    Math.max(start ?? row.first, isRelative(from.date) ? row.first : -Infinity),
  )
  return [start ?? end - night, end]
}

export function placeDated(range: Whole, setting: Dating): Stretch {
  const { first, last } = setting
  const [startDay, endDay] = writtenDays(range, setting)
  const stretch = stretchOf(range, startDay, endDay)
  const isNear = startDay >= first - 1 && startDay <= last && endDay >= first && endDay <= last + 1
  const wasMoved = !setting.mayStartOnEve && (startDay - first) * (endDay - last) > 0
  if (isNear && !wasMoved && stretch.end > stretch.start) return stretch
  // The text's dates contradict the row's, which win.
  return endDay !== startDay && last > first ? stretchOf(range, first, last) : placeUndated(range, setting)
}

const on = (minutes: number, date: WrittenDate | null): Moment => ({ ...momentAt(minutes), date })

function lasting(from: Moment, length: number): Whole {
  const daysAfter = Math.floor((from.minutes + length - 1) / MINUTES_PER_DAY)
  const end = from.minutes + length - daysAfter * MINUTES_PER_DAY
  return { from, to: on(end, daysAfter === 0 ? null : { daysAfter }), known: true }
}

/** From where the range before it ends, if that is earlier, or else from the day's start. */
function earliestStart({ from, to }: Range, previous: Range | undefined, row: Days): Moment {
  const minutes = (from ?? to)?.minutes ?? 0
  if (previous) return on(previous.to && previous.to.minutes <= minutes ? previous.to.minutes : 0, null)
  return from ?? on(0, to?.date ? partsOf(row.first) : null)
}

/** Half a range is unknown as far as its neighbours, or the ends of the row. */
function unknownAround(range: Range, previous: Range | undefined, next: Range | undefined, row: Days): Whole {
  const from = earliestStart(range, previous, row)
  const minutes = (range.from ?? range.to)?.minutes ?? MINUTES_PER_DAY
  if (next?.from && next.from.minutes > minutes) return { from, to: next.from, known: false }
  return {
    from,
    to: (!previous && range.to) || on(MINUTES_PER_DAY, from.date && partsOf(row.last)),
    known: false,
  }
}

function completed(ranges: Range[], at: number, length: number | null, row: Days): Whole {
  const range = ranges[at]!
  const { from, to } = range
  if (from && to) {
    // Midnight opens a day as well as closing it, unless its date says which.
    const opensDay = from.minutes === MINUTES_PER_DAY && !(from.date && to.date)
    return { from: opensDay ? on(0, from.date) : from, to, known: true }
  }
  if (from && length && ranges.length === 1) return lasting(from, length)
  return unknownAround(range, ranges[at - 1], ranges[at + 1], row)
}

/** "dalle 22 alle 24 e dalle 0 alle 2" over two days is one night. */
const passesMidnight = (previous: Whole, range: Whole) =>
  previous.to.minutes === MINUTES_PER_DAY &&
  range.from.minutes <= 1 &&
  !previous.from.date &&
  range.to.minutes <= previous.from.minutes

/** Undated ranges fall on `days`, which the text may have narrowed from the row's. */
export function placeRanges(ranges: Range[], length: number | null, row: Dating, days: Dating[]): Stretch[] {
  const wholes: Whole[] = []
  ranges.forEach((_, at) => {
    const [previous, range] = [wholes.at(-1), completed(ranges, at, length, row)]
    if (previous && row.last > row.first && passesMidnight(previous, range)) previous.to = range.to
    else wholes.push(range)
  })
  return wholes.flatMap((range) => {
    const recurs =
      !range.from.date &&
      isRelative(range.to.date) &&
      isOvernight(range) &&
      row.last > row.first + 1 &&
      length === null
    if (range.from.date || (range.to.date && !recurs))
      return placeDated(range, range.from.date ? row : days[0]!)
    return days.map((setting) => placeUndated(range, setting))
  })
}
