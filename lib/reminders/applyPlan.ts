import type { Instant } from '@/lib/time/days'
import type { NotificationScheduler } from './localScheduler'
import type { Message } from './model'
import { MAX_PENDING, type Plan } from './plan'

/**
 * Makes the pending notifications match the wanted ones. An id holds its time and text, so comparing ids is enough.
 * `rearm` schedules the listed ones again too.
 */
export async function matchPending(
  scheduler: NotificationScheduler,
  wanted: Plan['notifications'],
  now: Instant,
  rearm = false,
): Promise<void> {
  const pending = await scheduler.listPending()
  const kept = wanted.filter(({ id, fireAt }) => fireAt > now || pending.includes(id)).slice(0, MAX_PENDING)
  for (const id of pending) {
    if (!kept.some((notification) => notification.id === id)) await scheduler.cancel(id)
  }
  for (const { id, fireAt, title, body, strikeId } of kept) {
    if (fireAt > now && (rearm || !pending.includes(id)))
      await scheduler.schedule(id, fireAt, title, body, strikeId)
  }
}

export const showNow = (
  scheduler: NotificationScheduler,
  { id, title, body, strikeId }: Message,
): Promise<void> => scheduler.schedule(id, null, title, body, strikeId)
