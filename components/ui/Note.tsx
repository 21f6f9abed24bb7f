import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colours, radius, space, tones, type Tone } from '@/constants/theme'
import { Icon } from './Icon'
import { layout } from './layout'
import { Text } from './Text'

/** A tinted message, with its way on below it. */
export function Note({
  text,
  tone = 'amber',
  children,
}: {
  text: string
  tone?: Tone
  children?: ReactNode
}) {
  return (
    <View
      style={[layout.card, styles.note, { backgroundColor: tones[tone].tint }]}
      role={tone === 'red' ? 'alert' : undefined}
    >
      <View style={layout.wideRow}>
        <Icon name={tone === 'grey' ? 'info' : 'warning'} colour={tones[tone].text} />
        <Text colour={tones[tone].text} style={layout.fill}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  )
}

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" muted>
      {children}
    </Text>
  )
}

/** The notice's own Italian words. */
export function Quote({ children }: { children: string }) {
  return (
    <View style={styles.quote}>
      <Text selectable accessibilityLanguage="it" {...ITALIAN}>
        {children}
      </Text>
    </View>
  )
}

const ITALIAN = { lang: 'it' }

const styles = StyleSheet.create({
  note: { padding: space.gap, gap: space.gap },
  quote: {
    padding: space.gap,
    borderRadius: radius.tile,
    borderLeftWidth: 3,
    borderLeftColor: colours.accent,
    backgroundColor: colours.raised,
  },
})
