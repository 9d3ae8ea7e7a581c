import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { TextField } from '@/components/core/TextField'
import type { EditorSheetProps } from '@/components/procedures/editor/editorProps'
import { useEditorState } from '@/lib/procedures/editor/editorStore'
import { parsePrerequisiteList } from '@domain/procedures/editor/parsePrerequisiteList'
import { PREREQUISITE_CATEGORIES } from '@domain/procedures/types'

export function PrerequisitesSheet({ session, onClose }: EditorSheetProps): ReactNode {
  const { t } = useTranslation(['editor', 'jobs', 'common'])
  const prerequisites = useEditorState(session.store, ({ draft }) => draft.prerequisites)
  const editedTexts = useEditorState(session.store, ({ sheetTexts }) => sheetTexts)
  const lists = PREREQUISITE_CATEGORIES.map((category) => {
    const text = editedTexts[category] ?? prerequisites[category].join('\n')
    return { category, text, ...parsePrerequisiteList(text) }
  })

  function saveLists(): void {
    for (const { category, items } of lists) {
      void session.dispatch({ type: 'setPrerequisites', category, items })
    }
    onClose()
  }

  return (
    <Sheet
      title={t('jobs:prerequisites.title')}
      hasUnsavedChanges={lists.some(({ category }) => editedTexts[category] !== undefined)}
      footer={
        <Button
          size="large"
          label={t('common:save')}
          disabled={lists.some(({ error }) => error)}
          onPress={saveLists}
        />
      }
      onClose={onClose}
    >
      <Text variant="secondary" color="foreground-muted">
        {t('prerequisites.hint')}
      </Text>
      {lists.map(({ category, text, error }) => (
        <TextField
          key={category}
          multiline
          label={t(`jobs:prerequisites.${category}`)}
          placeholder={t(`prerequisites.placeholder.${category}`)}
          value={text}
          error={error ? t(`prerequisites.${error.type}`, { replace: error }) : undefined}
          onChangeText={(nextText) => session.store.setSheetTexts({ [category]: nextText })}
        />
      ))}
    </Sheet>
  )
}
