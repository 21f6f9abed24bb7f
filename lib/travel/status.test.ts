import { METRO_LINES } from '@/constants/metroLines'
import { wordingFor } from '@/lib/i18n/translator'
import { readFeed } from '@/lib/notices'
import { comingStrikes, followCard } from '@/lib/answers/follows'
import { cardHours } from '@/lib/wording/cardText'
import { followNotes, phaseText } from '@/lib/wording/followText'
import {
  ALL_LOCAL,
  ATAC,
  FRIDAY,
  GENERAL,
  RAIL,
  WITH_WINDOW,
  at,
  FRESH,
  TOWNS,
  travelOf,
  recordsOf,
  strikesOf,
} from '@/tests/support/notices'

const wording = wordingFor('en')

function card(samples, time, { line = 'milan-m1', operator, day = FRIDAY, travel } = {}) {
  const follow = operator ? { kind: 'operator', id: operator } : { kind: 'line', id: line }
  const state = followCard(follow, strikesOf(...samples), travelOf(travel), FRESH, at(time, day))
  return [state.state, phaseText(wording, state), ...followNotes(wording, state)].join(' | ')
}

describe('a day with a guaranteed window', () => {
  test.each([
    [-3, '10:00', 'runs | Next strike: Fri 12 March'],
    [-1, '22:00', 'runs | Strike tomorrow: 08:45–15:00, 18:00–end of service'],
    [0, '08:44', 'strike | Running until 08:45 | Runs again 15:00–18:00.'],
    [0, '08:45', 'strike | Service at risk until 15:00 | Runs again 15:00–18:00.'],
    [0, '15:00', 'guaranteed | Guaranteed until 18:00 | Then on strike until end of service.'],
    [0, '18:00', 'strike | Service at risk until end of service'],
    [1, '02:59', 'unsure | Last night’s strike may still affect it'],
    [1, '03:00', 'runs | No strike announced'],
  ])('day %i at %s', (days, time, text) =>
    expect(card([WITH_WINDOW], time, { day: FRIDAY + days })).toBe(text),
  )
})

test.each([
  ['over', [{ text: 'dalle 6 alle 9' }], 'runs | Strike ended at 09:00'],
  ['called off', [{ revoked: true }], 'revoked | Strike called off'],
  [
    'called off beside one that is on',
    [{ revoked: true }, { text: 'dalle 18 alle 22' }],
    'strike | Running until 18:00 | Runs again from 22:00.',
  ],
  [
    'in a window while another has yet to begin',
    [WITH_WINDOW, { text: 'dalle 17 alle 22' }],
    'guaranteed | Guaranteed until 17:00 | Then on strike until end of service.',
  ],
  [
    'in a window while another stops service',
    [WITH_WINDOW, { text: 'dalle 14 alle 18' }],
    'strike | Service at risk until end of service',
  ],
  [
    'overnight',
    [{ last: FRIDAY + 1, text: 'dalle 15 alle 2' }],
    'strike | Service at risk until Sat 02:00 | Strike tomorrow: until 02:00.',
  ],
  ['general', [GENERAL], 'guaranteed | Usually guaranteed until 18:00 | Then on strike until 24:00.'],
  ['at one depot', [{ text: 'dalle 15 alle 19 rimessa di Sarca' }], 'strike | Limited to the Sarca depot'],
  [
    'with other hours for other lines',
    [{ text: 'M2 dalle 9 alle 18, M1 dalle 9 alle 13' }],
    'runs | Strike ended at 13:00',
  ],
  [
    'with hours by network',
    [{ text: 'extraurbano dalle 9 alle 18, urbano dalle 9 alle 13' }],
    'runs | Strike ended at 13:00',
  ],
])('at 16:00, a strike %s', (_name, samples, text) => expect(card(samples, '16:00')).toBe(text))

test("last night's strike is mentioned until 03:00, also before today's", () => {
  const samples = [{ ...WITH_WINDOW, first: FRIDAY - 1 }, { text: 'dalle 18 alle 22' }]
  expect(card(samples, '00:20')).toBe(
    'strike | Running until 18:00 | Last night’s strike may still affect it. | Runs again from 22:00.',
  )
})

test('unknown hours are said to be so', () => {
  expect(card([{ text: '4 ore' }], '10:00')).toMatch(
    /^strike \| Exact hours unknown: may be at risk until 15:00/,
  )
})

