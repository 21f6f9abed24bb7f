// What the screens and the background task both do.
import { createStore } from 'zustand/vanilla'
import { now, tick } from '@/lib/clock'
import { reconcileReminders } from '@/lib/reminders/reconcile'
import { remindersStore } from '@/lib/reminders/store'
import { preferencesStore } from '@/lib/storage/preferences'
import { currentFeed, loadFeed } from '@/lib/sync/feedCache'
import { isDue } from '@/lib/sync/freshness'
import type { SyncFault } from '@/lib/sync/savedFeed'
import { syncFeed } from '@/lib/sync/syncFeed'

/** The failed refresh that the toast has yet to show. */
export const refreshFailureStore = createStore<SyncFault | null>(() => null)

export async function loadSavedState(): Promise<void> {
  await Promise.all([preferencesStore.load(), remindersStore.load(), loadFeed()])
}

/** Syncs, then reconciles reminders whether or not the download worked. Resolves to whether it did. */
export async function refresh(): Promise<boolean> {
  await loadSavedState()
  try {
    const { snapshot, sync } = await syncFeed()
    tick()
    refreshFailureStore.setState(snapshot ? sync.lastError : null, true)
    return sync.lastError === null
  } finally {
    await reconcileReminders()
  }
}

/** At launch and on return to the app. */
export async function refreshIfDue(): Promise<void> {
  await loadSavedState()
  await (isDue(currentFeed(), now()) ? refresh() : reconcileReminders())
}
