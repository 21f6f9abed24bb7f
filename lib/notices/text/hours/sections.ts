// A clause may give different days different hours.
import type { Days } from '@/lib/strikes/hours'
import { resolve, type Dating } from './stretches'
import { isDate, isRange, type Range, type Timing } from '../clauses/timings'

/** Hours, and the dates that they are for. */
export type Section = { dates: Timing[]; hours: Timing[]; datesClose: boolean }

export function sectionsOf(timings: Timing[]): Section[] {
  const firstDate = timings.findIndex(isDate)
  if (firstDate < 0) return [{ dates: [], hours: timings, datesClose: false }]
  const earlier = timings.slice(0, firstDate)
  const datesClose = earlier.some(isRange) || (earlier.length > 0 && isDate(timings.at(-1)!))
  const sections: Section[] = [{ dates: [], hours: [], datesClose }]
  timings.forEach((timing, at) => {
    const current = sections.at(-1)!
    const opensSection = datesClose
      ? !isDate(timing) && current.dates.length > 0 && timings.slice(at).some(isDate)
      : isDate(timing) && current.dates.length > 0 && !isDate(timings[at - 1]!)
    if (opensSection) sections.push({ dates: [], hours: [], datesClose })
    sections.at(-1)![isDate(timing) ? 'dates' : 'hours'].push(timing)
  })
  return sections
}

function daysOf({ token: { meaning } }: Timing, row: Days): Days {
  if (meaning.kind === 'period')
    return { first: resolve(meaning.first, row), last: resolve(meaning.last, row) }
  const day = meaning.kind === 'date' ? resolve(meaning.date, row) : row.first
  return { first: day, last: day }
}

const runsOvernight = ({ token }: Timing) => {
  const { from, to } = token.meaning as Range
  return Boolean(from && to && to.minutes <= from.minutes)
}

/** The days of a section, or null if it names none, or some that contradict the row's. */
export function daysIn({ dates, hours, datesClose }: Section, row: Dating): Dating[] | null {
  const earliest = row.mayStartOnEve ? row.first - 1 : row.first
  const named = dates.map((date) => daysOf(date, row))
  const isWeekly =
    row.last - row.first >= 7 &&
    dates.some(({ token: { meaning } }) => meaning.kind === 'date' && 'weekday' in meaning.date)
  const fits = ({ first, last }: Days) => first >= earliest && first <= last && last <= row.last
  if (named.length === 0 || isWeekly || !named.every(fits)) return null
  // "dalle 21 alle 21 del 13/3" ends on that day, unless the row starts on it.
  const endsThen =
    datesClose &&
    named.length === 1 &&
    named[0]!.first > row.first &&
    hours.filter(isRange).some(runsOvernight)
  if (endsThen) return [{ first: named[0]!.first - 1, last: named[0]!.first - 1, mayStartOnEve: false }]
  return named.map((days) => ({ ...days, mayStartOnEve: row.mayStartOnEve && datesClose }))
}
