import { skipToken, useIsFetching, useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useStore } from 'zustand'
import type { Trust } from '@/lib/answers/doubt'
import type { Strike } from '@/lib/strikes/model'
import { offlineStore } from '@/lib/sync/connection'
import { FEED_KEY, queryClient } from '@/lib/sync/feedCache'
import { freshnessOf, type Freshness } from '@/lib/sync/freshness'
import type { SavedFeed } from '@/lib/sync/savedFeed'
import { useLive } from './useLive'

/** Screens only watch the feed. Fetching and saving it belong to lib/sync. */
function useFeedPart<Part>(select: (feed: SavedFeed) => Part): Part | undefined {
  return useQuery({ queryKey: FEED_KEY, queryFn: skipToken, select }, queryClient).data
}

const whole = (feed: SavedFeed) => feed
const strikesOf = (feed: SavedFeed) => feed.snapshot?.strikes
const NO_STRIKES: Strike[] = []

export const useFeed = (): SavedFeed | undefined => useFeedPart(whole)

export const useStrikes = (): Strike[] => useFeedPart(strikesOf) ?? NO_STRIKES

export const useIsSyncing = (): boolean => useIsFetching({ queryKey: FEED_KEY }, queryClient) > 0

export const useIsOffline = (): boolean => useStore(offlineStore)

/** Null until there is any data. */
export function useFreshness(): Freshness | null {
  const feed = useFeed()
  return useLive(useCallback((now) => (feed ? freshnessOf(feed, now) : null), [feed]))
}

export const useTrust: () => Trust | null = useFreshness
