import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { StepNumber } from '@/components/core/StepNumber'
import { Text } from '@/components/core/Text'

const STAGES = ['write', 'place', 'publish'] as const

/** Shown instead of the form while the draft has no steps. */
export function AuthoringGuide(): ReactNode {
  const { t } = useTranslation('editor', { keyPrefix: 'guide' })
  return (
    <View className="gap-5 p-4">
      <Text role="heading" variant="title">
        {t('title')}
      </Text>
      {STAGES.map((stage, index) => (
        <View key={stage} className="flex-row gap-3">
          <StepNumber order={index + 1} />
          <View className="flex-1 gap-0.5 pt-1">
            <Text variant="heading">{t(`${stage}.title`)}</Text>
            <Text variant="secondary" color="foreground-muted">
              {t(`${stage}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  )
}
