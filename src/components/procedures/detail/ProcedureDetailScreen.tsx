import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { getProcedurePermissions } from '@/lib/procedures/getProcedurePermissions'
import type { ProcedureSummary } from '@/lib/procedures/procedureSummary'
import { useCanSeeUnpublished } from '@/lib/procedures/useCanSeeUnpublished'
import { useProcedureContent, type VersionSelection } from '@/lib/procedures/useProcedureContent'
import { useProcedureSummary } from '@/lib/procedures/useProcedureSummary'

import { ProcedureBody } from './ProcedureBody'
import { ProcedureFooter } from './ProcedureFooter'
import { ProcedureMenu } from './ProcedureMenu'

function LoadedProcedure({ summary }: { summary: ProcedureSummary }): ReactNode {
  const equipment = useEquipment(summary.equipmentId).data
  const permissions = getProcedurePermissions(summary, useCurrentUser())
  const [selection, setSelection] = useState<VersionSelection>(
    summary.version > 0 ? summary.version : 'draft'
  )
  const content = useProcedureContent(summary, selection)
  const hasFooter = permissions.canEdit || permissions.canTrain || permissions.canRestore

  return (
    <Screen
      title={content.data?.title || summary.title}
      subtitle={equipment && `${equipment.name} ${equipment.tagCode}`}
      isScrollable={false}
      actions={<ProcedureMenu summary={summary} />}
      footer={hasFooter && <ProcedureFooter procedureId={summary.id} permissions={permissions} />}
    >
      <ProcedureBody
        content={content}
        summary={summary}
        selection={selection}
        onSelect={setSelection}
      />
    </Screen>
  )
}

export function ProcedureDetailScreen({ procedureId }: { procedureId: string }): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'detail' })
  const canSeeUnpublished = useCanSeeUnpublished()
  const loadable = useProcedureSummary(procedureId)
  const summary = loadable.data

  if (summary && (summary.status === 'published' || canSeeUnpublished)) {
    // The key selects a new version as soon as it is published.
    return <LoadedProcedure key={summary.version} summary={summary} />
  }

  return (
    <Screen title={t('title')}>
      <LoadableView loadable={loadable} skeletonLayout="photoDetail">
        {() => (
          <EmptyState
            icon={BookOpen01Icon}
            tone="caution"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
          />
        )}
      </LoadableView>
    </Screen>
  )
}
