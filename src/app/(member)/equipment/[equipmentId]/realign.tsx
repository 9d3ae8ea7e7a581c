import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RoleGuard } from '@/components/shell/RoleGuard'
import { RealignScreen } from '@/components/spatial/realign/RealignScreen'

export default function RealignRoute(): ReactNode {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>()
  return (
    <RoleGuard roles={['expert']}>
      <RealignScreen equipmentId={equipmentId} />
    </RoleGuard>
  )
}
