// The ministry's register as it is saved. Opening it needs none of the reader.
import * as z from 'zod'
import { modeSchema, strikeSchema, type Strike } from '@/lib/strikes/model'
import { fallsOn, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'

/** While it runs, the register gains a record at least this often. */
const CURRENT_FOR_DAYS = 7

const recordStrikeSchema = strikeSchema.extend({
  /** When the ministry got it, as published. Most edits leave that alone. */
  receivedAt: z.string(),
  /** It is for all workers, and so speaks for the calendar's general notices. */
  isGeneral: z.boolean(),
  excludedModes: z.array(modeSchema),
})

/** A record, read as a strike. */
export type RecordStrike = z.infer<typeof recordStrikeSchema>

export const registerSchema = z.object({
  strikes: z.array(recordStrikeSchema),
  /** The latest day of receipt that was not in the future when the file was read. */
  lastReceivedOn: z.number().nullable(),
  /** The days of invalid records that may be passenger strikes. */
  unreadDays: z.array(z.object({ first: z.number(), last: z.number() })),
})
export type Register = z.infer<typeof registerSchema>

/** An invalid record on its days may be the one that would have kept it, or kept it wide. */
export const isOnUnreadDay = ({ unreadDays }: Pick<Register, 'unreadDays'>, strike: Strike): boolean =>
  unreadDays.some(({ first, last }) => fallsOn(strike, first, last))

/** It has stopped for months before, and then says nothing of what has changed since. */
export const isCurrent = ({ lastReceivedOn }: Register, now: Instant): boolean =>
  lastReceivedOn !== null && romeDay(now) - lastReceivedOn <= CURRENT_FOR_DAYS
