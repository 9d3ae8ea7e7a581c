import { SECTOR_COUNT } from '@domain/spatial/coverage'
import {
  MAX_MAP_DEPTH_RAYS,
  parseMapFile,
  serializeMapFile,
  unpackPoints
} from '@domain/spatial/mapFile'
import { WORLD_GRAVITY } from '@domain/spatial/pose'
import { createScanSession } from '@domain/spatial/scanSession'

import { createFloorPlane, createPoint, createPose, createView } from './support/fixtures'
import { createWalkView, PUMP_CENTER, startPumpScan } from './support/pumpScene'
import { POINTS, scanArc, scanSector } from './support/scanArc'

const OUTWARD_VIEW = createView(createPoint(0, 1.4, 1.8), createPoint(0, 1.4, 3))

describe('coverage', () => {
  it.each([
    [29, 0],
    [30, 5]
  ])('with %i distinct voxels in one sector is %i', (voxelCount, expectedCoverage) => {
    const session = startPumpScan()
    const points = POINTS.slice(0, voxelCount)

    session.addPoints([...points, ...points])

    expect(session.getStatus().coverage).toBe(expectedCoverage)
  })

  it('ignores points while tracking is limited', () => {
    const session = startPumpScan()
    session.setTrackingState('excessive_motion')

    session.addPoints(POINTS)

    expect(session.getStatus()).toMatchObject({ coverage: 0, pointCount: 0 })
  })

  it('ignores points that are not finite', () => {
    const session = startPumpScan()

    session.addPoints([createPoint(NaN, 0, 0), createPoint(0, Infinity, 0)])

    expect(session.getStatus().pointCount).toBe(0)
  })

  it('does not grow while the centre is out of view', () => {
    const session = startPumpScan()
    session.setCameraView(OUTWARD_VIEW)

    session.addPoints(POINTS)

    expect(session.getStatus().coverage).toBe(0)
  })

  it.each([
    [180, 55, false],
    [198, 60, true]
  ])('after %i° all round is %i, and canSave is %s', (arcDeg, coverage, canSave) => {
    expect(scanArc(startPumpScan(), 0, arcDeg).getStatus()).toMatchObject({ coverage, canSave })
  })

  it.each([
    [-88, 88, 100],
    [92, 268, 0]
  ])('from %i° to %i° against a wall is %i', (fromDeg, toDeg, expectedCoverage) => {
    const session = scanArc(startPumpScan({ scanMode: 'against_wall' }), fromDeg, toDeg)

    expect(session.getStatus().coverage).toBe(expectedCoverage)
  })
})

describe('keyframes', () => {
  it('requests none before the sector is covered', () => {
    expect(startPumpScan().getPendingKeyframeSector()).toBeNull()
  })

  it('repeats the request after a failed photo', () => {
    const session = startPumpScan()
    session.addPoints(POINTS)

    expect([session.getPendingKeyframeSector(), session.getPendingKeyframeSector()]).toEqual([0, 0])
  })

  it('requests one per sector', () => {
    expect(scanArc(startPumpScan(), 0, 0).getPendingKeyframeSector()).toBeNull()
  })
})

describe('createHitTestPoints', () => {
  it('aims most points near the known equipment', () => {
    const session = startPumpScan()
    session.addPoints([PUMP_CENTER])

    const points = session.createHitTestPoints()

    const targetedPoints = points.filter(({ x, y }) => Math.hypot(x - 0.5, y - 0.5) < 0.1)
    expect(targetedPoints.length).toBeGreaterThan(points.length / 2)
  })

  it('stays inside the view when the equipment is outside it', () => {
    const session = startPumpScan()
    session.addPoints([createPoint(0, 2.4, 0)])

    const coordinates = session.createHitTestPoints().flatMap(({ x, y }) => [x, y])

    expect(coordinates.filter((value) => value < 0 || value > 1)).toEqual([])
  })

  it('returns different points on each pass', () => {
    const session = startPumpScan()

    expect(session.createHitTestPoints()).not.toEqual(session.createHitTestPoints())
  })
})

