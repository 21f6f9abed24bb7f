// Saved trips and commutes in order. No verdict is worked out here, so a long list costs little.
import { groupBy } from '@/lib/lists'
import { parseDay, parseMinutes, type Day } from '@/lib/time/days'
import { followRide, followsOf, type Follow } from '@/lib/travel/rides'
import type { Travel, Trip } from '@/lib/travel/model'
import { stayAfter } from '@/lib/travel/stays'
import { weekdayOf } from '@/lib/travel/tripDays'

/** Commutes are few, being one for each line or operator, and are never refused. */
export const MAX_TRIPS = 500
const DAYS_KEPT = 7

/** Its day, or the last of the stay that it begins. */
const lastDayOf = (trip: Trip, travel: Travel): Day =>
  trip.date === null ? Infinity : (stayAfter(trip, travel)?.last ?? parseDay(trip.date))

export const isKept = (trip: Trip, travel: Travel, today: Day): boolean =>
  today <= lastDayOf(trip, travel) + DAYS_KEPT

/** Its date, or the next of its weekdays. */
export const nextDayOfTrip = ({ date, weekdays }: Trip, today: Day): Day =>
  date === null
    ? today + Math.min(7, ...weekdays.map((weekday) => (weekday - weekdayOf(today) + 7) % 7))
    : parseDay(date)

/** The line or operator of which a trip is a commute's leg. */
export function followOfLeg(trip: Trip, travel: Travel): Follow | null {
  const { date, time, places, lineId, operatorId } = trip
  if (date !== null || time === null || places.length > 0) return null
  const follow: Follow = lineId ? { kind: 'line', id: lineId } : { kind: 'operator', id: operatorId ?? '' }
  return followRide(follow, travel) ? follow : null
}

export const isSameFollow = (a: Follow | null, b: Follow): boolean => a?.kind === b.kind && a.id === b.id

/** Times are minutes past midnight in Italy. The weekdays are those of the way out. */
export type CommuteTimes = { weekdays: number[]; out: number; back: number }

export type Commute = CommuteTimes & { follow: Follow; isFollowed: boolean }

function commutesOf(travel: Travel): Commute[] {
  const legs = travel.trips.flatMap((trip) => {
    const follow = followOfLeg(trip, travel)
    return follow ? { follow, weekdays: trip.weekdays, minutes: parseMinutes(trip.time!) } : []
  })
  return groupBy(legs, ({ follow }) => `${follow.kind}/${follow.id}`).map(([out, back = out]) => ({
    follow: out.follow,
    isFollowed: followsOf(travel).some((one) => isSameFollow(one, out.follow)),
    weekdays: out.weekdays,
    out: out.minutes,
    back: back.minutes,
  }))
}

/** After a night shift, the way back is on the next day. */
export const returnsNextDay = ({ out, back }: CommuteTimes): boolean => back < out

export type TripList = {
  /** Today's included, and the one whose stay is not over. The nearest first. */
  coming: Trip[]
  /** The latest first. */
  past: Trip[]
  commutes: Commute[]
}

export function tripListOf(travel: Travel, today: Day): TripList {
  const ordered = travel.trips
    .filter((trip) => isKept(trip, travel, today) && !followOfLeg(trip, travel))
    .map((trip) => ({ trip, day: nextDayOfTrip(trip, today), minutes: parseMinutes(trip.time ?? '00:00') }))
    .sort((a, b) => a.day - b.day || a.minutes - b.minutes)
    .map(({ trip }) => trip)
  return {
    coming: ordered.filter((trip) => lastDayOf(trip, travel) >= today),
    past: ordered.filter((trip) => lastDayOf(trip, travel) < today).reverse(),
    commutes: commutesOf(travel),
  }
}
