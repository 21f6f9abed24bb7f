// A user's towns and regions, which change together.
import { airportWithCode } from '@/constants/airports'
import { PROVINCES } from '@/constants/regions'
import { mainCityOf } from '@/constants/knownTowns'
import { toggled, unique } from '@/lib/lists'
import type { Place, Travel } from './model'

type Places = Pick<Travel, 'regionCodes' | 'towns'>

export const isSamePlace = (a: Place, b: Place): boolean =>
  a.name === b.name && a.provinceCode === b.provinceCode && a.airportCode === b.airportCode

export const townsIn = (towns: Place[], regionCode: string): Place[] =>
  towns.filter((town) => PROVINCES[town.provinceCode]?.region === regionCode)

/** Malpensa lies in Varese's province, but whoever picks it means Milan's transport too. */
function cityServedBy({ airportCode }: Place): Place[] {
  const provinceCode = airportCode && airportWithCode(airportCode)?.cityProvinceCode
  return provinceCode ? [{ name: mainCityOf(provinceCode)!.it, provinceCode }] : []
}

/** Picking a town ticks its region. */
export function withTown({ regionCodes, towns }: Places, picked: Place): Places {
  const added = [picked, ...cityServedBy(picked)].filter(
    (town) => !towns.some((other) => isSamePlace(other, town)),
  )
  return {
    regionCodes: unique([...regionCodes, PROVINCES[picked.provinceCode]!.region]),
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
