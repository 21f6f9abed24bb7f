import * as fc from 'fast-check'
import * as z from 'zod'
import { withUnknownFields } from './unknownFields'

const town = z.object({ name: z.string() })
const schema = z.object({
  language: z.string().optional(),
  trips: z.array(z.object({ id: z.string(), time: z.string(), from: town })).default([]),
  choices: z.array(z.object({ key: z.string(), minutes: z.int() })).default([]),
})

const OUT = { id: 'out', time: '08:00', from: { name: 'Roma', station: 'Termini' }, seat: 4 }
const BACK = { id: 'back', time: '18:00', from: { name: 'Pisa' }, seat: 9 }
const STORED = {
  language: 'it',
  theme: { dark: true },
  trips: [OUT, BACK],
  choices: [15, 30].map((minutes) => ({ key: 'atac', minutes, sound: `bell ${minutes}` })),
}
const known = schema.parse(STORED)
const [out, back] = known.trips
const NEW = { ...out, id: 'new' }

test.each([
  ['nothing changes', {}, {}],
  ['a known field is cleared', { language: undefined }, { language: undefined }],
  ['an item is removed', { trips: [back] }, { trips: [BACK] }],
  ['an item is replaced', { trips: [NEW, back] }, { trips: [NEW, BACK] }],
  [
    'an item is edited and moved',
    { trips: [back, { ...out, time: '09:00' }] },
    { trips: [BACK, { ...OUT, time: '09:00' }] },
  ],
  [
    'a part is replaced',
    { trips: [{ ...out, from: { name: 'Bari' } }] },
    { trips: [{ ...OUT, from: { name: 'Bari' } }] },
  ],
  [
    'one of two namesakes is removed',
    { choices: known.choices.slice(1) },
    { choices: STORED.choices.slice(1) },
  ],
])('unknown fields stay with their owners when %s', (_name, change, expected) => {
  expect(withUnknownFields(STORED, known, { ...known, ...change })).toEqual({ ...STORED, ...expected })
})

test('what the schema knows is saved exactly as given', () => {
  const trip = fc.record({
    id: fc.constantFrom('out', 'back', 'new'),
    time: fc.constantFrom('08:00', '18:00'),
    from: fc.record({ name: fc.constantFrom('Roma', 'Pisa') }),
  })
  fc.assert(
    fc.property(fc.array(trip), fc.shuffledSubarray(known.choices), (trips, choices) => {
      expect(schema.parse(withUnknownFields(STORED, known, { trips, choices }))).toEqual({ trips, choices })
    }),
    { seed: 1 },
  )
})
