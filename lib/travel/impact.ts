// The one rule: what a notice means for one interest, service by service.
import { operatorsWithIds, type Operator } from '@/constants/operators'
import { common, intersects, unique } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { holdsProvince } from '@/lib/strikes/area'
import { lanesOf, narrowed, operatorLanes, type Lane } from '@/lib/strikes/lanes'
import { LOCAL_MODES, type Mode, type Service, type Strike, type Target } from '@/lib/strikes/model'
import { holdsServices, narrowness } from '@/lib/strikes/services'
import { frees, holdsSpot, localOperatorsIn, madeByAll, touches } from './exclusions'
import { servedProvinces, type Interest, type Spot } from './interests'
import { hasGroundStaff, mayDelayAllFlights, namesCompany, reachesCompany, reachesSpot } from './reach'

export type Impact = {
  /** `companyOnly` is a strike at another part of a line's company, such as a bus depot. */
  effect: 'stops' | 'delays' | 'companyOnly' | 'none'
  /** The interest's own services in the notice. */
  lanes: Lane[]
  /** The exclusions that free some of the interest, or all of it. */
  exceptions: Target[]
}

const NO_IMPACT: Impact = { effect: 'none', lanes: [], exceptions: [] }

/** A local operator's railway or boats belong to local transport, and so strike with the buses. */
function modesStruck(strike: Strike, service: Service, operator: Operator, wanted: Mode[]): Mode[] {
  const isLocal = !operator.mainline && intersects(operator.modes, LOCAL_MODES)
  const joinsBuses = strike.sectorWide && isLocal && service.modes.includes('bus') && service.network === null
  return wanted.filter(
    (mode) =>
      service.modes.includes(mode) ||
      (joinsBuses && !LOCAL_MODES.includes(mode) && !strike.modes.includes(mode)),
  )
}

function lanesOfOperator(strike: Strike, operator: Operator, wanted: Mode[]): Lane[] {
  return strike.services.flatMap((service) => {
    const named = operatorsWithIds(service.operatorIds)
    const isOwn = named.length === 0 || named.some((one) => one === operator || one.role)
    return isOwn
      ? operatorLanes(strike, service, modesStruck(strike, service, operator, wanted), operator)
      : []
  })
}

/** A sector's strike names no operator, but those of the user's towns take part with their usual windows. */
function townLanes(strike: Strike, { kind, homes, modes, longDistance }: Interest): Lane[] {
  if (!strike.sectorWide || strike.indirect || longDistance) return []
  const operators = unique(homes.flatMap(localOperatorsIn))
  return operators.flatMap((operator) => {
    const goesAllTheWay = kind === 'trip' && homes.every((code) => servedProvinces(operator).includes(code))
    const own = common(modes, operator.modes).filter((mode) => mode !== 'train' || goesAllTheWay)
    return lanesOfOperator(strike, operator, own)
  })
}

function candidates(strike: Strike, interest: Interest): Lane[] {
  const { kind, operator, line, modes, longDistance } = interest
  if (!operator || strike.indirect) {
    const lanes = [...townLanes(strike, interest), ...lanesOf(strike)]
    return longDistance ? lanes.map(withoutWindows) : lanes
  }
  // Its own notice can give an operator a mode that the table lacks.
  const isAlone = kind === 'operator' && strike.companies.length === 1 && namesCompany(strike, interest)
  const lanes = lanesOfOperator(strike, operator, isAlone ? strike.modes : modes)
  if (!line) return longDistance ? lanes.map(withoutWindows) : lanes
  return lanes
    .filter(({ covers }) => covers.lineIds.length === 0 || covers.lineIds.includes(line.id))
    .map((lane) => narrowed(lane, { lineIds: [line.id] }))
}

/** Long-distance trains have lists of guaranteed services instead. */
const withoutWindows = (lane: Lane): Lane =>
  lane.usual ? { ...lane, usual: { ...lane.usual, hours: [], holidayHours: undefined } } : lane

