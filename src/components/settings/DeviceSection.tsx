import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import Database01Icon from '@hugeicons/core-free-icons/Database01Icon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { useUnsentCount } from '@/lib/auth/useUnsentCount'
import { showToast } from '@/lib/feedback/toast'
import { useStorageUsage } from '@/lib/settings/useStorageUsage'

function StorageRow(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'device' })
  const { sizeMb, eviction } = useStorageUsage()
  const [isConfirming, setIsConfirming] = useState(false)

  function finishEviction(): void {
    setIsConfirming(false)
    showToast({ message: t('freed') })
  }

  return (
    <>
      <ListRow
        title={t('storage')}
        subtitle={sizeMb === undefined ? undefined : t('megabytes', { sizeMb })}
        leading={<IconTile icon={Database01Icon} />}
        trailing={
          sizeMb ? (
            <Button
              variant="plain"
              label={t('free')}
              className="-my-1 -mr-4"
              onPress={() => setIsConfirming(true)}
            />
          ) : null
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('freeTitle')}
          message={t('freeMessage')}
          confirm={{
            label: t('freeConfirm'),
            isLoading: eviction.isPending,
            onPress: () => eviction.mutate(undefined, { onSuccess: finishEviction })
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export function DeviceSection(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'device' })
  const unsentCount = useUnsentCount()
  return (
    <LabeledGroup label={t('label')}>
      <ListGroup>
        <ListRow
          title={t('sync')}
          subtitle={t('unsent', { count: unsentCount })}
          leading={
            <IconTile icon={CloudUploadIcon} tone={unsentCount > 0 ? 'caution' : 'neutral'} />
          }
          onPress={() => router.push('/settings/sync')}
        />
        <StorageRow />
      </ListGroup>
    </LabeledGroup>
  )
}
