// Which strikes reach a metro line, and with which hours.
import { CITIES, METRO_LINES, type MetroLine } from '@/constants/metroLines'
import { operatorWithId } from '@/constants/operators'
import { intersects } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { holdsProvince, namesRegion } from '@/lib/strikes/area'
import { laneOf, railWindows, takesOperatorWindows, type Lane } from '@/lib/strikes/lanes'
import { LOCAL_MODES, type Mode, type Service, type Strike, type Target } from '@/lib/strikes/model'

export type LineStrike = {
  line: MetroLine
  strike: Strike
  lane: Lane
  /** False where the notice is about another part of the line's company, such as a bus depot. */
  aimedAtLine: boolean
}

const modeOf = (line: MetroLine): Mode => (line.railway ? 'train' : 'metro')

const allows = (list: string[], item: string) => list.length === 0 || list.includes(item)

const fits = (target: Target, line: MetroLine): boolean =>
  allows(target.modes, modeOf(line)) &&
  allows(target.operatorIds, line.operatorId) &&
  allows(target.lineIds, line.id) &&
  holdsProvince(target, CITIES[line.city].provinceCode)

function reaches(strike: Strike, line: MetroLine): boolean {
  const { regionCode, provinceCode } = CITIES[line.city]
  if (!namesRegion(strike, regionCode)) return false
  const isNamed = line.railway
    ? strike.modes.includes('train') && intersects(strike.operatorIds, [line.operatorId, 'rfi'])
    : strike.operatorIds.includes(line.operatorId) && intersects(strike.modes, LOCAL_MODES)
  const isIncluded =
    strike.sectorWide &&
    strike.modes.includes(modeOf(line)) &&
    (!line.railway || strike.mainline) &&
    (strike.unplaced || holdsProvince(strike, provinceCode))
  // "Excluding the metro" takes the mode from a company's strike, and so frees its lines.
  const metroIsExcluded = strike.exclusionText !== null && !strike.modes.includes(modeOf(line))
  return (
    (isNamed || isIncluded) &&
    !metroIsExcluded &&
    !strike.exclusions.some((exclusion) => fits(exclusion, line))
  )
}

/** The metro's own hours, else its operator's or its city's, else the urban ones, else the general ones. */
function closeness(service: Service): number {
  return (
    (service.lineIds.length > 0 ? 32 : 0) +
    (service.modes.length === 1 ? 16 : 0) +
    (service.operatorIds.length > 0 ? 8 : 0) +
    (service.regionCodes.length > 0 ? 4 : 0) +
    (service.network === 'urban' ? 2 : 0) +
    (service.label === null ? 1 : 0)
  )
}

function usualWindowsFor(strike: Strike, service: Service, line: MetroLine): Lane['usual'] {
  if (line.railway) return service.takesUsualWindows ? railWindows(strike) : null
  return takesOperatorWindows(strike, service) ? lineWindows(line) : null
}

export const lineWindows = memoByObject(
  (line: MetroLine) =>
    operatorWithId(line.operatorId)?.usualWindows.find(
      (usual) => usual.modes.includes(modeOf(line)) && (usual.lineIds?.includes(line.id) ?? true),
    ) ?? null,
)

function matchLine(strike: Strike, line: MetroLine): LineStrike | null {
  if (!reaches(strike, line)) return null
  let own: Service | undefined
  for (const service of strike.services) {
    // RFI's hours are Trenitalia's too, since its trains run on RFI's tracks.
    const target =
      line.railway && service.operatorIds.includes('rfi') ? { ...service, operatorIds: [] } : service
    if (fits(target, line) && (!own || closeness(service) > closeness(own))) own = service
  }
  // A line shows its company's status, so a notice for another part of that company still counts.
  const service = own ?? (strike.operatorIds.length > 0 ? strike.services[0] : undefined)
  if (!service) return null
  const lane = laneOf(service, [modeOf(line)], usualWindowsFor(strike, service, line))
  lane.lineIds = [line.id]
  return { line, strike, lane, aimedAtLine: own !== undefined || strike.noticeText === '' }
}

const LINE_OPERATORS = ['rfi', ...METRO_LINES.map((line) => line.operatorId)]

/** Every line that a strike reaches. Support firms are not the operator, and reach none. */
export const linesReached = memoByObject((strike: Strike): LineStrike[] => {
  const matches: LineStrike[] = []
  if (strike.indirect || (!strike.sectorWide && !intersects(strike.operatorIds, LINE_OPERATORS)))
    return matches
  for (const line of METRO_LINES) {
    const match = matchLine(strike, line)
    if (match) matches.push(match)
  }
  return matches
})
