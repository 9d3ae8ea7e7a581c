import { CameraView } from 'expo-camera'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { TagScannerProps } from '@/services/tagScanner'

export function ExpoTagScanner({ onScan }: TagScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is a display text that can omit parts of the code. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  )
}
