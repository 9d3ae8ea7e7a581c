import { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { useBlockedNavigation } from '@/lib/navigation/useBlockedNavigation'
import { type EditorStore, useEditorState } from '@/lib/procedures/editor/editorStore'
import { locateStep } from '@domain/procedures/editor/editorState'
import { findInputProblems } from '@domain/procedures/editor/fieldInput'

/** Asks before leaving while a field holds text that the draft cannot store. */
export function LeaveGuard({ store }: { store: EditorStore }): ReactNode {
  const { t } = useTranslation(['editor', 'errors', 'common'])
  const invalidInput = useEditorState(store, ({ fieldInputs }) =>
    fieldInputs.find(({ error }) => error)
  )
  const step = useEditorState(
    store,
    (state) => invalidInput && locateStep(state, invalidInput.stepId).step
  )
  const [problem] = invalidInput && step ? findInputProblems([invalidInput], step) : []
  const blockedNavigation = useBlockedNavigation(problem !== undefined)
  if (!problem || !blockedNavigation) return null

  function showInvalidStep(): void {
    blockedNavigation?.cancelNavigation()
    if (step) store.applyCommand({ type: 'selectStep', stepId: step.id })
  }

  return (
    <ConfirmSheet
      title={t('leave.title')}
      message={t(problem.code, { ns: 'errors', replace: problem.params })}
      confirm={{
        label: t('leave.confirm'),
        variant: 'danger',
        onPress: blockedNavigation.resumeNavigation
      }}
      cancelLabel={t('common:discard.cancel')}
      onClose={showInvalidStep}
    />
  )
}
