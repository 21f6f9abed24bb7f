// A lane is one row of a strike's timeline: a service, split further where its usual windows differ.
import {
  FLIGHT_WINDOWS,
  operatorsWithIds,
  operatorWithId,
  type Operator,
  type UsualWindows,
} from '@/constants/operators'
import { TRAM_PROVINCES } from '@/constants/regions'
import { common, intersects, unique, without } from '@/lib/lists'
import { memoByKey, memoByObject } from '@/lib/memo'
import { HOUR } from '@/lib/time/days'
import { holdsProvince, provincesOfArea, regionOf } from './area'
import { asCompany, type Company } from './companyKeys'
import { MODES, type Mode, type Service, type Strike } from './model'
import { isWholeDays } from './spans'

/** What some hours are about. Its places are only those that set it apart within its strike. */
export type Coverage = Pick<
  Service,
  'modes' | 'lineIds' | 'network' | 'regionCodes' | 'provinceCodes' | 'airportCodes' | 'townNames' | 'label'
> & {
  /** None stands for every company of the sector. */
  companies: Company[]
}

export type Lane = { strike: Strike; service: Service; covers: Coverage; usual: UsualWindows | null }

function laneOf(strike: Strike, service: Service, modes: Mode[], usual: UsualWindows | null = null): Lane {
  const { lineIds, network, regionCodes, provinceCodes, airportCodes, townNames, label, operatorIds } =
    service
  const named = strike.sectorWide ? [] : strike.companies
  const companies = operatorIds.length > 0 ? operatorsWithIds(operatorIds).map(asCompany) : named
  return {
    strike,
    service,
    usual,
    covers: {
      modes,
      lineIds,
      network,
      regionCodes,
      provinceCodes,
      airportCodes,
      townNames,
      label,
      companies,
    },
  }
}

export const narrowed = (lane: Lane, limits: Partial<Coverage>): Lane => ({
  ...lane,
  covers: { ...lane.covers, ...limits },
})

const variantsOf = memoByObject((lane: Lane) =>
  memoByKey((modes: string) => narrowed(lane, { modes: MODES.filter((mode) => modes.includes(mode)) })),
)

/** Always the same object, so that the regions which meet a national strike alike share what follows from it. */
export function withModes(lane: Lane, modes: Mode[]): Lane {
  const key = modes.join()
  return key === lane.covers.modes.join() ? lane : variantsOf(lane)(key)
}

const railWindows = (operatorId: string) => operatorWithId(operatorId)!.usualWindows[0]!

/** Regional trains and flights keep their windows, whoever strikes. Italo lists guaranteed trains instead. */
function nationalWindows(mode: Mode, operatorIds: string[]): UsualWindows {
  if (mode === 'flight') return FLIGHT_WINDOWS
  return railWindows(operatorIds.join() === 'italo' ? 'italo' : 'trenitalia')
}

const isNational = (mode: Mode, mainline: boolean | undefined) =>
  mode === 'flight' || (mode === 'train' && mainline)

const ALMOST_A_DAY = 23 * HOUR

/** From night to night is all day too: the hours in between are the service's whole day. */
const isAllDay = (service: Service) =>
  service.spans.every((span) => isWholeDays(span) || !span.known || span.end - span.start >= ALMOST_A_DAY)

const isShort = ({ spans }: Service) =>
  spans.every(({ known }) => known) &&
  spans.reduce((length, { start, end }) => length + end - start, 0) <= 4 * HOUR

/** A short strike is already placed around its operator's windows, so they are not added to it. */
const takesLocalWindows = (strike: Strike, service: Service) =>
  service.takesUsualWindows && (strike.sectorWide ? !isShort(service) : isAllDay(service))

function suits(usual: UsualWindows, service: Service, strike: Strike): boolean {
  if (service.network === 'funicular' && usual.network !== 'funicular') return false
  if (usual.network && service.network && usual.network !== service.network) return false
  if (usual.lineIds && service.lineIds.length > 0 && !intersects(usual.lineIds, service.lineIds)) return false
  return (
    usual.provinceCodes?.some((code) => holdsProvince(service, code) && holdsProvince(strike, code)) ?? true
  )
}

