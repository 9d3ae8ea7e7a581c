import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useLayout } from '@/lib/layout/useLayout'
import type { ProcedureListEntry } from '@/lib/procedures/useProcedureList'

interface MatrixColumnsProps {
  /** Beside the columns on a tablet, and above them on a phone. */
  heading: ReactNode
  entries: ProcedureListEntry[]
  /** Columns past the last of `entries` stay empty. */
  columnCount: number
  renderColumn(entry: ProcedureListEntry): ReactNode
}

/** The layout that aligns the matrix's header with its rows. */
export function MatrixColumns({
  heading,
  entries,
  columnCount,
  renderColumn
}: MatrixColumnsProps): ReactNode {
  const { isTablet } = useLayout()
  return (
    <View className={isTablet ? 'flex-row gap-2' : 'gap-2'}>
      <View className={isTablet ? 'w-52 justify-center' : undefined}>{heading}</View>
      <View className={isTablet ? 'flex-1 flex-row gap-2' : 'flex-row gap-1.5'}>
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} className="flex-1 flex-row">
            {entries[index] && renderColumn(entries[index])}
          </View>
        ))}
      </View>
    </View>
  )
}
