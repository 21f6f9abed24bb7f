import { doubtOn, quietOn, trustOf } from '@/lib/answers/doubt'
import { DAY } from '@/lib/time/days'
import { FRIDAY, at, feedOf, freshFeedOf, recordsOf, travelOf } from '@/tests/support/notices'
import { isReusable } from './feedFormat'
import { readSnapshot } from './savedFeed'

const NOW = at('10:00')
const idsOf = ({ strikes }) => strikes.map(({ id }) => id)
const trustIn = (snapshot, checkedAt, now, travel = travelOf()) =>
  trustOf({ snapshot, sync: { lastSuccessAt: new Date(checkedAt).toISOString() } }, travel, now)
const trust = (text, { fetched = 0, changed = fetched } = {}) =>
  trustIn(readSnapshot(text, 'a', null, NOW - changed * DAY), NOW - fetched * DAY, NOW)

test.each([
  ['a fresh file', trust(freshFeedOf()), null],
  ['a file unchanged for 5 days', trust(freshFeedOf(), { changed: 5 }), null],
  ['a file unchanged for 6 days', trust(freshFeedOf(), { changed: 6 }), 'sourceStalled'],
  ['a file with a notice 10 days ahead', trust(feedOf({ first: FRIDAY + 10 })), null],
  ['a file with nothing 10 days ahead', trust(feedOf({ first: FRIDAY + 9 })), 'sourceStalled'],
  ['one that had when it came', trust(feedOf({ first: FRIDAY + 6 }), { changed: 4 }), null],
  ['one that has only a mistyped year', trust(feedOf({}, { first: FRIDAY + 365 })), 'sourceStalled'],
  ['a copy of 3 days ago', trust(freshFeedOf(), { fetched: 3 }), 'notRefreshed'],
  ['a copy of 31 days ago', trust(freshFeedOf(), { fetched: 31 }), 'cannotCover'],
  ['a file whose last notice is 8 days past', trust(feedOf({ first: FRIDAY - 8 })), 'cannotCover'],
  ['a copy made before the clock went back a year', trust(freshFeedOf(), { fetched: -365 }), 'cannotCover'],
  ['records, however few and old', trust('[]', { changed: 20 }), null],
])('%s', (_name, { doubt }, expected) => expect(doubt).toBe(expected))

test("strikes are known no further than the file's last notice", () => {
  expect(trust(feedOf({ first: FRIDAY + 14 }), { changed: 2 }).knownUntil).toBe(FRIDAY + 14)
  expect(trust(recordsOf({})).knownUntil).toBe(FRIDAY + 30)
})

test.each([20, 1100])('%i notices far ahead say nothing of the days before them', (length) => {
  const far = Array.from({ length }, (_, index) => ({ first: FRIDAY + 90 + index }))
  expect(trust(feedOf({ first: FRIDAY + 14 }, ...far))).toMatchObject({
    doubt: null,
    knownUntil: FRIDAY + 14,
  })
})

test('strikes are kept from 8 days back to any day ahead', () => {
  const feed = feedOf({ first: FRIDAY - 9 }, { first: FRIDAY - 8 }, { first: FRIDAY + 300 })
  expect(idsOf(readSnapshot(feed, 'a', null, NOW))).toEqual(['2', '3'])
})

test('strikes that do not fit are left out from the far end, and their days are not known', () => {
  const samples = Array.from({ length: 2000 }, (_, index) => ({ first: FRIDAY + Math.floor(index / 70) }))
  const snapshot = readSnapshot(feedOf(...samples), 'a', null, NOW)
  expect(JSON.stringify(snapshot).length).toBeLessThan(1_000_000)
  expect(snapshot.strikes.filter(({ firstDay }) => firstDay === snapshot.keptUntil)).toHaveLength(70)
  expect(quietOn(trustIn(snapshot, NOW, NOW), snapshot.keptUntil + 1, FRIDAY)).toBe('unpublished')
  expect(isReusable(snapshot, NOW + DAY)).toBe(false)
})

test('a file is read again by a new reader, and after the clock goes back', () => {
  const snapshot = readSnapshot(freshFeedOf({}), 'a', null, NOW)
  expect([-1, 0, 9].map((days) => isReusable(snapshot, NOW + days * DAY))).toEqual([false, true, true])
  expect(isReusable({ ...snapshot, readerVersion: 0 }, NOW)).toBe(false)
})

test('a revocation is dated when this device first sees it, and only if it saw the strike scheduled', () => {
  const first = readSnapshot(feedOf({}), 'a', null, NOW - 2 * DAY)
  const revoked = feedOf({ revoked: true }, { revoked: true })
  const second = readSnapshot(revoked, 'b', first, NOW - DAY)
  const third = readSnapshot(revoked, 'c', second, NOW)
  expect(third.strikes.map(({ revokedAt }) => revokedAt)).toEqual([new Date(NOW - DAY).toISOString(), null])
})

