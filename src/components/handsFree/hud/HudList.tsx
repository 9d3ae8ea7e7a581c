import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import type { HudListItem } from '@/lib/handsFree/hudContent'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { getCommandLabel } from '@domain/voice/phrases'
import type { CommandCall } from '@domain/voice/types'

import { HudControl } from './HudControl'
import { HudGrid } from './HudGrid'
import { HudText } from './HudText'

function ListItem({ item, itemNumber }: { item: HudListItem; itemNumber: number }): ReactNode {
  const { i18n } = useTranslation()
  const { padding, gap } = useHudMetrics()
  const { width, height } = useWindowDimensions()
  const isPortrait = height > width
  const call: CommandCall = { name: 'selectItem', argument: itemNumber }
  return (
    <HudControl
      call={call}
      className={mergeClasses(
        'flex-1 border border-border bg-surface',
        isPortrait ? 'items-start justify-center' : 'flex-row items-center'
      )}
      style={{ gap: padding, paddingHorizontal: padding }}
    >
      <View className={isPortrait ? 'self-stretch' : 'flex-1'}>
        <HudText text={item.title} variant="strong" numberOfLines={1} />
        <View className="flex-row" style={{ gap }}>
          {item.status && <HudText {...item.status} variant="strong" className="shrink-0" />}
          <HudText
            text={item.detail}
            color="foreground-muted"
            numberOfLines={1}
            className="shrink"
          />
        </View>
      </View>
      <View
        className="rounded-full bg-primary"
        style={{ paddingHorizontal: padding, paddingVertical: gap / 2 }}
      >
        <HudText text={getCommandLabel(call, i18n.language)} variant="strong" color="on-primary" />
      </View>
    </HudControl>
  )
}

/** The items of one page, numbered from 1. */
export function HudList({ items }: { items: HudListItem[] }): ReactNode {
  return (
    <HudGrid rowCount={useHudMetrics().listRowCount} columnCount={1}>
      {items.map((item, index) => (
        <ListItem key={item.id} item={item} itemNumber={index + 1} />
      ))}
    </HudGrid>
  )
}
