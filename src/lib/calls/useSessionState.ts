import { createStore, useStore } from 'zustand'

import type { CallSession } from './CallSession'
import type { CallState } from './callStore'

const EMPTY_STORE = createStore(() => null)

/** For a hook that also runs outside a call; `selectValue` then receives null. */
export function useSessionState<Value>(
  session: CallSession | null,
  selectValue: (state: CallState | null) => Value
): Value {
  return useStore(session?.store ?? EMPTY_STORE, selectValue)
}
