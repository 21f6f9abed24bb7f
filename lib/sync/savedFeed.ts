// The saved feed, and the pure steps from one version of it to the next.
import * as z from 'zod'
import { READER_VERSION, readFeed } from '@/lib/notices'
import { UPCOMING_DAYS } from '@/lib/strikes/calendar'
import { REVOKED_DAYS_SHOWN } from '@/lib/strikes/concern'
import { strikeSchema, type Strike } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'

const SYNC_FAULTS = [
  'network',
  'timeout',
  'server',
  'empty',
  'tooLarge',
  'notJson',
  'invalidRows',
  'invalidRecords',
] as const
export type SyncFault = (typeof SYNC_FAULTS)[number]

const snapshotSchema = z.object({
  readerVersion: z.number(),
  format: z.enum(['calendar', 'records']),
  strikes: z.array(strikeSchema),
  skipped: z.number(),
  /** The day on which the file was read. Only notices around it are kept. */
  readOn: z.number(),
  lastNoticeDay: z.number().nullable(),
  nextUnreadDay: z.number().nullable(),
  fingerprint: z.string(),
  /** When this device first saw the file as it is now. */
  changedAt: z.iso.datetime(),
})
export type Snapshot = z.infer<typeof snapshotSchema>

export const savedFeedSchema = z.object({
  snapshot: snapshotSchema.nullable(),
  sync: z.object({
    lastSuccessAt: z.iso.datetime().nullable(),
    lastAttemptAt: z.iso.datetime(),
    lastError: z.enum(SYNC_FAULTS).nullable(),
    etag: z.string().nullable(),
  }),
})
export type SavedFeed = z.infer<typeof savedFeedSchema>

// A strike can run a day past its row's last date, and trains can stop a day before its first.
const DAYS_KEPT_BEHIND = REVOKED_DAYS_SHOWN + 1
const DAYS_KEPT_AHEAD = UPCOMING_DAYS + 1

/** Whether reading the same file again, today and with this reader, would add nothing. */
export function isReusable(snapshot: Snapshot | null | undefined, now: Instant): snapshot is Snapshot {
  const today = romeDay(now)
  return (
    snapshot?.readerVersion === READER_VERSION &&
    today >= snapshot.readOn &&
    today + DAYS_KEPT_AHEAD < (snapshot.nextUnreadDay ?? Infinity)
  )
}

/** The calendar dates neither revocations nor edits, so the device notes when it first sees them. */
function noteHistory(strikes: Strike[], earlier: Strike[]): void {
  const before = new Map(earlier.map((strike) => [strike.id, strike]))
  for (const strike of strikes) {
    const old = before.get(strike.id)
    if (!old) continue
    if (strike.status === 'revoked')
      strike.revokedAt = old.status === 'revoked' ? old.revokedAt : strike.sourceUpdatedAt
    const isSame =
      old.status === strike.status && old.startAt === strike.startAt && old.noticeText === strike.noticeText
    if (isSame) strike.sourceUpdatedAt = old.sourceUpdatedAt
  }
}

/** Throws a FeedError for a file that is refused. */
export function readSnapshot(
  text: string,
  fingerprint: string,
  previous: Snapshot | null,
  now: Instant,
): Snapshot {
  const isSameFile = previous?.fingerprint === fingerprint
  if (isSameFile && isReusable(previous, now)) return previous
  const today = romeDay(now)
  const reading = readFeed(text, now, { from: today - DAYS_KEPT_BEHIND, to: today + DAYS_KEPT_AHEAD })
  if (previous && reading.format === 'calendar') noteHistory(reading.strikes, previous.strikes)
  const changedAt = Math.min(now, previous && isSameFile ? Date.parse(previous.changedAt) : now)
  return {
    ...reading,
    readerVersion: READER_VERSION,
    readOn: today,
    fingerprint,
    changedAt: new Date(changedAt).toISOString(),
  }
}
