import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { ThreadScreen } from '@/components/messages/ThreadScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { JOB_READER_ROLES } from '@domain/team/roles'

export default function ThreadRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return (
    <RoleGuard roles={JOB_READER_ROLES}>
      <ThreadScreen key={jobId} jobId={jobId} />
    </RoleGuard>
  )
}
