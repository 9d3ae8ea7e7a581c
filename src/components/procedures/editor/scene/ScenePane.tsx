import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import { ArUnavailableNotice } from '@/components/spatial/ArUnavailableNotice'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { ThemeScope } from '@/providers/ThemeScope'

import { CameraScene } from './CameraScene'
import { SavedMapScene } from './SavedMapScene'

export function ScenePane({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation('editor')
  const { equipment, arSession } = session

  if (session.map.data === null) {
    return (
      <ScrollView className="bg-surface-muted" contentContainerClassName="grow">
        <EmptyState
          icon={CubeIcon}
          title={t('scene.notMappedTitle', { tagCode: equipment.tagCode })}
          message={t('scene.notMappedMessage')}
          action={{
            label: t('scene.mapEquipment'),
            onPress: () => router.push(`/equipment/${equipment.id}/map`)
          }}
        />
      </ScrollView>
    )
  }
  if (session.sceneSource === 'camera') return <CameraScene session={session} />
  return (
    <>
      {arSession.isUnavailable && (
        <ThemeScope scheme="dark" className="bg-background p-2">
          <ArUnavailableNotice session={arSession} />
        </ThemeScope>
      )}
      <SavedMapScene session={session} />
    </>
  )
}
