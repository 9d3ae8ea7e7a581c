import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusPill } from '@/components/core/StatusPill'
import type { ArSession, ArStatus } from '@/lib/spatial/useArSession'
import type { ColorToken } from '@/lib/theme/tokens'

const STATUS_COLORS: Record<ArStatus['type'], ColorToken> = {
  starting: 'foreground-muted',
  paused: 'foreground-muted',
  unsupported: 'foreground-muted',
  camera_denied: 'danger',
  tag_moved: 'caution',
  searching: 'caution',
  aligning: 'accent',
  aligned: 'success'
}

interface ArStatusPillProps {
  session: ArSession
  /** Replaces "Aligned to P-101". */
  alignedLabel?: string
}

export function ArStatusPill({ session, alignedLabel }: ArStatusPillProps): ReactNode {
  const { t } = useTranslation('spatial')
  const { status, equipment, isAligned } = session
  const statusLabel = t(`status.${status.type}`, { tagCode: equipment.tagCode })
  const label = isAligned && alignedLabel ? alignedLabel : statusLabel
  return <StatusPill label={label} color={STATUS_COLORS[status.type]} />
}
