import {
  ViroARImageMarker,
  ViroARScene,
  type ViroAnchor,
  type ViroCameraARHitTest,
  type ViroCameraTransform
} from '@reactvision/react-viro'
import { createContext, use, useCallback, type ReactElement } from 'react'
import { useStore } from 'zustand'

import type { ArCameraProps } from '@/services/arCamera'

import { getCameraView, type ArSession } from './arSession'
import { MarkerLayer } from './MarkerLayer'
import {
  convertCameraTransform,
  convertHitResults,
  convertImageAnchor,
  convertPlaneAnchor,
  convertPointCloud,
  convertTrackingState
} from './payloads'
import { useTagTarget } from './useTagTarget'

interface ArSceneProps extends Omit<ArCameraProps, 'ref'> {
  session: ArSession
}

/** The navigator captures its scene component once, so props reach the scene through a context. */
export const ArSceneContext = createContext<ArSceneProps | null>(null)

export function ArScene(): ReactElement {
  const props = use(ArSceneContext)
  if (!props) throw new Error('ArScene requires an ArSceneContext provider')
  const { session } = props
  const targetName = useTagTarget(props.equipmentId)
  const isCapturing = useStore(session, (state) => state.pendingPhotoCount > 0)
  const setScene = useCallback(
    (scene: ViroARScene | null) => session.setState({ scene }),
    [session]
  )

  const handleCameraTransform = (transform: ViroCameraTransform): void => {
    session.setState({ cameraPose: convertCameraTransform(transform) })
    const view = getCameraView(session.getState())
    if (view) props.onCameraView(view)
  }

  const handleCenterHitTest = ({ hitTestResults }: ViroCameraARHitTest): void => {
    const hits = convertHitResults(hitTestResults)
    session.setState({ centerHitTest: { hits, receivedAt: performance.now() } })
  }

  const handleTrackingUpdate = (state: number, reason: number): void => {
    const trackingState = convertTrackingState(state, reason)
    if (trackingState === 'normal') session.setState({ hasTracked: true })
    // Viro reports a session that is still starting as unavailable.
    const isStarting = trackingState === 'unavailable' && !session.getState().hasTracked
    props.onTrackingChange(isStarting ? 'initializing' : trackingState)
  }

  const handleSceneAnchor = (anchor: ViroAnchor): void => {
    const plane = convertPlaneAnchor(anchor)
    if (plane) props.onPlaneUpdate(plane)
  }

  const handleAnchorRemoval = (anchor?: ViroAnchor): void => {
    if (anchor?.type === 'plane') props.onPlaneRemove(anchor.anchorId)
  }

  const handleImageAnchor = (anchor: ViroAnchor): void => {
    const pose = convertImageAnchor(anchor)
    if (pose) props.onTagPose(pose)
  }

  return (
    <ViroARScene
      ref={setScene}
      toneMappingEnabled={false}
      displayPointCloud={props.isPointCloudVisible && !isCapturing ? {} : undefined}
      onCameraTransformUpdate={handleCameraTransform}
      onCameraARHitTest={handleCenterHitTest}
      onTrackingUpdated={handleTrackingUpdate}
      onARPointCloudUpdate={(pointCloud) => props.onPoints(convertPointCloud(pointCloud))}
      onAnchorFound={handleSceneAnchor}
      onAnchorUpdated={handleSceneAnchor}
      onAnchorRemoved={handleAnchorRemoval}
    >
      <MarkerLayer
        session={session}
        originPose={props.originPose}
        markers={props.markers}
        markerScale={props.markerScale}
        isHidden={isCapturing}
      />
      {targetName !== null && (
        <ViroARImageMarker
          target={targetName}
          onAnchorFound={handleImageAnchor}
          onAnchorUpdated={handleImageAnchor}
        />
      )}
    </ViroARScene>
  )
}
