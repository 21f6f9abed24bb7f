// How far the saved data can be trusted.
import { isCurrent, type Register } from '@/lib/register/model'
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
export const UPCOMING_DAYS = 60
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
  register?: (Register & Pick<FileFacts, 'changedAt' | 'keptUntil'>) | null
}

/** A notice much further ahead than the calendar looks is a slip, and says nothing of the days before it. */
export const lastNoticeDay = ({ noticeDays }: FileFacts, today: Day): Day =>
  Math.max(...noticeDays.filter((day) => day <= today + UPCOMING_DAYS + 1))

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

/** How the calendar stands by itself, for any user. Null until there is one. */
export function calendarStanding({ snapshot: file, sync }: FeedFacts, now: Instant) {
  if (!file || !sync.lastSuccessAt) return null
  const checkedAt = Date.parse(sync.lastSuccessAt)
  const isCalendar = file.format === 'calendar'
  const firstSeen = isCalendar ? Math.min(Date.parse(file.changedAt), checkedAt) : checkedAt
  const lastDay = isCalendar ? lastNoticeDay(file, romeDay(now)) : Infinity
  const horizon = romeDay(firstSeen) + DAYS_PUBLISHED_AHEAD

  const doubt = (): Doubt | null => {
    if (cannotCover(file, checkedAt, now)) return 'cannotCover'
    if (sync.outdated) return 'notSaved'
    return now - checkedAt > OLD_AFTER ? 'notRefreshed' : null
  }

  return {
    doubt: doubt(),
    missingIds: file.missing.flatMap(({ id, until }) => (now < until ? id : [])),
    isStalled:
      checkedAt - firstSeen > SOURCE_STALLED_AFTER || lastDay - romeDay(firstSeen) < LEAST_DAYS_AHEAD,
    horizon,
    knownUntil: Math.min(horizon, lastDay === -Infinity ? file.readOn : lastDay, file.keptUntil ?? Infinity),
  }
}

/** Null until there is any data. */
export function trustOf(feed: FeedFacts, travel: Travel, now: Instant): Trust | null {
  const { snapshot, register } = feed
  const today = romeDay(now)
  const calendar = calendarStanding(feed, now)
  if (!snapshot || !calendar) {
    const hasStrikes = register?.strikes.some(({ lastDay }) => lastDay >= today)
    return hasStrikes ? { doubt: 'noCalendar', knownUntil: today + DAYS_PUBLISHED_AHEAD } : null
  }
  const lacksVisibleNotice = calendar.missingIds.some((id) => {
    const stoppage = stoppageWithNotice(snapshot.strikes, id)
    return stoppage && concernOf(stoppage, travel) !== null
  })
  const current = register && isCurrent(register, now) ? register : null
  const isStalled = calendar.isStalled && !(current && today < calendar.horizon)
  const doubt = calendar.doubt ?? (lacksVisibleNotice ? 'noticesMissing' : isStalled ? 'sourceStalled' : null)
  return {
    doubt,
    knownUntil: calendar.knownUntil,
    announcedUntil:
      current && !doubt ? Math.min(today + UPCOMING_DAYS, current.keptUntil ?? Infinity) : undefined,
    unreadDays: snapshot.unreadDays,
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
