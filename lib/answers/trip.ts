// What the app says about one trip: the rule's verdict, weighed against how far ahead the calendar is known.
import { range, uniqueBy } from '@/lib/lists'
import { lanesOn } from '@/lib/strikes/laneDays'
import type { Strike } from '@/lib/strikes/model'
import { safeAround, type SafeEdge } from '@/lib/strikes/safeHours'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { Travel, Trip } from '@/lib/travel/model'
import { rideDay } from '@/lib/travel/rideDay'
import { stayRides } from '@/lib/travel/rides'
import { stayAfter } from '@/lib/travel/stays'
import { stoppageKey } from '@/lib/travel/stoppages'
import { tripStatus, type TripStatus, type Verdict } from '@/lib/travel/trips'
import { doubtOn, quietOn, type Doubt, type Quiet, type Trust } from './doubt'
import { nextDayOfTrip } from './tripList'

/** `usual` is guaranteed only by an operator's usual windows, and `clearIf` only if it arrives in time. */
export type TripState = Verdict | Quiet | 'usual' | 'lastNight' | 'clearIf' | 'past'

export type TripAnswer = TripStatus & {
  state: TripState
  /** What its day would be called with no strike. Null until there is any data. */
  quiet: Quiet | null
  doubt: Doubt | null
  /** The ways out of the risk that have not passed. Null unless a departure is at risk. */
  safe: { before: SafeEdge | null; after: SafeEdge | null } | null
}

function stateOf({ verdict, basis, arriveBy }: TripStatus, quiet: Quiet | null): TripState {
  if (verdict === 'clear') return arriveBy === null ? (quiet ?? 'unsure') : 'clearIf'
  return basis === 'usual' || basis === 'lastNight' ? basis : verdict
}

function safeHoursOf({ verdict, basis, departure, segments }: TripStatus, now: Instant) {
  if (verdict !== 'atRisk' || basis === 'takeOff' || departure === null) return null
  const { before, after } = safeAround(segments, departure)
  return { before: before && before.at > now ? before : null, after }
}

/** A repeating trip is answered for its next day. */
export function answerTrip(
  trip: Trip,
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust | null,
  now: Instant,
): TripAnswer {
  const today = romeDay(now)
  const day = nextDayOfTrip(trip, today)
  const status = tripStatus(strikes, trip, day, travel)
  const quiet = trust && quietOn(trust, day, today)
  return {
    ...status,
    state: day < today ? 'past' : stateOf(status, quiet),
    quiet,
    doubt: trust && day >= today ? doubtOn(trust, day) : null,
    safe: day < today ? null : safeHoursOf(status, now),
  }
}

/** A notice of each stoppage in what is left of the stay that a trip begins, with its first day there. */
export function strikesDuring(
  tripId: string,
  strikes: readonly Strike[],
  travel: Travel,
  now: Instant,
): { notice: Strike; day: Day }[] {
  const stay = stayAfter({ id: tripId }, travel)
  if (!stay) return []
  const found = range(Math.max(stay.first, romeDay(now)), stay.last).flatMap((day) =>
    stayRides(stay, travel)
      .flatMap((ride) => lanesOn(rideDay(strikes, ride, day).stops, day))
      .map(({ strike }) => ({ notice: strike, day })),
  )
  return uniqueBy(found, ({ notice }) => stoppageKey(notice))
}
