import { createViewProjection } from '@/lib/spatial/createSceneRenderer'
import { createPoint, createView } from '@domain/spatial/__tests__/support/fixtures'
import { toVector3 } from '@domain/spatial/pose'
import { projectPoint } from '@domain/spatial/projection'

it('draws a position where its marker is projected', () => {
  const view = createView(createPoint(1, 1.5, 2))
  const position = createPoint(0.3, -0.2, 0.4)
  const expectedPoint = projectPoint(view, position)

  const { x, y } = toVector3(position).applyMatrix4(createViewProjection(view))

  expect((1 + x) / 2).toBeCloseTo(expectedPoint.x)
  expect((1 - y) / 2).toBeCloseTo(expectedPoint.y)
})
