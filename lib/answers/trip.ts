// What the app says about one trip: the rule's verdict, weighed against how far ahead the calendar is known.
import type { Strike } from '@/lib/strikes/model'
import { safeAround, type SafeEdge } from '@/lib/strikes/safeHours'
import { isWindow, segmentAt } from '@/lib/strikes/timeline'
import { HOUR, parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { isLongDistance } from '@/lib/travel/interests'
import type { Travel, Trip } from '@/lib/travel/model'
import { TRAINS_STOP_ON_EVE, generalStrikeAfter } from '@/lib/travel/overlaps'
import { tripStatus, type TripStatus, type Verdict } from '@/lib/travel/trips'
import { doubtOn, quietOn, type Doubt, type Quiet, type Trust } from './doubt'
import { nextDayOfTrip } from './tripList'

/** `usual` is guaranteed only by an operator's usual windows. `eve` is a train on the night before a general strike. */
export type TripState = Verdict | Quiet | 'usual' | 'eve' | 'past'

export type TripAnswer = TripStatus & {
  trip: Trip
  state: TripState
  /** What its day would be called with no strike. Null until there is any data. */
  quiet: Quiet | null
  doubt: Doubt | null
  /** A notice of each stoppage that reaches it, those behind the verdict first. */
  notices: Strike[]
  /** The ways out of the risk that have not passed. Null unless a departure is at risk. */
  safe: { before: SafeEdge | null; after: SafeEdge | null } | null
  /** Tomorrow's general strike may stop it, or stop it on its way. */
  trainsOnEve: boolean
  /** When trains come to be at risk, if this one may still be under way by then. */
  riskOnTheWay: Instant | null
  /** It is a long-distance train at risk, which may be on a list of guaranteed ones. */
  mayBeListed: boolean
}

/** A train that leaves from this time on may still be under way when trains stop. */
const EVENING = 18 * 60

const leavesFrom = ({ time }: Trip, minutes: number) => time === null || parseMinutes(time) >= minutes

function strikeNextMorning(strikes: readonly Strike[], trip: Trip, day: Day, travel: Travel): Strike[] {
  const general = trip.mode === 'train' && leavesFrom(trip, EVENING) && generalStrikeAfter(strikes, day)
  const reachesIt = general && tripStatus(general.notices, trip, day + 1, travel).segments.length > 0
  return reachesIt ? [general.notices[0]] : []
}

function stateOf(
  { verdict, departure, segments, delays }: TripStatus,
  quiet: Quiet | null,
  mayStopOnEve: boolean,
): TripState {
  if (verdict === 'atRisk') return verdict
  if (mayStopOnEve) return 'eve'
  if (verdict === 'clear') return quiet ?? 'unsure'
  if (verdict === 'delays') return verdict
  const windows =
    departure === null
      ? [...segments, ...delays]
      : [segmentAt(segments, departure) ?? segmentAt(delays, departure)]
  return windows.some((window) => window?.kind === 'usual') ? 'usual' : 'guaranteed'
}

function safeHoursOf({ verdict, departure, segments, lastNight }: TripStatus, now: Instant) {
  if (verdict !== 'atRisk' || departure === null || lastNight) return null
  const { before, after } = safeAround(segments, departure)
  return { before: before && before.at > now ? before : null, after }
}

const LONGEST_RUN = { regional: 3 * HOUR, longDistance: 12 * HOUR }

function riskOnTheWay(trip: Trip, { verdict, departure, segments }: TripStatus): Instant | null {
  if (trip.mode !== 'train' || verdict !== 'clear' || departure === null) return null
  const risk = segments.find((segment) => segment.start > departure && !isWindow(segment))
  const reach = departure + LONGEST_RUN[isLongDistance(trip) ? 'longDistance' : 'regional']
  return risk && risk.start < reach ? risk.start : null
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
  const general = strikeNextMorning(strikes, trip, day, travel)
  const trainsOnEve = general.length > 0
  const own = status.noticeIds.map((id) => strikes.find((strike) => strike.id === id)!)
  return {
    ...status,
    trip,
    state: day < today ? 'past' : stateOf(status, quiet, trainsOnEve && leavesFrom(trip, TRAINS_STOP_ON_EVE)),
    quiet,
    doubt: trust && day >= today ? doubtOn(trust, day) : null,
    notices: [...own, ...general.filter((notice) => !own.includes(notice))],
    safe: day < today ? null : safeHoursOf(status, now),
    trainsOnEve,
    riskOnTheWay: riskOnTheWay(trip, status),
    mayBeListed: status.verdict === 'atRisk' && isLongDistance(trip),
  }
}
