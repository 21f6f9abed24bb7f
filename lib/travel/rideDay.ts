// All that the calendar holds for one ride on one day. The status and the verdicts are both read from this.
import { memoByKey, memoByObject } from '@/lib/memo'
import { lanesOn, strikesOnDay } from '@/lib/strikes/laneDays'
import type { Lane } from '@/lib/strikes/lanes'
import type { Strike, Target } from '@/lib/strikes/model'
import { isWholeDays } from '@/lib/strikes/spans'
import { segmentAt, segmentsOn } from '@/lib/strikes/timeline'
import { MINUTE, fallsOn, type Day, type Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { exceptionsOf, impactsOn, lanesWith, type Impact } from './impact'
import type { Ride } from './rides'
import { isScheduled, noticesToJudge, stoppagesOf, type Stoppage } from './stoppages'

/** The last services of the day before run until about now. */
export const nightEnd = (day: Day): Instant => romeInstant(day, 3 * 60)

/** On the eve of an all-day general strike trains often stop now, whether its notices say so or not. */
export const eveStart = (day: Day): Instant => romeInstant(day, 21 * 60)

export type RideDay = {
  ride: Ride
  day: Day
  /** These three hold the lanes of the days on either side too, since hours run on past midnight. */
  stops: Lane[]
  delays: Lane[]
  companyOnly: Lane[]
  /** Yesterday's lanes that ran to the end of service. */
  lastNight: Lane[]
  /** Tomorrow's lanes that may stop its trains tonight. */
  eve: Lane[]
  exceptions: Target[]
  /** The revoked stoppages that would have reached it, on a day with no other. */
  calledOff: Stoppage[]
}

/** It is an all-day general strike that begins after `day`, and nothing tells when its trains stop. */
export const leavesEveOpen = (strike: Strike, day: Day): boolean =>
  strike.firstDay === day + 1 &&
  strike.sector === 'general' &&
  strike.scope === 'national' &&
  strike.allDay &&
  !strike.eveIsKnown

const mayStartOnEve = ({ strike, service, covers }: Lane, day: Day) =>
  leavesEveOpen(strike, day) &&
  service.modes.includes('train') &&
  covers.modes.includes('train') &&
  service.label === null &&
  service.spans.every(isWholeDays)

const calendarAround = memoByObject((strikes: readonly Strike[]) =>
  memoByKey((day: Day) => {
    const near = stoppagesOf(strikes).filter((one) => fallsOn(one, day - 1, day + 1))
    return {
      scheduled: near.filter(isScheduled).flatMap(noticesToJudge),
      revoked: near.filter((one) => one.status === 'revoked' && fallsOn(one, day)),
    }
  }),
)

function readRideDay(strikes: readonly Strike[], ride: Ride, day: Day): RideDay {
  const { scheduled, revoked } = calendarAround(strikes)(day)
  const impacts = impactsOn(scheduled, ride)
  const stops = lanesWith('stops', impacts)
  const isToday = ({ lanes }: Impact) => lanes.some((lane) => strikesOnDay(lane, day))
  const isRailway = ride.kind !== 'operator' || ride.modes[0] === 'train'
  const eve = isRailway ? stops.filter((lane) => mayStartOnEve(lane, day)) : []
  const isPublished = (lane: Lane) =>
    lane.strike.sectorWide &&
    lane.covers.modes.includes('train') &&
    segmentAt(segmentsOn([lane], day), eveStart(day) + MINUTE)?.runsOn
  return {
    ride,
    day,
    stops,
    delays: lanesWith('delays', impacts),
    companyOnly: lanesWith('companyOnly', impacts),
    lastNight: lanesOn(stops, day - 1).filter((lane) => segmentsOn([lane], day - 1).at(-1)?.toServiceEnd),
    eve: eve.length > 0 && stops.some(isPublished) ? [] : eve,
    exceptions: exceptionsOf(impacts.filter(isToday)),
    calledOff:
      lanesOn(stops, day).length > 0
        ? []
        : revoked.filter(({ notices }) => impactsOn(notices, ride).some(isToday)),
  }
}

const rideDays = memoByObject((strikes: readonly Strike[]) =>
  memoByObject((ride: Ride) => memoByKey((day: Day) => readRideDay(strikes, ride, day))),
)

export const rideDay = (strikes: readonly Strike[], ride: Ride, day: Day): RideDay =>
  rideDays(strikes)(ride)(day)
