// One stoppage is often many notices, one for each union. It is what users see and choose.
import { groupBy, unique, type Group } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { companyKey } from '@/lib/strikes/companyKeys'
import type { Strike } from '@/lib/strikes/model'
import { isStillListed } from '@/lib/strikes/notices'
import type { Day, Instant } from '@/lib/time/days'

export type Stoppage = {
  /** Who, where and on which days. It outlasts a notice being revoked or reissued. */
  key: string
  /** Revoked only when all its notices are. */
  status: Strike['status']
  /** The notices that have its status, the widest first. */
  notices: Group<Strike>
  /** The rest of its notices. */
  withdrawn: Strike[]
  firstDay: Day
  lastDay: Day
}

const sorted = (items: string[]) => unique(items).sort().join()

export const stoppageKey = memoByObject((strike: Strike): string => {
  const { sector, sectorWide, indirect, firstDay, lastDay, regionCodes, provinceCodes } = strike
  const companies = sectorWide
    ? `${sector}${indirect ? '-support' : ''}`
    : sorted(strike.companies.map(companyKey))
  // Only some of a general strike's notices stop trains on the eve.
  const who = sector === 'general' ? 'general|' : `${companies}|${firstDay}`
  const where = strike.unplaced ? strike.placeNames : [...regionCodes, ...provinceCodes]
  return `${who}|${lastDay}|${sorted(where)}`
})

const STATUSES = ['scheduled', 'postponed', 'revoked'] as const

function stoppageOf(all: Group<Strike>): Stoppage {
  const status = STATUSES.find((one) => all.some((strike) => strike.status === one))!
  const notices = all
    .filter((strike) => strike.status === status)
    .sort(
      (a, b) => Number(a.indirect) - Number(b.indirect) || b.modes.length - a.modes.length,
    ) as Group<Strike>
  return {
    key: stoppageKey(all[0]),
    status,
    notices,
    withdrawn: all.filter((strike) => strike.status !== status),
    firstDay: Math.min(...notices.map(({ firstDay }) => firstDay)),
    lastDay: Math.max(...notices.map(({ lastDay }) => lastDay)),
  }
}

export const stoppagesOf = memoByObject((strikes: readonly Strike[]): Stoppage[] =>
  groupBy(strikes, stoppageKey).map(stoppageOf),
)

export const allNotices = ({ notices, withdrawn }: Stoppage): Strike[] => [...notices, ...withdrawn]

export const stoppageWithNotice = (strikes: readonly Strike[], id: string): Stoppage | undefined =>
  stoppagesOf(strikes).find((stoppage) => allNotices(stoppage).some((notice) => notice.id === id))

export const isScheduled = ({ status }: Pick<Stoppage, 'status'>): boolean => status === 'scheduled'

/** The stoppages that touch some days. A revoked one drops out a few days after its last notice went. */
export const stoppagesBetween = (
  strikes: readonly Strike[],
  first: Day,
  last: Day,
  now: Instant,
): Stoppage[] =>
  stoppagesOf(strikes).filter(
    ({ firstDay, lastDay, notices }) =>
      firstDay <= last && first <= lastDay && notices.some((notice) => isStillListed(notice, now)),
  )

/** A notice that says what the stoppage is confined to, if all of its notices are confined. */
export const limitedNotice = ({ notices }: Pick<Stoppage, 'notices'>): Strike | null =>
  notices.every(({ limitedTo }) => limitedTo) ? notices[0] : null
