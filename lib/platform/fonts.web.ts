import type { TextStyle } from 'react-native'
import type { Weight } from '@/constants/theme'
import { FONT_FILES } from './fontFiles'

const inter = (weight: Weight): TextStyle => ({ fontFamily: `Inter-${weight}, system-ui, sans-serif` })
const INTER = { light: inter('light'), regular: inter('regular'), semibold: inter('semibold') }

/** The browser swaps Inter in by itself, so text never waits and nothing is drawn twice. */
export const useFontStyles = (): Record<Weight, TextStyle> => INTER

/** Not through expo-font, which measures text again and again to see when a font has arrived. */
export function loadFonts(): void {
  for (const [name, address] of Object.entries(FONT_FILES))
    document.fonts.add(new FontFace(name, `url("${address}")`, { display: 'swap' }))
}
