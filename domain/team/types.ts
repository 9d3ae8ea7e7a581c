export const ROLES = ['admin', 'manager', 'expert', 'operator', 'trainee'] as const
export type Role = (typeof ROLES)[number]

export const LANGUAGES = ['en', 'es'] as const
export type Language = (typeof LANGUAGES)[number]

export interface Organisation {
  id: string
  name: string
  inviteCode: string
  createdAt: number
}

export interface User {
  id: string
  orgId: string
  /** Copied from the organisation, which only admins can read. */
  orgName: string
  displayName: string
  email: string
  roles: Role[]
  active: boolean
  language: Language
  createdAt: number
}
