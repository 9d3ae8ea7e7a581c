import { useIsFocused } from 'expo-router'
import { updateDoc } from 'firebase/firestore'
import { useEffect } from 'react'
import { createStore } from 'zustand'

import { useIsForeground } from '@/lib/lifecycle/useIsForeground'
import { getDocument } from '@/lib/query/documents'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import type { Thread } from '@domain/messages/types'

import { useJobThread } from './useThreads'

export const visibleThreadStore = createStore<{ jobId: string | null }>(() => ({ jobId: null }))

/** While the user can see the thread of `jobId`, marks it as read and suppresses its banners. */
export function useVisibleThread(jobId: string): void {
  const { firestore } = useServices()
  const isOnline = useIsOnline()
  const isFocused = useIsFocused()
  const isVisible = useIsForeground() && isFocused
  const thread = useJobThread(jobId)

  useEffect(() => {
    if (!isVisible) return
    visibleThreadStore.setState({ jobId })
    return () => visibleThreadStore.setState({ jobId: null })
  }, [isVisible, jobId])

  useEffect(() => {
    if (!isVisible || !isOnline || !thread?.unreadCount) return
    // The rules deny this if a newer message has arrived; the effect then runs for that message.
    const readMarker = { unreadCount: 0, lastMessageId: thread.lastMessageId }
    updateDoc(getDocument<Thread>(firestore, 'threads', thread.id), readMarker).catch(console.warn)
  }, [firestore, isOnline, isVisible, thread])
}
