import { unique, without } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import { TOWNS } from '@/tests/support/notices'
import { habitsSchema, withWholeTypes } from './wholeTypes'

const { rome, milan, venice } = TOWNS
const town = (name, provinceCode) => ({ name, provinceCode })
const EVERYDAY = 'train metro bus tram'

const changed = (habits, changes) => {
  const next = habitsSchema.parse({ ...habits, ...changes })
  const regionCodes = unique([
    ...next.regionCodes,
    ...next.towns.map(({ provinceCode }) => regionOf(provinceCode)),
  ])
  return withWholeTypes({ ...next, regionCodes })
}
const firstRun = (choices) => changed({ occasionalSetBy: 'preset' }, choices)
const whole = ({ sectors, occasionalSectors }) => without(sectors, occasionalSectors).join(' ')

test.each([
  ['nothing', {}, EVERYDAY],
  ['flights and ferries alone', { sectors: ['flight', 'ferry'] }, 'flight ferry'],
  ['a small island', { towns: [town('Procida', '063')] }, `${EVERYDAY} ferry`],
  ['the Strait', { towns: [town('Messina', '083')] }, `${EVERYDAY} ferry`],
  ['a large island', { towns: [town('Cagliari', '092')] }, EVERYDAY],
  ['Venice', { towns: [venice] }, `${EVERYDAY} ferry`],
  ['Venice and its operator', { towns: [venice], followedOperatorIds: ['actv'] }, ''],
  ['a town and its line', { towns: [rome], followedLineIds: ['rome-b'] }, ''],
  ['a region and its line', { regionCodes: ['12'], followedLineIds: ['rome-b'] }, ''],
  ['a line and no place', { followedLineIds: ['rome-b'] }, EVERYDAY],
  ['another town’s line', { towns: [milan], followedLineIds: ['rome-b'] }, EVERYDAY],
  ['two towns and one line', { towns: [rome, milan], followedLineIds: ['rome-b'] }, EVERYDAY],
  ['a regional railway', { towns: [milan], followedOperatorIds: ['trenord'] }, 'metro bus tram'],
  ['Naples 2', { towns: [town('Napoli', '063')], followedLineIds: ['naples-2'] }, 'metro bus tram'],
  ['Italo and an airline', { towns: [rome], followedOperatorIds: ['italo', 'easyjet'] }, EVERYDAY],
])('the whole types after choosing %s', (_name, choices, types) =>
  expect(whole(firstRun(choices))).toBe(types),
)

test('a type that the user has set is left alone', () => {
  expect(whole(firstRun({ towns: [rome], switchedSectors: ['bus'], followedLineIds: ['rome-b'] }))).toBe(
    'bus',
  )
})

test('after first run following only adds, and a place with no pick brings the types back', () => {
  const rider = changed(firstRun({ towns: [rome], followedLineIds: ['rome-b'] }), { onboarded: true })
  const moved = changed(rider, { towns: [rome, milan] })
  const later = [
    changed(rider, { followedLineIds: [] }),
    moved,
    changed(moved, { followedLineIds: ['rome-b', 'milan-m1'] }),
  ]
  expect([rider, ...later].map(whole)).toEqual(['', EVERYDAY, EVERYDAY, EVERYDAY])
})

test('people who upgrade keep their types', () => {
  const upgraded = {
    towns: [rome],
    followedLineIds: ['rome-b'],
    occasionalSectors: ['taxi'],
    onboarded: true,
  }
  expect(changed(upgraded, { occasionalSetBy: 'user' }).occasionalSectors).toEqual(['taxi'])
})
