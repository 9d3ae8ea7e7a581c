import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Text } from '@/components/core/Text'
import { MediaButton } from '@/components/media/MediaButton'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { ReportEntry } from '@domain/jobs/export/types'

interface EntryRowProps {
  entry: ReportEntry
  /** Overrides the padding, which suits a `RecordSection`. */
  className?: string
}

/** One entry, with its time and attachments. */
export function EntryRow({ entry, className }: EntryRowProps): ReactNode {
  const { time, text, badge, details, note, media } = entry
  return (
    <View className={mergeClasses('gap-2 px-3.5 py-3', className)}>
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          {badge && <Badge {...badge} className="mb-1 self-start" />}
          <Text variant="secondary">{text}</Text>
          {[time, ...details].map((line) => (
            <Text key={line} variant="caption" color="foreground-muted">
              {line}
            </Text>
          ))}
        </View>
        {media && <MediaButton mediaKey={media.mediaKey} title={text} subtitle={time} />}
      </View>
      {note !== null && (
        <View className="rounded-control border border-border bg-surface-muted px-3 py-2.5">
          <Text variant="secondary" selectable>
            {note}
          </Text>
        </View>
      )}
    </View>
  )
}
