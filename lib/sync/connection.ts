import { focusManager, onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { AppState } from 'react-native'

/** Tells React Query of returns to the app and of the network. Returns its stop. */
export function reportFocusAndNetwork(): () => void {
  const note = ({ isConnected }: NetworkState) => onlineManager.setOnline(isConnected !== false)
  getNetworkStateAsync().then(note, () => {})
  const subscriptions = [
    addNetworkStateListener(note),
    AppState.addEventListener('change', (state) => state === 'active' && focusManager.onFocus()),
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}
