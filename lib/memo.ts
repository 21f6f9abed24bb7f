const MAX_ENTRIES = 5000

/** Remembers results by key. Keys can come from the feed, so the store is bounded. */
export function memoByKey<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const results = new Map<Key, Value>()
  return (key) => {
    let result = results.get(key)
    if (result === undefined) {
      if (results.size >= MAX_ENTRIES) results.clear()
      results.set(key, (result = compute(key)))
    }
    return result
  }
}

/** Remembers a result for as long as its immutable argument lives. */
export function memoByObject<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const results = new WeakMap<Key, Value>()
  return (key) => {
    let result = results.get(key)
    if (result === undefined) results.set(key, (result = compute(key)))
    return result
  }
}

/** Builds a table on first use, which keeps it out of the app's start. */
export function lazily<Value>(build: () => Value): () => Value {
  let value: Value | undefined
  return () => (value ??= build())
}
