import type { Point3 } from '@domain/spatial/types'

// The room frame is in metres: the origin is on the floor below the skid, +y is up and the skid
// faces +z. The tag faces +z too, so the tag frame differs from it by `TAG_POSITION` only.

export const ROOM_HALF_SIZE_M = 3.4
export const ROOM_HEIGHT_M = 3.4
export const PLINTH_HEIGHT_M = 0.2
export const BASE_PLATE_HEIGHT_M = 0.28

export const SKID_CENTER: Point3 = { x: 0, y: 0.8, z: 0 }
export const TAG_POSITION: Point3 = { x: -0.2, y: 1.22, z: -0.159 }

/** A point on the front surface of each part that a step can refer to. */
export const PART_POSITIONS = {
  isolator: { x: -0.42, y: 1.17, z: -0.11 },
  valve: { x: 0.48, y: 1.27, z: 0.26 },
  gauge: { x: 0.28, y: 1.08, z: 0.037 },
  motor: { x: -0.4, y: 0.632, z: 0.173 },
  terminalBox: { x: -0.36, y: 0.78, z: 0.08 },
  fanCover: { x: -0.69, y: 0.62, z: 0.187 },
  couplingGuard: { x: -0.02, y: 0.58, z: 0.125 },
  bearing: { x: 0.2, y: 0.59, z: 0.069 },
  casingBolts: { x: 0.385, y: 0.62, z: 0.183 },
  suctionFlange: { x: 0.66, y: 0.59, z: 0.12 },
  drainPlug: { x: 0.48, y: 0.4, z: 0.2 },
  baseBolt: { x: 0.1, y: 0.29, z: 0.24 }
} satisfies Record<string, Point3>

export type PartName = keyof typeof PART_POSITIONS

export const PART_NAMES = Object.keys(PART_POSITIONS) as PartName[]
