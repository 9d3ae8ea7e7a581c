import { useLayoutEffect } from 'react'
import type { LayoutRectangle } from 'react-native'
import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

interface ToastAnchorState {
  isToastShown: boolean
  /** In window coordinates. */
  framesById: Record<string, LayoutRectangle>
}

const useAnchorStore = create<ToastAnchorState>()(() => ({ isToastShown: false, framesById: {} }))

/** A null `frame` removes the anchor. */
export function setAnchorFrame(id: string, frame: LayoutRectangle | null): void {
  useAnchorStore.setState(({ framesById }) => {
    if (frame) return { framesById: { ...framesById, [id]: frame } }
    const { [id]: removedFrame, ...otherFrames } = framesById
    return { framesById: otherFrames }
  })
}

export function useIsToastShown(): boolean {
  return useAnchorStore(({ isToastShown }) => isToastShown)
}

function selectTopmostFrame(
  { framesById }: ToastAnchorState,
  minY: number
): LayoutRectangle | undefined {
  return Object.values(framesById)
    .filter(({ y }) => y >= minY)
    .sort((first, second) => first.y - second.y || second.x - first.x)[0]
}

/**
 * The frame of the topmost `ToastAnchor` at or below `minY`; of two panes, the detail's. Anchors
 * measure only while this hook is mounted.
 */
export function useAnchorFrame(minY = 0): LayoutRectangle | undefined {
  useLayoutEffect(() => {
    useAnchorStore.setState({ isToastShown: true })
    return () => useAnchorStore.setState({ isToastShown: false })
  }, [])
  return useAnchorStore(useShallow((state) => selectTopmostFrame(state, minY)))
}