test('weakly sourced windows are mentioned and not relied on', () => {
  expect(
    card([{ company: 'FERROVIA CIRCUMETNEA', area: 'CATANIA' }], '14:00', { line: 'catania-m' }),
  ).toMatch(/^strike .* not confirmed: .*13:00–16:00/)
})

describe('the lines that a strike reaches', () => {
  const MILAN = 'milan-m1 milan-m2 milan-m3 milan-m4 milan-m5'
  const reached = (strikes) =>
    METRO_LINES.filter(
      (line) =>
        followCard({ kind: 'line', id: line.id }, strikes, travelOf(), FRESH, at('11:00')).state !== 'runs',
    )
      .map(({ id }) => id)
      .join(' ')

  test.each([
    ['ATM in Lombardy', { company: 'ATM' }, MILAN],
    ['ATM in Messina', { company: 'ATM', area: 'MESSINA' }, ''],
    ['ATM in Molise', { company: 'ATM', area: 'MOLISE' }, ''],
    ['a longer name that starts alike', { company: 'ATMOSFERA' }, ''],
    ['AMT in Genoa', { company: 'AMT', area: 'GENOVA' }, 'genoa-m'],
    ["Catania's buses", { company: 'AMT', area: 'CATANIA' }, ''],
    ["Brescia's buses", { company: 'BRESCIA TRASPORTI', area: 'BRESCIA' }, ''],
    ["Brescia's metro", { company: 'METRO BRESCIA SRL', area: 'BRESCIA' }, 'brescia-m'],
    ["an operator's cleaners", { ...ATAC, company: 'APPALTO PULIZIE ATAC' }, ''],
    ['ATAC less its metro', { ...ATAC, text: '24 ore, esclusa la metropolitana' }, ''],
    ['ATAC less its metro lines', { ...ATAC, text: '24 ore, escluse le linee metropolitane' }, ''],
    ['ATAC less two lines', { ...ATAC, text: '24 ore, escluse la metro C e la linea B1' }, 'rome-a rome-b'],
    ['Trenitalia', RAIL, 'naples-2'],
    ['RFI', { ...RAIL, company: 'RFI' }, 'naples-2'],
    ['Trenitalia in Piedmont', { ...RAIL, area: 'PIEMONTE' }, ''],
    ['Italo', { ...RAIL, company: 'ITALO NTV' }, ''],
    [
      'all railways, tagged local too',
      { ...ALL_LOCAL, sector: 'Trasporto ferroviario, Trasporto pubblico locale' },
      'naples-2',
    ],
    ['the sector in Salerno', { ...ALL_LOCAL, area: 'SALERNO' }, ''],
    ['the sector in Campania', { ...ALL_LOCAL, area: 'CAMPANIA' }, 'naples-1 naples-6 naples-11'],
    [
      'the sector less a company',
      { ...ALL_LOCAL, area: 'CAMPANIA', text: '24 ore, esclusa ANM' },
      'naples-11',
    ],
    [
      'the sector less a city',
      { ...ALL_LOCAL, area: 'LOMBARDIA', text: '24 ore, esclusa la città di Milano' },
      'brescia-m',
    ],
    [
      "the sector less another of a city's companies",
      { ...ALL_LOCAL, area: 'MILANO', text: '24 ore, esclusa fnm milano' },
      MILAN,
    ],
    [
      "everyone less a city's flights",
      { ...GENERAL, area: 'TORINO', text: '24 ore, esclusi i voli da e per Torino' },
      'turin-1',
    ],
    ['everyone less local transport', { ...GENERAL, text: '24 ore, escluso il tpl' }, 'naples-2'],
  ])('%s', (_name, sample, lines) => expect(reached(strikesOf(sample))).toBe(lines))

  test.each([
    [{ sector: 'bus' }, MILAN],
    [{ companyName: 'Azienda', companyId: 'atm-milano' }, MILAN],
    [{ sector: 'train' }, ''],
    [{ regionCodes: ['19'] }, ''],
  ])('a record with %j', (record, lines) =>
    expect(reached(readFeed(recordsOf(record), 0).strikes)).toBe(lines),
  )
})

test('a usual window never cuts into a sector’s short strike', () => {
  const sector = (text) => card([{ ...ALL_LOCAL, area: 'NAPOLI', text }], '08:45', { line: 'naples-1' })
  expect(sector('dalle 8.30 alle 12.30')).toMatch(/^strike \| Service at risk until 12:30/)
  expect(sector('dalle 8.30 alle 16.30')).toMatch(/^guaranteed \| Usually guaranteed until 09:07/)
})

