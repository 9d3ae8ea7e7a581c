/* eslint-disable react/no-unknown-property -- the elements are three.js objects, not DOM nodes */
import { Canvas, useStore } from '@react-three/fiber'
import { type ReactNode, useLayoutEffect, useMemo } from 'react'
import { DoubleSide } from 'three/src/constants.js'

import { createSceneGeometry } from '@/lib/spatial/sceneGeometry'
import { COLORS } from '@/lib/theme/tokens'
import type { CameraView, Pose, SpatialMapFile } from '@domain/spatial/types'

const POINT_SIZE_M = 0.024
const PLANE_OPACITY = 0.03

function SceneCamera({ pose }: { pose: Pose }): null {
  const store = useStore()

  useLayoutEffect(() => {
    const { camera, invalidate } = store.getState()
    const { x, y, z, w } = pose.rotation
    camera.position.copy(pose.position)
    camera.quaternion.set(x, y, z, w)
    invalidate()
  }, [pose, store])

  return null
}

/** Draws a map's points, planes and floor grid from `view`, only when one of them changes. */
export function MapScene({ map, view }: { map: SpatialMapFile; view: CameraView }): ReactNode {
  const geometry = useMemo(() => createSceneGeometry(map), [map])

  return (
    <Canvas flat frameloop="demand" camera={{ fov: view.verticalFovDeg }}>
      <SceneCamera pose={view.pose} />
      <color attach="background" args={[COLORS.dark.background]} />
      <lineSegments>
        <bufferGeometry>
          <bufferAttribute attach="attributes-position" args={[geometry.gridLines, 3]} />
        </bufferGeometry>
        <lineBasicMaterial color={COLORS.dark['surface-muted']} />
      </lineSegments>
      <mesh>
        <bufferGeometry>
          <bufferAttribute attach="attributes-position" args={[geometry.planeTriangles, 3]} />
        </bufferGeometry>
        <meshBasicMaterial
          transparent
          color={COLORS.dark.primary}
          opacity={PLANE_OPACITY}
          side={DoubleSide}
          depthWrite={false}
        />
      </mesh>
      <points>
        <bufferGeometry>
          <bufferAttribute attach="attributes-position" args={[geometry.pointPositions, 3]} />
          <bufferAttribute attach="attributes-color" args={[geometry.pointColors, 3]} />
        </bufferGeometry>
        <pointsMaterial vertexColors size={POINT_SIZE_M} />
      </points>
    </Canvas>
  )
}
