import Add01Icon from '@hugeicons/core-free-icons/Add01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { selectHasSteps, useEditorState } from '@/lib/procedures/editor/editorStore'

import type { EditorPaneProps } from './editorProps'

/** The main action of an empty draft. */
export function AddStepButton({ session, navigation }: EditorPaneProps): ReactNode {
  const { t } = useTranslation('editor')
  const hasSteps = useEditorState(session.store, selectHasSteps)
  return (
    <Button
      variant={hasSteps ? 'secondary' : 'primary'}
      size="large"
      icon={Add01Icon}
      label={t('addStep')}
      className="flex-1"
      onPress={navigation.addStep}
    />
  )
}
