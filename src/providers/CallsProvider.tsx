import type { ReactNode } from 'react'

export function CallsProvider({ children }: { children: ReactNode }): ReactNode {
  return children
}
