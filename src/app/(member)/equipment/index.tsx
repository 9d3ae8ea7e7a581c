import type { ReactNode } from 'react'

import { EquipmentListScreen } from '@/components/equipment/list/EquipmentListScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function EquipmentListRoute(): ReactNode {
  return (
    <RoleGuard roles={DESTINATIONS.equipment.roles}>
      <EquipmentListScreen />
    </RoleGuard>
  )
}
