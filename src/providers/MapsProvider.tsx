import type { ReactNode } from 'react'

export function MapsProvider({ children }: { children: ReactNode }): ReactNode {
  return children
}
