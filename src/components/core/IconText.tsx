import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { ColorToken } from '@/lib/theme/tokens'

import { Icon, type IconSource } from './Icon'
import { Text } from './Text'

interface IconTextProps {
  icon: IconSource
  text: string
  color?: ColorToken
}

/** One line of a card's details, such as a site or a due date. */
export function IconText({ icon, text, color = 'foreground-muted' }: IconTextProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={16} color={color} />
      <Text variant="caption" color={color} numberOfLines={2} className="shrink">
        {text}
      </Text>
    </View>
  )
}
