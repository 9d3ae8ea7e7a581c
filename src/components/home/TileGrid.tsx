import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Icon } from '@/components/core/Icon'
import { Text } from '@/components/core/Text'
import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { useLayout } from '@/lib/layout/useLayout'
import { DESTINATIONS, listDestinationNames } from '@/lib/navigation/destinations'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import type { TileName } from './HomeTile'
import { TILE_COMPONENTS } from './tileComponents'

const MAIN_TILE_NAMES: TileName[] = [
  'jobBoard',
  'myJobs',
  'procedures',
  'training',
  'dashboard',
  'team'
]
/** One line high on a phone. */
const COMPACT_TILE_NAMES: TileName[] = ['equipment', 'jobHistory']
const MAX_THREE_COLUMN_TILE_COUNT = 6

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

function TileRows({ names, isCompact }: { names: TileName[]; isCompact?: boolean }): ReactNode {
  const { isWide } = useLayout()
  const destinationNames = listDestinationNames(useCurrentUser())
  const shownNames = names.filter((name) => destinationNames.includes(name))
  if (shownNames.length === 0) return null

  const wideBasisClassName =
    shownNames.length > MAX_THREE_COLUMN_TILE_COUNT ? 'basis-1/4' : 'basis-[33%]'
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {shownNames.map((name) => {
        const Tile = isCompact ? CompactTile : TILE_COMPONENTS[name]
        return (
          <View
            key={name}
            className={mergeClasses('grow p-[5px]', isWide ? wideBasisClassName : 'basis-1/2')}
          >
            <Tile name={name} />
          </View>
        )
      })}
    </View>
  )
}

export function TileGrid(): ReactNode {
  const { isTablet } = useLayout()
  if (isTablet) return <TileRows names={[...MAIN_TILE_NAMES, ...COMPACT_TILE_NAMES]} />
  return (
    <>
      <TileRows names={MAIN_TILE_NAMES} />
      <TileRows names={COMPACT_TILE_NAMES} isCompact />
    </>
  )
}
