import * as fc from 'fast-check'
import { answerToday } from '@/lib/answers/today'
import { answerTrip } from '@/lib/answers/trip'
import { wordingFor } from '@/lib/i18n/translator'
import { formatMinutes, isoDate } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { bannerText } from '@/lib/wording/banner'
import { rideName } from '@/lib/wording/rideNames'
import { LANGUAGES } from '@/lib/wording/wording'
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
} from '@/tests/support/notices'
import { textOf, userWith } from '@/tests/support/reminders'

const RUNS = { seed: 18, numRuns: 100 }

const feeds = fc.array(
  fc
    .record({
      who: fc.constantFrom(
        {},
        ATAC,
        AIR,
        RAIL,
        GENERAL,
        ALL_LOCAL,
        { ...RAIL, company: 'TRENORD' },
        { ...AIR, company: 'ESEMPIO HANDLING', area: 'MILANO' },
        { company: 'ATM MILANO, NET', area: 'MILANO, MONZA' },
        { company: 'CONSORZIO AUTOLINEE RIUNITE DELLA BASSA PIANURA ESEMPLARE' },
      ),
      text: fc.constantFrom(
        '24 ore',
        '4 ore',
        'dalle 3 alle 6',
        'dalle 9 alle 13',
        'dalle 21 alle 2',
        WITH_WINDOW.text,
        'metro dalle 9 alle 13, bus dalle 14 alle 18',
        'Milano dalle 9 alle 13, Monza dalle 14 alle 18',
        '24 ore, esclusa Trenord',
      ),
      first: fc.constantFrom(FRIDAY, FRIDAY, FRIDAY - 1, FRIDAY + 1),
      days: fc.constantFrom(0, 0, 0, 1),
      revoked: fc.constantFrom(false, false, false, true),
    })
    .map(({ who, days, ...rest }) => ({ ...who, ...rest, last: rest.first + days })),
  { minLength: 1, maxLength: 4 },
)
/** Half of them fall around 21:00, midnight and 03:00, where a day's rules change. */
const times = fc
  .oneof(
    fc.integer({ min: 0, max: 143 }).map((step) => step * 10),
    fc.constantFrom(5, 179, 180, 1255, 1260, 1290, 1435),
  )
  .map(formatMinutes)
const commutes = fc
  .constantFrom({ mode: 'metro', lineId: 'milan-m1' }, { mode: 'train', operatorId: 'trenord' })
  .map((ride) => ({ ...ride, weekdays: [4, 5, 6] }))
const journeys = fc.record({
  mode: fc.constantFrom('train', 'train', 'bus', 'flight'),
  date: fc.constantFrom(FRIDAY, FRIDAY + 1).map(isoDate),
  places: fc.shuffledSubarray([TOWNS.milan, TOWNS.monza, TOWNS.rome], { minLength: 1, maxLength: 2 }),
})
const travellers = fc.record({
  towns: fc.subarray([TOWNS.milan]),
  sectors: fc.subarray(['train', 'metro', 'bus', 'flight']),
  followedLineIds: fc.subarray(['milan-m1', 'rome-b']),
  followedOperatorIds: fc.subarray(['trenord', 'atm-milano']),
  trips: fc
    .array(fc.tuple(fc.oneof(commutes, journeys), times), { maxLength: 3 })
    .map((trips) => trips.map(([trip, time], id) => ({ ...trip, id: `t${id}`, time }))),
})

/** What each trip's screen says, for those still to leave that day. */
const departuresLeft = ({ strikes, preferences }, now) =>
  preferences.trips
    .map((trip) => answerTrip(trip, strikes, preferences, FRESH, now))
    .filter(({ departure }) => departure > now && romeDay(departure) === romeDay(now))

const isAtRisk = ({ verdict }) => verdict === 'atRisk' || verdict === 'mayStop'
const AT_RISK = /is at risk|may not run/
const REASSURING = /outside the strike|guaranteed|runs? until|No strike|revoked|no longer/

