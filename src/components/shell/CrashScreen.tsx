import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { MessageScreen } from './MessageScreen'

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation()
  return (
    <MessageScreen
      icon={Alert02Icon}
      tone="danger"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('crash.action'), onPress: () => void retry() }}
    />
  )
}
