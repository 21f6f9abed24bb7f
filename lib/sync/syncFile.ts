// One file's way from the server to the disk.
import { logFault } from '@/lib/storage/faultLog'
import { DAY, HOUR, MINUTE, type Instant } from '@/lib/time/days'
import { DownloadError, faultOf } from './faultOf'
import { savedFile, saveFile } from './feedCache'
import {
  FILE_KEYS,
  isReusable,
  type FileKey,
  type SavedFile,
  type Snapshot,
  type Snapshots,
} from './feedFormat'
import { withFirstSeenPutRight } from './firstSeen'
import { inSlices } from './inSlices'

const FAULTS_LOGGED = 10

type File = { text: string; fingerprint: string }

const isCalendar = (snapshot: Snapshots[FileKey]): snapshot is Snapshot => 'format' in snapshot

async function snapshotOf<Key extends FileKey>(
  key: Key,
  file: File | null,
  now: Instant,
): Promise<Snapshots[Key]> {
  const previous = savedFile(key).snapshot
  if (!file || (previous?.fingerprint === file.fingerprint && isReusable(previous, now))) return previous!
  const { READERS } = await import('./onDemand')
  return inSlices(
    READERS[key](file.text, file.fingerprint, previous, now, (faults) => {
      void logFault(`skipped rows of ${key}`, faults.slice(0, FAULTS_LOGGED).join('; '))
    }),
  )
}

/** As long as a busy server asks, up to a day. Each refusal in a row doubles the least wait, up to an hour. */
function pauseAfter(error: unknown, lastPause = 0): number | undefined {
  if (!(error instanceof DownloadError) || error.retryAfter === null) return undefined
  return Math.max(MINUTE, Math.min(2 * lastPause, HOUR), Math.min(error.retryAfter, DAY))
}

function isPaused({ sync }: SavedFile<FileKey>, now: Instant): boolean {
  const waited = now - Date.parse(sync.lastAttemptAt)
  return waited >= 0 && waited < (sync.pauseFor ?? 0)
}

/** A failure is part of the result, beside the strikes that it leaves untouched. */
async function refreshed<Key extends FileKey>(key: Key, now: Instant): Promise<SavedFile<Key>> {
  const lastAttemptAt = new Date(now).toISOString()
  const before = savedFile(key)
  if (isPaused(before, now)) return before
  // Both files are on one host, which counts their requests together.
  if (FILE_KEYS.map(savedFile).some((one) => one.sync.lastError === 'busy' && isPaused(one, now)))
    return before.snapshot ? before : { ...before, sync: { ...before.sync, lastError: 'busy' } }
  // A 304 would keep what an older reader, or a wrong clock, made of the file.
  const knownEtag = before.snapshot && isReusable(before.snapshot, now) ? before.sync.etag : null
  try {
    const { download } = await import('./download')
    const { file, etag, serverTime } = await download(key, knownEtag)
    const snapshot = await snapshotOf(key, file, now)
    return {
      // The register's time is compared only with this device's own.
      snapshot: isCalendar(snapshot) ? withFirstSeenPutRight(snapshot, before, now, serverTime) : snapshot,
      sync: { lastSuccessAt: lastAttemptAt, lastAttemptAt, lastError: null, etag },
    }
  } catch (error) {
    void logFault(`sync ${key}`, error)
    const { snapshot, sync } = savedFile(key)
    const pauseFor = pauseAfter(error, sync.pauseFor)
    return { snapshot, sync: { ...sync, lastAttemptAt, lastError: faultOf(error), pauseFor } }
  }
}

export async function syncFile<Key extends FileKey>(key: Key, now: Instant): Promise<SavedFile<Key>> {
  await saveFile(key, await refreshed(key, now))
  return savedFile(key)
}