test('what only a new reader finds in the same file is not dated as new', () => {
  const first = readSnapshot(feedOf({}), 'a', null, NOW - DAY)
  const { strikes } = readSnapshot(feedOf({ text: 'dalle 9 alle 13' }, {}), 'a', first, NOW)
  expect(strikes.map(({ addedAt, sourceUpdatedAt }) => [addedAt, sourceUpdatedAt])).toEqual(
    Array(2).fill([undefined, first.changedAt]),
  )
})

test('a notice that the file loses is kept, and the file doubted, until it ends', () => {
  const lacking = readSnapshot(freshFeedOf(), 'b', readSnapshot(freshFeedOf({}), 'a', null, NOW), NOW)
  expect(idsOf(readSnapshot(freshFeedOf(), 'c', lacking, NOW))).toEqual(['1'])
  expect([NOW, NOW + DAY].map((now) => trustIn(lacking, now, now).doubt)).toEqual(['noticesMissing', null])
  expect(idsOf(readSnapshot(freshFeedOf(), 'c', lacking, NOW + DAY))).toEqual([])
})

test('a lost notice casts doubt only for those who can see it, and a revoked one for nobody', () => {
  const without = (sample) =>
    readSnapshot(freshFeedOf(), 'b', readSnapshot(freshFeedOf(sample), 'a', null, NOW), NOW)
  expect(trustIn(without({}), NOW, NOW, travelOf({ regionCodes: ['12'] })).doubt).toBeNull()
  expect(trustIn(without({ revoked: true }), NOW, NOW).doubt).toBeNull()
})

test('a mistyped year that the provider deletes is forgotten after 30 days', () => {
  let snapshot = readSnapshot(freshFeedOf({ first: FRIDAY + 3650 }), 'a', null, NOW)
  const seen = [0, 29, 30].map((days) => {
    const now = NOW + days * DAY
    snapshot = readSnapshot(
      feedOf({ id: 9, sector: 'Scuola', first: FRIDAY + days + 28 }),
      `${days}`,
      snapshot,
      now,
    )
    return [trustIn(snapshot, now, now).doubt, ...idsOf(snapshot)]
  })
  expect(seen).toEqual([['noticesMissing', '1'], ['noticesMissing', '1'], [null]])
})

describe('an invalid row', () => {
  const others = freshFeedOf(...Array.from({ length: 30 }, (_, n) => ({ id: 100 + n, sector: 'Scuola' })))
  const spoilt = (sample) => feedOf(sample).replace('"azienda"', '"impresa"')
  const doubts = (snapshot) => [FRIDAY, FRIDAY + 2].map((day) => doubtOn(trustIn(snapshot, NOW, NOW), day))

  test.each([
    ['of transport clouds its own days', spoilt({}), 'unreadNotice'],
    ['with no sector does too', feedOf({ sector: '' }), 'unreadNotice'],
    ['with no number does too', feedOf({}).replace('sciopero/', 'sciopero?id='), 'unreadNotice'],
    ['dated 12/03/2027 does too', feedOf({}).replace(/2027-03-12|12-03-2027/g, '12/03/2027'), 'unreadNotice'],
    ['dated 12.3.27 does too', feedOf({}).replace(/2027-03-12|12-03-2027/g, '12.3.27'), 'unreadNotice'],
    ['with its date only in `data` does too', feedOf({}).replaceAll('2027-03-12', ''), 'unreadNotice'],
    [
      'with a range there does too',
      feedOf({}).replaceAll('2027-03-12', '').replace('12-03-2027', 'Dal 11-03-2027 al 13-03-2027'),
      'unreadNotice',
    ],
    ['with a mistyped year clouds no years', feedOf({ first: FRIDAY + 3650, last: FRIDAY }), 'unreadNotice'],
    ['that is not JSON does too', feedOf({}).replace('intera ', '"'), 'unreadNotice'],
    [
      'cut short by a school’s does too',
      feedOf({}).slice(0, 90) + feedOf({ id: 7, sector: 'Scuola' }),
      'unreadNotice',
    ],
    ['of a school that is not JSON does not', feedOf({ sector: 'Scuola' }).replace('intera ', '"'), null],
    ['of another trade does not', spoilt({ sector: 'Scuola' }), null],
    ['that a later row mends does not', spoilt({}) + feedOf({ revoked: true }), null],
  ])('%s', (_name, row, doubt) => {
    const snapshot = readSnapshot(others + row, 'a', null, NOW)
    expect([snapshot.skipped, ...doubts(snapshot)]).toEqual([1, doubt, null])
  })

  test('leaves its saved version, and clouds only days that this does not cover', () => {
    const saved = readSnapshot(others + feedOf({}), 'a', null, NOW)
    const same = readSnapshot(others + spoilt({}), 'b', saved, NOW)
    const moved = readSnapshot(others + spoilt({ first: FRIDAY + 2 }), 'b', saved, NOW)
    expect([same.strikes, doubts(same)]).toEqual([saved.strikes, [null, null]])
    expect([moved.strikes, doubts(moved)]).toEqual([saved.strikes, [null, 'unreadNotice']])
  })
})
