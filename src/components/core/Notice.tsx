import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { mergeClasses } from '@/lib/theme/mergeClasses'
import { type Tone, TONE_STYLES } from '@/lib/theme/tokens'

import { Button, type ButtonProps } from './Button'
import { Icon, type IconSource } from './Icon'
import { Text } from './Text'

export const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: InformationCircleIcon,
  info: InformationCircleIcon,
  success: CheckmarkCircle02Icon,
  caution: Alert02Icon,
  danger: Alert02Icon
}

interface NoticeProps {
  title: string
  message?: string
  tone?: Tone
  icon?: IconSource
  action?: ButtonProps
  className?: string
}

export function Notice({
  title,
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
  className
}: NoticeProps): ReactNode {
  const { color, containerClassName } = TONE_STYLES[tone]
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={mergeClasses(
        'flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-control px-3.5 py-2.5',
        containerClassName,
        className
      )}
    >
      <Icon icon={icon} size={20} color={color} />
      <View className="min-w-36 flex-1">
        <Text variant="heading" color={color} className="text-[15px] leading-[21px]">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  )
}
