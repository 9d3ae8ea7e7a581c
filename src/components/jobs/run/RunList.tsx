import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/core/Screen'
import { UploadNotice } from '@/components/media/UploadNotice'
import { ArUnavailableNotice } from '@/components/spatial/ArUnavailableNotice'
import { MicrophoneButton } from '@/components/voice/MicrophoneButton'
import { VoicePill } from '@/components/voice/VoicePill'
import type { JobRun } from '@/lib/jobs/run/useJobRun'

import { RunMenu } from './RunMenu'
import { StepBlockerNotice } from './StepBlockerNotice'
import { StepControls } from './StepControls'
import { StepList } from './StepList'

export function RunList({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { job } = run.work
  return (
    <Screen
      title={job.procedureTitle}
      subtitle={t('equipment', { name: job.equipmentName, tagCode: job.tagCode })}
      hasCompactTitle
      actions={
        <>
          <MicrophoneButton />
          <RunMenu run={run} />
        </>
      }
      toolbar={
        run.isFallbackView && !run.call.session && <ArUnavailableNotice session={run.arSession} />
      }
      isScrollable={false}
      footer={
        <>
          <VoicePill screenName="run" />
          <UploadNotice ownerId={job.id} isFailureOnly />
          <StepBlockerNotice run={run} />
          <StepControls run={run} />
        </>
      }
    >
      <StepList run={run} />
    </Screen>
  )
}
