import { finish, type Steps } from '@/lib/steps'
import type { Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { textOf } from './lines'
import { readRecords } from './specRecords'
import { readRows, type Rows } from './rows'
import { rowsToStrikes } from './strikes'
import { mayConcernPassengers } from './trade'

export type FeedReading = Omit<Rows, 'rows'> & {
  strikes: Strike[]
  /** The provider's rows, or records in the specification's shape. */
  format: 'calendar' | 'records'
  skipped: number
}

export const byStart = (a: Strike, b: Strike): number => a.firstDay - b.firstDay || (a.id < b.id ? -1 : 1)

/**
 * The passenger strikes of a feed, less the provider's notices that ended before `from`.
 * Throws a FeedError for a file that is refused whole, which does not depend on `from`.
 */
export function* readFeedInSteps(file: string, now: Instant, from: Day = -Infinity): Steps<FeedReading> {
  const text = textOf(file)
  if (/^\s*\[\s*[{\]]/.test(text)) {
    const strikes = readRecords(text).sort(byStart)
    return { format: 'records', strikes, skipped: 0, firstDays: new Map(), unread: [], faults: [] }
  }
  const { rows, ...rest } = yield* readRows(
    text,
    (row) => row.last >= from && mayConcernPassengers(row.settore),
  )
  const strikes = yield* rowsToStrikes(rows, new Date(now).toISOString())
  return { ...rest, format: 'calendar', strikes: strikes.sort(byStart), skipped: rest.faults.length }
}

export const readFeed = (file: string, now: Instant, from?: Day): FeedReading =>
  finish(readFeedInSteps(file, now, from))
