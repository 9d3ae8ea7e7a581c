import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusPill } from '@/components/core/StatusPill'
import { useLayout } from '@/lib/layout/useLayout'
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
  const { isTablet, isTextLarge } = useLayout()
  const { status, equipment, isAligned } = session
  const statusLabel = t(`status.${status.type}`, { tagCode: equipment.tagCode })
  const label = isAligned && alignedLabel ? alignedLabel : statusLabel
  const color = STATUS_COLORS[status.type]

  // Between a phone's buttons, the full label would wrap at the hyphen of the tag code.
  if (status.type === 'aligned' && !alignedLabel && isTextLarge && !isTablet) {
    return (
      <StatusPill label={label} shortLabel={equipment.tagCode} icon={Tick02Icon} color={color} />
    )
  }
  return <StatusPill label={label} color={color} />
}
