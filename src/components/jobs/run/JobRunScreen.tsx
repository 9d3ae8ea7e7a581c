import { Redirect } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { HudMessageScreen } from '@/components/handsFree/HudMessageScreen'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useIsHandsFree } from '@/lib/handsFree/handsFreeMode'
import { useJobWork } from '@/lib/jobs/offline/useJobWork'
import { useStoredRunPosition } from '@/lib/jobs/run/useStoredRunPosition'
import { combineLoadables } from '@/lib/query/loadable'
import { getAssigneeRejection } from '@domain/jobs/permissions'

import { ActiveJobRun } from './ActiveJobRun'
import { InactiveJobScreen } from './InactiveJobScreen'

interface JobRunScreenProps {
  jobId: string
  /** Opens this step instead of the one that the user left. */
  stepId?: string
}

export function JobRunScreen({ jobId, stepId }: JobRunScreenProps): ReactNode {
  const { t } = useTranslation('jobRun')
  const { id: userId } = useCurrentUser()
  const loadable = combineLoadables(useJobWork(jobId), useStoredRunPosition())
  const isHandsFree = useIsHandsFree()
  const [isTextEntryOpen, setIsTextEntryOpen] = useState(false)
  if (loadable.status !== 'ready') {
    if (isHandsFree) return <HudMessageScreen heading={t('title')} loadable={loadable} />
    return (
      <Screen title={t('title')}>
        <LoadableView loadable={loadable} skeletonLayout="jobRun" />
      </Screen>
    )
  }

  const [work, storedPosition] = loadable.data
  // An open text sheet reports the rejection itself, so that its text is not lost.
  const rejection = isTextEntryOpen ? null : getAssigneeRejection(work.state, userId)
  if (rejection === 'job_done') return <Redirect href={`/jobs/${jobId}/summary`} />
  if (rejection) return <InactiveJobScreen work={work} />
  return (
    <ActiveJobRun
      work={work}
      entry={{ storedPosition, requestedStepId: stepId }}
      onTextEntryChange={setIsTextEntryOpen}
    />
  )
}
