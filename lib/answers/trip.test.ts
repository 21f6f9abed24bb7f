import { wordingFor } from '@/lib/i18n/translator'
import { isoDate } from '@/lib/time/days'
import { safeHoursText, tripReason, tripRemarks, tripShareText } from '@/lib/wording/tripText'
import { LANGUAGES } from '@/lib/wording/wording'
import {
  AIR,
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
import { answerTrip } from './trip'
import { blankDraft, draftOf, problemOf, tripOf } from './tripDraft'
import { tripListOf } from './tripList'

const { milan, monza, rome } = TOWNS
const english = wordingFor('en')
const TRUST = { ...FRESH, knownUntil: FRIDAY + 28 }

const saved = (...trips) =>
  travelOf({
    trips: trips.map(({ day = FRIDAY, ...trip }) => ({
      id: 'trip',
      mode: 'metro',
      places: [milan],
      date: isoDate(day),
      ...trip,
    })),
  })

function said(notices, trip, { trust = TRUST, now = at('06:00'), wording = english } = {}) {
  const travel = saved(trip)
  const answer = answerTrip(travel.trips[0], strikesOf(...notices), travel, trust, now)
  return {
    state: answer.state,
    reason: tripReason(wording, answer, now),
    remarks: tripRemarks(wording, answer, now),
    safe: answer.safe && safeHoursText(wording, answer.safe),
    noticeIds: answer.notices.map(({ id }) => id),
    shared: tripShareText(wording, answer, now),
  }
}

describe('with no strike', () => {
  test.each([
    [-1, 'past'],
    [0, 'clear'],
    [1, 'clear'],
    [2, 'clearSoFar'],
    [28, 'clearSoFar'],
    [29, 'unpublished'],
  ])('%i days ahead is %s', (days, state) => {
    expect(said([{ area: 'LECCE', company: 'ESEMPIO' }], { day: FRIDAY + days }).state).toBe(state)
  })

  test.each([
    [28, 'clearSoFar'],
    [29, 'noneYet'],
    [60, 'noneYet'],
    [61, 'unpublished'],
  ])('with a current register, %i days ahead is %s', (days, state) => {
    const trust = { ...TRUST, announcedUntil: FRIDAY + 60 }
    expect(said([{ area: 'LECCE', company: 'ESEMPIO' }], { day: FRIDAY + days }, { trust }).state).toBe(state)
  })

  test('it is never clear on doubtful data, or on none', () => {
    const morning = [{ text: 'dalle 9.00 alle 13.00' }]
    const doubted = said(morning, { time: '15:00' }, { trust: { ...TRUST, doubt: 'notRefreshed' } })
    expect(doubted).toMatchObject({ state: 'unsure', reason: 'The saved data cannot vouch for that day.' })
    expect(said(morning, { time: '15:00' }, { trust: null }).state).toBe('unsure')
  })
})

test('an unreadable notice puts only its own days in doubt', () => {
  const trust = { ...TRUST, unreadDays: [{ first: FRIDAY + 2, last: FRIDAY + 2 }] }
  const [before, on] = [1, 2].map((days) => said([{}], { day: FRIDAY + days, time: '12:00' }, { trust }))
  expect([before.state, on.state]).toEqual(['clear', 'unsure'])
  expect(on.shared).toContain(english.t('doubt.unreadNotice'))
})

test('a departure at risk has its strike, and the safe hours that have not passed', () => {
  expect(said([WITH_WINDOW], { time: '14:30' })).toMatchObject({
    state: 'atRisk',
    reason: 'Your 14:30 trip is at risk if it is with ATM Milano. Service is guaranteed from 15:00.',
    safe: ['Earlier: the strike starts at 08:45.', 'Later: service is guaranteed from 15:00.'],
    noticeIds: ['1'],
  })
  expect(said([WITH_WINDOW], { time: '19:00' }, { now: at('18:30') }).safe).toEqual([
    'None is known on this day.',
  ])
})

test('a strike shows past the horizon and in doubt', () => {
  const trust = { ...TRUST, knownUntil: FRIDAY - 20, doubt: 'notRefreshed' }
  expect(said([{}], {}, { trust, now: at('06:00', FRIDAY - 25) }).state).toBe('atRisk')
})

test('a usual window is called usual, and far ahead it may still get worse', () => {
  const regional = { mode: 'train', places: [milan, monza], time: '07:00' }
  expect(said([RAIL], regional, { now: at('06:00', FRIDAY - 15) })).toMatchObject({
    state: 'usual',
    reason: 'Your 07:00 trip is usually guaranteed.',
    remarks: ['More strikes may still be announced.'],
  })
  expect(said([WITH_WINDOW], { time: '16:00' }).state).toBe('guaranteed')
})

test('a flight from abroad that lands after its airline’s strike is told why it is at risk, and offered no hours', () => {
  const flight = { mode: 'flight', places: [rome], isInbound: true, abroad: 'London', time: '18:30' }
  expect(said([{ ...AIR, text: 'dalle 13.00 alle 17.00' }], flight)).toMatchObject({
    state: 'atRisk',
    reason: expect.stringContaining('take off during its airline’s strike'),
    safe: null,
  })
})

test('an exception that leaves it at risk is named', () => {
  const notice = { ...AIR, company: 'ENAV', text: 'intera giornata, esclusi i voli da e per Ciampino' }
  expect(said([notice], { mode: 'flight', places: [rome], time: '12:00' })).toMatchObject({
    state: 'atRisk',
    remarks: [expect.stringMatching(/Ciampino/), 'Airports checked: Rome Fiumicino, Rome Ciampino'],
  })
})

test.each([
  ['train', '08:00', 'clear', false],
  ['train', '19:30', 'clearIf', true],
  ['train', '21:30', 'mayStop', true],
  ['train', null, 'mayStop', true],
  ['bus', '21:30', 'clear', false],
])('on the eve of a general strike, a %s at %s is %s', (mode, time, state, isWarned) => {
  const answer = said([{ ...GENERAL, first: FRIDAY + 1 }], { mode, time, places: [milan, rome] })
  expect(answer.state).toBe(state)
  expect(answer.shared.includes('21:00')).toBe(isWarned)
  expect(answer.noticeIds).toEqual(isWarned ? ['1'] : [])
})

test('the shared text stands alone, in each language', () => {
  const trip = { mode: 'train', places: [milan, rome], time: '07:00', operatorId: 'trenitalia' }
  expect(said([RAIL], trip).shared.split('\n')).toEqual([
    'Train Milan – Rome',
    '12 March 2027, 07:00 · Trenitalia · Long-distance',
    'At risk',
    'Your 07:00 trip is at risk.',
    'Long-distance trains have no guaranteed hours, only a list of guaranteed trains.',
    'TRENITALIA · all Italy',
    'Checked with Italy Strike Calendar on 12 March 2027. Times are Italian.',
  ])
  const texts = LANGUAGES.map((language) => said([RAIL], trip, { wording: wordingFor(language) }).shared)
  expect(new Set(texts).size).toBe(LANGUAGES.length)
  expect(texts.join()).not.toMatch(/{{|trip[A-Z.]/)
})

test('trips are listed by departure, and go a week after their day', () => {
  const travel = saved(
    { id: 'late', time: '18:00' },
    { id: 'gone', day: FRIDAY - 8 },
    { id: 'weekOld', day: FRIDAY - 7 },
    { id: 'next', day: FRIDAY + 1 },
    { id: 'yesterday', day: FRIDAY - 1 },
    { id: 'early', time: '06:00' },
    { id: 'lostLine', date: null, weekdays: [1], time: '08:00', places: [], lineId: 'closed' },
  )
  const { coming, past } = tripListOf(travel, FRIDAY)
  expect(coming.map(({ id }) => id)).toEqual(['early', 'late', 'next', 'lostLine'])
  expect(past.map(({ id }) => id)).toEqual(['yesterday', 'weekOld'])
})

describe('the form', () => {
  const draft = (changes) => ({ ...blankDraft('trip', FRIDAY), from: milan, ...changes })

  test.each([
    [{}, null],
    [{ from: ' ', to: rome }, null],
    [{ from: '' }, { kind: 'noPlace' }],
    [{ to: ' Londra ' }, { kind: 'unpicked', query: 'Londra' }],
    [{ day: FRIDAY - 1 }, { kind: 'past' }],
    [{ day: FRIDAY + 6 * 365 }, { kind: 'tooFar' }],
  ])('%j has the problem %j', (changes, problem) => {
    expect(problemOf(draft(changes), FRIDAY)).toEqual(problem)
  })

  test('a company is an operator however it is spelt, and any other is kept as typed', () => {
    const carrier = (mode, company) => tripOf(draft({ mode, company }))
    expect(carrier('flight', ' easy jet ')).toMatchObject({ operatorId: 'easyjet', company: null })
    expect(carrier('flight', ' Aero Esempio ')).toMatchObject({ operatorId: null, company: 'Aero Esempio' })
    expect(carrier('train', 'Frecciarossa')).toMatchObject({ operatorId: 'trenitalia', longDistance: true })
    expect(carrier('train', ' ')).toMatchObject({ operatorId: null, company: null, longDistance: null })
  })

  test('a line counts only for a metro trip in its city', () => {
    const lineOf = (changes) => tripOf(draft({ lineId: 'milan-m1', mode: 'metro', ...changes })).lineId
    expect([lineOf({}), lineOf({ mode: 'bus' }), lineOf({ from: rome })]).toEqual(['milan-m1', null, null])
  })

  test('a trip that is opened and saved again is the same trip', () => {
    const [trip] = saved({
      mode: 'train',
      places: [milan, rome],
      time: '07:05',
      operatorId: 'italo',
      longDistance: false,
    }).trips
    expect(JSON.stringify(tripOf(draftOf(trip, FRIDAY)))).toBe(JSON.stringify(trip))
  })
})

test('a train that leaves before a strike is warned that it may run into it', () => {
  const reason = (time, places) =>
    said([{ ...RAIL, text: 'dalle 21 alle 24' }], { mode: 'train', time, places }).reason
  expect(reason('15:00', [milan, rome])).toMatch(/if it arrives by 22:00/)
  expect(reason('15:00', [milan, monza])).not.toMatch(/arrives/)
})