test('known hours that run into unknown ones end where they were published to', () => {
  expect(card([{ text: 'dalle 9 alle 13' }, { text: '4 ore' }], '10:00')).toBe(
    'strike | Service at risk until 13:00 | Later hours are unknown.',
  )
})

describe('an operator', () => {
  const TPER = { operator: 'tper', travel: { regionCodes: ['08'], towns: [TOWNS.bologna] } }
  const TUSCANY = { company: 'AUTOLINEE TOSCANE', area: 'PISA', text: 'dalle 9 alle 13' }
  const inTuscany = (...towns) => ({ operator: 'autolinee-toscane', travel: { regionCodes: ['09'], towns } })

  test('has its usual windows in a general strike', () => {
    expect(card([GENERAL], '07:30', TPER)).toBe(
      'guaranteed | Usually guaranteed until 08:30 | Usually runs again 16:30–19:30.',
    )
  })

  test('that strikes by district counts in the user’s towns, or in the whole of a region with none', () => {
    expect(card([TUSCANY], '10:00', inTuscany(TOWNS.florence))).toBe('runs | No strike announced')
    expect(card([TUSCANY], '10:00', inTuscany(TOWNS.florence, TOWNS.pisa))).toMatch(/^strike/)
    expect(card([TUSCANY], '10:00', inTuscany())).toMatch(/^strike/)
  })

  test.each([
    ['its own strike', { ...RAIL, company: 'TRENORD', area: 'LOMBARDIA' }, 'strike'],
    ['track staff', { ...RAIL, company: 'RFI' }, 'strike'],
    ['track staff elsewhere', { ...RAIL, company: 'RFI', area: 'SICILIA' }, 'runs'],
    ['another railway', RAIL, 'runs'],
    ['a strike that excludes it', { ...RAIL, company: 'RFI', text: '24 ore, esclusa Trenord' }, 'runs'],
  ])('Trenord under %s', (_name, sample, status) => {
    expect(card([sample], '12:00', { operator: 'trenord' }).split(' | ')[0]).toBe(status)
  })

  test('a railway may be delayed by track staff outside the user’s regions', () => {
    expect(card([{ ...RAIL, company: 'RFI', area: 'VERONA' }], '12:00', { operator: 'trenord' })).toBe(
      'runs | Delays possible | The strike is further away: Verona.',
    )
  })

  test('a railway is not known to run on the eve of a general strike that gives trains no hours', () => {
    const eve = (time) => card([GENERAL], time, { operator: 'trenord', day: FRIDAY - 1 })
    expect(eve('20:00')).toMatch(/^runs .*trains often stop from 21:00/)
    expect(eve('21:00')).toMatch(/^unsure/)
  })
})

describe('the coming strikes of a line', () => {
  const coming = (strikes, id = 'milan-m1') =>
    comingStrikes({ kind: 'line', id }, strikes, travelOf(), at('10:00'))

  test('are its own, for 30 days', () => {
    const strikes = strikesOf(
      ATAC,
      { ...GENERAL, first: FRIDAY + 3 },
      { first: FRIDAY + 1, revoked: true },
      { first: FRIDAY + 31 },
    )
    expect(coming(strikes).map(({ card }) => card.notice.id)).toEqual(['3', '2'])
  })

  test('give both days of one that runs overnight', () => {
    const [{ card, lastDay }] = coming(
      strikesOf({ ...RAIL, last: FRIDAY + 1, text: 'dalle 21 alle 21' }),
      'naples-2',
    )
    expect([lastDay, cardHours(wording, card)]).toEqual([FRIDAY + 1, 'Strike: from 21:00 until Sat 21:00'])
  })

  test('hold a revoked strike for just as long as the line says "revoked"', () => {
    const [strike] = strikesOf({ revoked: true })
    const after = (days) => {
      const strikes = [{ ...strike, revokedAt: new Date(at('09:00', FRIDAY - days)).toISOString() }]
      return [
        followCard({ kind: 'line', id: 'milan-m1' }, strikes, travelOf(), FRESH, at('10:00')).state,
        coming(strikes).length,
      ]
    }
    expect([after(2), after(4)]).toEqual([
      ['revoked', 1],
      ['runs', 0],
    ])
  })
})
