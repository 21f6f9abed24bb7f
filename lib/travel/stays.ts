// The days between a trip into a place and the next one that is not made within it.
import { isMainCity } from '@/constants/knownTowns'
import { sortedBy } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { regionOf } from '@/lib/strikes/area'
import type { Mode } from '@/lib/strikes/model'
import { parseDay, parseMinutes, type Day } from '@/lib/time/days'
import type { Place, Stay, Travel, Trip } from './model'
import { cityOf, endsOf, provincesOf } from './places'
import { isSamePlace, townsIn } from './towns'

export const LONGEST_STAY = 31

/** With one end given, a bus or a metro is taken to stay in town. */
const LEAVES_TOWN: Mode[] = ['train', 'flight', 'ferry']

const liesIn = (place: Place, area: Place) =>
  area.provinceCodes
    ? provincesOf(cityOf(place)).every((code) => provincesOf(area).includes(code))
    : isSamePlace(cityOf(place), area)

const isMadeIn = ({ mode, places, abroad }: Trip, area: Place) =>
  abroad === undefined &&
  (places.length > 1 || !LEAVES_TOWN.includes(mode)) &&
  places.every((place) => liesIn(place, area))

/** The main city of one's province is home too, since that is where trains and flights arrive. */
function isHome(place: Place, { regionCodes, towns }: Travel): boolean {
  const isOwn = (town: Place) => isMainCity(place) || town.name === place.name
  return provincesOf(place).every((code) =>
    townsIn(towns, regionOf(code)).length > 0
      ? towns.some((town) => town.provinceCode === code && isOwn(town))
      : regionCodes.includes(regionOf(code)),
  )
}

/** Where a dated trip would begin a stay, given a next one. */
export function stayPlaceOf(trip: Trip, travel: Travel): Place | undefined {
  const { to } = endsOf(trip)
  return to && trip.date !== null && !isHome(cityOf(to), travel) ? cityOf(to) : undefined
}

function readStays(travel: Travel): Stay[] {
  const legs = sortedBy(
    travel.trips.flatMap((trip) => (trip.date === null ? [] : { trip, day: parseDay(trip.date) })),
    ({ trip, day }) => [day, parseMinutes(trip.time ?? '12:00')],
  )
  const stays: Stay[] = []
  for (let at = 0; at < legs.length - 1; at++) {
    const { trip, day } = legs[at]!
    const place = stayPlaceOf(trip, travel)
    if (!place) continue
    let next = at + 1
    while (next < legs.length - 1 && isMadeIn(legs[next]!.trip, place)) next++
    // A trip within a region may begin a stay of its own, on an island say. One within a town does not.
    if (!place.provinceCodes) at = next - 1
    const out = legs[next]!
    const start = cityOf(endsOf(out.trip).from ?? place)
    const last = Math.min(out.day, day + LONGEST_STAY)
    // A trip from elsewhere, long after, belongs to another journey.
    if (last < out.day && !liesIn(start, place)) continue
    const places = liesIn(start, place) || isHome(start, travel) ? [place] : [place, start]
    stays.push({ tripId: trip.id, places, first: day, last })
  }
  return stays
}

export const staysOf = memoByObject((travel: Travel): Stay[] => travel.stays ?? readStays(travel))

export const staysBetween = (travel: Travel, first: Day, last = first): Stay[] =>
  staysOf(travel).filter((stay) => stay.first <= last && first <= stay.last)

export const stayAfter = ({ id }: Pick<Trip, 'id'>, travel: Travel): Stay | undefined =>
  staysOf(travel).find(({ tripId }) => tripId === id)
