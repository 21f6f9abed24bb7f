import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { screenClock, startTicking, tick } from '@/lib/clock'
import { applyLanguage } from '@/lib/i18n'
import { loadFonts } from '@/lib/platform/fonts'
import { reconcileReminders } from '@/lib/reminders/reconcile'
import { remindersStore } from '@/lib/reminders/store'
import { preferencesStore } from '@/lib/storage/preferences'
import { backgroundSync } from '@/lib/refresh/backgroundSync'
import { watchConnection } from '@/lib/sync/connection'
import { currentFeed } from '@/lib/sync/feedCache'
import { loadSavedState, refreshIfDue } from '@/lib/refresh/refresh'
import { HOUR } from '@/lib/time/days'

function onReturn() {
  tick()
  applyLanguage()
  void refreshIfDue()
}

/** While the app stays open, data is refreshed hourly, and reminders are refilled as they fire. */
function onTick(now: number, before: number) {
  const lastAttemptAt = currentFeed()?.sync.lastAttemptAt
  const isHourOld = lastAttemptAt !== undefined && now - Date.parse(lastAttemptAt) > HOUR
  const hasFired = remindersStore
    .getState()
    .value.reminders.some(({ fireAt }) => Date.parse(fireAt) > before && Date.parse(fireAt) <= now)
  if (isHourOld && AppState.currentState === 'active') void refreshIfDue()
  else if (hasFired) void reconcileReminders()
}

function keepCurrent(): () => void {
  const appState = AppState.addEventListener('change', (state) => state === 'active' && onReturn())
  const stops = [
    () => appState.remove(),
    startTicking(),
    screenClock.subscribe(onTick),
    watchConnection(onReturn),
    preferencesStore.subscribe((state, before) => {
      if (state.value === before.value) return
      applyLanguage()
      void reconcileReminders()
    }),
  ]
  void refreshIfDue()
  // Expo Go and restricted devices have no background tasks. The app still syncs when it is opened.
  backgroundSync.register().catch(() => {})
  return () => stops.forEach((stop) => stop())
}

/** Loads what is saved, then keeps data, language and reminders current. True once screens can be shown. */
export function useAppLifecycle(): boolean {
  const [isLoaded, setLoaded] = useState(false)
  useEffect(() => {
    loadFonts()
    void loadSavedState().then(() => {
      tick()
      applyLanguage()
      setLoaded(true)
    })
  }, [])
  useEffect(() => (isLoaded ? keepCurrent() : undefined), [isLoaded])
  return isLoaded
}
