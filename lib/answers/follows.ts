// What the card and the screen of a line or an operator say.
import { FLIGHT_WINDOWS, type UsualWindows } from '@/constants/operators'
import { lanesExtent, lanesOn, nextDayOf } from '@/lib/strikes/laneDays'
import type { Strike } from '@/lib/strikes/model'
import { parseMinutes, type Day, type Instant } from '@/lib/time/days'
import { romeDay, romeInstant, romeMinutes } from '@/lib/time/rome'
import type { Concern } from '@/lib/travel/concern'
import {
  followInterest,
  statusOf,
  stoppagesReaching,
  type Follow,
  type Status,
} from '@/lib/travel/followStatus'
import { exceptionsOf } from '@/lib/travel/impact'
import { tripInterest, type Interest } from '@/lib/travel/interests'
import type { Travel } from '@/lib/travel/model'
import { TRAINS_STOP_ON_EVE, generalStrikeAfter } from '@/lib/travel/overlaps'
import { inLeadOrder } from '@/lib/travel/serviceOrder'
import { tripsBetween } from '@/lib/travel/tripDays'
import { cardOf, type StrikeCard } from './cards'
import { doubtOn, type Trust } from './doubt'

const FOLLOW_DAYS = 30

export type FollowCard = Omit<Status, 'status'> & {
  follow: Follow
  /** Old data can still show a strike, but cannot vouch for its absence. */
  status: Status['status'] | 'unsure'
  isDoubtful: boolean
  /** Tomorrow's general strike may stop its trains tonight. */
  trainsOnEve: boolean
  /** Today's commute times on it. */
  departures: Instant[]
}

function cardFor(
  follow: Follow,
  interest: Interest,
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust | null,
  now: Instant,
): FollowCard {
  const status = statusOf(strikes, interest, travel, now)
  const { day, next } = status
  const isDoubtful = !trust || doubtOn(trust, day) !== null
  const trainsOnEve = Boolean(
    interest.operator?.mainline && next?.day === day + 1 && generalStrikeAfter(strikes, day),
  )
  const isUnsure = isDoubtful || (trainsOnEve && romeMinutes(now) >= TRAINS_STOP_ON_EVE)
  return {
    ...status,
    follow,
    status: isUnsure && status.status === 'runs' ? 'unsure' : status.status,
    isDoubtful,
    trainsOnEve,
    departures: tripsBetween(travel, day).flatMap((trip) =>
      trip.time !== null && tripInterest(trip, travel) === interest
        ? romeInstant(day, parseMinutes(trip.time))
        : [],
    ),
  }
}

/** Null for something that cannot be followed. */
export function followCard(
  follow: Follow,
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust | null,
  now: Instant,
): FollowCard | null {
  const interest = followInterest(follow, travel)
  return interest ? cardFor(follow, interest, strikes, travel, trust, now) : null
}

export type ComingStrike = { card: StrikeCard; lastDay: Day }

/** Its stoppages of the coming days, each once, on the first day that it has left. */
export function comingStrikes(
  follow: Follow,
  strikes: readonly Strike[],
  travel: Travel,
  now: Instant,
): ComingStrike[] {
  const today = romeDay(now)
  return stoppagesReaching(strikes, followInterest(follow, travel)!, today, today + FOLLOW_DAYS, now)
    .flatMap(({ stoppage, impacts, lanes }) => {
      const day = nextDayOf(lanes, today)
      if (day === Infinity) return []
      const miss = impacts.some(({ effect }) => effect === 'stops') ? null : 'limited'
      const concern: Concern = {
        stoppage,
        miss,
        lanes: inLeadOrder(lanesOn(lanes, day), travel),
        aside: [],
        exceptions: exceptionsOf(impacts),
        isFollowed: true,
      }
      return { card: cardOf(concern, day, now), lastDay: romeDay(lanesExtent(lanes).end - 1) }
    })
    .sort((a, b) => a.card.day - b.card.day)
}

/** The table's windows for a line, or for each of an operator's services. */
export function usualWindowsOf({ operator, line, modes }: Interest): UsualWindows[] {
  if (modes[0] === 'flight') return [FLIGHT_WINDOWS]
  const all = operator?.usualWindows ?? []
  if (!line) return all
  return all
    .filter((usual) => usual.modes.includes(modes[0]!) && (usual.lineIds?.includes(line.id) ?? true))
    .slice(0, 1)
}
