// "Your 18:10 on M2 is at risk", "Service is guaranteed until 18:00".
import { companyName } from '@/lib/strikes/companyKeys'
import { safeAround, type SafeEdge } from '@/lib/strikes/safeHours'
import { roundedDown, roundedUp } from '@/lib/strikes/timeline'
import { HOUR, type Day, type Instant } from '@/lib/time/days'
import { romeTime } from '@/lib/time/rome'
import { isTimedByArrival } from '@/lib/travel/places'
import type { Ride } from '@/lib/travel/rides'
import type { TripStatus } from '@/lib/travel/trips'
import { endTime } from './hours'
import { rideName } from './rideNames'
import { capitalised, listText, type Wording } from './wording'

/** "service is guaranteed until 08:45". After an earlier stop "until" would be false, so it gives both ends. */
export function safeEdgeText(
  { t }: Wording,
  { at, kind, since }: SafeEdge,
  side: 'before' | 'after',
): string {
  const time = romeTime((side === 'before' ? roundedDown : roundedUp)(at))
  if (since === undefined) return t(`${side}Risk.${kind}`, { time })
  return t(`betweenRisks.${kind}`, { hours: `${romeTime(roundedUp(since))}–${time}` })
}

/** "your 08:55 on M2", as seen on `today`. Without a ride, the screen around it names that. */
export function departureName(wording: Wording, { trip, day }: TripStatus, today: Day, ride?: Ride): string {
  const { t } = wording
  if (trip.time === null) return t('departure.untimed')
  const time = day > today ? t('departure.tonight', { time: trip.time }) : trip.time
  if (trip.places.length > 0)
    return t(isTimedByArrival(trip) ? 'departure.arrival' : 'departure.trip', { time })
  return ride
    ? t('departure.onRide', { time, ride: rideName(wording, ride) })
    : t('departure.plain', { time })
}

const MOST_COMPANIES_NAMED = 3

/** A verdict is never said without what it depends on. */
export function withCondition(wording: Wording, text: string, { arriveBy, onlyWith }: TripStatus): string {
  const { t } = wording
  if (arriveBy !== null) return t('departure.ifArrives', { text, time: endTime(arriveBy) })
  if (onlyWith.length === 0 || onlyWith.length > MOST_COMPANIES_NAMED) return text
  return t('departure.ifWith', { text, companies: listText(wording, onlyWith.map(companyName), 'or') })
}

export function departureText(wording: Wording, status: TripStatus, name: string): string {
  const { verdict, basis } = status
  const kind = basis === 'usual' ? basis : basis === 'lastNight' ? 'atRisk' : verdict
  return withCondition(wording, capitalised(wording.t(`departure.${kind}`, { name })), status)
}

const WORTH_WAITING = 4 * HOUR

/** Why it may not run, or else the nearer way out of the risk, of those that are close and have not passed. */
export function departureReason(wording: Wording, status: TripStatus, now: Instant): string | null {
  const { t } = wording
  const { verdict, basis, departure, segments } = status
  if (verdict === 'mayStop') return t(basis === 'eve' ? 'caution.trainsOnEve' : 'caution.lastNight')
  if (basis === 'unknown') return `${t('answer.unknown')}.`
  if (basis === 'takeOff') return t('tripReason.takeOff')
  if (verdict !== 'atRisk' || departure === null) return null
  const { before, after } = safeAround(segments, departure)
  const earlier = before && before.at > now && departure - before.at <= WORTH_WAITING ? before : null
  const later = after && after.at - departure <= WORTH_WAITING ? after : null
  const wayOut =
    earlier && (!later || departure - earlier.at <= later.at - departure)
      ? safeEdgeText(wording, earlier, 'before')
      : later && safeEdgeText(wording, later, 'after')
  return wayOut && `${capitalised(wayOut)}.`
}
