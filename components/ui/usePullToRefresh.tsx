import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colours } from '@/constants/theme'
import { useIsSyncing } from '@/lib/hooks/useFeed'
import { tapFeedback } from '@/lib/platform/haptics'
import { refresh } from '@/lib/refresh/refresh'

export function usePullToRefresh() {
  const [isPulled, setPulled] = useState(false)
  // A slow register does not keep the spinner turning.
  const isSyncing = useIsSyncing()
  const { top } = useSafeAreaInsets()
  const onRefresh = () => {
    tapFeedback()
    setPulled(true)
    void refresh().finally(() => setPulled(false))
  }
  return (
    <RefreshControl
      refreshing={isPulled && isSyncing}
      onRefresh={onRefresh}
      progressViewOffset={top}
      tintColor={colours.accent}
    />
  )
}
