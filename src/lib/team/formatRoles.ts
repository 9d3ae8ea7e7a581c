import { i18n } from '@/lib/i18n/i18n'
import type { Role } from '@domain/team/types'

export function formatRoles(roles: readonly Role[]): string {
  return roles.map((role) => i18n.t(`roles.${role}`, { ns: 'team' })).join(' · ')
}
