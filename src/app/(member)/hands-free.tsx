import type { ReactNode } from 'react'

import { HandsFreeScreen } from '@/components/handsFree/start/HandsFreeScreen'

export default function HandsFreeRoute(): ReactNode {
  return <HandsFreeScreen />
}
