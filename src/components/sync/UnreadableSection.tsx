import FileCorruptIcon from '@hugeicons/core-free-icons/FileCorruptIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { IconTile } from '@/components/core/IconTile'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { showError } from '@/lib/feedback/toast'
import { useUnreadableRecords } from '@/lib/sync/useUnreadableRecords'

import { SyncRow } from './SyncRow'

export function UnreadableSection(): ReactNode {
  const { t } = useTranslation(['sync', 'common'])
  const { recordCount, shareRecords, deleteRecords } = useUnreadableRecords()
  const [isConfirming, setIsConfirming] = useState(false)
  if (recordCount === 0) return null

  function confirmDeletion(): void {
    setIsConfirming(false)
    deleteRecords().catch(showError)
  }

  return (
    <LabeledGroup label={t('unreadable.title')}>
      <ListGroup>
        <SyncRow
          title={t('unreadable.count', { count: recordCount })}
          subtitle={t('unreadable.message')}
          leading={<IconTile icon={FileCorruptIcon} tone="caution" />}
        />
        <View className="flex-row gap-2 px-4 py-3">
          <Button
            variant="secondary"
            label={t('unreadable.share')}
            onPress={() => shareRecords().catch(showError)}
            className="flex-1"
          />
          <Button
            variant="dangerOutline"
            label={t('common:delete')}
            onPress={() => setIsConfirming(true)}
            className="flex-1"
          />
        </View>
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('unreadable.deleteTitle')}
          message={t('unreadable.deleteMessage')}
          confirm={{ variant: 'danger', label: t('common:delete'), onPress: confirmDeletion }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </LabeledGroup>
  )
}
