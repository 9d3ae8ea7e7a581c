import { calculateImageFit, framePositions } from '@/lib/spatial/framing'
import { createPoint, createView } from '@domain/spatial/__tests__/support/fixtures'
import { mapImageToView, projectPoint } from '@domain/spatial/projection'

const LANDSCAPE_PHOTO = createView(createPoint(0, 0, 2))
const PORTRAIT_VIEW = { width: 300, height: 600 }

function calculateViewXs(positions) {
  const framing = framePositions(LANDSCAPE_PHOTO, positions, PORTRAIT_VIEW)
  const fit = calculateImageFit(LANDSCAPE_PHOTO, PORTRAIT_VIEW, framing)
  return positions.map((position) => mapImageToView(projectPoint(LANDSCAPE_PHOTO, position), fit).x)
}

it('covers the view when it frames a single position', () => {
  expect(framePositions(LANDSCAPE_PHOTO, [createPoint(1.4, 0, 0)], PORTRAIT_VIEW).zoom).toBe(1)
})

it('pans to a position that a centred crop would hide', () => {
  const [viewX] = calculateViewXs([createPoint(1.4, 0, 0)])

  expect(viewX).toBeLessThan(1)
})

it('zooms out until positions at both sides are in view', () => {
  const [leftX, rightX] = calculateViewXs([createPoint(-1.2, 0, 0), createPoint(1.2, 0, 0)])

  expect(leftX).toBeGreaterThan(0)
  expect(rightX).toBeLessThan(1)
})
