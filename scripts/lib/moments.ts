// What the app answers at given instants, for `inspect`.
import { METRO_LINES } from '@/constants/metroLines'
import { FRESH } from '@/lib/answers/doubt'
import { answerBanner } from '@/lib/answers/banner'
import { common } from '@/lib/lists'
import { lanesOn } from '@/lib/strikes/laneDays'
import { lanesOf, modesOf } from '@/lib/strikes/lanes'
import type { Strike } from '@/lib/strikes/model'
import { isWindow, segmentAt, segmentsOn } from '@/lib/strikes/timeline'
import { parseDay, type Instant } from '@/lib/time/days'
import { romeDay, romeTime } from '@/lib/time/rome'
import { statusOf } from '@/lib/travel/status'
import { lineRide } from '@/lib/travel/rides'
import { travelSchema, type Travel } from '@/lib/travel/model'
import { tripStatus } from '@/lib/travel/trips'
import { parseInstant } from './command'

function stoppedModes(strike: Strike, instant: Instant) {
  const day = romeDay(instant)
  const stopped = lanesOn(lanesOf(strike), day).filter((lane) => {
    const segment = segmentAt(segmentsOn([lane], day), instant)
    return segment && !isWindow(segment)
  })
  return common(strike.modes, modesOf(stopped))
}

function answerFor(strikes: Strike[], travel: Travel, instant: Instant) {
  const { tone } = answerBanner(strikes, travel, FRESH, instant)
  const trips = travel.trips.map((trip) => tripStatus(strikes, trip, parseDay(trip.date!), travel))
  return {
    banner: tone,
    trips: Object.fromEntries(trips.map(({ trip, verdict }) => [trip.id, verdict])),
    arriveBy: Object.fromEntries(
      trips.flatMap(({ trip, arriveBy }) => (arriveBy ? [[trip.id, romeTime(arriveBy)]] : [])),
    ),
  }
}

const NOBODY = travelSchema.parse({})

export function stateAt(strikes: Strike[], at: string, user?: Travel) {
  const instant = parseInstant(at)
  const stopped = strikes.flatMap((strike) => {
    const modes = strike.status === 'scheduled' ? stoppedModes(strike, instant) : []
    return modes.length > 0 ? [[strike.id, modes] as const] : []
  })
  const lines = METRO_LINES.map((line) => [line.id, statusOf(strikes, lineRide(line), NOBODY, instant).state])
  return {
    at,
    lines: Object.fromEntries(lines),
    stopped: Object.fromEntries(stopped),
    ...(user && answerFor(strikes, user, instant)),
  }
}
