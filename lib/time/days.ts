import { memoByKey } from '@/lib/memo'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR
export const MINUTES_PER_DAY = 1440

/** A calendar date, counted in days from 1970-01-01. */
export type Day = number
/** Milliseconds from the Unix epoch. */
export type Instant = number

/** Whether something falls on any of the days from `first` to `last`. */
export const fallsOn = (one: { firstDay: Day; lastDay: Day }, first: Day, last = first): boolean =>
  one.firstDay <= last && first <= one.lastDay

export const dayFrom = (year: number, month: number, date: number): Day =>
  Date.UTC(year, month - 1, date) / DAY

export const isoDate = (day: Day) => new Date(day * DAY).toISOString().slice(0, 10)

/** The day of a `YYYY-MM-DD` date, or NaN if there is no such date. */
export const parseDay = memoByKey((text: string): Day => {
  if (!/^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/.test(text)) return NaN
  const day = Date.parse(text) / DAY
  // Engines run 30 February on into March.
  return text.slice(8) <= '28' || (!Number.isNaN(day) && isoDate(day) === text) ? day : NaN
})

export function partsOf(day: Day): { year: number; month: number; date: number } {
  const utc = new Date(day * DAY)
  return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, date: utc.getUTCDate() }
}

/** A Date whose local fields show this day, for libraries that read local fields. */
export function localNoon(day: Day): Date {
  const { year, month, date } = partsOf(day)
  return new Date(year, month - 1, date, 12)
}

export const parseMinutes = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5))

const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`)

export const formatMinutes = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`
