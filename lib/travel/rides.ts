// Whatever the user travels on, in the one form that the impact rule takes: a type in a place, a line, an operator or a trip.
import { AIRPORTS, AIRPORTS_NEAR, type Airport } from '@/constants/airports'
import { CITIES, METRO_LINES, linesWithIds, type MetroLine } from '@/constants/metroLines'
import { isFollowable, operatorWithId, type Operator } from '@/constants/operators'
import { REGION_CODES } from '@/constants/regions'
import { common, unique, uniqueBy, without } from '@/lib/lists'
import { memoByKey, memoByObject } from '@/lib/memo'
import { provincesOfRegion, regionOf } from '@/lib/strikes/area'
import { LOCAL_MODES, MODES, type Mode } from '@/lib/strikes/model'
import type { Day } from '@/lib/time/days'
import { getsAboutByBoat, sailingAround, sailingBetween, sailingIn, type Sailing } from './boats'
import type { Place, Stay, Travel, Trip } from './model'
import { existsIn } from './networks'
import { isRegion, provinceParts, provincesOf } from './places'
import { isLongDistance, isLongHaul, regionalRailwaysOf } from './railways'
import { staysBetween } from './stays'
import { townsIn } from './towns'
import { tripsBetween } from './tripDays'

/** A place in which a ride counts. It has a name only where the user chose it. */
export type Spot = { provinceCode: string; name?: string; airportCode?: string }

export type Ride = {
  /** Equal for two rides that are the same. */
  key: string
  kind: 'type' | 'line' | 'operator' | 'trip'
  modes: Mode[]
  /** With none, only national strikes and its own company's reach it. */
  spots: Spot[]
  /** The one region of a line or a whole type. */
  regionCode?: string
  /** The user's own towns or stops, whose services come before the rest. */
  homes: string[]
  /** The companies that a whole type leaves out. */
  muted?: string[]
  /** The user's regions on a followed railway's network. */
  regionCodes?: string[]
  operator?: Operator
  line?: MetroLine
  /** A trip's company as typed, which a notice may name though the table does not. */
  company?: string
  longDistance?: boolean
  /** Its name or the user says that it is a regional train. */
  isRegional?: boolean
  /** The airports that each end of a flight may mean. */
  ends?: Spot[][]
  sailing?: Sailing
  /** What else a trip may be on. A strike of any of them counts. */
  alternatives?: Ride[]
  /** It is a type in the place of a stay, and not at home. */
  isStay?: true
  /** The towns whose own networks speak for it: the user's, or a stay's. A line or a trip has no sidelines. */
  towns?: Place[]
  /** It is no ride, but all of a type in the provinces of the user's towns. */
  isAround?: true
}

const inProvince = (provinceCode: string): Spot => ({ provinceCode })
const atAirport = ({ provinceCode, code }: Airport): Spot => ({ provinceCode, airportCode: code })
const airportsWhere = (fits: (airport: Airport) => boolean) =>
  AIRPORTS.filter((airport) => !airport.cargoOnly && fits(airport)).map(atAirport)

const regionAirports = (regionCode: string) =>
  airportsWhere((airport) => regionOf(airport.provinceCode) === regionCode)

/** Where someone at a place flies from: its own airports, else those of its region, and those in use nearby. */
export function airportsFor(place: Place): Spot[] {
  if (place.airportCode) return [place]
  const { provinceCode } = place
  const own = airportsWhere((airport) =>
    [airport.provinceCode, airport.cityProvinceCode].includes(provinceCode),
  )
  const near = [
    ...(own.length > 0 ? own : regionAirports(regionOf(provinceCode))),
    ...airportsWhere(({ code }) => AIRPORTS_NEAR[provinceCode]?.includes(code) ?? false),
  ]
  return near.length > 0 ? near : [place]
}

const homesOf = (places: Place[]) => unique(places.map(({ provinceCode }) => provinceCode))

function spotsIn(regionCode: string, towns: Place[], isFlight: boolean): Spot[] {
  if (towns.length > 0) return isFlight ? towns.flatMap(airportsFor) : towns
  const airports = isFlight ? regionAirports(regionCode) : []
  return airports.length > 0 ? airports : provincesOfRegion(regionCode).map(inProvince)
}

/** Whether the user's places have a type at all. */
export const existsFor = (mode: Mode, { regionCodes, towns }: Travel): boolean =>
  existsIn(
    mode,
    regionCodes.flatMap((code) => spotsIn(code, townsIn(towns, code), false)),
  )

const sailingOf = (regionCode: string, towns: Place[]) =>
  towns.length > 0 ? sailingAround(towns) : sailingIn(provincesOfRegion(regionCode))

