import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { MediaButton } from '@/components/media/MediaButton'
import type { RunStep } from '@/lib/jobs/run/runSteps'

import { EVIDENCE_ICONS } from './evidenceIcons'

interface EvidenceListProps {
  step: Pick<RunStep, 'title' | 'evidence'>
  thumbnailClassName: string
  /** Follows the thumbnails on their line. */
  action?: ReactNode
}

/** The rows of a step's notes and thumbnails, for a parent that sets the gap between them. */
export function EvidenceList({ step, thumbnailClassName, action }: EvidenceListProps): ReactNode {
  const notes = step.evidence.filter(({ kind }) => kind === 'note')
  const fileKeys = step.evidence.flatMap(({ fileKey }) => fileKey ?? [])
  return (
    <>
      {notes.map(({ id, text }) => (
        <View key={id} className="flex-row gap-2 rounded-control bg-surface-muted px-3 py-2.5">
          <Icon icon={EVIDENCE_ICONS.note} size={20} color="foreground-muted" />
          <Text variant="secondary" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
      {fileKeys.length > 0 || action ? (
        <View className="flex-row flex-wrap gap-2">
          {fileKeys.map((fileKey) => (
            <MediaButton
              key={fileKey}
              mediaKey={fileKey}
              title={step.title}
              className={thumbnailClassName}
            />
          ))}
          {action}
        </View>
      ) : null}
    </>
  )
}
