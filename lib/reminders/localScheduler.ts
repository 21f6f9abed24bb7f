import type { Instant } from '@/lib/time/days'
import { emptyLog, type DeliveryLog } from './deliveryLog'
import { MAX_PENDING } from './model'

export type Permission = 'granted' | 'denied' | 'undetermined'

/** What a tap opens: the trip if there is one, else the strike. */
export type Subject = { strikeId?: string; tripId?: string }

export type Notification = Subject & { id: string; title: string; body: string }

export type NotificationScheduler = {
  /** Whether its notifications reach the user when the app is closed. */
  rings: boolean
  getPermission(): Promise<Permission>
  requestPermission(): Promise<Permission>
  /** Replaces any notification with the same id. With a null `fireAt` it is shown at once. */
  schedule(id: string, fireAt: Instant | null, title: string, body: string, subject?: Subject): Promise<void>
  cancel(id: string): Promise<void>
  /** The ids of the notifications that have yet to fire. */
  listPending(): Promise<string[]>
  /** The ids of those known to have reached the user. One that was swiped away leaves no trace. */
  listShown(): Promise<string[]>
  /** Milliseconds awake since the phone started. Null on a system that never loses an alarm. */
  uptime(): number | null
  readLog(): Promise<DeliveryLog>
  /** Resolves to whether it was saved. */
  writeLog(log: DeliveryLog): Promise<boolean>
  /** Reports each tapped notification, also the one that started the app. Returns its stop. */
  onTap(listener: (subject: Subject) => void): () => void
}

export type LocalNotification = Notification & { fireAt: Instant }

type LocalScheduler = NotificationScheduler & {
  /** Stands for the user's answer in the system's settings. */
  setPermission(permission: Permission): void
  switchOff(): void
  /** As on Android, whatever fell due while the phone was off is deleted. */
  switchOn(): void
  pending(): LocalNotification[]
  fired(): LocalNotification[]
}

/** Keeps notifications in memory. They fire as the clock that it is given passes them. */
export function createLocalScheduler(now: () => Instant): LocalScheduler {
  let permission: Permission = 'granted'
  let pending: LocalNotification[] = []
  let log = emptyLog()
  let isOn = true
  let boot: { at: Instant; firedBefore: number } | null = null
  const fired: LocalNotification[] = []

  function fireDue() {
    if (isOn) fired.push(...pending.filter(({ fireAt }) => fireAt <= now()))
    pending = pending.filter(({ fireAt }) => fireAt > now())
    return pending
  }

  function firedSoFar() {
    fireDue()
    return fired
  }

  return {
    rings: false,
    setPermission(answer) {
      permission = answer
    },
    switchOff() {
      fireDue()
      isOn = false
    },
    switchOn() {
      boot = { at: now(), firedBefore: firedSoFar().length }
      isOn = true
    },
    pending: fireDue,
    fired: firedSoFar,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted'
      return permission
    },
    async schedule(id, fireAt, title, body, subject) {
      if (permission !== 'granted') return
      pending = [
        ...fireDue().filter((other) => other.id !== id),
        { id, fireAt: fireAt ?? now(), title, body, ...subject },
      ]
      pending = fireDue()
        .sort((a, b) => a.fireAt - b.fireAt)
        .slice(0, MAX_PENDING)
    },
    async cancel(id) {
      pending = fireDue().filter((other) => other.id !== id)
    },
    listPending: async () => fireDue().map(({ id }) => id),
    listShown: async () =>
      firedSoFar()
        .slice(boot?.firedBefore)
        .map(({ id }) => id),
    uptime: () => boot && now() - boot.at,
    readLog: async () => log,
    async writeLog(next) {
      log = next
      return true
    },
    onTap: () => () => {},
  }
}
