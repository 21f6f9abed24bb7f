// While the app is on screen, reading and planning pause, and anything can happen in a pause.
import { AppState } from 'react-native'
import { refresh } from '@/lib/refresh/refresh'
import { setOnStoppage } from '@/lib/reminders/actions'
import { reconcileReminders } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'
import { setPreferences } from '@/lib/storage/preferences'
import { currentFeed } from '@/lib/sync/feedCache'
import { stoppagesOf } from '@/lib/travel/stoppages'
import { calendar, savePreferences, saved } from '../support/device'
import { FRIDAY, at, freshFeedOf } from '../support/notices'

/** Lets promises settle, and no timer fire. */
async function untilPaused() {
  for (let turn = 0; turn < 500; turn++) await null
}

beforeEach(async () => {
  jest.useFakeTimers({ now: at('10:00', FRIDAY - 4) })
  AppState.currentState = 'background'
  savePreferences()
  calendar.answer = freshFeedOf({ text: 'dalle 9 alle 13' })
  await refresh()
  AppState.currentState = 'active'
})

test('a reminder that is set while a plan is paused is kept', async () => {
  await setPreferences({ morningTime: '06:30' })
  const planning = reconcileReminders()
  await untilPaused()
  const setting = { kind: 'beforeStart', minutes: 30 }
  const adding = setOnStoppage(stoppagesOf(currentFeed().snapshot.strikes)[0], setting)
  await untilPaused()
  await jest.advanceTimersByTimeAsync(100)
  await Promise.all([planning, adding])
  expect(saved('reminders').choices).toMatchObject([{ setting }])
  expect(scheduler.pending()).toHaveLength(3)
})

test('leaving the app during a pause finishes the work with no timer', async () => {
  calendar.answer = freshFeedOf({ text: 'dalle 10 alle 14' })
  AppState.addEventListener.mockClear()
  const refreshing = refresh()
  await untilPaused()
  expect(currentFeed().snapshot.strikes[0].noticeText).toBe('dalle 9 alle 13')
  AppState.currentState = 'background'
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'))
  expect(await refreshing).toBe(true)
  expect(currentFeed().snapshot.strikes[0].noticeText).toBe('dalle 10 alle 14')
})
