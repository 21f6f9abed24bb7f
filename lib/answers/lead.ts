// The one service that the banner and the reminders speak of.
import { lanesOn } from '@/lib/strikes/laneDays'
import type { Strike, Target } from '@/lib/strikes/model'
import type { Outlook } from '@/lib/strikes/outlook'
import { plainHours, servicesOn, type ServiceHours } from '@/lib/strikes/services'
import type { Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { concernsOn, isYours, type Concern } from '@/lib/travel/concern'
import { followInterest, followsOf, statusOf } from '@/lib/travel/followStatus'
import { tripInterest, type Interest } from '@/lib/travel/interests'
import type { Travel, Trip } from '@/lib/travel/model'
import { byUrgency, leadService } from '@/lib/travel/serviceOrder'
import { tripsBetween } from '@/lib/travel/tripDays'
import { tripStatus, type TripStatus } from '@/lib/travel/trips'

export type Lead = {
  /** The notice that it comes from. */
  notice: Strike
  /** Its hours for the day, joined across every strike that stops it. */
  service: ServiceHours
  outlook: Outlook
  exceptions: Target[]
  /** Others of the user's services in the same strike have other hours. */
  hoursDiffer: boolean
  /** The trips on this service that have yet to leave, in order. */
  departures: (TripStatus & { departure: Instant })[]
}

/** The day's trips that have not left yet, the earliest first. */
function tripsLeft(
  strikes: readonly Strike[],
  travel: Travel,
  now: Instant,
): { trip: Trip; status: TripStatus }[] {
  const day = romeDay(now)
  return tripsBetween(travel, day)
    .map((trip) => ({ trip, status: tripStatus(strikes, trip, day, travel) }))
    .filter(({ status }) => (status.departure ?? now) >= now)
    .sort((a, b) => (a.status.departure ?? now) - (b.status.departure ?? now))
}

function leadOfInterest(
  strikes: readonly Strike[],
  interest: Interest,
  travel: Travel,
  now: Instant,
): Lead[] {
  const { outlook, services, noticeId, companyOnly, exceptions } = statusOf(strikes, interest, travel, now)
  if (!outlook || outlook.phase === 'ended' || companyOnly) return []
  const notice = strikes.find(({ id }) => id === noticeId)!
  return [
    { notice, service: services[0]!, outlook, exceptions, hoursDiffer: services.length > 1, departures: [] },
  ]
}

function tripLead(strikes: readonly Strike[], travel: Travel, now: Instant): Lead | undefined {
  const left = tripsLeft(strikes, travel, now).map((one) => ({
    ...one,
    interest: tripInterest(one.trip, travel),
  }))
  for (const { interest } of left) {
    const [lead] = leadOfInterest(strikes, interest, travel, now)
    const departures = left.flatMap(({ status, interest: other }) =>
      other === interest && status.departure !== null ? { ...status, departure: status.departure } : [],
    )
    if (lead) return { ...lead, departures }
  }
  return undefined
}

function followedLead(strikes: readonly Strike[], travel: Travel, now: Instant): Lead | undefined {
  const leadOfKind = (kind: string) =>
    followsOf(travel)
      .flatMap((follow) => (follow.kind === kind && followInterest(follow, travel)) || [])
      .flatMap((interest) => leadOfInterest(strikes, interest, travel, now))
      .sort(byUrgency)[0]
  return leadOfKind('line') ?? leadOfKind('operator')
}

const inOrder = (a: Lead, b: Lead) =>
  Number(a.outlook.phase === 'notBegun') - Number(b.outlook.phase === 'notBegun') ||
  Number(b.notice.sector === 'general') - Number(a.notice.sector === 'general') ||
  a.service.segments[0]!.start - b.service.segments[0]!.start

/** The lead of some stoppages: under way first, then general, then by start. None once they have all ended. */
export function leadAmong(concerns: readonly Concern[], now: Instant): Lead | undefined {
  const day = romeDay(now)
  const context = concerns.flatMap(({ lanes }) => lanes)
  const leads = concerns.flatMap(({ lanes, exceptions }): Lead[] => {
    const own = servicesOn(lanes, day)
    if (!own.some(({ segments }) => segments.at(-1)!.end > now)) return []
    const services = concerns.length > 1 ? servicesOn(lanesOn(lanes, day), day, context) : own
    const { service, outlook } = leadService(services, now)!
    const notice = service.lanes[0]!.strike
    return [
      {
        notice,
        service: plainHours(service),
        outlook,
        exceptions,
        hoursDiffer: services.length > 1,
        departures: [],
      },
    ]
  })
  return leads.sort(inOrder)[0]
}

/** Today's trip, else a followed line, else a followed operator, else the user's other strikes. */
export function leadAt(strikes: readonly Strike[], travel: Travel, now: Instant): Lead | null {
  const yours = concernsOn(strikes, travel, romeDay(now), now).filter(isYours)
  if (yours.length === 0) return null
  return tripLead(strikes, travel, now) ?? followedLead(strikes, travel, now) ?? leadAmong(yours, now) ?? null
}
