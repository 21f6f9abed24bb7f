import { range } from '@/lib/lists'
import { isoDate, parseDay } from '@/lib/time/days'
import { AIR, ATAC, FRIDAY, GENERAL, RAIL, at, strikesOf, travelOf } from '@/tests/support/notices'
import { markOf } from './dayMarks'
import { gridPage } from './monthGrid'
import { OWN_TRAVEL, scopeOf, stateOn, upcomingPage } from './upcoming'

const NOW = at('10:00')
const TRUST = { doubt: null, knownUntil: FRIDAY + 20 }
const scope = (travel = {}, choice = {}) => scopeOf(travelOf(travel), { ...OWN_TRAVEL, ...choice })
const cardsOf = (strikes, travel, choice) =>
  upcomingPage(strikes, scope(travel, choice), FRIDAY, Infinity, NOW).cards
const listed = (...all) => cardsOf(...all).map(({ notice, miss }) => `${notice.id} ${miss ?? 'yours'}`)

describe('the list', () => {
  test('has a strike on each of its days, for 60 days', () => {
    const days = (sample) => cardsOf(strikesOf(sample)).map(({ day }) => day - FRIDAY)
    expect(days({ first: FRIDAY - 1, last: FRIDAY + 2 })).toEqual([0, 1, 2])
    expect(days({ first: FRIDAY + 59, last: FRIDAY + 900 })).toEqual([59, 60])
  })

  test('comes in pages of whole days, from the day that was asked for', () => {
    const strikes = strikesOf({ last: FRIDAY + 5 }, { ...RAIL, last: FRIDAY + 5 })
    const page = (wanted) => upcomingPage(strikes, scope(), FRIDAY + 2, wanted, NOW)
    expect(page(3).cards.map(({ day }) => day - FRIDAY)).toEqual([2, 2, 3, 3])
    expect([page(3).hasMore, page(9).hasMore, page(9).cards.length]).toEqual([true, false, 8])
  })

  test("puts today's ended strikes after the others, and revoked ones last", () => {
    const strikes = strikesOf({ ...AIR, revoked: true }, { ...RAIL, text: 'dalle 3 alle 5' }, {})
    expect(cardsOf(strikes).map(({ status }) => status)).toEqual(['scheduled', 'ended', 'revoked'])
  })

  test("does not call another region's strike the user's own", () => {
    const strikes = strikesOf(ATAC, {}, RAIL)
    expect(listed(strikes, {}, { area: '12' })).toEqual(['3 yours', '1 notARide'])
    expect(listed(strikes, {}, { area: 'all' })).toEqual(['2 yours', '3 yours', '1 notARide'])
  })

  test('one region is shown whole, and without what the user follows elsewhere', () => {
    const travel = { towns: [{ name: 'Brescia', provinceCode: '017' }], followedLineIds: ['rome-a'] }
    const strikes = strikesOf(ATAC, {})
    expect(listed(strikes, travel)).toEqual(['1 yours', '2 otherTown'])
    expect(listed(strikes, travel, { area: '03' })).toEqual(['2 otherTown'])
  })

  test('a type chip leaves out followed things and trips of other types, and keeps general strikes', () => {
    const travel = {
      sectors: ['train'],
      followedLineIds: ['rome-a'],
      followedOperatorIds: ['atm-milano'],
      trips: [{ id: 't', mode: 'flight', date: isoDate(FRIDAY) }],
    }
    const strikes = strikesOf(ATAC, {}, AIR, RAIL, { ...GENERAL, text: '24 ore, esclusi i trasporti' })
    const ids = (...modes) =>
      cardsOf(strikes, travel, { modes })
        .map(({ notice }) => notice.id)
        .sort()
    expect(ids()).toEqual(['1', '2', '3', '4', '5'])
    expect(ids('metro')).toEqual(['1', '2', '5'])
    expect(ids('flight')).toEqual(['3', '5'])
    expect(ids('ferry')).toEqual(['5'])
  })

  test('a type that the user has not ticked can be shown, and is not called theirs', () => {
    expect(listed(strikesOf(AIR), { sectors: ['train'] }, { modes: ['flight'] })).toEqual(['1 notARide'])
  })

  test("under a type chip a general strike gives that type's hours, and stays theirs", () => {
    const [card] = cardsOf(strikesOf(GENERAL), { sectors: ['train'] }, { modes: ['flight'] })
    expect(card).toMatchObject({ modes: ['flight'], miss: null })
  })
})

