import { travelSchema } from './model'
import { presetOccasional } from './presets'

const preset = (travel) => presetOccasional(travelSchema.parse(travel))

test('flights, ferries and taxis are only for trips, where ticked', () => {
  expect(preset({})).toEqual(['flight', 'ferry', 'taxi'])
  expect(preset({ sectors: ['bus', 'flight'] })).toEqual(['flight'])
})

test('nothing is, when no other type is ticked', () => {
  expect(preset({ sectors: ['flight', 'ferry'] })).toEqual([])
})

test.each([
  ['Procida', '063', false],
  ['Elba', '049', false],
  ['Messina', '083', false],
  ['Villa San Giovanni', '080', false],
  ['Napoli', '063', true],
  ['Taormina', '083', true],
  ['Cagliari', '092', true],
])('ferries in %s (%s) are only for trips: %s', (name, provinceCode, occasional) => {
  expect(preset({ towns: [{ name, provinceCode }] }).includes('ferry')).toBe(occasional)
})
