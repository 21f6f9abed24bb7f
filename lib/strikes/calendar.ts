// Strikes by day and by region, for Upcoming and the map.
import type { MetroLine } from '@/constants/metroLines'
import { REGION_CODES, type RegionCode } from '@/constants/regions'
import { intersects, range } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { strikesOnLine } from '@/lib/metro/status'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { modesInRegion } from './area'
import { isStillListed, isVisible } from './concern'
import { lanesOf } from './lanes'
import type { Filters, Mode, Strike } from './model'
import { stoppageKey, stoppagesAmong, stoppagesByDay, strikesOn, type Stoppage } from './stoppages'
import { nextDayOf, strikesOnDay } from './timeline'

export const UPCOMING_DAYS = 60
export const LINE_DAYS = 30

/** The user's filters under Upcoming's chips. With no transport chip chosen, their own types hold. */
export function narrowedFilters(filters: Filters, modes: Mode[], allRegions: boolean): Filters {
  if (modes.length === 0 && !allRegions) return filters
  return {
    regionCodes: allRegions ? REGION_CODES : filters.regionCodes,
    sectors: modes.length > 0 ? modes : filters.sectors,
    followedLineIds: modes.length === 0 || modes.includes('metro') ? filters.followedLineIds : [],
  }
}

/** The visible stoppages of the coming days, by day. A strike of several days is on each of them. */
export function upcomingStoppages(strikes: readonly Strike[], filters: Filters, now: Instant): Stoppage[] {
  const today = romeDay(now)
  const visible = strikes.filter((strike) => isVisible(strike, filters, now))
  return range(today, today + UPCOMING_DAYS).flatMap((day) =>
    stoppagesAmong(strikesOn(visible, day), filters, day),
  )
}

const onlyLine = memoByObject((line: MetroLine): Filters => ({
  regionCodes: [],
  sectors: [],
  followedLineIds: [line.id],
}))

/** A line's coming stoppages, each once, on the first day that it has left. */
export function lineStoppages(strikes: readonly Strike[], line: MetroLine, now: Instant): Stoppage[] {
  const today = romeDay(now)
  const dated = strikesOnLine(strikes, line, today, today + LINE_DAYS)
    .map(({ strike, lane }) => ({ strike, day: nextDayOf([lane], today - 1) }))
    .filter(({ strike, day }) => day !== Infinity && isStillListed(strike, now))
  return stoppagesByDay(dated, onlyLine(line))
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
        .flatMap((lane) => (strikesOnDay(strike, lane, day) ? lane.modes : []))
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

export const regionStoppages = ({ code, strikes }: RegionDay, modes: Mode[], day: Day): Stoppage[] =>
  stoppagesAmong(strikes, { regionCodes: [code], sectors: modes, followedLineIds: [] }, day)
