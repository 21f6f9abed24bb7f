// The background task with no screen mounted, against a real HTTP server on this machine.
import { feedClient } from '@/lib/sync/download'
import { listen, sendFeed } from '@/scripts/lib/servers'
import { restartApp, savePreferences } from '../support/device'
import { FRIDAY, WITH_WINDOW, at, freshFeedOf } from '../support/notices'
import { alarmTimes, passTo, rungTimes } from './native'
import { boot, system } from './native/notifications'
import { backgroundTask, registered, runTask } from './native/tasks'

jest.mock('expo-router/entry', () => ({}))

const [SUCCESS, FAILED] = [1, 2]
const THURSDAY = FRIDAY - 1

let server, feed, statuses

function runAt(instant) {
  passTo(instant)
  restartApp()
  return runTask()
}

const register = () => require('@/lib/refresh/backgroundSync').backgroundSync.register()

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] })
  savePreferences({ followedLineIds: ['milan-m1'], language: 'it' })
  feed = freshFeedOf(WITH_WINDOW)
  statuses = []
  server = await listen((request, response) => {
    if (feed) sendFeed(request, response, feed)
    else response.writeHead(503).end()
    statuses.push(response.statusCode)
  })
  Object.assign(feedClient.defaults, { baseURL: server.url, adapter: 'http', proxy: false })
  require('@/index')
  await register()
})
afterEach(() => server.close())

test('it is registered for every six hours, and not again at a later launch', async () => {
  backgroundTask.registerTaskAsync.mockClear()
  await register()
  expect([...registered.values()]).toEqual([{ minimumInterval: 360 }])
  expect(backgroundTask.registerTaskAsync).not.toHaveBeenCalled()
})

test('it sets reminders, keeps them over a 304, and cancels them when the strike is revoked', async () => {
  expect([await runAt(at('06:00', THURSDAY)), await runAt(at('12:00', THURSDAY))]).toEqual([SUCCESS, SUCCESS])
  expect(alarmTimes()).toEqual(['11 20:00', '12 07:00'])
  feed = freshFeedOf({ ...WITH_WINDOW, revoked: true })
  await runAt(at('18:00', THURSDAY))
  await runAt(at('23:00', THURSDAY))
  expect([statuses, alarmTimes()]).toEqual([[200, 304, 200, 304], []])
  expect(system.rung.map(({ title }) => title)).toEqual([expect.stringMatching(/revocato/i)])
})

test('after a night with the phone off it shows the missed reminder, even when the server is down', async () => {
  await runAt(at('18:00', THURSDAY))
  passTo(at('23:00', THURSDAY))
  jest.setSystemTime(at('07:30'))
  boot()
  feed = null
  expect(await runAt(at('07:30'))).toBe(FAILED)
  expect(rungTimes()).toEqual(['11 20:00', '12 07:30'])
})
