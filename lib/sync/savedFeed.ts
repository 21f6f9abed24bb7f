// The pure step from the saved strikes and a new file to the next saved strikes. It brings in the whole reader.
import { byStart, readFeedInSteps, type FeedReading } from '@/lib/notices'
import { FeedError } from '@/lib/notices/feedError'
import { READER_VERSION } from '@/lib/notices/version'
import { readRegisterInSteps } from '@/lib/register/read'
import { finish, type Steps } from '@/lib/steps'
import type { Strike } from '@/lib/strikes/model'
import { DAY, type Day, type Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { FileKey, Reading, RegisterSnapshot, Snapshot, Snapshots } from './feedFormat'

/** A dated trip stays for a week, and a strike can run a day past its row's last date. */
const DAYS_KEPT_BEHIND = 8
/** Android cannot read back a record of 2 MB. A busy month takes a sixth of this. */
const MAX_SAVED_CHARACTERS = 900_000
/** The nearest ones, so that no number of mistyped years can crowd them out. */
const NOTICE_DAYS_KEPT = 1000
const MISSING_KEPT_FOR = 30 * DAY

/** What a new release reads as the last did, so that a difference is the calendar's. */
const PUBLISHED = ['status', 'firstDay', 'lastDay', 'noticeText'] as const

/** Neither file dates an arrival, revocation or edit, so the device notes when it first sees them. */
function noteHistory(strikes: Strike[], previous: Snapshots[FileKey], fingerprint: string): void {
  const isSameFile = previous.fingerprint === fingerprint
  const before = new Map(previous.strikes.map((strike) => [strike.id, strike]))
  for (const strike of strikes) {
    const old = before.get(strike.id)
    // What only a new reader finds in a file has been there all along.
    if (isSameFile) strike.sourceUpdatedAt = old?.sourceUpdatedAt ?? previous.changedAt
    strike.addedAt = old || isSameFile ? old?.addedAt : strike.sourceUpdatedAt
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

function asManyAsFit<One extends Strike>(strikes: One[]): { strikes: One[]; keptUntil: Day | null } {
  let size = 0
  const over = strikes.findIndex((strike) => (size += JSON.stringify(strike).length) > MAX_SAVED_CHARACTERS)
  if (over < 0) return { strikes, keptUntil: null }
  // Whole days only: some of a day's records could free what the rest of them stop.
  const keptUntil = strikes[over]!.firstDay - 1
  return { strikes: strikes.slice(0, over).filter(({ firstDay }) => firstDay <= keptUntil), keptUntil }
}

const readingOf = (fingerprint: string, previous: Reading | null, now: Instant) => ({
  readerVersion: READER_VERSION,
  readOn: romeDay(now),
  fingerprint,
  changedAt: previous?.fingerprint === fingerprint ? previous.changedAt : new Date(now).toISOString(),
})

/** Throws a FeedError for a file that is refused. `onSkipped` hears the line and field of each invalid row. */
type Reader<Content> = (
  text: string,
  fingerprint: string,
  previous: Content | null,
  now: Instant,
  onSkipped?: (faults: string[]) => void,
) => Steps<Content>

const readCalendar: Reader<Snapshot> = function* (text, fingerprint, previous, now, onSkipped) {
  const from = romeDay(now) - DAYS_KEPT_BEHIND
  const reading = yield* readFeedInSteps(text, now, from)
  if (reading.skipped > 0) onSkipped?.(reading.faults)
  const isCalendar = reading.format === 'calendar'
  if (!isCalendar && reading.strikes.length === 0 && previous?.format === 'calendar')
    throw new FeedError('empty')
  if (previous && isCalendar) noteHistory(reading.strikes, previous, fingerprint)
  // Records are taken as given.
  const saved = isCalendar && previous?.format === 'calendar' ? previous : null
  const { strikes, ...doubts } = withSaved(reading, saved, now, from)
  return {
    ...asManyAsFit(strikes),
    ...doubts,
    format: reading.format,
    skipped: reading.skipped,
    noticeDays: [...new Set(reading.firstDays.values())]
      .filter((day) => day >= from)
      .sort((a, b) => a - b)
      .slice(0, NOTICE_DAYS_KEPT),
    ...readingOf(fingerprint, previous, now),
    servedAt: previous?.servedAt ?? null,
  }
}

const readRegister: Reader<RegisterSnapshot> = function* (text, fingerprint, previous, now, onSkipped) {
  const from = romeDay(now) - DAYS_KEPT_BEHIND
  const { faults, ...register } = yield* readRegisterInSteps(text, now, from, previous)
  if (faults.length > 0) onSkipped?.(faults)
  if (previous) noteHistory(register.strikes, previous, fingerprint)
  return { ...register, ...asManyAsFit(register.strikes), ...readingOf(fingerprint, previous, now) }
}

export const READERS: { [Key in FileKey]: Reader<Snapshots[Key]> } = {
  feed: readCalendar,
  register: readRegister,
}

export const readSnapshot = (...input: Parameters<typeof readCalendar>): Snapshot =>
  finish(readCalendar(...input))

export const readRegisterSnapshot = (...input: Parameters<typeof readRegister>): RegisterSnapshot =>
  finish(readRegister(...input))
