import { createSceneGeometry } from '@/lib/spatial/sceneGeometry'
import seedMap from '@dev/seed/assets/map.json'

it('draws the end of a depth ray as a point, and omits its origin', () => {
  const map = { ...seedMap, points: [1, 2, 3], depthRays: [0, 0, 0, 4, 5, 6] }

  const { pointPositions } = createSceneGeometry(map)

  expect([...pointPositions]).toEqual([1, 2, 3, 4, 5, 6])
})
