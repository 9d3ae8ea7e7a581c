import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon'
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/core/Notice'
import { Text } from '@/components/core/Text'
import { TextEntrySheet } from '@/components/core/TextEntrySheet'
import { UploadNotice } from '@/components/media/UploadNotice'
import { ArchivedNotice } from '@/components/procedures/editor/ArchivedNotice'
import type { EditorSheetProps } from '@/components/procedures/editor/editorProps'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import { usePublishBlockers } from '@/lib/procedures/editor/usePublishBlockers'

export function PublishSheet({ session, onHide, onClose }: EditorSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'errors'])
  const { blockers, uploads, pendingFileCount } = usePublishBlockers(session)
  // Fixed on opening, because the listener reports the new version before the sheet closes.
  const [version] = useState((session.procedure?.version ?? 0) + 1)
  const typedNote = useEditorState(session.store, ({ sheetTexts }) => sheetTexts.changeNote ?? '')
  const uploadOwnerIds = [...new Set(uploads.map((upload) => upload.ownerId))]

  function openMapping(): void {
    onHide()
    router.push(`/equipment/${session.equipment.id}/map`)
  }

  return (
    <TextEntrySheet
      title={t('publish.title')}
      isOptional
      field={{
        label: t('publish.changeNote'),
        placeholder: t('publish.changeNotePlaceholder'),
        autoFocus: blockers.length === 0
      }}
      initialText={typedNote}
      hasUnsavedChanges={typedNote !== ''}
      submitButton={{ label: t('publish.confirm', { version }), disabled: blockers.length > 0 }}
      onTextChange={(changeNote) => session.store.setSheetTexts({ changeNote })}
      onSubmit={session.publishDraft}
      onClose={onClose}
    >
      <Text variant="secondary" color="foreground-muted">
        {t(version === 1 ? 'publish.firstMessage' : 'publish.message')}
      </Text>
      {blockers.includes('archived') && <ArchivedNotice session={session} />}
      {blockers.includes('not_mapped') && (
        <Notice
          tone="caution"
          title={t('errors:procedures.equipment_not_mapped')}
          action={{ label: t('scene.mapEquipment'), onPress: openMapping }}
        />
      )}
      {blockers.includes('offline') && (
        <Notice
          tone="caution"
          icon={WifiDisconnected01Icon}
          title={t('publish.offline')}
          message={t('publish.offlineMessage')}
        />
      )}
      {blockers.includes('uploading') && (
        <Notice
          icon={CloudUploadIcon}
          title={t('publish.uploading', { count: pendingFileCount })}
        />
      )}
      {uploadOwnerIds.map((ownerId) => (
        <UploadNotice key={ownerId} ownerId={ownerId} isFailureOnly />
      ))}
    </TextEntrySheet>
  )
}
