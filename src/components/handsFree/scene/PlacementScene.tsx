import type { ReactNode } from 'react'

import { ArView } from '@/components/spatial/ArView'
import { Reticle } from '@/components/spatial/Reticle'
import { createHudMarkers } from '@/lib/handsFree/createHudMarkers'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import type { PhotoAim } from '@/lib/handsFree/usePhotoAim'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'
import { useVoice } from '@/lib/voice/voiceContext'
import { usePreferencesStore } from '@/state/preferencesStore'
import { createRay, VIEW_CENTER } from '@domain/spatial/projection'
import type { Ray } from '@domain/spatial/types'

import { DwellRing } from './DwellRing'
import { PannedPhoto } from './PannedPhoto'

interface PlacementSceneProps {
  session: EditorSession
  photo: PhotoAim | null
  isActive: boolean
}

/** The camera or a saved photo under the reticle. A tap anywhere, or a dwell, places there. */
export function PlacementScene({ session, photo, isActive }: PlacementSceneProps): ReactNode {
  const { store, arSession, sceneSource } = session
  const { pressCommand } = useVoice()
  const markers = useEditorState(store, (state) => state.markers)
  const { stepId, order, anchor } = useSelectedAnchor(store)
  const { fontSize } = useHudMetrics()
  const hudMarkers = createHudMarkers(markers, { selectedOrder: order, fontSize })
  const isDwellOn = usePreferencesStore((preferences) => preferences.isDwellOn)
  const canAim = photo !== null || arSession.isAligned

  function placeAnchor(): void {
    if (isActive) pressCommand({ name: 'placeAnchor' })
  }

  function getCameraRay(): Ray | null {
    const view = arSession.getCameraView()
    return view && createRay(view, VIEW_CENTER)
  }

  return (
    <>
      {sceneSource === 'camera' && (
        <ArView session={arSession} {...hudMarkers} onTap={placeAnchor} />
      )}
      {photo && (
        <PannedPhoto photo={photo} {...hudMarkers} isTrackingHead={isActive} onTap={placeAnchor} />
      )}
      {canAim && <Reticle />}
      {/* A dwell never moves an anchor that is already placed. */}
      {isDwellOn && isActive && canAim && !anchor && (
        <DwellRing key={stepId} getRay={photo?.getRay ?? getCameraRay} onDwell={placeAnchor} />
      )}
    </>
  )
}
