// What a picked place stands for.
import { airportWithCode } from '@/constants/airports'
import { mainCityOf } from '@/constants/knownTowns'
import { REGION_NAMES, type RegionCode } from '@/constants/regions'
import { regionOf } from '@/lib/strikes/area'
import type { Place } from './model'

export const provincesOf = ({ provinceCode, provinceCodes }: Place): string[] =>
  provinceCodes ?? [provinceCode]

/** A lake or a region as one place in each of its provinces. */
export const partsOf = ({ provinceCodes, ...place }: Place): Place[] =>
  provinceCodes?.map((provinceCode) => ({ ...place, provinceCode })) ?? [place]

export const isRegion = ({ name, provinceCode, provinceCodes }: Place): boolean =>
  provinceCodes !== undefined && REGION_NAMES[regionOf(provinceCode) as RegionCode] === name

/** An airport stands for the city that it serves: Malpensa lies in Varese's province, and is Milan's. */
export function cityOf(place: Place): Place {
  if (!place.airportCode) return place
  const provinceCode = airportWithCode(place.airportCode)?.cityProvinceCode ?? place.provinceCode
  return { name: mainCityOf(provinceCode)?.it ?? place.name, provinceCode }
}
