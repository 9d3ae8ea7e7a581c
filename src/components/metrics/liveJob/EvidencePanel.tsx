import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { EVIDENCE_ICONS } from '@/components/jobs/run/evidenceIcons'
import { MediaButton } from '@/components/media/MediaButton'
import { Panel, PanelMessage } from '@/components/metrics/Panel'
import { describeEvidence, describeReading } from '@/lib/jobs/history/describeStep'
import { formatStepTime } from '@/lib/jobs/history/recordTime'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { type EvidenceItem, listEvidenceItems } from '@/lib/metrics/liveJob'
import { TONE_STYLES } from '@/lib/theme/tokens'
import type { Job } from '@domain/jobs/types'

const MAX_TILE_COUNT = 12
const TILE_SIZE_CLASSES = 'h-32 w-[174px]'

interface EvidenceTileProps {
  job: Job
  item: EvidenceItem
  onSelectStep(stepId: string): void
}

function EvidenceTile({
  job,
  item: { step, evidence },
  onSelectStep
}: EvidenceTileProps): ReactNode {
  if (evidence?.fileKey) {
    return (
      <MediaButton
        mediaKey={evidence.fileKey}
        title={step.title}
        subtitle={describeEvidence(job, evidence)}
        className={TILE_SIZE_CLASSES}
      />
    )
  }
  const reading = evidence ? null : describeReading(step)
  return (
    <Pressable
      role="button"
      className={`${TILE_SIZE_CLASSES} items-center justify-center gap-1 overflow-hidden rounded-control bg-surface-muted p-2 active:opacity-70`}
      onPress={() => onSelectStep(step.stepId)}
    >
      {reading ? (
        <Text variant="title" numberOfLines={2} className="text-center">
          {reading.title}
        </Text>
      ) : (
        <Icon icon={EVIDENCE_ICONS.note} size={20} color="foreground-muted" />
      )}
      <Text
        variant="caption"
        color={reading ? TONE_STYLES[reading.tone].color : 'foreground'}
        numberOfLines={4}
        className="text-center"
      >
        {reading ? reading.message : evidence?.text}
      </Text>
    </Pressable>
  )
}

interface EvidencePanelProps {
  work: JobWork
  onSelectStep(stepId: string): void
}

/** The job's latest photos, videos, notes and readings. */
export function EvidencePanel({ work, onSelectStep }: EvidencePanelProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const items = listEvidenceItems(work)
  const limitText = items.length > MAX_TILE_COUNT && (
    <Text variant="caption" color="foreground-muted">
      {t('job.latestEvidence', { limit: MAX_TILE_COUNT, count: items.length })}
    </Text>
  )

  return (
    <Panel title={t('job.evidence')} accessory={limitText}>
      {items.length === 0 ? (
        <PanelMessage text={t('job.noEvidence')} />
      ) : (
        <ScrollView horizontal className="grow-0" contentContainerClassName="gap-2.5 px-4 pb-3">
          {items.slice(0, MAX_TILE_COUNT).map((item) => (
            <View key={item.id} className="w-[174px] gap-1.5">
              <EvidenceTile job={work.job} item={item} onSelectStep={onSelectStep} />
              <Text variant="caption" color="foreground-muted">
                {t('job.evidenceCaption', {
                  order: item.step.order,
                  time: formatStepTime(work.job, item.timeMs)
                })}
              </Text>
            </View>
          ))}
        </ScrollView>
      )}
    </Panel>
  )
}
