import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { LoadableView } from '@/components/core/LoadableView'
import { OnlineButton } from '@/components/core/OnlineButton'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { AssignmentSummary } from '@/components/training/AssignmentSummary'
import { RecentRuns } from '@/components/training/RecentRuns'
import { showToast } from '@/lib/feedback/toast'
import { useJobSubject } from '@/lib/jobs/useJobSubject'
import { useCallable } from '@/lib/query/useCallable'
import { useNowMs } from '@/lib/time/useNowMs'
import type { AssignmentDefaults } from '@/lib/training/useAssignmentForm'
import { useMemberAssignments } from '@/lib/training/useAssignments'
import { useIsOnline } from '@/state/connectionStore'
import type { User } from '@domain/team/types'
import { getAssignmentState } from '@domain/training/assignment'
import { withdrawTrainingCallable } from '@domain/training/callables'
import type { TrainingAssignment } from '@domain/training/types'

const ASSIGN_LABEL_KEYS = {
  none: 'assign.title',
  open: 'team.change',
  passed: 'team.assignRefresher'
} as const

function WithdrawButton({ assignment }: { assignment: TrainingAssignment }): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'team' })
  const isOnline = useIsOnline()
  const [isConfirming, setIsConfirming] = useState(false)
  const { mutate, isPending } = useCallable(withdrawTrainingCallable, {
    onSuccess() {
      showToast({ message: t('withdrawn') })
      setIsConfirming(false)
    }
  })
  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('withdraw')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('withdrawTitle')}
          message={t('withdrawMessage', { name: assignment.userName })}
          confirm={{
            variant: 'danger',
            label: t('withdraw'),
            isLoading: isPending,
            onPress: () => mutate({ assignmentId: assignment.id })
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export interface MatrixPosition {
  member: User
  procedureId: string
}

interface MemberTrainingSheetProps extends MatrixPosition {
  onAssign(defaults: AssignmentDefaults): void
  onClose(): void
}

/** One member's assignment and runs of one procedure. */
export function MemberTrainingSheet({
  member,
  procedureId,
  onAssign,
  onClose
}: MemberTrainingSheetProps): ReactNode {
  const { t } = useTranslation('training')
  const nowMs = useNowMs()
  const subject = useJobSubject(procedureId).data
  const assignments = useMemberAssignments(member.id, [procedureId])
  const assignment = assignments.data?.[0]

  function openAssignmentForm(): void {
    const isDue = assignment && getAssignmentState(assignment, nowMs) === 'due'
    onClose()
    onAssign({
      procedureId,
      members: [member],
      ...(assignment && { passScore: assignment.passScore }),
      ...(isDue && { dueDate: assignment.dueDate })
    })
  }

  const footer = (
    <>
      <OnlineButton
        label={t(ASSIGN_LABEL_KEYS[assignment?.status ?? 'none'])}
        onPress={openAssignmentForm}
      />
      {assignment?.status === 'open' && <WithdrawButton assignment={assignment} />}
    </>
  )
  return (
    <Sheet title={member.displayName} footer={footer} onClose={onClose}>
      {subject && (
        <Text color="foreground-muted">{`${subject.procedureTitle} · ${subject.tagCode}`}</Text>
      )}
      <LoadableView loadable={assignments} skeletonLayout="rows" skeletonRowCount={1}>
        {() => assignment && <AssignmentSummary assignment={assignment} />}
      </LoadableView>
      <RecentRuns userId={member.id} procedureId={procedureId} />
    </Sheet>
  )
}
