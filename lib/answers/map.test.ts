import { MODES } from '@/lib/strikes/model'
import { AIR, ATAC, BUSES, FRIDAY, GENERAL, RAIL, at, strikesOf, travelOf } from '@/tests/support/notices'
import { answerMap, blankReason, regionCards } from './map'

const NOW = at('10:00')
const TRUST = { doubt: null, knownUntil: FRIDAY + 12 }
const FERRY = { sector: 'Trasporto marittimo', company: 'TRAGHETTI ESEMPIO' }

const shaded = (strikes, modes = MODES) =>
  Object.fromEntries(
    answerMap(strikes, modes, TRUST, FRIDAY, NOW).regions.flatMap(({ code, count }) =>
      count ? [[code, count]] : [],
    ),
  )
const cards = (strikes, code, travel, modes = MODES) =>
  regionCards(strikes, travelOf(travel), { code, modes, day: FRIDAY }, NOW)

test('it counts stoppages by region, less revoked ones, exclusions and other types', () => {
  const strikes = strikesOf(
    { ...RAIL, text: '24 ore, esclusa la Sicilia' },
    BUSES,
    BUSES,
    { revoked: true },
    AIR,
  )
  const counts = shaded(strikes, ['train', 'metro', 'bus'])
  expect(counts).toMatchObject({ '03': 1, 16: 2 })
  expect(Object.keys(counts)).toHaveLength(19)
  expect(counts[19]).toBeUndefined()
})

test("a strike shades only its notice's own regions", () => {
  expect(shaded(strikesOf({ ...FERRY, area: 'SICILIA' }))).toEqual({ 19: 1 })
  expect(shaded(strikesOf({ ...FERRY, area: 'GENOVA' }))).toEqual({ '07': 1 })
  expect(shaded(strikesOf({ ...GENERAL, sector: 'Generale regionale', area: 'TOSCANA' }))).toEqual({
    '09': 1,
  })
})

test('a general strike passes the type filter, unless it excludes transport', () => {
  const general = (text) => Object.keys(shaded(strikesOf({ ...GENERAL, text }), ['flight']))
  expect(general('24 ore, escluso il trasporto aereo')).toHaveLength(20)
  expect(general('24 ore, esclusi i trasporti')).toEqual([])
})

describe('a region that is not shaded', () => {
  const strikes = strikesOf({ ...AIR, area: 'CAGLIARI' }, { ...AIR, area: 'ROMA', revoked: true })
  function reason(code, trust = TRUST, day = FRIDAY) {
    const { regions, quiet } = answerMap(strikes, ['train', 'metro'], trust, day, NOW)
    return blankReason(
      regions.find((region) => region.code === code),
      quiet,
    )
  }

  test('is not called clear while other types strike there', () => {
    expect([reason('20'), reason('12')]).toEqual([null, 'clear'])
    expect(answerMap(strikesOf(AIR), ['train'], TRUST, FRIDAY, NOW).hidden).toBe(1)
  })

  test('is not called clear on doubtful data, or beyond it', () => {
    const doubtful = { ...TRUST, doubt: 'sourceStalled' }
    expect([reason('12', doubtful), reason('20', doubtful)]).toEqual(['unsure', 'unsure'])
    expect([11, 13].map((ahead) => reason('12', TRUST, FRIDAY + ahead))).toEqual([
      'clearSoFar',
      'unpublished',
    ])
  })
})

test('on the eve of a general strike, a region whose trains may stop is not called clear', () => {
  const eve = (text) => answerMap(strikesOf({ ...GENERAL, text }), MODES, TRUST, FRIDAY - 1, NOW).regions
  expect(eve('intera giornata').map((region) => [region.isEve, blankReason(region, 'clear')])).toEqual(
    Array(20).fill([true, null]),
  )
  expect(eve('intera giornata, escluso il trasporto ferroviario').some(({ isEve }) => isEve)).toBe(false)
})

describe("a region's cards", () => {
  test('include revoked strikes, last', () => {
    const statuses = cards(strikesOf({ ...ATAC, revoked: true }, RAIL), '12').map(({ status }) => status)
    expect(statuses).toEqual(['scheduled', 'revoked'])
  })

  test("say what each strike is to the user, and not to that region's people", () => {
    const strikes = strikesOf(ATAC, RAIL, AIR, { ...AIR, company: 'ESEMPIO HANDLING', area: 'ROMA' })
    const misses = (travel) => cards(strikes, '12', travel).map(({ notice, miss }) => `${notice.id} ${miss}`)
    expect(misses({ sectors: ['train', 'bus'] })).toEqual([
      '2 null',
      '1 notARide',
      '3 notARide',
      '4 notARide',
    ])
    expect(misses({ followedLineIds: ['rome-a'] })).toContain('1 null')
  })

  test('say why a mainland port’s strike matters on an island that it does not shade', () => {
    const strikes = strikesOf({ ...FERRY, area: 'LIVORNO' })
    expect(shaded(strikes)).toEqual({ '09': 1 })
    expect(cards(strikes, '20')).toMatchObject([{ miss: 'port' }])
  })
})
