import { DAY, dayFrom, isoDate, partsOf, type Day } from './days'

const FIXED_HOLIDAYS = '01-01 01-06 04-25 05-01 06-02 08-15 11-01 12-08 12-25 12-26'.split(' ')
// 4 October is a national holiday again from this year on (law 151 of 2025).
const SAINT_FRANCIS_FROM = 2026

const weekday = (day: Day) => new Date(day * DAY).getUTCDay()

/** The Gregorian computus: the first Sunday after the paschal full moon. */
function easter(year: number): Day {
  const golden = year % 19
  const century = Math.floor(year / 100)
  const epact =
    (19 * golden + 15 + century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25)) % 30
  const correction = epact === 29 || (epact === 28 && golden > 10) ? 1 : 0
  const fullMoon = dayFrom(year, 3, 21) + epact - correction
  return fullMoon + 7 - weekday(fullMoon)
}

export function isSundayOrHoliday(day: Day): boolean {
  const { year } = partsOf(day)
  const monthAndDate = isoDate(day).slice(5)
  return (
    weekday(day) === 0 ||
    FIXED_HOLIDAYS.includes(monthAndDate) ||
    (monthAndDate === '10-04' && year >= SAINT_FRANCIS_FROM) ||
    day === easter(year) + 1
  )
}
