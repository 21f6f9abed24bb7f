// The verdict on one leg of a journey.
import { operatorsWithIds, operatorWithId } from '@/constants/operators'
import { groupBy, uniqueBy } from '@/lib/lists'
import { asCompany, companyKey, stopsOthers, type Company } from '@/lib/strikes/companyKeys'
import { lanesOn } from '@/lib/strikes/laneDays'
import type { Lane } from '@/lib/strikes/lanes'
import type { Strike, Target } from '@/lib/strikes/model'
import { dayInterval, type Interval } from '@/lib/strikes/spans'
import { isWindow, roundedDown, segmentsIn, segmentsOn, type Segment } from '@/lib/strikes/timeline'
import { HOUR, MINUTE, parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant } from '@/lib/time/rome'
import type { Travel, Trip } from './model'
import { isTimedByArrival } from './places'
import { isLongDistance, isLongHaul } from './railways'
import { eveStart, nightEnd, rideDay } from './rideDay'
import { tripRide, type Ride } from './rides'
import { isMainService } from './serviceOrder'
import { stoppageKey } from './stoppages'

export type Verdict = 'atRisk' | 'mayStop' | 'guaranteed' | 'delays' | 'clear'

export type TripStatus = {
  trip: Trip
  day: Day
  departure: Instant | null
  verdict: Verdict
  /** What the verdict rests on, where that is less sure than a notice's own hours. */
  basis: 'usual' | 'unknown' | 'takeOff' | 'eve' | 'lastNight' | null
  /** A train's verdict holds only if it arrives by then. */
  arriveBy: Instant | null
  /** It is at risk only if it is with one of these. None where it is whoever runs it. */
  onlyWith: Company[]
  /** The hours of the direct strikes that reach it. Any of them may stop it, so the worst shows. */
  segments: Segment[]
  /** The hours of the indirect ones. */
  delays: Segment[]
  /** A notice of each stoppage that reaches it, those behind the verdict first. */
  notices: Strike[]
  exceptions: Target[]
}

export const mayNotRun = ({ verdict }: TripStatus): boolean => verdict === 'atRisk' || verdict === 'mayStop'

export const departureOn = ({ time }: Trip, day: Day): Instant | null =>
  time === null ? null : romeInstant(day, parseMinutes(time))

/** A commute is on its operator's main network, where a notice gives that hours of its own. */
const commuteLanes = (lanes: Lane[], ride: Ride) =>
  groupBy(lanes, ({ strike }) => strike.id).flatMap((ofNotice) => {
    const isApart = (lane: Lane) =>
      (lane.covers.townNames || lane.covers.network === 'funicular') && !isMainService(lane, ride)
    return ofNotice.every(isApart) ? ofNotice : ofNotice.filter((lane) => !isApart(lane))
  })

const riskIn = (lanes: Lane[], within: Interval) => segmentsIn(lanes, within).find((one) => !isWindow(one))

const LONGEST_RUN = { regional: 2 * HOUR, longDistance: 12 * HOUR, longHaul: 20 * HOUR }
const FLIGHT_FROM_ABROAD = 3 * HOUR

const isOf =
  (operatorIds: string[]) =>
  ({ operatorId }: Company) =>
    operatorIds.includes(operatorId ?? '')

/** Trenitalia lets a train finish its run within an hour of the start. Track staff do not. */
const graceOf = ({ strike, covers: { companies } }: Lane) =>
  companies.length > 0 &&
  companies.every(isOf(['trenitalia', 'trenitalia-tper'])) &&
  !strike.companies.some(stopsOthers)
    ? HOUR
    : 0

/** Each lane that would stop a train short, and by when it must arrive. Only Trenord's windows are for arrivals. */
function limitsOnTheWay(trip: Trip, verdict: Verdict, start: Instant, stops: Lane[], eve: Lane[]) {
  if (verdict !== 'clear' && verdict !== 'guaranteed') return []
  const kind = isLongDistance(trip) || verdict === 'guaranteed' ? 'longDistance' : 'regional'
  const end = start + LONGEST_RUN[isLongHaul(trip) ? 'longHaul' : kind] + MINUTE
  const ahead =
    verdict === 'clear' ? stops : stops.filter(({ covers }) => covers.companies.some(isOf(['trenord'])))
  return [
    ...ahead.map((lane) => ({ lane, at: riskIn([lane], { start, end })?.start ?? Infinity })),
    ...eve.map((lane) => ({ lane, at: eveStart(romeDay(start)) })),
  ].flatMap(({ lane, at }) => (at < end ? { lane, arriveBy: roundedDown(at) + graceOf(lane) } : []))
}

