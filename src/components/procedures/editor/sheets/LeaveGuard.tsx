import { useNavigation } from 'expo-router'
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { type EditorStore, useEditorState } from '@/lib/procedures/editor/editorStore'
import { locateStep } from '@domain/procedures/editor/editorState'
import { findInputProblems } from '@domain/procedures/editor/fieldInput'

/** Asks before leaving while a field holds text that the draft cannot store. */
export function LeaveGuard({ store }: { store: EditorStore }): ReactNode {
  const { t } = useTranslation(['editor', 'errors', 'common'])
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  const invalidInput = useEditorState(store, ({ fieldInputs }) =>
    fieldInputs.find(({ error }) => error)
  )
  const step = useEditorState(
    store,
    (state) => invalidInput && locateStep(state, invalidInput.stepId).step
  )
  const [problem] = invalidInput && step ? findInputProblems([invalidInput], step) : []
  usePreventRemove(problem !== undefined, ({ data }) => setBlockedAction(data.action))
  if (!problem || !blockedAction) return null

  function showInvalidStep(): void {
    setBlockedAction(null)
    if (step) store.applyCommand({ type: 'selectStep', stepId: step.id })
  }

  return (
    <ConfirmSheet
      title={t('leave.title')}
      message={t(problem.code, { ns: 'errors', replace: problem.params })}
      confirm={{
        label: t('leave.confirm'),
        variant: 'danger',
        onPress: () => navigation.dispatch(blockedAction)
      }}
      cancelLabel={t('common:discard.cancel')}
      onClose={showInvalidStep}
    />
  )
}
