import type { ReactNode } from 'react'

import { Logo } from '@/components/core/Logo'

export default function Route(): ReactNode {
  return <Logo size={72} />
}
