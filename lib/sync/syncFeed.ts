// The feed's query. React Query decides when it runs, and shares a run among those who ask at once.
import { QueryObserver } from '@tanstack/react-query'
import { now } from '@/lib/clock'
import { logFault } from '@/lib/storage/faultLog'
import { DAY, HOUR, MINUTE } from '@/lib/time/days'
import type { Download } from './download'
import { DownloadError, faultOf } from './faultOf'
import { FEED_KEY, currentFeed, loadFeed, queryClient, saveFeed } from './feedCache'
import { isReusable, type SavedFeed, type Snapshot } from './feedFormat'
import { withFirstSeenPutRight } from './firstSeen'
import { inSlices } from './inSlices'

const FRESH_FOR = 15 * MINUTE
/** The library takes a stale time of 0 for fresh after the clock is set back. */
const ALWAYS_STALE = -Infinity
const FAULTS_LOGGED = 10

async function snapshotOf({ file, serverTime }: Download, saved: SavedFeed | undefined): Promise<Snapshot> {
  const previous = saved?.snapshot ?? null
  if (!file) return previous!
  const { text, fingerprint } = file
  const isSameFile = previous?.fingerprint === fingerprint
  if (isSameFile && isReusable(previous, now())) return previous
  const { readSnapshotInSteps } = await import('./onDemand')
  const snapshot = await inSlices(
    readSnapshotInSteps(text, fingerprint, previous, now(), (faults) => {
      void logFault('skipped rows', faults.slice(0, FAULTS_LOGGED).join('; '))
    }),
  )
  if (isSameFile) return snapshot
  // A file changed after the last check, whatever the clock says now.
  const checkedAt = saved?.sync.lastSuccessAt ?? ''
  return {
    ...snapshot,
    servedAt: serverTime,
    changedAt: checkedAt > snapshot.changedAt ? checkedAt : snapshot.changedAt,
  }
}

/** As long as a busy server asks, up to a day. Each refusal in a row doubles the least wait, up to an hour. */
function pauseAfter(error: unknown, lastPause = 0): number | undefined {
  if (!(error instanceof DownloadError) || error.retryAfter === null) return undefined
  return Math.max(MINUTE, Math.min(2 * lastPause, HOUR), Math.min(error.retryAfter, DAY))
}

function isPaused({ sync }: SavedFeed): boolean {
  const waited = now() - Date.parse(sync.lastAttemptAt)
  return waited >= 0 && waited < (sync.pauseFor ?? 0)
}

/** A failure is part of the result, beside the strikes that it leaves untouched. */
async function refreshed(): Promise<SavedFeed> {
  const lastAttemptAt = new Date(now()).toISOString()
  const before = currentFeed()
  // A 304 would keep what an older reader, or a wrong clock, made of the file.
  const knownEtag = before?.snapshot && isReusable(before.snapshot, now()) ? before.sync.etag : null
  try {
    const { downloadFeed } = await import('./download')
    const download = await downloadFeed(knownEtag)
    const snapshot = await snapshotOf(download, currentFeed())
    return {
      snapshot: withFirstSeenPutRight(snapshot, now(), download.serverTime),
      sync: { lastSuccessAt: lastAttemptAt, lastAttemptAt, lastError: null, etag: download.etag },
    }
  } catch (error) {
    void logFault('sync', error)
    const saved = currentFeed()
    return {
      snapshot: saved?.snapshot ?? null,
      sync: {
        ...saved?.sync,
        lastAttemptAt,
        lastError: faultOf(error),
        pauseFor: pauseAfter(error, saved?.sync.pauseFor),
      },
    }
  }
}

const feedQuery = {
  queryKey: FEED_KEY,
  async queryFn(): Promise<SavedFeed> {
    await loadFeed()
    const saved = currentFeed()
    return saveFeed(saved && isPaused(saved) ? saved : await refreshed())
  },
}

function staleTime(): number {
  const feed = currentFeed()
  if (!feed?.snapshot || feed.sync.lastError || feed.sync.outdated || !isReusable(feed.snapshot, now()))
    return ALWAYS_STALE
  return Date.parse(feed.sync.lastAttemptAt) > now() ? ALWAYS_STALE : FRESH_FOR
}

export const isFeedStale = (): boolean =>
  queryClient.getQueryCache().find({ queryKey: FEED_KEY })?.isStaleByTime(staleTime()) ?? true

/** Downloads and saves the feed, however fresh it is. */
export const syncFeed = (): Promise<SavedFeed> =>
  queryClient.fetchQuery({ ...feedQuery, staleTime: ALWAYS_STALE })

/** Syncs a stale feed now, on focus and on reconnection, and any feed hourly or after a pause. Returns its stop. */
export function watchFeed(onSynced: (feed: SavedFeed) => void): () => void {
  const observer = new QueryObserver(queryClient, {
    ...feedQuery,
    staleTime,
    refetchOnReconnect: true,
    refetchInterval: () => currentFeed()?.sync.pauseFor ?? HOUR,
    notifyOnChangeProps: ['isFetching'],
  })
  queryClient.mount()
  const unsubscribe = observer.subscribe(({ data, isFetching }) => data && !isFetching && onSynced(data))
  return () => {
    unsubscribe()
    queryClient.unmount()
  }
}
