import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { EditJobScreen } from '@/components/jobs/form/EditJobScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'

export default function EditJobRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return (
    <RoleGuard roles={['manager']}>
      <EditJobScreen jobId={jobId} />
    </RoleGuard>
  )
}
