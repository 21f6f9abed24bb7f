// Whom a notice's exclusions free.
import {
  LAND_OPERATORS,
  isFollowable,
  operatorsWithIds,
  operatorWithId,
  type Operator,
} from '@/constants/operators'
import { intersects, uniqueBy } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'
import { holdsProvince, regionOf } from '@/lib/strikes/area'
import { nameKey } from '@/lib/strikes/companyKeys'
import type { Coverage } from '@/lib/strikes/lanes'
import type { Mode, Strike, Target } from '@/lib/strikes/model'
import { railwaysOfRegions } from './railways'
import { servedProvinces, type Ride, type Spot } from './rides'

/** The table's local operators in a province. */
export const localOperatorsIn = memoByKey((provinceCode: string): Operator[] =>
  LAND_OPERATORS.filter(
    (operator) =>
      !operator.mainline && isFollowable(operator) && servedProvinces(operator).includes(provinceCode),
  ),
)

/** Those who run all of a type in a place: its metro's operators, its region's own railway, or Trenitalia's office there. */
function soleOperatorIds({ kind, isRegional }: Ride, mode: Mode, spot: Spot, exclusion: Target): string[] {
  const idsOf = (all: Operator[]) => all.flatMap(({ id, modes }) => (modes.includes(mode) ? id : []))
  if (mode === 'metro') return idsOf(localOperatorsIn(spot.provinceCode))
  if (mode !== 'train' || (kind !== 'type' && !isRegional)) return []
  const own = kind === 'type' ? idsOf(railwaysOfRegions([regionOf(spot.provinceCode)])) : []
  return own.length === 0 && exclusion.regionCodes.length > 0 ? ['trenitalia'] : own
}

type Places = Pick<Target, 'regionCodes' | 'provinceCodes' | 'airportCodes' | 'townNames'>

/** Whether some places hold all of a spot. One airport or one small town is not its province. */
export function holdsSpot(places: Places, spot: Spot | null): boolean {
  if (!spot) return places.regionCodes.length === 0
  const { airportCodes = [], townNames = [] } = places
  const isWhole = airportCodes.length === 0 && townNames.length === 0
  const isNamed =
    airportCodes.includes(spot.airportCode ?? '') || townNames.map(nameKey).includes(nameKey(spot.name ?? ''))
  return holdsProvince(places, spot.provinceCode) && (isWhole || isNamed)
}

const isOneNetwork = ({ regionCodes, byDistrict, modes, usualWindows }: Operator) =>
  regionCodes.length > 0 &&
  !byDistrict &&
  modes[0] !== 'ferry' &&
  !usualWindows.some(({ provinceCodes }) => provinceCodes)

/** The place in "FSE Bari" only tells which company is meant. */
export const freesWholeCompany = ({ operatorIds, townNames }: Target): boolean =>
  operatorIds.length > 0 && !townNames && operatorsWithIds(operatorIds).every(isOneNetwork)

const isFor = ({ modes }: Target, mode: Mode) => modes.length === 0 || modes.includes(mode)

const allAmong = (items: (string | null)[], list: string[]) =>
  list.length === 0 || (items.length > 0 && items.every((item) => list.includes(item ?? '')))

export function frees(
  exclusion: Target,
  ride: Ride,
  covers: Coverage,
  mode: Mode,
  spot: Spot | null,
): boolean {
  const { operatorIds, lineIds } = exclusion
  const striking = covers.companies.map(({ operatorId }) => operatorId)
  const isLocalRailway = mode === 'train' && striking.some((id) => !operatorWithId(id)?.mainline)
  const running =
    spot && !ride.operator && !isLocalRailway ? soleOperatorIds(ride, mode, spot, exclusion) : []
  return (
    isFor(exclusion, mode) &&
    (allAmong(striking, operatorIds) || allAmong(running, operatorIds)) &&
    allAmong(covers.lineIds, lineIds) &&
    (freesWholeCompany(exclusion) || holdsSpot(exclusion, spot))
  )
}

/** Whether an exclusion frees some of a ride, and so is worth naming to the user. */
export function touches(exclusion: Target, { modes, spots, operator, line }: Ride): boolean {
  const operators = operatorsWithIds(exclusion.operatorIds)
  const works = (one: Operator, { provinceCode }: Spot) =>
    intersects(one.modes, modes) &&
    (servedProvinces(one).length === 0 || servedProvinces(one).includes(provinceCode))
  const isNear = (spot: Spot) =>
    holdsProvince(exclusion, spot.provinceCode) &&
    (operators.length === 0 || operators.some((one) => works(one, spot)))
  return (
    modes.some((mode) => isFor(exclusion, mode) && (exclusion.lineIds.length === 0 || mode === 'metro')) &&
    (!operator || allAmong([operator.id], exclusion.operatorIds)) &&
    (!line || allAmong([line.id], exclusion.lineIds)) &&
    (spots.length === 0 || spots.some(isNear))
  )
}

/** The exclusions that all of some notices make. One union's exclusion frees nothing while another strikes. */
export function madeByAll(exclusions: Target[], notices: readonly Strike[]): Target[] {
  const keyOf = (target: Target) => JSON.stringify(target)
  return uniqueBy(exclusions, keyOf).filter((one) =>
    notices.every((notice) => notice.exclusions.some((other) => keyOf(other) === keyOf(one))),
  )
}
