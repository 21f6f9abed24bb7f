import { wordingFor } from '@/lib/i18n/translator'
import { readFeed } from '@/lib/notices'
import { DAY } from '@/lib/time/days'
import { bannerLines } from '@/lib/wording/stoppages'
import {
  AIR,
  ALL_LOCAL,
  ATAC,
  FRIDAY,
  GENERAL,
  RAIL,
  WITH_WINDOW,
  at,
  filtersOf,
  lineWithId,
  recordsOf,
  strikeOf,
  strikesOf,
} from '@/tests/support/notices'
import { lineStoppages, regionsOn, upcomingStoppages } from './calendar'
import { isVisible } from './concern'
import { MODES } from './model'
import { isShortNotice } from './notices'
import { readToday } from './today'

const M1 = { followedLineIds: ['milan-m1'] }
const PUGLIA = { ...GENERAL, sector: 'Generale regionale', area: 'PUGLIA' }

describe('visibility', () => {
  test.each([
    ['a local strike in the region', {}, {}, true],
    ['a local strike elsewhere', ATAC, {}, false],
    ['a type that is not chosen', {}, { sectors: ['train'] }, false],
    ['a national strike with no region chosen', RAIL, { regionCodes: [] }, true],
    ['a general strike elsewhere, with nothing chosen', PUGLIA, { regionCodes: [], sectors: [] }, true],
    ['a strike on a followed line, with nothing chosen', {}, { regionCodes: [], sectors: [], ...M1 }, true],
    ['an area that cannot be placed', { company: 'ESEMPIO', area: 'ATLANTIDE' }, {}, true],
  ])('%s', (_name, sample, filters, visible) => {
    expect(isVisible(strikeOf(sample), filtersOf(filters), at('10:00'))).toBe(visible)
  })

  test('a revoked strike stays three days from its revocation, or else from its end', () => {
    const strike = strikeOf({ revoked: true })
    const seen = { ...strike, revokedAt: new Date(at('10:00') - 5 * DAY).toISOString() }
    const around = (one, moment) => [0, 1].map((late) => isVisible(one, filtersOf(), moment + late))
    expect(around(strike, at('24:00') + 3 * DAY)).toEqual([true, false])
    expect(around(seen, at('10:00') - 2 * DAY)).toEqual([true, false])
  })
})

