import type { ParseKeys } from 'i18next'
import type { Operator } from '@/constants/operators'
import type { Wording } from './wording'

/** What a company does, for someone who does not know its name. It is written to follow the name. */
export function operatorGloss({ t }: Wording, { id, role, work, waters, coaches }: Operator): string {
  const kind = role === 'ground' ? work : (role ?? coaches ?? waters?.[0])
  // Land operators each have their own. Of the rest, only airlines are of no kind above.
  return t([`gloss.${id}`, `glossOfKind.${kind ?? 'airline'}`] as ParseKeys[])
}
