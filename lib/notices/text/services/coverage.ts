// What the clauses of a notice leave uncovered, and so keeps its general hours or unknown ones.
import { CITIES } from '@/constants/metroLines'
import type { Mode } from '@/constants/modes'
import { operatorsWithIds } from '@/constants/operators'
import { PROVINCES, TRAM_PROVINCES } from '@/constants/regions'
import { holdsProvince } from '@/lib/strikes/area'
import type { Service, Target } from '@/lib/strikes/model'
import type { Notice } from '../notice'
import { namesPlace } from '../subjects/targets'

export type Part = Target & Pick<Service, 'network'>

export const METRO_PROVINCES = Object.values(CITIES).map(({ provinceCode }) => provinceCode)

function provincesWith(mode: Mode, { area, trade }: Notice): string[] {
  const having =
    mode === 'metro' ? METRO_PROVINCES : mode === 'tram' ? TRAM_PROVINCES : Object.keys(PROVINCES)
  const operators = trade.sectorWide || trade.namesOtherCompany ? [] : operatorsWithIds(trade.operatorIds)
  const isServed = (code: string) =>
    operators.length === 0 || operators.some(({ provinceCodes }) => provinceCodes?.includes(code) ?? true)
  return having.filter((code) => holdsProvince(area, code) && isServed(code))
}

/** Beside general hours, a network is only a part. Without them, "urban" or a place's own network stands for the rest. */
function coversNetworks(parts: Part[], mode: Mode, isStrict: boolean): boolean {
  const has = (network: Part['network']) => parts.some((part) => part.network === network)
  if (has(null) || (has('urban') && (mode !== 'bus' || has('interurban')))) return true
  return !isStrict && (has('urban') || parts.some(namesPlace))
}

function coversCompanies(parts: Part[], mode: Mode, { trade }: Notice): boolean {
  if (parts.some(({ operatorIds }) => operatorIds.length === 0)) return true
  const needed = operatorsWithIds(trade.operatorIds).filter(({ modes }) => modes.includes(mode))
  const isNamed = (id: string) => parts.some(({ operatorIds }) => operatorIds.includes(id))
  // Of a company that the table lacks, only the buses are sure.
  const needsOthers = trade.namesOtherCompany && (mode === 'bus' || needed.length === 0)
  return !trade.sectorWide && !needsOthers && needed.every(({ id }) => isNamed(id))
}

/** True if no part covers a mode, false if they cover all of it, or else the provinces that they leave out. */
export function uncovered(mode: Mode, all: Part[], isStrict: boolean, notice: Notice): boolean | string[] {
  const isSpot = (part: Part) => Boolean(part.airportCodes ?? part.townNames)
  const parts = all.filter(
    (part) =>
      part.modes.includes(mode) &&
      part.lineIds.length === 0 &&
      !(isSpot(part) && (isStrict || notice.trade.sectorWide)),
  )
  const provinces = provincesWith(mode, notice)
  if (provinces.length === 0 && !isStrict && all.some(namesPlace)) return false
  if (!coversNetworks(parts, mode, isStrict) || !coversCompanies(parts, mode, notice)) return true
  const unplaced = parts.filter((part) => !namesPlace(part))
  if (coversNetworks(unplaced, mode, isStrict)) return false
  // Trams are named by their city, so hours in another province that leave its trams out do not stop them.
  const speaking = mode === 'tram' && !isStrict && !notice.trade.sectorWide ? all : parts
  const left = provinces.filter(
    (code) => !speaking.some((part) => namesPlace(part) && holdsProvince(part, code)),
  )
  return left.length > 0 && (notice.area.scope === 'national' || left)
}
