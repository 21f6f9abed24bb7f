import { Redirect } from 'expo-router'
import { useStore } from 'zustand'
import { AppTabs } from '@/components/shell/AppTabs'
import { preferencesStore } from '@/lib/storage/preferences'
import { reflectsStorage } from '@/lib/storage/userStore'

export default function TabsLayout() {
  // Preferences that failed to load do not make a first run: Today says what happened.
  const isFirstRun = useStore(preferencesStore, (state) => reflectsStorage(state) && !state.value.onboarded)
  return isFirstRun ? <Redirect href="/onboarding" /> : <AppTabs />
}
