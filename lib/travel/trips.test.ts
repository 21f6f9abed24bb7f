import { airportWithCode } from '@/constants/airports'
import { isoDate } from '@/lib/time/days'
import {
  AIR,
  ATAC,
  FRIDAY,
  GENERAL,
  RAIL,
  TOWNS,
  WITH_WINDOW,
  at,
  strikesOf,
  travelOf,
} from '@/tests/support/notices'
import { concernsOn, isYours } from './concern'
import { isLongDistance } from './railways'
import { tripsBetween } from './tripDays'
import { tripStatus } from './trips'

const { milan, monza, rome, florence, salerno } = TOWNS
const naples = { name: 'Napoli', provinceCode: '063' }

function airport(airportCode) {
  const { name, provinceCode } = airportWithCode(airportCode)
  return { name, provinceCode, airportCode }
}

const tripOf = (trip) => travelOf({ trips: [{ id: 'trip', date: isoDate(FRIDAY), ...trip }] }).trips[0]
const verdict = (notices, trip, day = FRIDAY) =>
  tripStatus(strikesOf(...[notices].flat()), tripOf(trip), day, travelOf()).verdict

const metro = (time) => ({ mode: 'metro', places: [milan], time })
const train = (more) => ({ mode: 'train', places: [milan, monza], time: '12:00', ...more })
const flight = (code, more) => ({ mode: 'flight', places: [airport(code)], time: '12:00', ...more })

describe('the departure', () => {
  const MORNING = { text: 'dalle 9.00 alle 13.00' }

  test.each([
    ['08:59', 'clear'],
    ['09:00', 'atRisk'],
    ['12:59', 'atRisk'],
    ['13:00', 'clear'],
    [null, 'atRisk'],
  ])('at %s is %s in a strike from 09:00 to 13:00', (time, expected) => {
    expect(verdict(MORNING, metro(time))).toBe(expected)
  })

  test('is at risk when the hours are unknown', () => {
    expect(verdict({ text: '4 ore con modalità da definire' }, metro('12:00'))).toBe('atRisk')
  })

  test("is guaranteed inside the notice's window, and inside a usual one", () => {
    expect(verdict(WITH_WINDOW, metro('16:00'))).toBe('guaranteed')
    expect(verdict(RAIL, train({ time: '07:00' }))).toBe('guaranteed')
  })

  test("is at risk when a second strike covers the first one's window", () => {
    const afternoon = { text: 'dalle 15.30 alle 17.00' }
    expect(verdict([WITH_WINDOW, afternoon], metro('16:00'))).toBe('atRisk')
    expect(verdict([WITH_WINDOW, afternoon], metro('17:30'))).toBe('guaranteed')
  })

  test('is clear on another day, in another town, on another type, and once the strike is revoked', () => {
    expect(verdict({}, metro('12:00'))).toBe('atRisk')
    expect(verdict({}, metro('12:00'), FRIDAY + 1)).toBe('clear')
    expect(verdict(ATAC, metro('12:00'))).toBe('clear')
    expect(verdict({}, train())).toBe('clear')
    expect(verdict({ revoked: true }, metro('12:00'))).toBe('clear')
  })

  test('after midnight may be stopped by a strike that ran to the end of service', () => {
    expect(verdict(WITH_WINDOW, metro('00:20'), FRIDAY + 1)).toBe('mayStop')
    expect(verdict(WITH_WINDOW, metro('06:00'), FRIDAY + 1)).toBe('clear')
  })
})

