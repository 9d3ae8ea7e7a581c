import { radToDeg } from 'three/src/math/MathUtils.js'
import type { Vector3 } from 'three/src/math/Vector3.js'

import { toVector3 } from '@domain/spatial/pose'

import { toPixelSize, type ArSession, type ArSessionState } from './arSession'
import { fromViroVector } from './coordinates'

const SAMPLE_INTERVAL_MS = 200
const SAMPLE_COUNT = 5
const FAR_PLANE_DEPTH = 1

/**
 * Keeps `verticalFovDeg` current, which Viro does not report, and returns a function that stops.
 * The two rays of a sample can come from different frames, so the value is a moving median.
 */
export function trackFieldOfView(session: ArSession): () => void {
  let samples: number[] = []
  let sampledAt = -Infinity

  async function addSample(state: ArSessionState): Promise<void> {
    // `unproject` rejects once the native view has unmounted.
    const sample = await measureVerticalFovDeg(state).catch(() => null)
    if (!sample || state.viewSize !== session.getState().viewSize) return
    samples = [...samples, sample].slice(-SAMPLE_COUNT)
    const sortedSamples = [...samples].sort((a, b) => a - b)
    session.setState({ verticalFovDeg: sortedSamples[Math.floor(samples.length / 2)] })
  }

  return session.subscribe((state, previousState) => {
    if (state.viewSize !== previousState.viewSize) {
      samples = []
      sampledAt = -Infinity
      session.setState({ verticalFovDeg: null })
    }
    const isNewFrame = state.cameraPose !== previousState.cameraPose
    if (isNewFrame && performance.now() - sampledAt >= SAMPLE_INTERVAL_MS) {
      sampledAt = performance.now()
      void addSample(state)
    }
  })
}

async function measureVerticalFovDeg(state: ArSessionState): Promise<number | null> {
  const { navigator, viewSize, cameraPose } = state
  if (!navigator || !viewSize || !cameraPose) return null
  const { width, height } = toPixelSize(viewSize)

  const getRayDirection = async (y: number): Promise<Vector3> => {
    const { position } = await navigator.unproject([width / 2, y, FAR_PLANE_DEPTH])
    return toVector3(fromViroVector(position)).sub(cameraPose.position)
  }
  const [top, bottom] = await Promise.all([getRayDirection(0), getRayDirection(height)])
  return radToDeg(top.angleTo(bottom))
}
