// A user's towns and regions, which change together.
import { unique, without } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import type { Place, Travel } from './model'
import { cityOf, isRegion, provinceParts } from './places'

type Places = Pick<Travel, 'regionCodes' | 'towns'>

export const isSamePlace = (a: Place, b: Place): boolean =>
  a.name === b.name && a.provinceCode === b.provinceCode && a.airportCode === b.airportCode

export const townsIn = (towns: Place[], regionCode: string): Place[] =>
  towns.filter((town) => regionOf(town.provinceCode) === regionCode)

/** Picking a place ticks its regions. A region is no town, and an airport outside its city's province brings that too. */
export function withTown({ regionCodes, towns }: Places, picked: Place): Places {
  const city = cityOf(picked)
  const parts = city.provinceCode === picked.provinceCode ? provinceParts(picked) : [picked, city]
  const added = isRegion(picked)
    ? []
    : parts.filter((town) => !towns.some((other) => isSamePlace(other, town)))
  return {
    regionCodes: unique([...regionCodes, ...parts.map(({ provinceCode }) => regionOf(provinceCode))]),
    towns: [...towns, ...added],
  }
}

/** Unticking a region drops its towns. */
export const withoutRegion = ({ regionCodes, towns }: Places, regionCode: string): Places => ({
  regionCodes: without(regionCodes, [regionCode]),
  towns: without(towns, townsIn(towns, regionCode)),
})

/** Removing a region's last town unticks the region. */
export function withoutTown({ regionCodes, towns }: Places, town: Place): Places {
  const rest = { regionCodes, towns: towns.filter((other) => !isSamePlace(other, town)) }
  const regionCode = regionOf(town.provinceCode)
  return townsIn(rest.towns, regionCode).length > 0 ? rest : withoutRegion(rest, regionCode)
}
