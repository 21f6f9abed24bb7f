// The days of Upcoming's grid, a month or a week at a time.
import { range } from '@/lib/lists'
import { dayFrom, partsOf, type Day } from '@/lib/time/days'
import { weekdayOf } from '@/lib/travel/tripDays'
import { isUpcoming } from './upcoming'

type GridPage = {
  /** Monday to Sunday. A day of another month is null. Weeks with no coming day are left out. */
  weeks: (Day | null)[][]
  /** A day of the page before and of the page after, where Upcoming reaches them. */
  previous: Day | null
  next: Day | null
}

export const mondayOf = (day: Day): Day => day - weekdayOf(day) + 1

export function gridPage(around: Day, span: 'week' | 'month', today: Day): GridPage {
  const { year, month } = partsOf(around)
  const first = span === 'week' ? mondayOf(around) : dayFrom(year, month, 1)
  const last = span === 'week' ? first + 6 : dayFrom(year, month + 1, 0)
  const weeks = range(mondayOf(first), last)
    .filter((day) => weekdayOf(day) === 1)
    .map((monday) => range(monday, monday + 6).map((day) => (first <= day && day <= last ? day : null)))
    .filter((week) => week.some((day) => day !== null && isUpcoming(day, today)))
  const reached = (day: Day) => (isUpcoming(day, today) ? day : null)
  return { weeks, previous: reached(first - 1), next: reached(last + 1) }
}
