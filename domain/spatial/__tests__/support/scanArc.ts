import { createPoint } from './fixtures'
import { createWalkView } from './pumpScene'

export const POINTS = Array.from({ length: 30 }, (_, index) => createPoint(index * 0.03, 0.5, 0))

export function scanSector(session, azimuthDeg) {
  const view = createWalkView(azimuthDeg)
  session.setCameraView(view)
  session.addPoints(POINTS)
  const sectorIndex = session.getPendingKeyframeSector()
  if (sectorIndex !== null)
    session.addKeyframe(sectorIndex, view, `org/user/keyframe/${sectorIndex}.jpg`)
}

export function scanArc(session, fromDeg, toDeg) {
  for (let azimuthDeg = fromDeg; azimuthDeg <= toDeg; azimuthDeg += 2)
    scanSector(session, azimuthDeg)
  return session
}
