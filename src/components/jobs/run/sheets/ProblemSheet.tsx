import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/core/Text'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useIsOnline } from '@/state/connectionStore'

import { PhotoField } from './PhotoField'
import { RunTextSheet } from './RunTextSheet'

export function ProblemSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const isOnline = useIsOnline()
  const { captureRecorder } = useJobsEngine()
  const [recoveredReport] = useState(() => captureRecorder.getRecoveredReport(run.work.job.id))
  const [typedText, setTypedText] = useState(recoveredReport?.text ?? '')
  const [photo, setPhoto] = useState(recoveredReport?.photo ?? null)

  useEffect(() => captureRecorder.clearRecoveredReport(), [captureRecorder])

  return (
    <RunTextSheet
      run={run}
      title={t('problem.title')}
      field={{ label: t('problem.label'), placeholder: t('problem.placeholder'), autoFocus: false }}
      initialText={recoveredReport?.text}
      isOptional={photo !== null}
      hasUnsavedChanges={photo !== null || typedText !== ''}
      submitButton={{ label: t('problem.submit'), variant: 'danger' }}
      onTextChange={setTypedText}
      onSubmit={(text) => run.reportProblem(text, photo)}
    >
      <Text variant="secondary" color={isOnline ? 'foreground-muted' : 'caution'}>
        {t(isOnline ? 'problem.hint' : 'problem.offlineHint')}
      </Text>
      <PhotoField
        photo={photo}
        label={t('problem.photo')}
        takePhoto={() => run.takeProblemPhoto(typedText)}
        onChange={setPhoto}
      />
    </RunTextSheet>
  )
}
