import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { OptionRow } from '@/components/core/OptionRow'
import { normalizeRoles } from '@domain/team/roles'
import { type Role, ROLES } from '@domain/team/types'

interface RolesFieldProps {
  roles: Role[]
  onChange(roles: Role[]): void
}

export function RolesField({ roles, onChange }: RolesFieldProps): ReactNode {
  const { t } = useTranslation(['team', 'common'])

  function toggleRole(role: Role): void {
    const otherRoles = roles.filter((candidate) => candidate !== role)
    onChange(normalizeRoles(roles.includes(role) ? otherRoles : [...roles, role]))
  }

  return (
    <LabeledGroup
      label={t('rolesLabel')}
      error={roles.length === 0 ? t('common:validation.selectOne') : undefined}
    >
      <ListGroup>
        {ROLES.map((role) => {
          const isImplied = role === 'manager' && roles.includes('admin')
          return (
            <OptionRow
              key={role}
              role="checkbox"
              title={t(`roles.${role}`)}
              subtitle={isImplied ? t('includedWithAdmin') : t(`roleDescriptions.${role}`)}
              isChecked={roles.includes(role)}
              disabled={isImplied}
              onPress={() => toggleRole(role)}
            />
          )
        })}
      </ListGroup>
    </LabeledGroup>
  )
}
