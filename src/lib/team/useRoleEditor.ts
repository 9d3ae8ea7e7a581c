import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { useCallable } from '@/lib/query/useCallable'
import { setUserRolesCallable } from '@domain/team/callables'
import type { Role, User } from '@domain/team/types'

interface RoleEditor {
  roles: Role[]
  hasChanges: boolean
  canSave: boolean
  isSaving: boolean
  /** Expects the order of `normalizeRoles`. */
  setRoles(roles: Role[]): void
  saveRoles(): void
}

/** The unsaved roles of `member`. They reset whenever the stored roles change. */
export function useRoleEditor(member: User, onSaved?: () => void): RoleEditor {
  const { t } = useTranslation('team')
  const storedRolesKey = member.roles.join()
  const [roles, setRoles] = useState(member.roles)
  const [baseRolesKey, setBaseRolesKey] = useState(storedRolesKey)
  if (baseRolesKey !== storedRolesKey) {
    setBaseRolesKey(storedRolesKey)
    setRoles(member.roles)
  }

  const request = useCallable(setUserRolesCallable, {
    onSuccess() {
      showToast({ message: t('member.rolesSaved', { name: member.displayName }) })
      onSaved?.()
    }
  })

  const hasChanges = roles.join() !== storedRolesKey
  return {
    roles,
    hasChanges,
    // Saving unchanged roles confirms a new member as a trainee.
    canSave: roles.length > 0 && (hasChanges || member.isAwaitingRole),
    isSaving: request.isPending,
    setRoles,
    saveRoles: () => request.mutate({ userId: member.id, roles })
  }
}
