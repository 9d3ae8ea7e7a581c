import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { LiveJobScreen } from '@/components/metrics/LiveJobScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function LiveJobRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>()
  return (
    <RoleGuard roles={DESTINATIONS.dashboard.roles}>
      <LiveJobScreen key={jobId} jobId={jobId} />
    </RoleGuard>
  )
}
