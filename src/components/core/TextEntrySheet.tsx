import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { NOTE_MAX_LENGTH } from '@domain/common/schemas'

import { Button, type ButtonProps } from './Button'
import { Sheet } from './Sheet'
import { TextField, type TextFieldProps } from './TextField'

export interface TextEntrySheetProps {
  title: string
  field: TextFieldProps
  initialText?: string
  isOptional?: boolean
  submitButton: Omit<ButtonProps, 'onPress'>
  /** Set when `children` hold input of their own. */
  hasUnsavedChanges?: boolean
  /** Shown above the field. */
  children?: ReactNode
  onTextChange?(text: string): void
  /** Receives the trimmed text. If it rejects, the sheet shows the error and keeps the text. */
  onSubmit(text: string): Promise<unknown>
  onClose(): void
}

/** Asks for one text: a note, a reason or a name. */
export function TextEntrySheet({
  title,
  field: { characterLimit = NOTE_MAX_LENGTH, multiline = true, ...fieldProps },
  initialText = '',
  isOptional = false,
  submitButton,
  hasUnsavedChanges = false,
  children,
  onTextChange,
  onSubmit,
  onClose
}: TextEntrySheetProps): ReactNode {
  const { t } = useTranslation()
  const [text, setText] = useState(initialText)
  const [errorMessage, setErrorMessage] = useState<string>()
  const [isSubmitting, setIsSubmitting] = useState(false)

  async function submitText(): Promise<void> {
    if (isSubmitting || text.length > characterLimit) return
    if (!isOptional && text.trim() === '') return setErrorMessage(t('validation.required'))
    setIsSubmitting(true)
    try {
      await onSubmit(text.trim())
      onClose()
    } catch (error) {
      setErrorMessage(getErrorMessage(error))
    }
    setIsSubmitting(false)
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={hasUnsavedChanges || text !== initialText}
      footer={
        <Button size="large" isLoading={isSubmitting} onPress={submitText} {...submitButton} />
      }
      onClose={onClose}
    >
      {children}
      <TextField
        autoFocus
        multiline={multiline}
        characterLimit={multiline || text.length > characterLimit ? characterLimit : undefined}
        value={text}
        error={errorMessage}
        onChangeText={(nextText) => {
          setText(nextText)
          setErrorMessage(undefined)
          onTextChange?.(nextText)
        }}
        onSubmitEditing={multiline ? undefined : submitText}
        {...fieldProps}
      />
    </Sheet>
  )
}
