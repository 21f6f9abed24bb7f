import { onlineManager, skipToken, useIsFetching, useQuery } from '@tanstack/react-query'
import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { trustOf, type Trust } from '@/lib/answers/doubt'
import { strikesIn } from '@/lib/answers/joined'
import { screenClock } from '@/lib/clock'
import type { Strike } from '@/lib/strikes/model'
import { queryClient } from '@/lib/sync/feedCache'
import { NOT_SYNCED, type Feed, type FileKey, type SavedFile } from '@/lib/sync/feedFormat'
import { useLive } from './useLive'
import { usePreferences } from './usePreferences'

/** Screens only watch a file. Fetching and saving it belong to lib/sync. */
const useFile = <Key extends FileKey>(key: Key): SavedFile<Key> =>
  useQuery<SavedFile<Key>>({ queryKey: [key], queryFn: skipToken }, queryClient).data ?? NOT_SYNCED

export function useFeed(): Feed {
  const calendar = useFile('feed')
  const register = useFile('register').snapshot
  return useMemo(() => ({ ...calendar, register }), [calendar, register])
}

export function useStrikes(): Strike[] {
  const feed = useFeed()
  return useStore(screenClock, (now) => strikesIn(feed, now))
}

export const useIsSyncing = (): boolean => useIsFetching({ queryKey: ['feed'] }, queryClient) > 0

const watchNetwork = (listener: () => void) => onlineManager.subscribe(listener)

export const useIsOffline = (): boolean => useSyncExternalStore(watchNetwork, () => !onlineManager.isOnline())

/** Null until there is any data. */
export function useTrust(): Trust | null {
  const feed = useFeed()
  const travel = usePreferences()
  return useLive(useCallback((now) => trustOf(feed, travel, now), [feed, travel]))
}
