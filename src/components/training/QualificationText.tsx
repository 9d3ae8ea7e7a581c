import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/core/Text'
import type { ColorToken } from '@/lib/theme/tokens'
import { useNowMs } from '@/lib/time/useNowMs'
import { useMemberAssignments } from '@/lib/training/useAssignments'
import { getQualification, type Qualification } from '@domain/training/assignment'
import type { TrainingAssignment } from '@domain/training/types'

const QUALIFICATION_COLORS: Record<Qualification, ColorToken> = {
  none: 'foreground-muted',
  due: 'caution',
  overdue: 'danger',
  trained: 'success',
  refresher_due: 'success',
  refresher_overdue: 'caution'
}

/** For managers. It adds a line to the enclosing text, which stays blank until it is known. */
export function QualificationText({
  userId,
  procedureId
}: Pick<TrainingAssignment, 'userId' | 'procedureId'>): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'qualification' })
  const assignments = useMemberAssignments(userId, [procedureId]).data
  const assignment = assignments?.[0] ?? null
  const qualification = getQualification(assignment, useNowMs())
  return (
    <Text variant="captionStrong" color={QUALIFICATION_COLORS[qualification]}>
      {'\n'}
      {assignments ? t(qualification, { score: assignment?.bestScore }) : ' '}
    </Text>
  )
}
