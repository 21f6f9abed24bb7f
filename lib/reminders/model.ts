import * as z from 'zod'
import { strikeSchema } from '@/lib/strikes/model'

export const MINUTES_BEFORE_START = [15, 30, 60, 120]

/** iOS keeps only 64 pending notifications for an app. */
export const MAX_PENDING = 60

export const SLOTS = ['evening', 'morning'] as const
export type Slot = (typeof SLOTS)[number]

/** Finds a stoppage again. Its key outlasts a notice being reissued, and its notices outlast an edit of the key. */
const anchorSchema = z.object({ key: z.string(), noticeIds: z.array(z.string()) })
export type Anchor = z.infer<typeof anchorSchema>

const settingSchema = z.discriminatedUnion('kind', [
  /** Muting a company overrules an "on", unless that came after. */
  z.object({ kind: z.literal('defaults'), on: z.boolean(), afterMute: z.boolean().optional() }),
  /** `strikeDay` is the strike's when it was last planned, so that the cross can move with it. */
  z.object({ kind: z.literal('removed'), slot: z.enum(SLOTS), day: z.int(), strikeDay: z.int().optional() }),
  /** `start` is the one that it was set for. */
  z.object({ kind: z.literal('beforeStart'), minutes: z.int(), start: z.number().nullish() }),
  /** `day` and `start` are the strike's when it was last planned, so that it can move by as much as they do. */
  z.object({ kind: z.literal('custom'), fireAt: z.number(), day: z.int(), start: z.number().nullable() }),
])
/** One thing that the user has set on a stoppage. */
export type Setting = z.infer<typeof settingSchema>

const choiceSchema = anchorSchema.extend({ setting: settingSchema })
export type Choice = z.infer<typeof choiceSchema>

/** The specification's record. The planner writes these, and reads only which have rung. */
const reminderSchema = z.object({
  id: z.string(),
  strikeId: z.string(),
  kind: z.enum([...SLOTS, 'custom', 'beforeStart']),
  fireAt: z.iso.datetime(),
  offsetMinutes: z.int().nullable(),
  notificationId: z.string().nullable(),
  enabled: z.boolean(),
  /** The name that it rings under, which is the same in every zone. */
  name: z.string(),
})
export type Reminder = z.infer<typeof reminderSchema>

/** When one service may be stopped on one day. */
const risksSchema = z.object({
  service: z.string(),
  spans: z.array(z.object({ start: z.number(), end: z.number(), isKnown: z.boolean() })),
})
export type Risks = z.infer<typeof risksSchema>

const standingSchema = z.object({
  /** `picked` is not the user's own, but has their reminders. `spared` was theirs until an edit. */
  level: z.enum(['yours', 'picked', 'spared', 'calledOff', 'unlisted']),
  risks: z.array(risksSchema),
  end: z.number(),
})
export type Standing = z.infer<typeof standingSchema>

/** News that waits for the morning. Its other fields say what the user knew before it. */
const heldSchema = z.object({ fireAt: z.number() })

const knownStoppageSchema = anchorSchema.extend({
  standing: standingSchema,
  held: heldSchema.extend({ knew: standingSchema.nullable() }).nullable(),
  /** Whether the user has heard of it. An announcement that an upgrade kept back is `owed`. */
  told: z.enum(['yes', 'no', 'owed']).optional(),
  /** When the calendar last changed one of its notices. 0 while it has none. */
  editedAt: z.number().optional(),
  /** One with no notice can leave the list, and is then named from these. */
  records: z.array(strikeSchema).optional().catch(undefined),
})
export type KnownStoppage = z.infer<typeof knownStoppageSchema>

const outcomeSchema = z.object({
  verdict: z.enum(['atRisk', 'mayStop', 'guaranteed', 'delays', 'clear']),
  arriveBy: z.number().nullable(),
})
export type Outcome = z.infer<typeof outcomeSchema>

const knownTripSchema = z.object({
  /** A hash of the whole trip, so that an edited one is a new one. */
  trip: z.string(),
  outcome: outcomeSchema,
  noticeIds: z.array(z.string()),
  held: heldSchema.extend({ knew: outcomeSchema }).nullable(),
  /** An upgrade kept back the news of its outcome. */
  isOwed: z.boolean().optional(),
})
export type KnownTrip = z.infer<typeof knownTripSchema>

const messageSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  strikeId: z.string().optional(),
  tripId: z.string().optional(),
})
export type Message = z.infer<typeof messageSchema>

export const savedRemindersSchema = z.object({
  /** What the user has set, oldest first. The planner works out everything else. */
  choices: z.array(choiceSchema).default([]),
  reminders: z.array(reminderSchema).default([]),
  /** How the watched stoppages and the trips stood at the last plan. News is the difference. */
  stoppages: z.array(knownStoppageSchema).default([]),
  trips: z.array(knownTripSchema).default([]),
  /** A hash of the settings behind `stoppages`, since the user's own changes are no news. */
  basis: z.string().nullable().default(null),
  /** The files and readers behind `stoppages` and `trips`, since what an upgrade finds is not newly announced. */
  sources: z.string().optional(),
  /** Counts news, so that the same change coming twice has two ids. */
  newsSent: z.int().default(0),
  /** News that is saved before it is shown, so that a kill in between cannot lose it. */
  outbox: z.array(messageSchema).default([]),
})
export type SavedReminders = z.infer<typeof savedRemindersSchema>