function runsAt({ covers }: Lane, spot: Spot | null): boolean {
  if (!spot) return true
  const operators = operatorsWithIds(covers.companies.map(({ operatorId }) => operatorId ?? ''))
  const isElsewhere = (operator: Operator) =>
    operator.provinceCodes && !operator.mainline && !operator.provinceCodes.includes(spot.provinceCode)
  const isOtherAirport = spot.airportCode && covers.airportCodes?.includes(spot.airportCode) === false
  const isOtherOperator =
    operators.length === covers.companies.length && operators.length > 0 && operators.every(isElsewhere)
  return holdsProvince(covers, spot.provinceCode) && !isOtherAirport && !isOtherOperator
}

/** A line takes the metro's own hours, else its operator's or its city's, else the urban ones, else the general ones. */
const closenessToLine = ({ service, usual }: Lane) =>
  (service.lineIds.length > 0 ? 64 : 0) +
  (service.modes.length === 1 ? 32 : 0) +
  (service.operatorIds.length > 0 ? 16 : 0) +
  (service.regionCodes.length > 0 ? 8 : 0) +
  (service.network === 'urban' ? 4 : 0) +
  (service.label === null ? 2 : 0) +
  (usual ? 1 : 0)

function overrules(lane: Lane, wider: Lane, mode: Mode, spot: Spot | null): boolean {
  if (narrowness(lane) <= narrowness(wider) || !holdsSpot(lane.covers, spot)) return false
  // A town's own operators stand for its buses, trams and metro.
  const standsForTown =
    lane.service === wider.service && wider.covers.companies.length === 0 && LOCAL_MODES.includes(mode)
  return standsForTown || holdsServices(lane.covers, wider.covers, mode)
}

/** The lanes that give the hours of one mode at one spot. */
function lanesAt(lanes: Lane[], interest: Interest, mode: Mode, spot: Spot | null): Lane[] {
  const ofMode = lanes.filter(({ covers }) => covers.modes.includes(mode))
  const here = ofMode.filter((lane) => runsAt(lane, spot))
  if (interest.line) return here.sort((a, b) => closenessToLine(b) - closenessToLine(a)).slice(0, 1)
  return here.filter((lane) => !here.some((other) => overrules(other, lane, mode, spot)))
}

type Hit = { lane: Lane; mode: Mode; spot: Spot | null }

function hitsOn(strike: Strike, interest: Interest, reaches: typeof reachesSpot): Hit[] {
  const lanes = candidates(strike, interest)
  const modes = unique(lanes.flatMap(({ covers }) => covers.modes))
  const spots = interest.spots.length > 0 ? interest.spots : [null]
  return (interest.kind === 'operator' ? modes : common(interest.modes, modes)).flatMap((mode) => {
    const reached = spots.filter((spot) => reaches(strike, interest, mode, spot))
    const hits = reached.flatMap((spot) =>
      lanesAt(lanes, interest, mode, spot).map((lane) => ({ lane, mode, spot })),
    )
    // The notice says that it is here, so where no service seems to be, the app cannot tell which one is.
    const isUnplaced =
      hits.length === 0 &&
      !interest.line &&
      !strike.services.some(({ regionCodes }) => regionCodes.length > 0)
    const isCalledHere = (spot: Spot | null) =>
      !spot || (!interest.operator && holdsProvince(strike, spot.provinceCode))
    return isUnplaced
      ? reached
          .filter(isCalledHere)
          .flatMap((spot) => lanesAt(lanes, interest, mode, null).map((lane) => ({ lane, mode, spot })))
      : hits
  })
}

