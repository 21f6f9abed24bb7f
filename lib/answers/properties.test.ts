import * as fc from 'fast-check'
import { METRO_LINES } from '@/constants/metroLines'
import { wordingFor } from '@/lib/i18n/translator'
import { intersects, unique } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import { MODES } from '@/lib/strikes/model'
import { MINUTE, formatMinutes, isoDate } from '@/lib/time/days'
import { LEVELS, concernsOn } from '@/lib/travel/concern'
import { stoppageKey, stoppagesOf } from '@/lib/travel/stoppages'
import { bannerText } from '@/lib/wording/banner'
import { cardHours, cardScope } from '@/lib/wording/cardText'
import { belowText, topText } from '@/lib/wording/today'
import { sentencesText } from '@/lib/wording/wording'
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
  drawn,
  strikesOf,
  travelOf,
} from '@/tests/support/notices'
import { userWith } from '@/tests/support/reminders'
import { answerStoppage } from './stoppage'
import { answerToday } from './today'
import { answerTrip } from './trip'

const RUNS = { seed: 11, numRuns: 300 }

const WHO = [
  {},
  ATAC,
  AIR,
  RAIL,
  GENERAL,
  ALL_LOCAL,
  { ...GENERAL, area: 'TOSCANA' },
  { ...ALL_LOCAL, area: 'SALERNO' },
  { ...RAIL, company: 'TRENORD' },
  { ...RAIL, company: 'RFI', area: 'FIRENZE' },
  { ...AIR, company: 'ENAV', area: 'ROMA' },
  { ...AIR, company: 'ESEMPIO HANDLING', area: 'VENEZIA' },
  { company: 'ATM MILANO, NET', area: 'MILANO, MONZA' },
  { company: 'AUTOLINEE TOSCANE', area: 'PISA' },
  { company: 'AUTOGUIDOVIE', area: 'BOLOGNA, PAVIA' },
  { company: 'START ROMAGNA', area: 'RAVENNA' },
  { company: 'EAV', area: 'NAPOLI' },
  { company: 'AUTOLINEE ESEMPIO', area: 'LATINA' },
  { company: 'ESEMPIO', area: 'ATLANTIDE' },
  { sector: 'Trasporto marittimo', company: 'MOBY', area: 'LIVORNO' },
  { sector: 'Taxi', company: 'TAXI', area: 'ROMA' },
]
const TEXTS = [
  '24 ore',
  '4 ore',
  'dalle 9 alle 13',
  'dalle 21 alle 2',
  WITH_WINDOW.text,
  'metro dalle 9 alle 13, bus dalle 14 alle 18',
  'Milano dalle 9 alle 13, Monza dalle 14 alle 18',
  'dalle 9 alle 13 rimessa di Sarca',
  '24 ore, esclusa la città di Milano',
  '24 ore, esclusa la Toscana',
  '24 ore, esclusa Trenord',
  '24 ore, esclusa ATAC',
  '24 ore, esclusi i voli da e per Palermo',
]
const REGIONS = ['03', '05', '08', '09', '12', '15', '19', '20']
const OPERATOR_IDS = [
  'atac',
  'atm-milano',
  'trenord',
  'trenitalia',
  'autolinee-toscane',
  'autoguidovie',
  'start-romagna',
  'eav',
  'actv',
  'moby',
  'easyjet',
]
const ALL_TOWNS = [
  ...Object.values(TOWNS),
  { name: 'Rimini', provinceCode: '099' },
  { name: 'Latina', provinceCode: '059' },
]

const few = (items) => fc.subarray([...items], { maxLength: 2 })
const samples = fc
  .array(
    fc.record({
      who: fc.constantFrom(...WHO),
      text: fc.constantFrom(...TEXTS),
      revoked: fc.constantFrom(false, false, false, true),
      first: fc.constantFrom(FRIDAY, FRIDAY, FRIDAY - 1, FRIDAY + 1),
    }),
    { minLength: 1, maxLength: 5 },
  )
  .map((all) => all.map(({ who, ...rest }) => ({ ...who, ...rest })))
const feeds = samples.map((all) => strikesOf(...all))
const withRegionsOfTowns = (travel) =>
  travelOf({
    ...travel,
    regionCodes: unique([
      ...travel.regionCodes,
      ...travel.towns.map(({ provinceCode }) => regionOf(provinceCode)),
    ]),
  })
const travels = fc
  .record({
    regionCodes: few(REGIONS),
    towns: few(ALL_TOWNS),
    sectors: fc.subarray([...MODES]),
    occasionalSectors: few(MODES),
    followedLineIds: few(METRO_LINES.map(({ id }) => id)),
    followedOperatorIds: few(OPERATOR_IDS),
    mutedCompanies: few(['ATAC', 'Trenitalia', 'AUTOLINEE ESEMPIO']),
  })
  .map(withRegionsOfTowns)
