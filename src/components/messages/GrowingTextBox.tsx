import type { ReactNode } from 'react'

import { TextBox, type TextBoxProps } from '@/components/core/TextBox'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'

/** Starts one line high, with `label` as its placeholder. */
export function GrowingTextBox(props: TextBoxProps): ReactNode {
  const emptyClassName = useLayout().isTextLarge ? 'h-[72px]' : 'h-12'
  return (
    <TextBox
      multiline
      placeholder={props.label}
      inputClassName={mergeClasses(
        'max-h-32 min-h-12 leading-6',
        props.value === '' && emptyClassName
      )}
      {...props}
    />
  )
}
