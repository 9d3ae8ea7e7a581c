import UserAdd01Icon from '@hugeicons/core-free-icons/UserAdd01Icon'
import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { AssignJobSheet } from '@/components/jobs/detail/AssignJobSheet'
import { ReassignStepsSheet } from '@/components/jobs/detail/ReassignStepsSheet'
import { useIsOnline } from '@/state/connectionStore'
import type { JobRecord } from '@domain/jobs/jobDocument'
import { isJobClosed, isStepPending } from '@domain/jobs/selectors'

/** A shortcut into the manager's menu, which gives the reason while this button is absent. */
export function AssignButton({ job, state }: JobRecord): ReactNode {
  const { t } = useTranslation('dashboard')
  const [sheetName, setSheetName] = useState<'assign' | 'reassign' | null>(null)
  const isAvailable = useIsOnline() && !isJobClosed(state) && state.steps.some(isStepPending)
  const action = state.status === 'open' ? 'assign' : 'reassign'
  const closeSheet = (): void => setSheetName(null)

  return (
    <>
      {isAvailable && (
        <Button
          variant="secondary"
          icon={action === 'assign' ? UserAdd01Icon : UserSwitchIcon}
          label={t(`job.${action}`)}
          onPress={() => setSheetName(action)}
        />
      )}
      {sheetName === 'assign' && <AssignJobSheet job={job} onClose={closeSheet} />}
      {sheetName === 'reassign' && (
        <ReassignStepsSheet job={job} state={state} onClose={closeSheet} />
      )}
    </>
  )
}
