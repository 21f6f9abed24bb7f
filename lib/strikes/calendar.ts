// Strikes by day and by region, for Upcoming and the map.
import { REGION_CODES, type RegionCode } from '@/constants/regions'
import { intersects, range } from '@/lib/lists'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { modesInRegion } from './area'
import { lanesOf } from './lanes'
import type { Filters, Mode, Strike } from './model'
import { stoppageKey, stoppagesOn, strikesOn, type Stoppage } from './stoppages'
import { segmentsOn } from './timeline'

export const UPCOMING_DAYS = 60

export type DayOfStoppages = { day: Day; stoppages: Stoppage[] }

/** The coming days that have a visible strike. A strike of several days is on each of them. */
export function upcomingDays(strikes: readonly Strike[], filters: Filters, now: Instant): DayOfStoppages[] {
  const today = romeDay(now)
  return range(today, today + UPCOMING_DAYS)
    .map((day) => ({ day, stoppages: stoppagesOn(strikes, filters, day, now) }))
    .filter(({ stoppages }) => stoppages.length > 0)
}

export type RegionDay = { code: RegionCode; strikes: Strike[]; count: number }

/** The scheduled strikes that stop some of `modes` in each region on a day. Notices of one stoppage count once. */
export function regionsOn(strikes: readonly Strike[], modes: Mode[], day: Day): RegionDay[] {
  const active = strikesOn(strikes, day)
    .filter((strike) => strike.status === 'scheduled')
    .map((strike) => ({
      strike,
      key: stoppageKey(strike),
      // General strikes pass the transport filter, as they do everywhere.
      stopped: lanesOf(strike)
        .flatMap((lane) => (segmentsOn([lane], day).length > 0 ? lane.modes : []))
        .filter((mode) => strike.sector === 'general' || modes.includes(mode)),
    }))
  return REGION_CODES.map((code) => {
    const here = active.filter(({ strike, stopped }) => intersects(modesInRegion(strike, code), stopped))
    return {
      code,
      strikes: here.map(({ strike }) => strike),
      count: new Set(here.map(({ key }) => key)).size,
    }
  })
}
