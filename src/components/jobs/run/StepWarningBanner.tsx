import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import AlertDiamondIcon from '@hugeicons/core-free-icons/AlertDiamondIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { WarningLevel } from '@domain/procedures/types'

const VARIANTS = {
  caution: { className: 'bg-caution-container', color: 'caution', icon: Alert02Icon },
  danger: { className: 'bg-danger', color: 'on-primary', icon: AlertDiamondIcon }
} as const

export function StepWarningBanner({ warning }: { warning: WarningLevel }): ReactNode {
  const { t } = useTranslation('jobs')
  if (warning === 'none') return null

  const { className, color, icon } = VARIANTS[warning]
  return (
    <View className={mergeClasses('flex-row items-center gap-2 px-3.5 py-2', className)}>
      <Icon icon={icon} size={20} color={color} />
      <Text variant="heading" color={color}>
        {t(`warning.${warning}`)}
      </Text>
    </View>
  )
}
