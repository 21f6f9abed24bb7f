import { onlineManager, skipToken, useIsFetching, useQuery } from '@tanstack/react-query'
import { useCallback, useSyncExternalStore } from 'react'
import { trustOf, type Trust } from '@/lib/answers/doubt'
import type { Strike } from '@/lib/strikes/model'
import { FEED_KEY, queryClient } from '@/lib/sync/feedCache'
import type { SavedFeed } from '@/lib/sync/feedFormat'
import { useLive } from './useLive'
import { usePreferences } from './usePreferences'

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

const watchNetwork = (listener: () => void) => onlineManager.subscribe(listener)

export const useIsOffline = (): boolean => useSyncExternalStore(watchNetwork, () => !onlineManager.isOnline())

/** Null until there is any data. */
export function useTrust(): Trust | null {
  const feed = useFeed()
  const travel = usePreferences()
  return useLive(useCallback((now) => trustOf(feed, travel, now), [feed, travel]))
}
