import * as z from 'zod'
import { clockTimeSchema } from '@/lib/strikes/model'
import { travelSchema } from '@/lib/travel/model'

export const preferencesSchema = travelSchema.extend({
  /** Who set `occasionalSectors`. Nobody has, for people who upgraded. */
  occasionalSetBy: z.enum(['preset', 'user']).optional(),
  eveningTime: clockTimeSchema.default('20:00'),
  morningTime: clockTimeSchema.default('07:00'),
  defaultRemindersOn: z.boolean().default(true),
  /** One message when a strike of the user's is first announced. */
  earlyNoticeOn: z.boolean().default(false),
  /** Invitations on Today that the user has closed. */
  dismissed: z.array(z.string()).default([]),
  language: z.string().default('system'),
  onboarded: z.boolean().default(false),
})
export type Preferences = z.infer<typeof preferencesSchema>
