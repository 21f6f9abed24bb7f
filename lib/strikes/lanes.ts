// A lane is one row of a strike's timeline: a service, split further where its usual windows differ.
import { operatorsWithIds, operatorWithId, type Operator, type UsualWindows } from '@/constants/operators'
import { common, groupBy, unique, without } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { holdsProvince } from './area'
import { MODES, type Mode, type Network, type Service, type Strike, type Target } from './model'
import { isWholeDays } from './spans'

export type Lane = Omit<Target, 'operatorIds'> & {
  service: Service
  network: Network | null
  usual: UsualWindows | null
  /** Whose usual windows these are, where that tells lanes apart. */
  operatorName: string | null
}

const nationalWindows = (operatorId: string) => operatorWithId(operatorId)!.usualWindows[0]!

/** Italo lists guaranteed trains and has no windows. Every other rail strike leaves the regional ones. */
export const railWindows = (strike: Strike): UsualWindows =>
  nationalWindows(strike.operatorIds.join() === 'italo' && !strike.namesOtherCompany ? 'italo' : 'trenitalia')

/** A short strike is already placed around its operator's windows, so they are not added to it. */
export const takesOperatorWindows = (strike: Strike, service: Service): boolean =>
  service.takesUsualWindows && (strike.sectorWide || service.spans.every((span) => isWholeDays(span)))

export function laneOf(service: Service, modes: Mode[], usual: UsualWindows | null): Lane {
  const { lineIds, regionCodes, provinceCodes, network } = service
  return { service, modes, lineIds, regionCodes, provinceCodes, network, usual, operatorName: null }
}

function suits(usual: UsualWindows, service: Service, strike: Strike): boolean {
  const isFunicular = service.network === 'funicular'
  if (isFunicular !== (usual.network === 'funicular')) return false
  if (usual.network && service.network && usual.network !== service.network) return false
  if (usual.lineIds && service.lineIds.length > 0 && common(usual.lineIds, service.lineIds).length === 0)
    return false
  return (
    usual.provinceCodes?.some((code) => holdsProvince(service, code) && holdsProvince(strike, code)) ?? true
  )
}

function operatorLanes(strike: Strike, service: Service, modes: Mode[], operators: Operator[]): Lane[] {
  return operators.flatMap((operator) =>
    operator.usualWindows
      .filter((usual) => suits(usual, service, strike) && common(modes, usual.modes).length > 0)
      .map((usual) => ({
        service,
        usual,
        modes: common(modes, usual.modes),
        lineIds: usual.lineIds ?? service.lineIds,
        regionCodes: operator.regionCodes,
        provinceCodes: usual.provinceCodes ?? service.provinceCodes,
        network: usual.network ?? service.network,
        operatorName: operators.length > 1 ? operator.name : null,
      })),
  )
}

/** Whether some lanes reach every place that a service strikes in. */
function reachEverywhere(lanes: Lane[], strike: Strike, service: Service): boolean {
  const area = service.regionCodes.length > 0 ? service : strike
  return (
    lanes.length > 0 &&
    area.regionCodes.every((code) => lanes.some((lane) => lane.regionCodes.includes(code))) &&
    area.provinceCodes.every((code) => lanes.some((lane) => holdsProvince(lane, code)))
  )
}

function serviceLanes(strike: Strike, service: Service): Lane[] {
  if (!service.takesUsualWindows) return [laneOf(service, service.modes, null)]
  const national: Lane[] = []
  if (strike.mainline && service.modes.includes('train'))
    national.push(laneOf(service, ['train'], railWindows(strike)))
  if (service.modes.includes('flight')) national.push(laneOf(service, ['flight'], nationalWindows('air')))
  const localModes = service.modes.filter((mode) => !national.some((lane) => lane.modes[0] === mode))
  if (localModes.length === 0) return national

  const namesOwn = service.operatorIds.length > 0
  const operators = operatorsWithIds(namesOwn ? service.operatorIds : strike.operatorIds)
  const local = takesOperatorWindows(strike, service)
    ? operatorLanes(strike, service, localModes, operators)
    : []
  // Windows are never lent to a company or a place that they do not belong to.
  const covered =
    strike.namesOtherCompany && !namesOwn
      ? []
      : localModes.filter((mode) =>
          reachEverywhere(
            local.filter((lane) => lane.modes.includes(mode)),
            strike,
            service,
          ),
        )
  const rest = without(localModes, covered)
  return [...national, ...mergedWhereAlike(local), ...(rest.length > 0 ? [laneOf(service, rest, null)] : [])]
}

function mergedWhereAlike(lanes: Lane[]): Lane[] {
  if (lanes.length < 2) return lanes
  return groupBy(lanes, ({ usual, regionCodes }) => `${usual?.hours}${usual?.weak}${regionCodes}`).map(
    ([first, ...alike]) =>
      alike.length === 0
        ? first
        : {
            ...laneOf(first.service, unique([first, ...alike].flatMap((lane) => lane.modes)), first.usual),
            regionCodes: first.regionCodes,
          },
  )
}

export const lanesOf = memoByObject((strike: Strike): Lane[] =>
  strike.services
    .flatMap((service) => serviceLanes(strike, service))
    .sort((a, b) => MODES.indexOf(a.modes[0]!) - MODES.indexOf(b.modes[0]!)),
)
