import { act, render, screen } from '@testing-library/react-native'
import launcher from 'expo-intent-launcher/build/ExpoIntentLauncher'
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'
import { Platform } from 'react-native'
import { scheduler } from '@/lib/reminders/scheduler'
import { setPreferences } from '@/lib/storage/preferences'
import { refresh } from '@/lib/refresh/refresh'
import { press, settle } from '../support/app'
import { calendar, savePreferences } from '../support/device'
import { FRIDAY, WITH_WINDOW, at, freshFeedOf } from '../support/notices'
import { alarmTimes, killApp } from './native'
import { system } from './native/notifications'

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { android: { package: 'app.example' } } },
}))
jest.mock('@/lib/platform/links', () => ({ openSystemSettings: jest.fn() }))

const ON_TIME = ['11 20:00', '12 07:00']
const onAndroid = Platform.OS === 'android' ? describe : () => {}

/** What the app does when it comes to the front. */
const comeBack = () => act(() => Promise.all([refresh(), jest.advanceTimersByTimeAsync(50)]))

async function showNote() {
  // Loaded after the stand-ins are in place.
  const { RingingNote } = require('@/components/widgets/RingingNote')
  render(<RingingNote />)
  await comeBack()
  await settle()
}

const isSilent = () => expect(screen.toJSON()).toBeNull()

beforeEach(() => {
  jest.useFakeTimers({ now: at('10:00', FRIDAY - 4) })
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.OS === 'android' ? 33 : '27.0')
  savePreferences({ followedLineIds: ['milan-m1'] })
  calendar.answer = freshFeedOf(WITH_WINDOW)
})

test('with permission, reminders are set and nothing is said', async () => {
  await showNote()
  isSilent()
  expect([alarmTimes(), system.prompts]).toEqual([ON_TIME, 0])
})

test('reminders may pass a Focus', async () => {
  await showNote()
  const levels = [...system.stored.values()].map(({ request }) => request.content.interruptionLevel)
  expect(levels).toEqual(['timeSensitive', 'timeSensitive'])
})

describe('when the prompt was skipped', () => {
  beforeEach(async () => {
    system.isAllowed = false
    await showNote()
  })

  test('nothing is set until it is answered with "Allow"', async () => {
    expect([alarmTimes(), system.prompts]).toEqual([[], 0])
    await press('Allow notifications')
    expect([alarmTimes(), system.prompts]).toEqual([ON_TIME, 1])
    isSilent()
  })

  test("a refusal leads to the system's settings, and a grant there sets the reminders", async () => {
    system.willAllow = false
    await press('Allow notifications')
    await press('Open system settings')
    expect(require('@/lib/platform/links').openSystemSettings).toHaveBeenCalled()
    expect([alarmTimes(), system.prompts]).toEqual([[], 1])
    system.isAllowed = true
    await comeBack()
    expect(alarmTimes()).toEqual(ON_TIME)
    isSilent()
  })

  test('nothing is said once reminders are off', async () => {
    await act(() => setPreferences({ defaultRemindersOn: false }))
    await comeBack()
    isSilent()
  })

  test('nothing is said where reminders never ring', async () => {
    scheduler.rings = false
    await showNote()
    isSilent()
  })
})

onAndroid('channels', () => {
  test('reminders go to one that may interrupt, and vibrates', async () => {
    await showNote()
    const channelIds = [...system.stored.values()].map(({ request }) => request.trigger.channelId)
    expect(channelIds).toEqual(['strike-reminders', 'strike-reminders'])
    expect(system.channels.get('strike-reminders')).toMatchObject({
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    })
  })

  test.each(['strike-reminders', 'reminders'])('"%s", once switched off, counts as a refusal', async (id) => {
    system.channels.set(id, { importance: AndroidImportance.NONE })
    await showNote()
    expect(screen.getByText('Open system settings')).toBeOnTheScreen()
    expect([...system.channels.keys()]).toEqual(['strike-reminders'])
  })

  test('calls that throw stop neither the prompt nor the reminders', async () => {
    Object.assign(system, { channelsThrow: true, isAllowed: false })
    await showNote()
    await press('Allow notifications')
    expect(alarmTimes()).toEqual(ON_TIME)
    isSilent()
  })
})

onAndroid('exact alarms on Android 14', () => {
  async function leaveSettingsPage(isAllowed) {
    launcher.startActivity.mockImplementation(async () => {
      system.allowsExactAlarms = isAllowed
      // The page can report "cancelled" after a grant too.
      return { resultCode: 0 }
    })
    await press('Allow alarms')
    await comeBack()
  }

  beforeEach(async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
    system.allowsExactAlarms = false
    await showNote()
  })

  test('a grant sets the late alarms again, and ends the note for good', async () => {
    expect(alarmTimes()).toEqual(['11 20:45', '12 07:45'])
    await leaveSettingsPage(true)
    expect(launcher.startActivity).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:app.example',
    })
    expect(alarmTimes()).toEqual(ON_TIME)
    killApp()
    await showNote()
    isSilent()
  })

  test('without a grant, the note does not ask again', async () => {
    await leaveSettingsPage(false)
    killApp()
    await showNote()
    isSilent()
  })
})
