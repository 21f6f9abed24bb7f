import * as fc from 'fast-check'
import { answerBanner } from '@/lib/answers/banner'
import { trustOf } from '@/lib/answers/doubt'
import { wordingFor } from '@/lib/i18n/translator'
import { finish } from '@/lib/steps'
import { readSnapshot } from '@/lib/sync/savedFeed'
import { DAY, MINUTE, isoDate } from '@/lib/time/days'
import { romeIso } from '@/lib/time/rome'
import { LANGUAGES } from '@/lib/wording/wording'
import {
  AIR,
  ATAC,
  FRIDAY,
  GENERAL,
  RAIL,
  TOWNS,
  WITH_WINDOW,
  at,
  freshFeedOf,
  travelOf,
} from '@/tests/support/notices'
import { entriesInSteps, wholeDayFaceInSteps } from './entries'

const SYNCED = at('12:00', FRIDAY - 1)
const ALL_TYPES = travelOf().sectors
const ON_M1 = { towns: [TOWNS.milan], followedLineIds: ['milan-m1'], occasionalSectors: ALL_TYPES }
const FLIGHT = { id: 'f', mode: 'flight', date: isoDate(FRIDAY), time: '11:37', places: [TOWNS.venice] }
const BUS = { ...FLIGHT, id: 'b', mode: 'bus', time: '21:37', places: [TOWNS.palermo] }
const TRAIN = { ...FLIGHT, id: 't', mode: 'train', time: '22:37', places: [TOWNS.milan, TOWNS.venice] }
const COMMUTE = { id: 'c', mode: 'metro', lineId: 'milan-m1', weekdays: [4, 5, 6], time: '09:37' }
const IN_VENICE = { ...AIR, company: 'ENAV', area: 'VENEZIA' }

function factsOf(samples, travel = ON_M1, language = 'en') {
  const snapshot = readSnapshot(freshFeedOf(...samples), 'a', null, SYNCED)
  const feed = { snapshot, sync: { lastSuccessAt: snapshot.changedAt } }
  return { feed, travel: travelOf(travel), wording: wordingFor(language) }
}

const entriesOf = (facts) => finish(entriesInSteps(facts, SYNCED))
const faceAt = (entries, instant) => entries.findLast((entry) => entry.at <= instant).face

