// One stoppage is often many notices, one for each union. It is what users see and choose.
import { groupBy, sortedBy, unique, uniqueBy, without, type Group } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { companyKey } from '@/lib/strikes/companyKeys'
import { nextDayOf } from '@/lib/strikes/laneDays'
import { lanesOf } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { dropsOutAt } from '@/lib/strikes/notices'
import { fallsOn, type Day, type Instant } from '@/lib/time/days'
import { cameWithRevocation } from './postponement'

export type Stoppage = {
  /** Who, where and on which days. It outlasts a notice being revoked or reissued. */
  key: string
  /** Revoked only when all its notices are. */
  status: Strike['status']
  /** The notices that have its status, the widest first. Of a revoked one, those that went last. */
  notices: Group<Strike>
  /** The rest of its notices. */
  withdrawn: Strike[]
  firstDay: Day
  lastDay: Day
  /** Where a revoked one was postponed to. */
  newDate: { noticeId: string; day: Day } | null
}

const sorted = (items: string[]) => unique(items).sort().join()

function whoStrikes({ sector, sectorWide, indirect, companies }: Strike): string {
  if (sector === 'general') return sector
  return sectorWide ? `${sector}${indirect ? '-support' : ''}` : sorted(companies.map(companyKey))
}

const whereItIs = ({ unplaced, placeNames, regionCodes, provinceCodes }: Strike) =>
  sorted(unplaced ? placeNames : [...regionCodes, ...provinceCodes])

export const stoppageKey = memoByObject((strike: Strike): string => {
  // Only some of a general strike's notices stop trains on the eve.
  const firstDay = strike.sector === 'general' ? '' : strike.firstDay
  return [whoStrikes(strike), firstDay, strike.lastDay, whereItIs(strike)].join('|')
})

const STATUSES = ['scheduled', 'postponed', 'revoked'] as const

/** One that arrived revoked went before any that the device saw going. */
const wentAt = ({ status, revokedAt }: Strike) =>
  status === 'revoked' ? Date.parse(revokedAt ?? '') || 0 : 0

function stoppageOf(all: Group<Strike>): Stoppage {
  const status = STATUSES.find((one) => all.some((strike) => strike.status === one))!
  const last = status === 'revoked' ? Math.max(...all.map(wentAt)) : 0
  const notices = all
    .filter((strike) => strike.status === status && wentAt(strike) === last)
    .sort(
      (a, b) => Number(a.indirect) - Number(b.indirect) || b.modes.length - a.modes.length,
    ) as Group<Strike>
  return {
    key: stoppageKey(all[0]),
    status,
    notices,
    withdrawn: without(all, notices),
    firstDay: Math.min(...notices.map(({ firstDay }) => firstDay)),
    lastDay: Math.max(...notices.map(({ lastDay }) => lastDay)),
    newDate: null,
  }
}

/** The date that a stoppage goes by. A general strike's first day may be only its trains' eve. */
export function mainDay({ notices, firstDay, lastDay }: Stoppage): Day {
  if (notices[0].sector !== 'general' || firstDay === lastDay) return firstDay
  const others = notices.flatMap(lanesOf).filter(({ covers }) => covers.modes.join() !== 'train')
  return Math.min(nextDayOf(others, firstDay), lastDay)
}

function newDateOf(revoked: Stoppage, all: Stoppage[]): Stoppage['newDate'] {
  const [next, ...rivals] = all.filter(
    (other) =>
      isScheduled(other) &&
      other.notices.some((added) => allNotices(revoked).some((gone) => cameWithRevocation(added, gone))) &&
      mainDay(other) !== mainDay(revoked) &&
      [whoStrikes, whereItIs].every((read) => read(other.notices[0]) === read(revoked.notices[0])),
  )
  return next && rivals.length === 0 ? { noticeId: next.notices[0].id, day: mainDay(next) } : null
}

export const stoppagesOf = memoByObject((strikes: readonly Strike[]): Stoppage[] => {
  const all = groupBy(strikes, stoppageKey).map(stoppageOf)
  return all.map((one) =>
    one.notices.some(({ revokedAt }) => revokedAt) ? { ...one, newDate: newDateOf(one, all) } : one,
  )
})

/** What tells two notices apart without changing what they stop. */
const NO_PAPERWORK = Object.fromEntries(
  'id aliases unions noticeUrl records announcedAt receivedAt addedAt sourceUpdatedAt'
    .split(' ')
    .map((key) => [key, undefined]),
)

const substanceOf = (notice: Strike) =>
  JSON.stringify({ ...notice, ...NO_PAPERWORK, noticeText: !notice.noticeText })

/** Unions often repeat each other, which adds nothing. */
export const noticesToJudge = memoByObject(({ notices }: Stoppage) => uniqueBy(notices, substanceOf))

export const allNotices = ({ notices, withdrawn }: Stoppage): Strike[] => [...notices, ...withdrawn]

/** Theirs, and those of the records that belong to them. */
export const idsOf = (notices: Strike[]): string[] =>
  notices.flatMap(({ id, aliases = [] }) => [id, ...aliases])

const byId = memoByObject((strikes: readonly Strike[]) => {
  const pairs = stoppagesOf(strikes).flatMap((stoppage) =>
    idsOf(allNotices(stoppage)).map((id) => ({ id, stoppage })),
  )
  // A record can belong to several stoppages' notices. The map keeps the last, so the first that stands goes there.
  const ranked = sortedBy(pairs, ({ stoppage }) => [Number(isScheduled(stoppage)), -stoppage.firstDay])
  return new Map(ranked.map(({ id, stoppage }) => [id, stoppage]))
})

/** By the id of any of its notices, or of a record that belongs to one. */
export const stoppageWithNotice = (strikes: readonly Strike[], id: string): Stoppage | undefined =>
  byId(strikes).get(id)

export const isScheduled = ({ status }: Pick<Stoppage, 'status'>): boolean => status === 'scheduled'

/** A revoked stoppage drops out a few days after its last notice went. */
export const listingEnd = (stoppage: Stoppage): Instant => Math.max(...allNotices(stoppage).map(dropsOutAt))

/** The listed stoppages that touch some days. */
export const stoppagesBetween = (
  strikes: readonly Strike[],
  first: Day,
  last: Day,
  now: Instant,
): Stoppage[] => stoppagesOf(strikes).filter((one) => fallsOn(one, first, last) && now < listingEnd(one))

/** A notice that says what the stoppage is confined to, if all of its notices are confined. */
export const limitedNotice = ({ notices }: Pick<Stoppage, 'notices'>): Strike | null =>
  notices.every(({ limitedTo }) => limitedTo) ? notices[0] : null
