// The notice around a text says which of its words are places and companies.
import { AIRPORTS, type Airport } from '@/constants/airports'
import { intersects } from '@/lib/lists'
import { provincesWithMunicipality } from '../../municipalities'
import { inTitleCase, nameWords, placeKey } from '../../names'
import { operatorsAmong } from '../../operatorNames'
import { province, type RegionOrProvince } from '../../places'
import { TOWN_ALIASES } from '../../placeVocabulary'
import { setOf } from '../words/lexicon'
import type { Notice } from '../notice'
import { has, isIdle, isSeparator, quote, tokenOf, type Meaning, type MeaningOf, type Token } from '../tokens'
import { EVERYDAY_NAMES } from '../words/vocabulary'

const commonNames = setOf(EVERYDAY_NAMES)
const UNKNOWN: Meaning = { kind: 'unknown' }

/** `isItem` is true in a list of exclusions, where a name is expected and may lie outside the notice's area. */
type Context = Notice & { isItem: boolean }

const isInArea = ({ regionCode }: RegionOrProvince, { area }: Notice) =>
  area.regionCodes.length === 0 || area.unplaced || area.regionCodes.includes(regionCode)

function operatorOf(
  { candidates = [] }: MeaningOf<'name'>,
  { area, trade, isItem }: Context,
): Meaning | null {
  const operators = operatorsAmong(candidates, area)
  // A contractor's notice may name the airport company that it works for, and a railway's the track that it runs on.
  const isClient =
    (trade.indirect || (!trade.sectorWide && operators.every(({ role }) => role === 'track'))) &&
    !isItem &&
    !operators.some(({ id }) => trade.companies.some(({ operatorId }) => operatorId === id))
  if (isClient && operators.length > 0) return { kind: 'neutral' }
  const inSector = operators.filter(({ modes }) => trade.sectorWide || intersects(modes, trade.modes))
  return inSector.length > 0 ? { kind: 'operator', operatorIds: inSector.map(({ id }) => id) } : null
}

/** A city's airports: the one that bears its name, or else those that its strikes are filed under. */
function airportsOf(place: RegionOrProvince | undefined, named: Airport[] | undefined): Airport[] {
  if (!place) return named ?? []
  const code = place.provinceCode
  if (code === null) return []
  return (
    named ??
    AIRPORTS.filter(
      (airport) =>
        airport.provinceCode === code ||
        (airport.cityProvinceCode === code && airport.filedUnder?.includes(code)),
    )
  )
}

function placeOf(token: Token, { place, airports }: MeaningOf<'name'>, notice: Context): Meaning | null {
  if (!place && !airports) return null
  const town = place ? null : townOf([token], notice)
  const where = place ?? town?.place ?? province(airports![0]!.provinceCode)
  // A flight's other end is outside the area that its strike is filed under.
  const mayBeFar = notice.isItem || (airports !== undefined && notice.trade.modes.join() === 'flight')
  if (!mayBeFar && !isInArea(where, notice)) return null
  return {
    kind: 'place',
    place: where,
    town: town?.town,
    airports: airportsOf(place, airports),
    isAirport: !place && !town,
  }
}

function townOf(words: Token[], notice: Notice): MeaningOf<'place'> | null {
  const written = quote(words)
  const town = TOWN_ALIASES[written.toLowerCase()] ?? inTitleCase(written)
  if (placeKey(town) === '') return null
  const places = provincesWithMunicipality(placeKey(town))
    .map(province)
    .filter((place) => isInArea(place, notice))
  return places.length === 1
    ? { kind: 'place', place: places[0]!, town, airports: [], isAirport: false }
    : null
}

const LONGEST_TOWN = 4

/** The longest municipality that starts at a word, as one token and the number of words in it. */
function townAt(words: Token[], at: number, notice: Notice): [Token, number] | null {
  for (let count = Math.min(LONGEST_TOWN, words.length - at); count > 0; count--) {
    const name = words.slice(at, at + count)
    const town = has(name, 'unknown') && !name.some(isSeparator) && !has(name, 'open') && townOf(name, notice)
    if (town) return [tokenOf(name, town), count]
  }
  return null
}

/** Whether there is evidence that a word is a name, apart from its spelling. */
function isExpected(words: Token[], at: number, notice: Context): boolean {
  const before = words.slice(Math.max(at - 2, 0), at)
  return notice.area.scope !== 'national' || has(before, 'placeWord', 'firms', 'route') || notice.isItem
}

/** A name that several companies share is told by the place after it: "AMT (Genova)". */
function withPlaceAfter(words: Token[], at: number, notice: Context): Context {
  const next = words.slice(at + 1).find((word) => !isIdle(word) && word.kind !== 'dash')
  const place = next?.meaning.kind === 'name' && next.meaning.place
  if (!place || !place.provinceCode || !isInArea(place, notice)) return notice
  return {
    ...notice,
    area: { ...notice.area, regionCodes: [place.regionCode], provinceCodes: [place.provinceCode] },
  }
}

function confirmed(words: Token[], at: number, notice: Context): Token {
  const token = words[at]!
  const { meaning } = token
  if (meaning.kind === 'name') {
    const isDoubtful = commonNames.has(quote([token]).toLowerCase()) && !isExpected(words, at, notice)
    const operator = operatorOf(meaning, notice) ?? operatorOf(meaning, withPlaceAfter(words, at, notice))
    return tokenOf([token], (!isDoubtful && (operator ?? placeOf(token, meaning, notice))) || UNKNOWN)
  }
  const { companies } = notice.trade
  const isCompany =
    meaning.kind === 'unknown' && companies.some(({ name }) => nameWords(name).includes(token.key))
  return isCompany ? tokenOf([token], { kind: companies.length > 1 ? 'otherCompany' : 'neutral' }) : token
}

/** "Trezzo (MI)". */
const isProvinceTag = (words: Token[], at: number, previous?: Token) =>
  (previous?.kind === 'place' || previous?.kind === 'operator') &&
  words[at]!.kind === 'open' &&
  /^[a-z]{2}$/.test(words[at + 1]?.key ?? '') &&
  words[at + 2]?.kind === 'close'

export function withNames(words: Token[], notice: Notice, isItem = false): Token[] {
  if (!has(words, 'name', 'unknown')) return words
  const context = { ...notice, isItem }
  const named: Token[] = []
  for (let at = 0; at < words.length;) {
    const town = isExpected(words, at, context) ? townAt(words, at, notice) : null
    const tag: [Token, number] | false = isProvinceTag(words, at, named.at(-1)) && [
      tokenOf(words.slice(at, at + 3), { kind: 'close' }),
      3,
    ]
    const [token, count] = tag || town || [confirmed(words, at, context), 1]
    named.push(token)
    at += count
  }
  return named
}
