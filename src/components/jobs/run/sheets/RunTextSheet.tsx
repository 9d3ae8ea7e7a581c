import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { ignoreInterruption } from '@/lib/jobs/offline/interruptedWork'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import type { RunInputKind } from '@/lib/sync/inputDraft'
import { getAssigneeRejection, getHolderRejection } from '@domain/jobs/permissions'

import { DraftSheet, type DraftSheetProps } from './DraftSheet'

interface RunTextSheetProps extends Omit<DraftSheetProps, 'inputKey' | 'onClose'> {
  run: JobRun
  kind: RunInputKind
}

/** A text sheet that stays open, with a warning, if the job is closed or the step reassigned. */
export function RunTextSheet({
  run,
  kind,
  children,
  onSubmit,
  ...sheetProps
}: RunTextSheetProps): ReactNode {
  const { t } = useTranslation(['jobRun', 'errors'])
  const { id: userId } = useCurrentUser()
  const { state } = run.work
  const rejection =
    kind === 'problem'
      ? getAssigneeRejection(state, userId)
      : getHolderRejection(state, run.step, userId)

  return (
    <DraftSheet
      {...sheetProps}
      inputKey={{ jobId: state.jobId, kind, stepId: run.step.id }}
      onSubmit={(draft) => onSubmit(draft).catch(ignoreInterruption)}
      onClose={run.closeDialog}
    >
      {rejection && (
        <Notice
          tone="danger"
          title={t(`errors:jobs.${rejection}`)}
          message={t('inactive.unsavedText')}
        />
      )}
      {children}
    </DraftSheet>
  )
}
