import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/core/EmptyState'

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon={Alert02Icon}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: () => void retry() }}
      />
    </View>
  )
}
