import { useHasRole } from '@/lib/auth/useCurrentUser'

/** Drafts, unpublished changes and archived procedures are shown only to experts and admins. */
export function useCanSeeUnpublished(): boolean {
  return useHasRole('expert', 'admin')
}
