import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colours, radius, space } from '@/constants/theme'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { layout } from './layout'
import { Footnote } from './Note'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = {
  title: string
  subtitle?: string
  icon?: IconName
  /** A switch or a field, for a row that is not tapped itself. */
  control?: ReactNode
  onPress?(): void
  /** It leads out of the app. */
  external?: boolean
  /** The icon for what a tap does, where it opens nothing. */
  action?: IconName
  expanded?: boolean
  testID?: string
  /** What goes under its subtitle. */
  children?: ReactNode
}

export function IconTile({ name, colour }: { name: IconName; colour?: string }) {
  return (
    <View style={styles.tile}>
      <Icon name={name} size={20} colour={colour} />
    </View>
  )
}

export function Row(props: Props) {
  const { title, subtitle, icon, control, onPress, external, action, expanded, testID, children } = props
  const content = (
    <>
      {icon && <IconTile name={icon} />}
      <View style={[layout.fill, layout.lines]}>
        <Text variant="row">{title}</Text>
        {subtitle ? <Footnote>{subtitle}</Footnote> : null}
        {children}
      </View>
      {onPress ? <Icon name={action ?? (external ? 'link' : 'forward')} colour={colours.muted} /> : control}
    </>
  )
  if (!onPress)
    return (
      <View style={[layout.wideRow, styles.row]} testID={testID}>
        {content}
      </View>
    )
  return (
    <Touchable
      onPress={onPress}
      role={external ? 'link' : 'button'}
      aria-expanded={expanded}
      style={[layout.wideRow, styles.row]}
      testID={testID}
    >
      {content}
    </Touchable>
  )
}

type ChoiceProps = {
  label: string
  detail?: string
  checked: boolean
  onPress(): void
  role?: 'checkbox' | 'radio'
  icon?: IconName
}

/** The mark of a checkbox, or of a radio button if round. */
function Tick({ checked, round }: { checked: boolean; round?: boolean }) {
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && <Icon name="check" size={16} colour={colours.background} />}
    </View>
  )
}

export function ChoiceRow({ label, detail, checked, onPress, role = 'checkbox', icon }: ChoiceProps) {
  return (
    <Touchable onPress={onPress} role={role} aria-checked={checked} style={[layout.wideRow, styles.choice]}>
      {icon && <Icon name={icon} size={20} />}
      <View style={layout.fill}>
        <Text variant="lead">{label}</Text>
        {detail ? <Footnote>{detail}</Footnote> : null}
      </View>
      <Tick checked={checked} round={role === 'radio'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: space.gutter, paddingVertical: space.small },
  choice: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  tile: {
    width: 36,
    height: 36,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.raised,
  },
  box: {
    width: 24,
    height: 24,
    borderRadius: radius.badge,
    borderWidth: 1.5,
    borderColor: colours.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: 12 },
  checked: { backgroundColor: colours.accent, borderColor: colours.accent },
})
