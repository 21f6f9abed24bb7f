// Finds towns and airports by what someone types. It loads the municipalities, so import it on demand.
import { distance } from 'fastest-levenshtein'
import { AIRPORTS, type Airport } from '@/constants/airports'
import { AIRPORT_WORDS, KNOWN_TOWNS, LANDMARKS, mainCityOf, type PlaceNames } from '@/constants/knownTowns'
import { lazily } from '@/lib/memo'
import { listMunicipalities } from '@/lib/notices/municipalities'
import { fold, nameWords } from '@/lib/notices/names'
import type { Place } from './model'
import { isSamePlace } from './towns'

export type AirportOrder = 'first' | 'last' | 'none'

const MOST_RESULTS = 8
/** In words. Each length tried is another pass over the municipalities. */
const LONGEST_LEAD = 3
const WORDS_FOR_AIRPORT = 'aeroporto airport aéroport Flughafen аеропорт'

/** Plain words between spaces. Cyrillic's several i and e are one each, so that any keyboard finds them. */
const spelled = (text: string) =>
  fold(text)
    .replace(/ß/g, 'ss')
    .replace(/[іы]/g, 'и')
    .replace(/[єэ]/g, 'е')
    .replace(/[^a-z0-9а-я \n]/g, ' ')

const joined = (words: string) => words.replace(/ /g, '')

/** A well-known place: each of its names without spaces, and all their words, each after a space. */
type Known = { place: Place; keys: string[]; words: string }

function known(place: Place, names: string[], moreWords = ''): Known {
  const spellings = spelled(names.join('\n'))
  return {
    place,
    keys: joined(spellings).split('\n'),
    words: ` ${spellings.replace(/\n/g, ' ')} ${spelled(moreWords)}`,
  }
}

const inEveryLanguage = ({ it, en, fr, de, uk }: PlaceNames) =>
  [it, en, fr, de, uk].flatMap((name) => name ?? [])

function knownAirport({ code, name, names, provinceCode, cityProvinceCode }: Airport): Known {
  const city = mainCityOf(cityProvinceCode ?? provinceCode)
  const translations = [...KNOWN_TOWNS, ...LANDMARKS, ...AIRPORT_WORDS]
    .filter((part) => name.includes(part.en ?? part.it) || (cityProvinceCode && part === city))
    .flatMap(inEveryLanguage)
  return known(
    { name, provinceCode, airportCode: code },
    [code, name, ...names, ...translations],
    WORDS_FOR_AIRPORT,
  )
}

/** Building this takes longer than a keystroke may, so a search field calls it ahead. */
export const prepareSearch = lazily(() => {
  const { names, onLine } = listMunicipalities()
  const words = ` ${spelled(names).replace(/\n/g, '\n ')}`
  return {
    towns: [...KNOWN_TOWNS, ...LANDMARKS].map((town) =>
      known({ name: town.it, provinceCode: town.provinceCode }, inEveryLanguage(town)),
    ),
    airports: AIRPORTS.filter((airport) => !airport.cargoOnly).map(knownAirport),
    municipalities: { keys: joined(words).split('\n'), words: words.split('\n'), onLine },
  }
})

type Query = { key: string; wordStarts: string[] }

function readQuery(typed: string): Query {
  const text = spelled(typed).replace(/\n/g, ' ')
  // "Reggio di Calabria" must find a name that has no "di".
  const words = text.split(' ').filter((word) => /[а-я]/.test(word) || nameWords(word).length > 0)
  const key = joined(text)
  return { key, wordStarts: (words.length > 0 ? words : [key]).map((word) => ` ${word}`) }
}

const hasWords = (words: string, { wordStarts }: Query) => wordStarts.every((start) => words.includes(start))

/** The places whose name is the query, those whose name starts with it, and those that have its words. */
type Matches = Record<'whole' | 'start' | 'words', Place[]>

function matchKnown(entries: Known[], query: Query): Matches {
  const where = (test: (entry: Known) => boolean) => entries.filter(test).map(({ place }) => place)
  return {
    whole: where(({ keys }) => keys.includes(query.key)),
    start: where(({ keys }) => keys.some((key) => key.startsWith(query.key))),
    words: where(({ words }) => hasWords(words, query)),
  }
}

function matchMunicipalities(query: Query): Matches {
  const { keys, words, onLine } = prepareSearch().municipalities
  const lines: Record<keyof Matches, number[]> = { whole: [], start: [], words: [] }
  const firstWord = query.wordStarts[0]!
  for (let line = 0; line < keys.length; line++) {
    if (keys[line]!.startsWith(query.key)) lines[keys[line] === query.key ? 'whole' : 'start'].push(line)
    else if (words[line]!.includes(firstWord) && hasWords(words[line]!, query)) lines.words.push(line)
  }
  // The shortest names are the closest to what was typed.
  const closest = (found: number[]) =>
    found
      .sort((a, b) => keys[a]!.length - keys[b]!.length || a - b)
      .slice(0, MOST_RESULTS)
      .map(onLine)
  return { whole: closest(lines.whole), start: closest(lines.start), words: closest(lines.words) }
}

/** Well-known places one slip away. Shorter names are too alike to guess between. */
const nearMisses = (entries: Known[], { key }: Query): Place[] =>
  entries
    .filter(({ keys }) => key.length > 4 && keys.some((name) => distance(name, key) === 1))
    .map(({ place }) => place)

function townsNamed(typed: string): Place[] {
  const query = readQuery(typed)
  if (query.key === '') return []
  return [...matchKnown(prepareSearch().towns, query).whole, ...matchMunicipalities(query).whole]
}

/** The town that leads "Roma Termini" or "Castro (LE)". */
function townsLeading(typed: string): Place[] {
  const words = spelled(typed).trim().split(/\s+/)
  for (let count = Math.min(words.length - 1, LONGEST_LEAD); count > 0; count--) {
    const towns = townsNamed(words.slice(0, count).join(' '))
    if (towns.length > 0) return towns
  }
  return []
}

function firstFew(places: Place[]): Place[] {
  const few: Place[] = []
  for (const place of places) {
    if (few.length < MOST_RESULTS && !few.some((other) => isSamePlace(other, place))) few.push(place)
  }
  return few
}

/** The best few matches, big cities first. */
export function searchPlaces(typed: string, airportOrder: AirportOrder = 'last'): Place[] {
  const query = readQuery(typed)
  if (query.key === '') return []
  const index = prepareSearch()
  const offeredAirports = airportOrder === 'none' ? [] : index.airports
  const towns = matchKnown(index.towns, query)
  const others = matchMunicipalities(query)
  const { whole, start, words } = matchKnown(offeredAirports, query)
  const airports = [...whole, ...start, ...words]
  const best = [...towns.whole, ...towns.start, ...others.whole, ...towns.words]
  const ranked = [
    ...(airportOrder === 'first' ? [...airports, ...best] : [...best, ...airports]),
    ...others.start,
    ...others.words,
  ]
  if (ranked.length > 0) return firstFew(ranked)
  const wellKnown = airportOrder === 'first' ? [offeredAirports, index.towns] : [index.towns, offeredAirports]
  return firstFew([...nearMisses(wellKnown.flat(), query), ...townsLeading(typed)])
}

/** The town that was typed in full, if there is only one of that name. */
export function onlyTownNamed(typed: string): Place | undefined {
  const [town, namesake] = firstFew(townsNamed(typed))
  return namesake ? undefined : town
}
