// A day's hours, service by service. They are joined across the notices of one service, never across services.
import { groupBy, intersects, type Group } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import type { Day } from '@/lib/time/days'
import { holdsArea, type Codes } from './area'
import { companyKey, stopsOthers, type Company } from './companyKeys'
import { lanesOn } from './laneDays'
import type { Coverage, Lane } from './lanes'
import type { Mode } from './model'
import { segmentsOn, shapeOf, type Segment } from './timeline'

/** Services that share their hours on a day, as plain data. */
export type ServiceHours = { covers: Group<Coverage>; segments: Segment[] }

/** `lanes` are what the hours were joined from, those of other days included. */
export type ServiceDay = ServiceHours & { lanes: Lane[] }

export const plainHours = ({ covers, segments }: ServiceDay): ServiceHours => ({ covers, segments })

const areaOf = ({ covers, strike }: Lane): Codes => (covers.regionCodes.length > 0 ? covers : strike)

/** An empty list puts no limit. */
const holdsAll = (outer: string[] = [], inner: string[] = []) =>
  outer.length === 0 || (inner.length > 0 && inner.every((item) => outer.includes(item)))

const keysOf = memoByObject((companies: Company[]) => companies.map(companyKey))

const holdsCompanies = ({ companies: outer }: Coverage, { companies: inner }: Coverage) =>
  outer.length === 0 || holdsAll(keysOf(outer), keysOf(inner)) || outer.some(stopsOthers)

/** Whether some hours are for all the companies, lines and networks of others, wherever they are. */
export function holdsServices(outer: Coverage, inner: Coverage, mode: Mode): boolean {
  const network = inner.network ?? (mode === 'metro' ? 'urban' : null)
  return (
    holdsAll(outer.lineIds, inner.lineIds) &&
    (outer.network ?? network) === network &&
    holdsCompanies(outer, inner)
  )
}

export const holdsLane = (outer: Lane, inner: Lane, mode: Mode): boolean =>
  outer.covers.modes.includes(mode) &&
  outer.strike.indirect === inner.strike.indirect &&
  holdsServices(outer.covers, inner.covers, mode) &&
  holdsAll(outer.covers.airportCodes, inner.covers.airportCodes) &&
  holdsAll(outer.covers.townNames, inner.covers.townNames) &&
  holdsArea(areaOf(outer), areaOf(inner))

/** How narrowly a lane is aimed. The narrower of two lanes of one notice overrules the wider. */
export const narrowness = ({ service, covers }: Lane): number =>
  (service.lineIds.length > 0 ? 32 : 0) +
  (service.operatorIds.length > 0 ? 16 : 0) +
  (service.regionCodes.length > 0 ? 8 : 0) +
  (service.network ? 4 : 0) +
  (covers.companies.length > 0 ? 2 : 0) +
  (covers.regionCodes.length > 0 ? 1 : 0) +
  (covers.network || covers.lineIds.length > 0 ? 0.5 : 0)

const noticeOf = ({ strike }: Lane) => strike.id

const mayJoin = ({ strike, covers }: Lane, lane: Lane) =>
  strike !== lane.strike &&
  holdsAll(covers.lineIds, lane.covers.lineIds) &&
  intersects(covers.modes, lane.covers.modes)

/** Which of a notice's hours are meant for a lane: those for the same service, else the narrowest, then by their words. */
const closeness = (other: Lane, lane: Lane, mode: Mode) =>
  (holdsLane(lane, other, mode) ? 64 : 0) +
  narrowness(other) +
  (other.covers.label === lane.covers.label ? 0.25 : 0)

/** A lane, and what each other notice says about all of it. */
function joined(lane: Lane, mode: Mode, wider: Lane[]): Lane[] {
  const holding = wider.filter((other) => holdsLane(other, lane, mode))
  const others = groupBy(holding, noticeOf).flatMap((lanes) => {
    if (lanes.length === 1) return lanes
    const ranks = lanes.map((other) => closeness(other, lane, mode))
    const closest = Math.max(...ranks)
    return lanes.filter((_, at) => ranks[at] === closest)
  })
  return [lane, ...others]
}

const identityOf = memoByObject(({ covers, strike, usual }: Lane) =>
  JSON.stringify([covers, strike.regionCodes, strike.provinceCodes, usual?.hours]),
)

let lanesSeen = 0
const numberOf = memoByObject((_lane: Lane) => lanesSeen++)
const keyOf = (lanes: readonly Lane[]) => lanes.map(numberOf).join()

/** A lane's modes, parted by what joins them. */
function laneParts(lane: Lane, day: Day, wider: Lane[]) {
  const byMode = lane.covers.modes.map((mode) => ({ mode, lanes: joined(lane, mode, wider) }))
  return groupBy(byMode, ({ lanes }) => keyOf(lanes)).flatMap((group) => {
    const { lanes } = group[0]
    const segments = segmentsOn(lanes, day)
    const covers = { ...lane.covers, modes: group.map(({ mode }) => mode) }
    return segments.length > 0
      ? { covers, lanes, segments, shape: `${shapeOf(segments)}${segments.at(-1)!.runsOn}` }
      : []
  })
}

function readServices(lanes: readonly Lane[], day: Day, context: readonly Lane[]): ServiceDay[] {
  const byNotice = groupBy(context, noticeOf).flat()
  // Each union's notice repeats the others' lanes, which need joining only once.
  const distinct = groupBy(lanesOn(lanes, day), identityOf).flatMap((alike) =>
    alike.filter(({ strike }) => strike === alike[0].strike),
  )
  const parts = distinct.flatMap((lane) =>
    laneParts(
      lane,
      day,
      byNotice.filter((other) => mayJoin(other, lane)),
    ),
  )
  return groupBy(parts, ({ shape }) => shape).map((group) => ({
    covers: group.map(({ covers }) => covers) as Group<Coverage>,
    lanes: group[0].lanes,
    segments: group[0].segments,
  }))
}

const servicesKnown = memoByObject((_first: Lane) => new Map<string, ServiceDay[]>())

/** The services of some lanes on a day, in their order. `context` holds every lane that may add to their hours. */
export function servicesOn(lanes: readonly Lane[], day: Day, context = lanes): ServiceDay[] {
  if (!lanes[0]) return []
  // Most regions meet the same lanes of a national strike.
  const [known, key] = [servicesKnown(lanes[0]), `${day}/${keyOf(lanes)}/${keyOf(context)}`]
  if (!known.has(key)) known.set(key, readServices(lanes, day, context))
  return known.get(key)!
}
