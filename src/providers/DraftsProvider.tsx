import type { ReactNode } from 'react'

export function DraftsProvider({ children }: { children: ReactNode }): ReactNode {
  return children
}
