import { FERRY_TOWNS, KNOWN_TOWNS } from '@/constants/knownTowns'
import { searchPlaces } from './placeSearch'

const found = (typed, airports) =>
  searchPlaces(typed, airports).map(({ place }) => place.airportCode ?? place.name)

test.each([
  ['Florence', 'Firenze'],
  ['Mailand', 'Milano'],
  ['Рим', 'Roma'],
  ['милан', 'Milano'],
  ['genes', 'Genova'],
  ['  ROMA ', 'Roma'],
  ["FORLI'", 'Forlì'],
  ['aglie', 'Agliè'],
  ['l’aquila', "L'Aquila"],
  ['aquila', "L'Aquila"],
  ['laspezia', 'La Spezia'],
  ['san remo', 'Sanremo'],
  ['Reggio di Calabria', 'Reggio Calabria'],
  ["reggio nell'emilia", 'Reggio Emilia'],
  ['bassano grappa', 'Bassano del Grappa'],
  ['S. Donato Milanese', 'San Donato Milanese'],
  ['santagatabolognese', "Sant'Agata Bolognese"],
  ['Brixen', 'Bressanone'],
  ['Villnöss', 'Funes'],
  ['Dello', 'Dello'],
  ['Mestre', 'Mestre'],
  ['elba', 'Elba'],
  ['fco', 'FCO'],
  ['Malpensa', 'MXP'],
  ['Flughafen Mailand Linate', 'LIN'],
  ['Florance', 'Firenze'],
  ['Roma Termini', 'Roma'],
  ['Termini', 'Roma'],
  ['roma tib', 'Roma'],
  ['Lago di Co', 'Lago di Como'],
  ['Sard', 'Sardegna'],
  ['Berlin', 'Berlingo'],
  ['Hotel Aurora, Sorrento', 'Sorrento'],
  ['Venice, Italy', 'Venezia'],
  ['Sesto San Giovanni (MI)', 'Sesto San Giovanni'],
])('“%s” finds %s first', (typed, name) => {
  expect(found(typed)[0]).toBe(name)
})

test('big cities come before villages that start alike', () => {
  expect(['r', 'mi', 'nap', 'tor', 'bar', 'ven'].map((typed) => found(typed)[0])).toEqual([
    'Roma',
    'Milano',
    'Napoli',
    'Torino',
    'Bari',
    'Venezia',
  ])
})

test('namesakes are each listed, with their province', () => {
  expect(
    searchPlaces('Castro')
      .slice(0, 2)
      .map(({ place }) => place),
  ).toEqual([
    { name: 'Castro', provinceCode: '016' },
    { name: 'Castro', provinceCode: '075' },
  ])
})

test('airports come first, or after the city', () => {
  expect(found('Mailand', 'first')).toEqual(['MXP', 'LIN', 'BGY', 'Milano'])
  expect(found('Mailand', 'last')).toEqual(['Milano', 'MXP', 'LIN', 'BGY'])
})

test.each(['', '   ', '(.*', '東京', 'Paris', 'zzzz'])('“%s” finds nothing', (typed) => {
  expect(found(typed)).toEqual([])
})

test('every well-known town and ferry town is found by its name, once', () => {
  const places = [
    ...KNOWN_TOWNS.map(({ it, provinceCode }) => ({ name: it, provinceCode })),
    ...Object.entries(FERRY_TOWNS).flatMap(([provinceCode, names]) =>
      names.map((name) => ({ name, provinceCode })),
    ),
  ]
  for (const place of places) {
    expect(
      searchPlaces(place.name).filter((one) => one.place.name === place.name && !one.place.airportCode),
    ).toMatchObject([{ place }])
  }
})
