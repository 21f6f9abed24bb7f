// The native side of expo-notifications, modelled on its Kotlin and Swift. Android is version 14.
import { Platform } from 'react-native'
import { MINUTE } from '@/lib/time/days'
import { nativeModule } from './module'

const IS_ANDROID = Platform.OS === 'android'
/** Android may deliver an inexact alarm up to an hour late. */
const INEXACT_DELAY = 45 * MINUTE

const freshSystem = () => ({
  isAllowed: true,
  refusals: 0,
  /** What the user answers to the permission prompt. */
  willAllow: true,
  prompts: 0,
  allowsExactAlarms: true,
  channelsThrow: false,
  isInFront: false,
  bootedAt: Date.UTC(2027, 0),
  channels: new Map(),
  /** Requests by id. Android stores a request apart from its alarm, and `alarmAt` is null when that is gone. */
  stored: new Map(),
  tray: [],
  /** Everything that the user was ever shown. */
  rung: [],
  lastResponse: null,
})

export const system = freshSystem()
export const resetSystem = () => Object.assign(system, freshSystem())

/** Android hands `data` back as text. */
function serialised({ identifier, content: { data, ...content }, trigger }) {
  const payload = IS_ANDROID ? { dataString: JSON.stringify(data) } : { data }
  return { identifier, content: { ...content, ...payload }, trigger }
}

function present(request, date) {
  if (!system.isAllowed) return
  system.tray = [
    ...system.tray.filter((one) => one.request.identifier !== request.identifier),
    { request, date },
  ]
  system.rung.push({ ...request.content, date })
}

const awaitingHandler = new Map()

/** With the app in front, a notification is shown only if JavaScript asks for that. */
function receive(request, date) {
  if (!system.isInFront) return present(request, date)
  awaitingHandler.set(request.identifier, () => present(request, date))
  void handler.emit('onHandleNotification', { id: request.identifier, notification: { request, date } })
}

export function fireDue() {
  for (const [id, { request, alarmAt }] of system.stored) {
    if (alarmAt === null || alarmAt > Date.now()) continue
    system.stored.delete(id)
    receive(request, alarmAt)
  }
}

/** ExpoSchedulingDelegate.scheduleNotification, which a boot also calls for every stored request. */
function setAlarm(request) {
  const { timestamp } = request.trigger
  const delay = IS_ANDROID && !system.allowsExactAlarms ? INEXACT_DELAY : 0
  if (timestamp < Date.now()) system.stored.delete(request.identifier)
  else system.stored.set(request.identifier, { request, alarmAt: timestamp + delay })
}

/** iOS keeps its requests, and delivers the overdue ones once it is on again. */
export function boot() {
  system.bootedAt = Date.now()
  if (!IS_ANDROID) return system.stored.forEach((one) => (one.alarmAt = Math.max(one.alarmAt, Date.now())))
  system.tray = []
  for (const { request } of [...system.stored.values()]) setAlarm(request)
}

export function clearAlarms() {
  system.tray = []
  system.stored.forEach((one) => (one.alarmAt = null))
}

export function tapLatest() {
  fireDue()
  const notification = system.tray.pop()
  system.lastResponse = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification }
  return emitter.emit('onDidReceiveNotificationResponse', system.lastResponse)
}

export const scheduling = nativeModule({
  async scheduleNotificationAsync(identifier, content, trigger) {
    fireDue()
    const request = serialised({ identifier, content, trigger })
    if (trigger?.type !== 'date') receive(request, Date.now())
    else if (!IS_ANDROID && trigger.timestamp <= Date.now())
      throw new Error('time interval must be greater than 0')
    else setAlarm(request)
    return identifier
  },
  async cancelScheduledNotificationAsync(identifier) {
    fireDue()
    system.stored.delete(identifier)
  },
  async getAllScheduledNotificationsAsync() {
    fireDue()
    return [...system.stored.values()].map(({ request }) => request)
  },
})

export const presenter = nativeModule({ getPresentedNotificationsAsync: async () => system.tray })

export const handler = nativeModule({
  async handleNotificationAsync(id, { shouldShowBanner }) {
    if (shouldShowBanner) awaitingHandler.get(id)()
  },
})

export const emitter = nativeModule({
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => (system.lastResponse = null),
})

/** iOS asks once, and Android twice. Android calls "never asked" denied too. */
function permissionStatus() {
  const canAskAgain = system.isAllowed || system.refusals < (IS_ANDROID ? 2 : 1)
  const refused = !IS_ANDROID && canAskAgain ? 'undetermined' : 'denied'
  return { granted: system.isAllowed, status: system.isAllowed ? 'granted' : refused, canAskAgain }
}

export const permissions = nativeModule({
  getPermissionsAsync: async () => permissionStatus(),
  async requestPermissionsAsync() {
    if (!system.isAllowed && permissionStatus().canAskAgain) {
      system.prompts++
      system.isAllowed = system.willAllow
      if (!system.willAllow) system.refusals++
    }
    return permissionStatus()
  },
})

function channels() {
  if (system.channelsThrow) throw new Error('null cannot be cast to NotificationsChannelsProvider')
  return system.channels
}

export const channelManager = nativeModule({
  getNotificationChannelAsync: async (id) => channels().get(id) ?? null,
  // An app can rename its channel, but the importance is the user's from then on.
  setNotificationChannelAsync: async (id, channel) =>
    channels()
      .set(id, { ...channel, importance: channels().get(id)?.importance ?? channel.importance })
      .get(id),
  deleteNotificationChannelAsync: async (id) => channels().delete(id),
})
