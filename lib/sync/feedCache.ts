// The one query client, and the saving and restoring of the two files that it holds.
import { QueryClient } from '@tanstack/react-query'
import * as z from 'zod'
import { createStore } from 'zustand/vanilla'
import { strikesIn } from '@/lib/answers/joined'
import { now } from '@/lib/clock'
import { without } from '@/lib/lists'
import { serial } from '@/lib/serial'
import { logFault } from '@/lib/storage/faultLog'
import { readRecord, wroteRecord, writeRecord } from '@/lib/storage/records'
import type { Strike } from '@/lib/strikes/model'
import { FILE_KEYS, FORMATS, NOT_SYNCED, type Feed, type FileKey, type SavedFile } from './feedFormat'

const MARK_KEY = 'feed.outdated'
/** Says that the strikes on disk are older than those that reminders were planned from. */
const MARK = 'outdated'

export const queryClient = new QueryClient({
  // By default an offline query pauses without an error, and unused data is thrown away.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, structuralSharing: false },
  },
})

type FeedCache = {
  /** A file is here once its record has been read, whatever that held. */
  onDisk: { [Key in FileKey]?: SavedFile<FileKey> }
  unsaved: FileKey[]
  /** The calendar has been downloaded since the app started. */
  hasSynced: boolean
  isMarked: boolean
  /** The mark, when not even that could be written. */
  unwrittenMark: string | null
  /** The strikes that the latest sync began with, and the end of both its downloads. */
  lastSync: { before: Strike[]; ended: Promise<unknown> } | null
}

export const feedCacheStore = createStore<FeedCache>(() => ({
  onDisk: {},
  unsaved: [],
  hasSynced: false,
  isMarked: false,
  unwrittenMark: null,
  lastSync: null,
}))

export const savedFile = <Key extends FileKey>(key: Key): SavedFile<Key> =>
  queryClient.getQueryData([key]) ?? NOT_SYNCED

export const currentFeed = (): Feed => ({ ...savedFile('feed'), register: savedFile('register').snapshot })

export const currentStrikes = (): Strike[] => strikesIn(currentFeed(), now())

/** Null where strikes failed to load, since planning without them would cancel their reminders. */
export async function strikesToPlan(): Promise<Strike[] | null> {
  const { lastSync } = feedCacheStore.getState()
  // The file that is still on its way may take back what the other has brought.
  if (lastSync && lastSync.before !== currentStrikes()) await lastSync.ended
  const { snapshot, sync, register } = currentFeed()
  const lostRegister = savedFile('register').sync.outdated && !feedCacheStore.getState().hasSynced
  return (snapshot || (register && !sync.outdated)) && !lostRegister ? currentStrikes() : null
}

const hold = (key: FileKey, file: SavedFile<FileKey>) =>
  queryClient.setQueryData([key], file, { updatedAt: Date.parse(file.sync.lastAttemptAt) })

const doubt = (key: FileKey, file = savedFile(key)) =>
  hold(key, { ...file, sync: { ...file.sync, outdated: true } })

const noteOnDisk = (key: FileKey, file: SavedFile<FileKey>) =>
  feedCacheStore.setState(({ onDisk }) => ({ onDisk: { ...onDisk, [key]: file } }))

/** Heeds the mark of an earlier run that had newer strikes, and could not save them. */
export function heedOutdatedMarks(marks: unknown[]): void {
  if (marks.includes(MARK) && !feedCacheStore.getState().hasSynced) doubt('feed')
}

/** Reads a record once, or again if storage failed. */
export async function loadFile(key: FileKey): Promise<void> {
  if (feedCacheStore.getState().onDisk[key]) return
  const { schema, migrations } = FORMATS[key]
  const { status, value, cause } = await readRecord<SavedFile<FileKey>>(key, schema, migrations)
  if (feedCacheStore.getState().onDisk[key]) return
  if (cause) void logFault(`read ${key}`, cause)
  const hasNewer = savedFile(key).snapshot !== null
  // Only the saved copy knows what changed when, so the next download is read against that.
  if (value) hold(key, value)
  const isLost = !value && status !== 'absent'
  if (hasNewer ? value : isLost) doubt(key)
  if (status !== 'unreadable') noteOnDisk(key, value ?? NOT_SYNCED)
}

export const loadFeed = serial(async () => {
  const lacking = FILE_KEYS.filter((key) => !savedFile(key).snapshot)
  const [mark] = await Promise.all([readRecord(MARK_KEY, z.string()), ...lacking.map(loadFile)])
  feedCacheStore.setState({ isMarked: mark.value === MARK })
  heedOutdatedMarks([mark.value])
})

const updateMark = serial(async () => {
  const { onDisk, unsaved, hasSynced, isMarked } = feedCacheStore.getState()
  const isBehind = unsaved.some((key) => onDisk[key]?.snapshot?.strikes !== savedFile(key).snapshot?.strikes)
  if (isBehind !== isMarked && (isBehind || hasSynced) && (await wroteRecord(MARK_KEY, isBehind ? MARK : '')))
    feedCacheStore.setState({ isMarked: isBehind })
  feedCacheStore.setState((state) => ({ unwrittenMark: isBehind && !state.isMarked ? MARK : null }))
})

/** Goes on with a file, and saves it if that can be done. */
export async function saveFile<Key extends FileKey>(key: Key, file: SavedFile<Key>): Promise<void> {
  hold(key, file)
  if (!file.snapshot && !file.sync.pauseFor) return
  if (key === 'feed' && !file.sync.lastError) feedCacheStore.setState({ hasSynced: true })
  try {
    if (!feedCacheStore.getState().onDisk[key]) throw new Error('the saved copy has yet to be read')
    await writeRecord(key, file, FORMATS[key].migrations)
    noteOnDisk(key, file)
    feedCacheStore.setState(({ unsaved }) => ({ unsaved: without(unsaved, [key]) }))
  } catch (error) {
    feedCacheStore.setState(({ unsaved }) => ({ unsaved: [...without(unsaved, [key]), key] }))
    void logFault(`write ${key}`, error)
    // A disk that is full now may also have refused an earlier run's strikes, and its mark.
    if (key === 'feed' && !feedCacheStore.getState().hasSynced) doubt(key)
  }
  await updateMark()
}
