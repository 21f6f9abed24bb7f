import * as z from 'zod'

export const MINUTES_BEFORE_START = [15, 30, 60, 120]

const reminderSchema = z.object({
  id: z.string(),
  strikeId: z.string(),
  kind: z.enum(['evening', 'morning', 'custom', 'beforeStart']),
  fireAt: z.iso.datetime(),
  offsetMinutes: z.int().nullable(),
  notificationId: z.string().nullable(),
  enabled: z.boolean(),
  /** The Italian day of the strike that it is for. A custom reminder moves when that does. */
  strikeDay: z.int(),
})
export type Reminder = z.infer<typeof reminderSchema>

const messageSchema = z.object({ id: z.string(), title: z.string(), body: z.string(), strikeId: z.string() })
export type Message = z.infer<typeof messageSchema>

export const savedRemindersSchema = z.object({
  /** Every reminder of a current strike, fired ones included: they show that the user was told of it. */
  reminders: z.array(reminderSchema).default([]),
  /** Strikes whose default reminders the user has switched on or off. */
  choices: z.array(z.object({ strikeId: z.string(), on: z.boolean() })).default([]),
  /** Single default reminders that the user has removed. */
  removed: z
    .array(z.object({ strikeId: z.string(), kind: reminderSchema.shape.kind, strikeDay: z.int() }))
    .default([]),
  /** The scheduled strikes of the last plan, and how far each reached. Null before the first plan. */
  seen: z
    .array(z.object({ id: z.string(), start: z.number(), end: z.number(), modes: z.number() }))
    .nullable()
    .default(null),
  /** News that is saved before it is shown, so that a kill in between cannot lose it. */
  outbox: z.array(messageSchema).default([]),
})
export type SavedReminders = z.infer<typeof savedRemindersSchema>

export const isDefault = ({ kind }: Reminder): boolean => kind === 'evening' || kind === 'morning'

/** What the id of a reminder's notification starts with, before the hash of its text. */
export const reminderName = (fireAt: number): string => `reminder:${fireAt}`
