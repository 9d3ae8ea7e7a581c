import PlusSignIcon from '@hugeicons/core-free-icons/PlusSignIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { ASSIGNMENT_STYLES } from '@/components/training/assignmentStyles'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { TONE_STYLES } from '@/lib/theme/tokens'
import { formatAssignmentDate, formatAssignmentStatus } from '@/lib/training/formatTraining'
import { getAssignmentState } from '@domain/training/assignment'
import type { TrainingAssignment } from '@domain/training/types'

const CONTENT_CLASSES = 'min-h-[52px] flex-1 items-center justify-center rounded-control p-1'

interface AssignedContentProps {
  assignment: TrainingAssignment
  nowMs: number
}

function AssignedContent({ assignment, nowMs }: AssignedContentProps): ReactNode {
  const { t } = useTranslation('training')
  const state = getAssignmentState(assignment, nowMs)
  const { tone, icon } = ASSIGNMENT_STYLES[state]
  const { color, containerClassName } = TONE_STYLES[tone]
  const isDueRefresher = state === 'due' && assignment.previousId !== null
  return (
    <View className={mergeClasses(CONTENT_CLASSES, containerClassName)}>
      <View className="max-w-full flex-row items-center gap-1">
        <Icon icon={icon} size={14} color={color} />
        <Text variant="badge" color={color} numberOfLines={1} className="shrink text-[13px]">
          {t(isDueRefresher ? 'refresher' : `state.${state}`)}
        </Text>
      </View>
      <Text variant="caption" color={color} className="text-center">
        {state === 'passed'
          ? t('score', { score: assignment.bestScore })
          : formatAssignmentDate(assignment, nowMs)}
      </Text>
    </View>
  )
}

interface MatrixCellProps extends Partial<AssignedContentProps> {
  memberName: string
  procedureTitle: string | undefined
  nowMs: number
  onPress(): void
}

export function MatrixCell({
  memberName,
  procedureTitle,
  assignment,
  nowMs,
  onPress
}: MatrixCellProps): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'team' })
  const status = assignment ? formatAssignmentStatus(assignment, nowMs) : t('notAssigned')
  return (
    <Pressable
      role="button"
      aria-label={t('cellLabel', { name: memberName, title: procedureTitle, status })}
      onPress={() => onPress()}
      className="flex-1 flex-row active:opacity-70"
    >
      {assignment ? (
        <AssignedContent assignment={assignment} nowMs={nowMs} />
      ) : (
        <View className={mergeClasses(CONTENT_CLASSES, 'border border-dashed border-border')}>
          <Icon icon={PlusSignIcon} size={18} color="foreground-muted" />
        </View>
      )}
    </Pressable>
  )
}
