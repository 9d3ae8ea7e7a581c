import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ProcedureFormSheet } from '@/components/procedures/list/ProcedureFormSheet'
import { createCopyTitle } from '@/lib/procedures/drafts/createCopyTitle'
import type { ProcedureSummary } from '@/lib/procedures/procedureSummary'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { duplicateProcedureCallable } from '@domain/procedures/callables'

interface DuplicateSheetProps {
  summary: ProcedureSummary
  onClose(): void
}

export function DuplicateSheet({ summary, onClose }: DuplicateSheetProps): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'duplicate' })
  const { outbox, callFunction } = useSyncEngine()

  return (
    <ProcedureFormSheet
      draftId={`duplicateProcedure/${summary.id}`}
      title={t('title')}
      submitLabel={t('confirm')}
      defaultValues={{ title: createCopyTitle(summary.title), equipmentId: summary.equipmentId }}
      otherEquipmentHint={t('otherEquipmentHint')}
      createProcedure={async (values, draft) => {
        const procedureId = await draft.reserveSubmissionId()
        await outbox.flushStream(summary.id)
        await callFunction(duplicateProcedureCallable, {
          ...values,
          sourceProcedureId: summary.id,
          procedureId
        })
        return procedureId
      }}
      onClose={onClose}
    />
  )
}
