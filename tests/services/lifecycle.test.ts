// When the open app syncs by itself.
import { AppState } from 'react-native'
import { keepRefreshed, loadSavedState, refresh, refreshFailureStore } from '@/lib/refresh/refresh'
import { scheduler } from '@/lib/reminders/scheduler'
import { reportFocusAndNetwork } from '@/lib/sync/connection'
import { HOUR, MINUTE } from '@/lib/time/days'
import { calendar, restartApp, savePreferences } from '../support/device'
import { FRIDAY, at, freshFeedOf } from '../support/notices'
import { setOnline } from '../support/phone'

const MONDAY = at('10:00', FRIDAY - 4)
let stops

const pass = (ms = 10) => jest.advanceTimersByTimeAsync(ms)

async function open(now) {
  jest.setSystemTime(now)
  restartApp()
  await loadSavedState()
  stops = [reportFocusAndNetwork(), keepRefreshed()]
  await pass()
}

async function comeBack(now) {
  jest.setSystemTime(now)
  AppState.addEventListener.mock.calls.at(-1)[1]('active')
  await pass()
}

beforeEach(async () => {
  jest.useFakeTimers({ now: MONDAY })
  savePreferences()
  calendar.answer = freshFeedOf({})
  await refresh()
  calendar.requests = 0
})
afterEach(() => stops.forEach((stop) => stop()))

describe.each([
  [14, 0],
  [16, 1],
  [-1, 1],
])('%i minutes after a sync', (minutes, requests) => {
  async function expectRequestsAndReminders(action) {
    scheduler.pending().forEach(({ id }) => scheduler.cancel(id))
    await action(MONDAY + minutes * MINUTE)
    expect([calendar.requests, scheduler.pending().length]).toEqual([requests, 2])
  }

  test(`a launch makes ${requests} requests, and sets the reminders`, () => expectRequestsAndReminders(open))

  test(`a return makes ${requests} requests, and sets the reminders`, async () => {
    await open(MONDAY)
    await expectRequestsAndReminders(comeBack)
  })
})

test('a failed sync is shown, and tried again when the network is back', async () => {
  setOnline(false)
  await open(MONDAY + HOUR)
  expect([calendar.requests, refreshFailureStore.getState()]).toEqual([1, 'network'])
  setOnline(true)
  await pass()
  expect([calendar.requests, refreshFailureStore.getState()]).toEqual([2, null])
})

test('an app left open syncs hourly, and acts on what it finds', async () => {
  await open(MONDAY)
  calendar.answer = freshFeedOf({ revoked: true })
  await pass(HOUR + MINUTE)
  expect([calendar.requests, scheduler.pending(), scheduler.fired().length]).toEqual([1, [], 1])
})
