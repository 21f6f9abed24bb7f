// With this imported, the app's scheduler and the libraries' JavaScript run for real, on stand-in native modules.
import { screen } from '@testing-library/react-native'
import { scheduler } from '@/lib/reminders/scheduler'
import { romeIso } from '@/lib/time/rome'
import { launch } from '../../support/app'
import { restartApp } from '../../support/device'
import { fireDue, resetSystem, system } from './notifications'
import { registered } from './tasks'

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }))
jest.unmock('expo-task-manager')
jest.unmock('expo-background-task')

for (const [file, module] of Object.entries({
  'expo-notifications/build/NotificationScheduler': require('./notifications').scheduling,
  'expo-notifications/build/NotificationPresenterModule': require('./notifications').presenter,
  'expo-notifications/build/NotificationsHandlerModule': require('./notifications').handler,
  'expo-notifications/build/NotificationsEmitterModule': require('./notifications').emitter,
  'expo-notifications/build/NotificationPermissionsModule': require('./notifications').permissions,
  'expo-notifications/build/NotificationChannelManager': require('./notifications').channelManager,
  'expo-notifications/build/NotificationChannelGroupManager': {},
  'expo-notifications/build/DevicePushTokenAutoRegistration.fx': {},
  'expo-task-manager/build/ExpoTaskManager': require('./tasks').taskManager,
  'expo-background-task/build/ExpoBackgroundTaskModule': require('./tasks').backgroundTask,
})) {
  jest.doMock(file, () => ({ __esModule: true, default: module }))
}

function startProcess() {
  restartApp()
  Object.assign(scheduler, jest.requireActual('@/lib/reminders/scheduler').createPhoneScheduler())
}

beforeEach(() => {
  resetSystem()
  registered.clear()
  startProcess()
  jest.spyOn(require('@/lib/clock'), 'uptime').mockImplementation(() => Date.now() - system.bootedAt)
})

/** Lets time pass with the phone on. */
export function passTo(instant) {
  jest.setSystemTime(instant)
  fireDue()
}

export async function openApp(instant, url) {
  jest.useFakeTimers({ now: instant })
  fireDue()
  system.isInFront = true
  await launch(instant, url)
}

export function killApp() {
  screen.unmount()
  system.isInFront = false
  startProcess()
}

const dayAndTime = (instant) => romeIso(instant).slice(8, 16).replace('T', ' ')

/** As "12 07:00", in Italian time. */
export const alarmTimes = () =>
  [...system.stored.values()].map(({ alarmAt }) => alarmAt && dayAndTime(alarmAt)).sort()

export const rungTimes = () => system.rung.map(({ date }) => dayAndTime(date))
