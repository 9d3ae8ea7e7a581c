import type { BufferGeometry } from 'three'
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js'

import { ROOM_HALF_SIZE_M } from './layout'
import {
  createBoltCircle,
  createBox,
  createCylinder,
  createRoundedCylinder,
  createTube,
  paintShapes
} from './shapes'

const WALL_M = ROOM_HALF_SIZE_M

/** The pipework and fittings around the skid, without the floor and the walls. */
export function createSurroundingsGeometry(): BufferGeometry {
  return mergeGeometries([
    ...createProcessPipes(),
    ...createWallPipes(),
    ...createPressureVessel(),
    ...createSwitchboard(),
    ...createEntrance()
  ])
}

function createProcessPipes(): BufferGeometry[] {
  return [
    paintShapes('steel', [
      createCylinder('y', [0.48, 2.45, 0], 0.056, 1.9),
      createCylinder('y', [0.48, 2.2, 0], 0.112, 0.05),
      createCylinder('x', [0.79, 0.54, 0], 0.07, 0.18),
      createTube(
        0.07,
        [0.86, 0.54, 0],
        [0.89, 0.54, 0],
        [0.996, 0.496, 0],
        [1.04, 0.39, 0],
        [1.04, 0.36, 0]
      ),
      createCylinder('y', [1.04, 0.19, 0], 0.07, 0.38),
      createCylinder('y', [1.04, 0.015, 0], 0.13, 0.03)
    ]),
    paintShapes('zinc', [
      createBoltCircle('y', [1.04, 0.03, 0], 0.106, 0.03),
      createBoltCircle('y', [0.48, 2.2, 0], 0.09, 0.08)
    ]),
    paintShapes('green', [createCylinder('y', [0.48, 1.75, 0], 0.058, 0.14)])
  ]
}

function createWallPipes(): BufferGeometry[] {
  const bracketXs = [-2.4, -0.8, 0.8, 2.4]
  return [0.14 - WALL_M, WALL_M - 0.14].flatMap((z) => [
    paintShapes('green', [
      createCylinder('x', [0, 2.05, z], 0.075, 2 * WALL_M),
      ...bracketXs.map((x) => createCylinder('x', [x + 0.4, 2.05, z], 0.12, 0.05)),
      createCylinder('y', [-1.5, 1.02, z], 0.055, 2.04),
      createCylinder('y', [-1.5, 0.9, z], 0.1, 0.05)
    ]),
    paintShapes('zinc', [createCylinder('x', [0, 1.76, z * 1.02], 0.045, 2 * WALL_M)]),
    paintShapes('red', [createCylinder('x', [0, 2.32, z], 0.03, 2 * WALL_M)]),
    paintShapes(
      'steel',
      bracketXs.map((x) => createBox([x, 2.03, Math.sign(z) * WALL_M], [0.045, 0.8, 0.12]))
    )
  ])
}

function createPressureVessel(): BufferGeometry[] {
  return [
    paintShapes('blue', [createRoundedCylinder('y', [-2.7, 0.9, -2.7], [0.4, 1.45, 0.28])]),
    paintShapes('charcoal', [createCylinder('y', [-2.7, 0.15, -2.7], 0.3, 0.3)]),
    paintShapes('steel', [createCylinder('y', [-2.7, 2.5, -2.7], 0.035, 1.8)])
  ]
}

function createSwitchboard(): BufferGeometry[] {
  return [-1.3, -0.58, 0.14].flatMap((z) => [
    paintShapes('enclosure', [createBox([WALL_M - 0.1, 1, z], [0.24, 1.8, 0.7], 0.015)]),
    paintShapes('charcoal', [
      createBox([WALL_M - 0.09, 0.05, z], [0.2, 0.1, 0.72]),
      createBox([WALL_M - 0.22, 1.55, z], [0.02, 0.14, 0.22]),
      createBox([WALL_M - 0.23, 1.05, z + 0.27], [0.03, 0.16, 0.025])
    ]),
    paintShapes('lamp', [createCylinder('x', [WALL_M - 0.22, 1.36, z - 0.05], 0.02, 0.03)]),
    paintShapes('red', [createCylinder('x', [WALL_M - 0.22, 1.36, z + 0.05], 0.02, 0.03)])
  ])
}

function createEntrance(): BufferGeometry[] {
  return [
    paintShapes('charcoal', [
      createBox([-WALL_M, 1.06, 0.4], [0.06, 2.12, 1.04]),
      createBox([-WALL_M, 1.55, 0.4], [0.11, 0.5, 0.26]),
      createCylinder('y', [0.1 - WALL_M, 1.13, -0.5], 0.025, 0.1)
    ]),
    paintShapes('blue', [createBox([-WALL_M, 1.03, 0.4], [0.09, 2.04, 0.92])]),
    paintShapes('zinc', [
      createBox([-WALL_M, 0.14, 0.4], [0.1, 0.22, 0.88]),
      createCylinder('z', [0.09 - WALL_M, 1, 0.4], 0.016, 0.76)
    ]),
    paintShapes('red', [createRoundedCylinder('y', [0.1 - WALL_M, 0.85, -0.5], [0.08, 0.5, 0.06])])
  ]
}
