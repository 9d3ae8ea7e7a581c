import { randomUUID } from 'expo-crypto'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { ListGroup } from '@/components/core/ListGroup'
import { Notice } from '@/components/core/Notice'
import { OptionRow } from '@/components/core/OptionRow'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { TextField } from '@/components/core/TextField'
import type { EditorSheetProps } from '@/components/procedures/editor/editorProps'
import { selectStepCount, useEditorState } from '@/lib/procedures/editor/editorStore'
import { getSelectedStep } from '@domain/procedures/editor/editorState'
import { STEP_MAX_COUNT } from '@domain/procedures/limits'
import { parsePastedSteps } from '@domain/procedures/parsePastedSteps'
import type { StepText } from '@domain/procedures/types'

interface PastedStep extends StepText {
  id: string
  isIncluded: boolean
}

export function PasteStepsSheet({ session, onClose }: EditorSheetProps): ReactNode {
  const { t } = useTranslation('editor')
  const freeCount = STEP_MAX_COUNT - useEditorState(session.store, selectStepCount)
  const order = useEditorState(session.store, (state) => getSelectedStep(state)?.order)
  const text = useEditorState(session.store, ({ sheetTexts }) => sheetTexts.pastedSteps ?? '')
  const [errorMessage, setErrorMessage] = useState<string>()
  const [pastedSteps, setPastedSteps] = useState<PastedStep[]>([])
  const includedSteps = pastedSteps.filter((step) => step.isIncluded)
  const isOverLimit = includedSteps.length > freeCount
  const sheetProps = { title: t('paste.title'), hasUnsavedChanges: text.trim() !== '', onClose }

  function changeText(nextText: string): void {
    session.store.setSheetTexts({ pastedSteps: nextText })
    setErrorMessage(undefined)
  }

  function parseText(): void {
    const steps = parsePastedSteps(text)
    if (steps.length === 0) return setErrorMessage(t('paste.empty'))
    if (steps.length > STEP_MAX_COUNT) {
      return setErrorMessage(t('paste.tooMany', { stepCount: steps.length, freeCount }))
    }
    setPastedSteps(steps.map((step) => ({ ...step, id: randomUUID(), isIncluded: true })))
  }

  function toggleStep(stepId: string): void {
    setPastedSteps(
      pastedSteps.map((step) =>
        step.id === stepId ? { ...step, isIncluded: !step.isIncluded } : step
      )
    )
  }

  async function insertSteps(): Promise<void> {
    if (await session.dispatch({ type: 'insertSteps', steps: includedSteps })) onClose()
  }

  if (pastedSteps.length === 0) {
    return (
      <Sheet
        {...sheetProps}
        footer={<Button size="large" label={t('paste.review')} onPress={parseText} />}
      >
        <TextField
          autoFocus
          multiline
          label={t('paste.label')}
          placeholder={t('paste.placeholder')}
          hint={t('paste.hint')}
          error={errorMessage}
          inputClassName="min-h-48"
          value={text}
          onChangeText={changeText}
        />
      </Sheet>
    )
  }

  const footer = (
    <>
      {isOverLimit && (
        <Notice
          tone="danger"
          title={t('paste.tooMany', { stepCount: includedSteps.length, freeCount })}
        />
      )}
      <Button
        size="large"
        label={t('paste.add', { count: includedSteps.length })}
        disabled={isOverLimit || includedSteps.length === 0}
        onPress={insertSteps}
      />
      <Button variant="secondary" label={t('paste.editText')} onPress={() => setPastedSteps([])} />
    </>
  )
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text variant="secondary" color="foreground-muted">
        {order ? t('paste.reviewHintAfter', { order }) : t('paste.reviewHint')}
      </Text>
      <ListGroup>
        {pastedSteps.map(({ id, title, body, isIncluded }) => (
          <OptionRow
            key={id}
            role="checkbox"
            title={title}
            titleColor={isIncluded ? 'foreground' : 'foreground-muted'}
            subtitle={body}
            isChecked={isIncluded}
            onPress={() => toggleStep(id)}
          />
        ))}
      </ListGroup>
    </Sheet>
  )
}
