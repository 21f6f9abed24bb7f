import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { space } from '@/constants/theme'
import { KeyboardScroll } from './KeyboardScroll'
import { layout } from './layout'
import { TabFrame } from './TabFrame'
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
      <ScrollView contentContainerStyle={useContentStyle()} keyboardShouldPersistTaps="handled">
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
