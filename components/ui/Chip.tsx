import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip as PaperChip } from 'react-native-paper'
import { MIN_TARGET, colours, radius, space, type } from '@/constants/theme'
import { useWording } from '@/lib/hooks/useWording'
import { useFontStyles } from '@/lib/platform/fonts'
import { tapFeedback } from '@/lib/platform/haptics'
import { acceptPress } from './doubleTap'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { layout } from './layout'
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

/** A row that scrolls sideways from edge to edge. */
export function Strip({ children, label }: { children: ReactNode; label?: string }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      // A strip with nothing to tap in it must still scroll by keyboard.
      {...(label && { tabIndex: 0, role: 'group', 'aria-label': label })}
    >
      {children}
    </ScrollView>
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
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { paddingHorizontal: space.gutter, gap: space.small },
})
