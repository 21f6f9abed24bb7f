// Rules that join tokens. Each is a regular expression whose letters are kinds of token.
import { memoByKey, memoByObject } from '@/lib/memo'
import {
  CLASSES,
  tokenOf,
  type BareKind,
  type Meaning,
  type Rule,
  type RuleStep,
  type Token,
} from '../tokens'

export type GrammarRule = Rule & {
  /** Kinds, and inside brackets the CLASSES too, with the operators of a regular expression. */
  pattern: string
  /** What the matched tokens mean together. Null leaves them as they are. */
  read: (parts: Token[]) => Meaning | null
  /** The tokens stay, and what was read goes after the first: it is a mark that the writer left out. */
  inserts?: true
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

const inLetters = memoByKey((part: string) => part.replace(/[a-zA-Z]+/g, lettersOf))

const compiled = memoByObject(
  ({ pattern }: GrammarRule) => new RegExp(pattern.split(' ').map(inLetters).join(''), 'g'),
)

const shapeOf = (tokens: Token[]) =>
  tokens.map((token) => letters.get(token.kind) ?? letterOf(token.kind)).join('')

function applied(rule: GrammarRule, tokens: Token[], shape: string, steps: RuleStep[]): Token[] {
  const pattern = compiled(rule)
  const joined: Token[] = []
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
    const first = parts[0]!
    const replacement = rule.inserts
      ? [first, { ...tokenOf([first], made), start: first.end }]
      : [tokenOf(parts, made)]
    joined.push(...tokens.slice(done, match.index), ...replacement)
    if (rule.inserts) pattern.lastIndex = match.index + 1
    done = pattern.lastIndex
  }
  return joined.concat(tokens.slice(done))
}

/** Makes a function that applies each rule once, in order, wherever it matches. */
export function rewriter(rules: GrammarRule[]): (words: Token[], steps: RuleStep[]) => Token[] {
  // Most notices differ only in their figures, so the search for a shape's next rule is remembered.
  const nextRules = rules.map((_, first) =>
    memoByKey((shape: string) => {
      let at = first
      while (at < rules.length && shape.search(compiled(rules[at]!)) < 0) at++
      return at
    }),
  )
  return (words, steps) => {
    let tokens = words
    for (let at = 0; at < rules.length; at++) {
      const shape = shapeOf(tokens)
      at = nextRules[at]!(shape)
      if (at < rules.length) tokens = applied(rules[at]!, tokens, shape, steps)
    }
    return tokens
  }
}
