import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import { formatTimeOrDay } from '@/lib/messages/formatThreadTime'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { Thread } from '@domain/messages/types'

export interface InboxSelection {
  /** The job whose thread is beside the list on a tablet. */
  selectedId: string | undefined
  openDetail(jobId: string): void
}

interface InboxRowProps {
  subject: Pick<Thread, 'jobId' | 'procedureTitle' | 'tagCode' | 'coverMediaKey'>
  summary: string
  timeMs: number
  badge: ReactNode
  isUnread?: boolean
  selection: InboxSelection
}

/** A thread or an offer in a list. It opens the job's thread. */
export function InboxRow({
  subject,
  summary,
  timeMs,
  badge,
  isUnread = false,
  selection
}: InboxRowProps): ReactNode {
  const isSelected = selection.selectedId === subject.jobId
  return (
    <Card
      className={mergeClasses('flex-row gap-3 p-3', isSelected && 'border-primary')}
      onPress={() => selection.openDetail(subject.jobId)}
    >
      <Thumbnail mediaKey={subject.coverMediaKey} className="h-14 w-14" />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {subject.procedureTitle}
        </Text>
        <Text
          variant="secondary"
          color={isUnread ? 'foreground' : 'foreground-muted'}
          numberOfLines={2}
        >
          {summary}
        </Text>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
          <Text variant="mono" color="foreground-muted" numberOfLines={1} className="shrink">
            {subject.tagCode}
          </Text>
          <Text variant="caption" color="foreground-muted" className="grow">
            {formatTimeOrDay(timeMs)}
          </Text>
          {badge}
        </View>
      </View>
    </Card>
  )
}