describe('trains', () => {
  test('one between regions is long-distance, unless the user says', () => {
    const kinds = [
      {},
      { places: [milan, rome] },
      { places: [milan, rome], longDistance: false },
      { longDistance: true },
    ]
    expect(kinds.map((kind) => isLongDistance(tripOf(train(kind))))).toEqual([false, true, false, true])
  })

  test('a long-distance one stays at risk in the regional windows', () => {
    expect(verdict(RAIL, train({ time: '07:00', places: [milan, rome] }))).toBe('atRisk')
  })

  test("one railway's strike leaves the others clear, and counts when no company is given", () => {
    const italo = { ...RAIL, company: 'ITALO NTV' }
    const verdicts = ['italo', 'trenitalia', null].map((operatorId) =>
      verdict(italo, train({ operatorId, places: [milan, rome] })),
    )
    expect(verdicts).toEqual(['atRisk', 'clear', 'atRisk'])
  })

  test('track staff reach every mainline railway, and no local one', () => {
    const rfi = { ...RAIL, company: 'RFI' }
    expect(verdict(rfi, train({ operatorId: 'trenitalia' }))).toBe('atRisk')
    expect(verdict(rfi, train({ operatorId: 'italo', places: [milan, florence] }))).toBe('atRisk')
    expect(verdict(rfi, train({ operatorId: 'eav', places: [naples] }))).toBe('clear')
  })

  test.each([
    ['the whole sector', { ...RAIL, company: 'AZIENDE DEL SETTORE' }],
    ['a general strike', GENERAL],
  ])('%s reaches local railways too', (_name, notice) => {
    expect(verdict(notice, train({ operatorId: 'eav', places: [naples], time: '11:00' }))).toBe('atRisk')
  })
})

describe('flights', () => {
  test("an airline's strike touches only its flights, and counts when no company is given", () => {
    const easyJet = { ...AIR, company: 'EASYJET AIRLINES' }
    const verdicts = ['easyjet', 'ryanair', null].map((operatorId) =>
      verdict(easyJet, flight('FCO', { operatorId })),
    )
    expect(verdicts).toEqual(['atRisk', 'clear', 'atRisk'])
  })

  test("a ground firm's strike may delay flights at its own airport only", () => {
    const security = { ...AIR, company: 'ADR SECURITY', area: 'FIUMICINO' }
    expect(verdict(security, flight('FCO', { operatorId: 'ryanair' }))).toBe('delays')
    expect(verdict(security, flight('NAP'))).toBe('clear')
  })

  test('air traffic control stops every airline, outside the national windows', () => {
    const enav = { ...AIR, company: 'ENAV' }
    expect(verdict(enav, flight('NAP', { operatorId: 'ryanair' }))).toBe('atRisk')
    expect(verdict(enav, flight('NAP', { company: 'Altra Air' }))).toBe('atRisk')
    expect(verdict(enav, flight('NAP', { time: '08:00' }))).toBe('guaranteed')
  })

  test.each([
    ['ROMA', 'delays'],
    ['MILANO', 'delays'],
    ['PADOVA', 'delays'],
    ['BRINDISI', 'delays'],
    ['TORINO', 'clear'],
  ])('ENAV in %s leaves a flight from Palermo %s', (area, expected) => {
    expect(verdict({ ...AIR, company: 'ENAV', area }, flight('PMO'))).toBe(expected)
  })

  test('either end counts, and a town stands for its airports', () => {
    const turin = { ...AIR, company: 'ENAV', area: 'TORINO' }
    expect(verdict(turin, flight('PMO', { places: [airport('PMO'), airport('TRN')] }))).toBe('atRisk')
    expect(verdict(turin, flight('PMO', { places: [{ name: 'Torino', provinceCode: '001' }] }))).toBe(
      'atRisk',
    )
  })
})

describe('its days', () => {
  test("a trip's strikes are the user's own on its days, whatever the filters", () => {
    const strikes = strikesOf({ ...ATAC, last: FRIDAY + 1 })
    const trips = [tripOf({ mode: 'bus', places: [rome, salerno] })]
    const travel = travelOf({ regionCodes: ['03'], sectors: ['ferry'], mutedCompanies: ['ATAC'], trips })
    const ownOn = (day) => concernsOn(strikes, travel, day, at('06:00')).filter(isYours).length
    expect([ownOn(FRIDAY), ownOn(FRIDAY + 1)]).toEqual([1, 0])
  })

  test('a commute repeats on its weekdays, and goes by its line', () => {
    const leg = { mode: 'metro', date: null, weekdays: [1, 5], lineId: 'milan-m1', time: '18:10' }
    const travel = travelOf({ trips: [tripOf(leg)] })
    const days = [0, 1, 2, 3, 4, 7].filter((after) => tripsBetween(travel, FRIDAY + after).length > 0)
    expect(days).toEqual([0, 3, 7])
    expect(verdict(WITH_WINDOW, leg)).toBe('atRisk')
    expect(verdict(WITH_WINDOW, { ...leg, lineId: 'rome-a' })).toBe('clear')
  })
})
