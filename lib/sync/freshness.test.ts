import { DAY, MINUTE } from '@/lib/time/days'
import { FRIDAY, at, feedOf, freshFeedOf, recordsOf } from '@/tests/support/notices'
import { freshnessOf, isDue } from './freshness'
import { isReusable, readSnapshot } from './savedFeed'

const NOW = at('10:00')

function saved(text, { fetched = 0, changed = fetched } = {}) {
  const lastSuccessAt = new Date(NOW - fetched * DAY).toISOString()
  return { snapshot: readSnapshot(text, 'a', null, NOW - changed * DAY), sync: { lastSuccessAt } }
}

test.each([
  ['a fresh file', saved(freshFeedOf()), null],
  ['a file unchanged for 5 days', saved(freshFeedOf(), { changed: 5 }), null],
  ['a file unchanged for 6 days', saved(freshFeedOf(), { changed: 6 }), 'sourceStalled'],
  ['a file with nothing 10 days ahead', saved(feedOf({ first: FRIDAY + 9 })), 'sourceStalled'],
  ['a copy of 3 days ago', saved(freshFeedOf(), { fetched: 3 }), 'notRefreshed'],
  ['a copy of 31 days ago', saved(freshFeedOf(), { fetched: 31 }), 'cannotCover'],
  ['a file whose last notice is 8 days past', saved(feedOf({ first: FRIDAY - 8 })), 'cannotCover'],
  [
    'a copy made before the clock was set back a year',
    saved(freshFeedOf(), { fetched: -365 }),
    'cannotCover',
  ],
  ['records, however few and old', saved('[]', { changed: 20 }), null],
])('%s', (_name, feed, doubt) => expect(freshnessOf(feed, NOW).doubt).toBe(doubt))

test("the age is the data's, and strikes are known no further than its last notice", () => {
  expect(freshnessOf(saved(feedOf({ first: FRIDAY + 14 }), { changed: 2 }), NOW)).toMatchObject({
    ageInDays: 2,
    knownUntil: FRIDAY + 14,
  })
  expect(freshnessOf(saved(recordsOf({})), NOW).knownUntil).toBe(FRIDAY + 30)
})

test('a file that is old when first fetched is not called fresh', () => {
  expect(freshnessOf(saved(feedOf({ first: FRIDAY - 50 })), NOW).ageInDays).toBe(60)
})

test('a refresh is due after 15 minutes, and after the clock is set back', () => {
  expect([15, 16, -1].map((minutes) => isDue(saved('[]'), NOW + minutes * MINUTE))).toEqual([
    false,
    true,
    true,
  ])
})

test('a file is read again by a new reader, after a clock change, and when it holds unread days', () => {
  const snapshot = readSnapshot(feedOf({ first: FRIDAY + 63 }), 'a', null, NOW)
  expect([-1, 0, 1, 2].map((days) => isReusable(snapshot, NOW + days * DAY))).toEqual([
    false,
    true,
    true,
    false,
  ])
  expect(isReusable({ ...snapshot, readerVersion: 0 }, NOW)).toBe(false)
})

test('an unchanged file is not parsed', () => {
  const snapshot = readSnapshot(freshFeedOf({}), 'a', null, NOW)
  expect(readSnapshot('not looked at', 'a', snapshot, NOW + DAY)).toBe(snapshot)
})

test('a revocation is dated when this device first sees it, and only if it saw the strike scheduled', () => {
  const first = readSnapshot(feedOf({}), 'a', null, NOW - 2 * DAY)
  const revoked = feedOf({ revoked: true }, { revoked: true })
  const second = readSnapshot(revoked, 'b', first, NOW - DAY)
  const third = readSnapshot(revoked, 'c', second, NOW)
  expect(third.strikes.map(({ revokedAt }) => revokedAt)).toEqual([new Date(NOW - DAY).toISOString(), null])
})
