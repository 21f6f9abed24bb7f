// Which ticked types are rides as a whole. They follow the user's towns and picks until the user sets them.
import * as z from 'zod'
import { VENICE } from '@/constants/cityNetworks'
import { intersects, without } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import { LOCAL_MODES, modeSchema, type Mode } from '@/lib/strikes/model'
import { isIslandTown, sailingAround, sails } from './boats'
import { travelSchema, type Place, type Travel } from './model'
import { pickIdsOf } from './picks'
import { ridesOf, servedProvinces, type Ride } from './rides'
import { townsIn } from './towns'

export const habitsSchema = travelSchema.extend({
  /** Only under `preset` do the whole types change by themselves. */
  occasionalSetBy: z.enum(['preset', 'user']).optional(),
  /** The whole types that the user has switched on or off. */
  switchedSectors: z.array(modeSchema).default([]),
  /** Those that switched off by themselves, since lines or operators were picked. */
  replacedSectors: z.array(modeSchema).default([]),
  /** For each type, the picks with which it was last off. After first run, only they switch it off again. */
  replacedBy: z.record(z.string(), z.array(z.string())).optional(),
  onboarded: z.boolean().default(false),
})

const LAND_TYPES: Mode[] = ['train', ...LOCAL_MODES]

const livesByBoat = (town: Place) => town.provinceCode === VENICE || isIslandTown(town)

export const everydayTypes = ({ towns }: Travel): Mode[] =>
  towns.some(livesByBoat) ? [...LAND_TYPES, 'ferry'] : LAND_TYPES

/** A town, or a region that has none. */
type Home = { regionCode: string; provinceCode?: string }

function serves({ line, operator, spots }: Ride, { regionCode, provinceCode }: Home): boolean {
  const provinces = line ? spots.map((spot) => spot.provinceCode) : servedProvinces(operator!)
  if (provinces.length === 0) return Boolean(operator!.mainline)
  return provinceCode
    ? provinces.includes(provinceCode)
    : (line ? provinces.map(regionOf) : operator!.regionCodes).includes(regionCode)
}

/** The types that the user's picks, or some of them, stand in for. */
export function replacedByPicks(travel: Travel, pickIds = pickIdsOf(travel)): Mode[] {
  const homes = travel.regionCodes.flatMap((regionCode): Home[] => {
    const towns = townsIn(travel.towns, regionCode)
    return towns.length > 0
      ? towns.map(({ provinceCode }) => ({ regionCode, provinceCode }))
      : [{ regionCode }]
  })
  const picks = ridesOf(travel).followed.filter(({ line, operator }) =>
    pickIds.includes((line ?? operator!).id),
  )
  const local = picks.filter(({ modes, operator }) => !operator!.mainline && intersects(modes, LAND_TYPES))
  // Italo has no windows because it runs no regional trains.
  const regional = picks.filter(
    ({ operator }) => operator!.mainline && operator!.usualWindows[0]?.hours.length,
  )
  const cover = (rides: Ride[]) =>
    homes.length > 0 && homes.every((home) => rides.some((ride) => serves(ride, home)))
  if (!cover(local)) return cover([...local, ...regional]) ? ['train'] : []
  const hasBoatPick = (town: Place) => picks.some(({ operator }) => sails(operator!, sailingAround([town])))
  return travel.towns.filter(livesByBoat).every(hasBoatPick) ? everydayTypes(travel) : LAND_TYPES
}

/** To be applied after every change. Once first run is over, following only adds, unless it undoes a change. */
export function withWholeTypes<Habits extends z.infer<typeof habitsSchema>>(
  habits: Habits,
  before = habits,
): Habits {
  const { sectors, occasionalSectors, occasionalSetBy, switchedSectors, onboarded } = habits
  if (occasionalSetBy !== 'preset') return habits
  const seldomTaken = intersects(sectors, LAND_TYPES) ? without(sectors, everydayTypes(habits)) : []
  const wereOff = Object.fromEntries(before.replacedSectors.map((mode) => [mode, pickIdsOf(before)]))
  const replacedBy = onboarded ? { ...before.replacedBy, ...wereOff } : undefined
  const replacedSectors = without(replacedByPicks(habits), switchedSectors).filter(
    (mode) => !replacedBy || replacedByPicks(habits, replacedBy[mode] ?? []).includes(mode),
  )
  const isOff = (mode: Mode) =>
    (switchedSectors.includes(mode) ? occasionalSectors : [...seldomTaken, ...replacedSectors]).includes(mode)
  return { ...habits, replacedBy, replacedSectors, occasionalSectors: sectors.filter(isOff) }
}
