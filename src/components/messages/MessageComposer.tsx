import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon'
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon'
import SentIcon from '@hugeicons/core-free-icons/SentIcon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { ActionSheet } from '@/components/core/ActionSheet'
import { Badge } from '@/components/core/Badge'
import { IconButton } from '@/components/core/IconButton'
import { Notice } from '@/components/core/Notice'
import { Text } from '@/components/core/Text'
import { Thumbnail } from '@/components/media/Thumbnail'
import { UploadNotice } from '@/components/media/UploadNotice'
import { showError } from '@/lib/feedback/toast'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import type { CapturePhoto } from '@/lib/jobs/offline/useInputDraft'
import { useCaptureMedia } from '@/lib/media/useCaptureMedia'
import { useComposer } from '@/lib/messages/useComposer'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useTheme } from '@/lib/theme/useTheme'
import { useIsOnline } from '@/state/connectionStore'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'
import type { Job } from '@domain/jobs/types'

import { GrowingTextBox } from './GrowingTextBox'

interface MessageComposerProps {
  job: Job
  /** Replaces the system camera call on a screen that must first release the camera. */
  takePhoto?: CapturePhoto
}

export function MessageComposer({ job, takePhoto }: MessageComposerProps): ReactNode {
  const { t } = useTranslation(['messages', 'common'])
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const captureMedia = useCaptureMedia()
  const composer = useComposer(job)
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false)
  const { kind, text, mediaKey } = composer.draft

  function attachPhoto(capturePhoto: CapturePhoto): void {
    composer.attachPhoto(capturePhoto).catch(showError)
  }

  return (
    <>
      <UploadNotice ownerId={job.id} isFailureOnly />
      {composer.sendError && (
        <Notice
          tone="danger"
          title={t('composer.notSent')}
          message={getErrorMessage(composer.sendError)}
        />
      )}
      {composer.isTooLong && (
        <Notice tone="danger" title={t('common:validation.tooLong', { limit: NOTE_MAX_LENGTH })} />
      )}
      {kind === 'question' && <Badge tone="info" label={t('question')} className="self-start" />}
      {mediaKey !== null && (
        <View className="flex-row items-center gap-3">
          <Thumbnail mediaKey={mediaKey} className="h-12 w-12" />
          <Text variant="secondary" className="flex-1">
            {t('composer.photoAttached')}
          </Text>
          <IconButton
            icon={Cancel01Icon}
            label={t('composer.removePhoto')}
            onPress={composer.removePhoto}
          />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <GrowingTextBox
          label={t('composer.label')}
          value={text}
          readOnly={!isOnline}
          isInvalid={composer.isTooLong}
          className={mergeClasses('flex-1 items-end', !isOnline && 'bg-surface-muted')}
          trailing={
            <IconButton
              icon={Camera01Icon}
              label={t('composer.addPhoto')}
              disabled={!isOnline}
              onPress={() => setIsChoosingPhoto(true)}
            />
          }
          onChangeText={composer.setText}
        />
        <View className="h-[52px] w-12 justify-center">
          {composer.isBusy ? (
            <ActivityIndicator aria-label={t('composer.sending')} color={colors.primary} />
          ) : (
            <IconButton
              variant="primary"
              icon={SentIcon}
              label={t('composer.send')}
              disabled={!isOnline || !composer.canSend}
              onPress={composer.sendDraft}
            />
          )}
        </View>
      </View>
      {isChoosingPhoto && (
        <ActionSheet
          title={t('composer.addPhoto')}
          actions={[
            {
              label: t('composer.takePhoto'),
              icon: Camera01Icon,
              onPress: () => attachPhoto(takePhoto ?? (() => captureMedia('takePhoto')))
            },
            {
              label: t('composer.pickFromLibrary'),
              icon: Image01Icon,
              onPress: () => attachPhoto(() => captureMedia('pickFromLibrary'))
            }
          ]}
          onClose={() => setIsChoosingPhoto(false)}
        />
      )}
    </>
  )
}
