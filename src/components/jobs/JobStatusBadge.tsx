import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import PauseIcon from '@hugeicons/core-free-icons/PauseIcon'
import PlayIcon from '@hugeicons/core-free-icons/PlayIcon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import UserCheck01Icon from '@hugeicons/core-free-icons/UserCheck01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import type { IconSource } from '@/components/core/Icon'
import type { Tone } from '@/lib/theme/tokens'
import type { JobStatus } from '@domain/jobs/types'

const STATUS_STYLES: Record<JobStatus, { tone: Tone; icon?: IconSource }> = {
  open: { tone: 'neutral' },
  accepted: { tone: 'neutral', icon: UserCheck01Icon },
  in_progress: { tone: 'info', icon: PlayIcon },
  paused: { tone: 'caution', icon: PauseIcon },
  done: { tone: 'success', icon: Tick02Icon },
  cancelled: { tone: 'danger', icon: Cancel01Icon }
}

export function JobStatusBadge({ status }: { status: JobStatus }): ReactNode {
  const { t } = useTranslation('jobs')
  return <Badge label={t(`status.${status}`)} {...STATUS_STYLES[status]} />
}
