import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/core/Text'

interface SyncRowProps {
  title: string
  subtitle?: string
  leading: ReactNode
  trailing?: ReactNode
  children?: ReactNode
}

/** A list row that has room for progress or a reason below its subtitle. */
export function SyncRow({ title, subtitle, leading, trailing, children }: SyncRowProps): ReactNode {
  const { t } = useTranslation('sync')
  return (
    <View className="flex-row flex-wrap items-start justify-end gap-3 px-4 py-3">
      {leading}
      <View className="min-w-36 flex-1 gap-1.5">
        <View>
          <Text variant="label" numberOfLines={2}>
            {title || t('untitled')}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="foreground-muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {trailing}
    </View>
  )
}
