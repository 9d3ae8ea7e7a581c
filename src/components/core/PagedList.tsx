import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Loadable } from '@/lib/query/loadable'
import type { PagedItems } from '@/lib/query/usePagedQuery'

import { LoadableView } from './LoadableView'
import { Skeleton } from './Skeleton'

const LIST_PADDING = 16

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'extraData'> {
  list: Loadable<PagedItems<Item>>
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactElement
  emptyState: ReactNode
  renderItem(item: Item): ReactElement
}

function Separator(): ReactNode {
  return <View className="h-3" />
}

/** The body of a `Screen` with `isScrollable={false}`: recycled rows that load page by page. */
export function PagedList<Item extends { id: string }>({
  list,
  header,
  emptyState,
  renderItem,
  extraData
}: PagedListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets()

  if (list.status !== 'ready' || list.data.items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pb-4"
      >
        {header}
        <LoadableView loadable={list}>{() => emptyState}</LoadableView>
      </ScrollView>
    )
  }

  const { items, hasNextPage, loadNextPage } = list.data
  return (
    <FlashList
      data={items}
      extraData={extraData}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header && <View className="pb-3">{header}</View>}
      ListFooterComponent={<View className="pt-3">{hasNextPage && <Skeleton rowCount={1} />}</View>}
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: insets.bottom }}
    />
  )
}