/** Some transport types, in a region's towns, or in the whole of one that has none. */
function typeRide(travel: Travel, modes: Mode[], regionCode?: string): Ride {
  const towns = regionCode ? townsIn(travel.towns, regionCode) : []
  return {
    key: `type/${regionCode}/${modes}`,
    kind: 'type',
    modes,
    spots: regionCode ? spotsIn(regionCode, towns, modes[0] === 'flight') : [],
    regionCode,
    homes: homesOf(towns),
    towns: travel.towns,
    muted: travel.mutedCompanies,
    sailing: modes.includes('ferry') && regionCode ? sailingOf(regionCode, towns) : undefined,
  }
}

function typeRides(travel: Travel, modes: Mode[]): Ride[] {
  const groups = [without<Mode>(modes, ['flight']), common<Mode>(modes, ['flight'])].filter(
    ({ length }) => length > 0,
  )
  const regions = travel.regionCodes.length > 0 ? travel.regionCodes : [undefined]
  return regions.flatMap((regionCode) => groups.map((own) => typeRide(travel, own, regionCode)))
}

export const lineRide = memoByObject((line: MetroLine): Ride => {
  const { provinceCode, regionCode } = CITIES[line.city]
  const operator = operatorWithId(line.operatorId)
  return {
    key: `line/${line.id}`,
    kind: 'line',
    modes: [line.railway ? 'train' : 'metro'],
    spots: [{ provinceCode }],
    regionCode,
    homes: [],
    operator,
    line,
  }
})

export const servedProvinces = (operator: Operator): string[] =>
  operator.provinceCodes ?? operator.regionCodes.flatMap(provincesOfRegion)

function regionsOn(operator: Operator, { regionCodes }: Travel): string[] {
  const served = servedProvinces(operator).map(regionOf)
  return served.length === 0 ? regionCodes : common(regionCodes, served)
}

/** An operator that strikes district by district counts in the user's towns, where they tell which district that is. */
function operatorSpots(operator: Operator, travel: Travel): Spot[] {
  const served = servedProvinces(operator)
  if (served.length === 0) {
    return travel.regionCodes.flatMap((code) =>
      spotsIn(code, townsIn(travel.towns, code), operator.modes[0] === 'flight'),
    )
  }
  const own = operator.byDistrict ? regionsOn(operator, travel) : []
  return (own.length > 0 ? own : unique(served.map(regionOf))).flatMap((regionCode) => {
    const towns = townsIn(travel.towns, regionCode)
    const isPinned =
      operator.byDistrict && towns.length > 0 && towns.every((town) => served.includes(town.provinceCode))
    return isPinned ? towns : served.filter((code) => regionOf(code) === regionCode).map(inProvince)
  })
}

const operatorRides = memoByObject((travel: Travel) =>
  memoByObject((operator: Operator): Ride => ({
    key: `operator/${operator.id}`,
    kind: 'operator',
    modes: operator.modes,
    spots: operatorSpots(operator, travel),
    homes: homesOf(travel.towns),
    towns: travel.towns,
    regionCodes: regionsOn(operator, travel),
    operator,
  })),
)

const operatorRide = (operator: Operator, travel: Travel) => operatorRides(withoutTrips(travel))(operator)

function alternativesTo(trip: Trip, travel: Travel): Ride[] {
  const { mode, operatorId, company, longDistance, places } = trip
  const railways = regionalRailwaysOf(trip).map(({ id }) => tripRideOf({ ...trip, operatorId: id }, travel))
  if (operatorId) return railways
  // Half of "Frecciarossa" makes a train long-distance, which must not free it of a local railway's strike.
  if (company && longDistance) return [tripRideOf({ ...trip, longDistance: null }, travel)]
  const railwayLines = METRO_LINES.filter(
    ({ railway, city }) => railway && homesOf(places).includes(CITIES[city].provinceCode),
  )
  return mode === 'metro' ? railwayLines.map(lineRide) : railways
}

