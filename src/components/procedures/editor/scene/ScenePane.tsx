import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'
import { SceneVoiceBar } from '@/components/voice/SceneVoiceBar'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { ThemeScope } from '@/providers/ThemeScope'

import { CameraScene } from './CameraScene'
import { SavedMapScene } from './SavedMapScene'

export function ScenePane({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation('editor')
  const { equipment } = session

  if (session.map.data === null) {
    return (
      <ThemeScope scheme="dark" className="flex-1 bg-background">
        <ScrollView contentContainerClassName="grow">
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
        <SceneVoiceBar className="p-3" />
      </ThemeScope>
    )
  }
  if (session.sceneSource === 'camera') return <CameraScene session={session} />
  return <SavedMapScene session={session} />
}
