import { type ReactNode, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'

import { useTypedText } from '@/lib/forms/useTypedText'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useTheme } from '@/lib/theme/useTheme'

import { MAX_FONT_SCALE } from './Text'

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>
  /** Read by screen readers. */
  label: string
  isInvalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
  inputClassName?: string
}

/** A bordered text input without a visible label. */
export function TextBox({
  label,
  isInvalid = false,
  leading,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const { colors, scheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const textProps = useTypedText(props)
  return (
    <View
      className={mergeClasses(
        'flex-row items-center rounded-control bg-surface',
        isFocused ? 'border-2 border-primary' : 'border border-border p-px',
        isInvalid && 'border-danger',
        className
      )}
    >
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors['foreground-muted']}
        // The surrounding border shows the focus.
        style={{ outlineStyle: 'solid', outlineWidth: 0 }}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={mergeClasses(
          'min-h-12 min-w-0 flex-1 px-3 py-3 font-sans text-[16px] text-foreground',
          props.multiline && 'max-h-60 min-h-28',
          inputClassName
        )}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
        {...textProps}
      />
      {trailing}
    </View>
  )
}
