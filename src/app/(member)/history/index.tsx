import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { JobHistoryScreen } from '@/components/jobs/history/list/JobHistoryScreen'
import { RoleGuard } from '@/components/shell/RoleGuard'
import { type HistoryParams, parseHistoryParams } from '@/lib/jobs/history/historyFilters'
import { DESTINATIONS } from '@/lib/navigation/destinations'

export default function JobHistoryRoute(): ReactNode {
  const filters = parseHistoryParams(useLocalSearchParams<HistoryParams>())
  return (
    <RoleGuard roles={DESTINATIONS.jobHistory.roles}>
      <JobHistoryScreen key={JSON.stringify(filters)} initialFilters={filters} />
    </RoleGuard>
  )
}
