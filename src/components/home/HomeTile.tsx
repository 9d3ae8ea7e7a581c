import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Card } from '@/components/core/Card'
import { IconTile } from '@/components/core/IconTile'
import { Text } from '@/components/core/Text'
import type { TileName } from '@/lib/home/arrangeTiles'
import { useLayout } from '@/lib/layout/useLayout'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { mergeClasses } from '@/lib/theme/mergeClasses'

const REGULAR_TITLE_MIN_WIDTH = 360

interface HomeTileProps {
  name: TileName
  /** Defaults to a description, which also stands in while a count is unknown. */
  subtitle?: string
  badgeLabel?: string
}

export function HomeTile({ name, subtitle, badgeLabel }: HomeTileProps): ReactNode {
  const { t } = useTranslation(['home', 'common'])
  const { isTablet, isTextLarge } = useLayout()
  const isNarrow = useWindowDimensions().width < REGULAR_TITLE_MIN_WIDTH
  const { icon, path } = DESTINATIONS[name]
  const badge = badgeLabel ? <Badge tone="danger" label={badgeLabel} /> : null
  const text = (
    <>
      {/* The margin keeps "Procedimientos" on one line at a font scale slightly above 1. */}
      <Text variant="heading" className={mergeClasses('-mr-3', isNarrow && 'text-[15px]')}>
        {t(`common:destinations.${name}`)}
      </Text>
      <Text variant={isTablet ? 'secondary' : 'caption'} color="foreground-muted">
        {subtitle ?? t(`descriptions.${name}`)}
      </Text>
    </>
  )

  if (isTextLarge) {
    return (
      <Card className="grow flex-row items-center gap-3 p-3.5" onPress={() => router.push(path)}>
        <IconTile icon={icon} />
        <View className="flex-1">
          {text}
          {badge && <View className="flex-row pt-1">{badge}</View>}
        </View>
      </Card>
    )
  }

  return (
    <Card
      className={isTablet ? 'grow justify-between gap-3 p-5' : 'grow gap-3 p-3.5'}
      onPress={() => router.push(path)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <IconTile icon={icon} className={isTablet ? 'h-12 w-12' : undefined} />
        {badge}
      </View>
      <View>{text}</View>
    </Card>
  )
}
