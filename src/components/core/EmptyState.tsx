import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button, type ButtonProps } from './Button'
import { Illustration, type IllustrationProps } from './Illustration'
import { Text } from './Text'

interface EmptyStateProps extends IllustrationProps {
  title: string
  message: string
  action?: ButtonProps
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 px-6 py-8">
      <Illustration icon={icon} tone={tone} />
      <View className="max-w-80 gap-1.5">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" color="foreground-muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button className="px-6" {...action} />}
    </View>
  )
}
