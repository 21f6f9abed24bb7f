import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useWindowDimensions, type FlatList, type LayoutChangeEvent } from 'react-native'
import type { StrikeCard } from '@/lib/answers/cards'
import { useReducedMotion } from '@/lib/hooks/useReducedMotion'

/** Long enough for the header to be laid out again, with the day that was chosen. */
const SETTLE_MS = 150
/** How far down the screen the header ends after a jump. The rest is for the day's strikes. */
const HEADER_SHARE = 0.55

/** The list starts at the chosen day, so a jump to it only brings the end of the header into view. */
export function useJump(hasData: boolean) {
  const list = useRef<FlatList<StrikeCard>>(null)
  const headerHeight = useRef(0)
  const [jumps, setJumps] = useState(0)
  const { height } = useWindowDimensions()
  const animated = !useReducedMotion()
  const scroll = useEffectEvent(() => {
    const offset = Math.max(headerHeight.current - height * HEADER_SHARE, 0)
    list.current?.scrollToOffset({ offset, animated })
  })
  useEffect(() => {
    if (jumps === 0 || !hasData) return
    const timer = setTimeout(() => scroll(), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [jumps, hasData])
  return {
    list,
    onHeaderLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      void (headerHeight.current = nativeEvent.layout.height),
    jump: useCallback(() => setJumps((count) => count + 1), []),
  }
}
