import { DarkTheme, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { colours } from '@/constants/theme'

const theme = {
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

export function NavigationTheme({ children }: { children: ReactNode }) {
  return <ThemeProvider value={theme}>{children}</ThemeProvider>
}
