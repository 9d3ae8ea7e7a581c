import { useIsFocused } from 'expo-router'
import { createContext, type ReactNode, use, useId, useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { setAnchorFrame, useIsToastShown } from '@/lib/feedback/toastAnchors'

import { overlayStyles } from './overlayStyles'

/** No layout event fires when the keyboard or a transition moves an ancestor. */
const MEASURE_INTERVAL_MS = 100

/** False in a pane that stays mounted while hidden, whose anchors must not position a toast. */
export const PaneVisibilityContext = createContext(true)

function MeasuredAnchor(): ReactNode {
  const id = useId()
  const viewRef = useRef<View>(null)
  const isFocused = useIsFocused()

  useLayoutEffect(() => {
    if (!isFocused) return
    let isActive = true
    function measureFrame(): void {
      viewRef.current?.measureInWindow((x, y, width, height) => {
        if (isActive) setAnchorFrame(id, width > 0 ? { x, y, width, height } : null)
      })
    }
    measureFrame()
    const timer = setInterval(measureFrame, MEASURE_INTERVAL_MS)
    return () => {
      isActive = false
      clearInterval(timer)
      setAnchorFrame(id, null)
    }
  }, [id, isFocused])

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[StyleSheet.absoluteFill, overlayStyles.ignoreTouches]}
    />
  )
}

/** Positions toasts by the parent view: above it on a touch screen, and over it on a HUD. */
export function ToastAnchor(): ReactNode {
  const isPaneVisible = use(PaneVisibilityContext)
  return useIsToastShown() && isPaneVisible ? <MeasuredAnchor /> : null
}
