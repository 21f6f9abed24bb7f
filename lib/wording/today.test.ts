import { MODES } from '@/constants/modes'
import { answerToday } from '@/lib/answers/today'
import { wordingFor } from '@/lib/i18n/translator'
import {
  ATAC,
  FRESH,
  FRIDAY,
  GENERAL,
  RAIL,
  TOWNS,
  WITH_WINDOW,
  at,
  strikesOf,
  travelOf,
} from '@/tests/support/notices'
import { strikeName } from './titles'
import { belowText, topText } from './today'

const wording = wordingFor('en')
const PICKED = { occasionalSectors: [...MODES] }
const ROME = { ...PICKED, regionCodes: ['12'], towns: [TOWNS.rome], followedLineIds: ['rome-a', 'rome-b'] }
const MILAN = { ...PICKED, followedLineIds: ['milan-m1'], followedOperatorIds: ['trenord'] }

function todayOf(strikes, travel, time = '07:00', day = FRIDAY) {
  const answer = answerToday(strikes, travelOf(travel), FRESH, at(time, day))
  const top = topText(wording, answer, at(time, day))
  return { tone: answer.tone, ...top, ...belowText(wording, answer, top) }
}

test('lines with the same hours share a row, which repeats neither the bar nor the caveat', () => {
  const { rows, caveat } = todayOf(strikesOf(GENERAL), ROME)
  expect(caveat.text).toBe('ATAC is not named and may not take part.')
  expect(rows).toMatchObject([
    { cards: [{ follow: { id: 'rome-a' } }, { follow: { id: 'rome-b' } }], notes: [], bar: null },
  ])
})

test('a limit that the banner gives is on no row and no card', () => {
  const strikes = strikesOf({ company: 'ATAC', area: 'ROMA', text: 'dalle 9 alle 13 rimessa di Magliana' })
  const { details, rows, cards } = todayOf(strikes, ROME)
  expect([details, rows.map(({ phase }) => phase), cards.map(({ remarks }) => remarks)]).toEqual([
    ['Strike limited to the Magliana depot'],
    ['Strike at another part of ATAC'],
    [[]],
  ])
})

test('a ride with other hours has its own bar, and shares the one caveat', () => {
  const { rows, caveat } = todayOf(strikesOf(GENERAL), MILAN)
  expect(caveat.text).toBe('ATM Milano and Trenord are not named and may not take part.')
  expect(rows.map(({ bar, notes }) => [bar !== null, notes])).toEqual([
    [false, []],
    [true, ['Usually runs again 18:00–21:00.']],
  ])
})

test('rides that share a row name whose each note is', () => {
  const strikes = strikesOf(
    { revoked: true },
    { ...RAIL, company: 'TRENORD', revoked: true },
    { first: FRIDAY + 1, text: 'dalle 9 alle 13' },
  )
  expect(todayOf(strikes, MILAN).rows).toMatchObject([
    { phase: 'Strike called off', notes: ['M1: Strike tomorrow: 09:00–13:00.'] },
  ])
})

test('a row judges the departures that the banner does not', () => {
  const trips = ['07:30', '18:20'].map((time) => ({
    id: time,
    time,
    weekdays: [5],
    mode: 'metro',
    lineId: 'milan-m1',
  }))
  const { headline, lines, rows } = todayOf(strikesOf(WITH_WINDOW), { ...MILAN, trips })
  expect([headline, lines]).toEqual(['Your 18:20 on M1 is at risk', []])
  expect(rows[0]).toMatchObject({ departures: [{ text: 'Your 07:30 is outside the strike' }], notes: [] })
})

test('a row leaves tomorrow’s hours to the ribbon', () => {
  const { ribbon, rows } = todayOf(strikesOf(WITH_WINDOW), MILAN, '20:00', FRIDAY - 1)
  expect([ribbon, rows[0].phase]).toEqual([
    expect.stringContaining('08:45–15:00'),
    'Next strike: Fri 12 March',
  ])
})

test('an overnight strike gives the next day’s windows once', () => {
  const { ribbon, details, rows } = todayOf(
    strikesOf({ ...RAIL, company: 'TRENORD', last: FRIDAY + 1, text: 'dalle 21 alle 21' }),
    MILAN,
    '20:00',
  )
  expect([ribbon, details, rows[0].notes]).toEqual([
    'Strike tomorrow · Trenord at risk: until 21:00',
    ['Regional trains usually run Sat 06:00–09:00, from 18:00'],
    [],
  ])
})

test('stoppages with the same type, area and hours share the widest one’s card', () => {
  const hours = { ...RAIL, text: 'dalle 9 alle 17' }
  const { cards } = todayOf(
    strikesOf(hours, { ...hours, company: 'AZIENDE DEL SETTORE' }, { ...RAIL, company: 'ITALO' }),
    ROME,
  )
  expect(
    cards.map(({ card, alike }) => [card, ...alike].map(({ notice }) => strikeName(wording, notice))),
  ).toEqual([['National rail strike', 'TRENITALIA'], ['ITALO']])
})

test('another firm’s buses are introduced', () => {
  const venice = { regionCodes: ['05'], towns: [TOWNS.venice] }
  expect(todayOf(strikesOf({ company: 'ATVO', area: 'VENEZIA' }), venice).remarks).toEqual([
    'Buses to Jesolo and to Venice’s airports',
  ])
})

test('a postponed general strike delays every type, and its worst departure leads', () => {
  const strikes = strikesOf(GENERAL).map((strike) => ({ ...strike, order: 'postpones', indirect: true }))
  const trips = ['07:30', '10:00'].map((time) => ({
    id: time,
    time,
    weekdays: [5],
    mode: 'metro',
    lineId: 'milan-m1',
  }))
  expect(todayOf(strikes, { ...MILAN, trips }).headline).toBe('Your 10:00 on M1 may be delayed')
  expect(todayOf(strikes, { towns: [TOWNS.milan], sectors: ['train', 'bus'] }).headline).toBe(
    'Delays possible on trains and buses',
  )
})

test('someone with only trips is answered for those', () => {
  const trips = [{ id: 't', mode: 'train', date: '2027-03-20', places: [TOWNS.rome] }]
  const visitor = { ...PICKED, regionCodes: [], trips }
  const said = { headline: 'No strike today on your trips', warnings: [] }
  expect(todayOf([], visitor)).toMatchObject({ ...said, tone: 'green' })
  expect(todayOf(strikesOf(RAIL), visitor)).toMatchObject({ ...said, tone: 'amber' })
})

test.each([
  [{ order: 'shortens' }, 'red', 'Metro A and B may stop at 08:30'],
  [{ order: 'postpones', indirect: true }, 'amber', 'Delays possible on Metro A and B'],
])('an order is said once, and never as a strike of support staff: %j', (byOrder, tone, headline) => {
  const today = todayOf(
    strikesOf(ATAC).map((strike) => ({ ...strike, ...byOrder })),
    ROME,
  )
  expect(today).toMatchObject({
    tone,
    headline,
    overline: expect.stringMatching(/^Strike today · ATAC( metro)?$/),
  })
  const { details, remarks, rows, cards } = today
  expect(
    [...details, ...remarks, ...rows[0].notes, ...cards[0].remarks].filter((text) =>
      /order|staff/.test(text),
    ),
  ).toEqual([`A ministry order ${byOrder.order} this strike, unless a court lifts it.`])
})
