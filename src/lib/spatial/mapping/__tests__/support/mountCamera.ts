import { castRayAtScene, createWalkView } from '@domain/spatial/__tests__/support/pumpScene'
import { ALIGNMENT_POSE_COUNT } from '@domain/spatial/alignment'
import { composePoses, transformPoint } from '@domain/spatial/pose'

/** Mounts and aligns a camera whose world has the room at `roomPose`; returns its move function. */
export function mountCamera(controller, roomPose, tagWorldPose = roomPose) {
  const { ref, onCameraView, onTagPose, onTrackingChange } = controller.cameraProps
  let roomView
  function moveCamera(azimuthDeg) {
    roomView = createWalkView(azimuthDeg)
    onCameraView({ ...roomView, pose: composePoses(roomPose, roomView.pose) })
  }

  ref({
    capturePhoto: async () => ({ ...controller.getWorldView(), uri: 'file:///photo.jpg' }),
    async performHitTest(point) {
      const position = transformPoint(castRayAtScene(roomView, point).position, roomPose)
      return [{ source: 'depth', position }]
    }
  })
  onTrackingChange('normal')
  for (let index = 0; index < ALIGNMENT_POSE_COUNT; index++) onTagPose(tagWorldPose)
  moveCamera(0)
  return moveCamera
}
