import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { createStore } from 'zustand/vanilla'

export const offlineStore = createStore<boolean>(() => false)

/** Keeps `offlineStore` current, and reports each return to the network. Returns its stop. */
export function watchConnection(onReconnect: () => void): () => void {
  const note = ({ isConnected }: NetworkState) => {
    const wasOffline = offlineStore.getState()
    offlineStore.setState(isConnected === false, true)
    if (wasOffline && isConnected) onReconnect()
  }
  getNetworkStateAsync().then(note, () => {})
  const subscription = addNetworkStateListener(note)
  return () => subscription.remove()
}
