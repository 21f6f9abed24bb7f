// How far a strike reaches: to which companies, and to which places.
import { AIRPORTS, CONTROL_CENTRE_PROVINCES, type Airport } from '@/constants/airports'
import { ISLANDS, ISLAND_REGIONS } from '@/constants/islands'
import { operatorsWithIds, type Operator } from '@/constants/operators'
import { RAIL_HUB_PROVINCES } from '@/constants/operators/railways'
import { REGION_CODES } from '@/constants/regions'
import { intersects, unique } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { holdsProvince, namesRegion, regionOf } from '@/lib/strikes/area'
import { isSupport, nameKey } from '@/lib/strikes/companyKeys'
import type { Mode, Strike } from '@/lib/strikes/model'
import { hasSeaBoats, localWatersOf, namesLocalWater, strikesOn, type Sailing } from './boats'
import { isOtherTown } from './localFirms'
import { servedProvinces, type Ride, type Spot } from './rides'

const namedOperators = memoByObject((strike: Strike): Operator[] =>
  operatorsWithIds([
    ...strike.companies.flatMap(({ operatorId }) => operatorId ?? []),
    ...strike.operatorIds,
    ...strike.services.flatMap(({ operatorIds }) => operatorIds),
  ]),
)

const hasRole = (strike: Strike, role: Operator['role']) =>
  namedOperators(strike).some((one) => one.role === role)

/** A firm that the table lacks, or knows no area of, may run far from where its notice is filed. */
function namesAsTyped(strike: Strike, typed: string): boolean {
  const key = nameKey(typed)
  const isCalledSo = (name: string) =>
    name.split(' ').some((_, at, words) => nameKey(words.slice(0, at + 1).join(' ')) === key)
  return strike.companies.some(({ operatorId, name }) => operatorId === null && isCalledSo(name))
}

export function namesCompany(strike: Strike, { operator, company }: Ride): boolean {
  if (isSupport(strike) || strike.sectorWide) return false
  if (operator && namedOperators(strike).includes(operator)) return true
  // A notice may name a service as a firm of its own. A local operator's initials are other firms' too.
  const typed = operator?.coaches
    ? (company ?? operator.name)
    : !operator || company?.includes(' ')
      ? company
      : undefined
  return typed !== undefined && namesAsTyped(strike, typed)
}

const stopsTrackOf = (strike: Strike, railway: Operator) =>
  namedOperators(strike).some(
    ({ role, trackOf }) => role === 'track' && (trackOf?.includes(railway.id) ?? railway.mainline),
  )

/** Whether a strike is about the company of a ride. With none given, every company's strike counts. */
export function reachesCompany(strike: Strike, ride: Ride): boolean {
  const { kind, operator, longDistance, isRegional } = ride
  if (longDistance && !strike.mainline) return false
  // Italo runs no regional trains.
  if (!operator) return !(isRegional && namesOnlyKnown(strike) && strike.operatorIds.join() === 'italo')
  // Support firms work for whoever uses their airport, port or station.
  if (isSupport(strike))
    return kind !== 'line' && (operator.mainline || ride.modes[0] === 'flight' || ride.modes[0] === 'ferry')
  if (strike.sectorWide) return !operator?.mainline || strike.mainline
  return namesCompany(strike, ride) || hasRole(strike, 'airControl') || stopsTrackOf(strike, operator)
}

const isNationwide = (strike: Strike) => strike.scope === 'national' || strike.unplaced

