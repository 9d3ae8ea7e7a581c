import { StyleSheet } from 'react-native'

/** For views that lie over the camera or the viewer and must let touches reach it. */
export const overlayStyles = StyleSheet.create({
  ignoreTouches: { pointerEvents: 'none' },
  touchChildrenOnly: { pointerEvents: 'box-none' }
})
