import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/core/Text'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useIsOnline } from '@/state/connectionStore'

import { RunTextSheet } from './RunTextSheet'

export function ProblemSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const isOnline = useIsOnline()

  return (
    <RunTextSheet
      run={run}
      kind="problem"
      title={t('problem.title')}
      field={{ label: t('problem.label'), placeholder: t('problem.placeholder'), autoFocus: false }}
      photoField={{ label: t('problem.photo'), takePhoto: run.takePhoto }}
      submitButton={{ label: t('problem.submit'), variant: 'danger' }}
      onSubmit={({ text, mediaKey }) => run.reportProblem(text, mediaKey)}
    >
      <Text variant="secondary" color={isOnline ? 'foreground-muted' : 'caution'}>
        {t(isOnline ? 'problem.hint' : 'problem.offlineHint')}
      </Text>
    </RunTextSheet>
  )
}
