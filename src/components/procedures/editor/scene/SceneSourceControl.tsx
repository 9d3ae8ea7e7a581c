import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SegmentedControl } from '@/components/core/SegmentedControl'
import type { EditorSession, SceneSource } from '@/lib/procedures/editor/useEditorSession'

const SCENE_SOURCES: SceneSource[] = ['camera', 'map']

export function SceneSourceControl({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation('editor')
  if (!session.canUseCamera) return null
  return (
    <SegmentedControl
      isCompact
      label={t('scene.label')}
      options={SCENE_SOURCES.map((value) => ({ value, label: t(`scene.${value}`) }))}
      value={session.sceneSource}
      onChange={session.setSceneSource}
    />
  )
}
