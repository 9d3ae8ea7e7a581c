import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import FlashMessage, { hideMessage, type MessageOptions } from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Tone } from '@/lib/theme/tokens'

import { Notice } from './Notice'

const MESSAGE_TONES: Record<string, Tone> = {
  success: 'success',
  warning: 'caution',
  danger: 'danger'
}

function ToastMessage({ message }: { message: MessageOptions }): ReactNode {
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
        tone={MESSAGE_TONES[message.type ?? 'info']}
        className="min-h-12 content-center border border-border"
      />
    </Pressable>
  )
}

/** Shows toasts below the header, so that they never cover its controls. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <View className="absolute inset-x-4 items-center" style={{ top: insets.top + 68 }}>
      <View className="w-full max-w-md">
        <FlashMessage
          position="top"
          MessageComponent={ToastMessage}
          transitionConfig={(opacity) => ({ opacity })}
        />
      </View>
    </View>
  )
}
