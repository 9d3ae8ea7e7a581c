import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { EditorPaneProps } from '@/components/procedures/editor/editorProps'
import { showToast } from '@/lib/feedback/toast'
import { useLayout } from '@/lib/layout/useLayout'
import { useEditorVoiceScope } from '@/lib/voice/editor/useEditorVoiceScope'

import { TouchVoice } from './TouchVoice'

export function EditorVoice({
  session,
  navigation,
  children
}: EditorPaneProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation('voice')
  const { commands, prompt, isPaused } = useEditorVoiceScope(session)
  const isSceneHidden = !useLayout().isTablet && navigation.pane !== 'scene'

  /** Nothing is placed or photographed through a camera that the author cannot see. */
  function showScene(): false {
    navigation.showPane('scene')
    showToast({ type: 'info', message: t('editor.aimFirst') })
    return false
  }

  const hiddenSceneCommands = isSceneHidden && {
    placeAnchor: { runCommand: showScene },
    takePhoto: session.arSession.isAligned ? { runCommand: showScene } : commands.takePhoto
  }
  const scope = {
    commands: { ...commands, ...hiddenSceneCommands },
    prompt,
    isPaused: isPaused || navigation.sheetName !== null
  }
  return <TouchVoice scope={scope}>{children}</TouchVoice>
}
