import type { ReactNode } from 'react'

export function JobsProvider({ children }: { children: ReactNode }): ReactNode {
  return children
}
