import type { Role, User } from './types'

/** Roles that read jobs and their evidence. */
export const JOB_READER_ROLES: readonly Role[] = ['operator', 'expert', 'manager']

/** Roles that can hold the steps of a job. */
export const STEP_HOLDER_ROLES: readonly Role[] = ['operator', 'expert']

export function hasAnyRole(user: Pick<User, 'roles'>, roles: readonly Role[]): boolean {
  return roles.some((role) => user.roles.includes(role))
}
