import jsQR from 'jsqr'
import { PNG } from 'pngjs'

import { parseTagPayload } from '@domain/equipment/tag/tagPayload'

/** Returns the equipment id that a scanner reads from a PNG file. */
export function decodeTag(pngBytes: Uint8Array) {
  const { data, width, height } = PNG.sync.read(Buffer.from(pngBytes))
  return parseTagPayload(jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '')
}
