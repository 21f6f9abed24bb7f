import { onlineManager } from '@tanstack/react-query'
import { AxiosError } from 'axios'
import { now } from '@/lib/clock'
import { createLocalScheduler } from '@/lib/reminders/localScheduler'
import { deliveryStore } from '@/lib/reminders/reconcile'
import { scheduler } from '@/lib/reminders/scheduler'
import { remindersStore } from '@/lib/reminders/store'
import { preferencesStore } from '@/lib/storage/preferences'
import { feedClient, registerClient } from '@/lib/sync/download'
import { feedCacheStore, queryClient } from '@/lib/sync/feedCache'
import { refreshFailureStore } from '@/lib/refresh/refresh'
import { phone } from './phone'

/** Each file's stand-in: its text, or a function that returns or throws. The register is unreachable unless a test sets it. */
export const calendar = { answer: '[]', requests: 0 }
export const register = { answer: null, requests: 0 }

const adapterOf = (file) => async (config) => {
  file.requests++
  if (!phone.isOnline || file.answer === null) throw new AxiosError('Network Error', 'ERR_NETWORK')
  const data = typeof file.answer === 'function' ? await file.answer() : file.answer
  return { status: 200, statusText: 'OK', headers: {}, config, data }
}

/** Forgets what the app holds in memory, as being killed does. */
export function restartApp() {
  queryClient.clear()
  onlineManager.setOnline(true)
  for (const store of [
    preferencesStore,
    remindersStore,
    feedCacheStore,
    deliveryStore,
    refreshFailureStore,
  ]) {
    store.setState(store.getInitialState(), true)
  }
}

export function resetDevice() {
  // Tests read the fault log from the disk.
  jest.spyOn(console, 'info').mockImplementation(() => {})
  Object.assign(phone, {
    language: 'en',
    isOnline: true,
    canRead: true,
    writesLeft: Infinity,
    disk: new Map(),
  })
  Object.assign(calendar, { answer: '[]', requests: 0 })
  Object.assign(register, { answer: null, requests: 0 })
  // No test may reach the real files.
  Object.assign(feedClient.defaults, { baseURL: 'http://127.0.0.1:1/', adapter: adapterOf(calendar) })
  Object.assign(registerClient.defaults, { baseURL: 'http://127.0.0.1:1/', adapter: adapterOf(register) })
  Object.assign(scheduler, createLocalScheduler(now), { rings: true })
  restartApp()
}

export function savePreferences(preferences = {}) {
  phone.disk.set(
    'preferences',
    JSON.stringify({ version: 1, data: { onboarded: true, regionCodes: ['03'], ...preferences } }),
  )
}

export const saved = (key) => JSON.parse(phone.disk.get(key)).data
