// Which ticked types are rides as a whole. They follow the user's towns and picks until the user sets them.
import * as z from 'zod'
import { VENICE } from '@/constants/cityNetworks'
import { common, intersects, without } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import { LOCAL_MODES, modeSchema, type Mode } from '@/lib/strikes/model'
import { isIslandTown } from './boats'
import { travelSchema, type Travel } from './model'
import { ridesOf, servedProvinces, type Ride } from './rides'
import { townsIn } from './towns'

export const habitsSchema = travelSchema.extend({
  /** Only under `preset` do the whole types change by themselves. */
  occasionalSetBy: z.enum(['preset', 'user']).optional(),
  /** The whole types that the user has switched on or off. */
  switchedSectors: z.array(modeSchema).default([]),
  /** Those that switched off by themselves, since lines or operators were picked. */
  replacedSectors: z.array(modeSchema).default([]),
  onboarded: z.boolean().default(false),
})

export const everydayTypes = ({ towns }: Pick<Travel, 'towns'>): Mode[] => [
  'train',
  ...LOCAL_MODES,
  ...(towns.some(({ provinceCode }) => provinceCode === VENICE) ? (['ferry'] as const) : []),
]

/** A town, or a region that has none. */
type Home = { regionCode: string; provinceCode?: string }

function serves({ line, operator, spots }: Ride, { regionCode, provinceCode }: Home): boolean {
  const provinces = line ? spots.map((spot) => spot.provinceCode) : servedProvinces(operator!)
  if (provinces.length === 0) return Boolean(operator!.mainline)
  return provinceCode
    ? provinces.includes(provinceCode)
    : (line ? provinces.map(regionOf) : operator!.regionCodes).includes(regionCode)
}

/** The types that the user's picks stand in for. */
function replacedByPicks(travel: Travel): Mode[] {
  const homes = travel.regionCodes.flatMap((regionCode): Home[] => {
    const towns = townsIn(travel.towns, regionCode)
    return towns.length > 0
      ? towns.map(({ provinceCode }) => ({ regionCode, provinceCode }))
      : [{ regionCode }]
  })
  const everyday = everydayTypes(travel)
  // Italo has no windows because it runs no regional trains.
  const picks = ridesOf(travel).followed.filter(({ modes, operator }) =>
    operator!.mainline
      ? operator!.usualWindows[0]?.hours.length
      : intersects(modes, without(everyday, ['ferry'])),
  )
  const cover = (rides: Ride[]) =>
    homes.length > 0 && homes.every((home) => rides.some((ride) => serves(ride, home)))
  if (cover(picks.filter(({ operator }) => !operator!.mainline)))
    return without(everyday, travel.towns.some(isIslandTown) ? ['ferry'] : [])
  return cover(picks) ? ['train'] : []
}

/** To be applied after every change. Once first run is over, following only adds. */
export function withWholeTypes<Habits extends z.infer<typeof habitsSchema>>(habits: Habits): Habits {
  const { sectors, towns, occasionalSectors, occasionalSetBy, switchedSectors, onboarded } = habits
  if (occasionalSetBy !== 'preset') return habits
  const everyday = everydayTypes(habits)
  const seldomTaken = intersects<Mode>(sectors, ['train', ...LOCAL_MODES])
    ? without(sectors, [...everyday, ...(towns.some(isIslandTown) ? (['ferry'] as const) : [])])
    : []
  const replaced = without(replacedByPicks(habits), switchedSectors)
  const replacedSectors = onboarded ? common(replaced, habits.replacedSectors) : replaced
  return {
    ...habits,
    replacedSectors,
    occasionalSectors: sectors.filter((mode) =>
      (switchedSectors.includes(mode) ? occasionalSectors : [...seldomTaken, ...replacedSectors]).includes(
        mode,
      ),
    ),
  }
}
