import { now } from '@/lib/clock'
import { downloadFeed, faultOf } from './download'
import { FEED_KEY, currentFeed, loadFeed, queryClient, saveFeed } from './feedCache'
import { isReusable, readSnapshot, type SavedFeed } from './savedFeed'

/** A failure is part of the result, beside the strikes that it leaves untouched. */
async function refreshed(saved: SavedFeed | undefined): Promise<SavedFeed> {
  const previous = saved?.snapshot ?? null
  const lastAttemptAt = new Date(now()).toISOString()
  const failed = { lastSuccessAt: null, etag: null, ...saved?.sync, lastAttemptAt }
  // A 304 would keep what an older reader, or an earlier day, made of the file.
  const knownEtag = isReusable(previous, now()) ? failed.etag : null
  try {
    const download = await downloadFeed(knownEtag)
    if (!download && !previous) return { snapshot: null, sync: { ...failed, lastError: 'server' } }
    return {
      snapshot: download ? readSnapshot(download.text, download.fingerprint, previous, now()) : previous,
      sync: {
        lastSuccessAt: lastAttemptAt,
        lastAttemptAt,
        lastError: null,
        etag: download ? download.etag : knownEtag,
      },
    }
  } catch (error) {
    return { snapshot: previous, sync: { ...failed, lastError: faultOf(error) } }
  }
}

async function sync(): Promise<SavedFeed> {
  await loadFeed()
  // After the clock is set back, the library would take its own data for fresh and skip the fetch.
  await queryClient.invalidateQueries({ queryKey: FEED_KEY, refetchType: 'none' })
  const feed = await queryClient.fetchQuery({
    queryKey: FEED_KEY,
    queryFn: () => refreshed(currentFeed()),
  })
  await saveFeed()
  return feed
}

let running: Promise<SavedFeed> | null = null

/** Downloads and saves the feed. Callers that overlap share one sync. */
export const syncFeed = (): Promise<SavedFeed> => (running ??= sync().finally(() => (running = null)))
