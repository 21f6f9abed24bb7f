// What strikes, transport, lines and services are called.
import { CITIES, METRO_LINES, linesWithIds, type MetroLine } from '@/constants/metroLines'
import { operatorsWithIds } from '@/constants/operators'
import { isRegionCode } from '@/constants/regions'
import { common, groupBy, unique, without } from '@/lib/lists'
import { provincesIn, regionOf } from '@/lib/strikes/area'
import { companyName, isSupport } from '@/lib/strikes/companyKeys'
import { modesIn, type Coverage } from '@/lib/strikes/lanes'
import { MODES, type Mode, type Strike, type Target } from '@/lib/strikes/model'
import { holdsServices } from '@/lib/strikes/services'
import { freesWholeCompany } from '@/lib/travel/freed'
import type { Travel } from '@/lib/travel/model'
import { areVaporetti } from '@/lib/travel/networks'
import { operatorGloss } from './glosses'
import { airportName, airportsFiledAs, provinceName, publishedPlaceName, townName } from './placeText'
import { capitalised, listText, shortList, type Wording } from './wording'

/** "buses and trams" */
export const modeWords = (wording: Wording, names: (Mode | 'vaporetto' | 'regionalTrain')[]): string =>
  listText(
    wording,
    names.map((name) => wording.t(`modeWord.${name}`)),
  )

/** "rail strike" */
export const sectorStrikeText = ({ t }: Wording, { sector }: Strike): string =>
  sector === 'general'
    ? t('answer.general')
    : t(`strikeOf.${sector === 'metro' || sector === 'tram' ? 'bus' : sector}`)

/** "support staff (flights)", for a whole sector's, and for firms that no rider has heard of. */
export function supportName(wording: Wording, strike: Strike): string | null {
  if (!isSupport(strike) || strike.companies.some(({ operatorId }) => operatorId)) return null
  return wording.t('answer.supportStaff', { types: modeWords(wording, strike.modes) })
}

/** Who strikes, in words that a rider knows. A plain name stays as published, as does one in the spec's own shape. */
export function strikeName(wording: Wording, strike: Strike): string {
  const { companyIsPhrase, companies, noticeText, scope, sector } = strike
  const support = supportName(wording, strike)
  if (support) return capitalised(support)
  if (!companyIsPhrase) {
    const known = shortList(unique(companies.map(companyName)), 2)
    const isPlain = known.toLowerCase() === strike.companyName.toLowerCase()
    return !known || isPlain || (noticeText === '' && companies.length < 2) ? strike.companyName : known
  }
  const name = sectorStrikeText(wording, strike)
  return capitalised(
    scope === 'national' && sector !== 'general' ? wording.t('strikeOf.national', { name }) : name,
  )
}

/** What its company does, where it names one alone and the table knows it. */
export function strikeGloss(wording: Wording, { companies, sectorWide }: Strike): string | null {
  const [operator] = operatorsWithIds(companies.flatMap(({ operatorId }) => operatorId ?? []))
  return operator && companies.length === 1 && !sectorWide ? operatorGloss(wording, operator) : null
}

export const modesText = ({ t }: Wording, modes: readonly Mode[]): string =>
  MODES.every((mode) => modes.includes(mode))
    ? t('mode.all')
    : common(MODES, modes)
        .map((mode) => t(`mode.${mode}`))
        .join(', ')

/** Venice's boats are called vaporetti. */
export const modeName = (mode: Mode, covers: readonly Coverage[]): Mode | 'vaporetto' =>
  mode === 'ferry' && areVaporetti(covers) ? 'vaporetto' : mode

/** Funiculars have no transport type of their own, and count as buses everywhere but in name. */
export function coveredModesText(wording: Wording, covers: readonly Coverage[]): string {
  const rest = covers.filter(({ network }) => network !== 'funicular')
  if (rest.length === 0 && covers.length > 0) return wording.t('network.funicular')
  return modesText(wording, modesIn(rest)).replace(
    wording.t('mode.ferry'),
    wording.t(`mode.${modeName('ferry', rest)}`),
  )
}

const regionNames = ({ t }: Wording, codes: readonly string[]): string[] =>
  codes.filter(isRegionCode).map((code) => t(`region.${code}`))

type Places = Pick<Target, 'regionCodes' | 'provinceCodes' | 'airportCodes' | 'townNames'>

const wholeRegions = (area: Places) => area.regionCodes.filter((code) => provincesIn(area, code).length === 0)

export function placeNames(wording: Wording, area: Places): string[] {
  const spots = [
    ...(area.airportCodes ?? []).map((code) => airportName(wording, code)),
    ...(area.townNames ?? []).map((name) => publishedPlaceName(wording, name)),
  ]
  if (spots.length > 0) return spots
  return [
    ...regionNames(wording, wholeRegions(area)),
    ...area.provinceCodes.map((code) => provinceName(wording, code)),
  ]
}

