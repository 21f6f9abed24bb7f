import { OPERATORS, isFollowable, operatorWithId } from '@/constants/operators'
import { OTHER_NAMES, SERVICES } from '@/constants/services'
import { searchCarriers } from './carrierSearch'
import { readCarrier } from './readCarrier'

const placesIn = (codes) => (codes.match(/\d+/g) ?? []).map((provinceCode) => ({ name: '', provinceCode }))

function read(typed, mode, codes) {
  const { operator, longDistance, mode: type } = readCarrier(typed, mode, placesIn(codes))
  const kind = type === 'train' && longDistance !== null && (longDistance ? 'long' : 'regional')
  return [operator?.id ?? 'none', type !== mode && type, kind].filter(Boolean).join(' ')
}

test.each([
  ['U2 8310', 'flight', '', 'easyjet'],
  ['u28310', 'flight', '', 'easyjet'],
  ['EJU-4021', 'flight', '', 'easyjet'],
  ['W4 6011', 'flight', '', 'wizz-air'],
  ['Flight no. AZ610', 'flight', '', 'ita-airways'],
  ['NO 430', 'flight', '', 'neos'],
  ['Ryan Air (FR 77)', 'flight', '', 'ryanair'],
  ['easyJet S.p.A.', 'flight', '', 'easyjet'],
  ['Jet2.com', 'flight', '', 'jet2'],
  ['LH', 'flight', '', 'lufthansa'],
  ['FR 9611', 'flight', '', 'ryanair'],
  ['FR 9611', 'train', '', 'trenitalia long'],
  ['Freccia Rossa 1000', 'train', '', 'trenitalia long'],
  ['Trenitalia 9611', 'train', '', 'trenitalia long'],
  ['ICN1963', 'train', '', 'trenitalia long'],
  ['Italo AV 8902', 'train', '', 'italo long'],
  ['treno RV 2104', 'train', '', 'none regional'],
  ['Regionale 9211', 'train', '', 'none regional'],
  ['R', 'train', '', 'none regional'],
  ['Regionale per Firenze', 'train', '', 'none regional'],
  ['Trenitalia RV 2104', 'train', '', 'trenitalia regional'],
  ['Trenord regionale 2815', 'train', '015', 'trenord regional'],
  ['S5', 'train', '015', 'trenord regional'],
  ['RE 80', 'train', '015', 'trenord regional'],
  ['FL1', 'train', '058', 'trenitalia regional'],
  ['Leonardo Express', 'flight', '058', 'trenitalia train regional'],
  ['Roma–Lido', 'metro', '058', 'cotral train regional'],
  ['S5', 'metro', '015', 'trenord train regional'],
  ['Passante', 'metro', '015', 'none train regional'],
  ['M4', 'train', '015', 'atm-milano metro'],
  ['Linea 1', 'metro', '063', 'anm'],
  ['Trenitalia', 'metro', '063', 'trenitalia train'],
  ['ACTV vaporetto 5.1', 'bus', '027', 'actv ferry'],
  ['Alibus', 'bus', '063', 'anm'],
  ['Alibus', 'bus', '087', 'amts-catania'],
  ['A.T.M.', 'tram', '015', 'atm-milano'],
  ['SITA bus', 'bus', '063 065', 'sita-sud'],
])('“%s” on a %s in [%s] is %s', (typed, mode, codes, expected) => {
  expect(read(typed, mode, codes)).toBe(expected)
})

test.each([
  ['ryan', 'flight', '', 'none'],
  ['De', 'flight', '', 'none'],
  ['QQ 123', 'flight', '', 'none'],
  ['Swiss Sky', 'flight', '', 'none'],
  ['Lufthansa / Air Dolomiti', 'flight', '', 'none'],
  ['ENAV', 'flight', '', 'none'],
  ['Ita', 'train', '', 'none'],
  ['Frecciar', 'train', '', 'none long'],
  ['Frecciarossa to Salerno', 'train', '', 'none long'],
  ['Railjet 83', 'train', '', 'none long'],
  ['S5', 'train', '058', 'none'],
  ['Met', 'metro', '058', 'none'],
  ['Linea 2', 'metro', '063', 'none'],
  ['ATV', 'bus', '027', 'none'],
  ['ATM', 'bus', '058', 'none'],
  ['Caronte & Tourist', 'ferry', '081 081', 'none'],
])('“%s” on a %s in [%s] cannot be placed', (typed, mode, codes, expected) => {
  expect(read(typed, mode, codes)).toBe(expected)
})

test('every carrier is understood by the name that the app shows, and the tables name no other', () => {
  const lost = OPERATORS.filter(isFollowable).filter((operator) =>
    operator.modes.some((mode) => readCarrier(operator.name, mode, []).operator !== operator),
  )
  expect(lost).toEqual([])
  const ids = [...Object.keys(OTHER_NAMES), ...SERVICES.flatMap(({ operatorId }) => operatorId ?? [])]
  expect(ids.filter((id) => !operatorWithId(id))).toEqual([])
})

test.each([
  ['Freccia', 'train', '', ['Frecciarossa', 'Frecciargento', 'Frecciabianca']],
  ['Ryaniar', 'flight', '', ['Ryanair']],
  ['Ryanair', 'train', '', ['Ryanair']],
  ['ATV', 'bus', '027', ['ATVO']],
  ['ATVO', 'bus', '023', []],
  ['SITA', 'bus', '054', []],
])('“%s” on a %s in [%s] suggests %j', (typed, mode, codes, names) => {
  expect(searchCarriers(typed, mode, placesIn(codes)).map(({ name }) => name)).toEqual(names)
})
