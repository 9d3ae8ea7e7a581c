import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Card } from './Card'
import { ListGroup } from './ListGroup'

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={mergeClasses('rounded-control bg-border', className)} />
}

/** A title and a caption, after a thumbnail or an icon whose size `leadingClassName` sets. */
export function SkeletonRow({ leadingClassName }: { leadingClassName: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className={leadingClassName} />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-3.5 w-3/4 max-w-64" />
        <SkeletonBlock className="h-3 w-1/2 max-w-44 bg-surface-muted" />
      </View>
    </View>
  )
}

export function SkeletonRowGroup({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="px-4 py-3">
          <SkeletonRow leadingClassName="h-10 w-10" />
        </View>
      ))}
    </ListGroup>
  )
}

export function SkeletonField({ isMultiline = false }: { isMultiline?: boolean }): ReactNode {
  return (
    <View className="gap-2.5 pt-1">
      <SkeletonBlock className="h-3 w-24" />
      <Card className={mergeClasses('rounded-control', isMultiline ? 'h-28' : 'h-[52px]')} />
    </View>
  )
}

export function SkeletonFigures({ figureCount }: { figureCount: number }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {Array.from({ length: figureCount }, (_, index) => (
        <Card key={index} className="flex-1 gap-3">
          <SkeletonBlock className="h-3 w-2/3 bg-surface-muted" />
          <SkeletonBlock className="h-7 w-2/5 rounded-lg" />
          <SkeletonBlock className="h-3 w-5/6 bg-surface-muted" />
        </Card>
      ))}
    </View>
  )
}
