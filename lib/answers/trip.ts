// What the app says about one trip: the rule's verdict, weighed against how far ahead the calendar is known.
import type { Strike } from '@/lib/strikes/model'
import { safeAround, type SafeEdge } from '@/lib/strikes/safeHours'
import type { Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { Travel, Trip } from '@/lib/travel/model'
import { tripStatus, type TripStatus, type Verdict } from '@/lib/travel/trips'
import { doubtOn, quietOn, type Doubt, type Quiet, type Trust } from './doubt'
import { nextDayOfTrip } from './tripList'

/** `usual` is guaranteed only by an operator's usual windows. */
export type TripState = Verdict | Quiet | 'usual' | 'past'

export type TripAnswer = TripStatus & {
  state: TripState
  /** What its day would be called with no strike. Null until there is any data. */
  quiet: Quiet | null
  doubt: Doubt | null
  /** The ways out of the risk that have not passed. Null unless a departure is at risk. */
  safe: { before: SafeEdge | null; after: SafeEdge | null } | null
}

function stateOf({ verdict, basis }: TripStatus, quiet: Quiet | null): TripState {
  if (verdict === 'clear') return quiet ?? 'unsure'
  return basis === 'usual' ? basis : verdict
}

function safeHoursOf({ verdict, departure, segments }: TripStatus, now: Instant) {
  if (verdict !== 'atRisk' || departure === null) return null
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
