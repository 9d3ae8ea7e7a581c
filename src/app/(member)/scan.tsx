import type { ReactNode } from 'react'

import { ScanTagScreen } from '@/components/equipment/ScanTagScreen'

export default function ScanTagRoute(): ReactNode {
  return <ScanTagScreen />
}
