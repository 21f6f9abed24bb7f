import { DISTRICTS, WIDE_PLACES } from '@/constants/places/municipalities'
import { provincesWithMunicipality } from '@/lib/notices/municipalities'
import { placeKey } from '@/lib/notices/names'
import { isoDate } from '@/lib/time/days'
import { FRIDAY, at, strikesOf, travelOf } from '@/tests/support/notices'
import { concernsOn } from './concern'
import { wellKnownIndex } from './placeIndex'
import { placeNamed } from './placeNamed'
import { withTown } from './towns'
import { tripStatus } from './trips'

const firmIn = (area) => strikesOf({ company: 'AUTOLINEE ESEMPIO', area })

function levelIn(name, strikes) {
  const travel = travelOf(withTown(travelOf({ regionCodes: [] }), placeNamed(name)))
  return concernsOn(strikes, travel, FRIDAY, at('06:00'))[0].level
}

test.each([
  ['CIVITAVECCHIA', 'Rome', 'nearby'],
  ['CIVITAVECCHIA', 'Ostia', 'nearby'],
  ['CIVITAVECCHIA', 'Tivoli', 'nearby'],
  ['CIVITAVECCHIA', 'Civitavecchia', 'yours'],
  ['CIVITAVECCHIA', 'Lazio', 'yours'],
  ['CIVITAVECCHIA', 'Latina', 'elsewhere'],
  ['Comune di Civitavecchia', 'Civitavecchia', 'yours'],
  ['GENZANO DI ROMA, LANUVIO', 'Rome', 'nearby'],
  ['GENZANO DI ROMA, LANUVIO', 'Lanuvio', 'yours'],
  ['GENZANO DI ROMA, LANUVIO', 'Castelli Romani', 'yours'],
  ['CIVITAVECCHIA, ROMA', 'Tivoli', 'yours'],
  ['CIVITAVECCHIA, ZONA IGNOTA', 'Rome', 'yours'],
  ['CIAMPINO', 'CIA', 'yours'],
  ['BARLETTA', 'Barletta', 'yours'],
  ['MALCESINE', 'Lake Garda', 'yours'],
  ['FORIO', 'Ischia', 'yours'],
])('a firm that strikes in %s is, for someone in %s, %s', (area, name, level) => {
  expect(levelIn(name, firmIn(area))).toBe(level)
})

test.each([
  [['Rome', 'Tivoli'], null, 'clear'],
  [['Rome', 'Tivoli'], 'Autolinee Esempio', 'atRisk'],
  [['Rome', 'Civitavecchia'], null, 'atRisk'],
])('in Civitavecchia’s strike, a bus trip %j with %s is %s', (names, company, verdict) => {
  const places = names.map((name) => placeNamed(name))
  const travel = travelOf({ trips: [{ id: 'bus', mode: 'bus', date: isoDate(FRIDAY), places, company }] })
  expect(tripStatus(firmIn('CIVITAVECCHIA'), travel.trips[0], FRIDAY, travel).verdict).toBe(verdict)
})

test.each([
  ['ATVO', "SAN DONA' DI PIAVE", 'Jesolo', 'yours'],
  ['EAV', 'ISCHIA, PROCIDA', 'Naples', 'nearby'],
  ['EAV', 'ISCHIA, PROCIDA', 'Procida', 'yours'],
])('a strike of %s that is filed under %s is, in %s, %s', (company, area, name, level) => {
  expect(levelIn(name, strikesOf({ company, area }))).toBe(level)
})

test('every place of the search is a municipality, a district or a wide place', () => {
  const unlisted = wellKnownIndex()
    .towns.known.map(({ found }) => found.place)
    .filter(
      ({ name, provinceCode, provinceCodes }) =>
        provinceCodes || !provincesWithMunicipality(placeKey(name)).includes(provinceCode),
    )
    .filter(({ name }) => ![...DISTRICTS, ...WIDE_PLACES].includes(name))
  expect(unlisted).toEqual([])
})
