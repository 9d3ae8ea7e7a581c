import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { showToast } from '@/lib/feedback/toast'
import { useCallable } from '@/lib/query/useCallable'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { transferProcedureCallable } from '@domain/procedures/callables'
import type { User } from '@domain/team/types'

interface TransferSheetProps {
  procedureId: string
  newAuthor: User
  onClose(): void
}

export function TransferSheet({ procedureId, newAuthor, onClose }: TransferSheetProps): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'transfer' })
  const { outbox } = useSyncEngine()
  const { id: authorId, displayName: name } = newAuthor
  const { mutate, isPending } = useCallable(transferProcedureCallable, {
    prepareRequest: () => outbox.flushStream(procedureId),
    onSuccess() {
      onClose()
      showToast({ message: t('done', { name }) })
    }
  })

  return (
    <ConfirmSheet
      title={t('confirmTitle', { name })}
      message={t('confirmMessage', { name })}
      confirm={{
        label: t('action'),
        isLoading: isPending,
        onPress: () => mutate({ procedureId, authorId })
      }}
      onClose={onClose}
    />
  )
}
