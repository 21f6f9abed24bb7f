import { unique, without } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import type { Place } from '@/lib/travel/model'
import { notFollowed, pickIdsOf } from '@/lib/travel/picks'
import { withTown, withoutRegion, withoutTown } from '@/lib/travel/towns'
import { withWholeTypes } from '@/lib/travel/wholeTypes'
import { preferencesSchema, type Preferences } from './preferencesSchema'
import { createUserStore } from './userStore'

export type { Preferences }

export const preferencesStore = createUserStore('preferences', preferencesSchema)

/** After a failed read, a change is made again on what was stored. So each says what the user wants, and none toggles. */
export const changePreferences = (changesTo: (saved: Preferences) => Partial<Preferences>): Promise<void> =>
  preferencesStore.update((before) => {
    const after = { ...before, ...changesTo(before) }
    const mutedCompanies = notFollowed(after.mutedCompanies, without(pickIdsOf(after), pickIdsOf(before)))
    return withWholeTypes({ ...after, mutedCompanies }, before)
  })

export const setPreferences = (changes: Partial<Preferences>): Promise<void> =>
  changePreferences(() => changes)

/** From here on, a new install's whole types follow its towns and picks. People who upgrade keep theirs. */
export const beginFirstRun = (): Promise<void> =>
  changePreferences(({ onboarded, occasionalSetBy }) =>
    onboarded || occasionalSetBy ? {} : { occasionalSetBy: 'preset' },
  )

export const addTown = (town: Place): Promise<void> => changePreferences((saved) => withTown(saved, town))

export const removeTown = (town: Place): Promise<void> =>
  changePreferences((saved) => withoutTown(saved, town))

const listed = <Item>(items: Item[], item: Item, isListed: boolean) =>
  isListed ? unique([...items, item]) : without(items, [item])

export const FOLLOW_LISTS = { line: 'followedLineIds', operator: 'followedOperatorIds' } as const

type List =
  'regionCodes' | 'sectors' | 'followedLineIds' | 'followedOperatorIds' | 'mutedCompanies' | 'dismissed'

export const setListed = <Key extends List>(
  key: Key,
  item: Preferences[Key][number],
  isListed: boolean,
): Promise<void> =>
  changePreferences((saved) =>
    key === 'regionCodes' && !isListed
      ? withoutRegion(saved, item)
      : { [key]: listed<string>(saved[key], item, isListed) },
  )

export const setWholeType = (mode: Mode, isRide: boolean): Promise<void> =>
  changePreferences(({ occasionalSectors, switchedSectors }) => ({
    occasionalSectors: listed(occasionalSectors, mode, !isRide),
    switchedSectors: listed(switchedSectors, mode, true),
  }))
