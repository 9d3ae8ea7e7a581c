import { useLayoutEffect, useState } from 'react'
import type { TextInputProps } from 'react-native'

type TextProps = Pick<TextInputProps, 'value' | 'onChangeText'>

/**
 * Holds typed text for one commit, because `value` reaches a field in an `Overlay` one commit late.
 * `TextInput` would restore the old text in between, which moves the caret and ends autocorrection.
 */
export function useTypedText({ value, onChangeText }: TextProps): TextProps {
  const [typedText, setTypedText] = useState<string>()

  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- joins the overlay's own update
    if (typedText !== undefined) setTypedText(undefined)
  }, [typedText])

  return {
    value: typedText ?? value,
    onChangeText(text) {
      setTypedText(text)
      onChangeText?.(text)
    }
  }
}
