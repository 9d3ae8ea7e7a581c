import type { ComponentProps, ReactNode } from 'react'
import { ScrollView } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'

/** A screen that consists of one message and its action. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView className="flex-1 bg-background" contentContainerClassName="grow py-8">
      <EmptyState {...props} />
    </ScrollView>
  )
}
