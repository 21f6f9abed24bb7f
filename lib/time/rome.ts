import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset'
import { memoByKey } from '@/lib/memo'
import { DAY, HOUR, MINUTE, formatMinutes, isoDate, type Day, type Instant } from './days'

// Asked at noon UTC: near a clock change, the library's answer depends on the device's own zone.
const offsetAtNoon = memoByKey((day: Day) =>
  getTimezoneOffset('Europe/Rome', new Date(day * DAY + 12 * HOUR)),
)

/** Italy changes its clocks at 01:00 UTC, so an offset holds from then for a whole day. */
const romeOffset = (instant: Instant): number => offsetAtNoon(Math.floor((instant - HOUR) / DAY))

export const romeDay = (instant: Instant): Day => Math.floor((instant + romeOffset(instant)) / DAY)

/** Minutes past midnight on an Italian clock. */
export const romeMinutes = (instant: Instant): number =>
  Math.floor(((((instant + romeOffset(instant)) % DAY) + DAY) % DAY) / MINUTE)

/** When Italian clocks show `minutes` past midnight on `day`. A repeated hour gives its first pass, a skipped one its end. */
export function romeInstant(day: Day, minutes = 0): Instant {
  const wall = day * DAY + minutes * MINUTE
  const asSummer = wall - 2 * HOUR
  if (romeOffset(asSummer) === 2 * HOUR) return asSummer
  const asWinter = wall - HOUR
  return romeOffset(asWinter) === HOUR ? asWinter : Math.floor(asWinter / HOUR) * HOUR
}

/** The same Italian clock time, some days later. */
export const addRomeDays = (instant: Instant, days: number): Instant =>
  days === 0 ? instant : romeInstant(romeDay(instant) + days, romeMinutes(instant))

export const romeTime = (instant: Instant): string => formatMinutes(romeMinutes(instant))

export function romeIso(instant: Instant): string {
  const offset = romeOffset(instant)
  const day = Math.floor((instant + offset) / DAY)
  const minutes = Math.floor((instant + offset - day * DAY) / MINUTE)
  return `${isoDate(day)}T${formatMinutes(minutes)}:00+0${offset / HOUR}:00`
}
