import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useJobInputDrafts } from '@/lib/jobs/offline/useInputDraft'
import { hasContent } from '@/lib/sync/inputDraft'
import { getAssigneeRejection } from '@domain/jobs/permissions'
import type { JobState } from '@domain/jobs/types'

import { UnsentDraftCard } from './UnsentDraftCard'

/** The inputs that Job run cannot reopen, because the job is closed or with someone else. */
export function UnsentDraftList({ state }: { state: JobState }): ReactNode {
  const { id: userId } = useCurrentUser()
  const drafts = useJobInputDrafts(state.jobId)
  if (getAssigneeRejection(state, userId) === null) return null

  return drafts
    .filter((draft) => draft.kind !== 'message' && hasContent(draft))
    .map((draft) => (
      <UnsentDraftCard
        key={`${draft.kind}/${draft.stepId}`}
        draft={draft}
        onOpenThread={() => router.push(`/inbox/${state.jobId}`)}
      />
    ))
}
