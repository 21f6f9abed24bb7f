import { Redirect } from 'expo-router'
import { useStore } from 'zustand'
import { AppTabs } from '@/components/shell/AppTabs'
import { preferencesStore } from '@/lib/storage/preferences'

export default function TabsLayout() {
  // Preferences that failed to load do not make a first run: Today says what happened.
  const isFirstRun = useStore(
    preferencesStore,
    ({ value, problem }) => !value.onboarded && problem !== 'unreadable' && problem !== 'newer',
  )
  return isFirstRun ? <Redirect href="/onboarding" /> : <AppTabs />
}
