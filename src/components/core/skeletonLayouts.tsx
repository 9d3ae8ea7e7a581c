import type { ComponentType, ReactNode } from 'react'
import { View } from 'react-native'

import { useLayout } from '@/lib/layout/useLayout'

import { Card } from './Card'
import {
  SkeletonBlock,
  SkeletonField,
  SkeletonFigures,
  SkeletonRow,
  SkeletonRowGroup
} from './SkeletonParts'

interface LayoutProps {
  rowCount: number
}

function ListLayout({ rowCount }: LayoutProps): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index}>
      <SkeletonRow leadingClassName="h-14 w-14" />
    </Card>
  ))
}

function DetailLayout({ rowCount }: LayoutProps): ReactNode {
  return (
    <>
      <Card className="gap-4">
        <SkeletonRow leadingClassName="h-[72px] w-[72px]" />
        <View className="flex-row justify-around border-t border-border pt-4">
          <SkeletonBlock className="h-10 w-1/5 bg-surface-muted" />
          <SkeletonBlock className="h-10 w-1/5 bg-surface-muted" />
          <SkeletonBlock className="h-10 w-1/5 bg-surface-muted" />
        </View>
      </Card>
      <SkeletonBlock className="mt-2 h-3 w-24" />
      <SkeletonRowGroup rowCount={rowCount} />
    </>
  )
}

function PhotoDetailLayout({ rowCount }: LayoutProps): ReactNode {
  return (
    <>
      <SkeletonBlock className="h-64 rounded-card" />
      <SkeletonBlock className="mt-2 h-3 w-24" />
      <SkeletonRowGroup rowCount={rowCount} />
    </>
  )
}

function FormLayout({ rowCount }: LayoutProps): ReactNode {
  return Array.from({ length: rowCount }, (_, index) => <SkeletonField key={index} />)
}

function DashboardLayout({ rowCount }: LayoutProps): ReactNode {
  if (!useLayout().isWide) {
    return (
      <>
        <SkeletonFigures figureCount={2} />
        <SkeletonFigures figureCount={2} />
        <SkeletonRowGroup rowCount={rowCount} />
      </>
    )
  }
  return (
    <>
      <SkeletonFigures figureCount={4} />
      <View className="flex-row gap-3">
        <SkeletonBlock className="flex-1 rounded-card" />
        <View className="w-[38%]">
          <SkeletonRowGroup rowCount={rowCount} />
        </View>
      </View>
    </>
  )
}

function ViewerLayout(): ReactNode {
  const { isLandscape } = useLayout()
  return (
    <View className={isLandscape ? 'grow flex-row gap-4' : 'grow gap-4'}>
      <SkeletonBlock className="min-h-40 grow rounded-card" />
      <View className={isLandscape ? 'w-[38%] justify-between gap-8' : 'gap-8'}>
        <View className="gap-3">
          <SkeletonBlock className="h-3 w-20" />
          <SkeletonBlock className="h-5 w-2/3" />
          <SkeletonBlock className="h-3.5" />
          <SkeletonBlock className="h-3.5 w-5/6" />
        </View>
        <SkeletonBlock className="h-14" />
      </View>
    </View>
  )
}

function JobRunLayout({ rowCount }: LayoutProps): ReactNode {
  if (!useLayout().isTablet) return <ViewerLayout />
  return (
    <View className="grow flex-row gap-4">
      <View className="w-[44%] max-w-[368px] gap-3">
        <ListLayout rowCount={rowCount} />
        <SkeletonBlock className="mt-auto h-14" />
      </View>
      <SkeletonBlock className="flex-1 rounded-card" />
    </View>
  )
}

function EditorLayout({ rowCount }: LayoutProps): ReactNode {
  if (!useLayout().isWide) {
    return (
      <>
        <Card className="h-12 rounded-control" />
        <SkeletonRowGroup rowCount={rowCount} />
      </>
    )
  }
  return (
    <View className="grow flex-row gap-4">
      <View className="w-1/4">
        <SkeletonRowGroup rowCount={rowCount} />
      </View>
      <SkeletonBlock className="flex-1 rounded-card" />
      <View className="w-[28%] gap-3">
        <SkeletonField />
        <SkeletonField isMultiline />
        <FormLayout rowCount={rowCount} />
      </View>
    </View>
  )
}

function ThreadLayout(): ReactNode {
  return (
    <View className="grow justify-end gap-3">
      <Card className="w-3/4 max-w-96 gap-2.5">
        <SkeletonBlock className="h-3" />
        <SkeletonBlock className="h-3 w-1/2" />
      </Card>
      <SkeletonBlock className="h-11 w-3/5 max-w-72 self-end rounded-card" />
      <Card className="w-2/5 max-w-48">
        <SkeletonBlock className="h-3" />
      </Card>
    </View>
  )
}

export const SKELETON_LAYOUTS = {
  /** Separate cards with a thumbnail. */
  list: ListLayout,
  /** The rows of one `ListGroup`. */
  rows: SkeletonRowGroup,
  /** A summary card above rows. */
  detail: DetailLayout,
  /** A photo or a viewer above rows. */
  photoDetail: PhotoDetailLayout,
  form: FormLayout,
  dashboard: DashboardLayout,
  /** A scene that fills the screen, with the text of one step. */
  viewer: ViewerLayout,
  /** On a tablet, a list of steps to the left of the scene. */
  jobRun: JobRunLayout,
  editor: EditorLayout,
  thread: ThreadLayout
} satisfies Record<string, ComponentType<LayoutProps>>

export type SkeletonLayout = keyof typeof SKELETON_LAYOUTS
