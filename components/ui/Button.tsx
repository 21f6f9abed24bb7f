import { StyleSheet } from 'react-native'
import { colours, radius, space } from '@/constants/theme'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { layout } from './layout'
import { Text } from './Text'
import { Touchable, type TapOptions } from './Touchable'

type Props = TapOptions & {
  label: string
  onPress(): void
  icon?: IconName
  primary?: boolean
  spokenLabel?: string
  testID?: string
}

export function Button({ label, icon, primary, spokenLabel, ...props }: Props) {
  const ink = primary ? colours.background : colours.accent
  return (
    <Touchable
      {...props}
      aria-label={spokenLabel}
      style={[layout.row, styles.button, primary && styles.primary]}
    >
      {icon && <Icon name={icon} colour={ink} />}
      <Text variant="cardTitle" colour={ink} style={[layout.shrink, layout.centred]}>
        {label}
      </Text>
    </Touchable>
  )
}

type IconButtonProps = TapOptions & { label: string; onPress(): void; icon: IconName; testID?: string }

export function IconButton({ label, icon, ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={styles.iconButton}>
      <Icon name={icon} size={22} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    borderCurve: 'continuous',
    backgroundColor: colours.raised,
  },
  primary: { backgroundColor: colours.accent },
  iconButton: { alignItems: 'center' },
})
