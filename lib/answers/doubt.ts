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
/** The notice that the law asks for. A new file always looks further, even before Christmas. */
const LEAST_DAYS_AHEAD = 10
const DAYS_WITHOUT_ANY_NOTICE = 7

export type Doubt =
  | 'noCalendar'
  | 'cannotCover'
  | 'notRefreshed'
  | 'notSaved'
  | 'noticesMissing'
  | 'sourceStalled'
  | 'unreadNotice'

type Days = { first: Day; last: Day }

export type Trust = {
  /** What is doubtful on every day. */
  doubt: Doubt | null
  /** The last day for which the absence of a strike means something. */
  knownUntil: Day
  /** The last day for which a current register has the strikes that are announced so early. */
  announcedUntil?: Day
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
export type FeedFacts = {
  snapshot: FileFacts | null
  sync: { lastSuccessAt: string | null; outdated?: boolean }
}

/** A notice much further ahead than the calendar looks is a slip, and says nothing of the days before it. */
export const lastNoticeDay = ({ noticeDays }: FileFacts, today: Day): Day =>
  Math.max(...noticeDays.filter((day) => day <= today + 2 * DAYS_PUBLISHED_AHEAD + 1))

const lacksVisibleNotice = ({ strikes, missing }: FileFacts, travel: Travel, now: Instant) =>
  missing.some(({ id, until }) => {
    const stoppage = now < until && stoppageWithNotice(strikes, id)
    return stoppage && concernOf(stoppage, travel) !== null
  })

function cannotCover(file: FileFacts, checkedAt: Instant, now: Instant): boolean {
  const today = romeDay(now)
  if (now - checkedAt > DAYS_PUBLISHED_AHEAD * DAY || today > (file.keptUntil ?? Infinity)) return true
  // A day's grace, since a clock can be put right across midnight.
  const clockWentBack = today < file.readOn - 1
  return (
    file.format === 'calendar' &&
    (clockWentBack || lastNoticeDay(file, today) < today - DAYS_WITHOUT_ANY_NOTICE)
  )
}

/** Null until there is any data. */
export function trustOf(feed: FeedFacts | undefined, travel: Travel, now: Instant): Trust | null {
  if (!feed?.snapshot || !feed.sync.lastSuccessAt) return null
  const { snapshot: file, sync } = feed
  const checkedAt = Date.parse(feed.sync.lastSuccessAt)
  const isCalendar = file.format === 'calendar'
  const firstSeen = isCalendar ? Math.min(Date.parse(file.changedAt), checkedAt) : checkedAt
  const lastDay = isCalendar ? lastNoticeDay(file, romeDay(now)) : Infinity

  function doubt(): Doubt | null {
    if (cannotCover(file, checkedAt, now)) return 'cannotCover'
    if (sync.outdated) return 'notSaved'
    if (now - checkedAt > OLD_AFTER) return 'notRefreshed'
    if (lacksVisibleNotice(file, travel, now)) return 'noticesMissing'
    const isStalled =
      checkedAt - firstSeen > SOURCE_STALLED_AFTER || lastDay - romeDay(firstSeen) < LEAST_DAYS_AHEAD
    return isStalled ? 'sourceStalled' : null
  }

  return {
    doubt: doubt(),
    knownUntil: Math.min(
      romeDay(firstSeen) + DAYS_PUBLISHED_AHEAD,
      lastDay === -Infinity ? file.readOn : lastDay,
      file.keptUntil ?? Infinity,
    ),
    unreadDays: file.unreadDays,
  }
}

/** When the passing of time next changes the trust, midnights aside. */
export function trustChangesAt({ snapshot, sync }: FeedFacts, now: Instant): Instant {
  const ages = [OLD_AFTER, DAYS_PUBLISHED_AHEAD * DAY].map(
    (age) => Date.parse(sync.lastSuccessAt ?? '') + age + 1,
  )
  return Math.min(
    ...[...ages, ...(snapshot?.missing ?? []).map(({ until }) => until)].filter((at) => at > now),
  )
}

/** Why a day cannot be called clear, if anything. */
export const doubtOn = ({ doubt, unreadDays }: Trust, day: Day): Doubt | null =>
  doubt ?? (unreadDays?.some(({ first, last }) => first <= day && day <= last) ? 'unreadNotice' : null)

/** What a day with no strike can be called. */
export type Quiet = 'clear' | 'clearSoFar' | 'noneYet' | 'unpublished' | 'unsure'

export function quietOn(trust: Trust, day: Day, today: Day): Quiet {
  if (day > Math.max(trust.knownUntil, today))
    return day <= (trust.announcedUntil ?? today) ? 'noneYet' : 'unpublished'
  if (doubtOn(trust, day)) return 'unsure'
  return day <= today + 1 ? 'clear' : 'clearSoFar'
}
