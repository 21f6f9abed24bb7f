import { range } from '@/lib/lists'
import type { Strike } from '@/lib/strikes/model'
import type { Snapshot } from '@/lib/sync/feedFormat'
import { readSnapshot } from '@/lib/sync/savedFeed'
import type { Day, Instant } from '@/lib/time/days'
import { romeInstant } from '@/lib/time/rome'

/** Four syncs a day, in Italian hours. The file is rebuilt before the second. */
const SYNC_HOURS = [2, 8, 14, 21]

export type Sync = { now: Instant; strikes: Strike[] }

/** Keeps one object for each strike and each list, so that what is remembered about them outlasts a sync. */
function interner(): (strikes: Strike[]) => Strike[] {
  const known = new Map<string, Strike>()
  let last: Strike[] = []
  return (strikes) => {
    const next = strikes.map((strike) => {
      const text = JSON.stringify(strike)
      if (!known.has(text)) known.set(text, strike)
      return known.get(text)!
    })
    if (next.length !== last.length || next.some((strike, at) => strike !== last[at])) last = next
    return last
  }
}

/** The strikes that a phone would have held after each sync. */
export function history(rows: string[], firstSeen: Day[]): Sync[] {
  let snapshot: Snapshot | null = null
  const interned = interner()
  return range(Math.min(...firstSeen), Math.max(...firstSeen)).flatMap((day) =>
    SYNC_HOURS.flatMap((hour) => {
      const now = romeInstant(day, hour * 60)
      if (hour === SYNC_HOURS[1] && firstSeen.includes(day)) {
        const file = rows.filter((_, index) => firstSeen[index]! <= day).join('\n')
        snapshot = readSnapshot(file, String(day), snapshot, now)
      }
      return snapshot ? { now, strikes: interned(snapshot.strikes) } : []
    }),
  )
}
