import * as z from 'zod'
import { strikesIn } from '@/lib/answers/joined'
import { range } from '@/lib/lists'
import { memoByObject } from '@/lib/memo'
import { FeedError } from '@/lib/notices/feedError'
import type { Strike } from '@/lib/strikes/model'
import type { RegisterSnapshot, Snapshot } from '@/lib/sync/feedFormat'
import { readRegisterSnapshot, readSnapshot } from '@/lib/sync/savedFeed'
import { isoDate, parseDay, type Day, type Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'

/** Four syncs a day, in Italian hours. The files are rebuilt before the second. */
const SYNC_HOURS = [2, 8, 14, 21]

export type Sync = { now: Instant; strikes: Strike[] }

/** Keeps one object for each strike and each list, so that what is remembered about them outlasts a sync. */
function interner(): (strikes: Strike[]) => Strike[] {
  const known = new Map<string, Strike>()
  let last: Strike[] = []
  return memoByObject((strikes: Strike[]) => {
    const next = strikes.map((strike) => {
      const text = JSON.stringify(strike)
      if (!known.has(text)) known.set(text, strike)
      return known.get(text)!
    })
    if (next.length !== last.length || next.some((strike, at) => strike !== last[at])) last = next
    return last
  })
}

const recordSchema = z.object({ from: z.iso.date(), until: z.iso.date().nullable(), record: z.unknown() })

/** A line of a file, and the days on which the file held it. */
type Line = { text: string; first: Day; last: Day }

function lineOfHistory(line: string): Line {
  const { from, until, record } = recordSchema.parse(JSON.parse(line))
  return { text: JSON.stringify(record), first: parseDay(from), last: until ? parseDay(until) : Infinity }
}

const changeDays = (lines: Line[]) =>
  lines.flatMap(({ first, last }) => [first, last + 1]).filter(Number.isFinite)

/** Reads a file on each day on which it changes. As on a phone, one that is refused leaves the saved one. */
function follower<Saved>(
  lines: Line[],
  read: (text: string, fingerprint: string, saved: Saved | null, now: Instant) => Saved,
) {
  const days = new Set(changeDays(lines))
  return (saved: Saved | null, day: Day, now: Instant): Saved | null => {
    if (!days.has(day)) return saved
    const file = lines
      .flatMap(({ text, first, last }) => (first <= day && day <= last ? text : []))
      .join('\n')
    try {
      return read(file, String(day), saved, now)
    } catch (error) {
      if (!(error instanceof FeedError)) throw error
      console.error(`${isoDate(day)}: a file was refused (${error.message})`)
      return saved
    }
  }
}

/** The strikes that a phone would have held after each sync. */
export function history(rows: string[], firstSeen: Day[], registerHistory: string[] = []): Sync[] {
  const notices = rows.map((text, index) => ({ text, first: firstSeen[index]!, last: Infinity }))
  const records = registerHistory.map(lineOfHistory)
  const [nextSnapshot, nextRegister] = [
    follower(notices, readSnapshot),
    follower(records, readRegisterSnapshot),
  ]
  const days = changeDays([...notices, ...records])
  const interned = interner()
  let snapshot: Snapshot | null = null
  let register: RegisterSnapshot | null = null
  return range(Math.min(...days), Math.max(...days)).flatMap((day) =>
    SYNC_HOURS.flatMap((hour) => {
      const now = romeInstant(day, hour * 60)
      if (hour === SYNC_HOURS[1]) {
        snapshot = nextSnapshot(snapshot, day, now)
        register = nextRegister(register, day, now)
      }
      const sync = { lastSuccessAt: new Date(now).toISOString() }
      return snapshot ? { now, strikes: interned(strikesIn({ snapshot, register, sync }, now)) } : []
    }),
  )
}
