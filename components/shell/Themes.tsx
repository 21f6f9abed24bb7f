import { DarkTheme, ThemeProvider as NavigationTheme } from 'expo-router'
import { useMemo, type ReactNode } from 'react'
import { MD3DarkTheme, ThemeProvider as PaperTheme } from 'react-native-paper'
import { colours } from '@/constants/theme'
import { useReducedMotion } from '@/lib/hooks/useReducedMotion'

const navigation = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colours.accent,
    background: colours.background,
    card: colours.bars,
    text: colours.text,
    border: colours.hairline,
  },
}

const paperColours = {
  ...MD3DarkTheme.colors,
  primary: colours.accent,
  onPrimary: colours.background,
  background: colours.background,
  surface: colours.card,
  onSurface: colours.text,
}

/** Gives the navigator and Paper the app's own colours. */
export function Themes({ children }: { children: ReactNode }) {
  const scale = useReducedMotion() ? 0 : 1
  const paper = useMemo(() => ({ ...MD3DarkTheme, colors: paperColours, animation: { scale } }), [scale])
  return (
    <NavigationTheme value={navigation}>
      <PaperTheme theme={paper}>{children}</PaperTheme>
    </NavigationTheme>
  )
}
