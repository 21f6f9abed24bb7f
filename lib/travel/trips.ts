// The verdict on one leg of a journey.
import { groupBy } from '@/lib/lists'
import { lanesOn } from '@/lib/strikes/laneDays'
import type { Lane } from '@/lib/strikes/lanes'
import type { Strike, Target } from '@/lib/strikes/model'
import { dayInterval, type Interval } from '@/lib/strikes/spans'
import { isWindow, segmentsIn, segmentsOn, type Segment } from '@/lib/strikes/timeline'
import { HOUR, MINUTE, parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import type { Travel, Trip } from './model'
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
  basis: 'usual' | 'unknown' | 'eve' | 'lastNight' | null
  /** A train's verdict holds only if it arrives by then. */
  arriveBy: Instant | null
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
const commuteLanes = (lanes: Lane[], travel: Travel, ride: Ride) =>
  groupBy(lanes, ({ strike }) => strike.id).flatMap((ofNotice) => {
    const isApart = (lane: Lane) =>
      (lane.covers.townNames || lane.covers.network === 'funicular') && !isMainService(lane, travel, ride)
    return ofNotice.every(isApart) ? ofNotice : ofNotice.filter((lane) => !isApart(lane))
  })

const riskIn = (lanes: Lane[], within: Interval) => segmentsIn(lanes, within).find((one) => !isWindow(one))

const LONGEST_RUN = { regional: 2 * HOUR, longDistance: 12 * HOUR }

/** The stretch in which a strike would stop a train short. Only Trenord's windows are for arrivals. */
function runOf({ modes, operator, longDistance }: Ride, verdict: Verdict, start: Instant): Interval | null {
  const isOpen = verdict === 'guaranteed' ? operator?.id === 'trenord' : verdict === 'clear'
  const length = LONGEST_RUN[longDistance || verdict === 'guaranteed' ? 'longDistance' : 'regional']
  return modes[0] === 'train' && isOpen ? { start, end: start + length + MINUTE } : null
}

/** `travel` places a commute, which names only its line or operator. */
export function tripStatus(strikes: readonly Strike[], trip: Trip, day: Day, travel: Travel): TripStatus {
  const ride = tripRide(trip, travel)
  const { delays, lastNight, eve, exceptions, ...lanes } = rideDay(strikes, ride, day)
  const stops = ride.kind === 'operator' ? commuteLanes(lanes.stops, travel, ride) : lanes.stops
  const departure = departureOn(trip, day)
  const when = departure === null ? dayInterval(day) : { start: departure, end: departure + MINUTE }
  const risking = (among: Lane[], within = when) => among.filter((lane) => riskIn([lane], within))
  const covering = [...stops, ...delays].filter((lane) => segmentsIn([lane], when).length > 0)

  const findings: [Verdict, TripStatus['basis'], Lane[]][] = [
    ['atRisk', riskIn(stops, when)?.kind === 'unknown' ? 'unknown' : null, risking(stops)],
    ['mayStop', 'lastNight', when.end <= nightEnd(day) ? lastNight : []],
    ['mayStop', 'eve', when.end > eveStart(day) ? eve : []],
    ['delays', null, segmentsIn(stops, when).length === 0 ? risking(delays) : []],
    ['guaranteed', covering.some(({ usual }) => usual) ? 'usual' : null, covering],
  ]
  const [verdict, basis, behind] = findings.find(([, , found]) => found.length > 0) ?? ['clear', null, []]

  const run = departure === null ? null : runOf(ride, verdict, departure)
  const eveOnTheWay = run && eveStart(day) < run.end ? eve : []
  const stopsAt = Math.min(
    (run && riskIn(stops, run)?.start) ?? Infinity,
    eveOnTheWay.length > 0 ? eveStart(day) : Infinity,
  )
  // Trenitalia lets a train finish its run within an hour of the start.
  const grace = ride.operator?.id === 'trenitalia' ? HOUR : 0
  const onTheWay = run ? [...risking(stops, run), ...eveOnTheWay] : []
  const reaching = [...onTheWay, ...behind, ...lanesOn([...stops, ...delays], day)]
  return {
    trip,
    day,
    departure,
    verdict,
    basis,
    arriveBy: stopsAt < Infinity ? stopsAt + grace : null,
    segments: segmentsOn(stops, day),
    delays: segmentsOn(delays, day),
    notices: groupBy(reaching, ({ strike }) => stoppageKey(strike)).map(([{ strike }]) => strike),
    exceptions,
  }
}
