import type { Weight } from '@/constants/theme'

export const FONT_FILES: Record<`Inter-${Weight}`, number> = {
  'Inter-light': require('@/generated/Inter_300Light.ttf'),
  'Inter-regular': require('@/generated/Inter_400Regular.ttf'),
  'Inter-semibold': require('@/generated/Inter_600SemiBold.ttf'),
}
