import ArrowDown02Icon from '@hugeicons/core-free-icons/ArrowDown02Icon'
import ArrowLeft02Icon from '@hugeicons/core-free-icons/ArrowLeft02Icon'
import ArrowRight02Icon from '@hugeicons/core-free-icons/ArrowRight02Icon'
import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { Text } from '@/components/core/Text'
import type { NudgeDirection } from '@domain/spatial/nudge'

const ARROWS = [
  { direction: 'left', icon: ArrowLeft02Icon },
  { direction: 'up', icon: ArrowUp02Icon },
  { direction: 'down', icon: ArrowDown02Icon },
  { direction: 'right', icon: ArrowRight02Icon }
] as const
const DEPTH_DIRECTIONS = ['nearer', 'further'] as const

interface NudgePadProps {
  order: number
  onNudge(direction: NudgeDirection): void
  onClose(): void
}

export function NudgePad({ order, onNudge, onClose }: NudgePadProps): ReactNode {
  const { t } = useTranslation(['editor', 'common'])
  return (
    <View className="rounded-card border border-border bg-panel px-2.5 pb-2.5">
      <View className="-mr-2.5 flex-row items-center pl-1">
        <Text variant="label" className="flex-1">
          {t('nudge.title', { order })}
        </Text>
        <Button variant="plain" label={t('common:done')} onPress={onClose} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <View className="grow flex-row gap-1.5">
          {ARROWS.map(({ direction, icon }) => (
            <IconButton
              key={direction}
              variant="outline"
              icon={icon}
              label={t(`nudge.${direction}`)}
              className="grow"
              onPress={() => onNudge(direction)}
            />
          ))}
        </View>
        <View className="grow flex-row gap-1.5">
          {DEPTH_DIRECTIONS.map((direction) => (
            <Button
              key={direction}
              variant="secondary"
              label={t(`nudge.${direction}`)}
              className="grow"
              onPress={() => onNudge(direction)}
            />
          ))}
        </View>
      </View>
    </View>
  )
}
