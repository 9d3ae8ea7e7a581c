import type { BufferGeometry } from 'three'
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js'

import { BASE_PLATE_HEIGHT_M, PLINTH_HEIGHT_M } from './layout'
import {
  createBoltCircle,
  createBox,
  createCylinder,
  createLathe,
  createRadialArray,
  createRoundedCylinder,
  createTorus,
  createTube,
  paintShapes
} from './shapes'

const SHAFT_Y = 0.54
const DISCHARGE_X = 0.48

/** An end-suction pump with its motor, discharge valve and starter, on a plinth. */
export function createSkidGeometry(): BufferGeometry {
  return mergeGeometries([
    ...createBase(),
    ...createMotor(),
    ...createCouplingGuard(),
    ...createPump(),
    ...createDischargeValve(),
    ...createGauge(),
    ...createStarter()
  ])
}

function createBase(): BufferGeometry[] {
  const bolts = [-0.7, -0.2, 0.1, 0.7].flatMap((x) =>
    [-0.23, 0.23].flatMap((z) => [
      createCylinder('y', [x, BASE_PLATE_HEIGHT_M, z], 0.022, 0.008),
      createCylinder('y', [x, BASE_PLATE_HEIGHT_M, z], 0.013, 0.04)
    ])
  )
  return [
    paintShapes('concrete', [createBox([0, 0, 0], [1.74, 2 * PLINTH_HEIGHT_M, 0.8], 0.018)]),
    paintShapes('charcoal', [
      createBox([0, BASE_PLATE_HEIGHT_M - 0.008, 0], [1.54, 0.016, 0.56], 0.004),
      createBox([0, 0.24, 0], [1.49, 0.06, 0.51]),
      createBox([0, PLINTH_HEIGHT_M, 0], [1.54, 0.024, 0.56], 0.004)
    ]),
    paintShapes('zinc', bolts)
  ]
}

function createMotor(): BufferGeometry[] {
  const fin = createBox([0.176, 0, 0], [0.04, 0.4, 0.009])
  const grilleBar = createBox([0.085, 0, 0], [0.15, 0.006, 0.008])
  return [
    paintShapes('blue', [
      createCylinder('x', [-0.41, SHAFT_Y, 0], 0.165, 0.44),
      createRadialArray('x', [-0.41, SHAFT_Y, 0], 32, fin),
      createRoundedCylinder('x', [-0.69, SHAFT_Y, 0], [0.203, 0.17, 0.03]),
      createRadialArray('x', [-0.779, SHAFT_Y, 0], 16, grilleBar),
      createTorus('x', [-0.778, SHAFT_Y, 0], 0.1, 0.005),
      createCylinder('x', [-0.778, SHAFT_Y, 0], 0.045, 0.012),
      createRoundedCylinder('x', [-0.18, SHAFT_Y, 0], [0.18, 0.08, 0.035]),
      createCylinder('x', [-0.13, SHAFT_Y, 0], 0.06, 0.04),
      createBox([-0.4, 0.35, 0], [0.3, 0.12, 0.25], 0.01),
      createBox([-0.4, 0.293, 0], [0.36, 0.026, 0.37], 0.008),
      createBox([-0.36, 0.76, 0], [0.17, 0.11, 0.16], 0.012),
      createBox([-0.36, 0.822, 0], [0.186, 0.024, 0.176], 0.01)
    ]),
    paintShapes('black', [createCylinder('x', [-0.774, SHAFT_Y, 0], 0.158, 0.006)]),
    paintShapes('zinc', [
      createBoltCircle('x', [-0.14, SHAFT_Y, 0], 0.135, 0.02),
      createTorus('z', [-0.54, 0.755, 0], 0.022, 0.006),
      createRadialArray(
        'y',
        [-0.36, 0.835, 0],
        4,
        createCylinder('y', [0.098, 0, 0], 0.007, 0.008)
      ),
      createRadialArray('y', [-0.4, 0.31, 0], 4, createCylinder('y', [0.215, 0, 0], 0.012, 0.02))
    ])
  ]
}

