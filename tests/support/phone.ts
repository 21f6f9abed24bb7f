// The state of the stand-in phone, which outlives a restart of the app.

export const phone = {
  language: 'en',
  timeZone: 'Europe/Rome',
  isOnline: true,
  canRead: true,
  writesLeft: Infinity,
  disk: new Map(),
}

export const storage = {
  async getItem(key) {
    if (!phone.canRead) throw new Error('disk I/O error')
    return phone.disk.get(key) ?? null
  },
  async setItem(key, value) {
    if (phone.writesLeft-- <= 0) throw new Error('database or disk is full')
    phone.disk.set(key, value)
  },
}

const listeners = new Set()

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: phone.isOnline }),
  addNetworkStateListener(listener) {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  },
}

export function setOnline(isOnline) {
  phone.isOnline = isOnline
  for (const listener of listeners) listener({ isConnected: isOnline })
}

export const tasks = new Map()
