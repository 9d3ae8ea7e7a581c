import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { HudEditor } from '@/components/handsFree/HudEditor'
import { HudMessageScreen } from '@/components/handsFree/HudMessageScreen'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { useIsHandsFree } from '@/lib/handsFree/handsFreeMode'
import { useIsHudView } from '@/lib/handsFree/useIsHudView'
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
  const isHudView = useIsHudView(session.arSession)
  return isHudView ? <HudEditor session={session} /> : <TouchEditor session={session} />
}

export function EditorScreen({ procedureId }: { procedureId: string }): ReactNode {
  const { t } = useTranslation(['editor', 'errors'])
  const openDraft = useOpenDraft(procedureId)
  const equipment = useEquipment(openDraft.data?.equipmentId)
  const isHandsFree = useIsHandsFree()
  if (openDraft.data && equipment.data) {
    return <LoadedEditor openDraft={openDraft.data} equipment={equipment.data} />
  }

  const loadable = combineLoadables(openDraft, equipment)
  if (isHandsFree) {
    const message =
      openDraft.data === null ? { icon: SquareLock02Icon, title: t('notAuthor') } : null
    return <HudMessageScreen heading={t('screenTitle')} loadable={loadable} message={message} />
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
        <LoadableView loadable={loadable} skeletonLayout="editor" />
      )}
    </Screen>
  )
}