function tripRideOf(trip: Trip, travel: Travel): Ride {
  const [line] = linesWithIds([trip.lineId ?? ''])
  if (line) return lineRide(line)
  const operator = operatorWithId(trip.operatorId)
  // A commute names no place, and is the operator as the user follows it.
  if (operator && trip.places.length === 0 && trip.date === null) return operatorRide(operator, travel)
  const everywhere = { ...travel, towns: [], regionCodes: REGION_CODES }
  const ends =
    trip.mode === 'flight' ? trip.places.map((end) => provinceParts(end).flatMap(airportsFor)) : undefined
  const places = trip.places.flatMap(provinceParts)
  const spots = ends?.flat() ?? places
  const unplaced = () =>
    operator
      ? operatorSpots(operator, everywhere)
      : REGION_CODES.flatMap((code) => spotsIn(code, [], trip.mode === 'flight'))
  return {
    key: JSON.stringify([
      trip.mode,
      trip.places,
      trip.operatorId,
      trip.company,
      trip.longDistance,
      trip.abroad,
    ]),
    kind: 'trip',
    modes: [trip.mode],
    spots: spots.length > 0 ? spots : unplaced(),
    homes: homesOf(places),
    operator,
    company: trip.company ?? undefined,
    longDistance: isLongDistance(trip),
    isRegional: trip.longDistance === false,
    ends,
    sailing: trip.mode === 'ferry' && places.length > 0 ? sailingBetween(trip.places) : undefined,
    alternatives: alternativesTo(trip, travel),
  }
}

const tripRides = memoByObject((travel: Travel) => memoByObject((trip: Trip) => tripRideOf(trip, travel)))

export const tripRide = (trip: Trip, travel: Travel): Ride => tripRides(travel)(trip)

export const withoutTrips = memoByObject((travel: Travel): Travel =>
  travel.trips.length > 0 ? { ...travel, trips: [] } : travel,
)

const ridesAtHome = memoByObject((travel: Travel) => ({
  followed: followsOf(travel).flatMap((follow) => followRide(follow, travel) ?? []),
  wholeTypes: typeRides(travel, without(travel.sectors, travel.occasionalSectors)),
  /** Every type in the user's places, be it a ride or not. */
  around: typeRides(travel, [...MODES]).map((ride): Ride => ({ ...ride, isAround: true })),
}))

/** The widget answers with and without the trips, and both answers share these. */
export const ridesOf = (travel: Travel) => ridesAtHome(withoutTrips(travel))

const ridesOfStays = memoByObject((travel: Travel) =>
  memoByObject(({ places }: Stay): Ride[] => {
    const parts = places.flatMap(provinceParts)
    const inRegions = places.filter(isRegion).flatMap(provincesOf)
    const towns = parts.filter(({ provinceCode }) => !inRegions.includes(provinceCode))
    return unique(homesOf(parts).map(regionOf)).flatMap((regionCode) => {
      const own = townsIn(towns, regionCode)
      const boats: Mode[] = own.some(getsAboutByBoat) ? ['ferry'] : []
      const ride = typeRide({ ...travel, towns }, ['train', ...LOCAL_MODES, ...boats], regionCode)
      return { ...ride, key: `stay/${regionCode}/${own.map(({ name }) => name)}`, isStay: true, towns: own }
    })
  }),
)

/** The everyday transport of a stay's places, whatever the filters. */
export const stayRides = (stay: Stay, travel: Travel): Ride[] => ridesOfStays(travel)(stay)

function readRidesBetween(travel: Travel, first: Day, last: Day): Ride[] {
  const { followed, wholeTypes } = ridesOf(travel)
  const overnight = tripsBetween(travel, first - 1).filter(
    (trip) => isLongHaul(trip) && (trip.time ?? '24:00') >= '12:00',
  )
  const trips = [...overnight, ...tripsBetween(travel, first, last)].map((trip) => tripRide(trip, travel))
  const stays = staysBetween(travel, first, last).flatMap((stay) => stayRides(stay, travel))
  return uniqueBy([...trips, ...followed, ...stays, ...wholeTypes], ({ key }) => key)
}

const ridesByDay = memoByObject((travel: Travel) =>
  memoByKey((day: Day) => readRidesBetween(travel, day, day)),
)

/** The user's rides on some days: trips, lines, operators, stays, then whole types. */
export const ridesBetween = (travel: Travel, first: Day, last = first): Ride[] =>
  first === last ? ridesByDay(travel)(first) : readRidesBetween(travel, first, last)

/** A line or an operator, as an address or a saved list names it. */
export type Follow = { kind: 'line' | 'operator'; id: string }

export const followsOf = ({ followedLineIds, followedOperatorIds }: Travel): Follow[] => [
  ...linesWithIds(followedLineIds).map(({ id }): Follow => ({ kind: 'line', id })),
  ...followedOperatorIds.filter(operatorWithId).map((id): Follow => ({ kind: 'operator', id })),
]

export function followRide({ kind, id }: Follow, travel: Travel): Ride | undefined {
  if (kind === 'line') return linesWithIds([id]).map(lineRide)[0]
  const operator = operatorWithId(id)
  return operator && isFollowable(operator) ? operatorRide(operator, travel) : undefined
}
