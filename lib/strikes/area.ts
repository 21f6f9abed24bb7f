import { PROVINCES } from '@/constants/regions'
import type { Strike, Target } from './model'

export type Codes = Pick<Target, 'regionCodes' | 'provinceCodes'>

/** The provinces that an area names in a region. None means that it covers the region whole, if at all. */
export const provincesIn = (area: Codes, regionCode: string): string[] =>
  area.provinceCodes.filter((code) => PROVINCES[code]?.region === regionCode)

/** Whether an area holds a province. One that names no place holds them all. */
export function holdsProvince(area: Codes, provinceCode: string): boolean {
  if (area.regionCodes.length === 0 || area.provinceCodes.includes(provinceCode)) return true
  const regionCode = PROVINCES[provinceCode]?.region ?? ''
  return area.regionCodes.includes(regionCode) && provincesIn(area, regionCode).length === 0
}

export const namesRegion = (strike: Strike, regionCode: string): boolean =>
  strike.scope === 'national' || strike.unplaced || strike.regionCodes.includes(regionCode)

/** A strike's modes in one region, less those that its notice excludes in the whole of it. */
export function modesInRegion(strike: Strike, regionCode: string): Strike['modes'] {
  if (!namesRegion(strike, regionCode)) return []
  if (strike.exclusions.length === 0) return strike.modes
  const exclusions = strike.exclusions.filter(
    (exclusion) =>
      exclusion.operatorIds.length === 0 &&
      exclusion.lineIds.length === 0 &&
      exclusion.regionCodes.includes(regionCode) &&
      provincesIn(exclusion, regionCode).length === 0,
  )
  return strike.modes.filter(
    (mode) => !exclusions.some(({ modes }) => modes.length === 0 || modes.includes(mode)),
  )
}
