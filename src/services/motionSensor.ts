/** Where the back of the display points. */
export interface HeadDirection {
  /** Grows to the right, from an arbitrary heading, and wraps at ±180. */
  yawDeg: number
  /** Grows upwards from the horizon. */
  pitchDeg: number
}

export interface MotionSensor {
  /** Never calls `onDirection` on a device without the sensor. */
  subscribeToDirection(onDirection: (direction: HeadDirection) => void): () => void
}
