// What kind of train a trip is on, and whose it may be.
import { LAND_OPERATORS, operatorsWithIds, operatorWithId, type Operator } from '@/constants/operators'
import { NIGHT_TRAIN } from '@/constants/serviceKinds'
import { intersects } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import type { Place, Trip } from './model'
import { provincesOf } from './places'

const regionsOf = (place: Place) => provincesOf(place).map(regionOf)

/** Bari to Matera crosses a border, on a local railway. */
const isOnLocalRailway = (places: Place[]) =>
  LAND_OPERATORS.some(
    ({ mainline, modes, provinceCodes = [] }) =>
      !mainline &&
      modes.includes('train') &&
      places.every((place) => intersects(provincesOf(place), provinceCodes)),
  )

/** Unless its name or the user says, its railway does. Else one between regions or countries is long-distance. */
export function isLongDistance({ mode, longDistance, operatorId, places, abroad }: Trip): boolean {
  if (mode !== 'train') return false
  if (longDistance !== null) return longDistance
  if (operatorId === 'italo') return true
  if (operatorWithId(operatorId)?.provinceCodes) return false
  const [from, to] = places
  if (!from || !to) return abroad !== undefined
  return !intersects(regionsOf(from), regionsOf(to)) && !isOnLocalRailway(places)
}

const SICILY = '19'

/** A night train, or a long-distance one to or from Sicily, which runs for most of a day. */
export function isLongHaul(trip: Trip): boolean {
  const inSicily = trip.places.filter((place) => regionsOf(place).includes(SICILY))
  return isLongDistance(trip) && (inSicily.length === 1 || NIGHT_TRAIN.test(trip.company ?? ''))
}

export const railwaysOfRegions = (codes: string[]): Operator[] =>
  LAND_OPERATORS.filter(
    ({ mainline, role, regionCodes }) => mainline && !role && intersects(regionCodes, codes),
  )

/** The regions' own railways and two local ones, which a regional trip may be with even on a Trenitalia ticket. */
export function regionalRailwaysOf(trip: Trip): Operator[] {
  const { mode, date, operatorId, places } = trip
  if (
    mode !== 'train' ||
    date === null ||
    (operatorId ?? 'trenitalia') !== 'trenitalia' ||
    isLongDistance(trip)
  )
    return []
  const local = operatorsWithIds(operatorId ? ['fse', 'sad'] : []).filter(({ provinceCodes = [] }) =>
    intersects(places.flatMap(provincesOf), provinceCodes),
  )
  return [...railwaysOfRegions(places.flatMap(regionsOf)), ...local]
}
