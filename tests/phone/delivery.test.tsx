import { act, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { scheduler } from '@/lib/reminders/scheduler'
import { MINUTE } from '@/lib/time/days'
import { returnToApp, settle, waitUntil } from '../support/app'
import { calendar, savePreferences } from '../support/device'
import { FRIDAY, WITH_WINDOW, at, freshFeedOf } from '../support/notices'
import { phone } from '../support/phone'
import { alarmTimes, killApp, openApp, passTo, rungTimes } from './native'
import { boot, clearAlarms, scheduling, system, tapLatest } from './native/notifications'

const THURSDAY = FRIDAY - 1
const onAndroid = Platform.OS === 'android' ? describe : () => {}

function switchOffBetween(from, to) {
  passTo(from)
  jest.setSystemTime(to)
  boot()
}

async function openAndKill(instant) {
  await openApp(instant)
  killApp()
}

beforeEach(() => {
  savePreferences({ followedLineIds: ['milan-m1'] })
  calendar.answer = freshFeedOf(WITH_WINDOW)
})

test('each reminder rings once, also with the app in front', async () => {
  await openApp(at('19:50', THURSDAY))
  await waitUntil(at('20:00', THURSDAY))
  await returnToApp(at('20:10', THURSDAY))
  killApp()
  await openAndKill(at('07:30'))
  expect(rungTimes()).toEqual(['11 20:00', '12 07:00'])
})

describe('a tap', () => {
  test('from cold opens the strike, and checks data that is only minutes old', async () => {
    await openAndKill(at('06:55'))
    passTo(at('07:01'))
    await tapLatest()
    calendar.answer = freshFeedOf({ ...WITH_WINDOW, revoked: true })
    await openApp(at('07:01'))
    expect(screen).toHavePathname('/strike/1')
    expect(screen.getAllByText('Revoked')[0]).toBeOnTheScreen()
    expect([calendar.requests, system.lastResponse]).toEqual([2, null])
  })

  test('with the app running does the same', async () => {
    await openApp(at('06:55'))
    await waitUntil(at('07:01'))
    await act(tapLatest)
    await settle()
    expect(screen).toHavePathname('/strike/1')
    expect(calendar.requests).toBe(2)
  })

  test('works on a notification that release 1.0 scheduled', async () => {
    const content = { title: 'Strike today', body: 'ATM', sound: true, data: { strikeId: '1' } }
    await scheduling.scheduleNotificationAsync('reminder:1804831200000:1x2y3z', content, null)
    await tapLatest()
    await openApp(at('07:01'))
    expect(screen).toHavePathname('/strike/1')
  })

  test.each([
    [{ strikeId: '1', tripId: 'to-rome' }, '/trip/to-rome'],
    [{}, '/'],
  ])('on one about %j opens %s', async (subject, path) => {
    await scheduler.schedule('news', null, 'Title', 'Body', subject)
    await tapLatest()
    await openApp(at('10:00', THURSDAY))
    expect(screen).toHavePathname(path)
  })
})

describe('a restart', () => {
  beforeEach(() => openAndKill(at('10:00', THURSDAY)))

  test('keeps later reminders, and repeats none that rang after it', async () => {
    switchOffBetween(at('12:00', THURSDAY), at('12:05', THURSDAY))
    passTo(at('07:10'))
    system.tray = []
    await openAndKill(at('07:20'))
    expect(rungTimes()).toEqual(['11 20:00', '12 07:00'])
  })

  test('after a night with the phone off, the morning reminder is shown once', async () => {
    switchOffBetween(at('23:00', THURSDAY), at('07:30'))
    await openAndKill(at('07:30'))
    system.tray = []
    await openAndKill(at('07:40'))
    switchOffBetween(at('07:45'), at('07:50'))
    await openAndKill(at('07:50'))
    expect(rungTimes()).toEqual(['11 20:00', '12 07:30'])
  })
})

onAndroid('what Android loses', () => {
  beforeEach(() => openAndKill(at('10:00', THURSDAY)))

  test('at boot is dropped when the strike is over', async () => {
    switchOffBetween(at('23:00', THURSDAY), at('06:00', FRIDAY + 1))
    await openAndKill(at('06:00', FRIDAY + 1))
    expect(rungTimes()).toEqual(['11 20:00'])
  })

  test('to a forced stop is set again, or shown if it is overdue', async () => {
    clearAlarms()
    await openAndKill(at('20:30', THURSDAY))
    expect([rungTimes(), alarmTimes()]).toEqual([['11 20:30'], ['12 07:00']])
  })

  test.each([
    ['in the tray', () => {}],
    ['tapped', tapLatest],
  ])('is not one that is %s, although deep sleep makes the restart look later', async (_state, treat) => {
    switchOffBetween(at('02:00'), at('02:05'))
    passTo(at('07:20'))
    system.bootedAt = at('07:10')
    await treat()
    await openAndKill(at('07:20'))
    expect(rungTimes()).toEqual(['11 20:00', '12 07:00'])
  })
})

describe("when the phone's zone changes under the running app", () => {
  test('from New York to Rome, the morning reminder is not lost', async () => {
    phone.timeZone = 'America/New_York'
    await openApp(at('03:00'))
    expect(alarmTimes()).toEqual(['12 13:00'])
    phone.timeZone = 'Europe/Rome'
    await returnToApp(at('08:00'))
    expect([rungTimes(), alarmTimes()]).toEqual([['12 08:00'], []])
  })

  test('from Rome to London, the evening reminder is not repeated', async () => {
    await openApp(at('19:00', THURSDAY))
    passTo(at('20:30', THURSDAY))
    phone.timeZone = 'Europe/London'
    await returnToApp()
    expect([rungTimes(), alarmTimes()]).toEqual([['11 20:00'], ['12 08:00']])
  })

  test('to one that the engine does not know, its own zone stands in', async () => {
    phone.timeZone = 'Etc/Unknown'
    await openApp(at('10:00', THURSDAY))
    expect(alarmTimes()).toEqual(['11 20:00', '12 07:00'])
  })
})

test("on waking after a strike's start, Today says so before any timer or download", async () => {
  await openApp(at('08:40'))
  expect(screen.getAllByText(/running until 08:45/i)[0]).toBeOnTheScreen()
  calendar.answer = () => new Promise((resolve) => setTimeout(resolve, 10_000, freshFeedOf(WITH_WINDOW)))
  await returnToApp(at('09:30'))
  expect(screen.queryByText(/running until 08:45/i)).toBeNull()
  expect(screen.getAllByText(/at risk until 15:00/i)[0]).toBeOnTheScreen()
  await settle(MINUTE)
})
