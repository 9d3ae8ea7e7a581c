import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { TextEntrySheet, type TextEntrySheetProps } from '@/components/core/TextEntrySheet'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { ignoreInterruption } from '@/lib/jobs/offline/interruptedWork'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { getAssigneeRejection, getHolderRejection } from '@domain/jobs/permissions'

interface RunTextSheetProps extends Omit<TextEntrySheetProps, 'onClose'> {
  run: JobRun
}

/** A text sheet that stays open, with a warning, if the job is closed or the step reassigned. */
export function RunTextSheet({
  run,
  children,
  onSubmit,
  ...sheetProps
}: RunTextSheetProps): ReactNode {
  const { t } = useTranslation(['jobRun', 'errors'])
  const { id: userId } = useCurrentUser()
  const { state } = run.work
  const rejection =
    run.dialog === 'problem'
      ? getAssigneeRejection(state, userId)
      : getHolderRejection(state, run.step, userId)

  return (
    <TextEntrySheet
      {...sheetProps}
      onSubmit={(text) => onSubmit(text).catch(ignoreInterruption)}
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
    </TextEntrySheet>
  )
}