/** The airports at which a strike is called. "FIUMICINO" is not Ciampino, but "ROMA" may be either. */
export const airportsOf = memoByObject((strike: Strike): Airport[] => {
  const firms = namedOperators(strike)
  const isGround = isSupport(strike) || firms.some(({ role }) => role)
  const inArea = AIRPORTS.filter(
    ({ provinceCode, filedUnder = [], cityProvinceCode }) =>
      isNationwide(strike) ||
      holdsProvince(strike, provinceCode) ||
      filedUnder.some(
        (code) => strike.provinceCodes.includes(code) && (!isGround || code === cityProvinceCode),
      ),
  )
  const places = strike.scope === 'local' ? strike.placeNames.map(nameKey) : []
  const byName = inArea.filter(({ names }) => intersects(names.map(nameKey), places))
  const byFirm = inArea.filter(({ code }) => firms.some(({ airportCodes }) => airportCodes?.includes(code)))
  // A firm's own airport counts too where the notice is filed under its neighbour.
  if (byName.length > 0 && byName.length >= places.length)
    return intersects(byName, byFirm) ? byName : [...byName, ...byFirm]
  const knowsFirms =
    !strike.sectorWide &&
    firms.length >= strike.companies.length &&
    firms.every(({ airportCodes }) => airportCodes)
  return knowsFirms && byFirm.length > 0 ? byFirm : inArea
})

/** A notice under an operator's head office reaches all that it serves, unless it is for single municipalities. */
const reachesFromHeadOffice = (strike: Strike, provinceCode: string) =>
  strike.scope !== 'local' &&
  namedOperators(strike).some(
    (one) => !one.byDistrict && !one.role && servedProvinces(one).includes(provinceCode),
  )

/** A strike at a port stops the ferries of its islands. */
export const isAtPortOf = (strike: Strike, provinceCode: string): boolean =>
  strike.sector === 'ferry' &&
  ISLANDS.some(
    ({ provinceCodes, portProvinceCodes }) =>
      provinceCodes.includes(provinceCode) && portProvinceCodes.some((code) => holdsProvince(strike, code)),
  )

const namesOnlyKnown = (strike: Strike) =>
  !strike.namesOtherCompany && !strike.sectorWide && strike.operatorIds.length > 0

function reachesProvince(strike: Strike, mode: Mode, provinceCode: string): boolean {
  if (isNationwide(strike)) {
    const areas =
      mode !== 'ferry' && namesOnlyKnown(strike) ? namedOperators(strike).map(servedProvinces) : [[]]
    return areas.some((served) => served.length === 0 || served.includes(provinceCode))
  }
  if (holdsProvince(strike, provinceCode) || reachesFromHeadOffice(strike, provinceCode)) return true
  // Trains go by region, but for those of a local operator whose lines are known.
  if (mode === 'train')
    return (strike.mainline || !namesOnlyKnown(strike)) && namesRegion(strike, regionOf(provinceCode))
  return mode === 'ferry' && !namesOnlyKnown(strike) && isAtPortOf(strike, provinceCode)
}

/** A boat company counts where it sails. Undefined where only the notice's area can tell. */
function reachesWaters(strike: Strike, { kind, operator }: Ride, sailing: Sailing): boolean | undefined {
  const firms = isSupport(strike) ? [] : namedOperators(strike).filter((one) => one === (operator ?? one))
  // A whole type's seagoing ships go by region, as the filters do.
  const own = kind === 'type' ? { ...sailing, seaRegionCodes: [] } : sailing
  if (firms.some((firm) => strikesOn(strike, firm, own))) return true
  if (firms.some((firm) => strikesOn(strike, firm, sailing))) return undefined
  if (namesOnlyKnown(strike) && firms.length > 0 && firms.every(({ waters }) => waters)) return false
  const crossesLake = !isNationwide(strike) && !isSupport(strike) && !(strike.sectorWide && kind === 'type')
  if (crossesLake && intersects(localWatersOf(strike), sailing.crossings)) return true
  const isAtSea = strike.sector === 'ferry' && (isSupport(strike) || !namesLocalWater(strike))
  return isAtSea && strike.scope === 'national' && !hasSeaBoats(sailing) ? false : undefined
}

/** An intercity firm's notice is filed under one province, and its buses leave that. */
const reachesBetweenTowns = (strike: Strike, { kind, operator, homes }: Ride, provinceCode: string) =>
  kind === 'trip' &&
  (operator !== undefined || homes.length > 1) &&
  namesRegion(strike, regionOf(provinceCode)) &&
  namedOperators(strike).some((one) => one.intercity && servedProvinces(one).includes(provinceCode))

