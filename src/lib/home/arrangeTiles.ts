import type { Layout } from '@/lib/layout/useLayout'
import type { DestinationName } from '@/lib/navigation/destinations'

export type TileName = Exclude<DestinationName, 'home' | 'inbox' | 'settings'>

const MAIN_TILE_NAMES: TileName[] = [
  'jobBoard',
  'myJobs',
  'procedures',
  'training',
  'dashboard',
  'team'
]
const TILE_NAMES: TileName[] = [...MAIN_TILE_NAMES, 'equipment', 'jobHistory']
const MAX_SINGLE_COLUMN_TILE_COUNT = 3

interface TileArrangement {
  names: TileName[]
  /** One line high, below the others. */
  compactNames: TileName[]
  columnCount: number
}

function getColumnCount(tileCount: number, { isTablet, isWide, isTextLarge }: Layout): number {
  if (!isTablet) return isTextLarge ? 1 : 2
  // On a wide tablet, the grid has half of the width.
  return tileCount <= MAX_SINGLE_COLUMN_TILE_COUNT || (isWide && isTextLarge) ? 1 : 2
}

/** In two columns on a phone, the tiles that follow the last row with a main tile are compact. */
export function arrangeTiles(destinationNames: DestinationName[], layout: Layout): TileArrangement {
  const names = TILE_NAMES.filter((name) => destinationNames.includes(name))
  const columnCount = getColumnCount(names.length, layout)
  const mainCount = names.filter((name) => MAIN_TILE_NAMES.includes(name)).length
  const fullCount =
    columnCount === 2 && !layout.isTablet ? mainCount + (mainCount % 2) : names.length
  return { names: names.slice(0, fullCount), compactNames: names.slice(fullCount), columnCount }
}
