import CallMissed01Icon from '@hugeicons/core-free-icons/CallMissed01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconTile } from '@/components/core/IconTile'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { DraftSheet } from '@/components/jobs/run/sheets/DraftSheet'
import { showError, showToast } from '@/lib/feedback/toast'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { postMessage } from '@/lib/messages/postMessage'
import type { InputDraft } from '@/lib/sync/inputDraft'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'

function QuestionSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'missed' })
  const engine = useSyncEngine()
  const { job } = run.work

  async function submitQuestion(draft: InputDraft): Promise<void> {
    await postMessage(engine, job, draft)
    showToast({ message: t('posted') })
  }

  return (
    <DraftSheet
      inputKey={{ jobId: job.id, kind: 'question', stepId: null }}
      title={t('ask')}
      field={{ label: t('questionLabel'), placeholder: t('questionPlaceholder'), autoFocus: false }}
      photoField={{ label: t('photo'), takePhoto: run.takePhoto }}
      submitButton={{ label: t('post') }}
      onSubmit={submitQuestion}
      onClose={run.call.dismissMissedCall}
    />
  )
}

export function MissedCallSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'missed' })
  const [isAsking, setIsAsking] = useState(false)
  if (isAsking) return <QuestionSheet run={run} />

  const footer = (
    <>
      <Button size="large" label={t('ask')} onPress={() => setIsAsking(true)} />
      <Button
        variant="secondary"
        label={t('callAgain')}
        onPress={() => run.call.requestExpert().catch(showError)}
      />
    </>
  )

  return (
    <Sheet title={t('title')} footer={footer} onClose={run.call.dismissMissedCall}>
      <View className="flex-row gap-3">
        <IconTile icon={CallMissed01Icon} tone="caution" />
        <Text color="foreground-muted" className="flex-1">
          {t('message')}
        </Text>
      </View>
    </Sheet>
  )
}
