import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Figure } from '@/components/core/Figure'
import { ListGroup } from '@/components/core/ListGroup'
import { Text } from '@/components/core/Text'
import { formatDate } from '@/lib/time/formatTime'
import type { TrainingAssignment } from '@domain/training/types'

import { AssignmentBadges } from './AssignmentBadges'

interface AssignmentSummaryProps {
  assignment: TrainingAssignment
  /** Further figures. */
  children?: ReactNode
}

export function AssignmentSummary({ assignment, children }: AssignmentSummaryProps): ReactNode {
  const { t } = useTranslation('training')
  const { bestScore, passScore, assignedByName, assignedAt, siteTimeZone } = assignment
  return (
    <ListGroup>
      <View className="gap-2 px-4 py-3">
        <View className="flex-row flex-wrap gap-1.5">
          <AssignmentBadges assignment={assignment} />
        </View>
        <Text variant="caption" color="foreground-muted">
          {t('assignedBy', { name: assignedByName, date: formatDate(assignedAt, siteTimeZone) })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3 px-4 py-3">
        <Figure value={bestScore?.toString() ?? t('noScore')} label={t('bestScore')} />
        <Figure value={String(passScore)} label={t('passScore')} />
        {children}
      </View>
    </ListGroup>
  )
}
