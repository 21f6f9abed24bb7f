import { toggled } from '@/lib/lists'
import type { Place } from '@/lib/travel/model'
import { presetOccasional } from '@/lib/travel/presets'
import { withRegionToggled, withTown, withoutTown } from '@/lib/travel/towns'
import { preferencesSchema, type Preferences } from './preferencesSchema'
import { createUserStore } from './userStore'

export type { Preferences }

export const preferencesStore = createUserStore('preferences', preferencesSchema)

/** Every change goes through here, so that a preset follows the towns and types until the user sets it. */
const change = (changesTo: (preferences: Preferences) => Partial<Preferences>): Promise<void> =>
  preferencesStore.update((preferences) => {
    const changes = changesTo(preferences)
    const next = { ...preferences, ...changes }
    if (changes.occasionalSectors) return { ...next, occasionalSetBy: 'user' }
    return next.occasionalSetBy === 'preset' ? { ...next, occasionalSectors: presetOccasional(next) } : next
  })

export const setPreferences = (changes: Partial<Preferences>): Promise<void> => change(() => changes)

/** Gives a new install its "only for trips". People who upgrade have had their first run, and get none. */
export const beginFirstRun = (): Promise<void> =>
  change(({ onboarded, occasionalSetBy }) =>
    onboarded || occasionalSetBy ? {} : { occasionalSetBy: 'preset' },
  )

export const addTown = (town: Place): Promise<void> => change((preferences) => withTown(preferences, town))

export const removeTown = (town: Place): Promise<void> =>
  change((preferences) => withoutTown(preferences, town))

type List =
  | 'regionCodes'
  | 'sectors'
  | 'occasionalSectors'
  | 'followedLineIds'
  | 'followedOperatorIds'
  | 'mutedCompanies'
  | 'dismissed'

export const toggleFilter = <Key extends List>(key: Key, item: Preferences[Key][number]): Promise<void> =>
  change((preferences) =>
    key === 'regionCodes'
      ? withRegionToggled(preferences, item)
      : { [key]: toggled<string>(preferences[key], item) },
  )
