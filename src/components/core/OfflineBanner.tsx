import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ThemeScope } from '@/providers/ThemeScope'
import { useIsOnline } from '@/state/connectionStore'

import { Icon } from './Icon'
import { BAR_MAX_FONT_SCALE, Text } from './Text'

interface OfflineBannerProps {
  /** What being offline means on this screen. */
  message?: string
  className?: string
}

/** Renders nothing while online. */
export function OfflineBanner({ message, className }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (isOnline) return null

  return (
    <ThemeScope scheme="dark" className={className}>
      <View
        role="status"
        aria-live="polite"
        className="min-h-10 flex-row items-center gap-2.5 rounded-control border border-border bg-surface px-3.5 py-2"
      >
        <Icon icon={WifiDisconnected01Icon} size={18} />
        <Text
          variant="heading"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="text-[15px] leading-[21px]"
        >
          {t('offline.title')}
        </Text>
        <Text
          variant="caption"
          color="foreground-muted"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="flex-1"
        >
          {message ?? t('offline.banner')}
        </Text>
      </View>
    </ThemeScope>
  )
}
