import { colours } from '@/constants/theme'
import { useReducedMotion } from '@/lib/hooks/useReducedMotion'

const MOVING = {
  dark: true,
  colors: {
    primary: colours.accent,
    onPrimary: colours.background,
    background: colours.background,
    surface: colours.card,
    onSurface: colours.text,
  },
}
const STILL = { ...MOVING, animation: { scale: 0 } }

/** Given to each of Paper's controls. A provider at the root would load Paper with Today, which has none. */
export const usePaperTheme = () => (useReducedMotion() ? STILL : MOVING)
