import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colours } from '@/constants/theme'
import { tapFeedback } from '@/lib/platform/haptics'
import { refresh } from '@/lib/refresh/refresh'

export function usePullToRefresh() {
  const [isPulled, setPulled] = useState(false)
  const { top } = useSafeAreaInsets()
  const onRefresh = () => {
    tapFeedback()
    setPulled(true)
    void refresh().finally(() => setPulled(false))
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={onRefresh}
      progressViewOffset={top}
      tintColor={colours.accent}
    />
  )
}
