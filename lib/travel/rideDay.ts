// All that the calendar holds for one ride on one day. The status and the verdicts are both read from this.
import { memoByKey, memoByObject } from '@/lib/memo'
import { lanesOn } from '@/lib/strikes/laneDays'
import type { Lane } from '@/lib/strikes/lanes'
import type { Strike, Target } from '@/lib/strikes/model'
import { isWholeDays } from '@/lib/strikes/spans'
import { segmentAt, segmentsOn } from '@/lib/strikes/timeline'
import { MINUTE, type Day, type Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'
import { exceptionsOf, impactOn, lanesWith } from './impact'
import type { Ride } from './rides'
import { isScheduled, stoppagesOf } from './stoppages'

/** The last services of the day before run until about now. */
export const nightEnd = (day: Day): Instant => romeInstant(day, 3 * 60)

/** On the eve of an all-day general strike trains often stop now, whether its notices say so or not. */
export const eveStart = (day: Day): Instant => romeInstant(day, 21 * 60)

/** The first three hold the lanes of the days on either side too, since hours run on past midnight. */
export type RideDay = {
  stops: Lane[]
  delays: Lane[]
  companyOnly: Lane[]
  /** Yesterday's lanes that ran to the end of service. */
  lastNight: Lane[]
  /** Tomorrow's lanes that may stop its trains tonight. */
  eve: Lane[]
  exceptions: Target[]
}

const mayStartOnEve = ({ strike, service, covers }: Lane) =>
  strike.sector === 'general' &&
  strike.scope === 'national' &&
  covers.modes.includes('train') &&
  service.label === null &&
  service.spans.every(isWholeDays) &&
  strike.allDay

function readRideDay(strikes: readonly Strike[], ride: Ride, day: Day): RideDay {
  const impacts = stoppagesOf(strikes)
    .filter(
      (stoppage) => isScheduled(stoppage) && stoppage.firstDay <= day + 1 && stoppage.lastDay >= day - 1,
    )
    .flatMap(({ notices }) => notices.map((notice) => impactOn(notice, ride)))
  const stops = lanesWith('stops', impacts)
  const isRailway = ride.kind !== 'operator' || ride.modes[0] === 'train'
  const eve = isRailway ? stops.filter((lane) => lane.strike.firstDay === day + 1 && mayStartOnEve(lane)) : []
  const isPublished = (lane: Lane) =>
    lane.strike.sectorWide &&
    lane.covers.modes.includes('train') &&
    segmentAt(segmentsOn([lane], day), eveStart(day) + MINUTE)?.runsOn
  return {
    stops,
    delays: lanesWith('delays', impacts),
    companyOnly: lanesWith('companyOnly', impacts),
    lastNight: lanesOn(stops, day - 1).filter((lane) => segmentsOn([lane], day - 1).at(-1)?.toServiceEnd),
    eve: eve.length > 0 && stops.some(isPublished) ? [] : eve,
    exceptions: exceptionsOf(impacts.filter(({ lanes }) => lanesOn(lanes, day).length > 0)),
  }
}

const rideDays = memoByObject((strikes: readonly Strike[]) =>
  memoByObject((ride: Ride) => memoByKey((day: Day) => readRideDay(strikes, ride, day))),
)

export const rideDay = (strikes: readonly Strike[], ride: Ride, day: Day): RideDay =>
  rideDays(strikes)(ride)(day)
