// The one rule: what a notice means for one ride, service by service.
import { common, indexBy, intersects, unique } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { holdsProvince } from '@/lib/strikes/area'
import { isSupport, companyKey, nameKey } from '@/lib/strikes/companyKeys'
import { operatorLanes, withModes, type Lane } from '@/lib/strikes/lanes'
import { LOCAL_MODES, MODES, type Mode, type Strike, type Target } from '@/lib/strikes/model'
import { frees, madeByAll, touches } from './freed'
import type { Ride, Spot } from './rides'
import { withRealModes } from './networks'
import { lanesAt, lanesFor } from './ownLanes'
import {
  hasGroundStaff,
  isDownTheLine,
  isIntercityBusIn,
  mayDelayAllFlights,
  mayDelayTrain,
  namesCompany,
  reachOn,
  reachesCompany,
  regionsInReach,
} from './reach'

export type Impact = {
  /** `companyOnly` is a strike at another part of a line's company, such as a bus depot. */
  effect: 'stops' | 'delays' | 'companyOnly' | 'none'
  /** The ride's own services in the notice. */
  lanes: Lane[]
  /** The exclusions that free some of the ride, or all of it. */
  exceptions: Target[]
}

const NO_IMPACT: Impact = { effect: 'none', lanes: [], exceptions: [] }

type Hit = { lane: Lane; mode: Mode; spot: Spot | null }

function isExcluded(strike: Strike, ride: Ride, { lane, mode, spot }: Hit): boolean {
  if (strike.exclusions.length === 0) return false
  const isFreed = (at: Spot | null) =>
    strike.exclusions.some((exclusion) => frees(exclusion, ride, lane.covers, mode, at))
  // An airline or air traffic control spares the flights to and from an airport, whatever their other end.
  const ends = strike.sectorWide || isSupport(strike) ? [] : (ride.ends ?? [])
  return isFreed(spot) || ends.some((end) => end.every(isFreed))
}

/**
 * Where a strike meets a ride, less its exclusions. Null if it meets it nowhere.
 * With `anywhereIn`, it meets those modes whatever the place, and no others.
 */
function hitsOn(strike: Strike, ride: Ride, anywhereIn?: readonly Mode[]): Hit[] | null {
  const all = lanesFor(strike, ride)
  const spots = ride.spots.length > 0 ? ride.spots : [null]
  let hits: Hit[] | null = null
  const modes = unique(all.flatMap(({ covers }) => covers.modes))
  for (const mode of ride.kind === 'operator' ? modes : common(ride.modes, modes)) {
    const lanes = all.filter(({ covers }) => covers.modes.includes(mode))
    const reaches = anywhereIn ? () => anywhereIn.includes(mode) : reachOn(strike, ride, mode)
    let unhit = lanes
    let isMet = false
    const meet = (spot: Spot | null, here: Lane[]) =>
      here.forEach((lane) => {
        const hit = { lane, mode, spot }
        isMet = true
        hits ??= []
        if (isExcluded(strike, ride, hit)) return
        hits.push(hit)
        if (ride.kind !== 'operator') unhit = unhit.filter((other) => other !== lane)
      })
    // Once every lane is hit, more places add nothing.
    const reached = spots.filter((spot) => {
      if (unhit.length === 0 || !reaches(spot)) return false
      meet(spot, lanesAt(lanes, ride, mode, spot))
      return true
    })
    // The notice says that it is here, so where no service seems to be, the app cannot tell which one is.
    if (
      isMet ||
      ride.line ||
      strike.sectorWide ||
      strike.services.some(({ regionCodes }) => regionCodes.length > 0)
    )
      continue
    for (const spot of reached)
      if (!spot || (!ride.operator && holdsProvince(strike, spot.provinceCode)))
        meet(spot, lanesAt(lanes, ride, mode, null))
  }
  return hits
}

/** Each lane once, with the modes for which it was hit. A followed operator's lanes in the user's towns stand for it. */
function lanesHit(all: Hit[], { kind, homes }: Ride): Lane[] {
  const atHome =
    kind === 'operator' ? all.filter(({ spot }) => spot && homes.includes(spot.provinceCode)) : []
  const hits = atHome.length > 0 ? atHome : all
  return unique(hits.map(({ lane }) => lane)).map((lane) =>
    withModes(
      lane,
      lane.covers.modes.filter((mode) => hits.some((hit) => hit.lane === lane && hit.mode === mode)),
    ),
  )
}

