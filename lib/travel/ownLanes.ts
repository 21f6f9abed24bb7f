// Which of a notice's hours are those of a ride.
import { operatorsWithIds, operatorWithId, type Operator } from '@/constants/operators'
import { FUNICULAR_ONLY } from '@/constants/cityNetworks'
import { isMainCity } from '@/constants/knownTowns'
import { WITHOUT_WINDOWS } from '@/constants/serviceKinds'
import { common, intersects, toggled, unique } from '@/lib/lists'
import { holdsProvince } from '@/lib/strikes/area'
import { isSupport, type Company } from '@/lib/strikes/companyKeys'
import { lanesOf, narrowed, operatorLanes, withModes, type Lane } from '@/lib/strikes/lanes'
import { LOCAL_MODES, type Mode, type Service, type Strike } from '@/lib/strikes/model'
import { holdsServices, narrowness } from '@/lib/strikes/services'
import { hasLocalBoats, hasSeaBoats, runsLocalBoats } from './boats'
import { holdsSpot, localOperatorsIn } from './freed'
import { servedProvinces, type Ride, type Spot } from './rides'
import { existsIn, sailsLagoon, withRealModes } from './networks'
import { namesCompany } from './reach'

/** Boats on lakes and the lagoon strike with local transport, and not with the ships. */
const stopsLocalBoats = ({ sector }: Strike, { modes, network }: Service) =>
  (modes.includes('bus') && network !== 'funicular') ||
  (modes.includes('ferry') && sector !== 'ferry' && sector !== 'general')

