import type { ReactNode } from 'react'

export function NotificationsProvider({ children }: { children: ReactNode }): ReactNode {
  return children
}
