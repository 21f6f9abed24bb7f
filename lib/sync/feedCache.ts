// The one query client, and the saving and restoring of its feed.
import { QueryClient } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'
import { serial } from '@/lib/serial'
import { logFault } from '@/lib/storage/faultLog'
import { readRecord, writeRecord } from '@/lib/storage/records'
import { FEED_MIGRATIONS, savedFeedSchema, type SavedFeed } from './feedFormat'

export const FEED_KEY = ['feed'] as const
const STORAGE_KEY = 'feed'

export const queryClient = new QueryClient({
  // By default an offline query pauses without an error, and unused data is thrown away.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, structuralSharing: false },
  },
})

export const feedCacheStore = createStore(() => ({ loaded: false, unsaved: false }))

export const currentFeed = (): SavedFeed | undefined => queryClient.getQueryData(FEED_KEY)

/** Reads the record once, or again if storage failed. */
export const loadFeed = serial(async () => {
  if (feedCacheStore.getState().loaded) return
  const { status, value, cause } = await readRecord(STORAGE_KEY, savedFeedSchema, FEED_MIGRATIONS)
  if (cause) void logFault(`read ${STORAGE_KEY}`, cause)
  if (value && !currentFeed()?.snapshot)
    queryClient.setQueryData(FEED_KEY, value, { updatedAt: Date.parse(value.sync.lastAttemptAt) })
  feedCacheStore.setState({ loaded: status !== 'unreadable' })
})

export async function saveFeed(feed: SavedFeed): Promise<void> {
  // With no strikes in memory, a write could only destroy some that failed to load.
  if (!feed.snapshot) return
  try {
    await writeRecord(STORAGE_KEY, feed, FEED_MIGRATIONS)
    feedCacheStore.setState({ unsaved: false })
  } catch (error) {
    feedCacheStore.setState({ unsaved: true })
    void logFault(`write ${STORAGE_KEY}`, error)
  }
}
