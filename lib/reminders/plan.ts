// From strikes, preferences, saved reminders and the time to the notifications that should exist.
import type { DeviceZone } from '@/lib/clock'
import { groupBy } from '@/lib/lists'
import type { Preferences } from '@/lib/storage/preferences'
import type { Strike } from '@/lib/strikes/model'
import { stoppageKey } from '@/lib/travel/stoppages'
import { HOUR, MINUTE, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import { lateMessage, reminderMessage, revocationMessage } from '@/lib/wording/notifications'
import type { Wording } from '@/lib/wording/wording'
import type { PlannedNotification } from './applyPlan'
import { isDefault, reminderName, type Reminder, type SavedReminders } from './model'
import { lateStrikes, revocations, seenAs } from './news'
import { defaultReminders, hasDefaultReminders, rescheduled } from './times'

/** iOS keeps only 64 pending notifications for an app. */
export const MAX_PENDING = 60
/** Android may hold an inexact alarm back. Until then, it must not be cancelled as past. */
const DELIVERY_GRACE = 2 * HOUR
/** What the user set for strikes that have left the feed is kept, since a wrong clock can hide them for a while. */
const MAX_ORPHANS = 100

export type PlanInput = {
  strikes: readonly Strike[]
  preferences: Preferences
  saved: SavedReminders
  permitted: boolean
  now: Instant
  zone: DeviceZone
  wording: Wording
}

export type Plan = {
  saved: SavedReminders
  /** Nearest first. Those already due count only while the system still holds one for their time. */
  notifications: PlannedNotification[]
}

function withRecentOrphans<Item extends { strikeId: string }>(
  items: Item[],
  byId: Map<string, Strike>,
): Item[] {
  const orphans = items.filter((item) => !byId.has(item.strikeId))
  const dropped = new Set(orphans.slice(0, -MAX_ORPHANS))
  return items.filter((item) => !dropped.has(item))
}

function wantedReminders(
  { saved, preferences, zone, now }: PlanInput,
  withDefaults: Strike[],
  byId: Map<string, Strike>,
): Reminder[] {
  const chosen = saved.reminders.flatMap((reminder) => {
    const strike = byId.get(reminder.strikeId)
    if (isDefault(reminder) || strike?.status === 'revoked') return []
    return strike ? rescheduled(reminder, strike, zone, now) : reminder
  })
  const nameOf = (strike: Strike | undefined, { kind, strikeDay }: Pick<Reminder, 'kind' | 'strikeDay'>) =>
    strike && `${stoppageKey(strike)}|${kind}|${strikeDay}`
  // Removing a default reminder removes it from every notice of its stoppage.
  const removed = new Set(saved.removed.map((one) => nameOf(byId.get(one.strikeId), one)))
  const defaults = withDefaults.flatMap((strike) =>
    defaultReminders(strike, preferences, zone, romeDay(now)).filter(
      (one) => !removed.has(nameOf(strike, one)),
    ),
  )
  return [...withRecentOrphans(chosen, byId), ...defaults]
}

export function planReminders(input: PlanInput): Plan {
  const { strikes, preferences, saved, permitted, now, zone, wording } = input
  const byId = new Map(strikes.map((strike) => [strike.id, strike]))
  const withDefaults = strikes.filter(
    (strike) =>
      strike.status === 'scheduled' && hasDefaultReminders(strike, strikes, preferences, saved.choices),
  )
  const reminders = wantedReminders(input, withDefaults, byId).map((reminder): Reminder => ({
    ...reminder,
    enabled: permitted,
    notificationId: null,
  }))

  const live = reminders.flatMap((reminder) => {
    const strike = byId.get(reminder.strikeId)
    const fireAt = Date.parse(reminder.fireAt)
    const fires =
      permitted &&
      strike?.status === 'scheduled' &&
      fireAt > now - DELIVERY_GRACE &&
      fireAt < Date.parse(strike.endAt)
    return fires ? { reminder, strike, fireAt } : []
  })
  const minutes = groupBy(
    live.sort((a, b) => a.fireAt - b.fireAt),
    ({ fireAt }) => Math.floor(fireAt / MINUTE),
  )
  const dueCount = minutes.filter(([{ fireAt }]) => fireAt <= now).length
  const notifications = minutes.slice(0, dueCount + MAX_PENDING).map((group) => {
    const { fireAt } = group[0]
    const message = reminderMessage(wording, group, preferences, fireAt, zone.dayAt(fireAt))
    for (const { reminder } of group) reminder.notificationId = message.id
    const followsClock = group.some(({ reminder }) => isDefault(reminder))
    const name = followsClock ? `${zone.dayAt(fireAt)}:${zone.minutesAt(fireAt)}` : reminderName(fireAt)
    return { ...message, name, fireAt, usefulUntil: fireAt + DELIVERY_GRACE }
  })

  const called = revocations(strikes, saved.reminders, preferences, now)
  const late = lateStrikes(withDefaults, reminders, saved.seen, preferences, now)
  const news = [
    ...(called.revoked.length > 0 ? [revocationMessage(wording, called, preferences, now)] : []),
    ...(late.length > 0 ? [lateMessage(wording, late, preferences, now)] : []),
  ]
  return {
    notifications,
    saved: {
      reminders,
      choices: withRecentOrphans(saved.choices, byId),
      removed: withRecentOrphans(saved.removed, byId),
      seen: strikes.filter(({ status }) => status === 'scheduled').map(seenAs),
      outbox: permitted ? [...saved.outbox, ...news] : [],
    },
  }
}
