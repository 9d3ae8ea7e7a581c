import Search01Icon from '@hugeicons/core-free-icons/Search01Icon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { MessageScreen } from '@/components/shell/MessageScreen'

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation()
  return (
    <MessageScreen
      icon={Search01Icon}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('goHome'), onPress: () => router.replace('/') }}
    />
  )
}
