import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { SiteScreen } from '@/components/metrics/SiteScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function SiteRoute(): ReactNode {
  const { siteId } = useLocalSearchParams<{ siteId: string }>()
  return (
    <RoleGuard roles={DESTINATIONS.dashboard.roles}>
      <SiteScreen key={siteId} siteId={siteId} />
    </RoleGuard>
  )
}
