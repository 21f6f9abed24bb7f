// What a stoppage means for one user: whether it is visible, whether it is theirs, and why not.
import { intersects, unique } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { namesRegion, provincesOfRegion } from '@/lib/strikes/area'
import { companyKey, nameKey } from '@/lib/strikes/companyKeys'
import { lanesOn } from '@/lib/strikes/laneDays'
import { lanesOf, type Lane } from '@/lib/strikes/lanes'
import type { Strike, Target } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { exceptionsOf, impactOn, type Impact } from './impact'
import { ridesOf, tripRide, type Ride } from './rides'
import type { Travel } from './model'
import { isAtPortOf } from './reach'
import { withRealModes } from './networks'
import { inLeadOrder } from './serviceOrder'
import { isScheduled, stoppagesBetween, type Stoppage } from './stoppages'
import { tripsBetween } from './tripDays'

/** Why a visible strike is nearby, and not the user's own. `delays` is an indirect strike on their travel. */
export type Miss =
  | 'delays'
  | 'muted'
  | 'onlyForTrips'
  | 'indirect'
  | 'noTransport'
  | 'excluded'
  | 'limited'
  | 'otherTown'
  | 'port'
  | 'elsewhere'
  | 'otherType'
  | 'otherModes'

export type Concern = {
  stoppage: Stoppage
  /** Null when it is the user's own. */
  miss: Miss | null
  /** The user's own services in it, the one that matters most first. Where it has none of theirs, all of its own. */
  lanes: Lane[]
  /** What else it stops: types that are only for trips, and other parts of a followed line's company. */
  aside: Lane[]
  exceptions: Target[]
  /** It stops a trip or something followed. */
  isFollowed: boolean
}

export function isMuted(strike: Strike, { mutedCompanies }: Travel): boolean {
  if (mutedCompanies.length === 0 || strike.sectorWide || strike.companies.length === 0) return false
  const muted = mutedCompanies.map(nameKey)
  return strike.companies.every((company) => intersects([companyKey(company), nameKey(company.name)], muted))
}

const isInRegions = (strike: Strike, { regionCodes }: Travel) =>
  strike.scope === 'national' || regionCodes.some((code) => namesRegion(strike, code))

const passesFilters = (strike: Strike, travel: Travel) =>
  strike.sector === 'general' || (isInRegions(strike, travel) && intersects(strike.modes, travel.sectors))

const servesIslands = (strike: Strike, { sectors, regionCodes }: Travel) =>
  strike.sector === 'ferry' &&
  sectors.includes('ferry') &&
  regionCodes.flatMap(provincesOfRegion).some((code) => isAtPortOf(strike, code))

/** Why no ride of the user's is hit, where the rule found none. */
function missByFilters({ notices }: Stoppage, travel: Travel): Miss | null {
  if (!notices.some((notice) => passesFilters(notice, travel))) {
    return notices.some((notice) => servesIslands(notice, travel)) ? 'port' : null
  }
  if (notices[0].modes.length === 0) return 'noTransport'
  if (!isInRegions(notices[0], travel)) return 'elsewhere'
  if (!notices.some(({ modes }) => intersects(modes, travel.sectors))) return 'otherType'
  return notices.every(({ limitedTo }) => limitedTo) ? 'limited' : 'otherModes'
}

