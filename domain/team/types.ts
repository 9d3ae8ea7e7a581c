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
  /** True from joining by the organisation's code until an admin sets roles or deactivates. */
  isAwaitingRole: boolean
  /** The user held one of `JOB_READER_ROLES` before an admin changed their access. */
  hadJobRole: boolean
  /** `displayName` without case or accents; member lists are ordered by it. */
  sortName: string
  searchPrefixes: string[]
  createdAt: number
}

/** A single-use code for one address. It is deleted when it is used, replaced or revoked. */
export interface Invite {
  id: string
  orgId: string
  email: string
  roles: Role[]
  code: string
  createdBy: string
  createdAt: number
  expiresAt: number
}

/** The `joinAttempts/{userId}` document, which only the server reads. */
export interface JoinAttempts {
  /** Times of recent rejected codes, oldest first. */
  failureTimes: number[]
  /** The code that the user joined with, so that a retry of that request is recognised. */
  acceptedCode: string | null
}
