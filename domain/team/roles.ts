import { type Role, ROLES, type User } from './types'

/** Roles that read jobs and their evidence. */
export const JOB_READER_ROLES: readonly Role[] = ['operator', 'expert', 'manager']

/** Roles that can hold the steps of a job. */
export const STEP_HOLDER_ROLES: readonly Role[] = ['operator', 'expert']

export function hasAnyRole(user: Pick<User, 'roles'>, roles: readonly Role[]): boolean {
  return roles.some((role) => user.roles.includes(role))
}

/** A user whose roles were removed may still have events and files queued on their device. */
export function canSendQueuedWork(user: Pick<User, 'roles' | 'hadJobRole'>): boolean {
  return user.hadJobRole || hasAnyRole(user, JOB_READER_ROLES)
}

export function isActiveAdmin(user: Pick<User, 'active' | 'roles'>): boolean {
  return user.active && user.roles.includes('admin')
}

/** Returns `roles` without duplicates, in the order of `ROLES`. `admin` includes `manager`. */
export function normalizeRoles(roles: readonly Role[]): Role[] {
  const grantedRoles = roles.includes('admin') ? [...roles, 'manager'] : roles
  return ROLES.filter((role) => grantedRoles.includes(role))
}
