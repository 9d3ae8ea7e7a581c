import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Notice } from '@/components/core/Notice'
import { Screen } from '@/components/core/Screen'
import { Sheet } from '@/components/core/Sheet'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useMember } from '@/lib/team/useMember'
import { useRoleEditor } from '@/lib/team/useRoleEditor'
import type { User } from '@domain/team/types'

import { MemberActivationButton } from './MemberActivationButton'
import { MemberSummary } from './MemberSummary'
import { RolesField } from './RolesField'

interface MemberDetailProps {
  /** Shown until the member's live document arrives. */
  initialMember: User
  /** With `onClose` the detail is a sheet; without it, a tablet's detail pane. */
  onClose?(): void
  onDirtyChange?(hasUnsavedChanges: boolean): void
}

export function MemberDetail({
  initialMember,
  onClose,
  onDirtyChange
}: MemberDetailProps): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'member' })
  const member = useMember(initialMember.id).data ?? initialMember
  const isCurrentUser = member.id === useCurrentUser().id
  const editor = useRoleEditor(member, onClose)

  useEffect(() => {
    onDirtyChange?.(editor.hasChanges)
    return () => onDirtyChange?.(false)
  }, [editor.hasChanges, onDirtyChange])

  const body = (
    <>
      <MemberSummary member={member} />
      <RolesField roles={editor.roles} onChange={editor.setRoles} />
    </>
  )
  const footer = (
    <>
      {isCurrentUser && !editor.roles.includes('admin') && (
        <Notice tone="caution" title={t('losesAdminTitle')} message={t('losesAdminMessage')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!isCurrentUser && <MemberActivationButton member={member} />}
        <Button
          size="large"
          label={t(editor.hasChanges || editor.canSave ? 'saveRoles' : 'noChanges')}
          disabled={!editor.canSave}
          isLoading={editor.isSaving}
          className="grow-[3]"
          onPress={editor.saveRoles}
        />
      </View>
    </>
  )

  if (!onClose) {
    return (
      <Screen title={member.displayName} footer={footer}>
        {body}
      </Screen>
    )
  }
  return (
    <Sheet
      title={member.displayName}
      footer={footer}
      hasUnsavedChanges={editor.hasChanges}
      onClose={onClose}
    >
      {body}
    </Sheet>
  )
}
