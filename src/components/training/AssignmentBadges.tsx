import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import { useNowMs } from '@/lib/time/useNowMs'
import { formatAssignmentStatus } from '@/lib/training/formatTraining'
import { getAssignmentState } from '@domain/training/assignment'
import type { TrainingAssignment } from '@domain/training/types'

import { ASSIGNMENT_STYLES } from './assignmentStyles'

/** Renders siblings, for a row that wraps. */
export function AssignmentBadges({ assignment }: { assignment: TrainingAssignment }): ReactNode {
  const { t } = useTranslation('training')
  const nowMs = useNowMs()
  return (
    <>
      <Badge
        label={formatAssignmentStatus(assignment, nowMs)}
        {...ASSIGNMENT_STYLES[getAssignmentState(assignment, nowMs)]}
      />
      {assignment.previousId !== null && <Badge icon={RepeatIcon} label={t('refresher')} />}
    </>
  )
}
