import Archive02Icon from '@hugeicons/core-free-icons/Archive02Icon'
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon'
import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionMenu } from '@/components/core/ActionMenu'
import type { MenuAction } from '@/components/core/ActionSheet'
import { MemberPickerSheet } from '@/components/team/MemberPickerSheet'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { getProcedurePermissions } from '@/lib/procedures/getProcedurePermissions'
import type { ProcedureSummary } from '@/lib/procedures/procedureSummary'
import { useArchiveProcedure } from '@/lib/procedures/useArchiveProcedure'
import { useOfflineReason } from '@/lib/sync/useOfflineReason'
import type { User } from '@domain/team/types'

import { DuplicateSheet } from './DuplicateSheet'
import { TransferSheet } from './TransferSheet'

export function ProcedureMenu({ summary }: { summary: ProcedureSummary }): ReactNode {
  const { t } = useTranslation('procedures')
  const { canDuplicate, canTransfer, canArchive } = getProcedurePermissions(
    summary,
    useCurrentUser()
  )
  const { setArchived } = useArchiveProcedure(summary.id)
  const disabledReason = useOfflineReason()
  const [sheetName, setSheetName] = useState<'duplicate' | 'authorPicker' | null>(null)
  const [newAuthor, setNewAuthor] = useState<User | null>(null)
  const closeSheet = (): void => setSheetName(null)

  const actions: MenuAction[] = [
    {
      label: t('duplicate.action'),
      description: t('duplicate.description'),
      icon: Copy01Icon,
      isHidden: !canDuplicate,
      disabledReason,
      onPress: () => setSheetName('duplicate')
    },
    {
      label: t('transfer.action'),
      description: t('transfer.description'),
      icon: UserSwitchIcon,
      isHidden: !canTransfer,
      disabledReason,
      onPress: () => setSheetName('authorPicker')
    },
    {
      label: t('archive.action'),
      description: t('archive.description'),
      icon: Archive02Icon,
      isDestructive: true,
      isHidden: !canArchive,
      disabledReason,
      onPress: () => setArchived(true)
    }
  ]

  return (
    <>
      <ActionMenu title={summary.title} actions={actions} />
      {sheetName === 'duplicate' && <DuplicateSheet summary={summary} onClose={closeSheet} />}
      {sheetName === 'authorPicker' && (
        <MemberPickerSheet
          title={t('transfer.pickerTitle')}
          roles={['expert']}
          selectedId={summary.authorId}
          onSelect={(member) => setNewAuthor(member.id === summary.authorId ? null : member)}
          onClose={closeSheet}
        />
      )}
      {newAuthor && (
        <TransferSheet
          procedureId={summary.id}
          newAuthor={newAuthor}
          onClose={() => setNewAuthor(null)}
        />
      )}
    </>
  )
}
