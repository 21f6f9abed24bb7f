// A file first seen under a wrong clock would look stalled once the clock is right.
import { DAYS_PUBLISHED_AHEAD, lastNoticeDay } from '@/lib/answers/doubt'
import { HOUR, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { Snapshot } from './feedFormat'

const agree = (one: Instant, other: Instant) => Math.abs(one - other) < HOUR

function firstSeen(snapshot: Snapshot, now: Instant, serverTime: Instant | null): Instant {
  const noted = Date.parse(snapshot.changedAt)
  const { servedAt } = snapshot
  if (servedAt !== null && serverTime !== null && agree(serverTime, now))
    return agree(servedAt, noted) ? noted : servedAt
  // Browsers hide the server's clock, but a file cannot have been seen before it could exist.
  const daysAhead = lastNoticeDay(snapshot, romeDay(now)) - romeDay(noted)
  return daysAhead > DAYS_PUBLISHED_AHEAD + 1 ? Math.max(noted, now) : noted
}

export const withFirstSeenPutRight = (
  snapshot: Snapshot,
  now: Instant,
  serverTime: Instant | null,
): Snapshot => ({
  ...snapshot,
  changedAt: new Date(firstSeen(snapshot, now, serverTime)).toISOString(),
})
