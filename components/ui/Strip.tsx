import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { space } from '@/constants/theme'

/** A row that scrolls sideways from edge to edge. */
export function Strip({ children, label }: { children: ReactNode; label?: string }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      // A strip with nothing to tap in it must still scroll by keyboard.
      {...(label && { tabIndex: 0, role: 'group', 'aria-label': label })}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  content: { paddingHorizontal: space.gutter, gap: space.small },
})
