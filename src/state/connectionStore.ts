import { create } from 'zustand'

interface ConnectionState {
  /** As the operating system reports it. */
  hasNetwork: boolean
  /** False after a heartbeat times out, until one is acknowledged. */
  isServerResponding: boolean
}

export const useConnectionStore = create<ConnectionState>()(() => ({
  hasNetwork: true,
  isServerResponding: true
}))

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isServerResponding
}

export function useIsOnline(): boolean {
  return useConnectionStore(selectIsOnline)
}
