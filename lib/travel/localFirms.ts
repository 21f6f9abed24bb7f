// A local firm that strikes in some municipalities only.
import { airportWithCode } from '@/constants/airports'
import { mainCityOf } from '@/constants/knownTowns'
import { DISTRICTS, WIDE_PLACES } from '@/constants/places/municipalities'
import { intersects } from '@/lib/lists'
import { placeKey } from '@/lib/notices/names'
import type { Strike } from '@/lib/strikes/model'
import type { Spot } from './rides'

/** The municipalities to which a firm's strike on land is confined, as published. None for any other strike. */
export function townsStruck(strike: Strike): string[] {
  const { scope, unplaced, sectorWide, mainline, modes, operatorIds, placeNames } = strike
  const isLocalFirm = !sectorWide && !mainline && !intersects(modes, ['flight', 'ferry'])
  // ATVO files under San Donà, and stops the buses of Venice and Jesolo.
  const mayBeHeadOffice = operatorIds.length > 0 && placeNames.length === 1
  return isLocalFirm && !mayBeHeadOffice && scope === 'local' && !unplaced ? placeNames : []
}

/** "COMUNE DI VASTO (CH)" is Vasto. */
const townKey = (name: string) => placeKey(name.split(/[/(]/)[0]!).replace(/^(?:comune|citta)/, '')

/** Whether a place is a town, and none of those that a firm strikes in. */
export function isOtherTown(strike: Strike, { name, provinceCode, airportCode = '' }: Spot): boolean {
  const struck = townsStruck(strike)
  if (struck.length === 0 || !name || WIDE_PLACES.includes(name)) return false
  const town = DISTRICTS.includes(name) ? mainCityOf(provinceCode)!.it : name
  return !intersects(struck.map(townKey), (airportWithCode(airportCode)?.names ?? [town]).map(townKey))
}
