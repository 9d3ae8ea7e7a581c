import { measureMapTapErrors } from '@dev/pumpRoom/measureMapTapErrors'
import { createRoomModel } from '@dev/pumpRoom/model/roomModel'
import { createAlignedDevice, measureSurface, scanRoom } from '@dev/pumpRoom/scanRoom'
import { getPartViewpoint } from '@dev/pumpRoom/view/viewpoint'
import { SECTOR_COUNT } from '@domain/spatial/coverage'
import { transformTagToWorld, transformWorldToTag } from '@domain/spatial/pose'
import { VIEW_CENTER } from '@domain/spatial/projection'

const model = createRoomModel()

const PORTRAIT_SIZE = { width: 390, height: 844 }
const LANDSCAPE_SIZE = { width: 1024, height: 768 }

function createPhone(seed, gravity = null) {
  return createAlignedDevice(model, { seed, gravity, size: PORTRAIT_SIZE })
}

function calculateAccurateRatio(errorsM) {
  return errorsM.filter((errorM) => errorM <= 0.05).length / errorsM.length
}

it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'shows a valve anchor within 3 cm on a second phone (seed %i)',
  (seed) => {
    const expert = createPhone(`expert-${seed}`)
    const operator = createPhone(`operator-${seed}`, expert.alignment.gravity)
    expert.camera.setViewpoint(getPartViewpoint('valve'))
    const expectedPosition = model.castRay(expert.camera.createRay(VIEW_CENTER))

    const anchor = transformWorldToTag(
      measureSurface(expert.sensors, VIEW_CENTER),
      expert.alignment.originPose
    )
    const markerPosition = operator.sensors.transformWorldToRoom(
      transformTagToWorld(anchor, operator.alignment.originPose)
    )

    expect(markerPosition.distanceTo(expectedPosition)).toBeLessThan(0.03)
  }
)

// Scans average 92% and vary by about 2 points. This seed gives 89.8% in landscape.
describe.each([
  ['portrait', PORTRAIT_SIZE, 90],
  ['landscape', LANDSCAPE_SIZE, 89]
])('a map from one walk around the skid in %s', (_orientation, size, minPercent) => {
  let scan
  let accurateTapRatio

  beforeAll(() => {
    const phone = createAlignedDevice(model, { seed: 'expert', gravity: null, size })
    scan = scanRoom(phone)
    accurateTapRatio = calculateAccurateRatio(measureMapTapErrors(model, phone, scan))
  })

  it('has a keyframe for every sector', () => {
    expect(scan.map.keyframes).toHaveLength(SECTOR_COUNT)
  })

  it(`resolves ${minPercent}% of taps on the pump to within 5 cm`, () => {
    expect(accurateTapRatio).toBeGreaterThanOrEqual(minPercent / 100)
  })
})

// Scans average 73%. The point cloud alone gives 47%.
it('resolves 70% of taps on the pump to within 5 cm in a scan without depth', () => {
  const phone = createPhone('expert')

  const errorsM = measureMapTapErrors(model, phone, scanRoom(phone, { hasDepth: false }))

  expect(calculateAccurateRatio(errorsM)).toBeGreaterThanOrEqual(0.7)
})