describe('home-screen widget', () => {
  test('has an entry at each change, and stops reassuring two days after the last sync', () => {
    const entries = entriesOf(factsOf([WITH_WINDOW]))
    const lines = entries.map(({ at, face }) => `${romeIso(at).slice(8, 16)} ${face.tone} ${face.answer}`)
    expect(lines.slice(0, 7)).toEqual([
      '11T12:00 green No strike today',
      '12T00:00 red M1 runs until 08:45',
      '12T08:45 red M1 is at risk until 15:00',
      '12T15:00 red M1 runs until 18:00',
      '12T18:00 red M1 is at risk until end of service',
      '13T00:00 grey Last night’s strike may still affect M1',
      '13T03:00 green No strike today',
    ])
    expect(lines[7]).toBe('13T12:00 grey Open the app to check for strikes')
    expect(entries[0].face.label).toBe('Thu 11 Mar. No strike today. Next strike: Fri 12 Mar.')
    expect(entries.at(-1).face).toMatchObject({ date: '', answer: 'Open the app to check for strikes' })
  })

  test('still warns of a known strike when the data is old', () => {
    const entries = entriesOf(factsOf([{ ...WITH_WINDOW, first: FRIDAY + 20 }]))
    expect(faceAt(entries, at('07:00', FRIDAY + 20))).toMatchObject({
      answer: 'M1 runs until 08:45',
      detail: 'Runs again 15:00–18:00. Open the app to check for strikes',
    })
  })

  test.each([{ feed: undefined }, { travel: null }])('says only to open the app with %o', (lack) => {
    const entries = entriesOf({ ...factsOf([]), ...lack })
    expect(entries).toMatchObject([{ face: { tone: 'grey', answer: 'Open the app to check for strikes' } }])
  })

  test('says to open the app where a long timeline is cut', () => {
    const entries = entriesOf(factsOf([{ ...WITH_WINDOW, last: FRIDAY + 29 }]))
    expect([entries.length, entries.at(-1).face.tone]).toEqual([100, 'grey'])
  })

  test('gives the day’s hours and no "now" where it cannot change on time', () => {
    const [early, late] = ['07:00', '16:00'].map((time) =>
      finish(wholeDayFaceInSteps(factsOf([WITH_WINDOW]), at(time))),
    )
    expect(early).toEqual(late)
    expect(early.answer).toBe('M1 at risk: 08:45–15:00, 18:00–end of service')
    expect(early.bar.map(({ kind }) => kind[0]).join('')).toMatch(/^n{17}r{13}g{6}r{12}$/)
  })

  test.each([
    ['a flight', [IN_VENICE], FLIGHT, 'Strike today. A strike affects one of your trips.'],
    [
      'a commute',
      [WITH_WINDOW],
      COMMUTE,
      'Strike today. A strike affects one of your trips. M1 runs until 08:45.',
    ],
    [
      'a safe commute',
      [WITH_WINDOW],
      { ...COMMUTE, time: '07:37' },
      'Strike today · ATM Milano. M1 runs until 08:45. Runs again 15:00–18:00.',
    ],
  ])('keeps %s private', (_name, samples, trip, words) => {
    expect(faceAt(entriesOf(factsOf(samples, { ...ON_M1, trips: [trip] })), at('07:00')).label).toBe(
      `Fri 12 Mar. ${words}`,
    )
  })

  test('never gives the day of a trip’s strike as the next strike', () => {
    const [{ face }] = entriesOf(factsOf([IN_VENICE], { ...ON_M1, trips: [FLIGHT] }))
    expect(face.label).toBe('Thu 11 Mar. No strike today.')
  })

  test('has Today’s tone at any instant, and never a trip’s place or time', () => {
    const sample = fc
      .record({
        who: fc.constantFrom(
          {},
          ATAC,
          AIR,
          RAIL,
          GENERAL,
          IN_VENICE,
          { ...IN_VENICE, company: 'VENEZIA HANDLING' },
          { company: 'ACTV', area: 'VENEZIA' },
          { company: 'AMAT PALERMO', area: 'PALERMO' },
        ),
        text: fc.constantFrom('24 ore', '4 ore', 'dalle 9.01 alle 13', 'dalle 21 alle 2', WITH_WINDOW.text),
        first: fc.constantFrom(FRIDAY, FRIDAY, FRIDAY - 1, FRIDAY + 1),
        revoked: fc.constantFrom(false, false, false, true),
      })
      .map(({ who, ...rest }) => ({ ...who, ...rest }))
    const travel = fc.record({
      towns: fc.subarray([TOWNS.milan]),
      followedLineIds: fc.subarray(['milan-m1', 'milan-m2', 'rome-b']),
      followedOperatorIds: fc.subarray(['trenord']),
      occasionalSectors: fc.constantFrom([], ALL_TYPES),
      trips: fc.subarray([FLIGHT, BUS, TRAIN, COMMUTE]),
    })
    const minutes = fc.array(fc.noBias(fc.nat((3 * DAY) / MINUTE)), { minLength: 30, maxLength: 30 })
    fc.assert(
      fc.property(
        fc.array(sample, { minLength: 1, maxLength: 4 }),
        travel,
        fc.constantFrom(...LANGUAGES),
        minutes,
        (samples, user, language, waits) => {
          const facts = factsOf(samples, user, language)
          const entries = entriesOf(facts)
          const edges = entries.slice(1, 12).flatMap((entry) => [entry.at - 1, entry.at])
          for (const instant of [
            ...waits.map((wait) => SYNCED + wait * MINUTE),
            ...edges,
            SYNCED + 40 * DAY,
          ]) {
            const trust = trustOf(facts.feed, facts.travel, instant)
            expect(faceAt(entries, instant).tone).toBe(
              answerBanner(facts.feed.snapshot.strikes, facts.travel, trust, instant).tone,
            )
          }
          expect(entries.map(({ face }) => face.label).join('\n')).not.toMatch(
            /:37|Ven(ezia|ice|ise|edig)|Венец|ACTV|Palerm|Палерм|undefined|null/i,
          )
        },
      ),
      { seed: 20, numRuns: 150 },
    )
  })
})
