import type { ReactNode } from 'react'
import { KeyboardAvoidingView } from 'react-native'
import { layout } from '@/components/ui/layout'

/** An edge-to-edge window no longer shrinks for the keyboard, which would cover a screen's bottom bar. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.screen} testID="above-keyboard">
      {children}
    </KeyboardAvoidingView>
  )
}
