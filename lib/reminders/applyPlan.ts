import { uniqueBy } from '@/lib/lists'
import { DAY, MINUTE, type Instant } from '@/lib/time/days'
import type { DeliveryLog, LogEntry } from './deliveryLog'
import type { Notification, NotificationScheduler } from './localScheduler'
import { MAX_PENDING } from './model'

export type PlannedNotification = Notification & {
  /** The same in every zone and with any text. A name rings once. The id changes with the time and the text. */
  name: string
  fireAt: Instant
  /** One that was set, but missed its time, is still shown before this. */
  usefulUntil: Instant
}

/** Longer than any change of zone can move a reminder. */
const REMEMBER_SHOWN = 3 * DAY

const send = (
  scheduler: NotificationScheduler,
  { id, title, body, strikeId, tripId }: Notification,
  fireAt: Instant | null,
) => scheduler.schedule(id, fireAt, title, body, { strikeId, tripId })

export const showNow = (scheduler: NotificationScheduler, notification: Notification): Promise<void> =>
  send(scheduler, notification, null)

/**
 * What Android deleted at boot. It leaves no record of that, so these are the ones that fell due between the
 * last check and a restart, and that the user is not known to have had.
 */
async function lostAtBoot(
  scheduler: NotificationScheduler,
  log: DeliveryLog,
  uptime: number | null,
  now: Instant,
): Promise<LogEntry[]> {
  if (uptime === null || uptime >= (log.uptime ?? Infinity)) return []
  const shown = await scheduler.listShown()
  return log.entries.filter(
    ({ id, fireAt }) => fireAt > log.checkedAt && fireAt <= now - uptime && !shown.includes(id),
  )
}

/** Makes the pending notifications match the wanted ones, which come nearest first, and shows those that were missed. */
export async function matchPending(
  scheduler: NotificationScheduler,
  wanted: readonly PlannedNotification[],
  now: Instant,
): Promise<void> {
  const log = await scheduler.readLog()
  const pending = new Set(await scheduler.listPending())
  const uptime = scheduler.uptime()
  const lost = await lostAtBoot(scheduler, log, uptime, now)
  const shown = log.entries.filter(
    (entry) => !pending.has(entry.id) && entry.fireAt < now + MINUTE && !lost.includes(entry),
  )
  const isAmong = (entries: LogEntry[], { name }: PlannedNotification) =>
    entries.some((entry) => entry.name === name)
  // Touching an alarm as it goes off could ring it twice, or not at all.
  const isGoingOff = ({ id, fireAt }: PlannedNotification) =>
    pending.has(id) && Math.abs(fireAt - now) < MINUTE

  const unshown = wanted.filter((one) => !isAmong(shown, one))
  const coming = unshown.filter((one) => one.fireAt > now || isGoingOff(one)).slice(0, MAX_PENDING)
  const missed = unshown.filter(
    (one) =>
      one.fireAt <= now &&
      now < one.usefulUntil &&
      !isGoingOff(one) &&
      (pending.has(one.id) || isAmong(log.entries, one)),
  )

  const entries = [
    ...shown.filter(({ fireAt }) => fireAt > now - REMEMBER_SHOWN),
    ...missed.map(({ name, id }) => ({ name, id, fireAt: now })),
    ...coming.map(({ name, id, fireAt }) => ({ name, id, fireAt })),
  ]
  const isLogged = await scheduler.writeLog({ checkedAt: now, uptime, entries })

  for (const id of pending) {
    if (!coming.some((one) => one.id === id)) await scheduler.cancel(id)
  }
  // Only the log stops a lost one from being shown at every run.
  const late = missed.filter(({ id }) => isLogged || pending.has(id))
  // They all speak of now, so two can say the same.
  for (const one of uniqueBy(late, ({ title, body }) => title + body)) await showNow(scheduler, one)
  for (const one of coming) {
    // Android lists alarms that a forced stop has cleared, and keeps inexact ones after exact ones are allowed.
    const needsSetting = !pending.has(one.id) || (uptime !== null && !isGoingOff(one))
    if (needsSetting) await send(scheduler, one, one.fireAt)
  }
}
