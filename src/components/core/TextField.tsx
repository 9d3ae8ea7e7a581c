import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LabeledGroup } from './LabeledGroup'
import { Text } from './Text'
import { TextBox, type TextBoxProps } from './TextBox'

export interface TextFieldProps extends Omit<TextBoxProps, 'isInvalid' | 'maxLength'> {
  hint?: string
  error?: string
  /** Shows a counter, and an error past the limit. Unlike `maxLength`, it never cuts pasted text. */
  characterLimit?: number
}

export function TextField({
  hint,
  error,
  characterLimit,
  className,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation()
  const characterCount = props.value?.length ?? 0
  const isTooLong = characterLimit !== undefined && characterCount > characterLimit
  const shownError = isTooLong ? t('validation.tooLong', { limit: characterLimit }) : error
  const counter = characterLimit !== undefined && (
    <Text
      variant="captionStrong"
      color={isTooLong ? 'danger' : 'foreground-muted'}
      className="shrink-0"
    >
      {characterCount} / {characterLimit}
    </Text>
  )

  return (
    <LabeledGroup
      label={props.label}
      accessory={counter}
      hint={hint}
      error={shownError}
      className={className}
    >
      <TextBox isInvalid={shownError !== undefined} {...props} />
    </LabeledGroup>
  )
}
