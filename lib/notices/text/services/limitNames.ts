// What to call the depot, routes or staff that a strike is limited to.
import { unique } from '@/lib/lists'
import type { ClauseSubject } from '../subjects'
import { quote, saysWho, splitAt, type Token } from '../tokens'
import type { NamedLimit } from '../words/vocabulary'

/** The first tells a passenger most. */
const KINDS: NamedLimit['kind'][] = ['route', 'railway', 'terminus', 'depot', 'staff', 'unit']

function limitIn(word: Token): NamedLimit | undefined {
  const { meaning } = word
  if (meaning.kind === 'mode') return meaning.entry.limit
  if (meaning.kind !== 'lines') return 'limit' in meaning ? meaning.limit : undefined
  const codes = meaning.codes.map((code) => code.toUpperCase())
  return { kind: 'route', names: quote([word]).includes('/') ? [codes.join('/')] : codes }
}

/** Null unless each item of a list has a name of one kind, since "only" must leave nothing out. */
export function namedLimit({ words, lineIds }: ClauseSubject): NamedLimit | null {
  if (lineIds.length > 0) return null
  // Without an "and", commas narrow one item down: "personale viaggiante, linee vesuviane".
  const isList = words.some(({ kind }, at) => kind === 'and' && words.slice(at).some(saysWho))
  const items = splitAt(words, ({ kind }) => isList && (kind === 'and' || kind === 'comma'))
    .filter((item) => item.some(saysWho))
    .map((item) => item.flatMap((word) => limitIn(word) ?? []))
  for (const kind of KINDS) {
    const names = items.map((limits) => limits.flatMap((limit) => (limit.kind === kind ? limit.names : [])))
    if (names.every((some) => some.length > 0)) return { kind, names: unique(names.flat()) } as NamedLimit
  }
  return null
}
