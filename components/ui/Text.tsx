import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native'
import { colours, type } from '@/constants/theme'
import { useFontStyles } from '@/lib/platform/fonts'

type Variant = keyof typeof type
type Props = TextProps & {
  variant?: Variant
  colour?: string
  muted?: boolean
  heading?: 1 | 2
  struck?: boolean
}

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(type).map(([name, { weight, ...style }]): [string, TextStyle] => [
      name,
      { ...style, color: colours.text },
    ]),
  ),
)

export function Text({ variant = 'body', colour, muted, heading, struck, style, ...props }: Props) {
  const font = useFontStyles()[type[variant].weight]
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[
        variants[variant],
        font,
        muted && styles.muted,
        colour !== undefined && { color: colour },
        struck && styles.struck,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  muted: { color: colours.muted },
  struck: { textDecorationLine: 'line-through' },
})
