// What the user has set. It cannot be downloaded again, so it is kept twice and never written over blind.
import type * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { serial } from '@/lib/serial'
import { logFault } from './faultLog'
import { onChangeElsewhere } from './otherWindows'
import { readRecord, writeRecord, type Migration, type Read } from './records'

type StorageProblem = 'unreadable' | 'newer' | 'damaged' | 'unsaved'

type UserState<Value> = { value: Value; loaded: boolean; problem: StorageProblem | null }

type UserStore<Value> = StoreApi<UserState<Value>> & {
  /** Reads the record once, and tries again whatever failed before. */
  load(): Promise<void>
  /** Applies a change at once. A save that fails shows in `problem`. */
  update(change: (value: Value) => Value): Promise<void>
}

/** False while storage may hold something that `value` lacks. */
export const reflectsStorage = ({ loaded, problem }: UserState<unknown>): boolean =>
  loaded && problem !== 'unreadable' && problem !== 'newer'

export function createUserStore<Value>(
  key: string,
  schema: z.ZodType<Value>,
  migrations: Migration[] = [],
): UserStore<Value> {
  const copyKey = `${key}.copy`
  const store = createStore<UserState<Value>>(() => ({
    value: schema.parse({}),
    loaded: false,
    problem: null,
  }))
  let changesBeforeLoad: ((value: Value) => Value)[] = []

  const isRead = () => store.getState().loaded && store.getState().problem !== 'unreadable'

  const save = serial(async () => {
    if (!reflectsStorage(store.getState())) return
    const { value, problem } = store.getState()
    try {
      await writeRecord(key, value, migrations)
      await writeRecord(copyKey, value, migrations)
      if (problem === 'unsaved') store.setState({ problem: null })
    } catch (error) {
      store.setState({ problem: 'unsaved' })
      void logFault(`write ${key}`, error)
    }
  })

  async function readEither(): Promise<Read<Value>> {
    const main = await readRecord(key, schema, migrations)
    if (main.cause) void logFault(`read ${key}`, main.cause)
    if (main.status !== 'damaged' && main.status !== 'absent') return main
    const copy = await readRecord(copyKey, schema, migrations)
    return copy.status === 'absent' ? main : copy
  }

  const load = serial(async () => {
    if (!isRead()) {
      const { status, value = schema.parse({}) } = await readEither()
      const problem = status === 'ok' || status === 'absent' ? null : status
      store.setState({
        value: changesBeforeLoad.reduce((changed, change) => change(changed), value),
        loaded: true,
        problem,
      })
    }
    if (isRead() && (changesBeforeLoad.length > 0 || store.getState().problem === 'unsaved')) {
      changesBeforeLoad = []
      await save()
    }
  })

  function update(change: (value: Value) => Value): Promise<void> {
    if (!isRead()) changesBeforeLoad.push(change)
    store.setState({ value: change(store.getState().value) })
    return save()
  }

  onChangeElsewhere(key, async () => {
    const read = await readRecord(key, schema, migrations)
    if (read.status === 'newer') store.setState({ problem: read.status })
    if (read.status === 'ok' && isRead()) store.setState({ value: read.value, problem: null })
  })

  return { ...store, load, update }
}
