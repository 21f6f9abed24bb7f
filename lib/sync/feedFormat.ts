// The saved feed. Opening it needs none of the reader.
import * as z from 'zod'
import { operatorsWithIds } from '@/constants/operators'
import { READER_VERSION } from '@/lib/notices/version'
import type { Migration } from '@/lib/storage/records'
import { strikeSchema } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'

const faultSchema = z.enum([
  'network',
  'timeout',
  'server',
  'empty',
  'tooLarge',
  'notJson',
  'changedShape',
  'invalidRows',
  'invalidRecords',
  'unexpected',
])
export type SyncFault = z.infer<typeof faultSchema>

const snapshotSchema = z.object({
  readerVersion: z.number(),
  format: z.enum(['calendar', 'records']),
  strikes: z.array(strikeSchema),
  skipped: z.number(),
  /** The day on which the file was read. Notices that were long over by then are not kept. */
  readOn: z.number(),
  /** The latest days on which notices of any trade begin. */
  noticeDays: z.array(z.number()),
  unreadDays: z.array(z.object({ first: z.number(), last: z.number() })),
  /** The saved notices that the file lacks, and how long each is kept. */
  missing: z.array(z.object({ id: z.string(), until: z.number() })).default([]),
  /** The last day that is saved whole, if the file's strikes did not all fit. */
  keptUntil: z.number().nullable(),
  fingerprint: z.string(),
  /** When this device first saw the file as it is now. */
  changedAt: z.iso.datetime(),
  /** The same moment by the server's clock, if it told. */
  servedAt: z.number().nullable().default(null),
})
export type Snapshot = z.infer<typeof snapshotSchema>

export const savedFeedSchema = z.object({
  snapshot: snapshotSchema.nullable(),
  sync: z.object({
    lastSuccessAt: z.iso.datetime().nullable(),
    lastAttemptAt: z.iso.datetime(),
    lastError: faultSchema.nullable(),
    etag: z.string().nullable(),
    /** How long after the last attempt a busy server is left alone. */
    pauseFor: z.number().optional(),
    /** The device may have had newer strikes than these, and failed to save them. */
    outdated: z.boolean().optional(),
  }),
})
export type SavedFeed = z.infer<typeof savedFeedSchema>

/** Whether reading the same file again, today and with this reader, would add nothing. */
export function isReusable({ readerVersion, readOn, keptUntil }: Snapshot, now: Instant): boolean {
  const today = romeDay(now)
  return readerVersion === READER_VERSION && (keptUntil === null ? today >= readOn : today === readOn)
}

type Strike1 = { companyName: string; operatorIds: string[]; namesOtherCompany: boolean; sectorWide: boolean }
type Snapshot1 = { strikes: Strike1[]; lastNoticeDay: number | null; nextUnreadDay: number | null }
type Format1 = { clientState: { queries: [{ state: { data: { snapshot: Snapshot1; sync: unknown } } }] } }

function companiesOf({ companyName, operatorIds, namesOtherCompany, sectorWide }: Strike1) {
  const isOneName = operatorIds.length === 1 && !namesOtherCompany
  const known = operatorsWithIds(operatorIds).map(({ id, name }) => ({
    name: isOneName ? companyName : name,
    operatorId: id,
  }))
  const hasOther = !sectorWide && (namesOtherCompany || known.length === 0)
  return hasOther ? [...known, { name: companyName, operatorId: null }] : known
}

/** Format 1 was React Query's own layout. Whatever is not as typed here throws, or fails the schema after. */
function fromFormat1(data: unknown) {
  const { snapshot, sync } = (data as Format1).clientState.queries[0].state.data
  return {
    sync,
    snapshot: {
      ...snapshot,
      strikes: snapshot.strikes.map((strike) => ({
        companies: companiesOf(strike),
        unreadText: null,
        ...strike,
      })),
      noticeDays: snapshot.lastNoticeDay === null ? [] : [snapshot.lastNoticeDay],
      unreadDays: [],
      keptUntil: snapshot.nextUnreadDay === null ? null : snapshot.nextUnreadDay - 1,
    },
  }
}

export const FEED_MIGRATIONS: Migration[] = [fromFormat1]
