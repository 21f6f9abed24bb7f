// What a stoppage means for one user: whether it is visible, whether it is theirs, and why not.
import { operatorWithId } from '@/constants/operators'
import { intersects, sortedBy, unique } from '@/lib/lists'
import { memoByKey, memoByObject } from '@/lib/memo'
import { isSupport } from '@/lib/strikes/companyKeys'
import { namesRegion, provincesOfRegion } from '@/lib/strikes/area'
import { lanesOn } from '@/lib/strikes/laneDays'
import { lanesOf, type Lane } from '@/lib/strikes/lanes'
import { LOCAL_MODES, type Strike, type Target } from '@/lib/strikes/model'
import type { Day, Instant } from '@/lib/time/days'
import { exceptionsOf, impactsOn, isMuted, lanesWith, type Impact } from './impact'
import type { Travel } from './model'
import { withRealModes } from './networks'
import { isAtPortOf, isDownTheLine } from './reach'
import { ridesBetween, ridesOf, tripRide, type Ride } from './rides'
import { inLeadOrder, riderOf } from './serviceOrder'
import { isScheduled, noticesToJudge, stoppagesBetween, type Stoppage } from './stoppages'
import { tripsBetween } from './tripDays'

export const LEVELS = ['yours', 'nearby', 'elsewhere'] as const
export type Level = (typeof LEVELS)[number]

/** Why a visible strike is not the user's own. */
export type Miss =
  | 'delays'
  | 'limited'
  | 'notARide'
  | 'muted'
  | 'noTransport'
  | 'excluded'
  | 'otherTown'
  | 'otherRegion'
  | 'port'

export type Concern = {
  stoppage: Stoppage
  level: Level
  miss: Miss | null
  /** The user's services in it on all its days, the one that matters most first. With none of theirs, its own. */
  lanes: Lane[]
  exceptions: Target[]
  /** It stops a trip, a line or an operator of theirs. */
  isFollowed: boolean
  /** The rides that it stops, if it is the user's own. */
  rides?: Ride[]
}

export const lanesIn = (stoppage: Stoppage): Lane[] =>
  noticesToJudge(stoppage).flatMap((one) => withRealModes(lanesOf(one)))

const isInRegions = (strike: Strike, { regionCodes }: Travel) =>
  strike.scope === 'national' || regionCodes.some((code) => namesRegion(strike, code))

const passesFilters = (strike: Strike, travel: Travel) =>
  strike.sector === 'general' || (isInRegions(strike, travel) && intersects(strike.modes, travel.sectors))

const servesIslands = (strike: Strike, { sectors, regionCodes }: Travel) =>
  strike.sector === 'ferry' &&
  sectors.includes('ferry') &&
  regionCodes.flatMap(provincesOfRegion).some((code) => isAtPortOf(strike, code))

/** Local transport, trains and taxis. A local operator's boats are local transport. */
const isEveryday = ({ covers: { modes, companies } }: Lane) =>
  modes.some((mode) => mode !== 'flight' && mode !== 'ferry') ||
  companies.some(({ operatorId }) => operatorWithId(operatorId)?.modes.includes('bus'))

type Touched = { ride: Ride; impacts: Impact[] }

const impactsIn = (among: Touched[]) => among.flatMap(({ impacts }) => impacts)

