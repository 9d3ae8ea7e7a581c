import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { hasContent, type InputDraft } from '@/lib/sync/inputDraft'
import { getAssigneeRejection } from '@domain/jobs/permissions'
import type { JobState } from '@domain/jobs/types'

import { useJobInputDrafts } from './useInputDraft'

/** The inputs that Job run cannot reopen, because the job is closed or with someone else. */
export function useUnsentDrafts(state: JobState): InputDraft[] {
  const { id: userId } = useCurrentUser()
  const drafts = useJobInputDrafts(state.jobId)
  if (getAssigneeRejection(state, userId) === null) return []
  return drafts.filter((draft) => draft.kind !== 'message' && hasContent(draft))
}
