// Changes to the saved trips. Each is a function of what is stored, so none writes over trips that are still unread.
import {
  MAX_TRIPS,
  followOfLeg,
  isKept,
  isSameFollow,
  returnsNextDay,
  type CommuteTimes,
} from '@/lib/answers/tripList'
import { now } from '@/lib/clock'
import { unique } from '@/lib/lists'
import { formatMinutes } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { followRide, type Follow } from '@/lib/travel/rides'
import type { Travel, Trip } from '@/lib/travel/model'
import { changePreferences, FOLLOW_LISTS, preferencesStore } from './preferences'

export const newTripId = (): string => `${now().toString(36)}-${Math.random().toString(36).slice(2, 8)}`

/** Old trips are only hidden until the user next saves one, so that a wrong clock alone deletes nothing. */
const keptBut = (travel: Travel, id: string) =>
  travel.trips.filter((trip) => trip.id !== id && isKept(trip, travel, romeDay(now())))

/** Whether a trip can be saved, as a new one or in place of itself. */
export const hasRoomFor = (id: string): boolean =>
  keptBut(preferencesStore.getState().value, id).length < MAX_TRIPS

export const saveTrip = (trip: Trip): Promise<void> =>
  changePreferences((saved) => ({ trips: [...keptBut(saved, trip.id), trip] }))

export const removeTrip = (id: string): Promise<void> =>
  changePreferences((saved) => ({ trips: saved.trips.filter((trip) => trip.id !== id) }))

const offCommute = (travel: Travel, follow: Follow) =>
  travel.trips.filter((trip) => !isSameFollow(followOfLeg(trip, travel), follow))

function legsOf(follow: Follow, times: CommuteTimes, travel: Travel): Trip[] {
  const { kind, id } = follow
  const leg = (way: 'out' | 'back', daysLater: number): Trip => ({
    id: `${kind}-${id}-${way}`,
    mode: followRide(follow, travel)!.modes[0]!,
    date: null,
    weekdays: times.weekdays.map((weekday) => ((weekday - 1 + daysLater) % 7) + 1).sort(),
    time: formatMinutes(times[way]),
    places: [],
    lineId: kind === 'line' ? id : null,
    operatorId: kind === 'operator' ? id : null,
    company: null,
    longDistance: null,
  })
  return [leg('out', 0), leg('back', returnsNextDay(times) ? 1 : 0)]
}

/** Setting times follows the line or operator. */
export const saveCommute = (follow: Follow, times: CommuteTimes): Promise<void> =>
  changePreferences((saved) => {
    const list = FOLLOW_LISTS[follow.kind]
    return {
      [list]: unique([...saved[list], follow.id]),
      trips: [...offCommute(saved, follow), ...legsOf(follow, times, saved)],
    }
  })

export const removeCommute = (follow: Follow): Promise<void> =>
  changePreferences((saved) => ({ trips: offCommute(saved, follow) }))
