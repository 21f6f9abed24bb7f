// What other strikes mean for a stoppage that reads as good news.
import { intersects } from '@/lib/lists'
import { lanesOf, type Lane } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { holdsLane } from '@/lib/strikes/services'
import { fallsOn } from '@/lib/time/days'
import { concernOf, isYours } from './concern'
import type { Travel } from './model'
import { isScheduled, stoppagesOf, type Stoppage } from './stoppages'

function sharesService(a: Lane, b: Lane): boolean {
  const operatorIds = a.covers.companies.flatMap(({ operatorId }) => operatorId ?? [])
  if (b.strike.exclusions.some((exclusion) => intersects(exclusion.operatorIds, operatorIds))) return false
  return a.covers.modes.some(
    (mode) => b.covers.modes.includes(mode) && (holdsLane(a, b, mode) || holdsLane(b, a, mode)),
  )
}

/** The scheduled stoppages that keep the services of a called-off one on strike. */
export function keptOnBy(stoppage: Stoppage, strikes: readonly Strike[], travel: Travel): Stoppage[] {
  const lanes = stoppage.notices.flatMap(lanesOf)
  return stoppagesOf(strikes).filter(
    (other) =>
      other !== stoppage &&
      isScheduled(other) &&
      fallsOn(other, stoppage.firstDay, stoppage.lastDay) &&
      // A sector's strike overlaps many others, and only the user's own are worth naming.
      (!stoppage.notices[0].sectorWide || isYours(concernOf(other, travel))) &&
      other.notices.flatMap(lanesOf).some((lane) => lanes.some((own) => sharesService(own, lane))),
  )
}
