import type { ViroARScene, ViroARSceneNavigator } from '@reactvision/react-viro'
import { PixelRatio } from 'react-native'
import { createStore, type StoreApi } from 'zustand'

import type { CameraView, HitTestResult, Pose, Size } from '@domain/spatial/types'

export type SceneNavigator = ViroARSceneNavigator['arSceneNavigator']

/** Most values change on every frame, so components subscribe only to derived values. */
export interface ArSessionState {
  navigator: SceneNavigator | null
  scene: ViroARScene | null
  /** In points. */
  viewSize: Size | null
  cameraPose: Pose | null
  verticalFovDeg: number | null
  centerHitTest: { hits: HitTestResult[]; receivedAt: number } | null
  hasTracked: boolean
  pendingPhotoCount: number
}

/** The state of one mounted AR view. */
export type ArSession = StoreApi<ArSessionState>

export function createArSession(): ArSession {
  return createStore<ArSessionState>(() => ({
    navigator: null,
    scene: null,
    viewSize: null,
    cameraPose: null,
    verticalFovDeg: null,
    centerHitTest: null,
    hasTracked: false,
    pendingPhotoCount: 0
  }))
}

export function getCameraView(state: ArSessionState): CameraView | null {
  const { cameraPose, verticalFovDeg, viewSize } = state
  if (!cameraPose || !verticalFovDeg || !viewSize) return null
  return { pose: cameraPose, verticalFovDeg, ...viewSize }
}

export function toPixelSize({ width, height }: Size): Size {
  return {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height)
  }
}
