import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors'
import { Euler } from 'three/src/math/Euler.js'
import { radToDeg } from 'three/src/math/MathUtils.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import type { HeadDirection, MotionSensor } from '@/services/motionSensor'

const UPDATE_INTERVAL_MS = 16

/**
 * Both platforms report radians with R = Rz(alpha)·Rx(beta)·Ry(gamma) and z up. The single angles
 * jump when the device is upright; the direction of its back does not, in any screen orientation.
 */
function convertRotation({
  alpha,
  beta,
  gamma
}: DeviceMotionMeasurement['rotation']): HeadDirection {
  const { x, y, z } = new Vector3(0, 0, -1).applyEuler(new Euler(beta, gamma, alpha, 'ZXY'))
  return { yawDeg: radToDeg(Math.atan2(x, y)), pitchDeg: radToDeg(Math.atan2(z, Math.hypot(x, y))) }
}

export const expoMotionSensor: MotionSensor = {
  subscribeToDirection(onDirection) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS)
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android omits `rotation` until that sensor has reported.
      if (rotation) onDirection(convertRotation(rotation))
    })
    return () => subscription.remove()
  }
}
