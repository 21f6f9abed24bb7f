// The feed's query. React Query decides when it runs, and shares a run among those who ask at once.
import { QueryObserver } from '@tanstack/react-query'
import { DAYS_PUBLISHED_AHEAD, lastNoticeDay } from '@/lib/answers/doubt'
import { now } from '@/lib/clock'
import { logFault } from '@/lib/storage/faultLog'
import { HOUR, MINUTE } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'
import type { Download } from './download'
import { faultOf } from './faultOf'
import { FEED_KEY, currentFeed, loadFeed, queryClient, saveFeed } from './feedCache'
import { isReusable, type SavedFeed, type Snapshot } from './feedFormat'
import { inSlices } from './inSlices'

const FRESH_FOR = 15 * MINUTE
/** The library takes a stale time of 0 for fresh after the clock is set back. */
const ALWAYS_STALE = -Infinity
const FAULTS_LOGGED = 10

/** A file cannot have been seen before it could exist: such a date came from a slow clock, and is put right. */
function confirmed(snapshot: Snapshot): Snapshot {
  const daysAhead = lastNoticeDay(snapshot, romeDay(now())) - romeDay(Date.parse(snapshot.changedAt))
  const isTooEarly = daysAhead > DAYS_PUBLISHED_AHEAD + 1 && Date.parse(snapshot.changedAt) < now()
  return isTooEarly ? { ...snapshot, changedAt: new Date(now()).toISOString() } : snapshot
}

async function snapshotOf({ text, fingerprint }: Download, saved: SavedFeed | undefined): Promise<Snapshot> {
  const previous = saved?.snapshot ?? null
  const isSameFile = previous?.fingerprint === fingerprint
  if (isSameFile && isReusable(previous, now())) return previous
  const { readSnapshotInSteps } = await import('./onDemand')
  const snapshot = await inSlices(
    readSnapshotInSteps(text, fingerprint, previous, now(), (faults) => {
      void logFault('skipped rows', faults.slice(0, FAULTS_LOGGED).join('; '))
    }),
  )
  // A file changed after the last check, whatever the clock says now.
  const checkedAt = saved?.sync.lastSuccessAt ?? ''
  return !isSameFile && checkedAt > snapshot.changedAt ? { ...snapshot, changedAt: checkedAt } : snapshot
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
    const snapshot = download ? await snapshotOf(download, currentFeed()) : before!.snapshot!
    const etag = download ? download.etag : knownEtag
    return {
      snapshot: confirmed(snapshot),
      sync: { lastSuccessAt: lastAttemptAt, lastAttemptAt, lastError: null, etag },
    }
  } catch (error) {
    void logFault('sync', error)
    const saved = currentFeed()
    return {
      snapshot: saved?.snapshot ?? null,
      sync: { lastSuccessAt: null, etag: null, ...saved?.sync, lastAttemptAt, lastError: faultOf(error) },
    }
  }
}

const feedQuery = {
  queryKey: FEED_KEY,
  async queryFn(): Promise<SavedFeed> {
    await loadFeed()
    const feed = await refreshed()
    await saveFeed(feed)
    return feed
  },
}

function staleTime(): number {
  const feed = currentFeed()
  if (!feed?.snapshot || feed.sync.lastError || !isReusable(feed.snapshot, now())) return ALWAYS_STALE
  return Date.parse(feed.sync.lastAttemptAt) > now() ? ALWAYS_STALE : FRESH_FOR
}

export const isFeedStale = (): boolean =>
  queryClient.getQueryCache().find({ queryKey: FEED_KEY })?.isStaleByTime(staleTime()) ?? true

/** Downloads and saves the feed, however fresh it is. */
export const syncFeed = (): Promise<SavedFeed> =>
  queryClient.fetchQuery({ ...feedQuery, staleTime: ALWAYS_STALE })

/** Syncs a stale feed now, on focus and on reconnection, and any feed hourly. Returns its stop. */
export function watchFeed(onSynced: (feed: SavedFeed) => void): () => void {
  const observer = new QueryObserver(queryClient, {
    ...feedQuery,
    staleTime,
    refetchOnReconnect: true,
    refetchInterval: HOUR,
    notifyOnChangeProps: ['isFetching'],
  })
  queryClient.mount()
  const unsubscribe = observer.subscribe(({ data, isFetching }) => data && !isFetching && onSynced(data))
  return () => {
    unsubscribe()
    queryClient.unmount()
  }
}