function createCouplingGuard(): BufferGeometry[] {
  const slots = [0.36, 0.385, 0.41].map((y) => createBox([-0.02, y, 0], [0.11, 0.009, 0.252]))
  return [
    paintShapes('yellow', [
      createBox([-0.02, 0.46, 0], [0.2, 0.44, 0.25], 0.04),
      createBox([-0.02, 0.285, 0], [0.16, 0.01, 0.33])
    ]),
    paintShapes('black', slots)
  ]
}

function createPump(): BufferGeometry[] {
  return [
    paintShapes('green', [
      createCylinder('x', [0.19, SHAFT_Y, 0], 0.085, 0.22),
      createRoundedCylinder('x', [0.105, SHAFT_Y, 0], [0.1, 0.03, 0.008]),
      createRoundedCylinder('x', [0.285, SHAFT_Y, 0], [0.1, 0.024, 0.008]),
      createLathe(
        'x',
        [0.29, SHAFT_Y, 0],
        [
          [0.085, 0],
          [0.11, 0.045],
          [0.15, 0.08]
        ]
      ),
      createRoundedCylinder('x', [0.385, SHAFT_Y, 0], [0.2, 0.036, 0.006]),
      createRoundedCylinder('x', [DISCHARGE_X, SHAFT_Y, 0], [0.222, 0.17, 0.08]),
      createCylinder('x', [0.6, SHAFT_Y, 0], 0.078, 0.1),
      createRoundedCylinder('x', [0.66, SHAFT_Y, 0], [0.13, 0.03, 0.005]),
      createCylinder('y', [DISCHARGE_X, 0.79, 0], 0.066, 0.18),
      createRoundedCylinder('y', [DISCHARGE_X, 0.875, 0], [0.112, 0.03, 0.005]),
      createBox([DISCHARGE_X, 0.32, 0], [0.15, 0.08, 0.24], 0.01),
      createBox([DISCHARGE_X, 0.29, 0], [0.2, 0.022, 0.34], 0.006),
      createBox([0.17, 0.38, 0], [0.03, 0.2, 0.1], 0.006),
      createBox([0.17, 0.287, 0], [0.08, 0.016, 0.18], 0.004)
    ]),
    paintShapes('steel', [
      createCylinder('x', [0.693, SHAFT_Y, 0], 0.13, 0.028),
      createCylinder('y', [DISCHARGE_X, 0.906, 0], 0.112, 0.024)
    ]),
    paintShapes('zinc', [
      createBoltCircle('x', [0.375, SHAFT_Y, 0], 0.176, 0.046),
      createBoltCircle('x', [0.676, SHAFT_Y, 0], 0.106, 0.094),
      createBoltCircle('y', [DISCHARGE_X, 0.889, 0], 0.09, 0.088)
    ]),
    paintShapes('brass', [
      createCylinder('y', [0.2, 0.635, 0], 0.008, 0.04),
      createCylinder('y', [0.2, 0.66, 0], 0.016, 0.022),
      createCylinder('z', [0.21, 0.52, 0.08], 0.018, 0.02),
      createCylinder('z', [DISCHARGE_X, 0.4, 0.17], 0.015, 0.06)
    ])
  ]
}

