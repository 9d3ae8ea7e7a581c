import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { JobRecordScreen } from '@/components/jobs/history/record/JobRecordScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function JobRecordRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return (
    <RoleGuard roles={DESTINATIONS.jobHistory.roles}>
      <JobRecordScreen key={jobId} jobId={jobId} />
    </RoleGuard>
  )
}
