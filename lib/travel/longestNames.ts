/** In words. */
const LONGEST_NAME = 6

/** Typed words, with each run of them that is a name joined into one, as long as it can be. */
export function joinNames(words: string[], isName: (key: string) => unknown): string[] {
  const keys: string[] = []
  for (let start = 0, end; start < words.length; start = end) {
    end = Math.min(words.length, start + LONGEST_NAME)
    while (end > start + 1 && !isName(words.slice(start, end).join(''))) end--
    keys.push(words.slice(start, end).join(''))
  }
  return keys
}
