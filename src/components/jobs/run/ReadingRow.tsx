import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { IconButton } from '@/components/core/IconButton'
import { Text } from '@/components/core/Text'
import { formatReading, formatReadingLimits } from '@/lib/jobs/run/formatReading'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { TONE_STYLES } from '@/lib/theme/tokens'
import { isReadingOutOfLimits } from '@domain/jobs/selectors'
import type { StepState } from '@domain/jobs/types'

interface ReadingRowProps {
  step: StepState
  /** Adds a Change button. */
  onChange?(): void
}

/** The recorded reading of `step`, compared with its limits. Renders nothing without one. */
export function ReadingRow({
  step: { reading, readingValue },
  onChange
}: ReadingRowProps): ReactNode {
  const { t } = useTranslation('jobRun')
  if (reading === null || readingValue === null) return null

  const limits = formatReadingLimits(reading)
  const isOutOfLimits = isReadingOutOfLimits(reading, readingValue)
  const { color, containerClassName } = TONE_STYLES[isOutOfLimits ? 'caution' : 'success']
  return (
    <View
      className={mergeClasses(
        'min-h-14 flex-row items-center gap-2.5 rounded-control py-1 pl-3 pr-1',
        containerClassName
      )}
    >
      <Icon icon={isOutOfLimits ? Alert02Icon : CheckmarkCircle02Icon} size={20} color={color} />
      <View className="flex-1">
        <Text variant="heading" color={color}>
          {formatReading(readingValue, reading.unit)}
        </Text>
        {limits ? (
          <Text variant="caption" color={color}>
            {t(isOutOfLimits ? 'reading.outOfLimits' : 'reading.withinLimits', { limits })}
          </Text>
        ) : null}
      </View>
      {onChange && (
        <IconButton icon={PencilEdit02Icon} label={t('reading.change')} onPress={onChange} />
      )}
    </View>
  )
}
