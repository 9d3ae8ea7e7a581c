import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { JobSummaryScreen } from '@/components/jobs/summary/JobSummaryScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { JOB_READER_ROLES } from '@domain/team/roles'

export default function JobSummaryRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return (
    <RoleGuard roles={JOB_READER_ROLES}>
      <JobSummaryScreen jobId={jobId} />
    </RoleGuard>
  )
}
