import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { SafeAreaView } from 'react-native-safe-area-context'

import { IconButton } from '@/components/core/IconButton'
import { Logo } from '@/components/core/Logo'
import { OfflineBanner } from '@/components/core/OfflineBanner'
import { Text } from '@/components/core/Text'
import { ToastAnchor } from '@/components/core/ToastAnchor'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { BrandPanel } from './BrandPanel'

/** Keeps the control below the focused field above the keyboard too. */
const KEYBOARD_BOTTOM_OFFSET = 112

interface AuthScreenProps {
  title: string
  subtitle: string
  /** Secondary actions at the bottom. */
  footer?: ReactNode
  children: ReactNode
  onBack?(): void
}

/** The frame of every screen that is shown without an active membership. */
export function AuthScreen({
  title,
  subtitle,
  footer,
  children,
  onBack
}: AuthScreenProps): ReactNode {
  const { t } = useTranslation(['auth', 'common'])
  const { isTablet, isLandscape } = useLayout()

  return (
    <SafeAreaView style={{ flex: 1, flexDirection: isLandscape ? 'row' : 'column' }}>
      {isTablet && <BrandPanel />}
      <View className="flex-1">
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_BOTTOM_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="w-full max-w-[448px] grow self-center px-6 pb-6">
            <View className={mergeClasses('min-h-16 pt-2', isTablet && 'grow')}>
              {onBack && (
                <IconButton
                  icon={ArrowLeft01Icon}
                  label={t('common:back')}
                  className="-ml-4"
                  onPress={onBack}
                />
              )}
            </View>
            <Logo size={72} />
            <View className="gap-1.5 pb-7 pt-4">
              <Text role="heading" variant="display">
                {title}
              </Text>
              <Text variant="secondary" color="foreground-muted">
                {subtitle}
              </Text>
            </View>
            <View className="gap-4">
              <OfflineBanner message={t('offline')} />
              {children}
            </View>
            <View className="grow justify-end pt-6">
              <View className="gap-2">
                <ToastAnchor />
                {footer}
              </View>
            </View>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </SafeAreaView>
  )
}
