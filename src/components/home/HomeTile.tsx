import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Card } from '@/components/core/Card'
import { IconTile } from '@/components/core/IconTile'
import { Text } from '@/components/core/Text'
import { useLayout } from '@/lib/layout/useLayout'
import { type DestinationName, DESTINATIONS } from '@/lib/navigation/destinations'

export type TileName = Exclude<DestinationName, 'home' | 'inbox' | 'settings'>

interface HomeTileProps {
  name: TileName
  /** Defaults to a description, which also stands in while a count is unknown. */
  subtitle?: string
  badgeLabel?: string
}

export function HomeTile({ name, subtitle, badgeLabel }: HomeTileProps): ReactNode {
  const { t } = useTranslation(['home', 'common'])
  const { isTablet } = useLayout()
  const { icon, path } = DESTINATIONS[name]

  return (
    <Card
      className={isTablet ? 'grow gap-8 p-5' : 'grow gap-3 p-3.5'}
      onPress={() => router.push(path)}
    >
      <View className="flex-row items-center justify-between gap-1">
        <IconTile icon={icon} />
        {badgeLabel ? <Badge tone="danger" label={badgeLabel} className="shrink" /> : null}
      </View>
      <View>
        {/* The margin keeps "Procedimientos" on one line at a width of 320. */}
        <Text variant="heading" className="-mr-3">
          {t(`common:destinations.${name}`)}
        </Text>
        <Text variant={isTablet ? 'secondary' : 'caption'} color="foreground-muted">
          {subtitle ?? t(`descriptions.${name}`)}
        </Text>
      </View>
    </Card>
  )
}
