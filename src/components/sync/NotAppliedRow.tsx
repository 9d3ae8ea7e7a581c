import Note01Icon from '@hugeicons/core-free-icons/Note01Icon'
import Task01Icon from '@hugeicons/core-free-icons/Task01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconTile } from '@/components/core/IconTile'
import { Text } from '@/components/core/Text'
import { MediaButton } from '@/components/media/MediaButton'
import type { NotAppliedWork } from '@/lib/jobs/offline/jobsStore'
import { getEventMediaKey } from '@/lib/jobs/offline/jobWork'
import { formatReadingValue } from '@/lib/jobs/run/formatReading'
import { formatDateTime } from '@/lib/time/formatTime'
import type { WorkEvent } from '@domain/jobs/events'

import { SyncRow } from './SyncRow'

function getEnteredText(event: WorkEvent): string | null {
  switch (event.type) {
    case 'evidenceAdded':
      return event.evidence.kind === 'note' ? event.evidence.text : null
    case 'readingRecorded':
      return formatReadingValue(event.value)
    case 'stepSkipped':
    case 'stepReopened':
      return event.reason
    case 'problemReported':
      return event.text
    default:
      return null
  }
}

export function NotAppliedRow({ item: { event, stepOrder } }: { item: NotAppliedWork }): ReactNode {
  const { t } = useTranslation('sync')
  const kind = event.type === 'evidenceAdded' ? event.evidence.kind : event.type
  const time = formatDateTime(event.occurredAt)
  const mediaKey = getEventMediaKey(event)
  const enteredText = getEnteredText(event)

  return (
    <SyncRow
      title={t(`notApplied.kinds.${kind}`)}
      subtitle={stepOrder === null ? time : t('notApplied.stepAndTime', { stepOrder, time })}
      leading={
        mediaKey ? (
          <MediaButton mediaKey={mediaKey} className="h-12 w-12" />
        ) : (
          <IconTile icon={kind === 'note' ? Note01Icon : Task01Icon} className="h-12 w-12" />
        )
      }
    >
      {enteredText ? (
        <Text variant="secondary" selectable>
          {enteredText}
        </Text>
      ) : null}
    </SyncRow>
  )
}
