import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StatusPill } from '@/components/core/StatusPill'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import { EquipmentViewer, type ViewerMode } from '@/components/spatial/EquipmentViewer'
import { MapLoadableView } from '@/components/spatial/MapLoadableView'
import { overlayStyles } from '@/components/spatial/overlayStyles'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'
import type { Pose } from '@domain/spatial/types'

import { AnchorControls } from './AnchorControls'
import { SceneSourceControl } from './SceneSourceControl'

/** The plan has no height, so it cannot place an anchor. */
const PLACEMENT_MODES: ViewerMode[] = ['photo', '3d']

export function SavedMapScene({ session }: { session: EditorSession }): ReactNode {
  const { t } = useTranslation('editor')
  const markers = useEditorState(session.store, (state) => state.markers)
  const { stepId, order, anchor, keyframe } = useSelectedAnchor(session.store)
  const viewPoseRef = useRef<Pose>(undefined)
  const isMapReady = session.map.status === 'ready'

  function storeViewPose(viewPose: Pose): void {
    viewPoseRef.current = viewPose
  }

  return (
    <CameraLayout
      isPane
      camera={
        <MapLoadableView loadable={session.map}>
          {(map) => (
            <EquipmentViewer
              map={map}
              modes={PLACEMENT_MODES}
              markers={markers}
              focusedMarkerId={stepId}
              closeUp={keyframe}
              onMarkerPress={(markerId) =>
                session.dispatch({ type: 'selectStep', stepId: markerId })
              }
              onSurfacePress={session.placeOnMap}
              onViewChange={storeViewPose}
            />
          )}
        </MapLoadableView>
      }
      status={
        isMapReady ? (
          <StatusPill label={t(anchor ? 'scene.tapToMove' : 'scene.tapToPlace', { order })} />
        ) : (
          <View />
        )
      }
      trailing={<SceneSourceControl session={session} />}
    >
      {isMapReady && (
        <View className="mb-[60px] gap-2.5" style={overlayStyles.touchChildrenOnly}>
          <AnchorControls
            session={session}
            className="justify-start"
            getViewPose={() => viewPoseRef.current}
          />
        </View>
      )}
    </CameraLayout>
  )
}
