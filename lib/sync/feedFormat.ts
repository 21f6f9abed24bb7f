// The saved calendar and register. Opening them needs none of the reader.
import * as z from 'zod'
import { operatorsWithIds } from '@/constants/operators'
import { READER_VERSION } from '@/lib/notices/version'
import { registerSchema } from '@/lib/register/model'
import { strikeSchema } from '@/lib/strikes/model'
import type { Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'

const faultSchema = z.enum([
  'network',
  'timeout',
  'server',
  'busy',
  'empty',
  'tooLarge',
  'notJson',
  'changedShape',
  'invalidRows',
  'invalidRecords',
  'unexpected',
])
export type SyncFault = z.infer<typeof faultSchema>

const readingSchema = z.object({
  readerVersion: z.number(),
  /** The day on which the file was read. Strikes that were long over by then are not kept. */
  readOn: z.number(),
  /** The last day that is saved whole, if the file's strikes did not all fit. */
  keptUntil: z.number().nullable(),
  fingerprint: z.string(),
  /** When this device first saw the file as it is now. */
  changedAt: z.iso.datetime(),
})
export type Reading = z.infer<typeof readingSchema>

const snapshotSchema = readingSchema.extend({
  format: z.enum(['calendar', 'records']),
  strikes: z.array(strikeSchema),
  skipped: z.number(),
  /** The latest days on which notices of any trade begin. */
  noticeDays: z.array(z.number()),
  unreadDays: z.array(z.object({ first: z.number(), last: z.number() })),
  /** The saved notices that the file lacks, and how long each is kept. */
  missing: z.array(z.object({ id: z.string(), until: z.number() })).default([]),
  /** `changedAt` by the server's clock, if it told. */
  servedAt: z.number().nullable().default(null),
})
export type Snapshot = z.infer<typeof snapshotSchema>

const registerSnapshotSchema = readingSchema.extend(registerSchema.shape)
export type RegisterSnapshot = z.infer<typeof registerSnapshotSchema>

const syncSchema = z.object({
  lastSuccessAt: z.iso.datetime().nullable(),
  lastAttemptAt: z.iso.datetime(),
  lastError: faultSchema.nullable(),
  etag: z.string().nullable(),
  /** How long after the last attempt a busy server is left alone. */
  pauseFor: z.number().optional(),
  /** The device may have had newer strikes than these, and failed to save them or to read them back. */
  outdated: z.boolean().optional(),
})

/** Each file's key, in storage and among the queries. */
export const FILE_KEYS = ['feed', 'register'] as const
export type FileKey = (typeof FILE_KEYS)[number]
export type Snapshots = { feed: Snapshot; register: RegisterSnapshot }
export type SavedFile<Key extends FileKey> = {
  snapshot: Snapshots[Key] | null
  sync: z.infer<typeof syncSchema>
}
export type SavedFeed = SavedFile<'feed'>

/** The calendar, with the register beside it. How the register's sync went is of no concern to anything else. */
export type Feed = SavedFeed & { register: RegisterSnapshot | null }

export const NOT_SYNCED = {
  snapshot: null,
  sync: { lastSuccessAt: null, lastAttemptAt: '1970-01-01T00:00:00.000Z', lastError: null, etag: null },
}

/** Whether reading the same file again, today and with this reader, would add nothing. */
export function isReusable({ readerVersion, readOn, keptUntil }: Reading, now: Instant): boolean {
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

const savedSchema = <Content>(snapshot: z.ZodType<Content>) =>
  z.object({ snapshot: snapshot.nullable(), sync: syncSchema })

export const savedFeedSchema = savedSchema(snapshotSchema)
export const savedRegisterSchema = savedSchema(registerSnapshotSchema)

export const FORMATS = {
  feed: { schema: savedFeedSchema, migrations: [fromFormat1] },
  register: { schema: savedRegisterSchema, migrations: [] },
}
