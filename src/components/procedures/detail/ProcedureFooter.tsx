import ArchiveOff03Icon from '@hugeicons/core-free-icons/ArchiveOff03Icon'
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import TaskAdd01Icon from '@hugeicons/core-free-icons/TaskAdd01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { OnlineButton } from '@/components/core/OnlineButton'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import type { ProcedurePermissions } from '@/lib/procedures/getProcedurePermissions'
import { useArchiveProcedure } from '@/lib/procedures/useArchiveProcedure'

interface ProcedureFooterProps {
  procedureId: string
  permissions: ProcedurePermissions
}

export function ProcedureFooter({
  procedureId,
  permissions: { canEdit, canCreateJob, canTrain, canRestore }
}: ProcedureFooterProps): ReactNode {
  const { t } = useTranslation(['procedures', 'common'])
  const { setArchived, isPending } = useArchiveProcedure(procedureId)

  if (canRestore) {
    return (
      <OnlineButton
        icon={ArchiveOff03Icon}
        label={t('archive.restore')}
        isLoading={isPending}
        onPress={() => setArchived(false)}
      />
    )
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {canTrain && !canEdit && !canCreateJob && (
        <Button
          size="large"
          icon={DESTINATIONS.training.icon}
          label={t('detail.practise')}
          className="grow"
          onPress={() => router.push(`/training/${procedureId}`)}
        />
      )}
      {canEdit && (
        <Button
          variant={canCreateJob ? 'secondary' : 'primary'}
          size="large"
          icon={PencilEdit02Icon}
          label={t('common:edit')}
          className="grow"
          onPress={() => router.push(`/procedures/${procedureId}/editor`)}
        />
      )}
      {canCreateJob && (
        <Button
          size="large"
          icon={TaskAdd01Icon}
          label={t('detail.createJob')}
          className="grow"
          onPress={() => router.push(`/jobs/new?procedureId=${procedureId}`)}
        />
      )}
    </View>
  )
}
