import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { PixelRatio } from 'react-native'

import { advanceTime } from '@/__tests__/support/interactions'
import { MOUNT_DELAY_MS } from '@/adapters/viro/ViroArCamera'
import { viroArService } from '@/adapters/viro/viroArService'
import type { ArCameraHandle, ArCameraProps } from '@/services/arCamera'
import { IDENTITY_POSE } from '@domain/spatial/types'

import { nativeCalls, ViroARScene } from './fakeViro'

/** In points. A view that is 800 points high has a vertical field of view of 90°. */
const FOCAL_LENGTH = 400

export function getSceneProps() {
  return screen.UNSAFE_getByType(ViroARScene).props
}

export async function emitFrames(frameCount: number) {
  for (let index = 0; index < frameCount; index++) {
    const transform = { position: [0, 0, 0], forward: [0, 0, -1], up: [0, 1, 0] }
    await act(async () => getSceneProps().onCameraTransformUpdate(transform))
    await advanceTime(200)
  }
}

export function resizeView(width: number, height: number) {
  nativeCalls.unproject.mockImplementation(async ([x, y]) => ({
    position: [x / PixelRatio.get() - width / 2, height / 2 - y / PixelRatio.get(), -FOCAL_LENGTH]
  }))
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width, height } } })
}

/** Mounts a view of 400 by 800 points whose camera is at the world origin and looks along -z. */
export async function renderArCamera(overrides: Partial<ArCameraProps> = {}) {
  const ref = createRef<ArCameraHandle>()
  const callbacks = {
    onCameraView: jest.fn(),
    onTagPose: jest.fn(),
    onPlaneUpdate: jest.fn(),
    onPlaneRemove: jest.fn(),
    onPoints: jest.fn(),
    onTrackingChange: jest.fn()
  }
  const createCamera = (props: Partial<ArCameraProps>) => (
    <viroArService.ArCamera
      ref={ref}
      equipmentId="pump-1"
      originPose={IDENTITY_POSE}
      markers={[]}
      markerScale={1}
      isPointCloudVisible={false}
      {...callbacks}
      {...props}
    />
  )
  render(createCamera(overrides))
  resizeView(400, 800)
  await advanceTime(MOUNT_DELAY_MS)
  await emitFrames(2)

  const setProps = (props: Partial<ArCameraProps>) => screen.rerender(createCamera(props))
  return { ...callbacks, camera: ref.current!, setProps }
}
