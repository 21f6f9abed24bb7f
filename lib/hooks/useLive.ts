import { replaceEqualDeep } from '@tanstack/react-query'
import { useMemo, useSyncExternalStore } from 'react'
import { screenClock } from '@/lib/clock'
import type { Day, Instant } from '@/lib/time/days'
import { romeDay } from '@/lib/time/rome'

function readerOf<Value>(compute: (now: Instant) => Value): () => Value {
  let last: { now: Instant; value: Value } | undefined
  return () => {
    const now = screenClock.getState()
    if (last?.now !== now) last = { now, value: replaceEqualDeep(last?.value, compute(now)) }
    return last.value
  }
}

/** A value that depends on the time. Its unchanged parts keep their identity, so a tick redraws only what changed. */
export function useLive<Value>(compute: (now: Instant) => Value): Value {
  const read = useMemo(() => readerOf(compute), [compute])
  return useSyncExternalStore(screenClock.subscribe, read)
}

export const useToday = (): Day => useLive(romeDay)
