import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout } from '@/components/ui/layout'
import { Footnote } from '@/components/ui/Note'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'

/** A date or time field beside its label, or under it when a long word or large text leaves no room. */
export function FieldRow({ label, hint, children }: { label: string; hint?: string; children: ReactNode }) {
  return (
    <View style={[layout.wrap, styles.row]}>
      <View style={[layout.shrink, layout.lines]}>
        <Text variant="row">{label}</Text>
        {hint && <Footnote>{hint}</Footnote>}
      </View>
      <View style={layout.row}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: space.gutter, paddingVertical: space.small },
})
