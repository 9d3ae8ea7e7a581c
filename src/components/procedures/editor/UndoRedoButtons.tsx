import Redo02Icon from '@hugeicons/core-free-icons/Redo02Icon'
import Undo02Icon from '@hugeicons/core-free-icons/Undo02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/core/IconButton'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { canRedo, canUndo } from '@domain/procedures/editor/history'

export function UndoRedoButtons({
  session: { store, dispatch }
}: {
  session: EditorSession
}): ReactNode {
  const { t } = useTranslation(['editor', 'common'])
  const isUndoEnabled = useEditorState(store, canUndo)
  const isRedoEnabled = useEditorState(store, canRedo)
  return (
    <View className="flex-row">
      <IconButton
        icon={Undo02Icon}
        label={t('common:undo')}
        disabled={!isUndoEnabled}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <IconButton
        icon={Redo02Icon}
        label={t('redo')}
        disabled={!isRedoEnabled}
        onPress={() => dispatch({ type: 'redo' })}
      />
    </View>
  )
}
