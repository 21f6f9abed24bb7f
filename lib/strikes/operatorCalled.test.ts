import { isFollowable, OPERATORS } from '@/constants/operators'
import { operatorCalled } from './operatorCalled'

test.each([
  ['easyJet', 'flight', 'easyjet'],
  [' Easy Jet ', 'flight', 'easyjet'],
  ['ita', 'flight', 'ita-airways'],
  ['Wizz', 'flight', 'wizz-air'],
  ['SAS', 'flight', 'sas'],
  ['autolinee toscane s.p.a.', 'bus', 'autolinee-toscane'],
  ['Caronte e Tourist', 'ferry', 'caronte-tourist'],
  ['Kyma Mobilita', 'bus', 'kyma'],
  ['Trenitalia TPER', 'train', 'trenitalia-tper'],
  ['ACTV', 'ferry', 'actv'],
  ['ATM', 'bus', undefined],
  ['Italo', 'flight', undefined],
  ['Nordair', 'flight', undefined],
  ['', 'train', undefined],
])('"%s" on a %s is %s', (name, mode, id) => {
  expect(operatorCalled(name, mode)?.id).toBe(id)
})

test('every carrier is found by the name that the app shows', () => {
  const lost = OPERATORS.filter(isFollowable).filter((one) => operatorCalled(one.name, one.modes[0]) !== one)
  expect(lost).toEqual([])
})
