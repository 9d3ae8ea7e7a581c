import { fromByteArray } from 'base64-js'
import { buf as calculateCrc32 } from 'crc-32'
import { strToU8, zlibSync } from 'fflate'

import { renderTagImage } from './tagImage'

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]
/** IHDR fields: 8-bit depth, greyscale, deflate, standard filters, no interlacing. */
const PIXEL_FORMAT = [8, 0, 0, 0, 0]

/** Returns the tag as an opaque greyscale PNG file. */
export function renderTagPng(equipmentId: string): Uint8Array {
  const { sizePx, pixels } = renderTagImage(equipmentId)

  // Each scanline starts with its filter type, which stays 0 (none).
  const scanlines = new Uint8Array((sizePx + 1) * sizePx)
  for (let y = 0; y < sizePx; y++) {
    scanlines.set(pixels.subarray(y * sizePx, (y + 1) * sizePx), y * (sizePx + 1) + 1)
  }

  return concatenateBytes([
    PNG_SIGNATURE,
    encodeChunk('IHDR', [...encodeUint32(sizePx), ...encodeUint32(sizePx), ...PIXEL_FORMAT]),
    encodeChunk('IDAT', zlibSync(scanlines, { level: 1 })),
    encodeChunk('IEND', [])
  ])
}

export function renderTagDataUri(equipmentId: string): string {
  return `data:image/png;base64,${fromByteArray(renderTagPng(equipmentId))}`
}

function encodeChunk(type: string, data: ArrayLike<number>): Uint8Array {
  const body = concatenateBytes([strToU8(type), data])
  return concatenateBytes([encodeUint32(data.length), body, encodeUint32(calculateCrc32(body))])
}

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff)
}

function concatenateBytes(parts: ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0))
  let offset = 0
  for (const part of parts) {
    bytes.set(part, offset)
    offset += part.length
  }
  return bytes
}
