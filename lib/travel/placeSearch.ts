// The places to offer while someone types. It loads the municipalities, so import it on demand.
import { distance } from 'fastest-levenshtein'
import { uniqueBy } from '@/lib/lists'
import type { Place } from './model'
import { municipalityIndex, unlinked, wellKnownIndex, wordsOf, type Found, type Known } from './placeIndex'
import { placeNamed, placesMentioned, type AirportOrder } from './placeNamed'

export { placeNamed }

const MOST_RESULTS = 8

/** Each takes longer than a keystroke may, so a search field calls them ahead. */
export const PREPARATIONS = [wellKnownIndex, municipalityIndex]

type Query = { key: string; wordStarts: string[] }

function readQuery(typed: string): Query {
  const words = wordsOf(typed)
  return { key: words.join(''), wordStarts: unlinked(` ${words.join(' ')}`).split(/(?= )/) }
}

const hasWords = (words: string, { wordStarts }: Query) => wordStarts.every((start) => words.includes(start))

const asFound = (place: Place): Found => ({ place })

/** The places whose name is the query, those whose name starts with it, and those that have its words. */
type Matches<Item = Found> = Record<'whole' | 'start' | 'words', Item[]>

function matchKnown(entries: Known[], query: Query): Matches {
  const matches: Matches = { whole: [], start: [], words: [] }
  const firstLetter = ` ${query.key[0]}`
  for (const { found, keys, words } of entries) {
    if (words.includes(firstLetter) && keys.some((key) => key.startsWith(query.key)))
      matches[keys.includes(query.key) ? 'whole' : 'start'].push(found)
    else if (words.includes(query.wordStarts[0]!) && hasWords(words, query)) matches.words.push(found)
  }
  return matches
}

function matchMunicipalities(query: Query): Matches {
  const { keys, words, onLine } = municipalityIndex()
  const lines: Matches<number> = { whole: [], start: [], words: [] }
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
      .map((line) => asFound(onLine(line)))
  return { whole: closest(lines.whole), start: closest(lines.start), words: closest(lines.words) }
}

/** Well-known places one slip away. Shorter names are too alike to guess between. */
function nearMisses(entries: Known[], { key }: Query): Found[] {
  const isNear = (name: string) => Math.abs(name.length - key.length) < 2 && distance(name, key) === 1
  return key.length > 4 ? entries.filter(({ keys }) => keys.some(isNear)).map(({ found }) => found) : []
}

const firstFew = (all: Found[]): Found[] =>
  uniqueBy(all, ({ place }) => [place.name, place.provinceCode, place.airportCode].join()).slice(
    0,
    MOST_RESULTS,
  )

/** The best few matches, big cities first. */
export function searchPlaces(typed: string, airportOrder: AirportOrder = 'last'): Found[] {
  const query = readQuery(typed)
  if (query.key === '') return []
  const index = wellKnownIndex()
  const towns = matchKnown(index.towns.known, query)
  const sights = matchKnown(index.sights.known, query)
  const others = matchMunicipalities(query)
  const airports = Object.values(matchKnown(index.airports.known, query)).flat()
  const named = placeNamed(typed, airportOrder)
  const best = [
    towns.whole,
    sights.whole,
    towns.start,
    named ? [asFound(named)] : [],
    others.whole,
    towns.words,
  ].flat()
  const ranked = [
    ...(airportOrder === 'first' ? [airports, best] : [best, airports]),
    sights.start,
    others.start,
    sights.words,
    others.words,
  ].flat()
  if (ranked.length > 0) return firstFew(ranked)
  const wellKnown = airportOrder === 'first' ? [index.airports, index.towns] : [index.towns, index.airports]
  return firstFew([
    ...wellKnown.flatMap(({ known }) => nearMisses(known, query)),
    ...placesMentioned(typed, airportOrder).map(asFound),
  ])
}