describe('addHitTestResults', () => {
  const DEPTH_HITS = [{ source: 'depth', position: PUMP_CENTER }]

  it('stores a depth hit as a ray from the camera', () => {
    const session = startPumpScan()

    session.addHitTestResults([DEPTH_HITS])

    expect(unpackPoints(session.buildMapFile().depthRays)).toEqual([
      createWalkView(0).pose.position,
      PUMP_CENTER
    ])
  })

  it.each(['plane', 'feature_point'])('stores a %s hit only as a point', (source) => {
    const session = startPumpScan()

    session.addHitTestResults([[{ source, position: PUMP_CENTER }]])

    expect(session.buildMapFile()).toMatchObject({ points: [0, 0.5, 0], depthRays: [] })
  })

  it('replaces the rays to feature points at the first depth hit', () => {
    const session = startPumpScan()
    session.addPoints(POINTS)

    session.addHitTestResults([DEPTH_HITS])
    session.addPoints(POINTS)

    expect(unpackPoints(session.buildMapFile().depthRays)).toHaveLength(2)
  })

  it('stores no ray while tracking is limited', () => {
    const session = startPumpScan()
    session.setTrackingState('excessive_motion')

    session.addHitTestResults([DEPTH_HITS])

    expect(session.buildMapFile().depthRays).toEqual([])
  })

  it('limits one sector to its share of the depth rays', () => {
    const session = startPumpScan()

    session.addHitTestResults(Array(2000).fill(DEPTH_HITS))

    expect(session.buildMapFile().depthRays).toHaveLength((6 * MAX_MAP_DEPTH_RAYS) / SECTOR_COUNT)
  })
})

describe('guidance', () => {
  it('asks for the centre before the scan starts', () => {
    expect(createScanSession().getStatus().guidance).toEqual({ type: 'tap_center' })
  })

  it.each([
    ['normal', 'scan_here'],
    ['excessive_motion', 'slow_down'],
    ['low_light', 'low_light'],
    ['insufficient_features', 'tracking_lost']
  ])('maps tracking state %s to %s', (trackingState, type) => {
    const session = startPumpScan()

    session.setTrackingState(trackingState)

    expect(session.getStatus().guidance).toEqual({ type })
  })

  it.each([
    ['aim_at_center', 'faces away', OUTWARD_VIEW],
    ['step_back', 'is above the centre', createView(createPoint(0, 1.4, 0.1), PUMP_CENTER)]
  ])('is %s when the camera %s', (type, _name, view) => {
    const session = startPumpScan()

    session.setCameraView(view)

    expect(session.getStatus().guidance).toEqual({ type })
  })

  it('directs the expert to the nearest missing sector', () => {
    expect(scanArc(startPumpScan(), 0, 144).getStatus().guidance).toEqual({
      type: 'walk_right'
    })
  })

  it('turns back at the wall', () => {
    const session = scanArc(startPumpScan({ scanMode: 'against_wall' }), -70, 120)

    expect(session.getStatus().guidance).toEqual({ type: 'walk_left' })
  })

  it('is complete once every sector has a keyframe', () => {
    expect(scanArc(startPumpScan(), 0, 360).getStatus().guidance).toEqual({ type: 'complete' })
  })
})

describe('buildMapFile', () => {
  it('converts all geometry to the tag frame', () => {
    const originPose = createPose(createPoint(0, 10, 0))
    const session = startPumpScan({ alignment: { originPose, gravity: WORLD_GRAVITY } })
    session.updatePlane(createFloorPlane(1))

    const { center, points, planes, keyframes } = scanArc(session, 0, 0).buildMapFile()

    expect([center.y, points[1], planes[0].vertices[0].y, keyframes[0].pose.position.y]).toEqual([
      -9.5, -9.5, -10, -8.6
    ])
  })

  it('orders keyframes by azimuth', () => {
    const session = startPumpScan()
    for (const azimuthDeg of [36, 0, 18]) scanSector(session, azimuthDeg)

    const mediaKeys = session.buildMapFile().keyframes.map(({ mediaKey }) => mediaKey)

    expect(mediaKeys).toEqual([0, 1, 2].map((index) => `org/user/keyframe/${index}.jpg`))
  })

  it('includes a plane that was detected before the scan started', () => {
    const session = createScanSession()
    session.updatePlane(createFloorPlane(1))

    expect(startPumpScan({}, session).buildMapFile().planes).toHaveLength(1)
  })

  it('omits a removed plane', () => {
    const session = startPumpScan()
    session.updatePlane(createFloorPlane(1))

    session.removePlane('floor')

    expect(session.buildMapFile().planes).toEqual([])
  })

  it('keeps planes within the limits of the file format', () => {
    const session = scanArc(startPumpScan(), 0, 360)
    const vertices = Array.from(
      { length: 90 },
      (_, index) => createWalkView(4 * index).pose.position
    )
    session.updatePlane({ id: 'empty', vertices: [] })
    for (let index = 0; index < 70; index++) session.updatePlane({ id: `plane-${index}`, vertices })

    expect(parseMapFile(serializeMapFile(session.buildMapFile())).planes).toHaveLength(64)
  })
})
