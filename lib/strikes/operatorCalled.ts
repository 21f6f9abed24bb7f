import { OPERATORS, type Operator } from '@/constants/operators'
import type { Mode } from '@/constants/modes'
import { indexBy } from '@/lib/lists'
import { memoByKey } from '@/lib/memo'

export const LEGAL_FORM = /[\s,]+(?:s\.?p\.?a|s\.?r\.?l|s\.?c\.?a\.?r\.?l|ltd|limited)\.?\s*$/i

/** A name with no case, accents, spacing or legal form: "Easy Jet" is "easyJet Ltd". */
export const spellingKey = (name: string): string =>
  name
    .toLowerCase()
    .replace(LEGAL_FORM, '')
    .replace(/\s(?:e|and)\s/g, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s.,&'’"()/-]/g, '')

const operatorsByKey = memoByKey((mode: Mode) =>
  indexBy(
    OPERATORS.filter(({ modes }) => modes.includes(mode)),
    ({ name, matchNames, sharedNames = [] }) => [name, ...matchNames, ...sharedNames].map(spellingKey),
  ),
)

/** The operator that a whole name stands for. None if it is unknown, or if several of that mode share it. */
export function operatorCalled(name: string, mode: Mode): Operator | undefined {
  const meant = operatorsByKey(mode).get(spellingKey(name)) ?? []
  return meant.length === 1 ? meant[0] : undefined
}
