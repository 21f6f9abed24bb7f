// The pure step from the saved strikes and a new file to the next saved strikes. It brings in the whole reader.
import { byStart, readFeedInSteps, type FeedReading } from '@/lib/notices'
import { FeedError } from '@/lib/notices/feedError'
import { READER_VERSION } from '@/lib/notices/version'
import { finish, type Steps } from '@/lib/steps'
import type { Strike } from '@/lib/strikes/model'
import { DAY, type Day, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { Snapshot } from './feedFormat'

/** A dated trip stays for a week, and a strike can run a day past its row's last date. */
const DAYS_KEPT_BEHIND = 8
/** Android cannot read back a record of 2 MB. A busy month takes a sixth of this. */
const MAX_SAVED_CHARACTERS = 900_000
/** The nearest ones, so that no number of mistyped years can crowd them out. */
const NOTICE_DAYS_KEPT = 1000
const MISSING_KEPT_FOR = 30 * DAY

/** What a new release reads as the last did, so that a difference is the calendar's. */
const PUBLISHED = ['status', 'firstDay', 'lastDay', 'noticeText'] as const

/** The calendar dates no notice, revocation or edit, so the device notes when it first sees them. */
function noteHistory(strikes: Strike[], earlier: Strike[]): void {
  const before = new Map(earlier.map((strike) => [strike.id, strike]))
  for (const strike of strikes) {
    const old = before.get(strike.id)
    strike.addedAt = old ? old.addedAt : strike.sourceUpdatedAt
    if (!old) continue
    if (strike.status === 'revoked')
      strike.revokedAt = old.status === 'revoked' ? old.revokedAt : strike.sourceUpdatedAt
    const isSame = PUBLISHED.every((field) => old[field] === strike[field])
    if (isSame) strike.sourceUpdatedAt = old.sourceUpdatedAt
  }
}

/** The provider hardly ever removes a notice, so only a row that was read may change or end a saved strike. */
function withSaved(
  { strikes, firstDays, unread }: FeedReading,
  previous: Snapshot | null,
  now: Instant,
  from: Day,
) {
  const saved = previous?.strikes ?? []
  const unreadIds = new Set(unread.map(({ id }) => id))
  const standing = saved.filter(({ id, lastDay }) => unreadIds.has(id) && lastDay >= from)
  const deadlines = new Map(previous?.missing.map(({ id, until }) => [id, until]))
  const deadlineOf = ({ id, endAt }: Strike) =>
    deadlines.get(id) ?? Math.min(Date.parse(endAt), now + MISSING_KEPT_FOR)
  const missing = saved
    .filter(({ id }) => !firstDays.has(id) && !unreadIds.has(id))
    .filter((strike) => strike.status !== 'revoked' && deadlineOf(strike) > now)
  const byId = new Map([...strikes, ...standing, ...missing].map((strike) => [strike.id, strike]))
  const unreadDays = unread.flatMap(({ id, days }) => {
    const known = byId.get(id)
    return days.filter(
      ({ first, last }) => last >= from && !(known && known.firstDay <= first && last <= known.lastDay),
    )
  })
  return {
    strikes: [...byId.values()].sort(byStart),
    unreadDays,
    missing: missing.map((strike) => ({ id: strike.id, until: deadlineOf(strike) })),
  }
}

function asManyAsFit(strikes: Strike[]): Pick<Snapshot, 'strikes' | 'keptUntil'> {
  let size = 0
  const over = strikes.findIndex((strike) => (size += JSON.stringify(strike).length) > MAX_SAVED_CHARACTERS)
  if (over < 0) return { strikes, keptUntil: null }
  return { strikes: strikes.slice(0, over), keptUntil: strikes[over]!.firstDay - 1 }
}

/** Throws a FeedError for a file that is refused. `onSkipped` hears the line and field of each invalid row. */
export function* readSnapshotInSteps(
  text: string,
  fingerprint: string,
  previous: Snapshot | null,
  now: Instant,
  onSkipped?: (faults: string[]) => void,
): Steps<Snapshot> {
  const today = romeDay(now)
  const from = today - DAYS_KEPT_BEHIND
  const reading = yield* readFeedInSteps(text, now, from)
  if (reading.skipped > 0) onSkipped?.(reading.faults)
  const isCalendar = reading.format === 'calendar'
  if (!isCalendar && reading.strikes.length === 0 && previous?.format === 'calendar')
    throw new FeedError('empty')
  if (previous && isCalendar) noteHistory(reading.strikes, previous.strikes)
  // Records are taken as given.
  const saved = isCalendar && previous?.format === 'calendar' ? previous : null
  const { strikes, ...doubts } = withSaved(reading, saved, now, from)
  const sameFile = previous?.fingerprint === fingerprint ? previous : null
  return {
    ...asManyAsFit(strikes),
    ...doubts,
    format: reading.format,
    skipped: reading.skipped,
    noticeDays: [...new Set(reading.firstDays.values())]
      .filter((day) => day >= from)
      .sort((a, b) => a - b)
      .slice(0, NOTICE_DAYS_KEPT),
    readerVersion: READER_VERSION,
    readOn: today,
    fingerprint,
    changedAt: sameFile?.changedAt ?? new Date(now).toISOString(),
    servedAt: sameFile?.servedAt ?? null,
  }
}

export const readSnapshot = (...input: Parameters<typeof readSnapshotInSteps>): Snapshot =>
  finish(readSnapshotInSteps(...input))
