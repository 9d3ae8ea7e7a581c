import { useMutation } from '@tanstack/react-query'

import { showError } from '@/lib/feedback/toast'
import { removePushToken } from '@/lib/push/removePushToken'
import { useServices } from '@/services/services'

import { useUnsentCount } from './useUnsentCount'

interface SignOutAction {
  /** Items that stay queued on this device until the same user signs in again. */
  unsentCount: number
  isSigningOut: boolean
  signOut(): void
}

export function useSignOut(): SignOutAction {
  const services = useServices()
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await removePushToken(services)
      await services.auth.signOut()
    },
    onError: showError
  })
  return { unsentCount: useUnsentCount(), isSigningOut: isPending, signOut: () => mutate() }
}
