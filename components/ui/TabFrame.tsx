import { BlurView } from 'expo-blur'
import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colours, space } from '@/constants/theme'
import { layout } from './layout'

/** A tab has no header: a blur and a short fade cover the status bar. */
export function TabFrame({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets()
  return (
    <View style={layout.screen}>
      {children}
      {top > 0 && (
        <View style={styles.veil}>
          <BlurView intensity={80} tint="dark" style={{ height: top }} />
          <LinearGradient colors={[colours.fade, colours.clear]} style={styles.fade} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fade: { height: space.gutter },
})
