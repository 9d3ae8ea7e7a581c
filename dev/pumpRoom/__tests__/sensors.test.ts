import { PART_NAMES, PART_POSITIONS, TAG_POSITION } from '@dev/pumpRoom/model/layout'
import { createRoomModel } from '@dev/pumpRoom/model/roomModel'
import { createSensors } from '@dev/pumpRoom/sensors/sensors'
import { RoomCamera } from '@dev/pumpRoom/view/RoomCamera'
import { getOverviewViewpoint, getPartViewpoint, TAG_VIEWPOINT } from '@dev/pumpRoom/view/viewpoint'
import { calculateDistance } from '@domain/spatial/pose'
import { isInView, VIEW_CENTER } from '@domain/spatial/projection'

const PHONE_SIZE = { width: 390, height: 844 }
const OVERVIEW = getOverviewViewpoint(PHONE_SIZE)
const model = createRoomModel()

function createPhone(viewpoint, seed = 'phone') {
  const camera = new RoomCamera()
  camera.setSize(PHONE_SIZE)
  camera.setViewpoint(viewpoint)
  return { camera, sensors: createSensors(model, camera, seed) }
}

describe('room layout', () => {
  it.each(PART_NAMES)('has the visible surface of %s at its named position', (partName) => {
    const { camera } = createPhone(getPartViewpoint(partName))

    const surfacePoint = model.castRay(camera.createRay(VIEW_CENTER))

    expect(calculateDistance(surfacePoint, PART_POSITIONS[partName])).toBeLessThan(0.02)
  })

  it('has the valve within 1 m of the tag', () => {
    expect(calculateDistance(PART_POSITIONS.valve, TAG_POSITION)).toBeLessThan(1)
  })

  it.each(PART_NAMES)('shows %s in the upper half of the portrait overview', (partName) => {
    const { camera } = createPhone(OVERVIEW)

    expect(camera.projectPoint(PART_POSITIONS[partName]).y).toBeLessThan(0.5)
  })
})

describe('world frame', () => {
  it('repeats for the same seed', () => {
    const [first, second] = ['a', 'a'].map((seed) => createPhone(TAG_VIEWPOINT, seed).sensors)

    expect(first.detectTag()).toEqual(second.detectTag())
  })

  it('has another origin and heading for another seed', () => {
    const [first, second] = ['a', 'b'].map(
      (seed) => createPhone(TAG_VIEWPOINT, seed).sensors.getCameraView().pose
    )

    expect(calculateDistance(first.position, second.position)).toBeGreaterThan(0.5)
    expect(first.rotation).not.toEqual(second.rotation)
  })
})

describe('detectTag', () => {
  it('reports a pose near the true one from the starting viewpoint', () => {
    const { sensors } = createPhone(TAG_VIEWPOINT)

    const position = sensors.transformWorldToRoom(sensors.detectTag().position)

    expect(calculateDistance(position, TAG_POSITION)).toBeLessThan(0.02)
  })

  it('reports another noisy pose on every frame', () => {
    const { sensors } = createPhone(TAG_VIEWPOINT)

    expect(sensors.detectTag()).not.toEqual(sensors.detectTag())
  })

  it.each([
    ['too far away', { distanceM: 2 }],
    ['outside the view', { tiltDeg: 45 }],
    ['seen from behind', { azimuthDeg: 180 }],
    ['behind the valve', { azimuthDeg: 59, elevationDeg: 0, distanceM: 1.2 }]
  ])('reports nothing when the tag is %s', (_condition, changes) => {
    expect(createPhone({ ...TAG_VIEWPOINT, ...changes }).sensors.detectTag()).toBeNull()
  })
})

describe('detectSurfaces', () => {
  it('reports a sparse set of points', () => {
    const { points } = createPhone(OVERVIEW).sensors.detectSurfaces()

    expect(points.length).toBeGreaterThan(50)
    expect(points.length).toBeLessThan(350)
  })

  it('reports only points inside the view', () => {
    const { sensors } = createPhone(getPartViewpoint('bearing'))

    const { points } = sensors.detectSurfaces()

    expect(points.filter((point) => !isInView(sensors.getCameraView(), point))).toEqual([])
  })

  it('reports only the planes that the camera has seen', () => {
    const planeIds = createPhone(OVERVIEW)
      .sensors.detectSurfaces()
      .planes.map(({ id }) => id)

    expect(planeIds).toContain('floor')
    expect(planeIds).not.toContain('front-wall')
  })
})
