import * as Notifications from 'expo-notifications'
import { currentWording } from '@/lib/i18n'
import type { NotificationScheduler, Permission } from './localScheduler'

const CHANNEL = 'reminders'

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

/** Android 13 asks for permission only once a channel exists. On iOS there are no channels. */
async function ensureChannel(): Promise<void> {
  if (process.env.EXPO_OS !== 'android') return
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: currentWording().t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  })
}

// Android reports "never asked" and a first "Don't allow" alike, so the app remembers a refusal itself.
let wasRefused = false

async function getPermission(): Promise<Permission> {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync()
  if (!granted) return canAskAgain && !wasRefused ? 'undetermined' : 'denied'
  const channel =
    process.env.EXPO_OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL) : null
  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE
    ? 'granted'
    : 'denied'
}

export const scheduler: NotificationScheduler = {
  rings: true,
  getPermission,
  async requestPermission() {
    await ensureChannel()
    wasRefused = !(await Notifications.requestPermissionsAsync()).granted
    return getPermission()
  },
  async schedule(id, fireAt, title, body, strikeId) {
    await ensureChannel()
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { strikeId } },
      trigger:
        fireAt === null
          ? { channelId: CHANNEL }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL },
    })
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  listPending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null) => {
      const strikeId = response?.notification.request.content.data?.strikeId
      if (typeof strikeId !== 'string') return
      Notifications.clearLastNotificationResponse()
      listener(strikeId)
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report)
    report(Notifications.getLastNotificationResponse())
    return () => subscription.remove()
  },
}
