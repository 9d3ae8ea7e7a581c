import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { JobDetailScreen } from '@/components/jobs/detail/JobDetailScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { JOB_READER_ROLES } from '@domain/team/roles'

export default function JobDetailRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return (
    <RoleGuard roles={JOB_READER_ROLES}>
      <JobDetailScreen jobId={jobId} />
    </RoleGuard>
  )
}
