// Whatever the user travels on, in the one form that the impact rule takes: a type in a place, a line, an operator or a trip.
import { AIRPORTS, type Airport } from '@/constants/airports'
import { CITIES, linesWithIds, type MetroLine } from '@/constants/metroLines'
import { operatorsWithIds, operatorWithId, type Operator } from '@/constants/operators'
import { REGION_CODES } from '@/constants/regions'
import { common, unique, without } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { provincesOfRegion, regionOf } from '@/lib/strikes/area'
import type { Mode } from '@/lib/strikes/model'
import type { Place, Travel, Trip } from './model'
import { townsIn } from './towns'

/** A place in which an interest counts. It has a name only where the user chose it. */
export type Spot = { provinceCode: string; name?: string; airportCode?: string }

export type Interest = {
  kind: 'type' | 'line' | 'operator' | 'trip'
  modes: Mode[]
  /** With none, only national strikes and its own company's reach it. */
  spots: Spot[]
  /** The user's own towns or stops, whose services come before the rest. */
  homes: string[]
  operator?: Operator
  line?: MetroLine
  /** A company that the table lacks. */
  company?: string
  longDistance?: boolean
  /** The airports that each end of a flight may mean. */
  ends?: Spot[][]
}

const inProvince = (provinceCode: string): Spot => ({ provinceCode })
const atAirport = ({ provinceCode, code }: Airport): Spot => ({ provinceCode, airportCode: code })
const airportsWhere = (fits: (airport: Airport) => boolean) =>
  AIRPORTS.filter((airport) => !airport.cargoOnly && fits(airport)).map(atAirport)

const regionAirports = (regionCode: string) =>
  airportsWhere((airport) => regionOf(airport.provinceCode) === regionCode)

/** Where someone at a place flies from: its own airports, else those of its region. */
function airportsFor(place: Place): Spot[] {
  if (place.airportCode) return [place]
  const { provinceCode } = place
  const own = airportsWhere((airport) =>
    [airport.provinceCode, airport.cityProvinceCode].includes(provinceCode),
  )
  const near = own.length > 0 ? own : regionAirports(regionOf(provinceCode))
  return near.length > 0 ? near : [place]
}

const homesOf = (places: Place[]) => unique(places.map(({ provinceCode }) => provinceCode))

function spotsIn(regionCode: string, towns: Place[], isFlight: boolean): Spot[] {
  const whole = towns.length > 0 ? towns : provincesOfRegion(regionCode).map(inProvince)
  const airports = isFlight
    ? towns.length > 0
      ? towns.flatMap(airportsFor)
      : regionAirports(regionCode)
    : []
  return airports.length > 0 ? airports : whole
}

/** Some transport types, in the user's towns, or in the whole of each region that has none. */
function typeInterests(travel: Travel, modes: Mode[]): Interest[] {
  const interestsIn = (regionCode: string | null) =>
    [without<Mode>(modes, ['flight']), common<Mode>(modes, ['flight'])].flatMap((own): Interest[] => {
      const towns = regionCode ? townsIn(travel.towns, regionCode) : []
      const spots = regionCode ? spotsIn(regionCode, towns, own[0] === 'flight') : []
      return own.length > 0 ? [{ kind: 'type', modes: own, spots, homes: homesOf(towns) }] : []
    })
  return travel.regionCodes.length > 0 ? travel.regionCodes.flatMap(interestsIn) : interestsIn(null)
}

export const lineInterest = memoByObject((line: MetroLine): Interest => {
  const { provinceCode } = CITIES[line.city]
  const operator = operatorWithId(line.operatorId)
  return {
    kind: 'line',
    modes: [line.railway ? 'train' : 'metro'],
    spots: [{ provinceCode }],
    homes: [],
    operator,
    line,
  }
})

export const servedProvinces = memoByObject(
  (operator: Operator): string[] => operator.provinceCodes ?? operator.regionCodes.flatMap(provincesOfRegion),
)

/** An operator that strikes district by district counts in the user's towns, where they tell which district that is. */
function operatorSpots(operator: Operator, travel: Travel): Spot[] {
  const served = servedProvinces(operator)
  if (served.length === 0) {
    return travel.regionCodes.flatMap((code) =>
      spotsIn(code, townsIn(travel.towns, code), operator.modes[0] === 'flight'),
    )
  }
  return unique(served.map(regionOf)).flatMap((regionCode) => {
    const towns = townsIn(travel.towns, regionCode)
    const isPinned =
      operator.byDistrict && towns.length > 0 && towns.every((town) => served.includes(town.provinceCode))
    return isPinned ? towns : served.filter((code) => regionOf(code) === regionCode).map(inProvince)
  })
}

const operatorInterests = memoByObject((travel: Travel) =>
  memoByObject((operator: Operator): Interest => ({
    kind: 'operator',
    modes: operator.modes,
    spots: operatorSpots(operator, travel),
    homes: homesOf(travel.towns),
    operator,
  })),
)

export const operatorInterest = (operator: Operator, travel: Travel): Interest =>
  operatorInterests(travel)(operator)

/** Unless the user says, a train between regions is long-distance. */
export const isLongDistance = ({ mode, longDistance, places }: Trip): boolean =>
  mode === 'train' && (longDistance ?? unique(homesOf(places).map(regionOf)).length > 1)

function tripInterestOf(trip: Trip, travel: Travel): Interest {
  const [line] = linesWithIds([trip.lineId ?? ''])
  if (line) return lineInterest(line)
  const operator = operatorWithId(trip.operatorId ?? '')
  // A commute names no place, and is the operator as the user follows it.
  if (operator && trip.places.length === 0 && trip.date === null) return operatorInterest(operator, travel)
  const everywhere = { ...travel, towns: [], regionCodes: REGION_CODES }
  const ends = trip.mode === 'flight' ? trip.places.map(airportsFor) : undefined
  const spots = ends?.flat() ?? trip.places
  const unplaced = () =>
    operator
      ? operatorSpots(operator, everywhere)
      : typeInterests(everywhere, [trip.mode]).flatMap((one) => one.spots)
  return {
    kind: 'trip',
    modes: [trip.mode],
    spots: spots.length > 0 ? spots : unplaced(),
    homes: homesOf(trip.places),
    operator,
    company: operator ? undefined : (trip.company ?? undefined),
    longDistance: isLongDistance(trip),
    ends,
  }
}

const tripInterests = memoByObject((travel: Travel) =>
  memoByObject((trip: Trip) => tripInterestOf(trip, travel)),
)

export const tripInterest = (trip: Trip, travel: Travel): Interest => tripInterests(travel)(trip)

export type Interests = {
  /** Lines, then operators. */
  followed: Interest[]
  regular: Interest[]
  /** The types that are only for trips. */
  occasional: Interest[]
  /** Every ticked type in the whole of the user's regions. */
  regionWide: Interest[]
}

export const interestsOf = memoByObject((travel: Travel): Interests => ({
  followed: [
    ...linesWithIds(travel.followedLineIds).map(lineInterest),
    ...operatorsWithIds(travel.followedOperatorIds).map((operator) => operatorInterest(operator, travel)),
  ],
  regular: typeInterests(travel, without(travel.sectors, travel.occasionalSectors)),
  occasional: typeInterests(travel, common(travel.sectors, travel.occasionalSectors)),
  regionWide: typeInterests({ ...travel, towns: [] }, travel.sectors),
}))
