// The days between a trip into a town and the next one out of it.
import { intersects, sortedBy } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { regionOf } from '@/lib/strikes/area'
import type { Mode } from '@/lib/strikes/model'
import { parseDay, parseMinutes, type Day } from '@/lib/time/days'
import type { Place, Stay, Travel, Trip } from './model'
import { cityOf, endsOf, isRegion, surroundingsOf } from './places'
import { townsIn } from './towns'

const LONGEST_STAY = 14

/** With no end given, a bus or a metro is taken to stay in town. */
const LEAVES_TOWN: Mode[] = ['train', 'flight', 'ferry']

const isAround = (place: Place | undefined, town: Place) =>
  place !== undefined && intersects(surroundingsOf(place), surroundingsOf(town))

function leaves(trip: Trip, town: Place): boolean {
  const { to } = endsOf(trip)
  return to ? !isAround(to, town) : trip.abroad !== undefined || LEAVES_TOWN.includes(trip.mode)
}

function isHome({ provinceCode }: Place, { regionCodes, towns }: Travel): boolean {
  const own = townsIn(towns, regionOf(provinceCode))
  return own.length > 0
    ? own.some((town) => town.provinceCode === provinceCode)
    : regionCodes.includes(regionOf(provinceCode))
}

function readStays(travel: Travel): Stay[] {
  const legs = sortedBy(
    travel.trips.flatMap((trip) => (trip.date === null ? [] : { trip, day: parseDay(trip.date) })),
    ({ trip, day }) => [day, parseMinutes(trip.time ?? '12:00')],
  )
  const stays: Stay[] = []
  legs.forEach(({ trip, day }, at) => {
    const { to } = endsOf(trip)
    if (!to) return
    const fromThere = []
    for (let next = at + 1; next < legs.length && legs[next]!.day <= day + LONGEST_STAY; next++)
      if (isAround(endsOf(legs[next]!.trip).from, to)) fromThere.push(legs[next]!)
    // An outing within the province does not end a stay.
    const out = fromThere.find((leg) => leaves(leg.trip, to)) ?? fromThere.at(-1)
    if (!out) return
    // Whoever lands at Bergamo, or in "Sicily", says by leaving which town they were in.
    const start = endsOf(out.trip).from!
    const town = cityOf((to.airportCode || isRegion(to)) && !isRegion(start) ? start : to)
    const isCovered = stays.some(
      (stay) => stay.last >= out.day && stay.town.provinceCode === town.provinceCode,
    )
    if (!isRegion(town) && !isHome(town, travel) && !isCovered)
      stays.push({ tripId: trip.id, town, first: day, last: out.day })
  })
  return stays
}

export const staysOf = memoByObject((travel: Travel): Stay[] => travel.stays ?? readStays(travel))

export const staysBetween = (travel: Travel, first: Day, last = first): Stay[] =>
  staysOf(travel).filter((stay) => stay.first <= last && first <= stay.last)

export const stayAfter = ({ id }: Trip, travel: Travel): Stay | undefined =>
  staysOf(travel).find(({ tripId }) => tripId === id)
