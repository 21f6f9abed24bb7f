import { PROVINCES, REGION_CODES, REGION_NAMES } from '@/constants/regions'
import { unique } from '@/lib/lists'
import { lazily, memoByKey } from '@/lib/memo'
import type { Strike } from '@/lib/strikes/model'
import { provincesWithMunicipality } from './municipalities'
import { placeKey } from './names'
import {
  FILED_AIRPORTS,
  KIND_OF_PLACE,
  NATIONWIDE,
  PROVINCE_ALIASES,
  REGION_ALIASES,
} from './placeVocabulary'

export type RegionOrProvince = { regionCode: string; provinceCode: string | null }
export type NoticeArea = Pick<Strike, 'scope' | 'regionCodes' | 'provinceCodes' | 'placeNames' | 'unplaced'>

const region = (regionCode: string): RegionOrProvince => ({ regionCode, provinceCode: null })
export const province = (provinceCode: string): RegionOrProvince => ({
  regionCode: PROVINCES[provinceCode]!.region,
  provinceCode,
})

/** Every name of a region or a province, with abolished provinces and well-known places that are no municipality. */
export const namedPlaces = lazily((): [string, RegionOrProvince][] => [
  ...REGION_CODES.map((code): [string, RegionOrProvince] => [REGION_NAMES[code], region(code)]),
  ...Object.entries(PROVINCES).map(([code, { name }]): [string, RegionOrProvince] => [name, province(code)]),
  ...Object.entries(REGION_ALIASES).map(([name, code]): [string, RegionOrProvince] => [name, region(code)]),
  ...Object.entries(PROVINCE_ALIASES).map(([name, code]): [string, RegionOrProvince] => [
    name,
    province(code),
  ]),
])

const placesByKey = lazily(() => {
  const airports = FILED_AIRPORTS.map(([name, code]): [string, RegionOrProvince] => [name, province(code)])
  return new Map([...namedPlaces(), ...airports].map(([name, place]) => [placeKey(name), place]))
})

type Reading = { name: string; scope: Strike['scope']; places: RegionOrProvince[] }

function readKey(key: string): Omit<Reading, 'name'> | undefined {
  // A name with no Latin letters has the same empty key as Dello, whose name is a linking word.
  if (key === '') return undefined
  if (NATIONWIDE.includes(key)) return { scope: 'national', places: [] }
  const place = placesByKey().get(key)
  if (place) return { scope: place.provinceCode ? 'provincial' : 'regional', places: [place] }
  const places = provincesWithMunicipality(key).map(province)
  return places.length > 0 ? { scope: 'local', places } : undefined
}

function readName(name: string): Reading {
  const key = placeKey(name)
  const reading =
    readKey(key) ?? readKey(key.replace(KIND_OF_PLACE, '')) ?? readKey(placeKey(name.split(/[/(]/)[0]!))
  return { name, scope: 'local', places: [], ...reading }
}

const WIDEST_FIRST = ['national', 'regional', 'provincial'] as const

export const readArea = memoByKey((published: string): NoticeArea => {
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
