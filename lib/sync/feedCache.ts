// The one query client, and the saving and restoring of its feed.
import hash from '@emotion/hash'
import { QueryClient } from '@tanstack/react-query'
import * as z from 'zod'
import { createStore } from 'zustand/vanilla'
import { strikesIn } from '@/lib/answers/joined'
import { now } from '@/lib/clock'
import { serial } from '@/lib/serial'
import { logFault } from '@/lib/storage/faultLog'
import { readRecord, wroteRecord, writeRecord } from '@/lib/storage/records'
import type { Strike } from '@/lib/strikes/model'
import { FEED_MIGRATIONS, savedFeedSchema, type SavedFeed } from './feedFormat'

export const FEED_KEY = ['feed'] as const
const STORAGE_KEY = 'feed'
const MARK_KEY = 'feed.outdated'

export const queryClient = new QueryClient({
  // By default an offline query pauses without an error, and unused data is thrown away.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, structuralSharing: false },
  },
})

type FeedCache = {
  loaded: boolean
  unsaved: boolean
  onDisk: SavedFeed | undefined
  /** A download has worked since the app started. */
  hasSynced: boolean
  /** The mark of an outdated feed on disk, when not even that could be written. */
  unwrittenMark: string | null
}

export const feedCacheStore = createStore<FeedCache>(() => ({
  loaded: false,
  unsaved: false,
  onDisk: undefined,
  hasSynced: false,
  unwrittenMark: null,
}))

export const NOT_SYNCED: SavedFeed = {
  snapshot: null,
  sync: { lastSuccessAt: null, lastAttemptAt: '1970-01-01T00:00:00.000Z', lastError: null, etag: null },
}

export const currentFeed = (): SavedFeed => queryClient.getQueryData(FEED_KEY) ?? NOT_SYNCED

export const currentStrikes = (): Strike[] => strikesIn(currentFeed(), now())

/** Null where strikes failed to load, since planning without them would cancel their reminders. */
export const strikesToPlan = async (): Promise<Strike[] | null> => currentFeed().snapshot && currentStrikes()

const restore = (feed: SavedFeed) =>
  queryClient.setQueryData(FEED_KEY, feed, { updatedAt: Date.parse(feed.sync.lastAttemptAt) })

/** Names one saved copy, so a mark that is left behind means nothing after the next save. */
const outdatedMark = ({ snapshot, sync }: SavedFeed) =>
  `outdated:${hash(`${snapshot?.fingerprint}${sync.lastSuccessAt}`)}`

const asOutdated = (feed: SavedFeed): SavedFeed => ({ ...feed, sync: { ...feed.sync, outdated: true } })

/** Heeds the mark of an earlier run that had newer strikes, and could not save them. */
export function heedOutdatedMarks(marks: string[]): void {
  const feed = currentFeed()
  if (feed && !feedCacheStore.getState().hasSynced && marks.includes(outdatedMark(feed)))
    restore(asOutdated(feed))
}

/** Reads the record once, or again if storage failed. */
export const loadFeed = serial(async () => {
  if (feedCacheStore.getState().loaded) return
  const [{ status, value, cause }, mark] = await Promise.all([
    readRecord(STORAGE_KEY, savedFeedSchema, FEED_MIGRATIONS),
    readRecord(MARK_KEY, z.string()),
  ])
  if (cause) void logFault(`read ${STORAGE_KEY}`, cause)
  if (value && !currentFeed()?.snapshot) restore(value)
  if (mark.value) heedOutdatedMarks([mark.value])
  feedCacheStore.setState({ loaded: status !== 'unreadable', onDisk: value })
})

/** Resolves to the feed to go on with. */
export async function saveFeed(feed: SavedFeed): Promise<SavedFeed> {
  // With no strikes in memory, a write could only destroy some that failed to load.
  if (!feed.snapshot) return feed
  if (!feed.sync.lastError) feedCacheStore.setState({ hasSynced: true })
  try {
    await writeRecord(STORAGE_KEY, feed, FEED_MIGRATIONS)
    feedCacheStore.setState({ unsaved: false, onDisk: feed, unwrittenMark: null })
    return feed
  } catch (error) {
    const { onDisk, hasSynced } = feedCacheStore.getState()
    const mark = onDisk && onDisk.snapshot?.strikes !== feed.snapshot.strikes ? outdatedMark(onDisk) : null
    const unwrittenMark = mark && !(await wroteRecord(MARK_KEY, mark)) ? mark : null
    feedCacheStore.setState({ unsaved: true, unwrittenMark })
    void logFault(`write ${STORAGE_KEY}`, error)
    // A disk that is full now may also have refused an earlier run's strikes, and its mark.
    return hasSynced ? feed : asOutdated(feed)
  }
}
