import { replaceEqualDeep } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'
import { DAYS_PUBLISHED_AHEAD } from '@/lib/answers/doubt'
import { currentZone, now } from '@/lib/clock'
import { serial } from '@/lib/serial'
import { logFault } from '@/lib/storage/faultLog'
import { currentWording } from '@/lib/storage/language'
import { preferencesStore } from '@/lib/storage/preferences'
import { reflectsStorage } from '@/lib/storage/userStore'
import { currentFeed, currentStrikes, feedCacheStore, strikesToPlan } from '@/lib/sync/feedCache'
import { inSlices } from '@/lib/sync/inSlices'
import { DAY } from '@/lib/time/days'
import { matchPending, showNow, type PlannedNotification } from './applyPlan'
import type { Permission } from './localScheduler'
import type { Message, Reminder } from './model'
import { planInSteps } from './plan'
import { scheduler } from './scheduler'
import { remindersStore } from './store'

export const deliveryStore = createStore<{ permission: Permission | null; failed: boolean }>(() => ({
  permission: null,
  failed: false,
}))

/**
 * Whether an earlier run has shown some news, but could not save that it had. The system is the only witness: it
 * still shows the message, or has already lost the reminders that the news cancelled.
 */
async function wasShown({ id }: Message, cancelled: Reminder[]): Promise<boolean> {
  if ((await scheduler.listShown()).includes(id)) return true
  if (remindersStore.getState().problem !== 'unsaved' || cancelled.length === 0) return false
  const pending = await scheduler.listPending()
  return !cancelled.some(({ notificationId }) => pending.includes(notificationId!))
}

/** Tells a later run what a full disk cannot. It rings only if nothing is saved until the old strikes have run out. */
function outdatedMarks(): PlannedNotification[] {
  const id = feedCacheStore.getState().unwrittenMark
  if (!id) return []
  const { t } = currentWording()
  const fireAt = now() + DAYS_PUBLISHED_AHEAD * DAY
  return [{ id, name: id, title: t('app.name'), body: t('storage.unsaved'), fireAt, usefulUntil: fireAt }]
}

async function reconcile(): Promise<void> {
  const permission = await scheduler.getPermission()
  deliveryStore.setState({ permission })
  const strikes = await strikesToPlan()
  const preferences = preferencesStore.getState()
  const reminders = remindersStore.getState()
  // Planning from data that failed to load would cancel reminders that the user still wants.
  if (!strikes || !reflectsStorage(preferences) || !reflectsStorage(reminders)) return
  const { snapshot, register, sync } = currentFeed()
  if (sync.outdated) throw new Error('the saved strikes could undo what newer ones planned')

  const plan = await inSlices(
    planInSteps({
      strikes,
      preferences: preferences.value,
      saved: reminders.value,
      permitted: permission === 'granted',
      now: now(),
      sources: [snapshot, register].map((file) => file?.readerVersion).join(),
      zone: currentZone(),
      wording: currentWording(),
    }),
  )
  // Something was changed during a pause. Saving this plan could undo it.
  if (
    remindersStore.getState().value !== reminders.value ||
    preferencesStore.getState().value !== preferences.value ||
    currentStrikes() !== strikes
  )
    return reconcile()
  const saved = replaceEqualDeep(reminders.value, plan.saved)
  if (saved !== reminders.value) await remindersStore.update(() => saved)
  const cancelled = reminders.value.reminders.filter(
    ({ notificationId, fireAt }) =>
      notificationId &&
      Date.parse(fireAt) > now() &&
      !plan.notifications.some(({ id }) => id === notificationId),
  )
  // News goes first, so that one reminder that fails to schedule cannot hold it back.
  for (const message of saved.outbox) {
    if (!(await wasShown(message, cancelled))) await showNow(scheduler, message)
    await remindersStore.update((value) => ({
      ...value,
      outbox: value.outbox.filter(({ id }) => id !== message.id),
    }))
  }
  await matchPending(scheduler, [...outdatedMarks(), ...plan.notifications], now())
}

/** Brings saved reminders and pending notifications up to date. Safe to call at any time, and twice at once. */
export const reconcileReminders = serial(() =>
  reconcile().then(
    () => deliveryStore.setState({ failed: false }),
    (error: unknown) => {
      deliveryStore.setState({ failed: true })
      return logFault('reminders', error)
    },
  ),
)
