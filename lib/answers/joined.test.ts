import { readRegisterSnapshot, readSnapshot } from '@/lib/sync/savedFeed'
import { DAY } from '@/lib/time/days'
import { toRegister } from '@/scripts/lib/samples'
import { FRIDAY, at, feedOf, travelOf } from '@/tests/support/notices'
import { quietOn, trustOf } from './doubt'
import { strikesIn } from './joined'

const NOW = at('10:00')

/** Files that were last checked now, and last changed some days ago. */
function filesOf({ calendarAge = 0, registerAge = 0, checkedAge = 0 }) {
  const calendar = feedOf({ sector: 'Scuola', first: FRIDAY - calendarAge + 30 })
  const records = [3, 40].map((ahead) => ({ first: FRIDAY + ahead, announced: FRIDAY - registerAge }))
  return {
    snapshot: calendarAge === null ? null : readSnapshot(calendar, 'a', null, NOW - calendarAge * DAY),
    sync: { lastSuccessAt: new Date(NOW - checkedAge * DAY).toISOString() },
    register: registerAge === null ? null : readRegisterSnapshot(toRegister(records), 'b', null, NOW),
  }
}

test.each([
  [{}, null, 'clear noneYet unpublished', [3, 40]],
  [{ registerAge: null }, null, 'clear unpublished unpublished', []],
  [{ registerAge: 8 }, null, 'clear unpublished unpublished', [40]],
  [{ calendarAge: 29 }, null, 'clear noneYet unpublished', [3, 40]],
  [{ calendarAge: 30 }, 'sourceStalled', 'unsure unpublished unpublished', [3, 40]],
  [{ calendarAge: 6, registerAge: 8 }, 'sourceStalled', 'unsure unpublished unpublished', [3, 40]],
  [{ calendarAge: 3, checkedAge: 3 }, 'notRefreshed', 'unsure unpublished unpublished', [3, 40]],
  [{ calendarAge: null }, 'noCalendar', 'unsure unpublished unpublished', [3, 40]],
])('with %j the doubt is %s, and today and 60 and 61 days on are %s', (ages, doubt, quiet, days) => {
  const files = filesOf(ages)
  const trust = trustOf(files, travelOf(), NOW)
  expect(trust.doubt).toBe(doubt)
  expect([0, 60, 61].map((ahead) => quietOn(trust, FRIDAY + ahead, FRIDAY)).join(' ')).toBe(quiet)
  expect(strikesIn(files, NOW).map(({ firstDay }) => firstDay - FRIDAY)).toEqual(days)
})

test('with no calendar, a register whose strikes are all over is no data', () => {
  expect(trustOf(filesOf({ calendarAge: null }), travelOf(), NOW + 41 * DAY)).toBeNull()
})

test('the list keeps its identity over a check that changes nothing', () => {
  const files = filesOf({})
  const later = {
    ...files,
    snapshot: { ...files.snapshot },
    sync: { lastSuccessAt: new Date(NOW + 1).toISOString() },
  }
  expect(strikesIn(later, at('23:00'))).toBe(strikesIn(files, NOW))
})
