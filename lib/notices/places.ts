import municipalities from '@/constants/geography/municipalities.json'
import { PROVINCES, REGION_CODES, REGION_NAMES } from '@/constants/regions'
import { unique } from '@/lib/lists'
import { lazily, memoByKey } from '@/lib/memo'
import type { Strike } from '@/lib/strikes/model'
import { placeKey } from './names'

export type Place = { regionCode: string; provinceCode: string | null }
export type Area = Pick<Strike, 'scope' | 'regionCodes' | 'provinceCodes' | 'placeNames' | 'unplaced'>

const region = (regionCode: string): Place => ({ regionCode, provinceCode: null })
const province = (provinceCode: string): Place => ({
  regionCode: PROVINCES[provinceCode]!.region,
  provinceCode,
})

/** Every name of a region or a province, with abolished provinces and well-known places that are no municipality. */
export const namedPlaces = lazily((): [string, Place][] => [
  ...REGION_CODES.map((code): [string, Place] => [REGION_NAMES[code], region(code)]),
  ...Object.entries(PROVINCES).map(([code, { name }]): [string, Place] => [name, province(code)]),
  ['Friuli', region('06')],
  ['Friuli V G', region('06')],
  ['FVG', region('06')],
  ['Trentino A A', region('04')],
  ['Emilia', region('08')],
  ['Romagna', region('08')],
  ["Val d'Aosta", region('02')],
  ['Trentino', province('022')],
  ['Alto Adige', province('021')],
  ['Bozen', province('021')],
  ['Monza', province('108')],
  ['Forlì', province('040')],
  ['Cesena', province('040')],
  ['Verbania', province('103')],
  ['Malpensa', province('012')],
  ['Linate', province('015')],
  ['Mestre', province('027')],
  ['BAT', province('110')],
  ['Olbia-Tempio', province('090')],
  ['Ogliastra', province('091')],
  ['Medio Campidano', province('111')],
  ['Carbonia-Iglesias', province('111')],
])

const placesByKey = lazily(() => new Map(namedPlaces().map(([name, place]) => [placeKey(name), place])))

const NATIONWIDE = ['nazionale', 'italia', 'territorionazionale', 'tuttaitalia', 'tutteleregioni']
const KIND_OF_PLACE =
  /^(?:regione|provincia|comune|cittametropolitana|citta)(?:autonoma)?|(?:provincia|capitale)$/g

/** The table is one string of `|name:province` entries: searching it beats building a map of 8,000. */
function municipalitiesNamed(key: string): Place[] {
  const entry = `|${key}:`
  const { index } = municipalities
  const found = []
  for (let at = index.indexOf(entry); at >= 0 && index.startsWith(entry, at); at += entry.length + 3) {
    found.push(province(index.slice(at + entry.length, at + entry.length + 3)))
  }
  return found
}

type Reading = { name: string; scope: Strike['scope']; places: Place[] }

function readKey(key: string): Omit<Reading, 'name'> | undefined {
  if (NATIONWIDE.includes(key)) return { scope: 'national', places: [] }
  const place = placesByKey().get(key)
  if (place) return { scope: place.provinceCode ? 'provincial' : 'regional', places: [place] }
  const places = municipalitiesNamed(key)
  return places.length > 0 ? { scope: 'local', places } : undefined
}

function readName(name: string): Reading {
  const key = placeKey(name)
  const reading =
    readKey(key) ?? readKey(key.replace(KIND_OF_PLACE, '')) ?? readKey(placeKey(name.split(/[/(]/)[0]!))
  return { name, scope: 'local', places: [], ...reading }
}

const WIDEST_FIRST = ['national', 'regional', 'provincial'] as const

export const readArea = memoByKey((published: string): Area => {
  const names = unique(published.split(/[,;|\n]/).map((name) => name.trim())).filter(Boolean)
  const readings = names.map(readName)
  const scope = WIDEST_FIRST.find((wide) => readings.some((reading) => reading.scope === wide)) ?? 'local'
  if (scope === 'national')
    return { scope, regionCodes: [], provinceCodes: [], placeNames: [], unplaced: false }
  const places = readings.flatMap((reading) => reading.places)
  const wholeRegions = places.filter((place) => !place.provinceCode).map((place) => place.regionCode)
  return {
    scope,
    regionCodes: unique(places.map((place) => place.regionCode)),
    provinceCodes: unique(
      places.flatMap(({ regionCode, provinceCode }) =>
        provinceCode && !wholeRegions.includes(regionCode) ? provinceCode : [],
      ),
    ),
    placeNames: readings.filter((reading) => reading.scope !== 'regional').map((reading) => reading.name),
    unplaced: readings.length === 0 || readings.some((reading) => reading.places.length === 0),
  }
})
