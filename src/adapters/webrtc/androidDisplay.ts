// Android captures the whole display, including whatever covers or adjoins the app's window.

import { AppState, Dimensions } from 'react-native'

import type { CaptureListener } from '@/services/callService'

/** The system bars take less than the remainder of a full-screen window. */
const MIN_WINDOW_AREA_FRACTION = 0.85

function getArea(name: 'window' | 'screen'): number {
  const { width, height } = Dimensions.get(name)
  return width * height
}

export function isWindowFullScreen(): boolean {
  return getArea('window') / getArea('screen') >= MIN_WINDOW_AREA_FRACTION
}

/** Reports split screen and the notification shade, neither of which backgrounds the app. */
export function subscribeToDisplay({ onEnded, onObscuredChange }: CaptureListener): () => void {
  const subscriptions = [
    AppState.addEventListener('blur', () => onObscuredChange(true)),
    AppState.addEventListener('focus', () => onObscuredChange(false)),
    Dimensions.addEventListener('change', () => {
      if (!isWindowFullScreen()) onEnded()
    })
  ]
  return () => {
    for (const subscription of subscriptions) subscription.remove()
  }
}
