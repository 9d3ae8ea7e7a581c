import { moveAim } from '@/lib/handsFree/headAim'
import { VIEW_CENTER } from '@domain/spatial/projection'

function turnFromCenter({ fromYawDeg = 0, yawDeg = 0, pitchDeg = 0, zoom = 1 }) {
  const turn = { from: { yawDeg: fromYawDeg, pitchDeg: 0 }, to: { yawDeg, pitchDeg } }
  return moveAim(VIEW_CENTER, turn, { width: 1000, height: 500, zoom })
}

it('moves by the same number of pixels per degree on both axes', () => {
  expect(turnFromCenter({ yawDeg: 5, pitchDeg: 5 })).toEqual({ x: 0.6, y: 0.3 })
})

it('moves half as far at zoom 2', () => {
  expect(turnFromCenter({ yawDeg: 5, zoom: 2 }).x).toBeCloseTo(0.55)
})

it('takes the short way across ±180°', () => {
  expect(turnFromCenter({ fromYawDeg: 178, yawDeg: -177 }).x).toBeCloseTo(0.6)
})

it('stops at the edge of the photo', () => {
  expect(turnFromCenter({ yawDeg: -90 }).x).toBe(0)
})
