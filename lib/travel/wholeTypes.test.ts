import { unique, without } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import { TOWNS } from '@/tests/support/notices'
import { habitsSchema, withWholeTypes } from './wholeTypes'

const { rome, milan, venice } = TOWNS
const town = (name, provinceCode) => ({ name, provinceCode })
const procida = town('Procida', '063')
const trips = [{ id: 'in', mode: 'flight', date: '2027-03-12', places: [rome] }]
const EVERYDAY = 'train metro bus tram'

const changed = (habits, changes) => {
  const next = habitsSchema.parse({ ...habits, ...changes })
  const regionCodes = unique([
    ...next.regionCodes,
    ...next.towns.map(({ provinceCode }) => regionOf(provinceCode)),
  ])
  return withWholeTypes({ ...next, regionCodes }, habitsSchema.parse(habits))
}
const firstRun = (choices) => changed({ occasionalSetBy: 'preset' }, choices)
const whole = ({ sectors, occasionalSectors }) => without(sectors, occasionalSectors).join(' ')

test.each([
  ['nothing', {}, EVERYDAY],
  ['flights and ferries alone', { sectors: ['flight', 'ferry'] }, 'flight ferry'],
  ['a small island', { towns: [procida] }, `${EVERYDAY} ferry`],
  ['the Strait', { towns: [town('Messina', '083')] }, `${EVERYDAY} ferry`],
  ['a large island', { towns: [town('Cagliari', '092')] }, EVERYDAY],
  ['Venice', { towns: [venice] }, `${EVERYDAY} ferry`],
  ['Venice and its operator', { towns: [venice], followedOperatorIds: ['actv'] }, ''],
  ['Venice and a bus firm', { towns: [venice], followedOperatorIds: ['atvo'] }, 'ferry'],
  ['Venice, a bus firm and ships', { towns: [venice], followedOperatorIds: ['atvo', 'gnv'] }, 'ferry'],
  ['an island and its buses', { towns: [procida], followedOperatorIds: ['eav'] }, 'ferry'],
  ['an island and its boats', { towns: [procida], followedOperatorIds: ['caremar'] }, `${EVERYDAY} ferry`],
  ['an island, its buses and boats', { towns: [procida], followedOperatorIds: ['eav', 'caremar'] }, ''],
  [
    'Venice’s boats for an island',
    { towns: [venice, procida], followedOperatorIds: ['actv', 'eav'] },
    'ferry',
  ],
  ['a trip and no place', { trips }, ''],
  ['a trip and a town', { trips, towns: [milan] }, EVERYDAY],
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

describe('after first run', () => {
  const IN_ROME = { towns: [rome], regionCodes: ['12'] }
  const IN_BOTH = { towns: [rome, milan] }
  const lines = (...followedLineIds) => ({ followedLineIds })
  const rider = changed(firstRun({ ...IN_ROME, ...lines('rome-b') }), { onboarded: true })

  test.each([
    ['adding a town and removing it', [IN_BOTH, IN_ROME], [EVERYDAY, '']],
    ['dropping the only pick and following it again', [lines(), lines('rome-b')], [EVERYDAY, '']],
    ['dropping the only pick and following another', [lines(), lines('rome-a')], [EVERYDAY, EVERYDAY]],
    ['following another and dropping the first', [lines('rome-b', 'rome-a'), lines('rome-a')], ['', '']],
    ['following a new town’s line', [IN_BOTH, lines('rome-b', 'milan-m1')], [EVERYDAY, EVERYDAY]],
    ['adding a town that has a pick', [lines('rome-b', 'milan-m1'), IN_BOTH], ['', '']],
    [
      'switching a type while they are back',
      [IN_BOTH, { switchedSectors: ['bus'] }, IN_ROME],
      [EVERYDAY, EVERYDAY, 'bus'],
    ],
  ])('%s', (_name, changes, types) => {
    // A record from before `replacedBy` was saved behaves alike.
    for (let habits of [rider, { ...rider, replacedBy: undefined }])
      expect(changes.map((change) => whole((habits = changed(habits, change))))).toEqual(types)
  })

  test('a visitor’s types come back with a town or without the trips, and a later trip switches none off', () => {
    const visitor = changed(firstRun({ trips }), { onboarded: true })
    const skipper = changed(firstRun({}), { onboarded: true })
    const later = [changed(visitor, IN_ROME), changed(visitor, { trips: [] }), changed(skipper, { trips })]
    expect([changed(visitor, {}), ...later].map(whole)).toEqual(['', EVERYDAY, EVERYDAY, EVERYDAY])
  })

  test('a pick that was taken back in first run switches nothing off', () => {
    const undecided = changed(firstRun({ ...IN_ROME, ...lines('rome-b') }), lines())
    expect(whole(changed(changed(undecided, { onboarded: true }), lines('rome-b')))).toBe(EVERYDAY)
  })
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
