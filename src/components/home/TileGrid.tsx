import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { arrangeTiles, type TileName } from '@/lib/home/arrangeTiles'
import { useLayout } from '@/lib/layout/useLayout'
import { DESTINATIONS, listDestinationNames } from '@/lib/navigation/destinations'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { TILE_COMPONENTS } from './tileComponents'

function CompactTile({ name }: { name: TileName }): ReactNode {
  const { t } = useTranslation()
  const { icon, path } = DESTINATIONS[name]
  return (
    <Card
      className="min-h-14 grow flex-row items-center justify-center gap-1.5 px-1.5 py-2"
      onPress={() => router.push(path)}
    >
      <Icon icon={icon} size={20} />
      <Text variant="heading" className="shrink text-[14px] leading-[19px]">
        {t(`destinations.${name}`)}
      </Text>
    </Card>
  )
}

export function TileGrid(): ReactNode {
  const layout = useLayout()
  const destinationNames = listDestinationNames(useCurrentUser())
  const { names, compactNames, columnCount } = arrangeTiles(destinationNames, layout)
  // Rounded down, so that a rounding error never wraps the last tile of a row.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const
  // On a wide tablet, the next action is beside the grid, with a weight of 2.
  const weightClassName = columnCount === 1 && !layout.isTextLarge ? 'flex-1' : 'flex-[2]'

  return (
    <View
      className={mergeClasses(
        '-m-[5px] flex-row flex-wrap content-stretch',
        layout.isWide && weightClassName
      )}
    >
      {names.map((name) => {
        const Tile = TILE_COMPONENTS[name]
        return (
          <View key={name} className="grow p-[5px]" style={{ width }}>
            <Tile name={name} />
          </View>
        )
      })}
      {compactNames.map((name) => (
        <View key={name} className="grow p-[5px]" style={{ width }}>
          <CompactTile name={name} />
        </View>
      ))}
    </View>
  )
}
