import { PROVINCES } from '@/constants/regions'
import { memoByKey } from '@/lib/memo'
import type { Strike, Target } from './model'

export type Codes = Pick<Target, 'regionCodes' | 'provinceCodes'>

export const regionOf = (provinceCode: string): string => PROVINCES[provinceCode]?.region ?? ''

export const provincesOfRegion = memoByKey((regionCode: string): string[] =>
  Object.keys(PROVINCES).filter((code) => regionOf(code) === regionCode),
)

/** The provinces that an area names in a region. None means that it covers the region whole, if at all. */
export const provincesIn = (area: Codes, regionCode: string): string[] =>
  area.provinceCodes.filter((code) => regionOf(code) === regionCode)

/** Whether an area holds a province. One that names no place holds them all. */
export function holdsProvince(area: Codes, provinceCode: string): boolean {
  if (area.regionCodes.length === 0 || area.provinceCodes.includes(provinceCode)) return true
  const regionCode = regionOf(provinceCode)
  return area.regionCodes.includes(regionCode) && provincesIn(area, regionCode).length === 0
}

/** Every province of an area. None for one that names no place. */
export const provincesOfArea = (area: Codes): string[] =>
  area.regionCodes.flatMap((code) => {
    const named = provincesIn(area, code)
    return named.length > 0 ? named : provincesOfRegion(code)
  })

export const holdsArea = (outer: Codes, inner: Codes): boolean =>
  outer.regionCodes.length === 0 ||
  (inner.regionCodes.length > 0 && provincesOfArea(inner).every((code) => holdsProvince(outer, code)))

export const namesRegion = (strike: Strike, regionCode: string): boolean =>
  strike.scope === 'national' || strike.unplaced || strike.regionCodes.includes(regionCode)
