// Rules that join tokens. Each is a regular expression whose letters are kinds of token.
import { memoByObject } from '@/lib/memo'
import { CLASSES, tokenOf, type BareKind, type Meaning, type Rule, type Step, type Token } from '../tokens'

export type GrammarRule = Rule & {
  /** Kinds, and inside brackets the CLASSES too, with the operators of a regular expression. */
  pattern: string
  /** What the matched tokens mean together. Null leaves them as they are. */
  read: (parts: Token[]) => Meaning | null
}

export const as = (kind: BareKind) => (): Meaning => ({ kind })

const letters = new Map<string, string>()
const FIRST_LETTER = 0x100

function letterOf(kind: string): string {
  const letter = letters.get(kind) ?? String.fromCharCode(FIRST_LETTER + letters.size)
  letters.set(kind, letter)
  return letter
}

const lettersOf = (name: string): string =>
  name in CLASSES ? CLASSES[name as keyof typeof CLASSES].map(letterOf).join('') : letterOf(name)

const compiled = memoByObject(
  ({ pattern }: GrammarRule) => new RegExp(pattern.replace(/[a-z]+/gi, lettersOf).replace(/\s/g, ''), 'g'),
)

const shapeOf = (tokens: Token[]) => tokens.map(({ kind }) => letterOf(kind)).join('')

/** Returns the same list if the rule joined nothing. */
function applied(rule: GrammarRule, tokens: Token[], shape: string, steps: Step[]): Token[] {
  const pattern = compiled(rule)
  let joined: Token[] | null = null
  let done = 0
  pattern.lastIndex = 0
  for (let match; (match = pattern.exec(shape));) {
    const parts = tokens.slice(match.index, pattern.lastIndex)
    const made = rule.read(parts)
    if (!made) {
      pattern.lastIndex = match.index + 1
      continue
    }
    steps.push({ rule: rule.name, tokens: parts, made })
    ;(joined ??= []).push(...tokens.slice(done, match.index), tokenOf(parts, made))
    done = pattern.lastIndex
  }
  return joined ? joined.concat(tokens.slice(done)) : tokens
}

/** Applies each rule once, in order, wherever it matches. */
export function rewrite(words: Token[], rules: GrammarRule[], steps: Step[]): Token[] {
  let tokens = words
  let shape = shapeOf(tokens)
  for (const rule of rules) {
    const next = applied(rule, tokens, shape, steps)
    if (next !== tokens) shape = shapeOf((tokens = next))
  }
  return tokens
}
