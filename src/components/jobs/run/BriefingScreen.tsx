import AlertDiamondIcon from '@hugeicons/core-free-icons/AlertDiamondIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { Notice } from '@/components/core/Notice'
import { Screen } from '@/components/core/Screen'
import { JobHeading } from '@/components/jobs/JobHeading'
import { JobSizeText } from '@/components/jobs/JobSizeText'
import { JobDownloadStatus } from '@/components/sync/JobDownloadStatus'
import { MicrophoneButton } from '@/components/voice/MicrophoneButton'
import { VoicePill } from '@/components/voice/VoicePill'
import type { JobRun } from '@/lib/jobs/run/useJobRun'

import { BriefingContent } from './BriefingContent'

/** "Before you start", shown until the user first works on the job. */
export function BriefingScreen({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation(['jobRun', 'jobs'])
  const { job } = run.work
  return (
    <Screen
      title={t('jobs:prerequisites.title')}
      actions={<MicrophoneButton />}
      footer={
        <>
          <VoicePill screenName="briefing" />
          <Button size="large" label={t('briefing.start')} onPress={run.dismissBriefing} />
        </>
      }
    >
      <Card className="gap-3">
        <JobHeading job={job} />
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <JobSizeText job={job} />
          <JobDownloadStatus jobId={job.id} />
        </View>
      </Card>
      {job.dangerStepCount > 0 && (
        <Notice
          tone="danger"
          icon={AlertDiamondIcon}
          title={t('briefing.dangerSteps', { count: job.dangerStepCount })}
          message={t('briefing.dangerAdvice')}
        />
      )}
      <BriefingContent work={run.work} />
    </Screen>
  )
}
