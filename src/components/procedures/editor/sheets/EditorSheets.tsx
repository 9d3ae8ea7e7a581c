import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { TextEntrySheet } from '@/components/core/TextEntrySheet'
import type { EditorPaneProps, EditorSheetProps } from '@/components/procedures/editor/editorProps'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import type { EditorSheetName } from '@/lib/procedures/editor/useTouchNavigation'
import { PROCEDURE_TITLE_MAX_LENGTH } from '@domain/procedures/limits'

import { PasteStepsSheet } from './PasteStepsSheet'
import { PrerequisitesSheet } from './PrerequisitesSheet'
import { PreviewSheet } from './PreviewSheet'
import { PublishSheet } from './PublishSheet'

function RenameSheet({ session: { store }, onClose }: EditorSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'common'])
  const currentTitle = useEditorState(store, ({ draft }) => draft.title)
  const typedTitle = useEditorState(store, ({ sheetTexts }) => sheetTexts.title) ?? currentTitle
  return (
    <TextEntrySheet
      title={t('rename.title')}
      field={{
        label: t('rename.label'),
        multiline: false,
        characterLimit: PROCEDURE_TITLE_MAX_LENGTH
      }}
      initialText={typedTitle}
      hasUnsavedChanges={typedTitle !== currentTitle}
      submitButton={{ label: t('common:save') }}
      onTextChange={(title) => store.setSheetTexts({ title })}
      onSubmit={async (title) => store.applyCommand({ type: 'setTitle', title })}
      onClose={onClose}
    />
  )
}

const SHEETS: Record<EditorSheetName, (props: EditorSheetProps) => ReactNode> = {
  rename: RenameSheet,
  prerequisites: PrerequisitesSheet,
  paste: PasteStepsSheet,
  preview: PreviewSheet,
  publish: PublishSheet
}

export function EditorSheets({ session, navigation }: EditorPaneProps): ReactNode {
  if (!navigation.sheetName) return null
  const OpenSheet = SHEETS[navigation.sheetName]
  return (
    <OpenSheet session={session} onHide={navigation.hideSheet} onClose={navigation.closeSheet} />
  )
}
