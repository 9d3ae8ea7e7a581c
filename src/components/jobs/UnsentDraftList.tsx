import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { useUnsentDrafts } from '@/lib/jobs/offline/useUnsentDrafts'
import type { JobState } from '@domain/jobs/types'

import { UnsentDraftCard } from './UnsentDraftCard'

export function UnsentDraftList({ state }: { state: JobState }): ReactNode {
  return useUnsentDrafts(state).map((draft) => (
    <UnsentDraftCard
      key={`${draft.kind}/${draft.stepId}`}
      draft={draft}
      onOpenThread={() => router.push(`/inbox/${state.jobId}`)}
    />
  ))
}
