import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { Thumbnail } from '@/components/media/Thumbnail'
import { MISTAKE_STYLES, PenaltyBadge } from '@/components/training/PenaltyBadge'
import type { Mistake } from '@domain/training/attempt'

interface MistakeListProps {
  mistakes: Mistake[]
  onStepPress(stepId: string): void
}

function MistakeRow({
  type,
  expectedStep,
  tappedStep,
  onPress
}: Mistake & { onPress(): void }): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'result' })
  const { order, title, keyframe } = expectedStep
  const leading = keyframe ? (
    <Thumbnail mediaKey={keyframe.mediaKey} className="h-12 w-12" />
  ) : (
    <IconTile {...MISTAKE_STYLES[type]} className="h-12 w-12" />
  )
  return (
    <ListRow
      title={t('step', { order, title })}
      subtitle={
        tappedStep ? t('tapped', { order: tappedStep.order, title: tappedStep.title }) : t('hinted')
      }
      numberOfLines={3}
      leading={leading}
      trailing={<PenaltyBadge type={type} />}
      onPress={onPress}
    />
  )
}

export function MistakeList({ mistakes, onStepPress }: MistakeListProps): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'result' })
  return (
    <LabeledGroup label={t('mistakes')}>
      <ListGroup>
        {mistakes.length === 0 && (
          <ListRow
            title={t('noMistakes')}
            leading={<IconTile icon={Tick02Icon} tone="success" />}
          />
        )}
        {mistakes.map((mistake, index) => (
          <MistakeRow
            key={index}
            {...mistake}
            onPress={() => onStepPress(mistake.expectedStep.id)}
          />
        ))}
      </ListGroup>
    </LabeledGroup>
  )
}
