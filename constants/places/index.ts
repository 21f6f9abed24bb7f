// The places that visitors name, for the search alone. Model-compiled.
import { AREAS } from './areas'
import { CENTRE } from './centre'
import { NORTH } from './north'
import { SOUTH } from './south'

/**
 * By region code, or by province codes with the main one first. Entries end with a semicolon:
 * "Italian / English / French / German / Ukrainian", "Italian / Ukrainian" or the Italian name alone, then
 * after a colon whatever else stands for that place, such as its stations, districts and sights.
 */
export const VISITED_PLACES: [codes: string, entries: string][] = [AREAS, NORTH, CENTRE, SOUTH].flatMap(
  (table) => Object.entries(table),
)
