import * as Notifications from 'expo-notifications'
import * as z from 'zod'
import { uptime } from '@/lib/clock'
import { currentWording } from '@/lib/storage/language'
import { readRecord, wroteRecord } from '@/lib/storage/records'
import { deliveryLogSchema, emptyLog } from './deliveryLog'
import type { NotificationScheduler, Permission } from './localScheduler'

const CHANNEL = 'strike-reminders'
/** Release 1.1's channel did not vibrate, and a channel's settings cannot change once it is made. */
const STILL_CHANNEL = 'reminders'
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

async function ensureChannel() {
  const old = await Notifications.getNotificationChannelAsync(STILL_CHANNEL)
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: currentWording().t('reminders.title'),
    importance: old?.importance ?? Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  })
  if (old) await Notifications.deleteNotificationChannelAsync(STILL_CHANNEL)
  return channel
}

/** Null on iOS, and where channel calls throw, as in Expo Go. The library then uses a channel of its own. */
const openChannel = async () => (IS_ANDROID ? ensureChannel().catch(() => null) : null)

export function createPhoneScheduler(): NotificationScheduler {
  // Android reports "never asked" and a first "Don't allow" alike, so the app remembers a refusal itself.
  let wasRefused = false
  // A tap takes its notification out of the tray.
  const tapped: string[] = []

  async function getPermission(): Promise<Permission> {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync()
    if (!granted) return canAskAgain && !wasRefused ? 'undetermined' : 'denied'
    const isChannelOff = (await openChannel())?.importance === Notifications.AndroidImportance.NONE
    return status === 'granted' && !isChannelOff ? 'granted' : 'denied'
  }

  return {
    rings: true,
    getPermission,
    async requestPermission() {
      // Android 13 asks only once a channel exists.
      await openChannel()
      wasRefused = !(await Notifications.requestPermissionsAsync()).granted
      return getPermission()
    },
    async schedule(id, fireAt, title, body, subject = {}) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          // Passes a Focus on iOS. A build without the entitlement delivers it as an ordinary one.
          interruptionLevel: 'timeSensitive',
          // Without undefined values, which iOS may refuse to store.
          data: JSON.parse(JSON.stringify(subject)),
        },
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
    writeLog: (log) => wroteRecord(LOG_KEY, log),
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
