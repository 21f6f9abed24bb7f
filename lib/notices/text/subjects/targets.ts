// The modes, lines, companies and places that some words name.
import { CITIES, METRO_LINES } from '@/constants/metroLines'
import { MODES, type Mode } from '@/constants/modes'
import { unique } from '@/lib/lists'
import { holdsProvince, type Codes } from '@/lib/strikes/area'
import type { Target } from '@/lib/strikes/model'
import { province, type RegionOrProvince } from '../../places'
import type { Notice } from '../notice'
import { has, meaningsOf, type MeaningOf, type Token } from '../tokens'
import { LOCAL_TRANSPORT, SURFACE_ROUTES, type ModeWords } from '../words/vocabulary'

export type Places = Pick<Target, 'regionCodes' | 'provinceCodes' | 'airportCodes' | 'townNames'>

export const EVERYWHERE: Places = { regionCodes: [], provinceCodes: [] }

/** `modeWords` holds the lines too: a metro line, or a route on the surface. */
export type Named = Target & { modeWords: ModeWords[] }

const METRO_LINE: ModeWords = { words: '', modes: ['metro'] }
const UNKNOWN_METRO_LINE: ModeWords = { words: '', modes: ['metro'], partial: true }
const LOCAL_TRAINS: ModeWords = { words: '', modes: ['train'], partial: true }

export function modesMeant(entries: ModeWords[]): Mode[] {
  const narrow = entries.filter((entry) => entry.modes.length < MODES.length)
  // "divisione ferro, linee vesuviane" narrows down, where "superficie, metropolitana" lists.
  const isNarrowed = (entry: ModeWords) =>
    entry.vague &&
    !entry.network &&
    narrow.some((other) => !other.vague && entry.modes.includes(other.modes[0]!))
  const meant = narrow.filter((entry) => !isNarrowed(entry))
  return unique((meant.length > 0 ? meant : entries).flatMap((entry) => entry.modes))
}

const codesOf = (places: RegionOrProvince[]): Codes => ({
  regionCodes: unique(places.map(({ regionCode }) => regionCode)),
  provinceCodes: unique(places.flatMap(({ provinceCode }) => provinceCode ?? [])),
})

/** In "Milano Orio al Serio" the city only introduces its airport. */
const isAirportsCity = (words: Token[], at: number) => {
  const [city, next] = meaningsOf(words.slice(at, at + 2), 'place')
  return (
    city !== undefined &&
    !city.town &&
    !city.isAirport &&
    next !== undefined &&
    (next.isAirport || Boolean(next.town)) &&
    next.airports.length > 0
  )
}

function placesOf(words: Token[], isByAir: boolean): Places {
  const places = meaningsOf(isByAir ? words.filter((_, at) => !isAirportsCity(words, at)) : words, 'place')
  if (places.length === 0) return EVERYWHERE
  if (places.every(({ airports, isAirport }) => airports.length > 0 && (isByAir || isAirport))) {
    const airports = unique(places.flatMap((place) => place.airports))
    const codes = codesOf(airports.map(({ provinceCode }) => province(provinceCode)))
    return { ...codes, airportCodes: airports.map(({ code }) => code) }
  }
  const codes = codesOf(places.map(({ place }) => place))
  return places.every(({ town }) => town)
    ? { ...codes, townNames: unique(places.map(({ town }) => town!)) }
    : codes
}

function linesOf({ codes, ofMetro }: MeaningOf<'lines'>, where: Codes) {
  const isCalled = (code: string) =>
    codes.includes(code) || (ofMetro && codes.includes(code.replace('m', '')))
  const lines = METRO_LINES.filter(
    (line) => isCalled(line.code.toLowerCase()) && holdsProvince(where, CITIES[line.city].provinceCode),
  )
  const isPlain = lines.length === codes.length
  if (isPlain) return { lineIds: lines.map(({ id }) => id), entries: [METRO_LINE] }
  // Route 46/B is no metro line, but "linee A e 46" may hold one.
  const mayHoldMetro = ofMetro || lines.some(({ code }) => code.toLowerCase() === codes[0])
  return {
    lineIds: [],
    entries: [...(mayHoldMetro ? [UNKNOWN_METRO_LINE] : []), ...(ofMetro ? [] : [SURFACE_ROUTES])],
  }
}

export function namedIn(words: Token[], { area, trade }: Notice): Named {
  const entries = meaningsOf(words, 'mode').map(({ entry }) =>
    trade.isRailway && entry === LOCAL_TRANSPORT ? LOCAL_TRAINS : entry,
  )
  const isByAir = (entries.length > 0 ? modesMeant(entries) : trade.modes).join() === 'flight'
  const places = placesOf(words, isByAir)
  const lines = meaningsOf(words, 'lines').map((one) => linesOf(one, has(words, 'place') ? places : area))
  const modeWords = [...entries, ...lines.flatMap((one) => one.entries)]
  return {
    ...places,
    modes: modesMeant(modeWords),
    operatorIds: unique(meaningsOf(words, 'operator').flatMap(({ operatorIds }) => operatorIds)),
    lineIds: unique(lines.flatMap(({ lineIds }) => lineIds)),
    modeWords,
  }
}

export const placesIn = ({ regionCodes, provinceCodes, airportCodes, townNames }: Places): Places => ({
  regionCodes,
  provinceCodes,
  ...(airportCodes && { airportCodes }),
  ...(townNames && { townNames }),
})

export const namesPlace = (target: Places): boolean => target.regionCodes.length > 0

export const namesPlaceOrCompany = (target: Target): boolean =>
  target.operatorIds.length > 0 || target.lineIds.length > 0 || namesPlace(target)

/** "Airports" are a part of air transport, but the airport of a place is all of it there. */
export const isPartOfMode = (named: Named): boolean =>
  named.modeWords.some((entry) => entry.partial && !(entry.modes[0] === 'flight' && namesPlace(named)))