describe('the banner', () => {
  const banner = (samples, filters, time = '10:00', day = FRIDAY) => {
    const today = readToday(strikesOf(...samples), filtersOf(filters), at(time, day))
    return `${today.verdict.kind}: ${bannerLines(wordingFor('en'), today, true).join(' ')}`
  }
  const EVE = { ...GENERAL, text: "24 ore, ferrovie dalle 21 dell'11/3 alle 21 del 12/3" }

  test.each([
    [[{ revoked: true }], {}, 'none: Nothing announced for your regions and transport.'],
    [
      [{ first: FRIDAY - 1, text: 'dalle 20 alle 24' }],
      {},
      'none: Nothing announced for your regions and transport.',
    ],
    [
      [{ ...AIR, text: 'dalle 10 alle 18' }],
      M1,
      'direct: Flights: ESEMPIO AIRWAYS (all Italy), 10:00–18:00. No strike on M1.',
    ],
    [
      [AIR, WITH_WINDOW],
      M1,
      'direct: M1: ATM MILANO, 08:45–15:00, 18:00–end of service. Flights: ESEMPIO AIRWAYS (all Italy), all day.',
    ],
    [
      [{ text: 'metro dalle 9 alle 13, bus dalle 9 alle 18' }],
      { sectors: ['metro'] },
      'direct: Metro: ATM MILANO (Milan), 09:00–13:00.',
    ],
    [
      [{ ...ALL_LOCAL, text: '4 ore' }],
      {},
      'direct: Metro, Buses, Trams: Sector-wide strike (all Italy), hours unknown.',
    ],
    [
      [{ ...AIR, company: 'ESEMPIO HANDLING' }],
      {},
      'aside: Flights: ESEMPIO HANDLING (all Italy), all day. Support staff only: may cause delays.',
    ],
    [[PUGLIA], {}, 'aside: All transport: General strike (Apulia), all day. Not in your regions.'],
    [
      [{ ...GENERAL, text: '24 ore, esclusi i trasporti' }],
      {},
      'aside: General strike (all Italy). Transport is excluded.',
    ],
    [
      [{ ...ALL_LOCAL, text: '24 ore, esclusa la Lombardia' }],
      {},
      'aside: Metro, Buses, Trams: Sector-wide strike (all Italy), all day. Not in your regions.',
    ],
    [
      [{ text: 'dalle 9 alle 13 rimessa di Sarca' }],
      { sectors: ['metro'], ...M1 },
      'aside: Buses, Trams: ATM MILANO (Milan), 09:00–13:00. Limited to “rimessa di Sarca”.',
    ],
    [[{ ...RAIL, first: FRIDAY - 1, last: FRIDAY, text: 'dalle 3 alle 2' }], {}, 'ended: Ended at 02:00'],
  ])('case %#', (samples, filters, text) => expect(banner(samples, filters)).toBe(text))

  test('on the eve of a general strike it is red only for those who take trains', () => {
    expect(banner([EVE], {}, '10:00', FRIDAY - 1)).toBe(
      'direct: Trains: General strike (all Italy), from 21:00.',
    )
    expect(banner([EVE], { sectors: ['metro'] }, '10:00', FRIDAY - 1)).toMatch(
      /^aside: .* not affected on this day/,
    )
  })

  test('"until" is the end of the last overlapping stoppage, past midnight too', () => {
    const until = (...samples) => readToday(strikesOf(...samples), filtersOf(), at('10:00')).verdict.until.at
    const morning = { text: 'dalle 9 alle 13' }
    expect(until(morning, { ...AIR, text: 'dalle 12 alle 16' }, { ...RAIL, text: 'dalle 21 alle 23' })).toBe(
      at('16:00'),
    )
    expect(until(morning, { ...RAIL, last: FRIDAY + 1, text: 'dalle 12 alle 2' })).toBe(
      at('02:00', FRIDAY + 1),
    )
    expect(until({ last: FRIDAY + 40 })).toBe(at('24:00', FRIDAY + 40))
  })

  test('it promises no window that another strike takes away', () => {
    const window = (...samples) => readToday(strikesOf(...samples), filtersOf(M1), at('15:30')).verdict.window
    expect(window(WITH_WINDOW)).toMatchObject({ end: at('18:00') })
    expect(window(WITH_WINDOW, { ...ALL_LOCAL, text: 'dalle 14 alle 19 senza fasce di garanzia' })).toBeNull()
  })

  test('windows that differ by service are said to vary, and not to be missing', () => {
    const verdict = (text) => readToday(strikesOf({ text }), filtersOf(), at('10:00')).verdict
    expect(verdict('metro 9-15 e 18-22, bus dalle 9 alle 22')).toMatchObject({
      window: null,
      windowsVary: true,
    })
    expect(verdict('dalle 9 alle 22')).toMatchObject({ window: null, windowsVary: false })
  })

  test('a direct notice outranks an indirect one of the same company', () => {
    const firm = { ...AIR, company: 'VOLAESEMPIO' }
    expect(banner([firm, { ...firm, text: '24 ore dei piloti' }], {})).toMatch(/^direct/)
  })

  test("tomorrow's indirect strike is not passed over", () => {
    const strikes = strikesOf({ ...AIR, company: 'ESEMPIO HANDLING', first: FRIDAY + 1 })
    expect(readToday(strikes, filtersOf(), at('10:00'))).toMatchObject({
      next: null,
      asideTomorrow: { miss: 'indirect' },
    })
  })

  test('a postponed record is listed, but raises no banner', () => {
    const { strikes } = readFeed(recordsOf({ status: 'postponed' }), 0)
    expect(readToday(strikes, filtersOf(M1), at('10:00'))).toMatchObject({
      verdict: { kind: 'none' },
      stoppages: [{}],
      lines: [{ phase: { status: 'runs' } }],
    })
  })
})

