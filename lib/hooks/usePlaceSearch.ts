import { useEffect, useState } from 'react'
import type { searchPlaces } from '@/lib/travel/placeSearch'

type Loading = { search?: typeof searchPlaces; hasFailed?: boolean }

/** Loads the municipalities when a search field appears. Only the web fetches them, so only it can fail. */
export function usePlaceSearch(): Loading & { retry(): void } {
  const [loading, setLoading] = useState<Loading>({})
  const isWanted = !loading.search && !loading.hasFailed
  useEffect(() => {
    if (!isWanted) return
    import('@/lib/travel/placeSearch').then(
      ({ prepareSearch, searchPlaces }) => {
        prepareSearch()
        setLoading({ search: searchPlaces })
      },
      () => setLoading({ hasFailed: true }),
    )
  }, [isWanted])
  return { ...loading, retry: () => setLoading({}) }
}
