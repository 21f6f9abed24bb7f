import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { MIN_TARGET } from '@/constants/theme'
import { tapFeedback } from '@/lib/platform/haptics'

type Props = Omit<PressableProps, 'style' | 'onPress'> & { onPress(): void; style?: StyleProp<ViewStyle> }

/** Anything that can be tapped: large enough for a thumb, with a haptic and a pressed look. */
export function Touchable({ onPress, style, role = 'button', ...props }: Props) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => {
        tapFeedback()
        onPress()
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
})
