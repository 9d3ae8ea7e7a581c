import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useLayout } from '@/lib/layout/useLayout'
import { useBackButton } from '@/lib/navigation/useBackButton'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { CollapsibleHeader } from './CollapsibleHeader'
import { FormScrollView } from './FormScrollView'
import { IconButton } from './IconButton'
import { BAR_MAX_FONT_SCALE, Text } from './Text'
import { ToastAnchor } from './ToastAnchor'

const ENTER_DISTANCE = 48

export interface SheetFrameProps {
  title: string
  /** Stays below the scrolling body: the sheet's actions. */
  footer?: ReactNode
  /** Set to false for a body that scrolls by itself; the sheet is then tall and has no padding. */
  isScrollable?: boolean
  children?: ReactNode
  onClose(): void
}

/** The scrim and panel of a sheet: at the bottom on a phone, centred on a tablet. */
export function SheetFrame({
  title,
  footer,
  isScrollable = true,
  children,
  onClose
}: SheetFrameProps): ReactNode {
  const { t } = useTranslation()
  const { isTablet } = useLayout()
  const insets = useSafeAreaInsets()
  const bottomInset = isTablet ? 0 : insets.bottom
  const offset = useSharedValue(ENTER_DISTANCE)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useBackButton(onClose)
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset])

  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <Animated.View style={[{ flex: 1, paddingTop: insets.top }, animatedStyle]}>
          <View
            className={mergeClasses(
              'flex-1 items-center pt-6',
              isTablet ? 'justify-center pb-6' : 'justify-end'
            )}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={{ paddingBottom: bottomInset }}
              className={mergeClasses(
                'w-full max-w-xl shrink overflow-hidden border-border bg-background',
                isTablet ? 'rounded-sheet border' : 'rounded-t-sheet border-t',
                !isScrollable && 'h-[640px]'
              )}
            >
              <ToastAnchor />
              <CollapsibleHeader>
                <View className="flex-row items-center gap-2 pb-2 pl-4 pr-2 pt-3">
                  <Text
                    role="heading"
                    variant="title"
                    maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                    className="flex-1"
                  >
                    {title}
                  </Text>
                  <IconButton icon={Cancel01Icon} label={t('close')} onPress={onClose} />
                </View>
              </CollapsibleHeader>
              {isScrollable ? (
                <FormScrollView>
                  <View className={mergeClasses('gap-4 px-4', footer ? 'pb-2' : 'pb-4')}>
                    {children}
                  </View>
                </FormScrollView>
              ) : (
                <View className="flex-1">{children}</View>
              )}
              {footer ? (
                <View
                  className={mergeClasses(
                    'gap-2 px-4 pb-4 pt-3',
                    !isScrollable && 'border-t border-border'
                  )}
                >
                  <ToastAnchor />
                  {footer}
                </View>
              ) : null}
            </View>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  )
}
