import { SECTOR_COUNT } from '@domain/spatial/coverage'
import { findMissingSide } from '@domain/spatial/scanGuidance'

function coverFirstSectors(coveredCount) {
  return Array.from({ length: SECTOR_COUNT }, (_, index) => index < coveredCount)
}

it.each([
  ['all_round', 'left'],
  ['against_wall', 'right']
])('names the side of the last sectors of a scan %s', (scanMode, expectedSide) => {
  expect(findMissingSide(scanMode, coverFirstSectors(13))).toBe(expectedSide)
})

it('returns null when every sector is covered', () => {
  expect(findMissingSide('all_round', coverFirstSectors(SECTOR_COUNT))).toBeNull()
})
