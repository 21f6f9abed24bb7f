import { toggled } from '@/lib/lists'
import { preferencesSchema, type Preferences } from './preferencesSchema'
import { createUserStore } from './userStore'

export type { Preferences }

export const preferencesStore = createUserStore('preferences', preferencesSchema)

export const setPreferences = (changes: Partial<Preferences>): Promise<void> =>
  preferencesStore.update((preferences) => ({ ...preferences, ...changes }))

type List =
  | 'regionCodes'
  | 'sectors'
  | 'occasionalSectors'
  | 'followedLineIds'
  | 'followedOperatorIds'
  | 'mutedCompanies'
  | 'dismissed'

export const toggleFilter = <Key extends List>(key: Key, item: Preferences[Key][number]): Promise<void> =>
  preferencesStore.update((preferences) => ({
    ...preferences,
    [key]: toggled<string>(preferences[key], item),
  }))
