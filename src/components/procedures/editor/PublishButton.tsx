import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '@/components/core/Button'
import { selectHasSteps, useEditorState } from '@/lib/procedures/editor/editorStore'

import type { EditorPaneProps } from './editorProps'

type PublishButtonProps = EditorPaneProps & Pick<ButtonProps, 'size' | 'className'>

export function PublishButton({
  session,
  navigation,
  ...buttonProps
}: PublishButtonProps): ReactNode {
  const { t } = useTranslation('editor')
  const hasSteps = useEditorState(session.store, selectHasSteps)
  return (
    <Button
      variant={hasSteps ? 'primary' : 'secondary'}
      label={t('publish.action')}
      onPress={navigation.requestPublish}
      {...buttonProps}
    />
  )
}
