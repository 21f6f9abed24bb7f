// How one service stands at an instant of a strike day. A ride's status and a stoppage's card are made of these.
import type { UsualWindows } from '@/constants/operators'
import { groupBy, sortedBy, unique, type Group } from '@/lib/lists'
import { lanesOn } from '@/lib/strikes/laneDays'
import { modesIn, type Coverage, type Lane } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { isStopped, outlookOf, urgencyOf, type Outlook } from '@/lib/strikes/outlook'
import { servicesOn, type ServiceDay } from '@/lib/strikes/services'
import { isWindow, type Segment } from '@/lib/strikes/timeline'
import type { Day, Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { stoppageKey } from './stoppages'

/** A notice, and what it is about. */
export type Cause = { notice: Strike; covers: Group<Coverage> }

export type ServiceStatus = Cause & {
  /** The day's hours, joined across every notice that stops it. */
  segments: Segment[]
  outlook: Outlook
  /** Every stoppage that adds to those hours. */
  stoppageKeys: string[]
  /** It is a town's own network, and not another firm's or another municipality's service. */
  isMain: boolean
  /** Its notices are all for a whole sector, so its company may not take part. */
  notNamed: boolean
  /** Every notice behind its hours is confined to a depot, a line or some staff. */
  isLimited: boolean
  /** Windows that are worth a mention, though they are not drawn. */
  undrawn: UsualWindows[]
}

export const hasEnded = ({ outlook }: ServiceStatus): boolean => outlook.phase === 'ended'

/** How some lanes' services stand on a day, in the lanes' order but for those that have ended. */
export const serviceStatuses = (lanes: Lane[], day: Day, now: Instant): ServiceStatus[] =>
  servicesAt(servicesOn(lanes, day), day, now, () => true)

export function servicesAt(
  services: ServiceDay[],
  day: Day,
  now: Instant,
  isMain: (lane: Lane) => boolean,
): ServiceStatus[] {
  const all = services.map((service) => {
    const { lanes, covers, segments } = service
    const notices = lanesOn(lanes, day).map(({ strike }) => strike)
    return {
      notice: lanes[0]!.strike,
      covers,
      segments,
      outlook: outlookOf(service, Math.max(now, romeInstant(day))),
      stoppageKeys: unique(notices.map(stoppageKey)),
      isMain: isMain(lanes[0]!),
      notNamed: notices.every(({ sectorWide }) => sectorWide),
      isLimited: notices.every(({ limitedTo }) => limitedTo),
      undrawn: unique(
        lanes.flatMap(({ usual }) => (usual && (usual.weak || usual.hours.length === 0) ? usual : [])),
      ),
    }
  })
  return sortedBy(all, (one) => [Number(hasEnded(one)), hasEnded(one) ? -one.outlook.until.at : 0])
}

const nextStop = ({ outlook }: ServiceStatus) =>
  (!isStopped(outlook) && outlook.ahead.find((segment) => !isWindow(segment))?.start) || 0

/** Of two services of the same types, "trains may stop at 21:00" must not stand above "trains run until 09:00". */
export function worstFirst(services: ServiceStatus[]): ServiceStatus[] {
  const byTypes = groupBy(services, (one) => (hasEnded(one) ? one : modesIn(one.covers).join()))
  return sortedBy(
    byTypes.flatMap((alike) => sortedBy(alike, (one) => [nextStop(one)])),
    (one) => (hasEnded(one) ? [2, 0] : [Number(!one.isMain), urgencyOf(one.outlook)]),
  )
}
