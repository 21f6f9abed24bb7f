/** A trie of word sequences, for matching names and phrases as whole words. */
type Phrases<Value> = { value?: Value; next?: Map<string, Phrases<Value>> }

/** Most nodes are leaves, which go without a map. */
export const noPhrases = <Value>(): Phrases<Value> => ({ value: undefined, next: undefined })

/** The node for a sequence of words, made if it is new. */
export function phraseNode<Value>(root: Phrases<Value>, words: readonly string[]): Phrases<Value> {
  let node = root
  for (let at = 0; at < words.length; at++) {
    const next = (node.next ??= new Map<string, Phrases<Value>>())
    let child = next.get(words[at]!)
    if (!child) next.set(words[at]!, (child = noPhrases<Value>()))
    node = child
  }
  return node
}

/** The longest phrase that starts at `start`. An empty word is a filler, and is skipped inside a phrase. */
export function longestPhrase<Value>(
  root: Phrases<Value>,
  words: readonly string[],
  start: number,
): { value: Value; end: number } | undefined {
  let found
  let node = root.next?.get(words[start]!)
  for (let at = start + 1; node; at++) {
    if (node.value !== undefined) found = { value: node.value, end: at }
    if (!node.next) break
    while (words[at] === '') at++
    node = node.next.get(words[at]!)
  }
  return found
}
