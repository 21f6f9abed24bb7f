import { DarkTheme, ThemeProvider as NavigationTheme } from 'expo-router'
import { useMemo, type ReactNode } from 'react'
import { ThemeProvider as PaperTheme, useTheme } from 'react-native-paper'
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
  primary: colours.accent,
  onPrimary: colours.background,
  background: colours.background,
  surface: colours.card,
  onSurface: colours.text,
}

/** Gives the navigator and Paper the app's own colours. */
export function Themes({ children }: { children: ReactNode }) {
  const scale = useReducedMotion() ? 0 : 1
  // Built on Paper's default, since importing its dark theme would bundle all of Paper.
  const base = useTheme()
  const paper = useMemo(
    () => ({ ...base, dark: true, colors: { ...base.colors, ...paperColours }, animation: { scale } }),
    [base, scale],
  )
  return (
    <NavigationTheme value={navigation}>
      <PaperTheme theme={paper}>{children}</PaperTheme>
    </NavigationTheme>
  )
}
