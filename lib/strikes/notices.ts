// Facts about a notice itself, rather than about its hours.
import { intersects } from '@/lib/lists'
import { parseDay } from '@/lib/time/days'
import { concernOf, stopsTravel } from './concern'
import type { Filters, Strike } from './model'
import { siblingsOf } from './stoppages'

export const REVOKED_DAYS_SHOWN = 3

/** The notice that the law asks for. */
export const DAYS_OF_NOTICE = 10

export const isShortNotice = ({ announcedAt, firstDay }: Strike): boolean =>
  announcedAt !== null && firstDay - parseDay(announcedAt.slice(0, 10)) < DAYS_OF_NOTICE

function stopsSameService(a: Strike, b: Strike, filters: Filters): boolean {
  const sameDays = a.firstDay <= b.lastDay && b.firstDay <= a.lastDay
  const sameArea =
    [a, b].some(({ scope, unplaced }) => scope === 'national' || unplaced) ||
    intersects(a.regionCodes, b.regionCodes)
  if (!sameDays || !sameArea || !intersects(a.modes, b.modes)) return false
  if (a.companyName.toUpperCase() === b.companyName.toUpperCase() || intersects(a.operatorIds, b.operatorIds))
    return true
  if (
    b.sectorWide &&
    !b.indirect &&
    !b.exclusions.some(({ operatorIds }) => intersects(operatorIds, a.operatorIds))
  )
    return true
  // A sector's strike overlaps many others, and only the user's own are worth naming.
  return a.sectorWide && stopsTravel(concernOf(b, filters))
}

/** The scheduled notices that keep the services of some revoked ones on strike. */
export const stillOnAfter = (
  revoked: readonly Strike[],
  strikes: readonly Strike[],
  filters: Filters,
): Strike[] =>
  strikes.filter(
    (other) =>
      other.status === 'scheduled' && revoked.some((strike) => stopsSameService(strike, other, filters)),
  )

/** Whether a notice that reads as good news, being revoked or sparing transport, is overruled by another. */
export function isKeptOn(strike: Strike, strikes: readonly Strike[], filters: Filters): boolean {
  if (strike.status === 'revoked') return stillOnAfter([strike], strikes, filters).length > 0
  return strike.modes.length === 0 && siblingsOf(strike, strikes).some(({ modes }) => modes.length > 0)
}
