// The status of a line or an operator.
import { linesWithIds } from '@/constants/metroLines'
import { isFollowable, operatorWithId, type UsualWindows } from '@/constants/operators'
import { unique } from '@/lib/lists'
import { lanesOn, nextDayOf } from '@/lib/strikes/laneDays'
import type { Lane } from '@/lib/strikes/lanes'
import type { Strike, Target } from '@/lib/strikes/model'
import { lingers, type Outlook } from '@/lib/strikes/outlook'
import { plainHours, servicesOn, type ServiceHours } from '@/lib/strikes/services'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { exceptionsOf, impactOn, type Impact } from './impact'
import { lineInterest, operatorInterest, type Interest } from './interests'
import type { Travel } from './model'
import { inLeadOrder, leadService } from './serviceOrder'
import { isScheduled, stoppagesBetween, type Stoppage } from './stoppages'

export type Follow = { kind: 'line' | 'operator'; id: string }

export const followsOf = ({ followedLineIds, followedOperatorIds }: Travel): Follow[] => [
  ...linesWithIds(followedLineIds).map(({ id }): Follow => ({ kind: 'line', id })),
  ...followedOperatorIds.filter(operatorWithId).map((id): Follow => ({ kind: 'operator', id })),
]

export function followInterest({ kind, id }: Follow, travel: Travel): Interest | undefined {
  if (kind === 'line') return linesWithIds([id]).map(lineInterest)[0]
  const operator = operatorWithId(id)
  return operator && isFollowable(operator) ? operatorInterest(operator, travel) : undefined
}

export type Status = {
  status: 'runs' | 'strike' | 'guaranteed' | 'revoked'
  day: Day
  /** How its lead service stands, on a strike day. */
  outlook: Outlook | null
  /** Today's hours, the lead service's first. */
  services: ServiceHours[]
  /** The notice that opens the lead service's strike. */
  noticeId: string | null
  /** Today's strikes are all about another part of its company. */
  companyOnly: boolean
  /** Today's strikes are all for a whole sector, so the company may not take part. */
  notNamed: boolean
  /** The notices' words for what today's strikes are confined to, if they all are. */
  limits: string[]
  exceptions: Target[]
  /** Windows that are worth a mention, though they are not drawn. */
  undrawn: UsualWindows[]
  /** Yesterday's strike ran to the end of service, which may not have come yet. */
  lastNight: boolean
  /** The next day with a strike, with its hours if that is tomorrow. */
  next: { day: Day; services: ServiceHours[] } | null
}

export type Reached = { stoppage: Stoppage; impacts: Impact[]; lanes: Lane[] }

/** The stoppages that reach an interest between two days, revoked ones included. */
export const stoppagesReaching = (
  strikes: readonly Strike[],
  interest: Interest,
  first: Day,
  last: Day,
  now: Instant,
): Reached[] =>
  stoppagesBetween(strikes, first, last, now).flatMap((stoppage) => {
    const impacts = stoppage.notices
      .map((notice) => impactOn(notice, interest))
      .filter(({ lanes }) => lanes.length > 0)
    return impacts.length > 0 ? { stoppage, impacts, lanes: impacts.flatMap(({ lanes }) => lanes) } : []
  })

const STATUSES = {
  notBegun: 'strike',
  atRisk: 'strike',
  hoursUnknown: 'strike',
  guaranteed: 'guaranteed',
  usual: 'guaranteed',
  ended: 'runs',
} as const

const lanesIn = (impacts: Impact[]) => impacts.flatMap(({ lanes }) => lanes)

export function statusOf(
  strikes: readonly Strike[],
  interest: Interest,
  travel: Travel,
  now: Instant,
): Status {
  const day = romeDay(now)
  const reached = stoppagesReaching(strikes, interest, day - 1, Infinity, now)
  const impacts = reached.flatMap((one) => (isScheduled(one.stoppage) ? one.impacts : []))
  const lanes = lanesIn(impacts)
  const standing = (among: Impact[]) => {
    const context = lanesIn(among)
    const services = servicesOn(inLeadOrder(lanesOn(context, day), travel), day, context)
    return { services, lead: leadService(services, now) }
  }
  // A bus depot's hours are the line's only while no strike of its own is left today.
  const aimed = standing(impacts.filter(({ effect }) => effect === 'stops'))
  const isAimed = aimed.lead !== null && aimed.lead.outlook.phase !== 'ended'
  const { services, lead } =
    isAimed || impacts.every(({ effect }) => effect === 'stops') ? aimed : standing(impacts)

  const today = impacts.filter((impact) => lanesOn(impact.lanes, day).length > 0)
  const todayLanes = lanesOn(lanesIn(today), day)
  const limits = today.map(({ effect, lanes: [lane] }) =>
    effect === 'companyOnly' ? (lane!.service.label ?? lane!.strike.limitedTo) : lane!.strike.limitedTo,
  )
  const lastNight = lingers(lanes, now)
  const isCalledOff = reached.some(
    (one) => one.stoppage.status === 'revoked' && lanesOn(one.lanes, day).length > 0,
  )
  const nextDay = nextDayOf(lanes, day + 1)
  return {
    status: lead ? STATUSES[lead.outlook.phase] : isCalledOff && !lastNight ? 'revoked' : 'runs',
    day,
    outlook: lead?.outlook ?? null,
    services: unique([...(lead ? [lead.service] : []), ...services]).map(plainHours),
    noticeId: lead?.service.lanes[0]!.strike.id ?? null,
    companyOnly: lead !== null && lead.outlook.phase !== 'ended' && !isAimed,
    notNamed: todayLanes.length > 0 && todayLanes.every(({ strike }) => strike.sectorWide),
    limits: limits.every(Boolean) ? unique(limits as string[]) : [],
    exceptions: exceptionsOf(today),
    undrawn: unique(
      (lead?.service.lanes ?? []).flatMap(({ usual }) =>
        usual && (usual.weak || usual.hours.length === 0) ? usual : [],
      ),
    ),
    lastNight,
    next:
      nextDay === Infinity
        ? null
        : {
            day: nextDay,
            services:
              nextDay > day + 1 ? [] : servicesOn(inLeadOrder(lanes, travel), nextDay).map(plainHours),
          },
  }
}
