import { useStore } from 'zustand'
import { preferencesStore, type Preferences } from '@/lib/storage/preferences'

export const usePreferences = (): Preferences => useStore(preferencesStore, (state) => state.value)

export const usePreference = <Key extends keyof Preferences>(key: Key): Preferences[Key] =>
  useStore(preferencesStore, (state) => state.value[key])
