import Tap01Icon from '@hugeicons/core-free-icons/Tap01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { MISTAKE_STYLES, PenaltyBadge } from '@/components/training/PenaltyBadge'
import { MAX_SCORE, type MistakeType } from '@domain/training/score'

const MISTAKE_TYPES: MistakeType[] = ['wrong_tap', 'hint']

export function ScoringRules(): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'detail.rules' })
  return (
    <LabeledGroup label={t('title')}>
      <ListGroup>
        <ListRow
          title={t('order')}
          subtitle={t('orderDetail', { score: MAX_SCORE })}
          leading={<IconTile icon={Tap01Icon} />}
        />
        {MISTAKE_TYPES.map((type) => (
          <ListRow
            key={type}
            title={t(type)}
            leading={<IconTile {...MISTAKE_STYLES[type]} />}
            trailing={<PenaltyBadge type={type} />}
          />
        ))}
      </ListGroup>
    </LabeledGroup>
  )
}