function reachesByArea(strike: Strike, ride: Ride, mode: Mode, spot: Spot, isNamed: boolean): boolean {
  const { provinceCode, airportCode } = spot
  if (!isNamed && !ride.isAround && isOtherTown(strike, spot)) return false
  if (ride.kind === 'type') {
    // Only local transport is limited to the user's towns, and only once they have said which these are.
    const goesByRegion = ride.homes.length === 0 || mode === 'flight' || mode === 'ferry'
    if (!namesRegion(strike, regionOf(provinceCode)))
      return !goesByRegion && !strike.mainline && reachesFromHeadOffice(strike, provinceCode)
    return goesByRegion || reachesProvince(strike, mode, provinceCode)
  }
  if (ride.line && strike.sectorWide) return strike.unplaced || holdsProvince(strike, provinceCode)
  if (ride.line) return namesRegion(strike, regionOf(provinceCode))
  if (isNamed && !ride.operator?.byDistrict) return true
  if (mode === 'flight' && airportCode) return airportsOf(strike).some(({ code }) => code === airportCode)
  return reachesProvince(strike, mode, provinceCode) || reachesBetweenTowns(strike, ride, provinceCode)
}

/** Tells at which of a ride's places a strike is called. */
export function reachOn(strike: Strike, ride: Ride, mode: Mode): (spot: Spot | null) => boolean {
  const isNamed = namesCompany(strike, ride)
  const onWaters = mode === 'ferry' && ride.sailing ? reachesWaters(strike, ride, ride.sailing) : undefined
  return (spot) =>
    spot
      ? (onWaters ?? reachesByArea(strike, ride, mode, spot, isNamed))
      : isNamed || strike.scope === 'national'
}

/** ENAV in some cities may be an area control centre, which flights elsewhere pass through. */
export const mayDelayAllFlights = (strike: Strike): boolean =>
  hasRole(strike, 'airControl') && CONTROL_CENTRE_PROVINCES.some((code) => holdsProvince(strike, code))

/** Long-distance trains on the mainland pass through RFI's hubs. */
export const mayDelayTrain = (strike: Strike, { longDistance, spots }: Ride): boolean =>
  Boolean(longDistance) &&
  strike.operatorIds.includes('rfi') &&
  RAIL_HUB_PROVINCES.some((code) => holdsProvince(strike, code)) &&
  spots.some(({ provinceCode }) => !ISLAND_REGIONS.includes(regionOf(provinceCode)))

export const hasGroundStaff = (strike: Strike): boolean => hasRole(strike, 'ground')

/** Whether others' strike lies on a part of a followed railway's network that is outside the user's regions. */
export function isDownTheLine(strike: Strike, ride: Ride): boolean {
  const { operator, regionCodes = [] } = ride
  if (!operator?.mainline || regionCodes.length === 0 || namesCompany(strike, ride)) return false
  const isTrack = hasRole(strike, 'track') && !strike.sectorWide
  const near = isTrack ? regionCodes : [...regionCodes, ...operator.regionCodes]
  const served = servedProvinces(operator)
  const isOnNetwork =
    served.length === 0 ? isTrack : served.some((code) => reachesProvince(strike, 'train', code))
  return (
    strike.mainline &&
    reachesCompany(strike, ride) &&
    isOnNetwork &&
    !near.some((code) => namesRegion(strike, code))
  )
}

export const isIntercityBusIn = (strike: Strike, { kind, spots }: Ride): boolean =>
  kind === 'type' &&
  !strike.sectorWide &&
  strike.modes.includes('bus') &&
  spots.some(({ provinceCode }) => namesRegion(strike, regionOf(provinceCode))) &&
  namedOperators(strike).some(({ intercity }) => intercity)

/** Only boats, and an operator's own network, carry a strike beyond the regions that it names. */
export const regionsInReach = memoByObject((strike: Strike): readonly string[] =>
  isNationwide(strike) || strike.modes.includes('ferry')
    ? REGION_CODES
    : unique([...strike.regionCodes, ...namedOperators(strike).flatMap(servedProvinces).map(regionOf)]),
)
