import { REGION_CODES } from '@/constants/regions'
import { wordingFor } from '@/lib/i18n/translator'
import { townName } from '@/lib/wording/placeText'
import { LANGUAGES } from '@/lib/wording/wording'
import { travelSchema } from './model'
import { wellKnownIndex } from './placeIndex'
import { placeNamed } from './placeNamed'
import { withTown } from './towns'

const NOBODY = travelSchema.parse({})

function named(typed, airports) {
  const place = placeNamed(typed, airports)
  return place && `${place.airportCode ?? place.name} ${place.provinceCode}`
}

test.each([
  ['lac de come', 'Lago di Como 013'],
  ['Garda Lake', 'Lago di Garda 023'],
  ['Garda', 'Garda 023'],
  ['Varenna, Lake Como', 'Varenna 097'],
  ['Amalfiküste', 'Costiera Amalfitana 065'],
  ['Позитано', 'Positano 065'],
  ['острів Капрі', 'Capri 063'],
  ['Corniglia', 'Corniglia 011'],
  ['Mt. Vesuvius', 'Vesuvio 063'],
  ['the Colosseum', 'Roma 058'],
  ['Rom Tiburtina', 'Roma 058'],
  ['Termini Imerese', 'Termini Imerese 082'],
  ['Rialto', 'Venezia 027'],
  ['Piazzale Roma', 'Venezia 027'],
  ['Venezia Mestre', 'Mestre 027'],
  ['Florence train station', 'Firenze 048'],
  ['Milano P. Garibaldi', 'Milano 015'],
  ['Milano Porta Vittoria', 'Milano 015'],
  ['Milano Marittima', 'Milano Marittima 039'],
  ['Torino di Sangro', 'Torino di Sangro 069'],
  ['Port of Civitavecchia', 'Civitavecchia 058'],
  ['Castro, Puglia', 'Castro 075'],
  ['San Teodoro', 'San Teodoro 090'],
  ['San Teodoro, Sicily', 'San Teodoro 083'],
  ['Agliè (TO)', 'Agliè 001'],
  ['Milan Malpensa T1', 'MXP 012'],
  ['Pisa airport', 'PSA 050'],
])('“%s” is %s', (typed, place) => {
  expect(named(typed)).toBe(place)
})

test.each([
  ...['', 'Bern', 'Flor', 'Lago di', 'Italy'],
  ...['Geneva', 'Vienna', 'Nizza', 'Naples, Florida', 'Lake Lugano'],
  ...['Castro', 'Reggio', 'Duomo', 'Garibaldi', 'Sant’Angelo', 'Isola Rossa', 'Via Roma', 'Roma Milano'],
])('“%s” is a beginning, abroad or ambiguous, and is not taken', (typed) => {
  expect(named(typed)).toBeUndefined()
})

test('on a flight, a city with several airports stands for them all', () => {
  expect(['Mailand', 'Fiumicino'].map((typed) => named(typed, 'first'))).toEqual(['Milano 015', 'FCO 058'])
})

test('every well-known place is taken by the name that each language shows, and by its sights', () => {
  const { towns, sights } = wellKnownIndex()
  const lost = [...towns.known, ...sights.known].flatMap(({ found: { place, alias } }) =>
    (alias ? [alias] : LANGUAGES.map((language) => townName(wordingFor(language), place))).filter(
      (name) => placeNamed(name) !== place,
    ),
  )
  expect(lost).toEqual([])
})

test.each(LANGUAGES)('in %s, a region’s name ticks it whole', (language) => {
  for (const code of REGION_CODES) {
    const region = placeNamed(wordingFor(language).t(`region.${code}`))
    expect(withTown(NOBODY, region)).toEqual({ regionCodes: [code], towns: [] })
  }
})

test('a lake counts on each of its shores', () => {
  const { regionCodes, towns } = withTown(NOBODY, placeNamed('Gardasee'))
  expect(regionCodes).toEqual(['05', '03', '04'])
  expect(towns.map(({ provinceCode }) => provinceCode)).toEqual(['023', '017', '022'])
})
