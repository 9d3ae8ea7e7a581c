import { arrangeTiles } from '@/lib/home/arrangeTiles'
import { listDestinationNames } from '@/lib/navigation/destinations'

const PHONE = { isTablet: false, isWide: false, isTextLarge: false }
const TABLET = { ...PHONE, isTablet: true }

function arrangeTilesForRoles(roles, layout) {
  return arrangeTiles(listDestinationNames({ roles }), layout)
}

it('completes an odd row on a phone with a full tile', () => {
  expect(arrangeTilesForRoles(['expert'], PHONE)).toEqual({
    names: ['myJobs', 'procedures', 'training', 'equipment'],
    compactNames: ['jobHistory'],
    columnCount: 2
  })
})

it('has no compact tiles on a tablet', () => {
  expect(arrangeTilesForRoles(['expert'], TABLET).compactNames).toEqual([])
})

it('uses one column for the two tiles of a trainee on a tablet', () => {
  expect(arrangeTilesForRoles(['trainee'], TABLET).columnCount).toBe(1)
})

it('uses one column for large text on a phone', () => {
  expect(arrangeTilesForRoles(['operator'], { ...PHONE, isTextLarge: true }).columnCount).toBe(1)
})
