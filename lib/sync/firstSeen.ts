// A calendar first seen under a wrong clock would look stalled once the clock is right.
import { DAYS_PUBLISHED_AHEAD, lastNoticeDay } from '@/lib/answers/doubt'
import { HOUR, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { FileKey, SavedFile, Snapshot } from './feedFormat'

const agree = (one: Instant, other: Instant) => Math.abs(one - other) < HOUR

function firstSeen(snapshot: Snapshot, noted: Instant, now: Instant, serverTime: Instant | null): Instant {
  const { servedAt } = snapshot
  if (servedAt !== null && serverTime !== null && agree(serverTime, now))
    return agree(servedAt, noted) ? noted : servedAt
  // Browsers hide the server's clock, but a file cannot have been seen before it could exist.
  const daysAhead = lastNoticeDay(snapshot, romeDay(now)) - romeDay(noted)
  return daysAhead > DAYS_PUBLISHED_AHEAD + 1 ? Math.max(noted, now) : noted
}

export function withFirstSeenPutRight<File extends Snapshot>(
  file: File,
  before: SavedFile<FileKey>,
  now: Instant,
  serverTime: Instant | null,
): File {
  const noted = Date.parse(file.changedAt)
  const isNew = file.fingerprint !== before.snapshot?.fingerprint
  const snapshot = isNew ? { ...file, servedAt: serverTime } : file
  // A file changed after the last check, whatever the clock says now.
  const checkedAt = (isNew && Date.parse(before.sync.lastSuccessAt ?? '')) || noted
  const seenAt = firstSeen(snapshot, Math.max(noted, checkedAt), now, serverTime)
  return { ...snapshot, changedAt: new Date(seenAt).toISOString() }
}
