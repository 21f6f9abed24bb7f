import { useEffect, useState } from 'react'

type Loading = { search?: typeof import('@/lib/travel/placeSearch'); hasFailed?: boolean }

/** Loads the municipalities when a search field appears. Only the web fetches them, so only it can fail. */
export function usePlaceSearch(): Loading & { retry(): void } {
  const [loading, setLoading] = useState<Loading>({})
  const isWanted = !loading.search && !loading.hasFailed
  useEffect(() => {
    if (!isWanted) return
    import('@/lib/sync/onDemand').then(
      ({ placeSearch: search }) => {
        setLoading({ search })
        // In tasks of their own, apart from the one that opens the screen.
        for (const prepare of search.PREPARATIONS) setTimeout(prepare)
      },
      () => setLoading({ hasFailed: true }),
    )
  }, [isWanted])
  return { ...loading, retry: () => setLoading({}) }
}