/** A local operator's railway or boats belong to local transport, and so strike with the buses. */
function modesStruck(strike: Strike, service: Service, operator: Operator, wanted: Mode[]): Mode[] {
  const isLocal = !operator.mainline && intersects(operator.modes, LOCAL_MODES)
  const joinsBuses = strike.sectorWide && isLocal && service.modes.includes('bus') && service.network === null
  return wanted.filter((mode) =>
    mode === 'ferry' && strike.sectorWide && runsLocalBoats(operator)
      ? stopsLocalBoats(strike, service)
      : service.modes.includes(mode) ||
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
function townLanes(strike: Strike, { kind, homes, spots, modes, longDistance }: Ride): Lane[] {
  if (!strike.sectorWide || isSupport(strike) || longDistance) return []
  // Where a general strike spares the national railway, only a trip to a smaller town may need a local one.
  const isSpared = strike.sector === 'general' && !strike.modes.includes('train') && spots.every(isMainCity)
  const operators = unique(homes.flatMap(localOperatorsIn))
  return operators.flatMap((operator) => {
    const goesAllTheWay = kind === 'trip' && homes.every((code) => servedProvinces(operator).includes(code))
    const own = common(modes, operator.modes).filter(
      (mode) => mode !== 'train' || (goesAllTheWay && !isSpared),
    )
    return lanesOfOperator(strike, operator, own)
  })
}

/** A notice's own lanes. A sector's stop the boats of some waters only. */
function noticeLanes(strike: Strike, { sailing }: Ride): Lane[] {
  const lanes = strike.namesOtherCompany ? withRealModes(lanesOf(strike)) : lanesOf(strike)
  if (!sailing || !strike.sectorWide) return lanes
  return lanes.map((lane) => {
    const { modes } = lane.covers
    const stopsBoats =
      (hasSeaBoats(sailing) && modes.includes('ferry')) ||
      (hasLocalBoats(sailing) && intersects(modes, ['bus', 'ferry']) && stopsLocalBoats(strike, lane.service))
    return stopsBoats === modes.includes('ferry') ? lane : withModes(lane, toggled(modes, 'ferry'))
  })
}

/** The lanes of a notice that a ride can be on, under its own operator's windows. */
export function lanesFor(strike: Strike, ride: Ride): Lane[] {
  const { kind, operator, line, modes, longDistance } = ride
  if (!operator || isSupport(strike)) {
    const lanes = [...townLanes(strike, ride), ...noticeLanes(strike, ride)]
    return longDistance ? lanes.map(withoutWindows) : lanes
  }
  // Its own notice can give an operator a mode that the table lacks.
  const isAlone = kind === 'operator' && strike.companies.length === 1 && namesCompany(strike, ride)
  const lanes = lanesOfOperator(strike, operator, isAlone ? strike.modes : modes)
  if (WITHOUT_WINDOWS.test(ride.company ?? '')) return lanes.map((lane) => ({ ...lane, usual: null }))
  if (!line) return longDistance ? lanes.map(withoutWindows) : lanes
  return lanes
    .filter(({ covers }) => covers.lineIds.length === 0 || covers.lineIds.includes(line.id))
    .map((lane) => narrowed(lane, { lineIds: [line.id] }))
}

/** Long-distance trains have lists of guaranteed services instead. */
const withoutWindows = (lane: Lane): Lane =>
  lane.usual ? { ...lane, usual: { ...lane.usual, hours: [], holidayHours: undefined } } : lane

function runsAt({ covers }: Lane, ride: Ride, spot: Spot | null): boolean {
  if (!spot) return true
  const isElsewhere = ({ operatorId }: Company) => {
    const operator = operatorWithId(operatorId)
    return (
      operator?.provinceCodes && !operator.mainline && !operator.provinceCodes.includes(spot.provinceCode)
    )
  }
  const isOtherAirport = spot.airportCode && covers.airportCodes?.includes(spot.airportCode) === false
  const isOtherOperator = !ride.operator && covers.companies.length > 0 && covers.companies.every(isElsewhere)
  return !isOtherAirport && !isOtherOperator && holdsProvince(covers, spot.provinceCode)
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

function overrules(lane: Lane, wider: Lane, { sailing }: Ride, mode: Mode, spot: Spot | null): boolean {
  // A company's hours do not overrule those for one of its places or networks.
  const isWider =
    (wider.service.regionCodes.length > 0 && lane.service.regionCodes.length === 0) ||
    (wider.service.network && !lane.service.network)
  if (isWider || narrowness(lane) <= narrowness(wider) || !holdsSpot(lane.covers, spot)) return false
  // The table's operators stand for a main city's buses, trams, metro and vaporetti. A smaller town may have others.
  const standsForTown =
    spot !== null &&
    isMainCity(spot) &&
    lane.service === wider.service &&
    wider.covers.companies.length === 0 &&
    (LOCAL_MODES.includes(mode) || (sailsLagoon(lane.covers) && !sailing?.seaRegionCodes.length))
  return standsForTown || holdsServices(lane.covers, wider.covers, mode)
}

/** Where an operator runs only a funicular, its own hours count, or else the company's without their usual windows. */
function asFunicular(lanes: Lane[], operatorId: string | undefined, mode: Mode): Lane[] {
  const isFunicular = ({ covers }: Lane) => covers.network === 'funicular'
  return lanes.flatMap((lane) => {
    if (isFunicular(lane) || !lane.covers.companies.some((one) => one.operatorId === operatorId)) return lane
    return mode !== 'bus' || lanes.some(isFunicular)
      ? []
      : narrowed({ ...lane, usual: null }, { network: 'funicular' })
  })
}

/** Those of one mode's lanes that give its hours at one spot. */
export function lanesAt(lanes: Lane[], ride: Ride, mode: Mode, spot: Spot | null): Lane[] {
  // A sector's strike stops no trams or metro in a town that has none.
  const lacksMode = ride.kind === 'type' && spot?.name && !existsIn(mode, [spot])
  const here = lanes.filter(
    (lane) => runsAt(lane, ride, spot) && !(lacksMode && lane.covers.companies.length === 0),
  )
  if (ride.line) return here.sort((a, b) => closenessToLine(b) - closenessToLine(a)).slice(0, 1)
  const kept = here.filter(
    (lane) => !here.some((other) => other !== lane && overrules(other, lane, ride, mode, spot)),
  )
  return spot?.name ? asFunicular(kept, FUNICULAR_ONLY[spot.provinceCode], mode) : kept
}
