// What Enter takes: the one place that a text names in full. A beginning or a slip is only ever offered.
import { KNOWN_TOWNS, isMainCity } from '@/constants/knownTowns'
import { AIRPORT, COMMON_NAMES, FEATURE_WORDS, LAKE, NEUTRAL_WORDS } from '@/constants/places/words'
import { intersects } from '@/lib/lists'
import { lazily } from '@/lib/memo'
import { joinNames } from './longestNames'
import type { Place } from './model'
import { municipalityIndex, unlinked, wellKnownIndex, wordsOf } from './placeIndex'
import { surroundingsOf } from './places'

export type AirportOrder = 'first' | 'last'

const BIG_CITIES = 12
const PROVINCE_INITIALS = /\(\s*[a-z]{2}\s*\)/i

const vocabulary = lazily(() => ({
  airport: wordsOf(AIRPORT),
  lake: wordsOf(LAKE),
  features: wordsOf(`${FEATURE_WORDS} ${AIRPORT}`),
  neutral: wordsOf(NEUTRAL_WORDS),
  commonNames: COMMON_NAMES.split(',').map((name) => wordsOf(name).join('')),
}))

/** The places that one name may mean. `obscure` ones count only where no well-known one fits. */
type Name = { wellKnown: Place[]; obscure: Place[] }

function nameWith(key: string, prefersAirports: boolean): Name | undefined {
  const { towns, sights, airports } = wellKnownIndex()
  const order = prefersAirports ? [airports, towns, sights] : [towns, sights, airports]
  const wellKnown = order.map(({ named }) => named(key)).find((places) => places.length > 0) ?? []
  const obscure = municipalityIndex().named(key)
  return wellKnown.length + obscure.length > 0 ? { wellKnown, obscure } : undefined
}

/** The names in a text, each as long as it can be, and the words that are left. */
function readNames(typed: string, airportOrder: AirportOrder): { names: Name[]; rest: string[] } {
  const { airport, lake, features, neutral } = vocabulary()
  const words = wordsOf(unlinked(` ${wordsOf(typed.replace(PROVINCE_INITIALS, '')).join(' ')}`))
  const prefersAirports = airportOrder === 'first' || intersects(words, airport)
  const nameOf = (key: string) => {
    if (features.includes(key) || neutral.includes(key)) return undefined
    return (intersects(words, lake) && nameWith(`lago${key}`, false)) || nameWith(key, prefersAirports)
  }
  const keys = joinNames(words, nameOf)
  const isLeft = (key: string) => !nameOf(key) && !neutral.includes(key) && !/^t?\d+$/.test(key)
  return { names: keys.flatMap((key) => nameOf(key) ?? []), rest: keys.filter(isLeft) }
}

const allOf = ({ wellKnown, obscure }: Name) => [...wellKnown, ...obscure]

const areTogether = (a: Place, b: Place) => intersects(surroundingsOf(a), surroundingsOf(b))

/** An airport or a district is narrower than its city, and a city than its region. */
function breadth(place: Place): number {
  if (place.airportCode) return -1
  return place.provinceCodes?.length ?? Number(isMainCity(place))
}

/** The big cities have too many stations to list, and each is named "Milano …" on its tickets. */
function cityOfStation(firstWord: string | undefined, [first, ...others]: Name[]): Place | undefined {
  const city = first?.wellKnown[0]
  const isBig = KNOWN_TOWNS.slice(0, BIG_CITIES).some(({ it }) => it.toLowerCase() === firstWord)
  if (!city || !isBig) return undefined
  const elsewhere = others.flatMap(({ wellKnown }) => wellKnown).filter((other) => !areTogether(city, other))
  return elsewhere.length === 0 ? city : undefined
}

/** "Bellagio, Lake Como" names one place, since its parts agree. "Rome Milan" and "Naples, Florida" name none. */
export function placeNamed(typed: string, airportOrder: AirportOrder = 'last'): Place | undefined {
  const { features, neutral, commonNames } = vocabulary()
  const { names, rest } = readNames(typed, airportOrder)
  const ownWords = wordsOf(typed).filter((word) => !neutral.includes(word))
  if (commonNames.includes(ownWords.join(''))) return undefined
  const fitsAll = (place: Place) =>
    names.every((name) => allOf(name).some((other) => areTogether(place, other)))
  const meanings = names.map(({ wellKnown, obscure }) =>
    wellKnown.some(fitsAll) || rest.length > 0 ? wellKnown.filter(fitsAll) : obscure.filter(fitsAll),
  )
  const isUnderstood =
    rest.every((word) => features.includes(word)) && meanings.every(({ length }) => length === 1)
  if (!isUnderstood) return cityOfStation(ownWords[0], names)
  return meanings.flat().sort((a, b) => breadth(a) - breadth(b))[0]
}

/** Every place that is named somewhere in a text, such as an address. */
export const placesMentioned = (typed: string, airportOrder: AirportOrder): Place[] =>
  readNames(typed, airportOrder).names.flatMap(allOf)
