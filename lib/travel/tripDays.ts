import { parseDay, type Day } from '@/lib/time/days'
import type { Travel, Trip } from './model'

/** Monday is 1 and Sunday is 7. Day 0 was a Thursday. */
export const weekdayOf = (day: Day): number => ((((day + 3) % 7) + 7) % 7) + 1

function travelsBetween({ date, weekdays }: Trip, first: Day, last: Day): boolean {
  if (date !== null) return first <= parseDay(date) && parseDay(date) <= last
  return weekdays.some((weekday) => (weekday - weekdayOf(first) + 7) % 7 <= last - first)
}

/** The trips and commutes that the user makes on some days. */
export const tripsBetween = ({ trips }: Travel, first: Day, last = first): Trip[] =>
  trips.filter((trip) => travelsBetween(trip, first, last))
