import {
  BoxGeometry,
  BufferAttribute,
  type BufferGeometry,
  CatmullRomCurve3,
  Color,
  CylinderGeometry,
  LatheGeometry,
  TorusGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
  type Vector2Tuple,
  type Vector3Tuple
} from 'three'
import { RoundedBoxGeometry } from 'three/examples/jsm/geometries/RoundedBoxGeometry.js'
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js'

const PAINT_COLORS = {
  black: '#17191c',
  blue: '#1659a3',
  brass: '#c9a046',
  charcoal: '#30353b',
  concrete: '#b3ada0',
  enclosure: '#b9bec2',
  green: '#257a5c',
  lamp: '#3ddc7f',
  red: '#d0212a',
  steel: '#8e979f',
  yellow: '#f0b920',
  zinc: '#d3d8dc'
}

type Axis = 'x' | 'y' | 'z'

/** Moves a shape that is symmetric about +y at the origin onto `axis` at `center`. */
function placeOnAxis(shape: BufferGeometry, axis: Axis, center: Vector3Tuple): BufferGeometry {
  if (axis === 'x') shape.rotateZ(-Math.PI / 2)
  if (axis === 'z') shape.rotateX(Math.PI / 2)
  return shape.translate(...center)
}

function getSegmentCount(radius: number): number {
  return Math.min(36, Math.ceil(10 + radius * 130))
}

export function createBox(center: Vector3Tuple, size: Vector3Tuple, radius = 0): BufferGeometry {
  const segmentCount = radius > 0.02 ? 3 : 1
  const box = radius
    ? new RoundedBoxGeometry(...size, segmentCount, radius)
    : new BoxGeometry(...size)
  return box.translate(...center)
}

export function createCylinder(
  axis: Axis,
  center: Vector3Tuple,
  radius: number,
  length: number
): BufferGeometry {
  const cylinder = new CylinderGeometry(radius, radius, length, getSegmentCount(radius))
  return placeOnAxis(cylinder, axis, center)
}

/** `profile` lists `[radius, offset along axis]` pairs by ascending offset. */
export function createLathe(
  axis: Axis,
  center: Vector3Tuple,
  profile: Vector2Tuple[]
): BufferGeometry {
  const points = profile.map((point) => new Vector2(...point))
  return placeOnAxis(new LatheGeometry(points, 32), axis, center)
}

/** A cylinder of `length` in all, whose two rims are rounded by `rimRadius`. */
export function createRoundedCylinder(
  axis: Axis,
  center: Vector3Tuple,
  [radius, length, rimRadius]: [radius: number, length: number, rimRadius: number]
): BufferGeometry {
  const rim = [0, 0.05, 0.4, 0.8, 1.2, 1.52, Math.PI / 2].map((angle): Vector2Tuple => [
    radius - rimRadius * (1 - Math.cos(angle)),
    length / 2 - rimRadius * (1 - Math.sin(angle))
  ])
  const upperHalf: Vector2Tuple[] = [...rim, [0, length / 2]]
  const lowerHalf = upperHalf.map(([x, y]): Vector2Tuple => [x, -y]).reverse()
  return createLathe(axis, center, [...lowerHalf, ...upperHalf])
}

export function createTorus(
  axis: Axis,
  center: Vector3Tuple,
  radius: number,
  tubeRadius: number
): BufferGeometry {
  const torus = new TorusGeometry(radius, tubeRadius, 8, 32).rotateX(Math.PI / 2)
  return placeOnAxis(torus, axis, center)
}

/** A smooth tube through `points`. */
export function createTube(radius: number, ...points: Vector3Tuple[]): BufferGeometry {
  const curve = new CatmullRomCurve3(points.map((point) => new Vector3(...point)))
  return new TubeGeometry(curve, points.length * 5, radius, getSegmentCount(radius))
}

/** Repeats `shape`, which is modelled beside the y axis, evenly around `axis`. */
export function createRadialArray(
  axis: Axis,
  center: Vector3Tuple,
  count: number,
  shape: BufferGeometry
): BufferGeometry {
  const copies = Array.from({ length: count }, (_, index) =>
    shape.clone().rotateY(((index + 0.5) / count) * 2 * Math.PI)
  )
  return placeOnAxis(mergeGeometries(copies), axis, center)
}

export function createBoltCircle(
  axis: Axis,
  center: Vector3Tuple,
  radius: number,
  length: number
): BufferGeometry {
  const bolt = new CylinderGeometry(0.011, 0.011, length, 6).translate(radius, 0, 0)
  return createRadialArray(axis, center, radius > 0.15 ? 12 : 8, bolt)
}

/** Merges `shapes` into one non-indexed geometry with `color` as its vertex colour. */
export function paintShapes(
  color: keyof typeof PAINT_COLORS,
  shapes: BufferGeometry[]
): BufferGeometry {
  const geometry = mergeGeometries(
    shapes.map((shape) => (shape.index ? shape.toNonIndexed() : shape))
  )
  const { r, g, b } = new Color(PAINT_COLORS[color])
  const vertexCount = geometry.getAttribute('position').count
  const colors = new BufferAttribute(new Float32Array(vertexCount * 3), 3)
  for (let index = 0; index < vertexCount; index++) colors.setXYZ(index, r, g, b)
  return geometry.setAttribute('color', colors).deleteAttribute('uv')
}
