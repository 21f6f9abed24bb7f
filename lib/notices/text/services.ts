// The last stage: statements become the services of a strike, each with its modes and its schedule.
import { CITIES } from '@/constants/metroLines'
import { operatorsWithIds } from '@/constants/operators'
import { common, intersects, unique, without } from '@/lib/lists'
import { holdsProvince, provincesIn } from '@/lib/strikes/area'
import type { Mode, Service } from '@/lib/strikes/model'
import type { Area } from '../places'
import type { Trade } from '../trade'
import type { Hours } from './hours'
import { allDays, readSchedule, readWindows, type RowDays, type Schedule } from './schedule'
import { isDefault, type Statement } from './statements'
import { EVERYONE, namesPlaceOrCompany, type Subject } from './subjects'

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

export function readServices(
  statements: Statement[],
  modes: Mode[],
  notice: Notice,
  hasExceptions: boolean,
): Service[] {
  const { trade, area, days } = notice
  const isGeneral = trade.sector === 'general'
  const main = statements.find(isDefault)
  const named = statements.filter((statement) => statement !== main)

  const scheduleOf = (statement: Statement): Schedule => {
    const hours = statement.hours
      ? closedBy(statement === main ? null : main?.hours, statement.hours)
      : main?.hours
    const own = hours
      ? readSchedule(hours, {
          ...days,
          mayStartOnEve: statement !== main && (isGeneral || main !== undefined),
        })
      : allDays(days, true)
    const inherited = statement.hours?.some((one) => one.kind === 'range') ? [] : (main?.windows ?? [])
    const stated = readWindows(statement.windows.length > 0 ? statement.windows : inherited, days)
    return stated.length > 0 ? { spans: own.spans, windows: [...own.windows, ...stated] } : own
  }

  const services: Service[] = []
  let remaining = modes
  for (const statement of named) {
    const { subject } = statement
    if (isGeneral && subject.modes.length > 0 && !intersects(subject.modes, modes)) continue
    const service = serviceOf(
      subject,
      modesOf(
        subject,
        modes,
        trade,
        services.some((other) => other.modes.includes('metro')),
      ),
      scheduleOf(statement),
    )
    services.push(service)
    // A company's windows place by place describe all of it.
    if (singlesOutAMode(subject) || (!statement.hours && !trade.sectorWide))
      remaining = without(remaining, service.modes)
  }

  const namesFewerPlaces = !isGeneral && trade.sectorWide && leavesPlacesOut(named, area)
  if (main) {
    services.unshift(serviceOf(EVERYONE, remaining, scheduleOf(main)))
  } else if (isGeneral || named.length === 0 || namesFewerPlaces) {
    const wholeDay = !namesFewerPlaces && (hasExceptions || named.length > 0)
    services.unshift(serviceOf(EVERYONE, remaining, allDays(days, wholeDay)))
  }
  return services.filter((service) => service.modes.length > 0)
}
