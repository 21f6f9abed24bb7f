import { wordingFor } from '@/lib/i18n/translator'
import { readFeed } from '@/lib/notices'
import { isShortNotice } from '@/lib/strikes/notices'
import { bannerText, ribbonText } from '@/lib/wording/banner'
import { cardHours } from '@/lib/wording/cardText'
import {
  AIR,
  ALL_LOCAL,
  ATAC,
  FRESH,
  FRIDAY,
  GENERAL,
  RAIL,
  TOWNS,
  WITH_WINDOW,
  at,
  recordsOf,
  strikesOf,
  travelOf,
} from '@/tests/support/notices'
import { answerToday } from './today'

const wording = wordingFor('en')
const M1 = { followedLineIds: ['milan-m1'] }
const LAZIO = { regionCodes: ['12'] }
const PUGLIA = { ...GENERAL, sector: 'Generale regionale', area: 'PUGLIA' }
const EVE = { ...GENERAL, text: "24 ore, ferrovie dalle 21 dell'11/3 alle 21 del 12/3" }
const THREE_CITIES = {
  company: 'ATM MILANO, NET',
  area: 'COMO, MILANO, MONZA E DELLA BRIANZA',
  text: 'atm milano 8.45-15 e dalle 18 a fine servizio, net monza 9-11.50 e dalle 14.50 a fine servizio, funicolare di como 8.30-16.30',
}

const answer = (samples, travel, time = '10:00', day = FRIDAY, trust = FRESH) =>
  answerToday(strikesOf(...samples), travelOf(travel), trust, at(time, day))

const textOf = (samples, travel, time = '10:00', day = FRIDAY, trust = FRESH) =>
  bannerText(wording, answer(samples, travel, time, day, trust), at(time, day))

function banner(...args) {
  const { headline, sentence, warnings } = textOf(...args)
  return [answer(...args).statement.tone, headline, sentence, ...warnings].filter(Boolean).join(' | ')
}

const chips = (...args) => textOf(...args).facts.map(({ label, value }) => `${label}: ${value}`)
const tiles = (...args) => answer(...args).tiles.map(({ mode, state }) => `${mode} ${state}`)

describe('the sentence follows the lead service through its day', () => {
  test.each([
    ['07:00', 'M1 runs until 08:45, then 15:00–18:00.'],
    ['10:00', 'M1 is at risk until 15:00, then runs until 18:00.'],
    ['16:00', 'M1 runs until 18:00, then is at risk until end of service.'],
    ['19:00', 'M1 is at risk until end of service.'],
  ])('at %s', (time, sentence) => expect(textOf([WITH_WINDOW], M1, time).sentence).toBe(sentence))

  test.each([
    [{ text: 'dalle 11 alle 15' }, 'ATM Milano runs until 11:00, then from 15:00.'],
    [{ text: 'dalle 11 alle 23.59' }, 'ATM Milano runs until 11:00, then is at risk until 23:59.'],
    [{ text: '4 ore' }, 'ATM Milano may stop at hours that are unknown, but usually runs 15:00–18:00.'],
    [
      { company: 'AUTOLINEE ESEMPIO', area: 'PAVIA', text: 'dalle 9 alle 13' },
      'Buses (Pavia): service is at risk until 13:00.',
    ],
    [{ ...AIR, company: 'ENAV', text: 'dalle 9 alle 13' }, 'Flights: service is at risk until 13:00.'],
    [
      { ...RAIL, text: 'dalle 9 alle 19' },
      'Trenitalia (regional trains) is at risk until 18:00, then is usually guaranteed until the strike ends.',
    ],
    [
      { ...AIR, company: 'AIR FRANCE, KLM', text: 'dalle 11 alle 13' },
      'Air France, KLM: service runs until 11:00, then from 13:00.',
    ],
    [{ ...AIR, text: 'dalle 18 alle 21' }, 'Flights: service is usually guaranteed until the strike ends.'],
  ])('%j', (sample, sentence) => expect(textOf([sample], {}).sentence).toBe(sentence))
})

