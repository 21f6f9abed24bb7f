// What can still be told of a row that is invalid, or not even JSON.
import type { Days } from '@/lib/strikes/hours'
import { dayFrom, type Day } from '@/lib/time/days'
import { flagIn, idIn, withPlainKeys } from './rowFields'
import { isFilled, type Fields } from './shape'
import { mayConcernPassengers } from './trade'

/** An invalid row that may be a passenger strike, and the days that it may be on. */
export type UnreadRow = { id: string; days: Days[] }

/** Dates further apart than this are a mistyped year, and say nothing of the days between them. */
const LONGEST_RUN = 62

const DATE = /(\d{4})\D(\d\d?)\D(\d\d?)|(\d\d?)[-/.](\d\d?)[-/.](?:20)?(\d\d)/g
const FIELD = /["'](\w+)["']\s*:\s*(?:"([^"]*)"|'([^']*)'|(\w+))/g

/** The whole fields of each row on a line that is not JSON. A lost line break leaves two rows on one. */
export const salvagedRows = (line: string): Fields[] =>
  line
    .split(/\{(?=\s*["'])/)
    .map((part) => [...part.matchAll(FIELD)].map(([, key, ...values]) => [key, values.join('')]))
    .map((entries) => withPlainKeys(Object.fromEntries(entries)))

/** A date that does not begin with its year is in the Italian order. */
const daysIn = (text: string): Day[] =>
  [...text.matchAll(DATE)].map((match) => {
    const part = (index: number) => Number(match[index])
    return match[1] ? dayFrom(part(1), part(2), part(3)) : dayFrom(2000 + part(6), part(5), part(4))
  })

function runsOf(days: Day[]): Days[] {
  const runs: Days[] = []
  for (const day of days.sort((a, b) => a - b)) {
    const run = runs.at(-1)
    if (run && day - run.last <= LONGEST_RUN) run.last = day
    else runs.push({ first: day, last: day })
  }
  return runs
}

/** Null for a row that is plainly another trade's. */
export function toUnread(fields: Fields): UnreadRow | null {
  if (isFilled(fields.settore) && !mayConcernPassengers(fields.settore)) return null
  const days = Object.entries(fields).flatMap(([key, field]) =>
    key.startsWith('data') && isFilled(field) ? daysIn(field) : [],
  )
  return { id: idIn(fields), days: flagIn(fields.revocato) ? [] : runsOf(days) }
}
