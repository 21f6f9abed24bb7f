// Names of strikes, transport, places, lines and lanes.
import { CITIES, linesWithIds, type City, type MetroLine } from '@/constants/metroLines'
import { operatorsWithIds } from '@/constants/operators'
import { PROVINCES, isRegionCode } from '@/constants/regions'
import { common, groupBy, unique, without } from '@/lib/lists'
import { provincesIn, type Codes } from '@/lib/strikes/area'
import type { Lane } from '@/lib/strikes/lanes'
import { MODES, type Mode, type Strike } from '@/lib/strikes/model'
import { capitalised, shortList, type Wording } from './wording'

/** The company as published. A phrase for a whole sector is no name, and is translated. */
export function strikeName({ t }: Wording, strike: Strike): string {
  if (!strike.companyIsPhrase) return strike.companyName
  return t(strike.sector === 'general' ? 'strike.general' : 'strike.sectorWide')
}

export const modesText = ({ t }: Wording, modes: Mode[]): string =>
  modes.length === MODES.length
    ? t('mode.all')
    : common(MODES, modes)
        .map((mode) => t(`mode.${mode}`))
        .join(', ')

/** Funiculars have no transport type of their own, and count as buses everywhere but in name. */
export const laneModesText = (wording: Wording, lanes: Lane[], modes: Mode[]): string =>
  lanes.length > 0 && lanes.every((lane) => lane.network === 'funicular')
    ? wording.t('network.funicular')
    : modesText(wording, modes)

const CITY_BY_NAME = new Map(
  Object.entries(CITIES).map(([city, { provinceCode }]) => [
    PROVINCES[provinceCode]!.name.toLowerCase(),
    city as City,
  ]),
)

function placeName({ t }: Wording, published: string): string {
  const lower = published.toLowerCase()
  const city = CITY_BY_NAME.get(lower)
  if (city) return t(`city.${city}`)
  return lower.replace(/[^ '’-]+/g, (word, at) =>
    at > 0 && /^(?:e|d|di|[dns][eu]ll?[ao]?)$/.test(word) ? word : capitalised(word),
  )
}

export const regionNames = ({ t }: Wording, codes: readonly string[]): string[] =>
  codes.filter(isRegionCode).map((code) => t(`region.${code}`))

const wholeRegions = (area: Codes) => area.regionCodes.filter((code) => provincesIn(area, code).length === 0)

const codeNames = (wording: Wording, area: Codes) => [
  ...regionNames(wording, wholeRegions(area)),
  ...area.provinceCodes.map((code) => placeName(wording, PROVINCES[code]?.name ?? code)),
]

export function placeText(wording: Wording, strike: Strike, most = 3): string {
  if (strike.scope === 'national') return wording.t('place.national')
  const names = [
    ...regionNames(wording, wholeRegions(strike)),
    ...strike.placeNames.map((name) => placeName(wording, name)),
  ]
  return shortList(unique(names), most) || wording.t('place.unknown')
}

/** Lines by city: "M1, M2, Rome A, B". */
export function linesText(wording: Wording, lines: MetroLine[]): string {
  return groupBy(lines, (line) => line.city)
    .map((group) => {
      const codes = group.map((line) => line.code).join(', ')
      if (/^M\d/.test(codes)) return codes
      const metro = wording.t('line.metro', { city: wording.t(`city.${group[0].city}`) })
      return codes === 'M' ? metro : `${metro} ${codes}`
    })
    .join(', ')
}

export function laneTitle(wording: Wording, lanes: Lane[]): string {
  const lines = linesWithIds(lanes.flatMap((lane) => lane.lineIds))
  const rest = lanes.filter((lane) => lane.lineIds.length === 0)
  const [first] = rest
  if (!first) return linesText(wording, lines)
  const shared = <Value>(valueOf: (lane: Lane) => Value) =>
    rest.every((lane) => valueOf(lane) === valueOf(first)) ? valueOf(first) : null
  const network = shared((lane) => lane.network)
  const places = rest.every((lane) => lane.provinceCodes.length > 0 || lane.service.regionCodes.length > 0)
    ? unique(
        rest.flatMap((lane) =>
          codeNames(
            wording,
            lane.provinceCodes.length > 0
              ? { regionCodes: [], provinceCodes: lane.provinceCodes }
              : lane.service,
          ),
        ),
      )
    : []
  return [
    laneModesText(wording, rest, unique(rest.flatMap((lane) => lane.modes))),
    network && network !== 'funicular' && wording.t(`network.${network}`),
    shared((lane) => lane.operatorName),
    places.join(', '),
    linesText(wording, lines),
  ]
    .filter(Boolean)
    .join(' · ')
}

/** The exclusions that the reader understood, in the user's language. */
export function exclusionNames(wording: Wording, strike: Strike): string[] {
  const modes = strike.sector === 'general' ? without(MODES, strike.modes) : []
  const targets = strike.exclusions.map((target) => {
    const who = [
      ...operatorsWithIds(target.operatorIds).map(({ name }) => name),
      linesText(wording, linesWithIds(target.lineIds)),
    ].filter(Boolean)
    return who.length > 0
      ? who.join(' · ')
      : [modesText(wording, target.modes), codeNames(wording, target).join(', ')].filter(Boolean).join(' · ')
  })
  return unique([modesText(wording, modes), ...targets]).filter(Boolean)
}
