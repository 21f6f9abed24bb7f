// A user's towns and regions, which change together.
import { PROVINCES } from '@/constants/regions'
import { toggled, unique } from '@/lib/lists'
import type { Place, Travel } from './model'
import { cityOf, isRegion, partsOf } from './places'

type Places = Pick<Travel, 'regionCodes' | 'towns'>

export const isSamePlace = (a: Place, b: Place): boolean =>
  a.name === b.name && a.provinceCode === b.provinceCode && a.airportCode === b.airportCode

export const townsIn = (towns: Place[], regionCode: string): Place[] =>
  towns.filter((town) => PROVINCES[town.provinceCode]?.region === regionCode)

/** Picking a place ticks its regions. A region is no town, and an airport outside its city's province brings that too. */
export function withTown({ regionCodes, towns }: Places, picked: Place): Places {
  const city = cityOf(picked)
  const parts = city.provinceCode === picked.provinceCode ? partsOf(picked) : [picked, city]
  const added = isRegion(picked)
    ? []
    : parts.filter((town) => !towns.some((other) => isSamePlace(other, town)))
  return {
    regionCodes: unique([
      ...regionCodes,
      ...parts.map(({ provinceCode }) => PROVINCES[provinceCode]!.region),
    ]),
    towns: [...towns, ...added],
  }
}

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
