import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import type { EditorSession } from '@/lib/procedures/editor/useEditorSession'
import { useSelectedAnchor } from '@/lib/procedures/editor/useSelectedAnchor'

/** Confirms the selected step's copied anchor, and selects the next step that has one. */
export function ConfirmAnchorButton({
  session: { store, dispatch }
}: {
  session: EditorSession
}): ReactNode {
  const { t } = useTranslation('editor')
  const { stepId, isAnchorConfirmed } = useSelectedAnchor(store)
  if (!stepId || isAnchorConfirmed) return null

  function confirmAnchor(confirmedStepId: string): void {
    void dispatch({ type: 'confirmAnchor', stepId: confirmedStepId })
    const nextStep = store.getState().draft.steps.find((step) => !step.isAnchorConfirmed)
    if (nextStep) void dispatch({ type: 'selectStep', stepId: nextStep.id })
  }

  return (
    <Button
      label={t('anchor.confirm')}
      className="self-center rounded-full"
      onPress={() => confirmAnchor(stepId)}
    />
  )
}
