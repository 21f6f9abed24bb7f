import type { Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { FeedError, MAX_FEED_BYTES } from './feedError'
import { readRecords } from './records'
import { readRows, type DayRange, type Rows } from './rows'
import { rowsToStrikes } from './strikes'

/** Raise this whenever the same file would give other strikes, so that saved ones are read again. */
export const READER_VERSION = 1

export type FeedReading = Omit<Rows, 'rows'> & {
  strikes: Strike[]
  /** The provider's rows, or records in the specification's shape. */
  format: 'calendar' | 'records'
}

const ALL_DAYS: DayRange = { from: -Infinity, to: Infinity }

const byStart = (a: Strike, b: Strike) => a.firstDay - b.firstDay || (a.id < b.id ? -1 : 1)

/** The passenger strikes of a feed within a range of days. Throws a FeedError for a file that is refused whole. */
export function readFeed(file: string, now: Instant, range = ALL_DAYS): FeedReading {
  if (file.length > MAX_FEED_BYTES) throw new FeedError('tooLarge')
  const text = file.startsWith('\uFEFF') ? file.slice(1) : file
  const opening = /\S/.exec(text)?.[0]
  if (!opening) throw new FeedError('empty')
  if (opening === '[') {
    return {
      format: 'records',
      strikes: readRecords(text).sort(byStart),
      skipped: 0,
      lastNoticeDay: null,
      nextUnreadDay: null,
    }
  }
  const { rows, ...facts } = readRows(text, range)
  const strikes = rowsToStrikes(rows, new Date(now).toISOString())
  return { format: 'calendar', strikes: strikes.sort(byStart), ...facts }
}
