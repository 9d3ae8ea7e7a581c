import Archive02Icon from '@hugeicons/core-free-icons/Archive02Icon'
import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import type { IconSource } from '@/components/core/Icon'
import type { ProcedureSummary } from '@/lib/procedures/procedureSummary'
import { useCanSeeUnpublished } from '@/lib/procedures/useCanSeeUnpublished'
import type { Tone } from '@/lib/theme/tokens'
import type { ProcedureStatus } from '@domain/procedures/types'

const STATUS_STYLES: Record<ProcedureStatus, { tone: Tone; icon: IconSource }> = {
  draft: { tone: 'neutral', icon: PencilEdit02Icon },
  published: { tone: 'success', icon: Tick02Icon },
  archived: { tone: 'neutral', icon: Archive02Icon }
}

export function ProcedureBadges({ summary }: { summary: ProcedureSummary }): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'status' })
  const canSeeUnpublished = useCanSeeUnpublished()
  const { status, version } = summary

  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge label={t(status, { version })} {...STATUS_STYLES[status]} />
      {canSeeUnpublished && summary.hasUnpublishedChanges && (
        <Badge tone="caution" label={t('unpublishedChanges')} />
      )}
      {summary.isUnsent && <Badge tone="info" icon={CloudUploadIcon} label={t('unsent')} />}
    </View>
  )
}