describe('the lead', () => {
  test('is a ride that is stopped now, before one that stops later', () => {
    const samples = [AIR, { ...RAIL, company: 'TRENORD' }, { text: 'dalle 18 alle 22' }]
    const trenord = { followedOperatorIds: ['trenord'] }
    expect(textOf(samples, { ...M1, ...trenord }).sentence).toMatch(/^Trenord is at risk/)
    expect(textOf(samples, trenord).sentence).toMatch(/^Trenord is at risk/)
    expect(textOf(samples, trenord).smallPrint).toMatch(/2 other strikes$/)
  })

  test('is the strike under way, and not those of the evening', () => {
    const evening = { ...RAIL, last: FRIDAY + 1, text: 'dalle 21 alle 18' }
    expect(
      textOf([evening, { ...evening, company: 'ITALO' }, { ...ATAC, text: 'dalle 8.30 alle 12.30' }], LAZIO)
        .sentence,
    ).toBe('ATAC is at risk until 12:30.')
  })

  test('is the general strike before an island bus', () => {
    const samples = [{ company: 'AUTOLINEE ESEMPIO', area: 'PONZA', text: 'dalle 6 alle 15' }, GENERAL]
    expect(textOf(samples, LAZIO, '07:30').smallPrint).toMatch(/General strike/)
  })

  test('in a general strike is the town’s own operator, followed or not', () => {
    expect(textOf([GENERAL], { regionCodes: ['08'], towns: [TOWNS.bologna] }, '07:30').sentence).toBe(
      'TPER usually runs until 08:30, then 16:30–19:30.',
    )
  })

  test('is a commute, with an answer for each of its times that is left', () => {
    const trip = (id, time) => ({ id, time, mode: 'metro', lineId: 'milan-m1', weekdays: [1, 2, 3, 4, 5] })
    const travel = { ...M1, trips: [trip('back', '18:10'), trip('out', '07:40')] }
    expect(textOf([{ text: '24 ore, garantite le fasce 6-8.45 e 15-18' }], travel, '07:00').sentence).toBe(
      'M1: 07:40 is guaranteed. 18:10 is at risk; service is guaranteed until 18:00.',
    )
    expect(textOf([WITH_WINDOW], travel, '09:00').sentence).toBe(
      'M1: 18:10 is at risk; service is guaranteed until 18:00.',
    )
  })
})

describe('hours are joined by service', () => {
  test('Milan does not get the hours of Monza or Como', () => {
    expect(textOf([THREE_CITIES], {}, '16:00').sentence).toBe(
      'ATM Milano runs until 18:00, then is at risk until end of service.',
    )
    expect(textOf([THREE_CITIES], { towns: [TOWNS.monza] }, '16:00').sentence).toMatch(
      /^NET .*Monza.* is at risk until end of service/,
    )
  })

  test('a company’s hours do not overrule those of its funicular', () => {
    const como = { towns: [{ name: 'Como', provinceCode: '013' }] }
    const sample = {
      ...THREE_CITIES,
      text: 'atm milano dalle 8.45 alle 15, funicolare di como dalle 8.30 alle 16.30',
    }
    expect(textOf([sample], como, '16:00').sentence).toMatch(/Funicular.* is at risk until 16:30/)
  })

  test('notices of one service are joined, and a revoked twin is no second card', () => {
    const { cards } = answer(
      [{ text: 'dalle 8.30 alle 12.30' }, { text: 'dalle 12 alle 17' }, { revoked: true }],
      {},
      '14:00',
    )
    expect(cards.map((card) => [card.status, cardHours(wording, card).hours])).toEqual([
      ['scheduled', '08:30–17:00'],
    ])
  })

  test('unknown hours stay unknown beside known ones', () => {
    const [card] = answer(
      [
        { company: 'ESEMPIO', text: 'dalle 9 alle 13' },
        { company: 'ESEMPIO', text: '4 ore' },
      ],
      {},
    ).cards
    expect(cardHours(wording, card).hours).toBe('09:00–13:00; other hours unknown')
  })

  test('no window is promised that another strike takes away', () => {
    const other = { ...ALL_LOCAL, text: 'dalle 14 alle 19 senza fasce di garanzia' }
    for (const travel of [M1, {}]) {
      expect(textOf([WITH_WINDOW, other], travel, '15:30').sentence).toMatch(
        /is at risk until end of service/,
      )
    }
  })

  test('on the first evening of an overnight strike, the morning’s window is not called its end', () => {
    const overnight = { ...RAIL, last: FRIDAY + 1, text: 'dalle 21 alle 21' }
    expect(textOf([overnight], {}, '23:00').sentence).toMatch(
      /at risk until Sat 13 Mar, 06:00, then usually runs until 09:00\.$/,
    )
    expect(chips([overnight], {}, '23:00')[2]).toBe('Usually guaranteed: Sat 06:00–09:00')
    expect(cardHours(wording, answer([overnight], {}, '10:00', FRIDAY + 1).cards[0]).hours).toBe(
      'until 21:00',
    )
  })

  test('an operator’s service that is stopped leads, by name, while its others run', () => {
    const venice = { regionCodes: ['05'], towns: [TOWNS.venice], followedOperatorIds: ['actv'] }
    expect(textOf([GENERAL], venice, '07:30').sentence).toBe('ACTV (Ferries) is at risk until 24:00.')
  })

  test('one notice to the end of service and one for all day make one bar', () => {
    const amts = { company: 'AMTS', area: 'CATANIA' }
    const [card] = answer([{ ...amts, text: 'dalle 10.30 a fine servizio' }, amts], {
      regionCodes: ['19'],
    }).cards
    expect(card.services).toHaveLength(1)
  })

  test('Como leads with its funicular, and has no metro or trams', () => {
    const como = { towns: [{ name: 'Como', provinceCode: '013' }], sectors: ['metro', 'bus', 'tram'] }
    expect(textOf([THREE_CITIES], como, '16:00').sentence).toMatch(/Funicular.* is at risk until 16:30/)
    expect(tiles([THREE_CITIES], como, '16:00')).toEqual(['bus strike'])
  })

  test('the chips reach back and ahead across midnight', () => {
    const overnight = { ...RAIL, first: FRIDAY - 1, last: FRIDAY, text: 'dalle 21 alle 21' }
    expect(chips([overnight], {}).slice(0, 2)).toEqual(['Since: Thu 21:00', 'Until: 21:00'])
    expect(chips([{ last: FRIDAY + 40 }], {})[1]).toBe('Until: Wed 21 Apr 24:00')
  })
})