test('notices of one stoppage share a card, led by one that stops transport', () => {
  const strikes = strikesOf(
    { ...GENERAL, text: '24 ore, esclusi i trasporti' },
    { ...GENERAL, company: 'TUTTE LE CATEGORIE' },
    { ...GENERAL, revoked: true },
  )
  const { stoppages } = readToday(strikes, filtersOf(), at('10:00'))
  expect(stoppages.map((stoppage) => stoppage.strikes.map(({ id }) => id))).toEqual([['2', '1'], ['3']])
})

test('each transport type has its own state, and local ones have none without a region', () => {
  const strikes = strikesOf(
    { ...RAIL, text: 'dalle 3 alle 5' },
    { ...AIR, company: 'ESEMPIO HANDLING' },
    { sector: 'Taxi', company: 'TAXI', area: 'NAZIONALE' },
  )
  const { modes } = readToday(
    strikes,
    filtersOf({ regionCodes: [], sectors: ['train', 'bus', 'flight', 'ferry', 'taxi'] }),
    at('10:00'),
  )
  expect(modes.map(({ mode, state }) => `${mode} ${state}`)).toEqual([
    'flight delays',
    'taxi strike',
    'train ended',
    'bus unset',
    'ferry clear',
  ])
})

test('the next strike is the first that stops the user', () => {
  const strikes = strikesOf(
    { ...ATAC, first: FRIDAY + 1 },
    { first: FRIDAY + 2, revoked: true },
    { first: FRIDAY + 5 },
  )
  expect(readToday(strikes, filtersOf(), at('10:00')).next.day).toBe(FRIDAY + 5)
})

test('Upcoming has a strike on each of its days, for 60 days', () => {
  const days = (sample) =>
    upcomingStoppages(strikesOf(sample), filtersOf(), at('10:00')).map(({ day }) => day - FRIDAY)
  expect(days({ first: FRIDAY - 1, last: FRIDAY + 2 })).toEqual([0, 1, 2])
  expect(days({ first: FRIDAY + 59, last: FRIDAY + 900 })).toEqual([59, 60])
})

test("a line's list has its own strikes of the next 30 days", () => {
  const strikes = strikesOf(
    ATAC,
    { ...GENERAL, first: FRIDAY + 3 },
    { first: FRIDAY + 1, revoked: true },
    { first: FRIDAY + 31 },
  )
  expect(
    lineStoppages(strikes, lineWithId('milan-m1'), at('10:00')).map((stoppage) => stoppage.strikes[0].id),
  ).toEqual(['3', '2'])
})

test('the map counts stoppages by region, less revoked ones, exclusions and other types', () => {
  const strikes = strikesOf(
    { ...RAIL, text: '24 ore, esclusa la Sicilia' },
    PUGLIA,
    PUGLIA,
    { revoked: true },
    AIR,
  )
  const counts = Object.fromEntries(
    regionsOn(
      strikes,
      MODES.filter((mode) => mode !== 'flight'),
      FRIDAY,
    ).map(({ code, count }) => [code, count]),
  )
  expect(counts).toMatchObject({ '03': 1, 16: 2, 19: 0 })
})

test.each([
  ['2027-03-02', false],
  ['2027-03-03', true],
  [null, false],
])('announced on %s, a strike of 12 March has short notice: %s', (announcedAt, isShort) => {
  expect(isShortNotice(readFeed(recordsOf({ announcedAt }), 0).strikes[0])).toBe(isShort)
})
