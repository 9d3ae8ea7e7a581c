import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { overlayStyles } from '@/components/core/overlayStyles'
import { Text } from '@/components/core/Text'
import { ArStatusPill } from '@/components/spatial/ArStatusPill'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import { EquipmentViewer, type ViewerMode } from '@/components/spatial/EquipmentViewer'
import { MapLoadableView } from '@/components/spatial/MapLoadableView'
import { useUnavailableContent } from '@/components/spatial/useUnavailableContent'
import { SceneVoiceBar } from '@/components/voice/SceneVoiceBar'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { ThemeScope } from '@/providers/ThemeScope'
import type { Pose } from '@domain/spatial/types'

import { AnchorControls } from './AnchorControls'
import { ConfirmAnchorButton } from './ConfirmAnchorButton'
import { SceneSourceControl } from './SceneSourceControl'

/** The plan has no height, so it cannot place an anchor. */
const PLACEMENT_MODES: ViewerMode[] = ['photo', '3d']

export function SavedMapScene({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation('editor')
  const markers = useEditorState(session.store, (state) => state.markers)
  const { stepId, order, anchor, isAnchorConfirmed, keyframe } = useSelectedAnchor(session.store)
  const unavailableContent = useUnavailableContent(session.arSession)
  const viewPoseRef = useRef<Pose>(undefined)

  function storeViewPose(viewPose: Pose): void {
    viewPoseRef.current = viewPose
  }

  const viewer = (
    <MapLoadableView loadable={session.map}>
      {(map) => (
        <EquipmentViewer
          map={map}
          modes={PLACEMENT_MODES}
          markers={markers}
          focusedMarkerId={stepId}
          closeUp={keyframe}
          onMarkerPress={(markerId) => session.dispatch({ type: 'selectStep', stepId: markerId })}
          onSurfacePress={session.placeOnMap}
          onViewChange={storeViewPose}
        />
      )}
    </MapLoadableView>
  )

  return (
    <>
      <CameraLayout
        isPane
        camera={viewer}
        status={unavailableContent ? <ArStatusPill session={session.arSession} /> : <View />}
        trailing={
          unavailableContent?.action ? (
            <Button variant="secondary" {...unavailableContent.action} />
          ) : (
            <SceneSourceControl session={session} />
          )
        }
      >
        {/* Spans the viewer's controls, so that a toast appears above them. */}
        <View className="h-12" style={overlayStyles.ignoreTouches} />
      </CameraLayout>
      {session.map.data && (
        <ThemeScope scheme="dark" className="bg-background px-3 py-2">
          <AnchorControls session={session} getViewPose={() => viewPoseRef.current}>
            <Text
              variant="secondary"
              className={mergeClasses('flex-1', isAnchorConfirmed && 'text-center')}
            >
              {t(anchor ? 'scene.tapToMove' : 'scene.tapToPlace', { order })}
            </Text>
            {isAnchorConfirmed ? (
              <View className="h-12 w-12" />
            ) : (
              <ConfirmAnchorButton session={session} />
            )}
          </AnchorControls>
        </ThemeScope>
      )}
      <ThemeScope scheme="dark" className="bg-background">
        <SceneVoiceBar className="px-3 pb-3" />
      </ThemeScope>
    </>
  )
}
