import { useState } from 'react'
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { MIN_TARGET } from '@/constants/theme'
import { tapFeedback } from '@/lib/platform/haptics'
import { DOUBLE_TAP_MS, acceptPress, tapOf } from './doubleTap'

export type TapOptions = {
  /** Quick taps each count, as on a stepper. */
  repeats?: boolean
  /** It uncovers the system's own controls, such as the tab bar, so it waits out a double tap before it acts. */
  waits?: boolean
}

type Props = Omit<PressableProps, 'style' | 'onPress'> &
  TapOptions & { onPress(): void; style?: StyleProp<ViewStyle> }

/** Anything that can be tapped: large enough for a thumb, with a haptic, a pressed look and no double taps. */
export function Touchable({ onPress, style, role = 'button', repeats, waits, ...props }: Props) {
  const [rest, setRest] = useState<'acted' | 'waiting' | null>(null)

  function press(event?: GestureResponderEvent) {
    if (!repeats && !acceptPress(event)) return
    tapFeedback()
    if (repeats || !tapOf(event)) return onPress()
    if (!waits) onPress()
    setRest(waits ? 'waiting' : 'acted')
    setTimeout(() => {
      setRest(null)
      if (waits) onPress()
    }, DOUBLE_TAP_MS)
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || rest === 'waiting') && styles.pressed,
        rest && styles.resting,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  // A wide button is also safe from a second tap that lands further along it.
  resting: { pointerEvents: 'none' },
})
