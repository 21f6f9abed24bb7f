// A day in one word, for the week on Today and the month in Upcoming.
import type { Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { concernsOn, type Level } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { rideDay } from '@/lib/travel/rideDay'
import { ridesBetween } from '@/lib/travel/rides'
import { staysBetween } from '@/lib/travel/stays'
import { isScheduled } from '@/lib/travel/stoppages'
import { quietOn, type Quiet, type Trust } from './doubt'

/** What the user has left out, so that the absence of a strike says little. */
export type Unwatched = 'noRegion' | 'noType' | 'noRide'

export function unwatchedIn(travel: Travel, day: Day): Unwatched[] {
  const lacks = travel.sectors.length === 0 ? 'noType' : ridesBetween(travel, day).length === 0 && 'noRide'
  const hasPlace = travel.regionCodes.length > 0 || staysBetween(travel, day).length > 0
  return ([!hasPlace && 'noRegion', lacks] as const).flatMap((one) => one || [])
}

export type DayMark = {
  day: Day
  state: Level | 'eve' | Quiet
  /** A notice of each stoppage that gives the day its state. */
  noticeIds: string[]
}

export const isQuiet = (state: DayMark['state']): state is Quiet =>
  !['yours', 'nearby', 'elsewhere', 'eve'].includes(state)

export function markOf(
  strikes: readonly Strike[],
  travel: Travel,
  trust: Trust,
  day: Day,
  now: Instant,
): DayMark {
  // Another region's general strike is listed everywhere, but marks only its own.
  const scheduled = concernsOn(strikes, travel, day, now).filter(
    ({ stoppage, miss }) => isScheduled(stoppage) && miss !== 'otherRegion',
  )
  const level = scheduled[0]?.level
  const noticeIds = scheduled.flatMap((one) => (one.level === level ? one.stoppage.notices[0].id : []))
  if (level === 'yours') return { day, state: level, noticeIds }
  const [eve] = ridesBetween(travel, day).flatMap((ride) =>
    ride.modes.includes('train') ? rideDay(strikes, ride, day).eve : [],
  )
  if (eve) return { day, state: 'eve', noticeIds: [eve.strike.id] }
  if (level === 'nearby') return { day, state: level, noticeIds }
  const quiet = quietOn(trust, day, romeDay(now))
  if (quiet === 'unpublished') return { day, state: quiet, noticeIds: [] }
  if (quiet === 'unsure' || unwatchedIn(travel, day).length > 0)
    return { day, state: 'unsure', noticeIds: [] }
  return { day, state: level ?? quiet, noticeIds }
}
