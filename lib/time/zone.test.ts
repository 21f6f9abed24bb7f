import * as fc from 'fast-check'
import { MINUTE, dayFrom } from './days'
import { romeDay, romeMinutes } from './rome'
import { zoneNamed } from './zone'

test.each([
  ['America/New_York', [2026, 6, 26], 7 * 60, '2026-06-26T11:00Z'],
  ['Asia/Kathmandu', [2026, 1, 1], 0, '2025-12-31T18:15Z'],
  ['Pacific/Kiritimati', [2026, 1, 1], 20 * 60, '2026-01-01T06:00Z'],
  ['Europe/London', [2026, 10, 25], 90, '2026-10-25T00:30Z'],
  ['Europe/London', [2026, 3, 29], 90, '2026-03-29T01:30Z'],
  ['Europe/London', [2026, 3, 29], 7 * 60, '2026-03-29T06:00Z'],
])('in %s on %j, minute %d is %s', (name, date, minutes, expected) => {
  expect(zoneNamed(name).instantAt(dayFrom(...date), minutes)).toBe(Date.parse(expected))
})

const minutes = fc
  .integer({ min: Date.UTC(2025, 0) / MINUTE, max: Date.UTC(2029, 0) / MINUTE })
  .map((minute) => minute * MINUTE)

test('Europe/Rome agrees with the Italian clock', () => {
  const zone = zoneNamed('Europe/Rome')
  fc.assert(
    fc.property(minutes, (instant) => {
      expect([zone.dayAt(instant), zone.minutesAt(instant)]).toEqual([romeDay(instant), romeMinutes(instant)])
    }),
    { seed: 1 },
  )
})

test('a time read from a clock leads back to the same reading', () => {
  const names = fc.constantFrom('America/Los_Angeles', 'Australia/Lord_Howe', 'Europe/Kyiv', 'UTC')
  fc.assert(
    fc.property(names.map(zoneNamed), minutes, (zone, instant) => {
      const read = (at) => [zone.dayAt(at), zone.minutesAt(at)]
      expect(read(zone.instantAt(...read(instant)))).toEqual(read(instant))
    }),
    { seed: 1 },
  )
})
