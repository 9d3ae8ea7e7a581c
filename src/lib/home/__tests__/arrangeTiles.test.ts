import { arrangeTiles } from '@/lib/home/arrangeTiles'
import { listDestinationNames } from '@/lib/navigation/destinations'

const PHONE = { isTablet: false, isWide: false, isTextLarge: false }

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

it('uses four columns for seven tiles on a wide tablet', () => {
  const layout = { ...PHONE, isTablet: true, isWide: true }

  expect(arrangeTilesForRoles(['admin', 'manager'], layout)).toMatchObject({
    compactNames: [],
    columnCount: 4
  })
})

it('uses one column for large text on a phone', () => {
  expect(arrangeTilesForRoles(['operator'], { ...PHONE, isTextLarge: true }).columnCount).toBe(1)
})
