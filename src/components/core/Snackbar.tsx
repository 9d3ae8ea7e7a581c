import type { ReactNode } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { hideMessage } from 'react-native-flash-message'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { getToastTone, type Toast } from '@/lib/feedback/toast'
import { useAnchorFrame } from '@/lib/feedback/toastAnchors'
import { TONE_STYLES } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/useTheme'
import { ThemeScope } from '@/providers/ThemeScope'

import { Button } from './Button'
import { Icon } from './Icon'
import { TONE_ICONS } from './Notice'
import { overlayStyles } from './overlayStyles'
import { BAR_MAX_FONT_SCALE, Text } from './Text'

/** A tall sheet leaves less, so its toast goes above the sheet's footer instead. */
const MIN_HEIGHT_ABOVE_ANCHOR = 80

function SnackbarContent({ toast }: { toast: Toast }): ReactNode {
  const { message, description, action } = toast
  const tone = getToastTone(toast)
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-control border border-border bg-surface-muted">
      <Pressable
        role={tone === 'danger' ? 'alert' : 'status'}
        onPress={() => hideMessage()}
        className="min-h-12 min-w-52 flex-1 flex-row items-center gap-3 px-3.5 py-2.5"
      >
        <Icon icon={TONE_ICONS[tone]} size={20} color={TONE_STYLES[tone].color} />
        <View className="flex-1">
          <Text
            variant="label"
            numberOfLines={4}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="text-[15px] leading-[21px]"
          >
            {message}
          </Text>
          {description ? (
            <Text
              variant="caption"
              color="foreground-muted"
              numberOfLines={4}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {description}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            hideMessage()
            action.onPress()
          }}
        />
      )}
    </View>
  )
}

/** A toast in inverse colours, above the keyboard and the fixed controls. A tap dismisses it. */
export function Snackbar({ toast }: { toast: Toast }): ReactNode {
  const { scheme } = useTheme()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  const anchor = useAnchorFrame(insets.top + MIN_HEIGHT_ABOVE_ANCHOR) ?? { x: 0, y: height, width }
  const bottomY = Math.min(anchor.y, height - Math.max(keyboardHeight, insets.bottom))

  return (
    <View
      className="absolute top-0 items-center justify-end px-3 pb-2"
      // `minHeight` keeps a long toast below the status bar.
      style={[
        overlayStyles.touchChildrenOnly,
        { left: anchor.x, width: anchor.width, minHeight: bottomY, paddingTop: insets.top + 8 }
      ]}
    >
      <ThemeScope scheme={scheme === 'dark' ? 'light' : 'dark'} className="w-full max-w-md">
        <SnackbarContent toast={toast} />
      </ThemeScope>
    </View>
  )
}