const anyMinute = fc.integer({ min: 0, max: 143 }).map((step) => step * 10)
/** Half of them fall around 21:00, midnight and 03:00, where a day's rules change. */
const minutes = fc.oneof(anyMinute, fc.constantFrom(0, 5, 20, 179, 180, 1255, 1260, 1265, 1290, 1435, 1439))
const moments = minutes.map((minute) => at('00:00') + minute * MINUTE)
const commutes = fc
  .constantFrom(
    { mode: 'metro', lineId: 'milan-m1' },
    { mode: 'train', operatorId: 'trenord' },
    { mode: 'metro', operatorId: 'atac' },
  )
  .map((ride) => ({ ...ride, weekdays: [4, 5, 6] }))
const journeys = fc.record({
  mode: fc.constantFrom('train', 'train', 'metro', 'bus', 'flight'),
  date: fc.constantFrom(FRIDAY, FRIDAY + 1).map(isoDate),
  places: fc.subarray([TOWNS.milan, TOWNS.monza, TOWNS.rome], { minLength: 1, maxLength: 2 }),
})
const travellers = fc
  .tuple(travels, fc.array(fc.tuple(fc.oneof(commutes, journeys), minutes), { maxLength: 4 }))
  .map(([travel, trips]) =>
    travelOf({
      ...travel,
      trips: trips.map(([trip, minute], id) => ({ ...trip, id: `t${id}`, time: formatMinutes(minute) })),
    }),
  )

/** 3 is the user's own, and 0 is hidden. */
function levels(strikes, travel) {
  const concerns = concernsOn(strikes, travel, FRIDAY, at('10:00'))
  return stoppagesOf(strikes).map((stoppage) => {
    const concern = concerns.find((one) => one.stoppage === stoppage)
    return concern ? 3 - LEVELS.indexOf(concern.level) : 0
  })
}

test('adding a type, a follow, a further region or a second town never lowers a level', () => {
  const additions = fc.record({
    sectors: fc.constantFrom(...MODES),
    followedLineIds: fc.constantFrom(...METRO_LINES.map(({ id }) => id)),
    followedOperatorIds: fc.constantFrom(...OPERATOR_IDS),
    regionCodes: fc.constantFrom(...REGIONS),
    towns: fc.constantFrom(...ALL_TOWNS),
  })
  const isFurther = (travel, key, item) =>
    key === 'towns'
      ? travel.towns.some(({ provinceCode }) => regionOf(provinceCode) === regionOf(item.provinceCode))
      : key !== 'regionCodes' || travel.regionCodes.length > 0
  fc.assert(
    fc.property(feeds, travels, additions, (strikes, travel, added) => {
      const before = levels(strikes, travel)
      for (const [key, item] of Object.entries(added).filter((entry) => isFurther(travel, ...entry))) {
        const after = levels(strikes, { ...travel, [key]: unique([...travel[key], item]) })
        expect([key, after.map((level, index) => Math.min(level, before[index]))]).toEqual([key, before])
      }
    }),
    RUNS,
  )
})

test('no setting hides what the spec shows', () => {
  fc.assert(
    fc.property(feeds, travels, (strikes, travel) => {
      const listed = concernsOn(strikes, travel, FRIDAY, at('10:00')).map(({ stoppage }) => stoppage.key)
      const shown = strikes.filter(
        ({ sector, scope, modes, regionCodes, firstDay, lastDay, status }) =>
          status === 'scheduled' &&
          firstDay <= FRIDAY &&
          FRIDAY <= lastDay &&
          (sector === 'general' ||
            (intersects(modes, travel.sectors) &&
              (scope === 'national' || intersects(regionCodes, travel.regionCodes)))),
      )
      expect(listed).toEqual(expect.arrayContaining(shown.map(stoppageKey)))
    }),
    RUNS,
  )
})

const wording = wordingFor('en')

test('banner, tiles, cards, followed services and detail agree', () => {
  fc.assert(
    fc.property(feeds, travellers, moments, (strikes, travel, now) => {
      const answer = answerToday(strikes, travel, FRESH, now)
      const { tone, tiles, cards, follows } = answer
      const open = cards.filter(({ status }) => status === 'scheduled')
      const own = open.filter(({ level }) => level === 'yours')
      expect(tone === 'red').toBe(own.length > 0)
      if (open.some(({ level }) => level === 'nearby')) expect(tone).toMatch(/red|amber/)
      for (const { mode, state } of tiles) {
        if (state === 'strike') expect(tone).toBe('red')
        if (state === 'clear') expect(own.flatMap(({ modes }) => modes)).not.toContain(mode)
      }
      for (const { state, companyOnly } of follows) {
        if (state === 'strike' || state === 'guaranteed')
          expect(tone).toMatch(companyOnly ? /red|amber/ : /red/)
        if (state !== 'runs' && state !== 'revoked')
          expect(bannerText(wording, answer, now).headline).not.toMatch(/^No strike/)
      }
      for (const card of own) {
        const stoppage = stoppagesOf(strikes).find(({ key }) => key === card.key)
        expect(answerStoppage(stoppage, strikes, travel, now)).toMatchObject({
          status: 'scheduled',
          level: 'yours',
        })
      }
      expect(JSON.parse(JSON.stringify(answer))).toEqual(answer)
    }),
    RUNS,
  )
})

