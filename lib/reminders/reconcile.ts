import { replaceEqualDeep } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'
import { deviceZone, now } from '@/lib/clock'
import { currentWording } from '@/lib/i18n'
import { serial } from '@/lib/serial'
import { preferencesStore } from '@/lib/storage/preferences'
import { reflectsStorage } from '@/lib/storage/userStore'
import { currentFeed } from '@/lib/sync/feedCache'
import { matchPending, showNow } from './applyPlan'
import type { Permission } from './localScheduler'
import { planReminders } from './plan'
import { scheduler } from './scheduler'
import { remindersStore } from './store'

export const deliveryStore = createStore<{ permission: Permission | null; failed: boolean }>(() => ({
  permission: null,
  failed: false,
}))

async function reconcile(): Promise<void> {
  const permission = await scheduler.getPermission()
  deliveryStore.setState({ permission })
  const strikes = currentFeed()?.snapshot?.strikes
  const preferences = preferencesStore.getState()
  const reminders = remindersStore.getState()
  // Planning from data that failed to load would cancel reminders that the user still wants.
  if (!strikes || !reflectsStorage(preferences) || !reflectsStorage(reminders)) return

  const plan = planReminders({
    strikes,
    preferences: preferences.value,
    saved: reminders.value,
    permitted: permission === 'granted',
    now: now(),
    zone: deviceZone,
    wording: currentWording(),
  })
  const saved = replaceEqualDeep(reminders.value, plan.saved)
  if (saved !== reminders.value) await remindersStore.update(() => saved)
  // News goes first, so that one reminder that fails to schedule cannot hold it back.
  for (const message of saved.outbox) {
    await showNow(scheduler, message)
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
    () => deliveryStore.setState({ failed: true }),
  ),
)
