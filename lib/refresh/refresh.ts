// What the screens and the background task both do.
import { focusManager } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'
import { tick } from '@/lib/clock'
import { reconcileReminders } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'
import { remindersStore } from '@/lib/reminders/store'
import { applyLanguage } from '@/lib/storage/language'
import { preferencesStore } from '@/lib/storage/preferences'
import { currentStrikes, feedCacheStore, heedOutdatedMarks, loadFeed } from '@/lib/sync/feedCache'
import type { SavedFeed, SyncFault } from '@/lib/sync/feedFormat'
import { isFeedStale, syncFeed, watchFeed } from '@/lib/sync/syncFeed'
import { updateWidget } from '@/lib/widget/host'

/** The failed refresh that the toast has yet to show. */
export const refreshFailureStore = createStore<SyncFault | null>(() => null)

/** On a full disk, the mark of an outdated feed is left with the system, as a pending notification. */
async function loadCheckedFeed(): Promise<void> {
  const [, pending] = await Promise.all([loadFeed(), scheduler.listPending().catch(() => [])])
  heedOutdatedMarks(pending)
}

export async function loadSavedState(): Promise<void> {
  await Promise.all([preferencesStore.load(), remindersStore.load(), loadCheckedFeed()])
}

/** What the first screen needs. Reminders follow. */
export async function loadForScreens(): Promise<void> {
  await Promise.all([preferencesStore.load().then(applyLanguage), loadCheckedFeed()])
}

/** Updates what the user sees without opening the app. */
export const updateRemindersAndWidget = (): Promise<void> => reconcileReminders().then(updateWidget)

/** Runs whether or not the download worked. */
async function afterSync({ snapshot, sync }: SavedFeed): Promise<void> {
  tick()
  refreshFailureStore.setState(snapshot ? sync.lastError : null, true)
  // A sync that fails at once can end before they have been read.
  await loadSavedState()
  const strikes = currentStrikes()
  await updateRemindersAndWidget()
  // The register may come after the calendar.
  await feedCacheStore.getState().lastSync?.ended
  if (currentStrikes() !== strikes) await updateRemindersAndWidget()
}

/** Always asks the server. Resolves to whether the calendar's download worked. */
export async function refresh(): Promise<boolean> {
  await loadSavedState()
  const feed = await syncFeed()
  await afterSync(feed)
  return feed.sync.lastError === null
}

/** A stale feed is about to sync, and its reminders wait for that: one may be for a strike just revoked. */
function onOpened(): void {
  const willSync = isFeedStale()
  void loadSavedState().then(() => (willSync ? undefined : updateRemindersAndWidget()))
}

/** Keeps strikes and reminders current while the app is open. Returns its stop. */
export function keepRefreshed(): () => void {
  onOpened()
  const stops = [focusManager.subscribe((isFocused) => isFocused && onOpened()), watchFeed(afterSync)]
  return () => stops.forEach((stop) => stop())
}
