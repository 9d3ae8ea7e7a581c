import { onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { AppState } from 'react-native'

import { selectIsOnline, useConnectionStore } from '@/state/connectionStore'

/** Ignores `isInternetReachable`, which is false on a plant network that reaches the backend. */
function storeNetworkState({ isConnected }: NetworkState): void {
  useConnectionStore.setState({ hasNetwork: isConnected !== false })
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(storeNetworkState)
}

export function watchNetwork(): () => void {
  onlineManager.setEventListener((setOnline) =>
    useConnectionStore.subscribe((state) => setOnline(selectIsOnline(state)))
  )
  refreshNetworkState()
  const networkSubscription = addNetworkStateListener(storeNetworkState)
  // Android reports no network while it blocks a background app, and sends no event when that ends.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshNetworkState()
  })
  return () => {
    networkSubscription.remove()
    appStateSubscription.remove()
  }
}
