// Which waters a boat ride is on, and who sails there.
import { VENICE } from '@/constants/cityNetworks'
import { FERRY_TOWNS } from '@/constants/knownTowns'
import type { Operator } from '@/constants/operators'
import { WATERS, type ShortCrossing } from '@/constants/waters'
import { common, intersects, unique } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { holdsProvince, regionOf } from '@/lib/strikes/area'
import type { Strike } from '@/lib/strikes/model'
import type { Place } from './model'
import { provincesOf } from './places'

/** The short crossings that a ride may be on, and the regions in which it may take a seagoing ship. */
export type Sailing = { crossings: ShortCrossing[]; seaRegionCodes: string[] }

const SHORT_CROSSINGS = Object.keys(WATERS) as ShortCrossing[]

const isLocal = (crossing: ShortCrossing) => Boolean(WATERS[crossing].isLocal)

const crossingsAt = (provinceCodes: string[]) =>
  SHORT_CROSSINGS.filter((id) => intersects(WATERS[id].provinceCodes, provinceCodes))

export const isIslandTown = ({ name, provinceCode }: Place) =>
  FERRY_TOWNS[provinceCode]?.includes(name) ?? false

/** Every boat of some provinces. */
export const sailingIn = (provinceCodes: string[]): Sailing => ({
  crossings: crossingsAt(provinceCodes),
  seaRegionCodes: unique(
    provinceCodes.filter((code) => code === VENICE || !crossingsAt([code]).some(isLocal)).map(regionOf),
  ),
})

/** The everyday boats of some towns. A seagoing ship is none on a small island or in Venice. */
export const sailingAround = (towns: Place[]): Sailing => ({
  ...sailingIn(
    towns.filter((town) => !isIslandTown(town) && town.provinceCode !== VENICE).flatMap(provincesOf),
  ),
  crossings: crossingsAt(towns.flatMap(provincesOf)),
})

/** Two ends on one gulf or lake make a short crossing. One end alone may be the start of any. */
export function sailingBetween(ends: Place[]): Sailing {
  const all = ends.flatMap(provincesOf)
  const anyBoat = sailingIn(all)
  if (ends.length < 2) return anyBoat
  const shared = anyBoat.crossings.filter((id) => {
    const { provinceCodes, linksTwo } = WATERS[id]
    const hasEachEnd = ends.every((end) => intersects(provincesOf(end), provinceCodes))
    return hasEachEnd && (!linksTwo || provinceCodes.every((code) => all.includes(code)))
  })
  if (shared.length > 0) return { crossings: shared, seaRegionCodes: [] }
  // "Rome to Capri" and "Milan to Bellagio" still end on the boats of that island or lake.
  const crossings = ends.flatMap((end) =>
    crossingsAt(provincesOf(end)).filter((id) => isLocal(id) || isIslandTown(end)),
  )
  return { ...anyBoat, crossings }
}

export const hasLocalBoats = ({ crossings }: Sailing): boolean => crossings.some(isLocal)

export const hasSeaBoats = ({ crossings, seaRegionCodes }: Sailing): boolean =>
  seaRegionCodes.length > 0 || !crossings.every(isLocal)

export const runsLocalBoats = ({ waters }: Operator): boolean =>
  waters?.every((one) => one !== 'openSea' && isLocal(one)) ?? false

export const sails = (
  { waters = [], regionCodes }: Operator,
  { crossings, seaRegionCodes }: Sailing,
): boolean =>
  intersects(waters, crossings) || (waters.includes('openSea') && intersects(regionCodes, seaRegionCodes))

const LOCAL_WATERS = SHORT_CROSSINGS.filter(isLocal)

const lakesNamedBy = ({ companyName }: Strike) =>
  LOCAL_WATERS.filter((id) => companyName.toLowerCase().includes(id))

export const namesLocalWater = (strike: Strike): boolean => lakesNamedBy(strike).length > 0

/** The lakes that a notice's companies are named after, else the local waters of its area. */
export const localWatersOf = memoByObject((strike: Strike): ShortCrossing[] =>
  namesLocalWater(strike)
    ? lakesNamedBy(strike)
    : LOCAL_WATERS.filter((id) => WATERS[id].provinceCodes.some((code) => holdsProvince(strike, code))),
)

/** A company of several lakes strikes on those that its notice points to, if on any. */
export function strikesOn(strike: Strike, operator: Operator, sailing: Sailing): boolean {
  const lakes = common(operator.waters ?? [], localWatersOf(strike))
  return lakes.length > 0 ? intersects(lakes, sailing.crossings) : sails(operator, sailing)
}

/** Whether a visitor there gets about by boat. */
export const getsAboutByBoat = (town: Place): boolean =>
  isIslandTown(town) ||
  town.name.startsWith('Lago ') ||
  intersects(crossingsAt([town.provinceCode]), ['lagoon', 'como'])
