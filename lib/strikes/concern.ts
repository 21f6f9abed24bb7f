// What one strike means for one user.
import { common, intersects, unique } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { linesReached, type LineStrike } from '@/lib/metro/match'
import { DAY, type Instant } from '@/lib/time/days'
import { modesInRegion, namesRegion } from './area'
import { lanesOf, type Lane } from './lanes'
import type { Filters, Mode, Strike } from './model'
import { REVOKED_DAYS_SHOWN } from './notices'

export { REVOKED_DAYS_SHOWN }

export type Concern = {
  strike: Strike
  /** It passes the region and transport filters, or reaches a followed line. */
  passesFilters: boolean
  /** Its modes in the user's regions, whether the user travels on them or not. */
  modesNearby: Mode[]
  /** The lanes of the user's own modes and regions. */
  lanes: Lane[]
  lines: LineStrike[]
}

function modesNearby(strike: Strike, { regionCodes }: Filters): Mode[] {
  if (regionCodes.length === 0) return strike.scope === 'national' ? strike.modes : []
  if (strike.exclusions.length > 0) return unique(regionCodes.flatMap((code) => modesInRegion(strike, code)))
  return regionCodes.some((code) => namesRegion(strike, code)) ? strike.modes : []
}

function ownLanes(strike: Strike, modes: Mode[], { regionCodes }: Filters): Lane[] {
  if (modes.length === 0) return []
  const lanes = lanesOf(strike).filter((lane) => intersects(lane.modes, modes))
  const near = lanes.filter(
    (lane) => lane.regionCodes.length === 0 || intersects(lane.regionCodes, regionCodes),
  )
  return near.length > 0 ? near : lanes
}

function readConcern(strike: Strike, filters: Filters): Concern {
  const lines = linesReached(strike).filter(({ line }) => filters.followedLineIds.includes(line.id))
  const nearby = modesNearby(strike, filters)
  const isInArea =
    strike.scope === 'national' || filters.regionCodes.some((code) => namesRegion(strike, code))
  return {
    strike,
    passesFilters:
      strike.sector === 'general' ||
      lines.length > 0 ||
      (isInArea && intersects(strike.modes, filters.sectors)),
    modesNearby: nearby,
    lanes: ownLanes(strike, common(nearby, filters.sectors), filters),
    lines,
  }
}

const concernsFor = memoByObject((filters: Filters) =>
  memoByObject((strike: Strike) => readConcern(strike, filters)),
)

export const concernOf = (strike: Strike, filters: Filters): Concern => concernsFor(filters)(strike)

/** Every lane that the user travels on, those of followed lines included. */
export const travelLanes = ({ lanes, lines }: Concern): Lane[] => [
  ...lines.filter((match) => match.aimedAtLine).map((match) => match.lane),
  ...lanes,
]

/** A direct strike on the user's own travel: one that turns the banner red. */
export const stopsTravel = (concern: Concern): boolean =>
  !concern.strike.indirect && travelLanes(concern).length > 0

export function isStillListed(strike: Strike, now: Instant): boolean {
  return (
    strike.status !== 'revoked' ||
    now - Date.parse(strike.revokedAt ?? strike.endAt) <= REVOKED_DAYS_SHOWN * DAY
  )
}

export const isVisible = (strike: Strike, filters: Filters, now: Instant): boolean =>
  isStillListed(strike, now) && concernOf(strike, filters).passesFilters
