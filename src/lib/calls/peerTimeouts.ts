import type { CallState, CallStore, PeerState } from './callStore'

export const CONNECT_TIMEOUT_MS = 20_000
export const RECONNECT_TIMEOUT_MS = 45_000

const TIMEOUTS: Partial<Record<PeerState, { durationMs: number; nextState: PeerState }>> = {
  connecting: { durationMs: CONNECT_TIMEOUT_MS, nextState: 'unreachable' },
  reconnecting: { durationMs: RECONNECT_TIMEOUT_MS, nextState: 'lost' }
}

/** Times out the store's `peerState` from the answer onwards. Returns the function that stops it. */
export function startPeerTimeouts(store: CallStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined

  function restartTimer({ peerState, call }: CallState): void {
    clearTimeout(timer)
    const timeout = TIMEOUTS[peerState]
    if (!timeout || call.status !== 'active') return
    timer = setTimeout(() => store.setState({ peerState: timeout.nextState }), timeout.durationMs)
  }

  restartTimer(store.getState())
  const unsubscribe = store.subscribe((state, { peerState, call }) => {
    if (state.peerState !== peerState || state.call.status !== call.status) restartTimer(state)
  })
  return () => {
    unsubscribe()
    clearTimeout(timer)
  }
}
