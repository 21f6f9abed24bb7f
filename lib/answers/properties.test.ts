import * as fc from 'fast-check'
import { METRO_LINES } from '@/constants/metroLines'
import { wordingFor } from '@/lib/i18n/translator'
import { intersects, unique } from '@/lib/lists'
import { regionOf } from '@/lib/strikes/area'
import { MODES } from '@/lib/strikes/model'
import { MINUTE } from '@/lib/time/days'
import { concernsOn } from '@/lib/travel/concern'
import { stoppageKey, stoppagesOf } from '@/lib/travel/stoppages'
import { bannerText } from '@/lib/wording/banner'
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
  strikesOf,
  travelOf,
} from '@/tests/support/notices'
import { answerStoppage } from './stoppage'
import { answerToday } from './today'

const RUNS = { seed: 11, numRuns: 400 }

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
const feeds = fc
  .array(
    fc.record({
      who: fc.constantFrom(...WHO),
      text: fc.constantFrom(...TEXTS),
      revoked: fc.constantFrom(false, false, false, true),
      first: fc.constantFrom(FRIDAY, FRIDAY, FRIDAY - 1),
    }),
    { minLength: 1, maxLength: 5 },
  )
  .map((samples) => strikesOf(...samples.map(({ who, ...rest }) => ({ ...who, ...rest }))))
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
const moments = fc.integer({ min: 0, max: 143 }).map((step) => at('00:00') + step * 10 * MINUTE)

/** 2 is the user's own, 1 is nearby and 0 is hidden. */
function levels(strikes, travel) {
  const concerns = concernsOn(strikes, travel, FRIDAY, at('10:00'))
  return stoppagesOf(strikes).map((stoppage) => {
    const concern = concerns.find((one) => one.stoppage === stoppage)
    return !concern ? 0 : concern.miss ? 1 : 2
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

test('banner, tiles, cards, followed services and detail agree', () => {
  fc.assert(
    fc.property(feeds, travels, moments, (strikes, travel, now) => {
      const answer = answerToday(strikes, travel, FRESH, now)
      const { statement, tiles, cards, follows } = answer
      const open = cards.filter(({ status }) => status === 'scheduled')
      const own = open.filter(({ miss }) => miss === null)
      expect(statement.tone === 'red').toBe(own.length > 0)
      expect(statement.tone === 'amber').toBe(own.length === 0 && open.length > 0)
      for (const { mode, state } of tiles) {
        if (state === 'strike' && !travel.followedLineIds.includes('naples-2'))
          expect(own.flatMap(({ modes }) => modes)).toContain(mode)
        if (state === 'clear') expect(own.flatMap(({ modes }) => modes)).not.toContain(mode)
        if (statement.tone === 'green') expect(state).toBe('clear')
      }
      const metro = tiles.find(({ mode }) => mode === 'metro')
      for (const { follow, state: status, companyOnly } of follows) {
        if (follow.kind === 'line' && status === 'strike' && !companyOnly)
          expect(metro?.state ?? 'strike').toBe('strike')
        if (status === 'strike' || status === 'guaranteed')
          expect(statement.tone).toMatch(companyOnly ? /red|amber/ : /red/)
      }
      for (const card of own) {
        const stoppage = stoppagesOf(strikes).find(({ key }) => key === card.key)
        expect(answerStoppage(stoppage, strikes, travel, now)).toMatchObject({
          status: 'scheduled',
          miss: null,
        })
      }
      expect(JSON.parse(JSON.stringify(answer))).toEqual(answer)
      expect(JSON.stringify(bannerText(wordingFor('en'), answer, now))).not.toMatch(/undefined|NaN|{{/)
    }),
    RUNS,
  )
})
