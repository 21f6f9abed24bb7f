import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout } from '@/components/ui/layout'
import { colours, space } from '@/constants/theme'

/** It stays under the form while that scrolls. */
export function FormBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={[styles.bar, layout.divided, { paddingBottom: bottom }]}>
      <View style={[layout.column, styles.content]} testID="trip-bar">
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.bars },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.gap, gap: space.small },
})
