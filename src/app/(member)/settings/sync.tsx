import type { ReactNode } from 'react'

import { SyncScreen } from '@/components/sync/SyncScreen'

export default function SyncRoute(): ReactNode {
  return <SyncScreen />
}
