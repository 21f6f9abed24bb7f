import { StyleSheet } from 'react-native'
import { Chip as PaperChip } from 'react-native-paper'
import { MIN_TARGET, colours, radius, space, type } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { useFontStyles } from '@/lib/platform/fonts'
import { tapFeedback } from '@/lib/platform/haptics'
import { acceptPress } from './doubleTap'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { layout } from './layout'
import { usePaperTheme } from './paperTheme'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = { label: string; selected: boolean; onPress(): void; icon?: IconName }

export function Chip({ label, selected, onPress, icon }: Props) {
  const { t } = useWording()
  const font = useFontStyles().semibold
  const ink = selected ? colours.background : colours.text
  const mark = selected ? 'check' : icon
  return (
    <PaperChip
      theme={usePaperTheme()}
      selected={selected}
      showSelectedCheck={false}
      // Paper tells only phones that a chip is selected.
      accessibilityLabel={
        selected && process.env.EXPO_OS === 'web' ? `${label}, ${t('action.selected')}` : label
      }
      onPress={(event) => {
        if (!acceptPress(event)) return
        tapFeedback()
        onPress()
      }}
      icon={mark && (() => <Icon name={mark} size={16} colour={ink} />)}
      style={[styles.chip, selected && styles.selected]}
      textStyle={[styles.text, font, { color: ink }]}
    >
      {label}
    </PaperChip>
  )
}

type RemovableProps = { label: string; spokenLabel: string; onRemove(): void }

/** Something chosen. The whole chip removes it, since its cross alone is too small for a thumb. */
export function RemovableChip({ label, spokenLabel, onRemove }: RemovableProps) {
  return (
    <Touchable
      onPress={onRemove}
      aria-label={spokenLabel}
      style={[layout.row, styles.chip, styles.selected, styles.removable]}
    >
      <Text variant="row" colour={colours.background} style={layout.shrink}>
        {label}
      </Text>
      <Icon name="close" size={16} colour={colours.background} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.chip, backgroundColor: colours.raised },
  selected: { backgroundColor: colours.accent },
  removable: { maxWidth: '100%', paddingLeft: space.gutter, paddingRight: space.gap },
  text: {
    fontSize: type.row.fontSize,
    lineHeight: type.row.lineHeight,
    marginVertical: (MIN_TARGET - type.row.lineHeight) / 2,
  },
})
