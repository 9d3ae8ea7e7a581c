import CallMissed01Icon from '@hugeicons/core-free-icons/CallMissed01Icon'
import { randomUUID } from 'expo-crypto'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconTile } from '@/components/core/IconTile'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { TextEntrySheet } from '@/components/core/TextEntrySheet'
import { PhotoField } from '@/components/jobs/run/sheets/PhotoField'
import { showError, showToast } from '@/lib/feedback/toast'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { postQuestion } from '@/lib/messages/postMessage'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { CapturedMedia } from '@domain/media/types'

function QuestionSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'missed' })
  const engine = useSyncEngine()
  const [messageId] = useState(randomUUID)
  const [photo, setPhoto] = useState<CapturedMedia | null>(null)

  async function submitQuestion(text: string): Promise<void> {
    await postQuestion(engine, run.work.job, { messageId, text, photo })
    showToast({ message: t('posted') })
  }

  return (
    <TextEntrySheet
      title={t('ask')}
      field={{ label: t('questionLabel'), placeholder: t('questionPlaceholder'), autoFocus: false }}
      hasUnsavedChanges={photo !== null}
      submitButton={{ label: t('post') }}
      onSubmit={submitQuestion}
      onClose={run.call.dismissMissedCall}
    >
      <PhotoField photo={photo} label={t('photo')} takePhoto={run.takePhoto} onChange={setPhoto} />
    </TextEntrySheet>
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
