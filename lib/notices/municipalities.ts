// The table is one string of entries between bars, sorted by `placeKey`. An entry is its province in two
// base-36 digits and its name; a German name is followed by a slash and the Italian one. Accents are
// percent-encoded, since one of them would double the whole string's size in Hermes.
import municipalities from '@/constants/geography/municipalities.json'
import { placeKey } from './names'

const provinceOf = (entry: string) => String(parseInt(entry.slice(0, 2), 36)).padStart(3, '0')

const keyOf = (entry: string) => placeKey(decodeURI(entry.slice(2).split('/', 1)[0]!))

/** The provinces that have a municipality with this `placeKey`. It bisects the string, to build nothing. */
export function provincesWithMunicipality(key: string): string[] {
  const { entries } = municipalities
  const entryAt = (bar: number) => entries.slice(bar + 1, entries.indexOf('|', bar + 1))
  const end = entries.length - 1
  let low = 0
  for (let high = end; low < high;) {
    const bar = entries.lastIndexOf('|', (low + high) >> 1)
    const entry = entryAt(bar)
    if (keyOf(entry) < key) low = bar + entry.length + 1
    else high = bar
  }
  const found = []
  for (let entry; low < end && keyOf((entry = entryAt(low))) === key; low += entry.length + 1) {
    found.push(provinceOf(entry))
  }
  return found
}

/** Every name, a line each, and the municipality on a line. One text is far quicker to fold than 8,000. */
export function listMunicipalities() {
  const text = decodeURI(municipalities.entries)
  const entries = text.slice(1, -1).split('|')
  return {
    names: text.slice(3, -1).replace(/(?:\/[^|]*)?\|../g, '\n'),
    onLine(line: number) {
      const entry = entries[line]!
      return { name: entry.slice(2).split('/').pop()!, provinceCode: provinceOf(entry) }
    },
  }
}
