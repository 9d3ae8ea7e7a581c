import type { ComponentType } from 'react'

export interface TagScannerProps {
  /** Fires repeatedly while a QR code is in view. */
  onScan(text: string): void
}

/** A camera view that fills its parent and reads QR codes. */
export type TagScanner = ComponentType<TagScannerProps>
