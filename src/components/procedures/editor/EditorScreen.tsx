import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { LeaveGuard } from '@/components/procedures/editor/sheets/LeaveGuard'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { useEditorSession } from '@/lib/procedures/editor/useEditorSession'
import { type OpenDraft, useOpenDraft } from '@/lib/procedures/editor/useOpenDraft'
import { combineLoadables } from '@/lib/query/loadable'
import type { Equipment } from '@domain/equipment/types'

import { TouchEditor } from './TouchEditor'

interface LoadedEditorProps {
  openDraft: OpenDraft
  equipment: Equipment
}

/** Owns the session, so that it outlives the view. */
function LoadedEditor({ openDraft, equipment }: LoadedEditorProps): ReactNode {
  const session = useEditorSession(openDraft, equipment)
  return (
    <>
      <TouchEditor session={session} />
      <LeaveGuard store={session.store} />
    </>
  )
}

export function EditorScreen({ procedureId }: { procedureId: string }): ReactNode {
  const { t } = useTranslation(['editor', 'errors'])
  const openDraft = useOpenDraft(procedureId)
  const equipment = useEquipment(openDraft.data?.equipmentId)
  if (openDraft.data && equipment.data) {
    return <LoadedEditor openDraft={openDraft.data} equipment={equipment.data} />
  }

  return (
    <Screen title={t('screenTitle')}>
      {openDraft.data === null ? (
        <EmptyState
          icon={SquareLock02Icon}
          tone="caution"
          title={t('notAuthor')}
          message={t('errors:procedures.not_author')}
          action={{
            label: t('openProcedure'),
            onPress: () => router.dismissTo(`/procedures/${procedureId}`)
          }}
        />
      ) : (
        <LoadableView loadable={combineLoadables(openDraft, equipment)} />
      )}
    </Screen>
  )
}
