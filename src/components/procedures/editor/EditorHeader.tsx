import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { createHandsFreeAction } from '@/components/handsFree/createHandsFreeAction'
import { MicrophoneButton } from '@/components/voice/MicrophoneButton'
import { useLayout } from '@/lib/layout/useLayout'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { EditorMenu } from './EditorMenu'
import type { EditorPaneProps } from './editorProps'
import { EditorTitle } from './EditorTitle'
import { PublishButton } from './PublishButton'
import { UndoRedoButtons } from './UndoRedoButtons'

export function EditorHeader({ session, navigation }: EditorPaneProps): ReactNode {
  const { t } = useTranslation(['editor', 'common'])
  const { isTablet, isWide } = useLayout()

  return (
    <View
      className={mergeClasses(
        'min-h-16 flex-row items-center px-1 py-2',
        isTablet && 'gap-2 border-b border-border px-2'
      )}
    >
      <IconButton icon={ArrowLeft01Icon} label={t('common:back')} onPress={navigateBack} />
      <EditorTitle session={session} />
      {isTablet && <UndoRedoButtons session={session} />}
      <MicrophoneButton />
      {isWide && (
        <>
          <Button variant="secondary" {...createHandsFreeAction()} />
          <Button variant="secondary" label={t('saveDraft')} onPress={session.saveDraft} />
        </>
      )}
      {isTablet && <PublishButton session={session} navigation={navigation} />}
      <EditorMenu session={session} navigation={navigation} />
    </View>
  )
}
