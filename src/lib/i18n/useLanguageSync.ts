import { updateDoc, waitForPendingWrites } from 'firebase/firestore'
import { useEffect } from 'react'

import { getDocument } from '@/lib/query/documents'
import { useServices } from '@/services/services'
import { usePreferencesStore } from '@/state/preferencesStore'
import { useSessionStore } from '@/state/sessionStore'
import type { User } from '@domain/team/types'

import { setPendingLanguage } from './useLanguage'

/**
 * Writes the member's pending language to their `users` document. Firestore queues an offline write
 * in memory only, so the write is repeated at each launch until the server acknowledges it.
 */
export function useLanguageSync(): void {
  const { firestore } = useServices()
  const user = useSessionStore(({ session }) => (session.status === 'active' ? session.user : null))
  const language = usePreferencesStore(({ pendingLanguages }) => user && pendingLanguages[user.id])
  const userId = user?.id
  const sessionLanguage = user?.language

  useEffect(() => {
    if (!userId || !language) return
    updateDoc(getDocument<User>(firestore, 'users', userId), { language }).catch(console.warn)
  }, [firestore, userId, language])

  useEffect(() => {
    if (!userId || language !== sessionLanguage) return
    let isCurrent = true
    // `sessionLanguage` also reflects a local write that the server has not acknowledged.
    waitForPendingWrites(firestore).then(() => {
      if (isCurrent) setPendingLanguage(userId, null)
    }, console.warn)
    return () => {
      isCurrent = false
    }
  }, [firestore, userId, language, sessionLanguage])
}
