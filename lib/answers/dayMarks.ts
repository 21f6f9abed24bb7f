// A day in one word, for the week on Today and the month in Upcoming.
import type { Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { concernOf, concernsOn, isYours, type Concern, type Level } from '@/lib/travel/concern'
import type { Travel, Trip } from '@/lib/travel/model'
import { leavesEveOpen, rideDay } from '@/lib/travel/rideDay'
import { ridesBetween } from '@/lib/travel/rides'
import { staysBetween } from '@/lib/travel/stays'
import { isScheduled, stoppagesBetween, type Stoppage } from '@/lib/travel/stoppages'
import { quietOn, type Quiet, type Trust } from './doubt'
import { isKept } from './tripList'

/** What the user has left out, so that the absence of a strike says little. */
export type Unwatched = 'noRegion' | 'noType' | 'noRide'

export function unwatchedIn(travel: Travel, day: Day): Unwatched[] {
  // A visitor has no place of their own, and is answered for their trips.
  const isVisit = (trip: Trip) => trip.date !== null && isKept(trip, travel, day)
  if (travel.regionCodes.length === 0 && travel.trips.some(isVisit)) return []
  const lacks = travel.sectors.length === 0 ? 'noType' : ridesBetween(travel, day).length === 0 && 'noRide'
  const hasPlace = travel.regionCodes.length > 0 || staysBetween(travel, day).length > 0
  return ([!hasPlace && 'noRegion', lacks] as const).flatMap((one) => one || [])
}

export type DayMark = {
  day: Day
  /** `elsewhereSoFar` is `elsewhere` past the calendar's horizon. */
  state: Level | 'eve' | 'elsewhereSoFar' | Quiet
  /** The notice to open, where one stoppage alone gives the day its state. */
  noticeId?: string
}

export const isQuiet = (state: DayMark['state']): state is Quiet =>
  !['yours', 'nearby', 'elsewhere', 'elsewhereSoFar', 'eve'].includes(state)

/** Another region's general strike is listed everywhere, but marks only its own. */
export const concernsMarking = (
  strikes: readonly Strike[],
  travel: Travel,
  day: Day,
  now: Instant,
): Concern[] =>
  concernsOn(strikes, travel, day, now).filter(
    ({ stoppage, miss }) => isScheduled(stoppage) && miss !== 'otherRegion',
  )

/** Tomorrow's general strike, if it may stop trains tonight. */
export const eveOf = (strikes: readonly Strike[], travel: Travel, day: Day): Strike | undefined =>
  strikes.some((strike) => leavesEveOpen(strike, day))
    ? ridesBetween(travel, day).flatMap((ride) => rideDay(strikes, ride, day).eve)[0]?.strike
    : undefined

export function markOf(
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust,
  day: Day,
  now: Instant,
): DayMark {
  const marked = (state: DayMark['state'], [only, other]: Stoppage[]) => ({
    day,
    state,
    noticeId: other ? undefined : only?.notices[0].id,
  })
  const own: Stoppage[] = []
  for (const stoppage of stoppagesBetween(strikes, day, day, now).filter(isScheduled))
    if (own.length < 2 && isYours(concernOf(stoppage, travel, day))) own.push(stoppage)
  if (own.length > 0) return marked('yours', own)

  const scheduled = concernsMarking(strikes, travel, day, now)
  const level = scheduled[0]?.level
  const stoppages = scheduled.flatMap((one) => (one.level === level ? one.stoppage : []))
  const eve = eveOf(strikes, travel, day)
  if (eve) return { day, state: 'eve', noticeId: eve.id }
  if (level === 'nearby') return marked(level, stoppages)
  const quiet = quietOn(trust, day, romeDay(now))
  if (quiet === 'noneYet' || quiet === 'unpublished')
    return marked(level ? 'elsewhereSoFar' : quiet, stoppages)
  if (quiet === 'unsure' || unwatchedIn(travel, day).length > 0) return { day, state: 'unsure' }
  return marked(level ?? quiet, stoppages)
}
