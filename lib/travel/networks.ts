import { CITIES } from '@/constants/metroLines'
import { TRAM_PROVINCES } from '@/constants/regions'
import type { Mode } from '@/lib/strikes/model'

/** The types that only some provinces have. */
export const PROVINCES_WITH: Partial<Record<Mode, readonly string[]>> = {
  tram: TRAM_PROVINCES,
  metro: Object.values(CITIES).map(({ provinceCode }) => provinceCode),
}
