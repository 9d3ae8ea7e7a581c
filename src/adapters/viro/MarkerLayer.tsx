import { ViroNode } from '@reactvision/react-viro'
import { useState, type ReactElement } from 'react'
import { degToRad } from 'three/src/math/MathUtils.js'
import { useStore } from 'zustand'

import { calculateDistance, transformTagToWorld } from '@domain/spatial/pose'
import { IDENTITY_POSE, type Marker, type Point3, type Pose } from '@domain/spatial/types'

import type { ArSession, ArSessionState } from './arSession'
import { toViroTransform, toViroVector } from './coordinates'
import { MarkerGraphic } from './MarkerGraphic'

interface MarkerLayerProps {
  session: ArSession
  originPose: Pose | null
  markers: Marker[]
  markerScale: number
  isHidden: boolean
}

interface MarkerNodeProps {
  session: ArSession
  originPose: Pose
  marker: Marker
  markerScale: number
  isVisible: boolean
  zIndex: number
}

const UNUSED_MARKER: Marker = {
  id: '',
  position: IDENTITY_POSE.position,
  label: '',
  variant: 'pending'
}

const MIN_SCALE_DISTANCE_M = 0.1
/** A scale changes in steps of 3%, so a marker does not render on every frame. */
const LOG_SCALE_STEP = Math.log(1.03)

/** Nodes are pooled by index and never removed: inserting one between siblings can crash iOS. */
export function MarkerLayer(props: MarkerLayerProps): ReactElement {
  const { session, markerScale, isHidden } = props
  const originPose = props.originPose ?? IDENTITY_POSE
  const markers = props.originPose ? props.markers : []
  const [nodeCount, setNodeCount] = useState(0)
  if (markers.length > nodeCount) setNodeCount(markers.length)

  return (
    <ViroNode {...toViroTransform(originPose)} visible={!isHidden}>
      {Array.from({ length: nodeCount }, (_, index) => {
        const marker = markers[index] ?? UNUSED_MARKER
        return (
          <MarkerNode
            key={index}
            session={session}
            originPose={originPose}
            marker={marker}
            markerScale={markerScale}
            isVisible={index < markers.length}
            zIndex={marker.variant === 'current' ? nodeCount : index}
          />
        )
      })}
    </ViroNode>
  )
}

function MarkerNode(props: MarkerNodeProps): ReactElement {
  const { session, originPose, marker, markerScale, isVisible, zIndex } = props
  const worldPosition = transformTagToWorld(marker.position, originPose)
  const metresPerPoint = useStore(session, (state) => calculateMetresPerPoint(state, worldPosition))
  const scale = markerScale * (metresPerPoint ?? 1)

  return (
    <ViroNode
      visible={isVisible && metresPerPoint !== null}
      position={toViroVector(marker.position)}
      scale={[scale, scale, scale]}
      transformBehaviors="billboard"
    >
      <MarkerGraphic label={marker.label} variant={marker.variant} zIndex={zIndex} />
    </ViroNode>
  )
}

/** Returns the scale that gives a marker the same size on screen at any distance. */
function calculateMetresPerPoint(state: ArSessionState, worldPosition: Point3): number | null {
  const { cameraPose, verticalFovDeg, viewSize } = state
  if (!cameraPose || !verticalFovDeg || !viewSize) return null
  const distanceM = calculateDistance(cameraPose.position, worldPosition)
  const viewHeightM =
    2 * Math.max(distanceM, MIN_SCALE_DISTANCE_M) * Math.tan(degToRad(verticalFovDeg) / 2)
  const logScale = Math.log(viewHeightM / viewSize.height)
  return Math.exp(Math.round(logScale / LOG_SCALE_STEP) * LOG_SCALE_STEP)
}
