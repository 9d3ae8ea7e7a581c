import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { VIEW_CENTER } from '@domain/spatial/projection'
import type { HitTestResult, NormalizedPoint } from '@domain/spatial/types'

import { toPixelSize, type ArSession } from './arSession'
import { convertHitResults } from './payloads'

const HIT_TEST_TIMEOUT_MS = 500
const CENTER_HIT_TEST_MAX_AGE_MS = 100

export async function performHitTest(
  session: ArSession,
  point: NormalizedPoint
): Promise<HitTestResult[]> {
  const { scene, viewSize, centerHitTest } = session.getState()
  if (!scene || !viewSize) return []

  if (centerHitTest && point.x === VIEW_CENTER.x && point.y === VIEW_CENTER.y) {
    const ageMs = performance.now() - centerHitTest.receivedAt
    if (ageMs <= CENTER_HIT_TEST_MAX_AGE_MS) return centerHitTest.hits
  }

  const { width, height } = toPixelSize(viewSize)
  const request = scene.performARHitTestWithPoint(
    Math.round(point.x * width),
    Math.round(point.y * height)
  )
  // Without an attached scene, Android rejects the request and iOS never settles it.
  return rejectAfterTimeout(request, HIT_TEST_TIMEOUT_MS).then(convertHitResults, () => [])
}
