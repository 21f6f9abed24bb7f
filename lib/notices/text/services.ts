// The last stage: statements become the services of a strike, each with its modes and its schedule.
import { CITIES } from '@/constants/metroLines'
import { operatorsWithIds } from '@/constants/operators'
import { common, intersects, unique, without } from '@/lib/lists'
import { holdsProvince, provincesIn } from '@/lib/strikes/area'
import type { Mode, Service } from '@/lib/strikes/model'
import type { Area } from '../places'
import type { Trade } from '../trade'
import type { Hours } from './hours'
import { allDays, readSchedule, type Schedule } from './schedule'
import { hasRange, isDefault, type Statement } from './statements'
import type { RowDays } from './stretches'
import { EVERYONE, namesPlaceOrCompany, type Subject } from './subjects'
import { readWindows } from './windows'

export type Notice = { trade: Trade; area: Area; days: RowDays }

/** The company's modes, and those that its text gives hours of their own. */
export function modesWithText(trade: Trade, statements: Statement[]): Mode[] {
  const added = statements
    .flatMap(({ subject }) => subject.modeWords)
    .filter((entry) => !entry.vague && !intersects(entry.modes, trade.modes))
  return added.length > 0 ? unique([...trade.modes, ...added.flatMap((entry) => entry.modes)]) : trade.modes
}

/** Keeps those of `modes` that a clue names, unless that leaves none. */
function narrowed(modes: Mode[], clue: Mode[]): Mode[] {
  const kept = common(modes, clue)
  return kept.length > 0 ? kept : modes
}

function modesOf(subject: Subject, modes: Mode[], trade: Trade, metroIsTaken: boolean): Mode[] {
  const operated = operatorsWithIds(subject.operatorIds).flatMap((operator) => operator.modes)
  const named = narrowed(
    narrowed(modes, intersects(subject.modes, modes) ? subject.modes : trade.modes),
    operated,
  )
  // Only seven cities have a metro, and a place that the reader does not know ("Trezzo") is not one of them.
  const isUnknownPlace = metroIsTaken && subject.modes.length === 0 && !namesPlaceOrCompany(subject)
  const hasMetro =
    !isUnknownPlace && Object.values(CITIES).some((city) => holdsProvince(subject, city.provinceCode))
  return hasMetro ? named : narrowed(named, without(named, ['metro']))
}

/** An exception that gives only its start ends with the rest of the strike. */
function closedBy(main: Hours[] | null | undefined, hours: Hours[]): Hours[] {
  const [only] = hours
  if (hours.length > 1 || only?.kind !== 'range' || only.to) return hours
  return [{ ...only, to: main?.filter((one) => one.kind === 'range').at(-1)?.to ?? null }]
}

function serviceOf(subject: Subject, modes: Mode[], schedule: Schedule): Service {
  const { label, network, operatorIds, lineIds, regionCodes, provinceCodes } = subject
  const { spans, windows } = schedule
  return {
    label,
    network,
    modes,
    operatorIds,
    lineIds,
    regionCodes,
    provinceCodes,
    spans,
    windows,
    takesUsualWindows: windows.length === 0,
  }
}

const singlesOutAMode = (subject: Subject) =>
  subject.modes.length > 0 && !namesPlaceOrCompany(subject) && !subject.network

/** Whether hours are given place by place, and for only some of a notice's area. */
function leavesPlacesOut(statements: Statement[], area: Area): boolean {
  const places = statements.map(({ subject }) => subject)
  if (places.length === 0 || places.some((place) => place.regionCodes.length === 0)) return false
  const isNamed = (regionCode: string) => {
    const provinces = provincesIn(area, regionCode)
    if (provinces.length > 0)
      return provinces.every((code) => places.some((place) => holdsProvince(place, code)))
    return places.some(
      (place) => place.regionCodes.includes(regionCode) && provincesIn(place, regionCode).length === 0,
    )
  }
  return area.scope === 'national' || !area.regionCodes.every(isNamed)
}

function scheduleOf(statement: Statement, main: Statement | undefined, { trade, days }: Notice): Schedule {
  const isMain = statement === main
  const hours = isMain
    ? statement.hours
    : statement.hours
      ? closedBy(main?.hours, statement.hours)
      : main?.hours
  const mayStartOnEve = !isMain && (trade.sector === 'general' || main !== undefined)
  const own = hours
    ? readSchedule(hours, { first: days.first, last: days.last, mayStartOnEve })
    : allDays(days, true)
  // The main clause's windows also hold for a service that has no clock times of its own.
  const inherits = !isMain && statement.windows.length === 0 && !hasRange(statement.hours)
  const windows = inherits ? (main?.windows ?? []) : statement.windows
  return windows.length > 0
    ? { spans: own.spans, windows: [...own.windows, ...readWindows(windows, days)] }
    : own
}

export function readServices(
  statements: Statement[],
  modes: Mode[],
  notice: Notice,
  hasExceptions: boolean,
): Service[] {
  const { trade, area, days } = notice
  if (modes.length === 0) return []
  const isGeneral = trade.sector === 'general'
  const main = statements.find(isDefault)
  const services: Service[] = []
  let remaining = modes
  for (const statement of statements) {
    const { subject } = statement
    const isExcluded = isGeneral && subject.modes.length > 0 && !intersects(subject.modes, modes)
    if (statement === main || isExcluded) continue
    const metroIsTaken = services.some((other) => other.modes.includes('metro'))
    const service = serviceOf(
      subject,
      modesOf(subject, modes, trade, metroIsTaken),
      scheduleOf(statement, main, notice),
    )
    services.push(service)
    // A company's windows place by place describe all of it.
    const takesModes = singlesOutAMode(subject) || (!statement.hours && !trade.sectorWide)
    if (takesModes) remaining = without(remaining, service.modes)
  }
  if (remaining.length === 0) return services
  if (main) return [serviceOf(EVERYONE, remaining, scheduleOf(main, main, notice)), ...services]

  const namesFewerPlaces = !isGeneral && trade.sectorWide && leavesPlacesOut(statements, area)
  if (!isGeneral && !namesFewerPlaces && services.length > 0) return services
  // A text that gives only exceptions means the whole day for the rest.
  return [serviceOf(EVERYONE, remaining, allDays(days, hasExceptions && !namesFewerPlaces)), ...services]
}