/** With `only`, that ride is all that the user takes, and no other strike is visible. */
function readConcern(stoppage: Stoppage, travel: Travel, day: Day | null, only?: Ride): Concern | null {
  const { firstDay, lastDay } = stoppage
  const notices = noticesToJudge(stoppage)
  const strike = (lanes: Lane[]) => (day === null ? lanes : lanesOn(lanes, day)).length > 0
  const touched = (rides: Ride[]): Touched[] =>
    rides
      .map((ride) => ({ ride, impacts: impactsOn(notices, ride) }))
      .filter(({ impacts }) => impacts.length > 0)
  const lanesOfRides = (effect: Impact['effect'], among: Touched[]) =>
    unique([
      ...among.flatMap(({ ride, impacts }) =>
        ride.kind === 'type' ? [] : inLeadOrder(lanesWith(effect, impacts), ride),
      ),
      ...inLeadOrder(
        lanesWith(effect, impactsIn(among.filter(({ ride }) => ride.kind === 'type'))),
        riderOf(travel),
      ),
    ])

  const rides = touched(only ? [only] : ridesBetween(travel, day ?? firstDay, day ?? lastDay))
  const stoppedRides = rides.flatMap(({ ride, impacts }) => (strike(lanesWith('stops', impacts)) ? ride : []))
  const own = impactsIn(rides)
  const concern = (level: Level, miss: Miss | null, lanes: Lane[]): Concern => ({
    stoppage,
    level,
    miss,
    lanes,
    exceptions: exceptionsOf(own),
    isFollowed: stoppedRides.some(({ kind }) => kind !== 'type'),
    rides: stoppedRides,
  })
  const stopped = lanesOfRides('stops', rides)
  if (strike(stopped)) return concern('yours', null, stopped)
  // A strike far down a followed railway shows on that railway's card alone, unless a trip is made on it.
  const delayed = lanesOfRides(
    'delays',
    only
      ? rides
      : [
          ...touched(
            tripsBetween(travel, day ?? firstDay, day ?? lastDay).map((trip) => tripRide(trip, travel)),
          ),
          ...rides.filter(({ ride }) => !isDownTheLine(stoppage.notices[0], ride)),
        ],
  )
  if (strike(delayed)) return concern('nearby', 'delays', delayed)
  const whole = (level: Level, miss: Miss) =>
    concern(level, miss, inLeadOrder(lanesIn(stoppage), riderOf(travel)))
  if (strike(lanesWith('companyOnly', own))) return whole('nearby', 'limited')
  if (only) return null

  const isShown = notices.some((notice) => passesFilters(notice, travel))
  if (!isShown && !notices.some((notice) => servesIslands(notice, travel))) return null
  if (notices.every(({ modes }) => modes.length === 0)) return whole('elsewhere', 'noTransport')
  if (!strike(notices.flatMap(lanesOf))) return null
  if (!isShown) return whole('elsewhere', 'port')
  if (notices.every((notice) => isMuted(notice, travel.mutedCompanies))) return whole('elsewhere', 'muted')

  const around = touched(ridesOf(travel).around)
  const near = [...lanesOfRides('stops', around), ...lanesOfRides('delays', around)]
  const isNearby = (lane: Lane) =>
    (travel.regionCodes.length === 0 && intersects(lane.covers.modes, travel.sectors)) ||
    (isSupport(lane.strike) ? intersects(lane.covers.modes, LOCAL_MODES) : isEveryday(lane))
  if (strike(near)) return concern(strike(near.filter(isNearby)) ? 'nearby' : 'elsewhere', 'notARide', near)
  if (impactsIn(around).some(({ exceptions }) => exceptions.length > 0)) return whole('elsewhere', 'excluded')
  return whole('elsewhere', isInRegions(stoppage.notices[0], travel) ? 'otherTown' : 'otherRegion')
}

const concerns = memoByObject((travel: Travel) =>
  memoByObject((stoppage: Stoppage) => memoByKey((day: Day | null) => readConcern(stoppage, travel, day))),
)

/** What a stoppage means on one of its days, or as a whole. Null when the user's filters hide it. */
export const concernOf = (stoppage: Stoppage, travel: Travel, day: Day | null = null): Concern | null =>
  concerns(travel)(stoppage)(stoppage.firstDay === stoppage.lastDay && day === stoppage.firstDay ? null : day)

/** What a stoppage means for one line or operator, followed or not. */
export const concernOfRide = (stoppage: Stoppage, ride: Ride, travel: Travel): Concern | null =>
  readConcern(stoppage, travel, null, ride)

/** Whether a strike of a type that is not ticked is on in the user's regions. */
export const hidesStrike = (strikes: readonly Strike[], travel: Travel, day: Day, now: Instant): boolean =>
  stoppagesBetween(strikes, day, day, now).some(
    (one) => isScheduled(one) && isInRegions(one.notices[0], travel) && !concernOf(one, travel),
  )

/** A scheduled strike that stops a ride: one that turns the banner red. */
export const isYours = (concern: Concern | null): boolean =>
  concern?.level === 'yours' && isScheduled(concern.stoppage)

/** A day's visible stoppages: the user's own first, called-off ones last. */
export const concernsOn = (strikes: readonly Strike[], travel: Travel, day: Day, now: Instant): Concern[] =>
  sortedBy(
    stoppagesBetween(strikes, day, day, now).flatMap((stoppage) => concernOf(stoppage, travel, day) ?? []),
    ({ stoppage, level, miss, isFollowed }) => [
      Number(!isScheduled(stoppage)),
      LEVELS.indexOf(level),
      isFollowed || miss === 'delays' || miss === 'limited' ? 0 : miss === 'notARide' ? 1 : 2,
      Number(stoppage.notices[0].indirect),
      Number(level === 'elsewhere' || stoppage.notices[0].sector !== 'general'),
    ],
  )
