import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { NewJobScreen } from '@/components/jobs/form/NewJobScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'

export default function NewJobRoute(): ReactNode {
  const { procedureId } = useLocalSearchParams<{ procedureId?: string }>()
  return (
    <RoleGuard roles={['manager']}>
      <NewJobScreen procedureId={procedureId} />
    </RoleGuard>
  )
}
