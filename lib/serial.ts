/** Runs a job one at a time. Calls made during a run share one more run, which starts after it. */
export function serial<Result>(job: () => Promise<Result>): () => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve()
  let waiting: Promise<Result> | null = null
  return () => {
    waiting ??= last.then(() => {
      waiting = null
      return job()
    })
    last = waiting.catch(() => {})
    return waiting
  }
}
