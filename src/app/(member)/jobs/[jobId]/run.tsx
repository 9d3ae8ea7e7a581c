import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { JobRunScreen } from '@/components/jobs/run/JobRunScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { STEP_HOLDER_ROLES } from '@domain/team/roles'

export default function JobRunRoute(): ReactNode {
  const { jobId, stepId } = useLocalSearchParams<{ jobId: string; stepId?: string }>()
  return (
    <RoleGuard roles={STEP_HOLDER_ROLES}>
      <JobRunScreen key={`${jobId}/${stepId}`} jobId={jobId} stepId={stepId} />
    </RoleGuard>
  )
}
