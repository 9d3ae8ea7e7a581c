import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/core/Text'
import { TextEntrySheet } from '@/components/core/TextEntrySheet'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { useIsOnline } from '@/state/connectionStore'
import type { CapturedMedia } from '@domain/media/types'

import { PhotoField } from './PhotoField'

export function ProblemSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const isOnline = useIsOnline()
  const [photo, setPhoto] = useState<CapturedMedia | null>(null)

  return (
    <TextEntrySheet
      title={t('problem.title')}
      field={{ label: t('problem.label'), placeholder: t('problem.placeholder'), autoFocus: false }}
      isOptional={photo !== null}
      hasUnsavedChanges={photo !== null}
      submitButton={{ label: t('problem.submit'), variant: 'danger' }}
      onSubmit={(text) => run.reportProblem(text, photo)}
      onClose={run.closeDialog}
    >
      <Text variant="secondary" color={isOnline ? 'foreground-muted' : 'caution'}>
        {t(isOnline ? 'problem.hint' : 'problem.offlineHint')}
      </Text>
      <PhotoField
        photo={photo}
        label={t('problem.photo')}
        takePhoto={run.takePhoto}
        onChange={setPhoto}
      />
    </TextEntrySheet>
  )
}