function notExcluded(strike: Strike, interest: Interest, hits: Hit[]): Hit[] {
  if (strike.exclusions.length === 0) return hits
  const isFreed = ({ lane, mode }: Hit, spot: Spot | null) =>
    strike.exclusions.some((exclusion) => frees(exclusion, interest, lane.covers, mode, spot))
  // An airline or air traffic control spares the flights to and from an airport, whatever their other end.
  const isFlight =
    interest.kind === 'trip' && interest.modes[0] === 'flight' && !strike.sectorWide && !strike.indirect
  const ends = (isFlight ? interest.homes : []).map((code) =>
    interest.spots.filter((spot) => spot.provinceCode === code),
  )
  const sparesAnEnd = (hit: Hit) =>
    ends.some((end) => end.length > 0 && end.every((spot) => isFreed(hit, spot)))
  return hits.filter((hit) => !isFreed(hit, hit.spot) && !sparesAnEnd(hit))
}

/** Each lane once, with the modes for which it was hit. A followed operator's lanes in the user's towns stand for it. */
function lanesHit(all: Hit[], { kind, homes }: Interest): Lane[] {
  const atHome =
    kind === 'operator' ? all.filter(({ spot }) => spot && homes.includes(spot.provinceCode)) : []
  const hits = atHome.length > 0 ? atHome : all
  return unique(hits.map(({ lane }) => lane)).map((lane) => {
    const modes = lane.covers.modes.filter((mode) =>
      hits.some((hit) => hit.lane === lane && hit.mode === mode),
    )
    return modes.length === lane.covers.modes.length ? lane : narrowed(lane, { modes })
  })
}

/** As the spec says, a line shows its company's status, unless the notice excludes the line. */
function companyImpact(strike: Strike, interest: Interest, exceptions: Target[]): Impact {
  const { line, operator, modes, spots } = interest
  const [service] = strike.services
  const excludesMetro = strike.exclusionText !== null && !intersects(strike.modes, modes)
  const counts =
    line &&
    operator &&
    service &&
    !line.railway &&
    !excludesMetro &&
    exceptions.length === 0 &&
    namesCompany(strike, interest) &&
    intersects(strike.modes, LOCAL_MODES) &&
    reachesSpot(strike, interest, 'metro', spots[0]!)
  if (!counts) return { ...NO_IMPACT, exceptions }
  const lanes = operatorLanes(strike, { ...service, lineIds: [line.id], network: null }, modes, operator)
  // A record in the spec's own shape has one sector, and stands for all of its company.
  return { effect: strike.noticeText === '' ? 'stops' : 'companyOnly', lanes: lanes.slice(0, 1), exceptions }
}

/** What reaches a flight that a strike does not stop: a control centre far away, or ground staff beside another airline. */
function sideHits(strike: Strike, interest: Interest): Hit[] {
  if (interest.kind !== 'trip' || interest.modes[0] !== 'flight') return []
  if (mayDelayAllFlights(strike)) return hitsOn(strike, interest, () => true)
  return hasGroundStaff(strike)
    ? hitsOn(strike, { ...interest, operator: undefined, company: undefined }, reachesSpot)
    : []
}

function readImpact(strike: Strike, interest: Interest): Impact {
  if (!strike.sectorWide && !interest.operator && !intersects(strike.modes, interest.modes)) return NO_IMPACT
  const reached = reachesCompany(strike, interest) ? hitsOn(strike, interest, reachesSpot) : []
  const hits = reached.length > 0 ? reached : sideHits(strike, interest)
  const exceptions =
    hits.length > 0 || interest.line ? strike.exclusions.filter((one) => touches(one, interest)) : []
  const lanes = lanesHit(notExcluded(strike, interest, hits), interest)
  if (lanes.length === 0) return companyImpact(strike, interest, exceptions)
  return { effect: strike.indirect || reached.length === 0 ? 'delays' : 'stops', lanes, exceptions }
}

const impacts = memoByObject((interest: Interest) =>
  memoByObject((strike: Strike) => readImpact(strike, interest)),
)

export const impactOn = (strike: Strike, interest: Interest): Impact => impacts(interest)(strike)

/** The exceptions that hold across some impacts. */
export const exceptionsOf = (all: Impact[]): Target[] =>
  madeByAll(
    all.flatMap(({ exceptions }) => exceptions),
    all.flatMap(({ lanes: [lane] }) => lane?.strike ?? []),
  )
