import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { MediaButton } from '@/components/media/MediaButton'
import type { RunStep } from '@/lib/jobs/run/runSteps'
import type { Evidence } from '@domain/jobs/types'

import { EVIDENCE_ICONS } from './evidenceIcons'

interface EvidenceListProps {
  step: Pick<RunStep, 'title' | 'evidence'>
  thumbnailClassName: string
  /** Follows the thumbnails on their line. */
  action?: ReactNode
  /** The caption is shown below a note, and in the viewer of a photo or video. */
  getCaption?(evidence: Evidence): string
}

/** The rows of a step's notes and thumbnails, for a parent that sets the gap between them. */
export function EvidenceList({
  step,
  thumbnailClassName,
  action,
  getCaption
}: EvidenceListProps): ReactNode {
  const notes = step.evidence.filter(({ kind }) => kind === 'note')
  const files = step.evidence.flatMap((item) =>
    item.fileKey === null ? [] : { fileKey: item.fileKey, caption: getCaption?.(item) }
  )
  return (
    <>
      {notes.map((note) => (
        <View key={note.id} className="flex-row gap-2 rounded-control bg-surface-muted px-3 py-2.5">
          <Icon icon={EVIDENCE_ICONS.note} size={20} color="foreground-muted" />
          <View className="flex-1">
            <Text variant="secondary">{note.text}</Text>
            {getCaption && (
              <Text variant="caption" color="foreground-muted">
                {getCaption(note)}
              </Text>
            )}
          </View>
        </View>
      ))}
      {files.length > 0 || action ? (
        <View className="flex-row flex-wrap gap-2">
          {files.map(({ fileKey, caption }) => (
            <MediaButton
              key={fileKey}
              mediaKey={fileKey}
              title={step.title}
              subtitle={caption}
              className={thumbnailClassName}
            />
          ))}
          {action}
        </View>
      ) : null}
    </>
  )
}
