import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { showError } from '@/lib/feedback/toast'
import { useDraftRepository } from '@/lib/procedures/drafts/useDrafts'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import type { OutboxEntry } from '@/state/syncStore'

export function DiscardEntryButton({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('sync', { keyPrefix: 'discard' })
  const { outbox } = useSyncEngine()
  const drafts = useDraftRepository()
  const [isConfirming, setIsConfirming] = useState(false)

  async function discardEntry(): Promise<void> {
    setIsConfirming(false)
    if (entry.kind === 'draftSave') await drafts.discardDraft(entry.streamId)
    await outbox.discardEntry(entry)
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('action')}
        className="self-start"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('title')}
          message={t('message')}
          confirm={{
            variant: 'danger',
            label: t('action'),
            onPress: () => discardEntry().catch(showError)
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
