import type { ReactNode } from 'react'

export function TrainingProvider({ children }: { children: ReactNode }): ReactNode {
  return children
}