test('Today says what a trip’s screen says, the worst first, and no reassurance stands alone', () => {
  fc.assert(
    fc.property(feeds, travellers, moments, (strikes, travel, now) => {
      const answer = answerToday(strikes, travel, FRESH, now)
      const { overline, headline, details, lines } = topText(wording, answer, now)
      const text = [overline, headline, ...details, ...lines.flatMap(({ sentences }) => sentences)].join('\n')
      expect(text).toMatch(/Strike today|No strike today/)
      expect(text).not.toMatch(/undefined|NaN|{{/)
      for (const trip of travel.trips) {
        const { state, departure, arriveBy } = answerTrip(trip, strikes, travel, FRESH, now)
        if (departure < now || departure >= at('03:00', FRIDAY + 1)) continue
        if (arriveBy || state === 'delays') expect(answer.tone).toMatch(/red|amber/)
        if (state !== 'atRisk' && state !== 'mayStop') continue
        expect(answer.tone).toMatch(/red|amber/)
        expect(headline).toMatch(/^Your .*(is at risk|may not run)/)
        expect(text).toMatch(
          new RegExp(
            `Your ${trip.time} .*(is at risk|may not run)|Also affected: .*(your ${trip.time}|\\+\\d)`,
          ),
        )
      }
      for (const { isHit, ride } of answer.follows) {
        if (isHit && !/\+\d/.test(text)) expect(text).toMatch(ride.line ? /M\d|etro/ : ride.operator.name)
      }
    }),
    RUNS,
  )
})

test('Today says no sentence twice, draws no bar twice, and has at most three lines under its bar', () => {
  fc.assert(
    fc.property(feeds, travellers, moments, (strikes, travel, now) => {
      const answer = answerToday(strikes, travel, FRESH, now)
      const top = topText(wording, answer, now)
      const { rows, cards } = belowText(wording, answer, top)
      const sentences = [
        ...[top.ribbon, top.overline, top.headline, top.caveat?.text],
        ...[...top.details, ...top.remarks, ...top.warnings],
        ...top.lines.flatMap((line) => line.sentences),
        ...rows.flatMap(({ phase, notes }) => [phase, ...notes]),
        ...cards.flatMap(({ remarks }) => remarks),
        // A departure has its ride above it, and a card's hours their strike.
        ...rows.flatMap(({ cards: [{ ride }], departures }) =>
          departures.map(({ text }) => `${ride.key} ${text}`),
        ),
        ...cards.map(({ card }) => [card.key, cardScope(wording, card), cardHours(wording, card)].join()),
      ].flatMap((sentence) => sentencesText([sentence]) || [])
      expect(sentences).toEqual(unique(sentences))
      const bars = [top, ...rows].flatMap(({ bar }) => (bar ? drawn(bar.segments) : []))
      expect(bars).toEqual(unique(bars))
      expect(top.lines.length + (top.caveat ? 1 : 0)).toBeLessThanOrEqual(3)
      expect(rows.flatMap((row) => row.cards)).toHaveLength(answer.follows.length)
    }),
    RUNS,
  )
})

test('the banner and that morning’s notification have the same verb and time', () =>
  fc.assert(
    fc.asyncProperty(samples, travels, async (notices, travel) => {
      const { state, scheduler } = await userWith(notices, travel)
      const now = at('07:00')
      const reminder = scheduler.pending().find(({ fireAt }) => fireAt === now)
      const answer = answerToday(state.strikes, state.preferences, FRESH, now)
      if (!reminder || answer.alerts[0].kind !== 'service') return
      const turnIn = (text) =>
        /(runs?|stops?|at risk|may stop|may be stopped) (until|at|from|all) .*/
          .exec(text)[0]
          .replace(/^(run|stop)s/, '$1')
      expect(turnIn(reminder.title).replace(/ today$/, '')).toBe(
        turnIn(bannerText(wording, answer, now).headline),
      )
    }),
    { ...RUNS, numRuns: 150 },
  ))

test('nothing on the banner changes before it says so', () => {
  fc.assert(
    fc.property(feeds, travellers, moments, (strikes, travel, now) => {
      const said = (instant) => {
        const answer = answerToday(strikes, travel, FRESH, instant)
        return [answer.tone, bannerText(wording, answer, instant).headline]
      }
      expect(said(answerToday(strikes, travel, FRESH, now).changesAt - 1)).toEqual(said(now))
    }),
    RUNS,
  )
})
