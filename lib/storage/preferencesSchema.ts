import * as z from 'zod'
import { clockTimeSchema } from '@/lib/strikes/model'
import { habitsSchema } from '@/lib/travel/wholeTypes'

export const preferencesSchema = habitsSchema.extend({
  eveningTime: clockTimeSchema.default('20:00'),
  morningTime: clockTimeSchema.default('07:00'),
  defaultRemindersOn: z.boolean().default(true),
  /** One message when a strike of the user's is first announced. */
  earlyNoticeOn: z.boolean().default(false),
  /** Invitations on Today that the user has closed. */
  dismissed: z.array(z.string()).default([]),
  language: z.string().default('system'),
})
export type Preferences = z.infer<typeof preferencesSchema>
