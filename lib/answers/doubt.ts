// How far the saved data can be trusted.
import type { Strike } from '@/lib/strikes/model'
import { DAY, type Day, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { concernOf } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { stoppageWithNotice } from '@/lib/travel/stoppages'

/** The calendar is rebuilt daily, so a copy of this age has missed at least one version. */
const OLD_AFTER = 2 * DAY
const SOURCE_STALLED_AFTER = 5 * DAY
export const DAYS_PUBLISHED_AHEAD = 30
/** A live calendar always holds a notice this far ahead. */
const LEAST_DAYS_AHEAD = 13
const DAYS_WITHOUT_ANY_NOTICE = 7

export type Doubt = 'cannotCover' | 'notRefreshed' | 'noticesMissing' | 'sourceStalled' | 'unreadNotice'

type Days = { first: Day; last: Day }

export type Trust = {
  /** What is doubtful on every day. */
  doubt: Doubt | null
  /** The last day for which the absence of a strike means something. */
  knownUntil: Day
  /** The days of unreadable rows that may be passenger strikes. */
  unreadDays?: Days[]
}

export const FRESH: Trust = { doubt: null, knownUntil: Infinity, unreadDays: [] }

/** What the device knows of the file that it last read. */
type FileFacts = {
  strikes: Strike[]
  format: 'calendar' | 'records'
  readOn: Day
  changedAt: string
  noticeDays: Day[]
  unreadDays: Days[]
  missing: { id: string; until: Instant }[]
  keptUntil: Day | null
}

/** The saved feed, as far as the rules need to know it. */
export type FeedFacts = { snapshot: FileFacts | null; sync: { lastSuccessAt: string | null } }

/** A notice much further ahead than the calendar looks is a slip, and says nothing of the days before it. */
export const lastNoticeDay = ({ noticeDays }: FileFacts, today: Day): Day =>
  Math.max(...noticeDays.filter((day) => day <= today + 2 * DAYS_PUBLISHED_AHEAD + 1))

const lacksVisibleNotice = ({ strikes, missing }: FileFacts, travel: Travel, now: Instant) =>
  missing.some(({ id, until }) => {
    const stoppage = now < until && stoppageWithNotice(strikes, id)
    return stoppage && concernOf(stoppage, travel) !== null
  })

function doubtOf(file: FileFacts, travel: Travel, checkedAt: Instant, now: Instant): Doubt | null {
  const today = romeDay(now)
  const isCalendar = file.format === 'calendar'
  const daysAhead = isCalendar ? lastNoticeDay(file, today) - today : Infinity
  // A day's grace, since a clock can be put right across midnight.
  const clockWentBack = isCalendar && today < file.readOn - 1
  const isTooOld = now - checkedAt > DAYS_PUBLISHED_AHEAD * DAY || daysAhead < -DAYS_WITHOUT_ANY_NOTICE
  if (isTooOld || clockWentBack || today > (file.keptUntil ?? Infinity)) return 'cannotCover'
  if (now - checkedAt > OLD_AFTER) return 'notRefreshed'
  if (lacksVisibleNotice(file, travel, now)) return 'noticesMissing'
  const isUnchanged = isCalendar && checkedAt - Date.parse(file.changedAt) > SOURCE_STALLED_AFTER
  return isUnchanged || daysAhead < LEAST_DAYS_AHEAD ? 'sourceStalled' : null
}

/** Null until there is any data. */
export function trustOf(feed: FeedFacts | undefined, travel: Travel, now: Instant): Trust | null {
  if (!feed?.snapshot || !feed.sync.lastSuccessAt) return null
  const file = feed.snapshot
  const checkedAt = Date.parse(feed.sync.lastSuccessAt)
  const isCalendar = file.format === 'calendar'
  const publishedAt = isCalendar ? Math.min(Date.parse(file.changedAt), checkedAt) : checkedAt
  const lastDay = isCalendar ? lastNoticeDay(file, romeDay(now)) : Infinity
  return {
    doubt: doubtOf(file, travel, checkedAt, now),
    knownUntil: Math.min(
      romeDay(publishedAt) + DAYS_PUBLISHED_AHEAD,
      lastDay === -Infinity ? file.readOn : lastDay,
      file.keptUntil ?? Infinity,
    ),
    unreadDays: file.unreadDays,
  }
}

/** Why a day cannot be called clear, if anything. */
export const doubtOn = ({ doubt, unreadDays }: Trust, day: Day): Doubt | null =>
  doubt ?? (unreadDays?.some(({ first, last }) => first <= day && day <= last) ? 'unreadNotice' : null)

/** What a day with no strike can be called. */
export type Quiet = 'clear' | 'clearSoFar' | 'unpublished' | 'unsure'

export function quietOn(trust: Trust, day: Day, today: Day): Quiet {
  if (day > Math.max(trust.knownUntil, today)) return 'unpublished'
  if (doubtOn(trust, day)) return 'unsure'
  return day <= today + 1 ? 'clear' : 'clearSoFar'
}
