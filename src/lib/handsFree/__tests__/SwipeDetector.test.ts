import { SwipeDetector } from '@/lib/handsFree/SwipeDetector'

it.each([
  ['a swipe to the left', 'left', { x: -200, y: 20, timeMs: 150 }],
  ['a slow swipe to the right', 'right', { x: 100, y: 0, timeMs: 550 }],
  ['a short drag', null, { x: 40, y: 0, timeMs: 100 }],
  ['a vertical drag', null, { x: 100, y: 200, timeMs: 150 }],
  ['a drag of two seconds', null, { x: 300, y: 0, timeMs: 2000 }]
])('reports %s as %s', (_description, expectedDirection, end) => {
  const detector = new SwipeDetector()
  detector.startTouch({ x: 0, y: 0, timeMs: 0 })

  expect(detector.endTouch(end)).toBe(expectedDirection)
})
