// Which of a strike's services speaks for it.
import { intersects, without } from '@/lib/lists'
import { holdsProvince, regionOf } from '@/lib/strikes/area'
import { isAmong } from '@/lib/strikes/companyKeys'
import { narrowed, type Coverage, type Lane } from '@/lib/strikes/lanes'
import { LOCAL_MODES, MODES, type Mode } from '@/lib/strikes/model'
import { outlookOf, type Outlook } from '@/lib/strikes/outlook'
import type { ServiceDay } from '@/lib/strikes/services'
import type { Instant } from '@/lib/time/days'
import type { Travel } from './model'
import { PROVINCES_WITH } from './networks'
import { townsIn } from './towns'

function isUsersProvince({ regionCodes, towns }: Travel, provinceCode: string): boolean {
  const own = townsIn(towns, regionOf(provinceCode))
  if (own.length > 0) return own.some((town) => town.provinceCode === provinceCode)
  return regionCodes.length === 0 || regionCodes.includes(regionOf(provinceCode))
}

/** Whether the user's places have a type at all. Only some provinces have trams or a metro. */
export const existsFor = (mode: Mode, travel: Travel): boolean =>
  PROVINCES_WITH[mode]?.some((code) => isUsersProvince(travel, code)) ?? true

/** Lanes less the trams and metros that their places lack, unless that leaves nothing to say. With `travel`, only its places count. */
export function withRealModes(lanes: Lane[], travel?: Travel): Lane[] {
  const real = lanes.flatMap((lane) => {
    const { covers, strike } = lane
    const isThere = (code: string) =>
      holdsProvince(covers, code) && holdsProvince(strike, code) && (!travel || isUsersProvince(travel, code))
    const modes = covers.modes.filter(
      (mode) => covers.lineIds.length > 0 || (PROVINCES_WITH[mode]?.some(isThere) ?? true),
    )
    if (modes.length === covers.modes.length) return [lane]
    return modes.length > 0 ? [narrowed(lane, { modes })] : []
  })
  return real.length > 0 ? real : lanes
}

const isSideService = ({ network, lineIds }: Coverage) =>
  network === 'funicular' ? 3 : network === 'interurban' ? 2 : lineIds.length > 0 ? 1 : 0

/** Lower comes first: hours for the user's own town, a city's main network, its own operator, then by type. */
function rank({ covers, service, strike }: Lane, homes: string[]): number {
  const isHome = strike.provinceCodes.length !== 1 && intersects(service.provinceCodes, homes)
  const isLocalOperator = covers.companies.length > 0 && intersects(covers.modes, LOCAL_MODES)
  const firstMode = MODES.findIndex(
    (mode) => covers.modes.includes(mode) && (mode !== 'train' || !isLocalOperator),
  )
  return (isHome ? 0 : 1000) + isSideService(covers) * 100 + (isLocalOperator ? 0 : 10) + firstMode
}

/** `first` keep their order, and lead: they are those of trips and of what the user follows. */
export function inLeadOrder(lanes: Lane[], travel: Travel, first: Lane[] = []): Lane[] {
  const homes = travel.towns.map(({ provinceCode }) => provinceCode)
  const real = withRealModes(without(lanes, first))
  return [...first, ...real.sort((a, b) => rank(a, homes) - rank(b, homes))]
}

export type Standing = { service: ServiceDay; outlook: Outlook }

const URGENCY = { atRisk: 0, hoursUnknown: 1, guaranteed: 2, usual: 2, notBegun: 3, ended: 4 }

export const byUrgency = (a: Pick<Standing, 'outlook'>, b: Pick<Standing, 'outlook'>): number =>
  URGENCY[a.outlook.phase] - URGENCY[b.outlook.phase] ||
  (a.outlook.phase === 'ended' ? b.outlook.until.at - a.outlook.until.at : 0)

/** Two parts of one company's network, such as its buses in two towns or its boats, of which neither is the main one. */
const arePeers = (a: Coverage, b: Coverage) =>
  isSideService(a) === isSideService(b) &&
  (a.companies.length > 0 || a.modes[0] === b.modes[0]) &&
  a.companies.length === b.companies.length &&
  a.companies.every((company) => isAmong(company, b.companies))

/** The first service that has yet to end, or the worst off among its peers. */
export function leadService(services: ServiceDay[], now: Instant): Standing | null {
  const all = services.map((service) => ({ service, outlook: outlookOf(service, now) }))
  const first = all.find(({ outlook }) => outlook.phase !== 'ended')
  const peers = first
    ? all.filter(({ service }) => arePeers(service.covers[0], first.service.covers[0]))
    : all
  return peers.sort(byUrgency)[0] ?? null
}
