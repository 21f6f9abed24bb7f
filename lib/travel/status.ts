// The one status of a ride at an instant. Screens, notifications, the widget and `inspect` only word it.
import { groupBy, sortedBy, type Group } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { lanesOn } from '@/lib/strikes/laneDays'
import type { Coverage, Lane } from '@/lib/strikes/lanes'
import type { Strike, Target } from '@/lib/strikes/model'
import { servicesOn, type ServiceDay } from '@/lib/strikes/services'
import { dayInterval, stepwise, type Interval } from '@/lib/strikes/spans'
import { MINUTE, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import type { Travel } from './model'
import { eveStart, nightEnd, rideDay, type RideDay } from './rideDay'
import { ridesBetween, stayRides, tripRide, type Ride } from './rides'
import { inLeadOrder, isMainService } from './serviceOrder'
import { hasEnded, servicesAt, worstFirst, type Cause, type ServiceStatus } from './serviceStatus'
import { staysBetween } from './stays'
import { listingEnd } from './stoppages'
import { tripsBetween } from './tripDays'
import { departureOn, mayNotRun, tripStatus, type TripStatus } from './trips'

export type RideStatus = {
  ride: Ride
  day: Day
  /** The specification's status of a line. */
  state: 'runs' | 'strike' | 'guaranteed' | 'revoked'
  /** A strike of its own has yet to end today. */
  isHit: boolean
  /** It is in the place of the stay that the user has reached. */
  isHere: boolean
  /** Its services that strike today, the one that speaks for it first. */
  services: ServiceStatus[]
  /** Those services are another part of its company. */
  companyOnly: boolean
  /** Its trips that have yet to leave, those of the coming night included. */
  departures: TripStatus[]
  delays: Cause | null
  lastNight: Cause | null
  eve: Cause | null
  /** Last night's strike or tomorrow's may be stopping it now. */
  mayBeStopped: boolean
  exceptions: Target[]
  changesAt: Instant
}

const STATES = {
  notBegun: 'strike',
  atRisk: 'strike',
  hoursUnknown: 'strike',
  guaranteed: 'guaranteed',
  usual: 'guaranteed',
  ended: 'runs',
} as const

const causeOf = ([first, ...rest]: Lane[]): Cause | null =>
  first ? { notice: first.strike, covers: [first.covers, ...rest.map(({ covers }) => covers)] } : null

function tripsLeft(travel: Travel, now: Instant) {
  const today = romeDay(now)
  const left = [today, today + 1].flatMap((day) =>
    tripsBetween(travel, day).flatMap((trip) => {
      const at = departureOn(trip, day) ?? romeInstant(day + 1) - MINUTE
      return now < at + MINUTE && at < nightEnd(today + 1)
        ? { trip, day, at, ride: tripRide(trip, travel) }
        : []
    }),
  )
  return sortedBy(left, ({ at }) => [at])
}

type DayServices = Record<'stops' | 'delays' | 'companyOnly', ServiceDay[]>

function dayServices({ ride, day, stops, delays, companyOnly }: RideDay): DayServices {
  const joined = (lanes: Lane[]) => {
    const ordered = inLeadOrder(lanes, ride)
    const parts = groupBy(lanesOn(ordered, day), (lane) => Number(isMainService(lane, ride)))
    return parts.flatMap((part) => servicesOn(part, day, ordered))
  }
  return { stops: joined(stops), delays: joined(delays), companyOnly: joined(companyOnly) }
}

/** The instants of a day at which a ride's status can change, its departures aside. */
function edgesOf({ day, lastNight, eve, calledOff }: RideDay, services: DayServices): Instant[] {
  const segments = Object.values(services).flatMap((all) => all.flatMap((service) => service.segments))
  return [
    ...segments.flatMap(({ start, end }) => [start, end]),
    ...calledOff.map(listingEnd),
    ...(lastNight.length > 0 ? [nightEnd(day)] : []),
    ...(eve.length > 0 ? [eveStart(day)] : []),
  ]
}

function readStatus(
  lanes: RideDay,
  ofDay: DayServices,
  { start: now, end: changesAt }: Interval,
): RideStatus {
  const { ride, day } = lanes
  const standing = (among: ServiceDay[]) =>
    worstFirst(servicesAt(among, day, now, (lane) => isMainService(lane, ride)))
  const own = standing(ofDay.stops)
  const isHit = !own.every(hasEnded)
  // A bus depot's hours are the line's only while no strike of its own is left today.
  const ofCompany = isHit ? [] : standing(ofDay.companyOnly).filter((one) => !hasEnded(one))
  const services = ofCompany.length > 0 ? ofCompany : own
  const delayed = standing(ofDay.delays).filter((one) => !hasEnded(one))
  const lastNight = now < nightEnd(day) ? causeOf(lanes.lastNight) : null
  const eve = causeOf(lanes.eve)
  const isCalledOff = !lastNight && lanes.calledOff.some((stoppage) => now < listingEnd(stoppage))
  return {
    ride,
    day,
    state: services[0] ? STATES[services[0].outlook.phase] : isCalledOff ? 'revoked' : 'runs',
    isHit,
    isHere: false,
    services,
    companyOnly: ofCompany.length > 0,
    departures: [],
    delays: delayed[0]
      ? { notice: delayed[0].notice, covers: delayed.flatMap(({ covers }) => covers) as Group<Coverage> }
      : null,
    lastNight,
    eve,
    mayBeStopped: lastNight !== null || (eve !== null && now >= eveStart(day)),
    exceptions: lanes.exceptions,
    changesAt,
  }
}

/** A ride's status through a day, before its trips are counted in. */
const statusThrough = memoByObject((lanes: RideDay) => {
  const services = dayServices(lanes)
  return stepwise(dayInterval(lanes.day), edgesOf(lanes, services), (within) =>
    readStatus(lanes, services, within),
  )
})

export function statusOf(
  strikes: readonly Strike[],
  ride: Ride,
  travel: Travel,
  now: Instant,
  allLeft = tripsLeft(travel, now),
): RideStatus {
  const day = romeDay(now)
  const status = statusThrough(rideDay(strikes, ride, day))(now)
  const left = allLeft.filter((one) => one.ride.key === ride.key)
  if (left.length === 0 && !ride.isStay) return status
  const stay = staysBetween(travel, day)
    .filter(({ tripId }) => allLeft.every(({ trip }) => trip.id !== tripId))
    .at(-1)
  const judged = left.map((one) => tripStatus(strikes, one.trip, one.day, travel))
  return {
    ...status,
    isHere: stay ? stayRides(stay, travel).some(({ key }) => key === ride.key) : false,
    // Just after midnight, a night commute is due twice: that it is safe now says nothing of tonight.
    departures: groupBy(judged, ({ trip }) => trip.id).flatMap((same) =>
      same.some(mayNotRun) ? same.filter(mayNotRun) : same[0],
    ),
    changesAt: Math.min(status.changesAt, ...left.map(({ at }) => at + MINUTE)),
  }
}

/** The status of each of the user's rides. A trip in the small hours of tomorrow brings only its departure. */
export function statusesAt(strikes: readonly Strike[], travel: Travel, now: Instant): RideStatus[] {
  const day = romeDay(now)
  const left = tripsLeft(travel, now)
  const statuses = ridesBetween(travel, day).map((ride) => statusOf(strikes, ride, travel, now, left))
  for (const { ride } of left) {
    if (statuses.some((status) => status.ride.key === ride.key)) continue
    const { departures } = statusOf(strikes, ride, travel, now)
    statuses.push({ ...statusOf([], ride, travel, now), departures })
  }
  return statuses
}
