import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { CallManager, CallsState } from './CallManager'

export const CallsContext = createContext<CallManager | null>(null)

export function useCalls(): CallManager {
  const manager = use(CallsContext)
  if (!manager) throw new Error('useCalls requires a CallsProvider')
  return manager
}

export function useCallsState<Value>(selectValue: (state: CallsState) => Value): Value {
  return useStore(useCalls().store, selectValue)
}
