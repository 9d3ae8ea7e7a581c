import { randomUUID } from 'expo-crypto'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'

import { TextField } from '@/components/core/TextField'
import type { StepSectionProps } from '@/components/procedures/editor/editorProps'
import { useStepField, useStepProblemCodes } from '@/lib/procedures/editor/useStepField'
import { isReturnOnEmptyLine } from '@domain/procedures/editor/fieldInput'
import { STEP_BODY_MAX_LENGTH, STEP_TITLE_MAX_LENGTH } from '@domain/procedures/limits'

interface StepTextFieldsProps extends StepSectionProps {
  isNewStep: boolean
}

/** Return leads from the title to the body and on to the next step, so a keyboard is enough. */
export function StepTextFields({ session, step, isNewStep }: StepTextFieldsProps): ReactNode {
  const { t } = useTranslation('editor')
  const titleRef = useRef<TextInput>(null)
  const bodyRef = useRef<TextInput>(null)
  const titleField = useStepField(session.store, step.id, 'title')
  const bodyField = useStepField(session.store, step.id, 'body')
  const isTitleMissing = useStepProblemCodes(session.store, step.id).includes(
    'procedures.step_title_missing'
  )
  const shouldFocusTitle = isNewStep && titleField.value === ''

  useEffect(() => {
    if (shouldFocusTitle) titleRef.current?.focus()
  }, [shouldFocusTitle, step.id])

  function changeBody(text: string): void {
    if (!isReturnOnEmptyLine(bodyField.value, text)) return bodyField.onChangeText(text)
    bodyField.onChangeText(text.trimEnd())
    void session.dispatch({ type: 'nextStep', newStepId: randomUUID() })
    titleRef.current?.focus()
  }

  return (
    <>
      <TextField
        {...titleField}
        ref={titleRef}
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        characterLimit={STEP_TITLE_MAX_LENGTH}
        error={isTitleMissing ? t('form.titleMissing') : undefined}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
      />
      <TextField
        {...bodyField}
        ref={bodyRef}
        multiline
        label={t('form.body')}
        placeholder={t('form.bodyPlaceholder')}
        hint={t('form.bodyHint')}
        characterLimit={STEP_BODY_MAX_LENGTH}
        onChangeText={changeBody}
      />
    </>
  )
}
