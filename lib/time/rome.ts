import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset'
import { memoByKey } from '@/lib/memo'
import { DAY, HOUR, MINUTE, formatMinutes, isoDate, localNoon, type Day, type Instant } from './days'

// Asked at noon, because the library reads the date through the device's own zone.
const offsetAtNoon = memoByKey((day: Day) => getTimezoneOffset('Europe/Rome', localNoon(day)))

/** Italy changes its clocks at 01:00 UTC, so an offset holds from then for a whole day. */
export const romeOffset = (instant: Instant): number => offsetAtNoon(Math.floor((instant - HOUR) / DAY))

export const romeDay = (instant: Instant): Day => Math.floor((instant + romeOffset(instant)) / DAY)

/** Minutes past midnight on an Italian clock. */
export const romeMinutes = (instant: Instant): number =>
  Math.floor(((((instant + romeOffset(instant)) % DAY) + DAY) % DAY) / MINUTE)

/** When Italian clocks show `minutes` past midnight on `day`. A repeated hour gives its first pass. */
export function romeInstant(day: Day, minutes = 0): Instant {
  const wall = day * DAY + minutes * MINUTE
  const asSummer = wall - 2 * HOUR
  return romeOffset(asSummer) === 2 * HOUR ? asSummer : wall - HOUR
}

/** The same Italian clock time, some days later. */
export const addRomeDays = (instant: Instant, days: number): Instant =>
  days === 0 ? instant : romeInstant(romeDay(instant) + days, romeMinutes(instant))

export const romeTime = (instant: Instant): string => formatMinutes(romeMinutes(instant))

export const romeIso = (instant: Instant): string =>
  `${isoDate(romeDay(instant))}T${romeTime(instant)}:00+0${romeOffset(instant) / HOUR}:00`
