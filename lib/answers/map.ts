// Strikes by region, for the map.
import { REGION_CODES, type RegionCode } from '@/constants/regions'
import type { Mode, Strike } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { concernsOn, type Concern } from '@/lib/travel/concern'
import { travelSchema } from '@/lib/travel/model'
import { isScheduled } from '@/lib/travel/stoppages'
import { cardOf, type StrikeCard } from './cards'

export type RegionDay = { code: RegionCode; cards: StrikeCard[]; count: number }

const isThere = ({ stoppage, miss }: Concern) =>
  isScheduled(stoppage) && (miss === null || miss === 'delays' || miss === 'otherModes')

/** The scheduled stoppages that stop some of `modes` in each region on a day. */
export const regionsOn = (strikes: readonly Strike[], modes: Mode[], day: Day, now: Instant): RegionDay[] =>
  REGION_CODES.map((code) => {
    const travel = travelSchema.parse({ regionCodes: [code], sectors: modes })
    const cards = concernsOn(strikes, travel, day, now)
      .filter(isThere)
      .map((concern) => cardOf(concern, day, now))
    return { code, cards, count: cards.length }
  })
