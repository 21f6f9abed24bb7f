import { replaceEqualDeep } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'
import { currentZone, now } from '@/lib/clock'
import { serial } from '@/lib/serial'
import { logFault } from '@/lib/storage/faultLog'
import { currentWording } from '@/lib/storage/language'
import { preferencesStore } from '@/lib/storage/preferences'
import { reflectsStorage } from '@/lib/storage/userStore'
import { currentFeed } from '@/lib/sync/feedCache'
import { inSlices } from '@/lib/sync/inSlices'
import { matchPending, showNow } from './applyPlan'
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

async function reconcile(): Promise<void> {
  const permission = await scheduler.getPermission()
  deliveryStore.setState({ permission })
  const strikes = currentFeed()?.snapshot?.strikes
  const preferences = preferencesStore.getState()
  const reminders = remindersStore.getState()
  // Planning from data that failed to load would cancel reminders that the user still wants.
  if (!strikes || !reflectsStorage(preferences) || !reflectsStorage(reminders)) return

  const plan = await inSlices(
    planInSteps({
      strikes,
      preferences: preferences.value,
      saved: reminders.value,
      permitted: permission === 'granted',
      now: now(),
      zone: currentZone(),
      wording: currentWording(),
    }),
  )
  // Something was changed during a pause. Saving this plan could undo it.
  if (
    remindersStore.getState().value !== reminders.value ||
    preferencesStore.getState().value !== preferences.value ||
    currentFeed()?.snapshot?.strikes !== strikes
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
  await matchPending(scheduler, plan.notifications, now())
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
