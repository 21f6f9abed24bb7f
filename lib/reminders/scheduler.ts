import * as Notifications from 'expo-notifications'
import * as z from 'zod'
import { uptime } from '@/lib/clock'
import { currentWording } from '@/lib/storage/language'
import { readRecord, writeRecord } from '@/lib/storage/records'
import { deliveryLogSchema, emptyLog } from './deliveryLog'
import type { NotificationScheduler, Permission } from './localScheduler'

const CHANNEL = 'reminders'
const LOG_KEY = 'deliveries'
const IS_ANDROID = process.env.EXPO_OS === 'android'

const idSchema = z.string().optional().catch(undefined)
const subjectSchema = z.object({ strikeId: idSchema, tripId: idSchema }).catch({})

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

// Channel calls can throw, as in Expo Go. A notification whose channel is missing goes to the library's own.

/** Android 13 asks for permission only once a channel exists. On iOS there are no channels. */
async function ensureChannel(): Promise<void> {
  if (!IS_ANDROID) return
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: currentWording().t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(() => {})
}

async function isChannelOff(): Promise<boolean> {
  if (!IS_ANDROID) return false
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL).catch(() => null)
  return channel?.importance === Notifications.AndroidImportance.NONE
}

export function createPhoneScheduler(): NotificationScheduler {
  // Android reports "never asked" and a first "Don't allow" alike, so the app remembers a refusal itself.
  let wasRefused = false
  // A tap takes its notification out of the tray.
  const tapped: string[] = []

  async function getPermission(): Promise<Permission> {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync()
    if (!granted) return canAskAgain && !wasRefused ? 'undetermined' : 'denied'
    return status === 'granted' && !(await isChannelOff()) ? 'granted' : 'denied'
  }

  return {
    rings: true,
    getPermission,
    async requestPermission() {
      await ensureChannel()
      wasRefused = !(await Notifications.requestPermissionsAsync()).granted
      return getPermission()
    },
    async schedule(id, fireAt, title, body, subject = {}) {
      await ensureChannel()
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // Without undefined values, which iOS may refuse to store.
        content: { title, body, sound: true, data: JSON.parse(JSON.stringify(subject)) },
        trigger:
          fireAt === null
            ? { channelId: CHANNEL }
            : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL },
      })
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async listShown() {
      const inTray = await Notifications.getPresentedNotificationsAsync()
      const unhandled = Notifications.getLastNotificationResponse()?.notification ?? []
      return [...inTray.concat(unhandled).map(({ request }) => request.identifier), ...tapped]
    },
    uptime: () => (IS_ANDROID ? uptime() : null),
    readLog: async () => (await readRecord(LOG_KEY, deliveryLogSchema)).value ?? emptyLog(),
    writeLog: (log) =>
      writeRecord(LOG_KEY, log).then(
        () => true,
        () => false,
      ),
    onTap(listener) {
      const report = (response: Notifications.NotificationResponse | null) => {
        if (!response) return
        const { identifier, content } = response.notification.request
        tapped.push(identifier)
        Notifications.clearLastNotificationResponse()
        listener(subjectSchema.parse(content.data))
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(report)
      report(Notifications.getLastNotificationResponse())
      return () => subscription.remove()
    },
  }
}

export const scheduler = createPhoneScheduler()
