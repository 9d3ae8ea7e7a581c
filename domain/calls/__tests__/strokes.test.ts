import fc from 'fast-check'

import { parseInput } from '@domain/common/schemas'

import { annotationSchema } from '../schemas'
import { calculateContainedSize, createStroke, createStrokePath } from '../strokes'
import { createStrokeFixture } from './fixtures'

const IDENTITY = { id: 'stroke-1', authorRole: 'expert', frameId: null }

describe('createStroke', () => {
  it('returns a valid annotation for any gesture', () => {
    const coordinate = fc.double({ min: -1, max: 2, noNaN: true })
    const gesture = fc.array(fc.record({ x: coordinate, y: coordinate }), {
      minLength: 1,
      maxLength: 400,
      size: 'max'
    })

    fc.assert(
      fc.property(gesture, (points) => {
        expect(() => parseInput(annotationSchema, createStroke(IDENTITY, points))).not.toThrow()
      }),
      { seed: 1 }
    )
  })

  it('keeps both ends of a long gesture', () => {
    const points = Array.from({ length: 1001 }, (_, index) => ({ x: index / 1000, y: 0.5 }))

    const stroke = createStroke(IDENTITY, points)

    expect([stroke.x, stroke.coordinates.at(-2)]).toEqual([0, 1])
  })
})

describe('createStrokePath', () => {
  it('scales a stroke to a portrait frame inside a landscape view', () => {
    const size = calculateContainedSize({ width: 400, height: 800 }, { width: 1000, height: 400 })

    expect(createStrokePath(createStrokeFixture(), size)).toBe('M50.0 200.0L50.0 200.0 150.0 200.0')
  })
})
