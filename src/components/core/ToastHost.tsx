import type { ReactNode } from 'react'
import { Pressable, View, type ViewProps } from 'react-native'
import FlashMessage, { hideMessage, type MessageOptions } from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { Tone } from '@/lib/theme/tokens'

import { Notice } from './Notice'

export const MESSAGE_TONES: Record<string, Tone> = {
  success: 'success',
  warning: 'caution',
  danger: 'danger'
}

/** The border separates a toast from the cards and notices that it overlaps. */
const BORDER_CLASS_NAMES: Record<Tone, string> = {
  neutral: 'border-foreground-muted',
  info: 'border-info',
  success: 'border-success',
  caution: 'border-caution',
  danger: 'border-danger'
}

function ToastMessage({ message }: { message: MessageOptions }): ReactNode {
  const tone = MESSAGE_TONES[message.type ?? 'info'] ?? 'info'
  return (
    <Pressable
      onPress={() => {
        hideMessage()
        message.onPress?.()
      }}
    >
      <Notice
        title={message.message}
        message={message.description}
        tone={tone}
        className={mergeClasses('min-h-12 content-center border', BORDER_CLASS_NAMES[tone])}
      />
    </Pressable>
  )
}

export interface ToastAppearance {
  /** Positions the toast in the window. */
  style: ViewProps['style']
  MessageComponent: typeof ToastMessage
}

/** By default, shows toasts below the header, so that they never cover its controls. */
export function ToastHost({ appearance }: { appearance?: ToastAppearance }): ReactNode {
  const insets = useSafeAreaInsets()
  const style = appearance?.style ?? { top: insets.top + 68, left: 16, right: 16 }
  return (
    <View className="absolute items-center" style={style}>
      <View className={appearance ? 'w-full' : 'w-full max-w-md'}>
        <FlashMessage
          position="top"
          MessageComponent={appearance?.MessageComponent ?? ToastMessage}
          // The end of the hide animation would also remove a toast that was shown during it.
          animated={false}
        />
      </View>
    </View>
  )
}