function createDischargeValve(): BufferGeometry[] {
  const spoke = createCylinder('x', [0.06, 0, 0], 0.008, 0.11)
  return [
    paintShapes('steel', [
      createCylinder('y', [DISCHARGE_X, 1.2, 0], 0.056, 0.6),
      createCylinder('y', [DISCHARGE_X, 1.122, 0], 0.112, 0.024),
      createCylinder('y', [DISCHARGE_X, 1.418, 0], 0.112, 0.024)
    ]),
    paintShapes('blue', [
      createRoundedCylinder('y', [DISCHARGE_X, 1.27, 0], [0.095, 0.19, 0.085]),
      createCylinder('y', [DISCHARGE_X, 1.27, 0], 0.062, 0.22),
      createRoundedCylinder('y', [DISCHARGE_X, 1.152, 0], [0.112, 0.028, 0.005]),
      createRoundedCylinder('y', [DISCHARGE_X, 1.388, 0], [0.112, 0.028, 0.005]),
      createCylinder('z', [DISCHARGE_X, 1.27, 0.12], 0.038, 0.11),
      createRoundedCylinder('z', [DISCHARGE_X, 1.27, 0.115], [0.062, 0.024, 0.005])
    ]),
    paintShapes('zinc', [
      createBoltCircle('y', [DISCHARGE_X, 1.138, 0], 0.09, 0.084),
      createBoltCircle('y', [DISCHARGE_X, 1.402, 0], 0.09, 0.084),
      createCylinder('z', [DISCHARGE_X, 1.27, 0.215], 0.011, 0.096)
    ]),
    paintShapes('red', [
      createTorus('z', [DISCHARGE_X, 1.27, 0.245], 0.118, 0.013),
      createRadialArray('z', [DISCHARGE_X, 1.27, 0.245], 6, spoke),
      createRoundedCylinder('z', [DISCHARGE_X, 1.27, 0.245], [0.032, 0.03, 0.008])
    ])
  ]
}

function createGauge(): BufferGeometry[] {
  return [
    paintShapes('zinc', [
      createCylinder('z', [0.28, 1.08, 0.015], 0.06, 0.04),
      createTorus('z', [0.28, 1.08, 0.036], 0.058, 0.005)
    ]),
    paintShapes('brass', [
      createTube(
        0.008,
        [0.43, 0.98, 0.01],
        [0.32, 0.98, 0.01],
        [0.285, 0.99, 0.01],
        [0.28, 1.03, 0.01]
      ),
      createCylinder('x', [0.39, 0.98, 0.01], 0.015, 0.03)
    ])
  ]
}

function createStarter(): BufferGeometry[] {
  return [
    paintShapes('enclosure', [
      createBox([-0.3, 1.22, -0.25], [0.46, 0.35, 0.13], 0.01),
      createBox([-0.3, 1.22, -0.171], [0.47, 0.36, 0.022], 0.008)
    ]),
    paintShapes('steel', [
      createBox([-0.3, 0.66, -0.245], [0.05, 0.78, 0.05], 0.005),
      createCylinder('y', [-0.537, 1.32, -0.18], 0.008, 0.05),
      createCylinder('y', [-0.537, 1.12, -0.18], 0.008, 0.05)
    ]),
    paintShapes('yellow', [createBox([-0.42, 1.17, -0.155], [0.11, 0.11, 0.016], 0.006)]),
    paintShapes('red', [
      createRoundedCylinder('z', [-0.42, 1.17, -0.14], [0.04, 0.02, 0.005]),
      createBox([-0.42, 1.17, -0.125], [0.02, 0.085, 0.03], 0.006),
      createCylinder('z', [-0.39, 1.28, -0.15], 0.013, 0.016)
    ]),
    paintShapes('lamp', [createCylinder('z', [-0.45, 1.28, -0.15], 0.013, 0.016)]),
    paintShapes('black', [
      createCylinder('z', [-0.39, 1.28, -0.156], 0.018, 0.012),
      createCylinder('z', [-0.45, 1.28, -0.156], 0.018, 0.012),
      createCylinder('y', [-0.43, 1.035, -0.24], 0.021, 0.03),
      createTube(
        0.013,
        [-0.43, 1.05, -0.24],
        [-0.43, 0.9, -0.235],
        [-0.39, 0.79, -0.17],
        [-0.37, 0.77, -0.07]
      )
    ])
  ]
}
