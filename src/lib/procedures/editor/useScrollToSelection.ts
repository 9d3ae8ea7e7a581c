import { type Ref, useCallback, useEffect, useRef } from 'react'
import type { FlatList, FlatListProps, ViewToken } from 'react-native'

import type { EditorStore } from './editorStore'

/** Lets a new row be measured before the list scrolls to it. */
const SCROLL_DELAY_MS = 100
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 }

type ScrollProps = { ref: Ref<FlatList<string>> } & Pick<
  FlatListProps<string>,
  'viewabilityConfig' | 'onViewableItemsChanged' | 'onScrollToIndexFailed'
>

/** Props for the step list that bring the selected row into view when it is outside. */
export function useScrollToSelection(store: EditorStore): ScrollProps {
  const listRef = useRef<FlatList<string>>(null)
  const viewableItemsRef = useRef<ViewToken[]>([])
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined)

  const scheduleScroll = useCallback(() => {
    clearTimeout(timerRef.current)
    timerRef.current = setTimeout(() => {
      const index = store.getState().selectedIndex
      if (viewableItemsRef.current.some((item) => item.index === index)) return
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5 })
    }, SCROLL_DELAY_MS)
  }, [store])

  useEffect(() => {
    scheduleScroll()
    const unsubscribe = store.subscribe((state, previousState) => {
      const isPublishBlocked = state.stepProblems.length > previousState.stepProblems.length
      if (isPublishBlocked || state.selectedIndex !== previousState.selectedIndex) scheduleScroll()
    })
    return () => {
      unsubscribe()
      clearTimeout(timerRef.current)
    }
  }, [store, scheduleScroll])

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
      viewableItemsRef.current = viewableItems
    }, []),
    // Rows differ in height, so one that is not rendered yet is approached by an estimate.
    onScrollToIndexFailed({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      scheduleScroll()
    }
  }
}
