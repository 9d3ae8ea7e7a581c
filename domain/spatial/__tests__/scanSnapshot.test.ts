import { parseInput } from '@domain/common/schemas'
import { serializeMapFile } from '@domain/spatial/mapFile'
import { createScanSession } from '@domain/spatial/scanSession'
import { scanSnapshotSchema } from '@domain/spatial/scanSnapshot'

import { createFloorPlane, createPoint } from './support/fixtures'
import { PUMP_CENTER, startPumpScan } from './support/pumpScene'
import { scanArc } from './support/scanArc'

describe('a resumed scan', () => {
  function resumeFromJson(session) {
    const json = JSON.parse(JSON.stringify(session.createSnapshot()))
    const resumedSession = createScanSession()
    resumedSession.setTrackingState('normal')
    resumedSession.resumeScan(parseInput(scanSnapshotSchema, json))
    return resumedSession
  }

  it('builds the same map as an uninterrupted scan', () => {
    // Keeps `POINTS` off the voxel boundaries, which the snapshot's rounding to 1 mm can cross.
    const session = scanArc(startPumpScan({ center: createPoint(0.002, 0.502, 0.002) }), 0, 90)
    session.addHitTestResults([[{ source: 'depth', position: PUMP_CENTER }]])
    const resumedSession = resumeFromJson(session)

    const [map, expectedMap] = [resumedSession, session].map((scan) =>
      serializeMapFile(scanArc(scan, 92, 240).buildMapFile())
    )

    expect(map).toBe(expectedMap)
  })

  it('has its coverage before the camera reports a view', () => {
    const session = scanArc(startPumpScan(), 0, 240)

    expect(resumeFromJson(session).getStatus()).toMatchObject({ coverage: 70, canSave: true })
  })

  it('keeps a plane whose id the next AR session reuses', () => {
    const session = startPumpScan()
    session.updatePlane(createFloorPlane(2))
    const resumedSession = resumeFromJson(session)

    resumedSession.removePlane(createFloorPlane(2).id)

    expect(resumedSession.getStatus().planeCount).toBe(1)
  })
})
