import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { Button, type ButtonProps } from '@/components/core/Button'
import { Icon, type IconSource } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import type { Loadable } from '@/lib/query/loadable'
import { useTheme } from '@/lib/theme/useTheme'

interface ViewerMessageProps {
  icon: IconSource
  message: string
  action?: ButtonProps
}

/** A compact empty state, because a viewer can be as short as a card's photo. */
export function ViewerMessage({ icon, message, action }: ViewerMessageProps): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-6">
      <Icon icon={icon} size={28} color="foreground-muted" />
      <Text variant="secondary" color="foreground-muted" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button variant="secondary" className="px-6" {...action} />}
    </View>
  )
}

interface ViewerLoadStateProps {
  loadable: Loadable<unknown>
  offlineMessage: string
}

/** Stands in for a map or a photo that is not ready. */
export function ViewerLoadState({ loadable, offlineMessage }: ViewerLoadStateProps): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()

  if (loadable.status === 'offline') {
    return <ViewerMessage icon={WifiDisconnected01Icon} message={offlineMessage} />
  }
  if (loadable.status === 'error') {
    return (
      <ViewerMessage
        icon={Alert02Icon}
        message={getErrorMessage(loadable.error)}
        action={{ label: t('retry'), onPress: loadable.retry }}
      />
    )
  }
  return (
    <View className="flex-1 items-center justify-center">
      <ActivityIndicator aria-label={t('loading')} color={colors['foreground-muted']} />
    </View>
  )
}
