import type { Instant } from '@/lib/time/days'
import type { NotificationScheduler } from './localScheduler'
import { reminderName, type Message } from './model'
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
  // One that the system is late with stays. If its text has changed meanwhile, the new text is shown at once.
  const isWaiting = (fireAt: Instant) => pending.some((id) => id.startsWith(`${reminderName(fireAt)}:`))
  const kept = wanted.filter(({ fireAt }) => fireAt > now || isWaiting(fireAt)).slice(0, MAX_PENDING)
  for (const id of pending) {
    if (!kept.some((notification) => notification.id === id)) await scheduler.cancel(id)
  }
  for (const { id, fireAt, title, body, strikeId } of kept) {
    const isDue = fireAt <= now
    if (!pending.includes(id) || (rearm && !isDue))
      await scheduler.schedule(id, isDue ? null : fireAt, title, body, strikeId)
  }
}

export const showNow = (
  scheduler: NotificationScheduler,
  { id, title, body, strikeId }: Message,
): Promise<void> => scheduler.schedule(id, null, title, body, strikeId)
