import { useEffect } from 'react'
import { create } from 'zustand'

const useSuspensionStore = create<{ holderCount: number }>()(() => ({ holderCount: 0 }))

function changeHolderCount(change: number): void {
  useSuspensionStore.setState(({ holderCount }) => ({ holderCount: holderCount + change }))
}

/** Keeps speech recognition off the microphone while `isSuspended` is true, as during a call. */
export function useVoiceSuspension(isSuspended: boolean): void {
  useEffect(() => {
    if (!isSuspended) return
    changeHolderCount(1)
    return () => changeHolderCount(-1)
  }, [isSuspended])
}

export function useIsVoiceSuspended(): boolean {
  return useSuspensionStore(({ holderCount }) => holderCount > 0)
}
