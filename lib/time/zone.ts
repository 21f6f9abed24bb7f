import { memoByKey } from '@/lib/memo'
import { DAY, MINUTE, type Day, type Instant } from './days'

/** A phone's own calendar and clock, which reminder times follow. */
export type DeviceZone = {
  /** A repeated time gives its first pass. A skipped one moves on by the length of the gap. */
  instantAt(day: Day, minutes: number): Instant
  dayAt(instant: Instant): Day
  minutesAt(instant: Instant): number
}

/** Every zone changes its clocks on a quarter of an hour. */
const QUARTER = 15 * MINUTE

/** Throws a RangeError for a name that the engine does not know. With no name, it is the engine's own zone. */
export const zoneNamed = memoByKey((timeZone: string | undefined): DeviceZone => {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  })
  const offsetInQuarter = memoByKey((quarter: number) => {
    const [month = NaN, date, year = NaN, hour = NaN, minute] = format
      .format(quarter * QUARTER)
      .split(/\D+/)
      .map(Number)
    return Date.UTC(year, month - 1, date, hour % 24, minute) - quarter * QUARTER
  })
  const offsetAt = (instant: Instant) => offsetInQuarter(Math.floor(instant / QUARTER))
  const dayAt = (instant: Instant) => Math.floor((instant + offsetAt(instant)) / DAY)
  return {
    dayAt,
    minutesAt: (instant) => Math.floor((instant + offsetAt(instant) - dayAt(instant) * DAY) / MINUTE),
    instantAt(day, minutes) {
      const wall = day * DAY + minutes * MINUTE
      const before = offsetAt(wall - DAY)
      const fits = (offset: number) => offsetAt(wall - offset) === offset
      return wall - ([before, offsetAt(wall + DAY)].find(fits) ?? before)
    },
  }
})
