// Looking ahead in a list of words.
import type { Meaning, Word } from './words'

export type Kind = Meaning['kind']
export type Found<Value> = { value: Value; end: number } | null

export const kindAt = (words: Word[], at: number) => words[at]?.meaning.kind

// Bounded, so that a text of nothing but fillers is still read in linear time.
const MAX_SKIP = 8

export function skip(words: Word[], start: number, kinds: Kind[]): number {
  let at = start
  while (at < words.length && at < start + MAX_SKIP && kinds.includes(words[at]!.meaning.kind)) at++
  return at
}

export function wholeNumberAt(words: Word[], at: number): number | null {
  const meaning = words[at]?.meaning
  return meaning?.kind === 'number' && meaning.fraction === null ? meaning.whole : null
}
