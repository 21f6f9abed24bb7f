// The causes behind the app's short messages, for a developer: on the console, and the latest in a record.
import * as z from 'zod'
import { now } from '@/lib/clock'
import { serial } from '@/lib/serial'
import { readRecord, writeRecord } from './records'

const KEY = 'faults'
const MAX_ENTRIES = 30
const MAX_CAUSE_LENGTH = 500

const logSchema = z.array(z.object({ at: z.string(), during: z.string(), cause: z.string() }))
const waiting: z.infer<typeof logSchema> = []

const save = serial(async () => {
  const entries = waiting.splice(0)
  const { status, value = [] } = await readRecord(KEY, logSchema)
  if (status !== 'unreadable') await writeRecord(KEY, [...value, ...entries].slice(-MAX_ENTRIES))
})

/** Never rejects: the fault may be the storage itself. */
export function logFault(during: string, error: unknown): Promise<void> {
  const cause = String(error).slice(0, MAX_CAUSE_LENGTH)
  console.info(`[fault] ${during}: ${cause}`)
  waiting.push({ at: new Date(now()).toISOString(), during, cause })
  return save().catch(() => {})
}
