// What a picked place stands for.
import { airportWithCode } from '@/constants/airports'
import { mainCityOf } from '@/constants/knownTowns'
import { REGION_NAMES, type RegionCode } from '@/constants/regions'
import { regionOf } from '@/lib/strikes/area'
import type { Place, Trip } from './model'

export const provincesOf = ({ provinceCode, provinceCodes }: Place): string[] =>
  provinceCodes ?? [provinceCode]

/** A lake or a region as one place in each of its provinces. */
export const provinceParts = ({ provinceCodes, ...place }: Place): Place[] =>
  provinceCodes?.map((provinceCode) => ({ ...place, provinceCode })) ?? [place]

export const isRegion = ({ name, provinceCode, provinceCodes }: Place): boolean =>
  provinceCodes !== undefined && REGION_NAMES[regionOf(provinceCode) as RegionCode] === name

/** An airport stands for the city that it serves: Malpensa lies in Varese's province, and is Milan's. */
export function cityOf(place: Place): Place {
  if (!place.airportCode) return place
  const provinceCode = airportWithCode(place.airportCode)?.cityProvinceCode ?? place.provinceCode
  return { name: mainCityOf(provinceCode)?.it ?? place.name, provinceCode }
}

/** Its provinces, with that of the city that an airport serves. */
export const surroundingsOf = (place: Place): string[] => [...provincesOf(place), cityOf(place).provinceCode]

export const endsOf = ({ places: [first, second], isInbound }: Trip): { from?: Place; to?: Place } =>
  isInbound ? { to: first } : { from: first, to: second }

/** Italian strikes meet a flight or a ship from abroad when it arrives. A flight with no start may be one. */
export const isTimedByArrival = ({ mode, isInbound = false, abroad }: Trip): boolean =>
  isInbound && (mode === 'flight' || (mode === 'ferry' && abroad !== undefined))
