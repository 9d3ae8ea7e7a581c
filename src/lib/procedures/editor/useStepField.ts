import { useTranslation } from 'react-i18next'

import { getSelectedStep } from '@domain/procedures/editor/editorState'
import { findFieldInput, getFieldText, type StepField } from '@domain/procedures/editor/fieldInput'
import type { ProcedureErrorCode } from '@domain/procedures/errorCodes'

import { type EditorStore, useEditorState } from './editorStore'

interface StepFieldProps {
  value: string
  /** Why the text is not a number. A text field reports its own length limit. */
  error: string | undefined
  onChangeText(text: string): void
}

/** Binds a text input to `field` of the selected step, whose id is `stepId`. */
export function useStepField(store: EditorStore, stepId: string, field: StepField): StepFieldProps {
  const { t, i18n } = useTranslation('errors')
  const fieldInputs = useEditorState(store, (state) => state.fieldInputs)
  const value = useEditorState(store, (state) => {
    const step = getSelectedStep(state)
    return step ? getFieldText(state.fieldInputs, step, field, i18n.language) : ''
  })
  const inputError = findFieldInput(fieldInputs, stepId, field)?.error
  return {
    value,
    error: inputError && inputError !== 'too_long' ? t(`jobs.${inputError}`) : undefined,
    onChangeText: (text) => store.setFieldText({ stepId, field, text }, i18n.language)
  }
}

/** The problems of a step that blocked the last publish; empty for any other step. */
export function useStepProblemCodes(
  store: EditorStore,
  stepId: string | undefined
): ProcedureErrorCode[] {
  return useEditorState(store, ({ stepProblems }) =>
    stepProblems.filter((problem) => problem.stepId === stepId).map((problem) => problem.code)
  )
}
