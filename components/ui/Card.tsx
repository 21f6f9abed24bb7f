import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/constants/theme'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { layout } from './layout'
import { Text } from './Text'

type Props = { title?: string; icon?: IconName; children: ReactNode }

/** The one card. Each child is a row of it, under a hairline. */
export function Card({ title, icon, children }: Props) {
  return (
    <View style={layout.card}>
      {title && (
        <View style={[layout.row, styles.header]}>
          {icon && <Icon name={icon} />}
          <Text variant="cardTitle" heading={2} style={layout.fill}>
            {title}
          </Text>
        </View>
      )}
      {Children.toArray(children).map((row, index) => (
        <View
          key={typeof row === 'object' && 'key' in row ? row.key : index}
          style={(index > 0 || Boolean(title)) && layout.divided}
        >
          {row}
        </View>
      ))}
    </View>
  )
}

export const CardBody = ({ children }: { children: ReactNode }) => (
  <View style={layout.content}>{children}</View>
)

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text variant="pill" heading={2} muted style={styles.label}>
      {children}
    </Text>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  label: {
    marginTop: space.small,
    marginHorizontal: space.tight,
    textTransform: 'uppercase',
    letterSpacing: 0.5,
  },
})
