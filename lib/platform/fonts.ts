import { loadAsync } from 'expo-font'
import type { TextStyle } from 'react-native'
import { create } from 'zustand'
import type { Weight } from '@/constants/theme'
import { FONT_FILES } from './fontFiles'

const SYSTEM: Record<Weight, TextStyle> = {
  light: { fontWeight: '300' },
  regular: {},
  semibold: { fontWeight: '600' },
}
const INTER: Record<Weight, TextStyle> = {
  light: { fontFamily: 'Inter-light' },
  regular: { fontFamily: 'Inter-regular' },
  semibold: { fontFamily: 'Inter-semibold' },
}

/** The system font stands in until Inter has loaded, so that text never waits. */
export const useFontStyles = create(() => SYSTEM)

export function loadFonts(): void {
  loadAsync(FONT_FILES).then(
    () => useFontStyles.setState(INTER, true),
    () => {},
  )
}
