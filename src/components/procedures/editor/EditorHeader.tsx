import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { Text } from '@/components/core/Text'
import { createHandsFreeAction } from '@/components/handsFree/createHandsFreeAction'
import { MicrophoneButton } from '@/components/voice/MicrophoneButton'
import { useLayout } from '@/lib/layout/useLayout'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import { type PublishStatus, useDraftStatus } from '@/lib/procedures/editor/useDraftStatus'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { Tone } from '@/lib/theme/tokens'

import { EditorMenu } from './EditorMenu'
import type { EditorPaneProps } from './editorProps'
import { PublishButton } from './PublishButton'
import { UndoRedoButtons } from './UndoRedoButtons'

const STATUS_TONES: Record<PublishStatus, Tone> = {
  draft: 'neutral',
  published: 'success',
  changed: 'caution',
  archived: 'neutral'
}

export function EditorHeader({ session, navigation }: EditorPaneProps): ReactNode {
  const { t } = useTranslation(['editor', 'common'])
  const { isTablet, isWide } = useLayout()
  const { store, equipment, procedure } = session
  const title = useEditorState(store, ({ draft }) => draft.title)
  const { publishStatus, saveStatus } = useDraftStatus(session)
  const statusBadge = (
    <Badge
      tone={STATUS_TONES[publishStatus]}
      label={t(`status.${publishStatus}`)}
      className="py-0.5"
    />
  )
  const details = [
    isWide ? `${equipment.name} ${equipment.tagCode}` : equipment.tagCode,
    isWide && procedure?.status === 'published' && t('liveVersion', { version: procedure.version }),
    t(`saveStatus.${saveStatus}`)
  ]

  return (
    <View
      className={mergeClasses(
        'min-h-16 flex-row items-center px-1 py-2',
        isTablet && 'gap-2 border-b border-border px-2'
      )}
    >
      <IconButton icon={ArrowLeft01Icon} label={t('common:back')} onPress={navigateBack} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2.5">
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            className="shrink text-[18px] leading-[24px]"
          >
            {title}
          </Text>
          {isWide && statusBadge}
        </View>
        <View className="flex-row items-center gap-2">
          {!isWide && statusBadge}
          <Text
            variant="caption"
            color={saveStatus === 'failed' ? 'danger' : 'foreground-muted'}
            numberOfLines={1}
            className="shrink"
          >
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {isTablet && (
        <>
          <UndoRedoButtons session={session} />
          {isWide && <Button variant="secondary" {...createHandsFreeAction()} />}
          <Button variant="secondary" label={t('saveDraft')} onPress={session.saveDraft} />
          <PublishButton session={session} navigation={navigation} />
        </>
      )}
      {!isTablet && <MicrophoneButton />}
      <EditorMenu session={session} navigation={navigation} />
    </View>
  )
}