describe("a day's mark", () => {
  const strikes = strikesOf(
    {},
    { ...ATAC, first: FRIDAY + 1 },
    { ...AIR, first: FRIDAY + 2 },
    { first: FRIDAY + 3, revoked: true },
  )
  const states = (travel, choice, trust = TRUST) =>
    [0, 1, 2, 3, 11, 21]
      .map((ahead) => stateOn(strikes, scope(travel, choice), trust, FRIDAY + ahead, NOW))
      .join(' ')

  test('is about what is shown, and red only for the user’s own', () => {
    const travel = { occasionalSectors: ['flight'] }
    expect(states(travel)).toBe('yours clear elsewhere clearSoFar clearSoFar unpublished')
    expect(states(travel, { area: '12' })).toBe('clear nearby nearby clearSoFar clearSoFar unpublished')
    expect(states(travel, { area: 'all', modes: ['bus'] })).toBe(
      'yours nearby nearby clearSoFar clearSoFar unpublished',
    )
  })

  test.each([{ area: 'all' }, { modes: ['flight'] }])(
    'is not green for a flight strike under %j',
    (choice) => {
      for (const travel of [{ occasionalSectors: ['flight'] }, { sectors: ['bus'] }])
        expect(stateOn(strikes, scope(travel, choice), TRUST, FRIDAY + 2, NOW)).toBe('nearby')
    },
  )

  test('past the horizon, a strike that is no ride is neither green nor denied', () => {
    const trust = { doubt: null, knownUntil: FRIDAY + 1, announcedUntil: FRIDAY + 60 }
    for (const choice of [{}, { modes: ['bus'] }])
      expect(states({ occasionalSectors: ['flight'] }, choice, trust)).toBe(
        'yours clear elsewhereSoFar noneYet noneYet noneYet',
      )
  })

  test('stays when the chips hide its strike', () => {
    expect(states({}, { modes: ['train'] })).toBe(states({}))
    expect(states({}, { area: '12', modes: ['train'] })).toMatch(/^clear nearby /)
  })

  test('is never clear on doubtful data, or where nothing is watched', () => {
    expect(states({}, { area: '19' }, { ...TRUST, doubt: 'notRefreshed' })).not.toMatch(/clear/)
    expect(states({ sectors: ['bus'] }, { modes: ['bus'] }, { ...TRUST, doubt: 'notRefreshed' })).not.toMatch(
      /elsewhere/,
    )
    expect(states({ regionCodes: [] }, { modes: ['bus'] })).not.toMatch(/clear/)
  })

  test('is clear for a visitor with no place, until their trips are long over', () => {
    const travel = { regionCodes: [], trips: [{ id: 't', mode: 'train', date: isoDate(FRIDAY + 1) }] }
    expect(states(travel)).toMatch(/^clear clear .* unsure unpublished$/)
  })

  test("agrees with Today's week, also with every type chosen", () => {
    const travel = travelOf({ followedLineIds: ['rome-a'] })
    const days = range(FRIDAY, FRIDAY + 25)
    for (const modes of [[], travel.sectors]) {
      const chosen = scopeOf(travel, { area: 'mine', modes })
      expect(days.map((day) => stateOn(strikes, chosen, TRUST, day, NOW))).toEqual(
        days.map((day) => markOf(strikes, travel, TRUST, day, NOW).state),
      )
    }
  })
})

describe('the grid', () => {
  const drawn = ({ weeks }) =>
    weeks.map((week) => week.map((day) => (day ? isoDate(day).slice(8) : '--')).join(' '))

  test('starts its weeks on Monday, and leaves out those that are past', () => {
    const page = gridPage(FRIDAY, 'month', FRIDAY)
    expect(drawn(page)).toEqual([
      '08 09 10 11 12 13 14',
      '15 16 17 18 19 20 21',
      '22 23 24 25 26 27 28',
      '29 30 31 -- -- -- --',
    ])
    expect([page.previous, isoDate(page.next)]).toEqual([null, '2027-04-01'])
  })

  test('a week runs across the end of a year', () => {
    const eve = parseDay('2026-12-31')
    expect(drawn(gridPage(eve, 'week', eve))).toEqual(['28 29 30 31 01 02 03'])
  })

  test.each(['week', 'month'])('paging by %s reaches each of the 61 days once, from any day', (span) => {
    for (const today of range(parseDay('2027-12-01'), parseDay('2028-03-05'))) {
      const days = []
      for (let around = today; around !== null; around = gridPage(around, span, today).next)
        days.push(...gridPage(around, span, today).weeks.flat())
      expect(days.filter((day) => day >= today && day <= today + 60)).toEqual(range(today, today + 60))
    }
  })
})
