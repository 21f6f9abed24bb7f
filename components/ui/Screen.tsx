import { BlurView } from 'expo-blur'
import { LinearGradient } from 'expo-linear-gradient'
import { useState, type ReactNode } from 'react'
import { RefreshControl, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colours, space } from '@/constants/theme'
import { tapFeedback } from '@/lib/platform/haptics'
import { refresh } from '@/lib/refresh/refresh'
import { KeyboardScroll } from './KeyboardScroll'
import { layout } from './layout'
import { Text } from './Text'

/** Padding that keeps scrolled content clear of the system's bars. A header already clears the top one. */
export function useContentStyle(hasHeader = false): ViewStyle {
  const { top, bottom } = useSafeAreaInsets()
  // One object, since the bottom sheet's list throws on an array of three.
  return StyleSheet.flatten([
    layout.column,
    layout.content,
    { paddingTop: (hasHeader ? 0 : top) + space.gutter, paddingBottom: bottom + space.section },
  ])
}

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

export function Title({ children }: { children: string }) {
  return (
    <Text variant="title" heading={1}>
      {children}
    </Text>
  )
}

export function TabScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <TabFrame>
      <ScrollView contentContainerStyle={useContentStyle()}>
        <Title>{title}</Title>
        {children}
      </ScrollView>
    </TabFrame>
  )
}

export function ModalScreen({ children }: { children: ReactNode }) {
  return (
    <KeyboardScroll style={layout.screen} contentContainerStyle={useContentStyle(true)}>
      {children}
    </KeyboardScroll>
  )
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fade: { height: space.gutter },
})
