import { METRO_LINES } from '@/constants/metroLines'
import { wordingFor } from '@/lib/i18n/translator'
import { readFeed } from '@/lib/notices'
import { lineNotes, phaseText } from '@/lib/wording/lines'
import {
  ALL_LOCAL,
  ATAC,
  FRIDAY,
  GENERAL,
  RAIL,
  WITH_WINDOW,
  at,
  lineWithId,
  recordsOf,
  strikesOf,
} from '@/tests/support/notices'
import { lineState } from './status'

function card(samples, time, { line = 'milan-m1', day = FRIDAY } = {}) {
  const state = lineState(strikesOf(...samples), lineWithId(line), at(time, day))
  const wording = wordingFor('en')
  return [state.phase.status, phaseText(wording, state, false), ...lineNotes(wording, state)].join(' | ')
}

describe('a day with a guaranteed window', () => {
  test.each([
    [-3, '10:00', 'runs | Next strike: Fri 12 March'],
    [-1, '22:00', 'runs | Strike tomorrow: 08:45–15:00, 18:00–end of service'],
    [0, '08:44', 'strike | Running until 08:45'],
    [0, '08:45', 'strike | Service at risk until 15:00 | Then a guaranteed window.'],
    [0, '15:00', 'guaranteed | Guaranteed until 18:00 | Then at risk again.'],
    [0, '18:00', 'strike | Service at risk until end of service'],
    [1, '02:59', 'runs | Last night’s strike may still affect it'],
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
    'strike | Running until 18:00',
  ],
  [
    'in a window while another has yet to begin',
    [WITH_WINDOW, { text: 'dalle 17 alle 22' }],
    'guaranteed | Guaranteed until 17:00 | Then at risk again.',
  ],
  [
    'in a window while another stops service',
    [WITH_WINDOW, { text: 'dalle 14 alle 18' }],
    'strike | Service at risk until end of service',
  ],
  [
    'overnight',
    [{ last: FRIDAY + 1, text: 'dalle 15 alle 2' }],
    'strike | Service at risk until Sat 13 Mar, 02:00 | Strike tomorrow: 00:00–02:00',
  ],
  [
    'general',
    [GENERAL],
    'guaranteed | Usually guaranteed until 18:00 | Then at risk again. | ATM Milano is not named and may not take part.',
  ],
  [
    'at one depot',
    [{ text: 'dalle 15 alle 19 rimessa di Sarca' }],
    'strike | Service at risk until 19:00 | The notice is about another part of ATM Milano (Buses, Trams): “rimessa di Sarca”.',
  ],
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
    'strike | Running until 18:00 | Last night’s strike may still affect it.',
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
  ).toMatch(/^strike .* 13:00–16:00 have been reported, but are not confirmed/)
})

describe('the lines that a strike reaches', () => {
  const MILAN = 'milan-m1 milan-m2 milan-m3 milan-m4 milan-m5'
  const reached = (strikes) =>
    METRO_LINES.filter((line) => lineState(strikes, line, at('11:00')).phase.status !== 'runs')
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
