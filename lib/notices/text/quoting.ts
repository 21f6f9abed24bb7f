import { fillers, ofThe } from './words/lexicon'
import { has, isSeparator, quote, splitAt, type Token } from './tokens'

const isWord = (word: Token) => !isSeparator(word) && !has([word], 'colon', 'open', 'close', 'ofThe')

/** Whether only fillers and marks lie between two words. */
function areNeighbours(first: Token, second: Token): boolean {
  const skipped =
    first.source
      .slice(first.end, second.start)
      .toLowerCase()
      .match(/[a-zà-ÿ\d]+/g) ?? []
  return skipped.every((word) => fillers.has(word) || ofThe.has(word))
}

const trimmed = (run: Token[]) => run.slice(run.findIndex(isWord), run.findLastIndex(isWord) + 1)

/** Several runs of words in the text's order, and nothing of what lies between them. */
export function quoteRuns(runs: readonly Token[][], joint = '; '): string {
  const inOrder = runs.flat().sort((a, b) => a.start - b.start || b.end - a.end)
  const words = inOrder.filter((word, at) => at === 0 || word.end > inOrder[at - 1]!.end)
  return splitAt(words, (word, at) => !areNeighbours(words[at - 1]!, word))
    .map((run) => quote(trimmed(run)))
    .filter(Boolean)
    .join(joint)
}
