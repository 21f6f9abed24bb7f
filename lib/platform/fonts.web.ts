import { FontDisplay, loadAsync } from 'expo-font'
import type { TextStyle } from 'react-native'
import type { Weight } from '@/constants/theme'
import { FONT_FILES } from './fontFiles'

const inter = (weight: Weight): TextStyle => ({ fontFamily: `Inter-${weight}, system-ui, sans-serif` })
const INTER = { light: inter('light'), regular: inter('regular'), semibold: inter('semibold') }

/** The browser swaps Inter in by itself, so text never waits and nothing is drawn twice. */
export const useFontStyles = (): Record<Weight, TextStyle> => INTER

export function loadFonts(): void {
  const faces = Object.entries(FONT_FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }])
  loadAsync(Object.fromEntries(faces)).catch(() => {})
}
