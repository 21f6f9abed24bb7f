// A user's towns and regions, which change together.
import { PROVINCES } from '@/constants/regions'
import { toggled, unique } from '@/lib/lists'
import type { Place, Travel } from './model'

type Places = Pick<Travel, 'regionCodes' | 'towns'>

export const isSamePlace = (a: Place, b: Place): boolean =>
  a.name === b.name && a.provinceCode === b.provinceCode && a.airportCode === b.airportCode

export const townsIn = (towns: Place[], regionCode: string): Place[] =>
  towns.filter((town) => PROVINCES[town.provinceCode]?.region === regionCode)

/** Picking a town ticks its region. */
export const withTown = ({ regionCodes, towns }: Places, town: Place): Places => ({
  regionCodes: unique([...regionCodes, PROVINCES[town.provinceCode]!.region]),
  towns: towns.some((other) => isSamePlace(other, town)) ? towns : [...towns, town],
})

/** Its region stays ticked, and counts whole once it has no town. */
export const withoutTown = ({ regionCodes, towns }: Places, town: Place): Places => ({
  regionCodes,
  towns: towns.filter((other) => !isSamePlace(other, town)),
})

/** Unticking a region drops its towns. */
export function withRegionToggled({ regionCodes, towns }: Places, regionCode: string): Places {
  const dropped = regionCodes.includes(regionCode) ? townsIn(towns, regionCode) : []
  return {
    regionCodes: toggled(regionCodes, regionCode),
    towns: towns.filter((town) => !dropped.includes(town)),
  }
}
