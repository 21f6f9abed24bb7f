import { focusManager } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { screenClock, startTicking, tick } from '@/lib/clock'
import { applyLanguage } from '@/lib/storage/language'
import { loadFonts } from '@/lib/platform/fonts'
import { reconcileReminders } from '@/lib/reminders/reconcile'
import { remindersStore } from '@/lib/reminders/store'
import { preferencesStore } from '@/lib/storage/preferences'
import { backgroundSync } from '@/lib/refresh/backgroundSync'
import { reportFocusAndNetwork } from '@/lib/sync/connection'
import { keepRefreshed, loadForScreens, updateRemindersAndWidget } from '@/lib/refresh/refresh'

function onReturn() {
  tick()
  void applyLanguage()
}

/** While the app stays open, reminders are refilled as they fire. */
function onTick(now: number, before: number) {
  const hasFired = remindersStore
    .getState()
    .value.reminders.some(({ fireAt }) => Date.parse(fireAt) > before && Date.parse(fireAt) <= now)
  if (hasFired) void reconcileReminders()
}

function keepCurrent(): () => void {
  const stops = [
    focusManager.subscribe(onReturn),
    startTicking(),
    screenClock.subscribe(onTick),
    reportFocusAndNetwork(),
    keepRefreshed(),
    preferencesStore.subscribe((state, before) => {
      if (state.value === before.value) return
      void applyLanguage().then(updateRemindersAndWidget)
    }),
  ]
  // Expo Go and restricted devices have no background tasks. The app still syncs when it is opened.
  backgroundSync.register().catch(() => {})
  return () => stops.forEach((stop) => stop())
}

/** Loads what is saved, then keeps data, language and reminders current. True once screens can be shown. */
export function useAppLifecycle(): boolean {
  const [isLoaded, setLoaded] = useState(false)
  useEffect(() => {
    loadFonts()
    void loadForScreens().then(() => {
      tick()
      setLoaded(true)
    })
  }, [])
  useEffect(() => (isLoaded ? keepCurrent() : undefined), [isLoaded])
  return isLoaded
}
