import { onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'

import { selectIsOnline, useConnectionStore } from '@/state/connectionStore'

/** Ignores `isInternetReachable`, which is false on a plant network that reaches the backend. */
function storeNetworkState({ isConnected }: NetworkState): void {
  useConnectionStore.setState({ hasNetwork: isConnected !== false })
}

export function watchNetwork(): () => void {
  onlineManager.setEventListener((setOnline) =>
    useConnectionStore.subscribe((state) => setOnline(selectIsOnline(state)))
  )
  void getNetworkStateAsync().then(storeNetworkState)
  const subscription = addNetworkStateListener(storeNetworkState)
  return () => subscription.remove()
}
