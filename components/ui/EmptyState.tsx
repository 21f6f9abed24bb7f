import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colours, space } from '@/constants/theme'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { layout } from './layout'
import { Text } from './Text'

type Props = { icon: IconName; text: string; detail?: string; children?: ReactNode }

export function EmptyState({ icon, text, detail, children }: Props) {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={36} colour={colours.muted} />
      <Text variant="lead" style={layout.centred}>
        {text}
      </Text>
      {detail && (
        <Text muted style={layout.centred}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.gap, paddingHorizontal: space.gutter, paddingVertical: 40 },
})