/** As the spec says, a line shows its company's status, unless the notice excludes the line. */
function companyImpact(strike: Strike, ride: Ride, exceptions: Target[]): Impact {
  const { line, operator, modes, spots } = ride
  const [service] = strike.services
  const excludesMetro = strike.exclusionText !== null && !intersects(strike.modes, modes)
  const counts =
    line &&
    operator &&
    service &&
    !line.railway &&
    !excludesMetro &&
    exceptions.length === 0 &&
    namesCompany(strike, ride) &&
    intersects(strike.modes, LOCAL_MODES) &&
    reachOn(strike, ride, 'metro')(spots[0]!)
  if (!counts) return { ...NO_IMPACT, exceptions }
  const lanes = operatorLanes(strike, { ...service, lineIds: [line.id], network: null }, modes, operator)
  // A record in the spec's own shape has one sector, and stands for all of its company.
  return { effect: strike.noticeText === '' ? 'stops' : 'companyOnly', lanes: lanes.slice(0, 1), exceptions }
}

/** What may delay a ride without stopping it: track staff or a control centre far away, ground staff, intercity buses. */
function sideHits(strike: Strike, ride: Ride): Hit[] | null {
  if (isDownTheLine(strike, ride) || mayDelayTrain(strike, ride))
    return hitsOn(strike, { ...ride, spots: [] }, MODES)
  if (isIntercityBusIn(strike, ride)) return hitsOn(strike, { ...ride, spots: [] }, ['bus'])
  if (ride.kind !== 'trip' || ride.modes[0] !== 'flight') return null
  if (mayDelayAllFlights(strike)) return hitsOn(strike, ride, MODES)
  return hasGroundStaff(strike) ? hitsOn(strike, { ...ride, operator: undefined, company: undefined }) : null
}

export function isMuted({ sectorWide, companies }: Strike, names: string[] = []): boolean {
  if (names.length === 0 || sectorWide || companies.length === 0) return false
  const muted = names.map(nameKey)
  return companies.every((company) => intersects([companyKey(company), nameKey(company.name)], muted))
}

function readImpact(strike: Strike, ride: Ride): Impact {
  if ((isSupport(strike) || (!strike.sectorWide && !ride.operator)) && !intersects(strike.modes, ride.modes))
    return NO_IMPACT
  if (isMuted(strike, ride.muted)) return NO_IMPACT
  const isAboutIt = reachesCompany(strike, ride)
  if (ride.line && !isAboutIt) return NO_IMPACT
  const reached = isAboutIt && !isDownTheLine(strike, ride) ? hitsOn(strike, ride) : null
  const hits = reached ?? sideHits(strike, ride)
  if (!hits && !ride.line) return NO_IMPACT
  const exceptions = strike.exclusions.filter((one) => touches(one, ride))
  const lanes = withRealModes(lanesHit(hits ?? [], ride), ride.spots)
  if (lanes.length === 0) return companyImpact(strike, ride, exceptions)
  return { effect: strike.indirect || !reached ? 'delays' : 'stops', lanes, exceptions }
}

function worstImpact(strike: Strike, ride: Ride): Impact {
  const own = readImpact(strike, ride)
  if (!ride.alternatives?.length) return own
  const all = [own, ...ride.alternatives.map((other) => impactOn(strike, other))]
  const worst = all.find(({ effect }) => effect === 'stops') ?? all.find(({ effect }) => effect === 'delays')
  return worst ? { ...worst, lanes: lanesWith(worst.effect, all) } : own
}

const impacts = memoByObject((ride: Ride) => memoByObject((strike: Strike) => worstImpact(strike, ride)))

export const impactOn = (strike: Strike, ride: Ride): Impact => impacts(ride)(strike)

const byRegion = memoByObject((notices: readonly Strike[]) => indexBy(notices, regionsInReach))

/** Those of some notices that are worth judging for a ride. */
export const noticesNear = (notices: readonly Strike[], { regionCode }: Ride): readonly Strike[] =>
  regionCode ? (byRegion(notices).get(regionCode) ?? []) : notices

/** The impacts of those of some notices that mean anything for a ride. */
export function impactsOn(notices: readonly Strike[], ride: Ride): Impact[] {
  const near = noticesNear(notices, ride)
  return near.length === 0 ? [] : near.map(impacts(ride)).filter((impact) => impact !== NO_IMPACT)
}

/** The exceptions that hold across some impacts. */
export const exceptionsOf = (all: Impact[]): Target[] =>
  madeByAll(
    all.flatMap(({ exceptions }) => exceptions),
    all.flatMap(({ lanes: [lane] }) => lane?.strike ?? []),
  )

/** Each lane once: every region of the user's meets a national strike's lanes again. */
export const lanesWith = (effect: Impact['effect'], all: Impact[]): Lane[] =>
  unique(all.flatMap((impact) => (impact.effect === effect ? impact.lanes : [])))
