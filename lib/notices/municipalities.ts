// The table is a hash table in one string, so that a look-up builds nothing: buckets between semicolons,
// and in each, entries that start with a bar. An entry is its province in two base-36 digits and its name;
// a German name is followed by a slash and the Italian one. Accents are percent-encoded, since one of them
// would double the whole string's size in Hermes.
import municipalities from '@/constants/geography/municipalities.json'
import { lazily } from '@/lib/memo'
import { placeKey } from './names'

export const BUCKETS = 4096

export function bucketOf(key: string): number {
  let hash = 0
  for (let at = 0; at < key.length; at++) hash = (hash * 31 + key.charCodeAt(at)) % BUCKETS
  return hash
}

const buckets = lazily(() => municipalities.entries.split(';'))

const provinceOf = (entry: string) => String(parseInt(entry.slice(0, 2), 36)).padStart(3, '0')

const namesOf = (entry: string) => entry.slice(2).split('/')

/** The provinces that have a municipality with this `placeKey`. */
export const provincesWithMunicipality = (key: string): string[] =>
  decodeURI(buckets()[bucketOf(key)]!)
    .split('|')
    .slice(1)
    .filter((entry) => placeKey(namesOf(entry)[0]!) === key)
    .map(provinceOf)

/** Every name, a line each, and the municipality on a line. One text is far quicker to fold than 8,000. */
export function listMunicipalities() {
  const text = decodeURI(buckets().join(''))
  const entries = text.slice(1).split('|')
  return {
    names: text
      .replace(/\/[^|]*/g, '')
      .replace(/\|../g, '\n')
      .slice(1),
    onLine: (line: number) => ({
      name: namesOf(entries[line]!).pop()!,
      provinceCode: provinceOf(entries[line]!),
    }),
  }
}
