import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/core/Text'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { ThemeScope } from '@/providers/ThemeScope'

import { PumpIllustration } from './PumpIllustration'

/** Stands beside the form on a landscape tablet, and above it on a portrait one. */
export function BrandPanel(): ReactNode {
  const { t } = useTranslation('auth')
  const { isLandscape } = useLayout()
  return (
    <ThemeScope scheme="dark" className={isLandscape ? 'w-1/2 p-4' : 'h-[30%] p-4'}>
      <View
        className={mergeClasses(
          'flex-1 gap-8 overflow-hidden rounded-sheet bg-brand',
          isLandscape ? 'p-12' : 'flex-row-reverse p-8'
        )}
      >
        <View className="flex-1">
          <PumpIllustration />
        </View>
        <View className={mergeClasses('justify-center gap-2', !isLandscape && 'flex-1')}>
          <Text variant="display" maxFontSizeMultiplier={1.2}>
            {t('brand.title')}
          </Text>
          <Text color="primary" maxFontSizeMultiplier={1.2}>
            {t('brand.message')}
          </Text>
        </View>
      </View>
    </ThemeScope>
  )
}
