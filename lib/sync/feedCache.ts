// The one query client, and the saving and restoring of its feed.
import { QueryClient } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client'
import * as z from 'zod'
import { createStore } from 'zustand/vanilla'
import { serial } from '@/lib/serial'
import { readRecord, writeRecord } from '@/lib/storage/records'
import { savedFeedSchema, type SavedFeed } from './savedFeed'

export const FEED_KEY = ['feed'] as const
const STORAGE_KEY = 'feed'

export const queryClient = new QueryClient({
  // By default an offline query pauses without an error, and unused data is thrown away.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, structuralSharing: false },
  },
})

export const feedCacheStore = createStore(() => ({ loaded: false, unreadable: false, unsaved: false }))

export const currentFeed = (): SavedFeed | undefined => queryClient.getQueryData(FEED_KEY)

const persistedSchema = z.looseObject({
  clientState: z.looseObject({
    queries: z.tuple([z.looseObject({ state: z.looseObject({ data: savedFeedSchema }) })]),
  }),
})

const persister: Persister = {
  persistClient: (client) => writeRecord(STORAGE_KEY, client),
  async restoreClient() {
    const { status, value } = await readRecord(STORAGE_KEY, persistedSchema)
    feedCacheStore.setState({ unreadable: status === 'unreadable' })
    return value as PersistedClient | undefined
  },
  // Saved strikes are only ever replaced by newer ones, whatever error the library meets.
  removeClient() {},
}

export const loadFeed = serial(async () => {
  const { loaded, unreadable } = feedCacheStore.getState()
  if (loaded && (!unreadable || currentFeed()?.snapshot || queryClient.isFetching() > 0)) return
  queryClient.getQueryCache().find({ queryKey: FEED_KEY })?.reset()
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(() => {})
  feedCacheStore.setState({ loaded: true })
})

export async function saveFeed(): Promise<void> {
  // With no strikes in memory, a write could only destroy some that failed to load.
  if (!currentFeed()?.snapshot) return
  try {
    await persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: { shouldDehydrateQuery: () => true },
    })
    feedCacheStore.setState({ unsaved: false })
  } catch {
    feedCacheStore.setState({ unsaved: true })
  }
}
