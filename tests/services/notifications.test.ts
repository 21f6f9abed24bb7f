// The calls made to expo-notifications. Its JavaScript runs for real, down to the native modules.
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

jest.mock('expo-notifications/build/NotificationScheduler', () => {
  const native = {
    scheduleNotificationAsync: jest.fn(async (id) => id),
    cancelScheduledNotificationAsync: jest.fn(async () => {}),
    getAllScheduledNotificationsAsync: async () => [{ identifier: 'a', content: {}, trigger: null }],
  }
  return { __esModule: true, default: native, NotificationScheduler: native }
})

jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  __esModule: true,
  default: { setNotificationChannelAsync: jest.fn(), getNotificationChannelAsync: async () => null },
}))
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}))
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}))

const { scheduler } = jest.requireActual('@/lib/reminders/scheduler')
const native = require('expo-notifications/build/NotificationScheduler').default

afterEach(() => jest.clearAllMocks())

test('a reminder gets a date trigger on the channel, and carries its strike', async () => {
  await scheduler.schedule('a', 1_800_000_000_000, 'Title', 'Body', { strikeId: '7' })
  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith(
    'a',
    {
      title: 'Title',
      body: 'Body',
      sound: true,
      interruptionLevel: 'timeSensitive',
      data: { strikeId: '7' },
    },
    expect.objectContaining({ type: 'date', timestamp: 1_800_000_000_000, channelId: 'strike-reminders' }),
  )
})

test('news is shown at once', async () => {
  await scheduler.schedule('b', null, 'Title', 'Body', { strikeId: '7' })
  expect(native.scheduleNotificationAsync.mock.calls[0][2]).toEqual(
    Platform.OS === 'android' ? { type: 'channel', channelId: 'strike-reminders' } : null,
  )
})

test('pending ones are listed and cancelled by id', async () => {
  await scheduler.cancel((await scheduler.listPending())[0])
  expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a')
})

test.each([
  [{ granted: true, status: 'granted' }, 'granted'],
  [{ granted: true, status: 'denied' }, 'denied'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('%j is %s', async (status, permission) => {
  jest
    .spyOn(require('expo-notifications/build/NotificationPermissions'), 'getPermissionsAsync')
    .mockResolvedValue(status)
  expect(await scheduler.getPermission()).toBe(permission)
})

test('a refusal is a denial, even where the system would ask again', async () => {
  const permissions = require('expo-notifications/build/NotificationPermissions')
  for (const call of ['getPermissionsAsync', 'requestPermissionsAsync'])
    jest.spyOn(permissions, call).mockResolvedValue({ granted: false, canAskAgain: true })
  expect([await scheduler.requestPermission(), await scheduler.getPermission()]).toEqual(['denied', 'denied'])
})

test('the tap that started the app is reported, and then cleared', () => {
  const emitter = require('expo-notifications/build/NotificationsEmitter')
  const response = {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { request: { content: { data: { strikeId: '7' } } } },
  }
  jest.spyOn(emitter, 'getLastNotificationResponse').mockReturnValue(response)
  const clear = jest.spyOn(emitter, 'clearLastNotificationResponse').mockReturnValue()
  const listener = jest.fn()
  scheduler.onTap(listener)()
  expect([listener.mock.calls, clear.mock.calls.length]).toEqual([[[{ strikeId: '7' }]], 1])
})
