import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { RoleGuard } from '@/components/shell/RoleGuard'
import { MappingScreen } from '@/components/spatial/mapping/MappingScreen'

export default function MappingRoute(): ReactNode {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>()
  return (
    <RoleGuard roles={['expert']}>
      <MappingScreen equipmentId={equipmentId} />
    </RoleGuard>
  )
}
