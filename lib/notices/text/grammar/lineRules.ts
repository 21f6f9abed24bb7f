// Lines and routes. They go first, since "metro a" and "linea 14" look like the start of a time.
import { has, meaningsOf, quote, type Meaning, type Token } from '../tokens'
import type { GrammarRule } from './rewrite'

const isCode = ({ kind }: Token) =>
  kind === 'at' || kind === 'letter' || kind === 'number' || kind === 'metroLine'

function readLines(parts: Token[]): Meaning | null {
  const modes = meaningsOf(parts, 'mode').flatMap(({ entry }) => entry.modes)
  if (modes.some((mode) => mode !== 'metro')) return null
  return { kind: 'lines', codes: parts.filter(isCode).map(({ key }) => key), ofMetro: modes.length > 0 }
}

/** Two numbers could be hours, unless they count from one. */
function areCounted(parts: Token[]): boolean {
  const numbers = meaningsOf(parts, 'number').map(({ whole }) => whole)
  if (parts[0]!.kind === 'from') return numbers[0] === 1
  const isList = numbers.length > 2 || (numbers[0] === 1 && !has(parts, 'slash'))
  return isList && numbers.every((whole, at) => whole === numbers[0]! + at)
}

/** "A" is a line unless a place or a time follows, and a number unless it opens a range or a length. */
const LETTER = '(at (?![name unknown chatter national neutral local hour EDGE]) | letter | metroLine)'
const NUMBER = 'number (?![hour minutes month TO] | dash [FIGURE] (?!dash) | slash [FIGURE])'
const CODE = `(${LETTER} | ${NUMBER})`

export const LINE_RULES: GrammarRule[] = [
  {
    name: 'routes joined by hyphens',
    pattern: 'line number (dash number)+ (?![dash slash])',
    read: (parts) => (/^linee \S+$/i.test(quote(parts)) ? readLines(parts) : null),
    examples: { 'dalle 9 alle 13 linee 5-14-19': 'lines 5 14 19' },
  },
  {
    name: 'lines by their codes',
    pattern: `(mode? line mode? | mode) law? ${CODE} ([comma and slash] ${CODE})* | line law? ${CODE} ([comma and slash] ${CODE})*`,
    read: readLines,
    examples: {
      'metro a dalle 8.30 alle 12.30': 'metro lines a',
      'linee A e B 9-13': 'lines a b',
      'dalle 9 alle 13 linea 46/b': 'lines 46 b',
      'metropolitana linea 2: 24 ore': 'metro lines 2',
    },
  },
  {
    name: 'zones or groups that are numbered in a row',
    pattern:
      '(?<=[neutral placeWord unit garage offices part operating unknown]) (law? number ([COMMA] number)+ | from number at number) (?![COMMA]? [FIGURE month hour TO])',
    read: (parts) => (areCounted(parts) ? { kind: 'unknown' } : null),
    examples: {
      'dalle 9 alle 13 nelle zone 1-2-3': 'unknown',
      'dalle 9 alle 13 nei settori da 1 a 4': 'unknown',
    },
  },
  {
    name: 'a line by its sign',
    pattern: 'metroLine',
    read: (parts) => ({ kind: 'lines', codes: [parts[0]!.key], ofMetro: true }),
    examples: { 'M1 dalle 9 alle 13': 'metro lines m1' },
  },
]
