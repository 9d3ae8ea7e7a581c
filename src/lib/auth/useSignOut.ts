import { useMutation } from '@tanstack/react-query'
import { use } from 'react'

import { CallsContext } from '@/lib/calls/useCalls'
import { showError } from '@/lib/feedback/toast'
import { useRemovePushToken } from '@/lib/push/useRemovePushToken'
import { useServices } from '@/services/services'

import { useUnsentCount } from './useUnsentCount'

interface SignOutAction {
  /** Items that stay queued on this device until the same user signs in again. */
  unsentCount: number
  isSigningOut: boolean
  signOut(): void
}

export function useSignOut(): SignOutAction {
  const { auth } = useServices()
  // Null outside an organisation.
  const callManager = use(CallsContext)
  const removePushToken = useRemovePushToken()
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // The server accepts both requests only while the user is signed in.
      callManager?.leaveCall()
      await removePushToken()
      await auth.signOut()
    },
    onError: showError
  })
  return { unsentCount: useUnsentCount(), isSigningOut: isPending, signOut: () => mutate() }
}
