import Add01Icon from '@hugeicons/core-free-icons/Add01Icon'
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon'
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon'
import Video01Icon from '@hugeicons/core-free-icons/Video01Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Pressable, View } from 'react-native'

import { ActionSheet, type MenuAction } from '@/components/core/ActionSheet'
import { Icon, type IconSource } from '@/components/core/Icon'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { MediaButton } from '@/components/media/MediaButton'
import { UploadNotice } from '@/components/media/UploadNotice'
import type { StepSectionProps } from '@/components/procedures/editor/editorProps'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import type { StepMediaSource } from '@/lib/procedures/editor/useMediaActions'
import { useTheme } from '@/lib/theme/useTheme'
import { STEP_MEDIA_MAX_COUNT } from '@domain/procedures/limits'

export function StepMediaField({ session, step }: StepSectionProps): ReactNode {
  const { t } = useTranslation('editor')
  const { colors } = useTheme()
  const procedureId = useEditorState(session.store, (state) => state.procedureId)
  const [isChoosingSource, setIsChoosingSource] = useState(false)
  const isFull = step.mediaKeys.length >= STEP_MEDIA_MAX_COUNT

  function createSourceAction(source: StepMediaSource, icon: IconSource): MenuAction {
    return { label: t(`media.${source}`), icon, onPress: () => session.attachMedia(source) }
  }

  return (
    <LabeledGroup
      label={t('media.label')}
      hint={isFull ? t('media.full', { limit: STEP_MEDIA_MAX_COUNT }) : undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        {step.mediaKeys.map((mediaKey) => (
          <MediaButton
            key={mediaKey}
            mediaKey={mediaKey}
            title={t('stepNumber', { order: step.order })}
            onRemove={() => session.dispatch({ type: 'removeMedia', stepId: step.id, mediaKey })}
          />
        ))}
        {!isFull && (
          <Pressable
            role="button"
            aria-label={t('media.add')}
            disabled={session.isAttachingMedia}
            onPress={() => setIsChoosingSource(true)}
            className="h-[68px] w-[68px] items-center justify-center rounded-control border border-dashed border-foreground-muted active:opacity-60"
          >
            {session.isAttachingMedia ? (
              <ActivityIndicator color={colors['foreground-muted']} />
            ) : (
              <Icon icon={Add01Icon} color="foreground-muted" />
            )}
          </Pressable>
        )}
      </View>
      <UploadNotice ownerId={procedureId} isFailureOnly />
      {isChoosingSource && (
        <ActionSheet
          title={t('media.add')}
          actions={[
            createSourceAction('takePhoto', Camera01Icon),
            createSourceAction('recordVideo', Video01Icon),
            createSourceAction('pickFromLibrary', Image01Icon)
          ]}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </LabeledGroup>
  )
}
