import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/core/Avatar'
import { type PickerProps, PickerSheet } from '@/components/core/PickerSheet'
import { formatRoles } from '@/lib/team/formatRoles'
import { hasAnyRole } from '@domain/team/roles'
import { type Role, ROLES, type User } from '@domain/team/types'

interface MemberPickerSheetProps extends PickerProps<User> {
  /** Members without one of these roles are listed but disabled. */
  roles?: readonly Role[]
  includesDeactivated?: boolean
  /** Renders text that follows the member's roles. */
  renderDetail?(member: User): ReactNode
}

export function MemberPickerSheet({
  roles = ROLES,
  includesDeactivated = false,
  renderDetail,
  ...props
}: MemberPickerSheetProps): ReactNode {
  const { t } = useTranslation('team')
  return (
    <PickerSheet<User>
      query={{
        collectionPath: 'users',
        filters: includesDeactivated ? [] : [['active', '==', true]],
        order: [['sortName', 'asc']]
      }}
      emptyMessage={t('picker.empty')}
      describeItem={(member) => ({
        title: member.displayName,
        subtitle: (
          <>
            {member.active ? formatRoles(member.roles) : t('member.deactivated')}
            {!hasAnyRole(member, roles) && `\n${t('picker.missingRole')}`}
            {renderDetail?.(member)}
          </>
        ),
        leading: <Avatar name={member.displayName} />,
        disabled: !hasAnyRole(member, roles)
      })}
      {...props}
    />
  )
}
