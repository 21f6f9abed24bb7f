// Every name that the place search knows. It loads the municipalities, so import it on demand.
import { AIRPORTS, type Airport } from '@/constants/airports'
import { AIRPORT_WORDS, KNOWN_TOWNS, LANDMARKS, mainCityOf, type PlaceNames } from '@/constants/knownTowns'
import { VISITED_PLACES } from '@/constants/places'
import { AIRPORT, LINKING_WORDS } from '@/constants/places/words'
import { isRegionCode } from '@/constants/regions'
import { unique } from '@/lib/lists'
import { lazily } from '@/lib/memo'
import { listMunicipalities } from '@/lib/notices/municipalities'
import { fold } from '@/lib/notices/names'
import { provincesOfRegion, regionOf } from '@/lib/strikes/area'
import type { Place } from './model'

/** Plain words between spaces. Cyrillic has many spellings of an Italian name, so what varies is dropped. */
const spelled = (text: string): string =>
  fold(text)
    .replace(/ß/g, 'ss')
    .replace(/[іы]/g, 'и')
    .replace(/[єэ]/g, 'е')
    .replace(/ґ/g, 'г')
    .replace(/ь|([а-я])(?=\1)/g, '')
    .replace(/[^a-z0-9а-я \n]/g, ' ')

export const wordsOf = (text: string): string[] => spelled(text).match(/\S+/g) ?? []

export const joined = (words: string): string => words.replace(/ /g, '')

const LINK = new RegExp(` (?:${LINKING_WORDS.replace(/ /g, '|')})(?= )`, 'g')

/** "Reggio di Calabria" is "Reggio Calabria". Each word comes after a space, and a name's last one stays. */
export const unlinked = (words: string): string => words.replace(LINK, '')

/** `alias` is the station, district or sight that stands for the place. */
export type Found = { place: Place; alias?: string }

/** `moreWords` help to find it, but do not name it. */
type Entry = Found & { names: string[]; moreWords?: string }

/** A well-known place: each of its names without spaces, and all their words, each after a space. */
export type Known = { found: Found; keys: string[]; words: string }

const inEveryLanguage = ({ it, en, fr, de, uk }: PlaceNames) =>
  [it, en, fr, de, uk].flatMap((name) => name ?? [])

function areaWith(codes: string): Pick<Place, 'provinceCode' | 'provinceCodes'> {
  if (isRegionCode(codes)) {
    const { provinceCode } = KNOWN_TOWNS.find((town) => regionOf(town.provinceCode) === codes)!
    return { provinceCode, provinceCodes: provincesOfRegion(codes) }
  }
  const provinceCodes = codes.split(' ')
  return { provinceCode: provinceCodes[0]!, ...(provinceCodes.length > 1 && { provinceCodes }) }
}

function translationsAmong([, ...others]: string[]): Pick<Place, 'names'> {
  const [en, fr, de, uk] = others
  return others.length === 0 ? {} : { names: uk ? { en, fr, de, uk } : { uk: others[0] } }
}

function townsAndSights(): { towns: Entry[]; sights: Entry[] } {
  const towns = new Map<string, Entry>()
  for (const town of [...KNOWN_TOWNS, ...LANDMARKS]) {
    const { it: name, provinceCode } = town
    towns.set(provinceCode + name, { place: { name, provinceCode }, names: inEveryLanguage(town) })
  }
  const sights = VISITED_PLACES.flatMap(([codes, entries]) =>
    entries
      .replace(/\s+/g, ' ')
      .split(/; ?/)
      .slice(0, -1)
      .flatMap((entry) => {
        const [own, aliases] = entry.split(': ')
        const names = own!.split(' / ')
        const name = names[0]!
        const town = towns.get(codes + name) ?? {
          place: { name, ...areaWith(codes), ...translationsAmong(names) },
          names,
        }
        towns.set(codes + name, town)
        const moreWords = aliases && spelled(unique(town.names).join(' '))
        return (aliases?.split(', ') ?? []).map((alias) => ({
          place: town.place,
          alias,
          names: [alias],
          moreWords,
        }))
      }),
  )
  return { towns: [...towns.values()], sights }
}

function airportEntry({ code, name, names, provinceCode, cityProvinceCode }: Airport): Entry {
  const city = mainCityOf(cityProvinceCode ?? provinceCode)
  const parts = [...KNOWN_TOWNS, ...LANDMARKS, ...AIRPORT_WORDS].filter(
    (part) => name.includes(part.en ?? part.it) || (cityProvinceCode && part === city),
  )
  const own = parts.filter((part) => name.endsWith(part.en ?? part.it))
  return {
    place: { name, provinceCode, airportCode: code },
    names: [code, name, ...names, ...own.flatMap(inEveryLanguage)],
    moreWords: spelled([AIRPORT, ...parts.flatMap(inEveryLanguage)].join(' ')),
  }
}

/** Names, a line each, as words. One text is far quicker to fold than thousands. */
const spelledLines = (names: string) => ` ${spelled(names).replace(/\n/g, '\n ')}`

/** Looks up the lines that hold a whole name, given without spaces or linking words. */
function wholeNames(lines: string): (key: string) => number[] {
  const keys = joined(unlinked(lines)).split('\n')
  const lastLines = new Map<string, number>()
  const earlierLines: (number | undefined)[] = []
  for (let line = 0; line < keys.length; line++) {
    earlierLines.push(lastLines.get(keys[line]!))
    lastLines.set(keys[line]!, line)
  }
  return (key) => {
    const found = []
    for (let line = lastLines.get(key); line !== undefined; line = earlierLines[line]) found.unshift(line)
    return found
  }
}

function indexed(entries: Entry[]) {
  const lines = spelledLines(entries.flatMap(({ names }) => names).join('\n'))
  const [words, keys] = [lines.split('\n'), joined(lines).split('\n')]
  const placeOnLine: Place[] = []
  const known = entries.map(({ place, alias, names, moreWords = '' }): Known => {
    const first = placeOnLine.length
    const end = placeOnLine.push(...names.map(() => place))
    return {
      found: { place, alias },
      keys: keys.slice(first, end),
      words: `${words.slice(first, end).join('')} ${moreWords}`,
    }
  })
  const linesNamed = wholeNames(lines)
  return { known, named: (key: string) => unique(linesNamed(key).map((line) => placeOnLine[line]!)) }
}

export const wellKnownIndex = lazily(() => {
  const { towns, sights } = townsAndSights()
  const airports = AIRPORTS.filter((airport) => !airport.cargoOnly).map(airportEntry)
  return { towns: indexed(towns), sights: indexed(sights), airports: indexed(airports) }
})

export const municipalityIndex = lazily(() => {
  const { names, onLine } = listMunicipalities()
  const lines = spelledLines(names)
  const linesNamed = wholeNames(lines)
  return {
    keys: joined(lines).split('\n'),
    words: lines.split('\n'),
    onLine,
    named: (key: string): Place[] => linesNamed(key).map(onLine),
  }
})
