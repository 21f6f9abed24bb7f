// Strikes by day, for Upcoming.
import { REGION_CODES } from '@/constants/regions'
import { range } from '@/lib/lists'
import type { Mode, Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { concernsOn } from '@/lib/travel/concern'
import type { Travel } from '@/lib/travel/model'
import { cardOf, type StrikeCard } from './cards'

export const UPCOMING_DAYS = 60

/** The user's travel under Upcoming's chips. With no transport chip chosen, their own types hold. */
export function narrowedTravel(travel: Travel, modes: Mode[], allRegions: boolean): Travel {
  if (modes.length === 0 && !allRegions) return travel
  return {
    ...travel,
    regionCodes: allRegions ? REGION_CODES : travel.regionCodes,
    sectors: modes.length > 0 ? modes : travel.sectors,
    followedLineIds: modes.length === 0 || modes.includes('metro') ? travel.followedLineIds : [],
  }
}

/** The visible stoppages of the coming days, by day. A strike of several days is on each of them. */
export function upcomingCards(strikes: readonly Strike[], travel: Travel, now: Instant): StrikeCard[] {
  const today = romeDay(now)
  return range(today, today + UPCOMING_DAYS).flatMap((day) =>
    concernsOn(strikes, travel, day, now).map((concern) => cardOf(concern, day, now)),
  )
}