function readConcern(stoppage: Stoppage, travel: Travel, day: Day | null): Concern | null {
  const { notices } = stoppage
  const onDay = (lanes: Lane[]) => (day === null ? lanes : lanesOn(lanes, day))
  const impactsOf = (rides: Ride[], among: Strike[] = notices) =>
    rides.flatMap((ride) => among.map((notice) => impactOn(notice, ride)))
  // Each of the user's regions meets a national strike's lanes again.
  const lanesWith = (effect: Impact['effect'], impacts: Impact[]) =>
    onDay(unique(impacts.flatMap((impact) => (impact.effect === effect ? impact.lanes : []))))

  const { followed, regular, occasional, regionWide } = ridesOf(travel)
  const trips = tripsBetween(travel, day ?? stoppage.firstDay, day ?? stoppage.lastDay)
  const chosen = impactsOf([...trips.map((trip) => tripRide(trip, travel)), ...followed])
  const byType = impactsOf(
    regular,
    notices.filter((notice) => !isMuted(notice, travel)),
  )
  const own = [...chosen, ...byType]
  const exceptions = exceptionsOf(own)
  const chosenLanes = chosen.flatMap((impact) => inLeadOrder(lanesWith('stops', [impact]), travel))
  const concern = (miss: Miss | null, lanes: Lane[], first: Lane[] = []): Concern => ({
    stoppage,
    miss,
    lanes: unique([...first, ...inLeadOrder(lanes, travel)]),
    aside: [
      ...impactsOf(occasional).flatMap((impact) => onDay(impact.lanes)),
      ...lanesWith('companyOnly', chosen),
    ],
    exceptions,
    isFollowed: chosenLanes.length > 0,
  })
  const typeLanes = lanesWith('stops', byType)
  if (chosenLanes.length + typeLanes.length > 0) return concern(null, typeLanes, chosenLanes)

  const reasons: [Miss, () => Lane[]][] = [
    ['delays', () => lanesWith('delays', own)],
    ['muted', () => impactsOf(regular).flatMap(({ lanes }) => onDay(lanes))],
    ['onlyForTrips', () => lanesWith('stops', impactsOf(occasional))],
    ['indirect', () => lanesWith('delays', impactsOf(occasional))],
  ]
  for (const [miss, lanesFor] of reasons) {
    const lanes = lanesFor()
    if (lanes.length > 0) return concern(miss, lanes)
  }

  const all = withRealModes(onDay(notices.flatMap(lanesOf)))
  if (all.length === 0 && notices[0].modes.length > 0) return null
  if (lanesWith('companyOnly', chosen).length > 0) return concern('limited', all)
  const miss = missByFilters(stoppage, travel)
  const isFreed = own.some((impact) => impact.effect === 'none' && impact.exceptions.length > 0)
  if (!miss) return null
  if (isFreed) return concern('excluded', all)
  const inRegion = impactsOf(regionWide).flatMap(({ lanes }) => onDay(lanes))
  return inRegion.length > 0 ? concern('otherTown', inRegion) : concern(miss, all)
}

const concerns = memoByObject((travel: Travel) =>
  memoByObject((_stoppage: Stoppage) => new Map<Day | null, Concern | null>()),
)

/** What a stoppage means on one of its days, or as a whole. Null when the user's filters hide it. */
export function concernOf(stoppage: Stoppage, travel: Travel, day: Day | null = null): Concern | null {
  const byDay = concerns(travel)(stoppage)
  const key = stoppage.firstDay === stoppage.lastDay && day === stoppage.firstDay ? null : day
  if (!byDay.has(key)) byDay.set(key, readConcern(stoppage, travel, key))
  return byDay.get(key)!
}

/** A scheduled strike that stops something that the user travels on: one that turns the banner red. */
export const isYours = (concern: Concern | null): boolean =>
  concern !== null && concern.miss === null && isScheduled(concern.stoppage)

const rank = ({ stoppage, miss, isFollowed }: Concern) =>
  !isScheduled(stoppage) ? 4 : miss === 'delays' ? 2 : miss ? 3 : isFollowed ? 0 : 1

/** A day's visible stoppages: the user's own first, called-off ones last. */
export const concernsOn = (strikes: readonly Strike[], travel: Travel, day: Day, now: Instant): Concern[] =>
  stoppagesBetween(strikes, day, day, now)
    .flatMap((stoppage) => concernOf(stoppage, travel, day) ?? [])
    .sort((a, b) => rank(a) - rank(b))
