// Which ticked types are rides as a whole. They follow the user's towns and picks until the user sets them.
import * as z from 'zod'
import { VENICE } from '@/constants/cityNetworks'
import { intersects, without } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import { LOCAL_MODES, MODES, modeSchema, type Mode } from '@/lib/strikes/model'
import { isIslandTown, sailingAround, sails } from './boats'
import { travelSchema, type Place, type Travel } from './model'
import { pickIdsOf } from './picks'
import { existsFor, ridesOf, servedProvinces, type Ride } from './rides'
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
export type Habits = z.infer<typeof habitsSchema>

const LAND_TYPES: Mode[] = ['train', ...LOCAL_MODES]

export const livesByBoat = (town: Place) => town.provinceCode === VENICE || isIslandTown(town)

export const everydayTypes = ({ towns }: Travel): Mode[] =>
  towns.some(livesByBoat) ? [...LAND_TYPES, 'ferry'] : LAND_TYPES

/** Those of some types that are ticked, and that the user's places have. */
export const offeredAmong = (modes: readonly Mode[], travel: Travel): Mode[] =>
  MODES.filter((mode) => modes.includes(mode) && travel.sectors.includes(mode) && existsFor(mode, travel))

/** A commute, which belongs to a line or an operator, has no places. */
export const hasJourney = ({ trips }: Travel): boolean => trips.some(({ places }) => places.length > 0)

function serves({ line, operator, spots }: Ride, regionCode: string, town?: Place): boolean {
  const provinces = line ? spots.map((spot) => spot.provinceCode) : servedProvinces(operator!)
  if (provinces.length === 0) return Boolean(operator!.mainline)
  if (town) return provinces.includes(town.provinceCode)
  return (line ? provinces.map(regionOf) : operator!.regionCodes).includes(regionCode)
}

/** The types that the user's picks, or some of them, stand in for. A visitor's trips stand in for all. */
export function replacedByPicks(travel: Travel, pickIds = pickIdsOf(travel)): Mode[] {
  if (travel.regionCodes.length === 0) return hasJourney(travel) ? LAND_TYPES : []
  const picks = ridesOf(travel).followed.filter(({ line, operator }) =>
    pickIds.includes((line ?? operator!).id),
  )
  const local = picks.filter(({ modes, operator }) => !operator!.mainline && intersects(modes, LAND_TYPES))
  // Italo has no windows because it runs no regional trains.
  const regional = picks.filter(
    ({ operator }) => operator!.mainline && operator!.usualWindows[0]?.hours.length,
  )
  const cover = (rides: Ride[]) =>
    travel.regionCodes.every((code) => {
      const isServed = (town?: Place) => rides.some((ride) => serves(ride, code, town))
      const towns = townsIn(travel.towns, code)
      return towns.length > 0 ? towns.every(isServed) : isServed()
    })
  if (!cover(local)) return cover([...local, ...regional]) ? ['train'] : []
  const hasBoatPick = (town: Place) => picks.some(({ operator }) => sails(operator!, sailingAround([town])))
  return travel.towns.filter(livesByBoat).every(hasBoatPick) ? everydayTypes(travel) : LAND_TYPES
}

/** To be applied after every change. Once first run is over, following only adds, unless it undoes a change. */
export function withWholeTypes<Saved extends Habits>(habits: Saved, before = habits): Saved {
  const { sectors, occasionalSectors, occasionalSetBy, switchedSectors } = habits
  if (occasionalSetBy !== 'preset') return habits
  const seldomTaken = intersects(sectors, LAND_TYPES) ? without(sectors, everydayTypes(habits)) : []
  const wereOff = Object.fromEntries(before.replacedSectors.map((mode) => [mode, pickIdsOf(before)]))
  const replacedBy = before.onboarded ? { ...before.replacedBy, ...wereOff } : undefined
  const replacedSectors = without(replacedByPicks(habits), switchedSectors).filter(
    (mode) => !replacedBy || (mode in replacedBy && replacedByPicks(habits, replacedBy[mode]).includes(mode)),
  )
  const isOff = (mode: Mode) =>
    (switchedSectors.includes(mode) ? occasionalSectors : [...seldomTaken, ...replacedSectors]).includes(mode)
  return { ...habits, replacedBy, replacedSectors, occasionalSectors: sectors.filter(isOff) }
}
