import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Card } from '@/components/core/Card'
import { DiscardSheet } from '@/components/core/DiscardSheet'
import { Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import { showError } from '@/lib/feedback/toast'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import type { InputDraft } from '@/lib/sync/inputDraft'

interface UnsentDraftCardProps {
  draft: InputDraft
  onOpenThread(): void
}

/** An input that can no longer be submitted. The user moves it to the job's thread or discards it. */
export function UnsentDraftCard({ draft, onOpenThread }: UnsentDraftCardProps): ReactNode {
  const { t } = useTranslation('jobRun', { keyPrefix: 'unsent' })
  const { inputDrafts } = useJobsEngine()
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const move = useMutation({
    mutationFn: () => inputDrafts.moveToMessage(draft),
    onSuccess: onOpenThread,
    onError: showError
  })

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{t(`title.${draft.kind}`)}</Text>
          <Text variant="secondary" color="foreground-muted" numberOfLines={4}>
            {draft.text}
          </Text>
        </View>
        {draft.mediaKey !== null && <Thumbnail mediaKey={draft.mediaKey} className="h-14 w-14" />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label={t('discard')}
          className="grow"
          onPress={() => setIsConfirmingDiscard(true)}
        />
        <Button
          variant="secondary"
          label={t('moveToMessage')}
          isLoading={move.isPending}
          className="grow"
          onPress={() => move.mutate()}
        />
      </View>
      {isConfirmingDiscard && (
        <DiscardSheet
          onDiscard={() => void inputDrafts.removeDraft(draft)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  )
}
