import LeftToRightListNumberIcon from '@hugeicons/core-free-icons/LeftToRightListNumberIcon'
import { secondsInMinute } from 'date-fns/constants'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconText } from '@/components/core/IconText'
import { formatDuration } from '@/lib/time/formatTime'
import type { Job } from '@domain/jobs/types'

/** The step count, with the typical duration once the procedure has one. */
export function JobSizeText({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('jobs')
  const { stepCount: count, typicalDurationSec } = job
  const text =
    typicalDurationSec === null
      ? t('stepCount', { count })
      : t('stepCountAndDuration', {
          count,
          duration: formatDuration(Math.max(typicalDurationSec, secondsInMinute))
        })
  return <IconText icon={LeftToRightListNumberIcon} text={text} />
}
