import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card, SELECTED_CARD_CLASSES } from '@/components/core/Card'
import { Text } from '@/components/core/Text'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { Thumbnail } from './Thumbnail'

interface CatalogCardProps {
  title: string
  coverMediaKey: string | null
  /** Marks the item whose detail is shown beside the list. */
  isSelected: boolean
  /** The lines below the title. */
  children: ReactNode
  onPress(): void
}

/** A row of the equipment list or the procedure list. */
export function CatalogCard({
  title,
  coverMediaKey,
  isSelected,
  children,
  onPress
}: CatalogCardProps): ReactNode {
  return (
    <Card
      accessibilityState={{ selected: isSelected }}
      className={mergeClasses('flex-row gap-3 p-3.5', isSelected && SELECTED_CARD_CLASSES)}
      onPress={onPress}
    >
      <Thumbnail mediaKey={coverMediaKey} className="h-[72px] w-[72px]" />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {children}
      </View>
    </Card>
  )
}
