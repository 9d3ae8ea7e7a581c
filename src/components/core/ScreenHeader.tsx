import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PaneContext } from '@/lib/layout/paneContext'
import { useLayout } from '@/lib/layout/useLayout'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { IconButton } from './IconButton'
import { BAR_MAX_FONT_SCALE, Text } from './Text'

export interface ScreenHeaderProps {
  title: string
  subtitle?: string
  /** Controls at the end of the header. */
  actions?: ReactNode
  /** A sidebar destination, which has no back button on a tablet. */
  isDestination?: boolean
  /** Uses the phone's title size on a tablet too, for a screen in a narrow pane. */
  hasCompactTitle?: boolean
  onBack?(): void
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  isDestination = false,
  hasCompactTitle = false,
  onBack = navigateBack
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation()
  const { isTablet } = useLayout()
  const pane = use(PaneContext)
  const hasBackButton = pane !== 'detail' && !(isTablet && isDestination)

  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-1 py-2',
        isTablet ? 'min-h-20 pr-4' : 'min-h-16 pr-2',
        hasBackButton ? 'pl-1' : 'pl-4'
      )}
    >
      {hasBackButton && <IconButton icon={ArrowLeft01Icon} label={t('back')} onPress={onBack} />}
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className={isTablet && !hasCompactTitle ? undefined : 'text-[18px] leading-[24px]'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="foreground-muted"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className={mergeClasses('flex-row items-center', isTablet && 'gap-2')}>{actions}</View>
    </View>
  )
}
