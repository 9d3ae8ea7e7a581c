import { useTranslation } from 'react-i18next'
import { create } from 'zustand'

import { showError, showToast } from '@/lib/feedback/toast'
import { deleteUserData } from '@/lib/sync/deleteUserData'
import { useServices } from '@/services/services'
import { deleteAccountCallable } from '@domain/team/callables'

/**
 * Outlives the screen that starts the deletion: the server deactivates the user and deletes their
 * document before it responds, and each change of session status replaces the screen.
 */
const useDeletionStore = create(() => ({ isDeleting: false }))

export function useIsDeletingAccount(): boolean {
  return useDeletionStore((state) => state.isDeleting)
}

export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation('auth')
  const { auth, callFunction, fileStore } = useServices()

  return async function deleteAccount() {
    const userId = auth.currentUser?.uid
    useDeletionStore.setState({ isDeleting: true })
    try {
      await callFunction(deleteAccountCallable, {})
      await auth.signOut()
      if (userId) await deleteUserData(fileStore, userId)
      showToast({ message: t('deleteAccount.done') })
    } catch (error) {
      showError(error)
    }
    useDeletionStore.setState({ isDeleting: false })
  }
}
