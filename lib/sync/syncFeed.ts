// The calendar's query, which takes the register along. React Query decides when it runs, and shares a run
// among those who ask at once.
import { QueryObserver } from '@tanstack/react-query'
import { now } from '@/lib/clock'
import { HOUR, MINUTE } from '@/lib/time/days'
import { REGISTER_URL } from './addresses'
import { currentStrikes, feedCacheStore, loadFeed, loadFile, queryClient, savedFile } from './feedCache'
import { FILE_KEYS, isReusable, type SavedFeed } from './feedFormat'
import { syncFile } from './syncFile'

const FRESH_FOR = 15 * MINUTE
/** The library takes a stale time of 0 for fresh after the clock is set back. */
const ALWAYS_STALE = -Infinity

const feedQuery = {
  queryKey: ['feed'],
  async queryFn(): Promise<SavedFeed> {
    await loadFeed()
    await Promise.all(FILE_KEYS.map(loadFile))
    // One instant stamps both files, so the order in which they arrive changes nothing.
    const [startedAt, before] = [now(), currentStrikes()]
    const calendar = syncFile('feed', startedAt)
    const register =
      REGISTER_URL &&
      queryClient.fetchQuery({
        queryKey: ['register'],
        queryFn: () => syncFile('register', startedAt),
        staleTime: ALWAYS_STALE,
      })
    feedCacheStore.setState({ lastSync: { before, ended: Promise.allSettled([calendar, register]) } })
    return calendar
  },
}

function staleTime(): number {
  const { snapshot, sync } = savedFile('feed')
  if (!snapshot || sync.lastError || sync.outdated || !isReusable(snapshot, now())) return ALWAYS_STALE
  return Date.parse(sync.lastAttemptAt) > now() ? ALWAYS_STALE : FRESH_FOR
}

export const isFeedStale = (): boolean =>
  queryClient.getQueryCache().find({ queryKey: feedQuery.queryKey })?.isStaleByTime(staleTime()) ?? true

/** Downloads and saves both files, however fresh they are. It resolves with the calendar, and waits for no register. */
export const syncFeed = (): Promise<SavedFeed> =>
  queryClient.fetchQuery({ ...feedQuery, staleTime: ALWAYS_STALE })

/** Syncs a stale feed now, on focus and on reconnection, and any feed hourly or after a pause. Returns its stop. */
export function watchFeed(onSynced: (feed: SavedFeed) => void): () => void {
  const observer = new QueryObserver(queryClient, {
    ...feedQuery,
    staleTime,
    refetchOnReconnect: true,
    refetchInterval: () => savedFile('feed').sync.pauseFor ?? HOUR,
    notifyOnChangeProps: ['isFetching'],
  })
  queryClient.mount()
  const unsubscribe = observer.subscribe(({ data, isFetching }) => data && !isFetching && onSynced(data))
  return () => {
    unsubscribe()
    queryClient.unmount()
  }
}
