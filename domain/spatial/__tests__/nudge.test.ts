import { nudgeAnchor } from '@domain/spatial/nudge'

import { expectPointNear } from './support/arbitraries'
import { createPoint, createView, ORIGIN } from './support/fixtures'

it.each([
  ['left', createPoint(0.01, 0, 0)],
  ['right', createPoint(-0.01, 0, 0)],
  ['up', createPoint(0, 0.01, 0)],
  ['down', createPoint(0, -0.01, 0)],
  ['nearer', createPoint(0, 0, -0.01)],
  ['further', createPoint(0, 0, 0.01)]
])('moves an anchor 1 cm %s for an author behind the tag', (direction, expectedAnchor) => {
  const { pose } = createView(createPoint(0, 0, -2))

  expectPointNear(nudgeAnchor(ORIGIN, direction, pose), expectedAnchor)
})
