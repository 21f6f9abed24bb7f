import { useEffect, useRef, useState, type RefObject } from 'react'
import { Keyboard, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native'
import { MIN_TARGET } from '@/constants/theme'

/** A page with fields. The one being typed in goes to the top, so that its results show above the keyboard. */
export function KeyboardScroll({ children, ...props }: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const [keyboardHeight, setKeyboardHeight] = useState(0)

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', (event) =>
      setKeyboardHeight(event.endCoordinates.height),
    )
    const hidden = Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0))
    return () => [shown, hidden].forEach((subscription) => subscription.remove())
  }, [])

  // The field's label, above it, stays in sight.
  const raiseField = () =>
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current!, (_x, y) =>
      scroll.current?.scrollTo({ y: Math.max(0, y - MIN_TARGET) }),
    )

  return (
    <ScrollView
      ref={scroll}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      {...props}
    >
      {children}
      {keyboardHeight > 0 && <View style={{ height: keyboardHeight }} onLayout={raiseField} />}
    </ScrollView>
  )
}
