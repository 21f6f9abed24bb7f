// The calendar writes "Filt Cgil, Uiltrasporti" where the register writes "OSR FILT-CGIL/UILT-UIL".
import { memoByKey } from '@/lib/memo'

/** Confederations whose branches go by many names. The first that fits is taken. */
const FAMILIES = Object.entries({
  cgil: /cgil|\bfilt\b/,
  cisl: /cisl|\bfit\b/,
  uil: /\buil|\buitrasporti/,
  confail: /confail/,
  cisal: /cisal|faisa/,
  fast: /\bfast\b/,
  assembly: /assemblea/,
  sicobas: /\b(?:si|intercategoriale) cobas/,
})

/** What only says which branch or trade of a union it is. */
const BRANCH =
  /\b(?:os[a-z]?|ooss|rs[au]|conf\w*zione|conf|lavoro privato|lp|trasporti|autoferro\w*|ferrovie\w*|tpl|taxi)\b/g

function keyOf(name: string): string {
  const words = name.replace(/\./g, '').replace(/[^a-z\d]+/g, ' ')
  const family = FAMILIES.find(([, pattern]) => pattern.test(words))?.[0]
  return (
    family ??
    /\b(?:ugl|usb|cub|sgb|orsa|flai|slai)\b/.exec(words)?.[0] ??
    words.replace(BRANCH, '').replace(/ /g, '')
  )
}

/** One key for each union in a field, equal across its spellings. The one that called the strike comes first. */
export const unionKeys = memoByKey((unions: string): string[] =>
  unions
    .toLowerCase()
    .split(/[,/+|]/)
    .map(keyOf)
    .filter(Boolean),
)

/** A name may come with its initials, or cut short. Several unions are some kind of "Cobas". */
const holdsName = (key: string, part: string) =>
  key === part || (part.length > 4 && part !== 'cobas' && key.includes(part))

export const sharesKey = (keys: string[], others: string[]): boolean =>
  keys.some((key) => others.some((other) => holdsName(key, other) || holdsName(other, key)))
