import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon'
import Target02Icon from '@hugeicons/core-free-icons/Target02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { StatusPill } from '@/components/core/StatusPill'
import { ArStatusPanel } from '@/components/spatial/ArStatusPanel'
import { ArStatusPill } from '@/components/spatial/ArStatusPill'
import { ArView } from '@/components/spatial/ArView'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import { SceneVoiceBar } from '@/components/voice/SceneVoiceBar'
import { showToast } from '@/lib/feedback/toast'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'

import { AnchorControls } from './AnchorControls'
import { ConfirmAnchorButton } from './ConfirmAnchorButton'
import { SceneSourceControl } from './SceneSourceControl'

export function CameraScene({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation('editor')
  const { store, arSession } = session
  const markers = useEditorState(store, (state) => state.markers)
  const { order, anchor } = useSelectedAnchor(store)

  async function attachLivePhoto(): Promise<void> {
    if (await session.attachMedia('liveView')) showToast({ message: t('media.added', { order }) })
  }

  return (
    <CameraLayout
      isPane
      camera={
        <ArView
          session={arSession}
          markers={markers}
          guideTarget={anchor}
          hasReticle
          onTap={session.placeInCamera}
          onMarkerPress={(stepId) => session.dispatch({ type: 'selectStep', stepId })}
        />
      }
      status={<ArStatusPill session={arSession} />}
      trailing={<SceneSourceControl session={session} />}
    >
      <ArStatusPanel session={arSession} />
      {arSession.isAligned && !anchor && (
        <StatusPill label={t('scene.aimToPlace', { order })} className="self-center" />
      )}
      {arSession.isAligned && <ConfirmAnchorButton session={session} />}
      <SceneVoiceBar />
      {arSession.isAligned && (
        <AnchorControls session={session} getViewPose={() => arSession.getCameraView()?.pose}>
          <Button
            variant="accent"
            size="large"
            icon={Target02Icon}
            label={t('scene.placeHere')}
            className="shrink"
            onPress={session.placeInCamera}
          />
          <IconButton
            variant="overlay"
            icon={Camera01Icon}
            label={t('media.liveView')}
            disabled={session.isAttachingMedia}
            onPress={attachLivePhoto}
          />
        </AnchorControls>
      )}
    </CameraLayout>
  )
}
