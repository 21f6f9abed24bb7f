import { METRO_LINES } from '@/constants/metroLines'
import { wordingFor } from '@/lib/i18n/translator'
import { carrierNames } from '@/lib/travel/carrierNames'
import { travelSchema } from '@/lib/travel/model'
import { withTown } from '@/lib/travel/towns'
import { searchRides } from './rideSearch'

const NOWHERE = travelSchema.parse({})

function idsFor(typed, language = 'en', travel = NOWHERE) {
  const { cities, operators } = searchRides(wordingFor(language), typed, travel)
  return [...cities.flat(), ...operators].map(({ id }) => id)
}

test.each([
  ['en', 'metro b', 'rome-b'],
  ['en', ' m2 ', 'milan-m2'],
  ['en', 'Napoli 6', 'naples-6'],
  ['en', 'subway line C', 'rome-c'],
  ['en', 'TRENORD', 'trenord'],
  ['en', 'vaporetti', 'actv'],
  ['de', 'Vaporetto', 'actv'],
  ['en', 'Metromare', 'cotral'],
  ['en', 'cumana', 'eav'],
  ['it', 'Leonardo Express', 'trenitalia'],
  ['en', 'Freccia Rossa 9520', 'trenitalia'],
  ['en', 'easy jet', 'easyjet'],
  ['de', 'florenz gest', 'gest'],
  ['en', 'Straßenbahn Firenze', 'gest'],
  ['uk', 'генуя', 'genoa-m'],
  ['uk', 'трамвай Падуя', 'busitalia-veneto'],
  ['en', 'zzz', undefined],
  ['en', '?', undefined],
])('in %s, “%s” finds %s first', (language, typed, id) => expect(idsFor(typed, language)[0]).toBe(id))

test.each(['metropolitana', 'Subway', 'métro', 'U-Bahn', 'метро'])('“%s” finds every line', (typed) =>
  expect(idsFor(typed)).toEqual(expect.arrayContaining(METRO_LINES.map(({ id }) => id))),
)

test('every name that the trip form knows, two-letter codes aside, finds its operator', () => {
  const missed = carrierNames().filter(
    ({ name, key, operator }) => operator && key.length > 2 && !idsFor(name).includes(operator.id),
  )
  expect(missed.map(({ name }) => name)).toEqual([])
})

test.each([
  ['autobus', 'Padova', '028', 'busitalia-veneto'],
  ['subway', 'Napoli', '063', 'naples-1'],
  ['Alibus', 'Catania', '087', 'amts-catania'],
])('“%s” in %s finds the town’s own before the like elsewhere', (typed, name, provinceCode, id) => {
  const travel = { ...NOWHERE, ...withTown(NOWHERE, { name, provinceCode }) }
  expect(idsFor(typed, 'en', travel)[0]).toBe(id)
})