describe('colour', () => {
  const QUIET = 'green | No strike today | Nothing announced for your places and transport.'
  test.each([
    ['a revoked strike', [{ revoked: true }], {}, QUIET],
    ['one that ended at midnight', [{ first: FRIDAY - 1, text: 'dalle 20 alle 24' }], {}, QUIET],
    [
      'one that has ended',
      [{ ...RAIL, first: FRIDAY - 1, last: FRIDAY, text: 'dalle 3 alle 2' }],
      {},
      'grey | Strike today | Ended at 02:00',
    ],
    [
      'support staff',
      [{ ...AIR, company: 'ESEMPIO HANDLING' }],
      {},
      'amber | Delays possible | Flights: support staff only, may cause delays.',
    ],
    [
      'a type that is only for trips',
      [AIR],
      { occasionalSectors: ['flight'] },
      'amber | Not on your travel | Flights: only for trips.',
    ],
    ['another region’s general strike', [PUGLIA], {}, 'amber | Not on your travel | Not in your regions.'],
    [
      'no transport',
      [{ ...GENERAL, text: '24 ore, esclusi i trasporti' }],
      {},
      'amber | Not on your travel | Transport is excluded.',
    ],
    [
      'an excluded region',
      [{ ...ALL_LOCAL, text: '24 ore, esclusa la Lombardia' }],
      {},
      'amber | Not on your travel | Except Lombardy.',
    ],
    [
      'a bus depot',
      [{ text: 'dalle 9 alle 13 rimessa di Sarca' }],
      { sectors: ['metro'], ...M1 },
      'amber | Not on your travel | Limited to “rimessa di Sarca”.',
    ],
  ])('%s', (_name, samples, travel, text) => expect(banner(samples, travel)).toBe(text))

  test('is never green on what is not watched or not known', () => {
    expect(banner([{}], { regionCodes: [] })).toBe(
      'grey | No strike today | No region is chosen, so local strikes are not watched.',
    )
    expect(banner([{}], { sectors: [] })).toMatch(/^grey \| No strike today \| No transport type is ticked/)
    expect(banner([WITH_WINDOW], {}, '00:10', FRIDAY + 1)).toBe(
      'grey | No strike today | Last night’s strike may still affect service.',
    )
    expect(tiles([WITH_WINDOW], { sectors: ['train', 'bus'] }, '00:10', FRIDAY + 1)).toEqual([
      'train clear',
      'bus unsure',
    ])
    expect(banner([WITH_WINDOW], {}, '03:00', FRIDAY + 1)).toBe(QUIET)
  })

  test('old data vouches for nothing, on the banner, the tiles, the lines and the week alike', () => {
    const today = answer([ATAC], M1, '10:00', FRIDAY, { ...FRESH, doubt: 'notRefreshed' })
    expect(today.statement.tone).toBe('grey')
    expect(new Set([...today.tiles, ...today.week].map(({ state }) => state))).toEqual(new Set(['unsure']))
    expect(today.follows[0].state).toBe('unsure')
  })

  test('a postponed record is listed, but raises no banner', () => {
    const { strikes } = readFeed(recordsOf({ status: 'postponed' }), 0)
    expect(answerToday(strikes, travelOf(M1), FRESH, at('10:00'))).toMatchObject({
      statement: { tone: 'green' },
      cards: [{ status: 'postponed' }],
      follows: [{ state: 'runs' }],
    })
  })
})