test('the morning reminder agrees with the banner, the cards and each trip’s screen', () =>
  fc.assert(
    fc.asyncProperty(feeds, travellers, async (samples, travel) => {
      const { state, scheduler } = await userWith(samples, travel)
      const now = at('07:00')
      const answer = answerToday(state.strikes, state.preferences, FRESH, now)
      const departures = departuresLeft(state, now)
      const thatMorning = scheduler
        .pending()
        .filter(({ fireAt }) => fireAt >= at('21:00', FRIDAY - 1) && fireAt <= now)
      const isRed = answer.cards.some(({ level, status }) => level === 'yours' && status === 'scheduled')
      if (travel.trips.length === 0) expect(thatMorning.length > 0).toBe(isRed)
      if (departures.some(({ verdict }) => verdict === 'atRisk')) expect(thatMorning).not.toEqual([])

      const reminder = thatMorning.find(({ fireAt }) => fireAt === now)
      if (!reminder) return
      const text = textOf(reminder)
      for (const { trip } of departures.filter(isAtRisk)) {
        expect(reminder.title).toMatch(AT_RISK)
        expect(text).toContain(trip.time)
      }
      for (const { isHit, ride } of answer.follows) {
        if (isHit && !/\+\d/.test(text)) expect(text).toContain(rideName(state.wording, ride))
      }
      if (answer.alerts[0].kind === 'service' && travel.trips.length === 0) {
        const [time = ''] = bannerText(state.wording, answer, now).headline.match(/(?!24)\d\d:\d\d/) ?? []
        expect(reminder.title).toContain(time)
      }
    }),
    RUNS,
  ))

test('the evening reminder names each of tomorrow’s departures at risk, and reassures of none', () =>
  fc.assert(
    fc.asyncProperty(feeds, travellers, async (samples, travel) => {
      const { state, scheduler } = await userWith(samples, travel)
      const reminder = scheduler.pending().find(({ fireAt }) => fireAt === at('20:00', FRIDAY - 1))
      for (const { trip, verdict } of departuresLeft(state, at('00:00')).filter(isAtRisk)) {
        // The eve of a general strike adds no reminder for a commute.
        if (!reminder && verdict === 'mayStop' && !trip.date) continue
        expect(textOf(reminder)).toContain(trip.time)
        expect(reminder.title).not.toMatch(REASSURING)
      }
    }),
    RUNS,
  ))

test('good news about a day never stands without what is still at risk on it', () =>
  fc.assert(
    fc.asyncProperty(feeds, travellers, times, async (samples, travel, time) => {
      const [first, ...rest] = samples
      const user = await userWith(
        [{ ...first, first: FRIDAY, last: FRIDAY, revoked: false }, ...rest],
        travel,
      )
      const now = at(time)
      const [news] = await user.sync([{ ...first, first: FRIDAY, last: FRIDAY, revoked: true }, ...rest], now)
      if (!news) return
      const { state } = user
      const text = textOf(news)
      for (const { trip } of departuresLeft(state, now).filter(isAtRisk)) expect(text).toContain(trip.time)
      if (!REASSURING.test(news.title) || /\+\d/.test(text)) return
      for (const { isHit, ride } of answerToday(state.strikes, state.preferences, FRESH, now).follows) {
        if (isHit) expect(text).toContain(rideName(state.wording, ride))
      }
    }),
    RUNS,
  ))

test('whatever changes, every text is whole, and fits a lock screen in English', () =>
  fc.assert(
    fc.asyncProperty(
      feeds,
      feeds,
      travellers,
      times,
      fc.oneof(fc.constant('en'), fc.constantFrom(...LANGUAGES)),
      async (before, after, travel, time, language) => {
        const user = await userWith(before, travel, { wording: wordingFor(language) })
        const news = await user.sync(after, at(time))
        for (const { title, body } of [...news, ...user.scheduler.fired(), ...user.scheduler.pending()]) {
          expect(title + body).not.toMatch(/undefined|NaN|{{|…/)
          if (language === 'en') expect([title, body]).toEqual([title.slice(0, 50), body.slice(0, 180)])
        }
        expect(await user.sync(after)).toEqual([])
      },
    ),
    RUNS,
  ))
