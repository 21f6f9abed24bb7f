import type { Instant } from '@/lib/time/days'
import { MAX_PENDING } from './plan'

export type Permission = 'granted' | 'denied' | 'undetermined'

export type NotificationScheduler = {
  /** Whether its notifications reach the user when the app is closed. */
  rings: boolean
  getPermission(): Promise<Permission>
  requestPermission(): Promise<Permission>
  /** Replaces any notification with the same id. With a null `fireAt` it is shown at once. */
  schedule(id: string, fireAt: Instant | null, title: string, body: string, strikeId?: string): Promise<void>
  cancel(id: string): Promise<void>
  /** The ids of the notifications that have yet to fire. */
  listPending(): Promise<string[]>
  /** Reports each tapped notification's strike, also the one that started the app. Returns its stop. */
  onTap(listener: (strikeId: string) => void): () => void
}

export type LocalNotification = {
  id: string
  fireAt: Instant
  title: string
  body: string
  strikeId?: string
}

export type LocalScheduler = NotificationScheduler & {
  /** Stands for the user's answer in the system's settings. */
  setPermission(permission: Permission): void
  pending(): LocalNotification[]
  fired(): LocalNotification[]
}

/** Keeps notifications in memory. They fire as the clock that it is given passes them. */
export function createLocalScheduler(now: () => Instant): LocalScheduler {
  let permission: Permission = 'granted'
  let pending: LocalNotification[] = []
  const fired: LocalNotification[] = []

  function fireDue() {
    fired.push(...pending.filter(({ fireAt }) => fireAt <= now()))
    pending = pending.filter(({ fireAt }) => fireAt > now())
    return pending
  }

  return {
    rings: false,
    setPermission(answer) {
      permission = answer
    },
    pending: fireDue,
    fired() {
      fireDue()
      return fired
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted'
      return permission
    },
    async schedule(id, fireAt, title, body, strikeId) {
      if (permission !== 'granted') return
      pending = [
        ...fireDue().filter((other) => other.id !== id),
        { id, fireAt: fireAt ?? now(), title, body, strikeId },
      ]
      pending = fireDue()
        .sort((a, b) => a.fireAt - b.fireAt)
        .slice(0, MAX_PENDING)
    },
    async cancel(id) {
      pending = fireDue().filter((other) => other.id !== id)
    },
    listPending: async () => fireDue().map(({ id }) => id),
    onTap: () => () => {},
  }
}
