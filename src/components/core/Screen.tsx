import { type ReactNode, use } from 'react'
import { View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PaneContext } from '@/lib/layout/paneContext'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { CollapsibleHeader } from './CollapsibleHeader'
import { FormScrollView } from './FormScrollView'
import { OfflineBanner } from './OfflineBanner'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'
import { ToastAnchor } from './ToastAnchor'

interface ScreenProps extends ScreenHeaderProps {
  /** Stays below the header while the body scrolls: search and filters. */
  toolbar?: ReactNode
  /** Stays at the bottom, above the keyboard: the main action. */
  footer?: ReactNode
  offlineMessage?: string
  /** Set to false when the body scrolls by itself or fills the screen; it then has no padding. */
  isScrollable?: boolean
  /** Limits a form to a readable width on a tablet. */
  isNarrow?: boolean
  children: ReactNode
}

export function Screen({
  toolbar,
  footer,
  offlineMessage,
  isScrollable = true,
  isNarrow = false,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets()
  const pane = use(PaneContext)
  const widthClassName = isNarrow && 'w-full max-w-2xl self-center'

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <CollapsibleHeader>
          <ScreenHeader {...headerProps} />
        </CollapsibleHeader>
        {pane !== 'detail' && <OfflineBanner message={offlineMessage} className="px-4 pb-3" />}
        {toolbar ? <View className="gap-2 px-4 pb-3">{toolbar}</View> : null}
        {isScrollable ? (
          <FormScrollView>
            <View className={mergeClasses('grow gap-4 px-4 pb-4', widthClassName)}>{children}</View>
            {!footer && <View style={{ height: insets.bottom }} />}
          </FormScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <ToastAnchor />
            <View className={mergeClasses('gap-2 px-4 py-3', widthClassName)}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}