describe('the eve', () => {
  test('of a general strike is red only for those who take trains', () => {
    expect(banner([EVE], {}, '10:00', FRIDAY - 1)).toMatch(
      /^red .*Regional trains: service runs until 21:00|^red .*Trains: service runs until 21:00/,
    )
    expect(banner([EVE], { sectors: ['metro'] }, '10:00', FRIDAY - 1)).toMatch(
      /^amber .* not affected on this day/,
    )
  })

  test('of one that gives trains no hours warns of them, in words alone', () => {
    expect(banner([GENERAL], {}, '22:00', FRIDAY - 1)).toBe(
      'grey | No strike today | Before a general strike, trains often stop from 21:00 the evening before.',
    )
    expect(banner([GENERAL], { sectors: ['bus'] }, '22:00', FRIDAY - 1)).toMatch(/^green/)
  })

  test('has a ribbon from noon, for the user’s own strike', () => {
    const tomorrow = (time, travel = M1) => answer([WITH_WINDOW], travel, time, FRIDAY - 1).tomorrow
    expect(ribbonText(wording, tomorrow('12:00'))).toBe(
      'Strike tomorrow · M1: 08:45–15:00, 18:00–end of service',
    )
    expect([tomorrow('11:59'), tomorrow('12:00', { occasionalSectors: ['metro', 'bus', 'tram'] })]).toEqual([
      null,
      null,
    ])
  })
})

test('each type has its own tile, and local ones are not known without a region', () => {
  const samples = [
    { ...RAIL, text: 'dalle 3 alle 5' },
    { ...AIR, company: 'ESEMPIO HANDLING' },
    { sector: 'Taxi', company: 'TAXI', area: 'NAZIONALE' },
  ]
  expect(tiles(samples, { regionCodes: [], sectors: ['train', 'bus', 'flight', 'ferry', 'taxi'] })).toEqual([
    'taxi strike',
    'flight delays',
    'train ended',
    'bus unsure',
    'ferry clear',
  ])
})

test('a type that is only for trips is not called clear in the user’s own general strike', () => {
  expect(tiles([GENERAL], { sectors: ['bus', 'flight'], occasionalSectors: ['flight'] })).toEqual([
    'bus strike',
    'flight nearby',
  ])
})

test('trams and metros are named only where there are some', () => {
  const latina = { company: 'AUTOLINEE ESEMPIO', area: 'LATINA' }
  expect(answer([latina], LAZIO).cards[0].modes).toEqual(['bus'])
  expect(
    tiles([GENERAL], { regionCodes: ['08'], towns: [TOWNS.bologna], sectors: ['metro', 'bus', 'tram'] }),
  ).toEqual(['bus strike'])
})

test('the week marks each of the next seven days', () => {
  const samples = [
    { first: FRIDAY + 1 },
    { ...AIR, company: 'ESEMPIO HANDLING', first: FRIDAY + 2 },
    { first: FRIDAY + 3, revoked: true },
  ]
  const { week } = answer(samples, {}, '10:00', FRIDAY, { ...FRESH, knownUntil: FRIDAY + 6 })
  expect(week.map(({ state }) => state)).toEqual([
    'yours',
    'nearby',
    'clearSoFar',
    'clearSoFar',
    'clearSoFar',
    'clearSoFar',
    'unpublished',
  ])
})

test.each([
  ['2027-03-02', false],
  ['2027-03-03', true],
  [null, false],
])('announced on %s, a strike of 12 March has short notice: %s', (announcedAt, isShort) => {
  expect(isShortNotice(readFeed(recordsOf({ announcedAt }), 0).strikes[0])).toBe(isShort)
})
