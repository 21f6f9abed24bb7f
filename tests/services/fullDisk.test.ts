// Older saved strikes never undo what newer ones planned, and never give an all-clear.
import { trustOf } from '@/lib/answers/doubt'
import { loadForScreens, refresh } from '@/lib/refresh/refresh'
import { scheduler } from '@/lib/reminders/scheduler'
import { currentFeed } from '@/lib/sync/feedCache'
import { calendar, restartApp, savePreferences } from '../support/device'
import { FRIDAY, at, freshFeedOf, travelOf } from '../support/notices'
import { phone, storage } from '../support/phone'

const THURSDAY = FRIDAY - 1
const STRIKE = { text: 'dalle 9 alle 13' }
const { setItem } = storage

const doubt = () => trustOf(currentFeed(), travelOf(), Date.now()).doubt
const reminders = () => scheduler.pending().filter(({ strikeId }) => strikeId)

function refuseWrites(isRefused) {
  storage.setItem = (key, text) =>
    isRefused(key) ? Promise.reject(new Error('disk is full')) : setItem(key, text)
}
const makeRoom = () => refuseWrites(() => false)

async function syncAt(instant, ...samples) {
  jest.setSystemTime(instant)
  phone.isOnline = true
  calendar.answer = freshFeedOf(...samples)
  await refresh()
}

async function restartOffline(instant) {
  jest.setSystemTime(instant)
  phone.isOnline = false
  restartApp()
  await refresh()
}

beforeEach(() => {
  jest.useFakeTimers()
  savePreferences({ followedLineIds: ['milan-m1'] })
})
afterEach(makeRoom)

describe.each([
  ['every write', 'stays full', () => true, () => {}],
  ['every write', 'is freed', () => true, makeRoom],
  ['the feed', 'stays full', (key) => key === 'feed', () => {}],
  ['the feed', 'is freed', (key) => key === 'feed', makeRoom],
])('when the disk refuses %s, and then %s', (_what, _then, isRefused, afterwards) => {
  test('a new strike keeps its reminders, and its day is in doubt until the next sync', async () => {
    await syncAt(at('08:00', THURSDAY))
    refuseWrites(isRefused)
    await syncAt(at('12:00', THURSDAY), STRIKE)
    afterwards()
    await restartOffline(at('13:00', THURSDAY))
    expect([doubt(), reminders().length]).toEqual(['notSaved', 2])

    jest.setSystemTime(at('10:00'))
    restartApp()
    await loadForScreens()
    expect([doubt(), scheduler.fired().length]).toEqual(['notSaved', 2])

    makeRoom()
    await syncAt(at('10:05'), STRIKE)
    await restartOffline(at('10:10'))
    expect([doubt(), scheduler.pending()]).toEqual([null, []])
  })

  test('a revoked strike does not come back', async () => {
    await syncAt(at('08:00', THURSDAY), STRIKE)
    refuseWrites(isRefused)
    await syncAt(at('12:00', THURSDAY), { ...STRIKE, revoked: true })
    afterwards()
    await restartOffline(at('13:00', THURSDAY))
    await restartOffline(at('08:00'))
    expect([reminders(), scheduler.fired().map(({ title }) => title)]).toEqual([
      [],
      [expect.stringMatching(/revoked/)],
    ])
  })
})

test('without notifications to hold the mark, a disk that is still full is doubt enough', async () => {
  scheduler.setPermission('denied')
  await syncAt(at('08:00', THURSDAY))
  refuseWrites(() => true)
  await syncAt(at('12:00', THURSDAY), STRIKE)
  expect(doubt()).toBeNull()
  await restartOffline(at('10:00'))
  expect(doubt()).toBe('notSaved')
})

test('a failed save of an unchanged file leaves no doubt behind', async () => {
  await syncAt(at('08:00', THURSDAY), STRIKE)
  refuseWrites(() => true)
  await syncAt(at('12:00', THURSDAY), STRIKE)
  makeRoom()
  await restartOffline(at('13:00', THURSDAY))
  expect([doubt(), scheduler.pending().length]).toEqual([null, 2])
})
