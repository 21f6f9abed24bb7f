export const unique = <T>(items: readonly T[]): T[] => (items.length < 2 ? [...items] : [...new Set(items)])

export function intersects<T>(first: readonly T[], second: readonly T[]): boolean {
  for (let at = 0; at < first.length; at++) if (second.includes(first[at]!)) return true
  return false
}

export const common = <T>(first: readonly T[], second: readonly T[]): T[] =>
  first.filter((item) => second.includes(item))

export const without = <T>(items: readonly T[], unwanted: readonly T[]): T[] =>
  items.filter((item) => !unwanted.includes(item))

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? without(items, [item]) : [...items, item]

export type Group<T> = [T, ...T[]]

/** Groups in order of first appearance. Hermes has no Map.groupBy. */
export function groupBy<T>(items: readonly T[], keyOf: (item: T) => unknown): Group<T>[] {
  if (items.length < 2) return items.map((item) => [item])
  const groups = new Map<unknown, Group<T>>()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return [...groups.values()]
}

/** The items under each of their keys, in their order, and once under each. */
export function indexBy<T>(items: readonly T[], keysOf: (item: T) => readonly string[]): Map<string, T[]> {
  const index = new Map<string, T[]>()
  for (const item of items) {
    for (const key of keysOf(item)) {
      const under = index.get(key)
      if (!under) index.set(key, [item])
      else if (under[under.length - 1] !== item) under.push(item)
    }
  }
  return index
}

/** The first item with each key. */
export const uniqueBy = <T>(items: readonly T[], keyOf: (item: T) => unknown): T[] =>
  groupBy(items, keyOf).map(([first]) => first)

/** The whole numbers from `first` to `last`, both included. */
export function range(first: number, last: number): number[] {
  const numbers = []
  for (let number = first; number <= last; number++) numbers.push(number)
  return numbers
}

function compareRanks(first: number[], second: number[]): number {
  for (let at = 0; at < first.length; at++) if (first[at] !== second[at]) return first[at]! - second[at]!
  return 0
}

/** A copy in the order of each item's ranks, the first rank counting most. Equals keep their order, on Hermes too. */
export function sortedBy<T>(items: readonly T[], ranksOf: (item: T) => number[]): T[] {
  if (items.length < 2) return [...items]
  return items
    .map((item, index) => ({ item, index, ranks: ranksOf(item) }))
    .sort((a, b) => compareRanks(a.ranks, b.ranks) || a.index - b.index)
    .map(({ item }) => item)
}
