import * as z from 'zod'
import { toggled } from '@/lib/lists'
import { MODES, clockTimeSchema, modeSchema, type Filters } from '@/lib/strikes/model'
import { createUserStore } from './userStore'

const preferencesSchema = z.object({
  regionCodes: z.array(z.string()).default([]),
  sectors: z.array(modeSchema).default([...MODES]),
  followedLineIds: z.array(z.string()).default([]),
  eveningTime: clockTimeSchema.default('20:00'),
  morningTime: clockTimeSchema.default('07:00'),
  defaultRemindersOn: z.boolean().default(true),
  language: z.string().default('system'),
  onboarded: z.boolean().default(false),
})
export type Preferences = z.infer<typeof preferencesSchema>

export const preferencesStore = createUserStore('preferences', preferencesSchema)

export const setPreferences = (changes: Partial<Preferences>): Promise<void> =>
  preferencesStore.update((preferences) => ({ ...preferences, ...changes }))

export const toggleFilter = <Key extends keyof Filters>(
  key: Key,
  item: Filters[Key][number],
): Promise<void> =>
  preferencesStore.update((preferences) => ({
    ...preferences,
    [key]: toggled<string>(preferences[key], item),
  }))