/** Crews stop a flight from abroad where it leaves. A sector's strike may be theirs, unless it guarantees the landing. */
function takeOffLanes(trip: Trip, landing: Instant, stops: Lane[], isCovered: boolean): Lane[] {
  if (trip.mode !== 'flight' || !isTimedByArrival(trip)) return []
  const flight = { start: landing - FLIGHT_FROM_ABROAD, end: landing + MINUTE }
  const isOfCrews = ({ strike }: Lane) =>
    strike.sectorWide ? !isCovered : !strike.companies.every(stopsOthers)
  return stops.filter((lane) => isOfCrews(lane) && riskIn([lane], flight))
}

/** The carriers that some lanes stop, unless they stop every one or the ride's own. */
function carriersBehind(lanes: Lane[], { operator }: Ride): Company[] {
  const carriers = lanes
    .flatMap(({ covers }) => covers.companies)
    .flatMap((company) => {
      const { trackOf, role } = operatorWithId(company.operatorId) ?? {}
      return trackOf ? operatorsWithIds(trackOf).map(asCompany) : role === 'ground' ? [] : company
    })
  const stopsAnyway =
    lanes.some(({ strike, covers }) => strike.sectorWide || covers.companies.length === 0) ||
    carriers.some((company) => stopsOthers(company) || company.operatorId === operator?.id)
  return stopsAnyway ? [] : uniqueBy(carriers, companyKey)
}

/** `travel` places a commute, which names only its line or operator. */
export function tripStatus(strikes: readonly Strike[], trip: Trip, day: Day, travel: Travel): TripStatus {
  const ride = tripRide(trip, travel)
  const { delays, lastNight, eve, exceptions, ...lanes } = rideDay(strikes, ride, day)
  const stops = ride.kind === 'operator' ? commuteLanes(lanes.stops, ride) : lanes.stops
  const departure = departureOn(trip, day)
  const when = departure === null ? dayInterval(day) : { start: departure, end: departure + MINUTE }
  const risking = (among: Lane[], within = when) => among.filter((lane) => riskIn([lane], within))
  const covering = [...stops, ...delays].filter((lane) => segmentsIn([lane], when).length > 0)
  const takeOff = departure === null ? [] : takeOffLanes(trip, departure, stops, covering.length > 0)
  const risk = riskIn(stops, when)?.kind === 'unknown' ? 'unknown' : takeOff.length > 0 ? 'takeOff' : null

  const findings: [Verdict, TripStatus['basis'], Lane[]][] = [
    ['atRisk', risk, [...risking(stops), ...takeOff]],
    ['mayStop', 'lastNight', when.end <= nightEnd(day) ? lastNight : []],
    ['mayStop', 'eve', when.end > eveStart(day) ? eve : []],
    ['delays', null, segmentsIn(stops, when).length === 0 ? risking(delays) : []],
    ['guaranteed', covering.some(({ usual }) => usual) ? 'usual' : null, covering],
  ]
  const [verdict, basis, behind] = findings.find(([, , found]) => found.length > 0) ?? ['clear', null, []]

  // With no time, only a train that runs overnight is sure to meet the next day.
  const isUnderWay = ride.modes[0] === 'train' && (departure !== null || isLongHaul(trip))
  const limits = isUnderWay ? limitsOnTheWay(trip, verdict, when.end - MINUTE, stops, eve) : []
  const reaching = [...limits.map(({ lane }) => lane), ...behind, ...lanesOn([...stops, ...delays], day)]
  return {
    trip,
    day,
    departure,
    verdict,
    basis,
    arriveBy: limits.length > 0 ? Math.min(...limits.map(({ arriveBy }) => arriveBy)) : null,
    onlyWith: verdict === 'atRisk' ? carriersBehind(behind, ride) : [],
    segments: segmentsOn(stops, day),
    delays: segmentsOn(delays, day),
    notices: uniqueBy(
      reaching.map(({ strike }) => strike),
      stoppageKey,
    ),
    exceptions,
  }
}