export function placeText(wording: Wording, strike: Strike, most = 3): string {
  if (strike.scope === 'national') return wording.t('place.national')
  const names = [
    ...regionNames(wording, wholeRegions(strike)),
    ...strike.placeNames.flatMap((name) =>
      strike.sector === 'flight' ? airportsFiledAs(wording, name) : publishedPlaceName(wording, name),
    ),
  ]
  return shortList(unique(names), most) || wording.t('place.unknown')
}

export const lineCity = (wording: Wording, line: MetroLine): string =>
  provinceName(wording, CITIES[line.city].provinceCode)

/** "M2", "Metro B", or "Turin metro" for a city's only line. */
export function linesText(wording: Wording, lines: MetroLine[]): string {
  return groupBy(lines, (line) => line.city)
    .map((group) => {
      const [first] = group
      const codes = listText(
        wording,
        group.map((line) => line.code),
      )
      if (METRO_LINES.every((line) => line === first || line.city !== first.city))
        return wording.t('line.metro', { city: lineCity(wording, first) })
      return /^M\d/.test(codes) ? codes : wording.t('line.named', { codes })
    })
    .join(', ')
}

/** A line's name beside its badge, which already shows "M2". */
export const lineTitle = (wording: Wording, line: MetroLine): string =>
  /^M\d/.test(line.code) ? wording.t('line.named', { codes: line.code }) : linesText(wording, [line])

/** What sets some services apart besides their type: their network and their places, where they all have one. */
export function distinctions(wording: Wording, covers: readonly Coverage[]): string[] {
  const [network, ...otherNetworks] = unique(covers.map((one) => one.network))
  const places = covers.every(({ regionCodes }) => regionCodes.length > 0)
    ? covers.flatMap((one) => placeNames(wording, one))
    : []
  return [
    network && network !== 'funicular' && otherNetworks.length === 0 ? wording.t(`network.${network}`) : '',
    shortList(unique(places), 3),
  ].filter(Boolean)
}

/** Companies that strike with the same types. "ACTV, ATVO · Buses, Vaporetti" would give ACTV's buses ATVO's hours. */
function byCompanyTypes(covers: Coverage[]): Coverage[][] {
  if (covers.some(({ companies }) => companies.length === 0)) return [covers]
  const byCompany = groupBy(covers, ({ companies }) => companies.map(companyName).join())
  return groupBy(byCompany, (own) => modesIn(own).join()).map((alike) => alike.flat())
}

function partTitle(wording: Wording, covers: Coverage[], implied: readonly string[]): string {
  const companies = covers.every((one) => one.companies.length > 0)
    ? unique(covers.flatMap((one) => one.companies.map(companyName)))
    : []
  const isImplied = companies.length === implied.length && companies.every((name) => implied.includes(name))
  return [
    isImplied ? '' : shortList(companies, 3),
    coveredModesText(wording, covers),
    ...distinctions(wording, covers),
  ]
    .filter(Boolean)
    .join(' · ')
}

/** What a bar covers: "ATM Milano · Metro, Buses". A company is named where it is not simply `implied`. */
export function coverageTitle(
  wording: Wording,
  covers: readonly Coverage[],
  implied: readonly string[] = [],
): string {
  const rest = covers.filter(({ lineIds }) => lineIds.length === 0)
  const isInRest = (line: Coverage) =>
    rest.some((other) =>
      line.modes.every((mode) => other.modes.includes(mode) && holdsServices(other, line, mode)),
    )
  const lines = linesWithIds(covers.flatMap((one) => (isInRest(one) ? [] : one.lineIds)))
  const parts = byCompanyTypes(rest).map((part) => partTitle(wording, part, implied))
  return [...parts, linesText(wording, lines)].filter(Boolean).join('; ')
}

/** The company that a strike's own name already gives, where it has one alone. */
export const companiesNamed = ({ companies, sectorWide }: Strike): string[] =>
  sectorWide || companies.length > 1 ? [] : companies.map(companyName)

/** An exclusion, to follow "except": "flights to and from Palermo". */
export function exclusionName(wording: Wording, target: Target): string {
  const who = [
    ...operatorsWithIds(target.operatorIds).map(({ name }) => name),
    linesText(wording, linesWithIds(target.lineIds)),
  ]
  const places = placeNames(wording, target).join(', ')
  const isPart = places && target.operatorIds.length > 0 && !freesWholeCompany(target)
  if (who.some(Boolean)) return who.filter(Boolean).join(' · ') + (isPart ? ` (${places})` : '')
  if (places && (target.modes.join() === 'flight' || target.airportCodes))
    return wording.t('strike.flightsAt', { places })
  return [modesText(wording, target.modes), places].filter(Boolean).join(' · ')
}

export const exceptText = (wording: Wording, exceptions: Target[]): string | null =>
  exceptions.length === 0
    ? null
    : wording.t('strike.except', {
        what: shortList(unique(exceptions.map((one) => exclusionName(wording, one))), 3),
      })

/** The user's towns, and their regions that have none. */
export const travelPlaces = (wording: Wording, { regionCodes, towns }: Travel): string[] => [
  ...unique(towns.map((town) => townName(wording, town))),
  ...regionNames(
    wording,
    without(
      regionCodes,
      towns.map(({ provinceCode }) => regionOf(provinceCode)),
    ),
  ),
]