function underWindows(lane: Lane, usual: UsualWindows): Lane {
  const { modes, lineIds, network } = lane.covers
  const places = usual.provinceCodes && {
    provinceCodes: usual.provinceCodes,
    regionCodes: unique(usual.provinceCodes.map(regionOf)),
  }
  const ownLines = usual.lineIds && lineIds.length > 0 ? common(lineIds, usual.lineIds) : usual.lineIds
  return narrowed(
    { ...lane, usual },
    {
      modes: common(modes, usual.modes),
      lineIds: ownLines ?? lineIds,
      network: usual.network ?? network,
      ...places,
    },
  )
}

/** The provinces in which a service strikes and an operator works. */
const provincesAtStake = (strike: Strike, service: Service, operator: Operator) =>
  (
    operator.provinceCodes ?? provincesOfArea({ regionCodes: operator.regionCodes, provinceCodes: [] })
  ).filter((code) => holdsProvince(service, code) && holdsProvince(strike, code))

/** One operator's part in a service, under its own usual windows. They are never lent to another place. */
export function operatorLanes(strike: Strike, service: Service, modes: Mode[], operator: Operator): Lane[] {
  const plain = (own: Mode[], usual: UsualWindows | null = null) =>
    narrowed(laneOf(strike, service, own, usual), { companies: [asCompany(operator)] })
  const [mode] = modes
  if (!mode) return []
  if (isNational(mode, operator.mainline)) {
    const usual = operator.usualWindows[0] ?? nationalWindows(mode, [])
    return [plain(modes, service.takesUsualWindows ? usual : null)]
  }
  if (!takesLocalWindows(strike, service)) return [plain(modes)]
  const lanes = operator.usualWindows
    .filter((usual) => intersects(modes, usual.modes) && suits(usual, service, strike))
    .map((usual) => underWindows(plain(modes), usual))
  const provinces = provincesAtStake(strike, service, operator)
  const rest = modes.filter((one) => {
    const own = lanes.filter(
      ({ covers }) => covers.modes.includes(one) && covers.network === (service.network ?? covers.network),
    )
    const served = one === 'tram' ? common(provinces, TRAM_PROVINCES) : provinces
    return own.length === 0 || !served.every((code) => own.some(({ covers }) => holdsProvince(covers, code)))
  })
  return rest.length > 0 ? [...lanes, plain(rest)] : lanes
}

function localLanes(strike: Strike, service: Service, modes: Mode[]): Lane[] {
  const namesOwn = service.operatorIds.length > 0
  const operators = operatorsWithIds(namesOwn ? service.operatorIds : strike.operatorIds)
  const others = namesOwn ? [] : strike.companies.filter(({ operatorId }) => operatorId === null)
  // A company's text can give it a mode that the table lacks.
  const isAlone = operators.length === 1 && others.length === 0 && !strike.sectorWide
  const lanes = operators.flatMap((operator) =>
    operatorLanes(strike, service, isAlone ? modes : common(modes, operator.modes), operator),
  )
  const hasOthers = !namesOwn && (strike.namesOtherCompany || strike.sectorWide)
  const rest = hasOthers
    ? modes
    : without(
        modes,
        lanes.flatMap(({ covers }) => covers.modes),
      )
  if (rest.length === 0) return lanes
  const lane = laneOf(strike, service, rest)
  return [...lanes, others.length > 0 && !strike.sectorWide ? narrowed(lane, { companies: others }) : lane]
}

function serviceLanes(strike: Strike, service: Service): Lane[] {
  const national = service.modes.filter((mode) => isNational(mode, strike.mainline))
  const named = strike.namesOtherCompany ? [] : strike.operatorIds
  const local = without(service.modes, national)
  return [
    ...national.map((mode) =>
      laneOf(strike, service, [mode], service.takesUsualWindows ? nationalWindows(mode, named) : null),
    ),
    ...(local.length > 0 ? localLanes(strike, service, local) : []),
  ]
}

export const lanesOf = memoByObject((strike: Strike): Lane[] =>
  strike.services.flatMap((service) => serviceLanes(strike, service)),
)

export const modesIn = (covers: readonly Coverage[]): Mode[] =>
  MODES.filter((mode) => covers.some(({ modes }) => modes.includes(mode)))

export const modesOf = (lanes: readonly Lane[]): Mode[] => modesIn(lanes.map(({ covers }) => covers))
