// Names of towns, provinces and airports. Today uses these, so they must not load the municipalities.
import { AIRPORTS, airportWithCode } from '@/constants/airports'
import { isRegionCode } from '@/constants/regions'
import {
  AIRPORT_WORDS,
  KNOWN_TOWNS,
  LANDMARKS,
  isMainCity,
  mainCityOf,
  type PlaceNames,
} from '@/constants/knownTowns'
import { lazily } from '@/lib/memo'
import { placeKey } from '@/lib/notices/names'
import { regionOf } from '@/lib/strikes/area'
import type { Place } from '@/lib/travel/model'
import { isRegion } from '@/lib/travel/places'
import { capitalised, type Wording } from './wording'

// English names are keys too, since the airports' table is in English.
const namesByKey = lazily(
  () =>
    new Map<string, PlaceNames>(
      [...KNOWN_TOWNS, ...LANDMARKS, ...AIRPORT_WORDS].flatMap((names) =>
        [names.it, names.en ?? names.it].map((name) => [placeKey(name), names] as const),
      ),
    ),
)

function translated({ language }: Wording, name: string): string | undefined {
  const names = namesByKey().get(placeKey(name))
  return names && (names[language] ?? names.it)
}

/** Without the word "airport": "Rom Fiumicino", "Pisa". */
export function airportName(wording: Wording, code: string): string {
  const name = airportWithCode(code)?.name ?? code
  const cityAndRest = name.split(/ (.+)/, 2)
  return translated(wording, name) ?? cityAndRest.map((part) => translated(wording, part) ?? part).join(' ')
}

export const townName = (wording: Wording, place: Place): string =>
  place.airportCode
    ? airportName(wording, place.airportCode)
    : (place.names?.[wording.language] ?? translated(wording, place.name) ?? place.name)

/** A province goes by its main city. */
export function provinceName({ language }: Wording, code: string): string {
  const city = mainCityOf(code)
  return city ? (city[language] ?? city.it) : code
}

/** The names of a user's towns, with an airport's code, and the province where two would read alike. */
export function distinctTownNames(wording: Wording, towns: Place[]): string[] {
  const names = towns.map((town) => townName(wording, town))
  return towns.map(({ provinceCode, airportCode }, index) => {
    const name = names[index]!
    if (airportCode) return `${name} (${airportCode})`
    const hasNamesake = towns.some((other, at) => at !== index && !other.airportCode && names[at] === name)
    return hasNamesake ? `${name} (${provinceName(wording, provinceCode)})` : name
  })
}

/** A region's largest cities, for those who do not know that Rome is in Lazio. */
export const mainCitiesText = ({ language }: Wording, regionCode: string): string =>
  KNOWN_TOWNS.filter((town) => regionOf(town.provinceCode) === regionCode)
    .slice(0, 3)
    .map((town) => town[language] ?? town.it)
    .join(', ')

/** What tells a place from its namesakes: "Province of Lecce · Apulia", "Airport · FCO · Lazio". */
export function whereaboutsText(wording: Wording, place: Place): string {
  const { t } = wording
  const { provinceCode, provinceCodes, airportCode } = place
  if (isRegion(place)) return t('place.region')
  if (provinceCodes) return provinceCodes.map((code) => provinceName(wording, code)).join(', ')
  const regionCode = regionOf(provinceCode)
  return [
    airportCode
      ? `${t('place.airport')} · ${airportCode}`
      : !isMainCity(place) && t('place.province', { city: provinceName(wording, provinceCode) }),
    isRegionCode(regionCode) && t(`region.${regionCode}`),
  ]
    .filter(Boolean)
    .join(' · ')
}

const LINKING_WORD = /^(?:e|d|de|di|[dns][eu]ll?[ao]?)$/

/** A place as the calendar writes it, in capitals. */
export const publishedPlaceName = (wording: Wording, published: string): string =>
  translated(wording, published) ??
  published
    .toLowerCase()
    .replace(/[^ '’-]+/g, (word, at) => (at > 0 && LINKING_WORD.test(word) ? word : capitalised(word)))

/** The calendar files an airport under its province, which few travellers know: Malpensa is in Varese's. */
export function airportsFiledAs(wording: Wording, published: string): string[] {
  const isPublished = (name = '') => placeKey(name) === placeKey(published)
  const airports = AIRPORTS.filter(({ provinceCode }) => isPublished(mainCityOf(provinceCode)?.it))
  const goesByCity =
    airports.length === 0 ||
    airports.some(({ names }) => placeKey(names.join()).includes(placeKey(published)))
  return (goesByCity ? [published] : airports.map(({ names }) => names[0]!)).map((name) =>
    publishedPlaceName(wording, name),
  )
}
