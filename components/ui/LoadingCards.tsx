import { useEffect, useState } from 'react'
import { Animated, View } from 'react-native'
import { useReducedMotion } from '@/lib/hooks/useReducedMotion'
import { layout } from './layout'

const HEIGHTS = [84, 220, 110]

export function LoadingCards({ label }: { label: string }) {
  const [opacity] = useState(() => new Animated.Value(1))
  const isStill = useReducedMotion()
  useEffect(() => {
    if (isStill) return
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: process.env.EXPO_OS !== 'web' })
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(1)]))
    pulse.start()
    return () => pulse.stop()
  }, [isStill, opacity])
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[layout.stack, { opacity }]}>
      {HEIGHTS.map((height) => (
        <View key={height} style={[layout.card, { height }]} />
      ))}
    </Animated.View>
  )
}
