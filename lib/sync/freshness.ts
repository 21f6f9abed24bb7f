// How far the saved data can be trusted today.
import { DAYS_OF_NOTICE } from '@/lib/strikes/notices'
import { DAY, MINUTE, type Day, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { SavedFeed } from './savedFeed'

const REFRESH_AFTER = 15 * MINUTE
/** The calendar is rebuilt daily, so a copy of this age has missed at least one version. */
const OLD_AFTER = 2 * DAY
const SOURCE_STALLED_AFTER = 5 * DAY
const DAYS_PUBLISHED_AHEAD = 30
const DAYS_WITHOUT_ANY_NOTICE = 7

export type Doubt = 'cannotCover' | 'notRefreshed' | 'sourceStalled'

export type Freshness = {
  doubt: Doubt | null
  /** The last day for which the absence of a strike means something. */
  knownUntil: Day
  /** Whole days since the file last changed, as far as this device can tell. */
  ageInDays: number
}

export function freshnessOf({ snapshot, sync }: SavedFeed, now: Instant): Freshness | null {
  if (!snapshot || !sync.lastSuccessAt) return null
  const today = romeDay(now)
  const fetchedAt = Date.parse(sync.lastSuccessAt)
  const changedAt = Date.parse(snapshot.changedAt)
  const isCalendar = snapshot.format === 'calendar'
  const lastNoticeDay = isCalendar ? (snapshot.lastNoticeDay ?? -Infinity) : Infinity
  // A day's grace, since a clock can be put right across midnight.
  const clockWentBack = isCalendar && today < snapshot.readOn - 1

  let doubt: Doubt | null = null
  if (
    now - fetchedAt > DAYS_PUBLISHED_AHEAD * DAY ||
    lastNoticeDay < today - DAYS_WITHOUT_ANY_NOTICE ||
    clockWentBack
  ) {
    doubt = 'cannotCover'
  } else if (now - fetchedAt > OLD_AFTER) {
    doubt = 'notRefreshed'
  } else if (
    isCalendar &&
    (fetchedAt - changedAt > SOURCE_STALLED_AFTER || lastNoticeDay < today + DAYS_OF_NOTICE)
  ) {
    doubt = 'sourceStalled'
  }
  // A file that was already old when first seen gives its age away: a fresh one always looks some days ahead.
  const latestPossibleDay = (snapshot.lastNoticeDay ?? Infinity) - DAYS_OF_NOTICE
  const horizon = romeDay(isCalendar ? changedAt : fetchedAt) + DAYS_PUBLISHED_AHEAD
  return {
    doubt,
    knownUntil: Math.min(horizon, isCalendar ? (snapshot.lastNoticeDay ?? snapshot.readOn) : Infinity),
    ageInDays: Math.max(today - Math.min(romeDay(changedAt), latestPossibleDay), 0),
  }
}

export function isDue(feed: SavedFeed | undefined, now: Instant): boolean {
  if (!feed?.sync.lastSuccessAt) return true
  // A last success in the future means that the clock was set back.
  const age = now - Date.parse(feed.sync.lastSuccessAt)
  return age > REFRESH_AFTER || age < 0
}
