import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl'
import { type ReactNode, useEffect, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'

import { createSceneRenderer } from '@/lib/spatial/createSceneRenderer'
import { createSceneGeometry, type SceneGeometry } from '@/lib/spatial/sceneGeometry'
import { useDebouncedValue } from '@/lib/time/useDebouncedValue'
import type { CameraView, SpatialMapFile } from '@domain/spatial/types'

function SceneCanvas({ geometry, view }: { geometry: SceneGeometry; view: CameraView }): ReactNode {
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null)
  const drawScene = useMemo(() => gl && createSceneRenderer(gl, geometry), [gl, geometry])

  useEffect(() => drawScene?.(view), [drawScene, view])

  return <GLView style={StyleSheet.absoluteFill} onContextCreate={setGl} />
}

/** Draws a map's points, planes and floor grid from `view`, only when one of them changes. */
export function MapScene({ map, view }: { map: SpatialMapFile; view: CameraView }): ReactNode {
  const geometry = useMemo(() => createSceneGeometry(map), [map])
  // A native context keeps its initial drawing buffer size, so a new size needs a new context.
  const sizeKey = useDebouncedValue(`${view.width}x${view.height}`)

  return <SceneCanvas key={sizeKey} geometry={geometry} view={view} />
}
