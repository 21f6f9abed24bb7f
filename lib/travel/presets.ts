import { FERRY_TOWNS } from '@/constants/knownTowns'
import { common, without } from '@/lib/lists'
import type { Mode } from '@/lib/strikes/model'
import type { Place, Travel } from './model'

const SELDOM_TAKEN: Mode[] = ['flight', 'ferry', 'taxi']

export const livesByFerry = ({ name, provinceCode }: Place): boolean =>
  FERRY_TOWNS[provinceCode]?.includes(name) ?? false

/** The ticked types that a new install marks "only for trips". */
export function presetOccasional({ sectors, towns }: Travel): Mode[] {
  if (without(sectors, SELDOM_TAKEN).length === 0) return []
  return without(common(SELDOM_TAKEN, sectors), towns.some(livesByFerry) ? ['ferry'] : [])
}
