import { StyleSheet, View } from 'react-native'
import { colours, radius, space, tones, type Tone } from '@/constants/theme'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { layout } from './layout'
import { Text } from './Text'

type Props = { label: string; tone: Tone; icon?: IconName; solid?: boolean; testID?: string }

export function Tag({ label, tone, icon, solid, testID }: Props) {
  const ink = solid ? colours.background : tones[tone].text
  return (
    <View
      style={[
        styles.tag,
        solid && styles.solid,
        { backgroundColor: solid ? tones[tone].solid : tones[tone].tint },
      ]}
    >
      {icon && <Icon name={icon} size={solid ? 18 : 14} colour={ink} />}
      <Text variant={solid ? 'row' : 'pill'} colour={ink} style={layout.shrink} testID={testID}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.tight,
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    borderRadius: radius.badge,
  },
  solid: {
    gap: space.small,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.tile,
  },
})
