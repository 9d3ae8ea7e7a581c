import { waitFor } from '@testing-library/react-native'
import { getNetworkStateAsync } from 'expo-network'
import { AppState } from 'react-native'

import { watchNetwork } from '@/lib/sync/watchNetwork'
import { useConnectionStore } from '@/state/connectionStore'

jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: jest.fn()
}))

it('finds the network again on a return to the foreground, without a network event', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false })
  watchNetwork()
  await waitFor(() => expect(useConnectionStore.getState().hasNetwork).toBe(false))
  getNetworkStateAsync.mockResolvedValue({ isConnected: true })
  const [, changeAppState] = AppState.addEventListener.mock.lastCall

  changeAppState('active')

  await waitFor(() => expect(useConnectionStore.getState().hasNetwork).toBe(true))
})
