import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useHasColumns } from '@/lib/layout/useHasColumns'
import { mergeClasses } from '@/lib/theme/mergeClasses'

/** Lays out its `DetailColumn`s side by side when the screen fills a tablet, and else stacked. */
export function DetailColumns({ children }: { children: ReactNode }): ReactNode {
  const hasColumns = useHasColumns()
  return (
    <View className={mergeClasses('gap-4', hasColumns && 'flex-row items-start')}>{children}</View>
  )
}

export function DetailColumn({ children }: { children: ReactNode }): ReactNode {
  const hasColumns = useHasColumns()
  return <View className={mergeClasses('gap-4', hasColumns && 'flex-1')}>{children}</View>
}
