import { AIRPORTS } from '@/constants/airports'
import { PROVINCES } from '@/constants/regions'
import { wordingFor } from '@/lib/i18n/translator'
import { airportsFiledAs, airportName, provinceName, publishedPlaceName, townName } from './placeText'
import { LANGUAGES } from './wording'

const inEach = (name) => LANGUAGES.map((language) => name(wordingFor(language)))

test('a town is named in each language, and an unknown one stays as it is', () => {
  expect(inEach((wording) => townName(wording, { name: 'Firenze', provinceCode: '048' }))).toEqual([
    'Firenze',
    'Florence',
    'Florence',
    'Florenz',
    'Флоренція',
  ])
  expect(townName(wordingFor('uk'), { name: 'Agliè', provinceCode: '001' })).toBe('Agliè')
})

test('an airport takes its city’s translated name', () => {
  expect(inEach((wording) => airportName(wording, 'MXP'))).toEqual([
    'Milano Malpensa',
    'Milan Malpensa',
    'Milan Malpensa',
    'Mailand Malpensa',
    'Мілан Мальпенса',
  ])
  expect(
    townName(wordingFor('it'), { name: 'Venice Marco Polo', provinceCode: '027', airportCode: 'VCE' }),
  ).toBe('Venezia Marco Polo')
})

test('a province goes by its main city', () => {
  expect(['058', '108', '103', '040'].map((code) => provinceName(wordingFor('en'), code))).toEqual([
    'Rome',
    'Monza',
    'Verbania',
    'Forlì',
  ])
})

test('Ukrainian has every province and airport in its own alphabet', () => {
  const uk = wordingFor('uk')
  const names = [
    ...Object.keys(PROVINCES).map((code) => provinceName(uk, code)),
    ...AIRPORTS.map(({ code }) => airportName(uk, code)),
  ]
  expect(names.filter((name) => /[a-z0-9]/i.test(name))).toEqual([])
})

test.each([
  ['REGGIO DI CALABRIA', 'fr', 'Reggio de Calabre'],
  ["REGGIO NELL'EMILIA", 'it', 'Reggio Emilia'],
  ['VENEZIA', 'de', 'Venedig'],
  ["FORLI'", 'en', 'Forlì'],
  ["CAVA DE' TIRRENI", 'en', "Cava de' Tirreni"],
  ['BASSANO DEL GRAPPA', 'de', 'Bassano del Grappa'],
])('the calendar’s %s in %s is %s', (published, language, name) => {
  expect(publishedPlaceName(wordingFor(language), published)).toBe(name)
})

test.each([
  ['VARESE', ['Malpensa']],
  ['SASSARI', ['Olbia', 'Alghero']],
  ['GORIZIA', ['Trieste']],
  ['MILANO', ['Milan']],
  ['ROMA', ['Rome']],
  ['REGGIO DI CALABRIA', ['Reggio Calabria']],
  ['PADOVA', ['Padua']],
  ['FIUMICINO', ['Fiumicino']],
])('an air strike filed under %s is at %s', (published, names) =>
  expect(airportsFiledAs(wordingFor('en'), published)).toEqual(names),
)
