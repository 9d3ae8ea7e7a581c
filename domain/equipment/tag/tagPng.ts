import { fromByteArray } from 'base64-js'
import { buf as calculateCrc32 } from 'crc-32'
import { strToU8, zlibSync } from 'fflate'

import { renderTagImage, type TagImage } from './tagImage'

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]
/** IHDR fields: 2-bit depth, greyscale, deflate, standard filters, no interlacing. */
const PIXEL_FORMAT = [2, 0, 0, 0, 0]
const PIXELS_PER_BYTE = 4

/** Returns the tag as an opaque greyscale PNG file. */
export function renderTagPng(equipmentId: string): Uint8Array {
  const image = renderTagImage(equipmentId)
  const size = encodeUint32(image.sizePx)
  return concatenateBytes([
    PNG_SIGNATURE,
    encodeChunk('IHDR', [...size, ...size, ...PIXEL_FORMAT]),
    encodeChunk('IDAT', zlibSync(packScanlines(image), { level: 1 })),
    encodeChunk('IEND', [])
  ])
}

export function renderTagDataUri(equipmentId: string): string {
  return `data:image/png;base64,${fromByteArray(renderTagPng(equipmentId))}`
}

/** Two bits hold the tag's four grey levels exactly, which leaves a quarter of the bytes to deflate. */
function packScanlines({ sizePx, pixels }: TagImage): Uint8Array {
  const source = new DataView(pixels.buffer)
  const scanlines = new Uint8Array((sizePx / PIXELS_PER_BYTE + 1) * sizePx)
  let offset = 0
  for (let index = 0; index < pixels.length; index += PIXELS_PER_BYTE) {
    // Each scanline starts with its filter type, which stays 0 (none).
    if (index % sizePx === 0) offset++
    // A grey level repeats one bit pair four times, so the mask selects each pixel's pair in place.
    const pairs = source.getUint32(index) & 0xc0300c03
    scanlines[offset++] = (pairs >>> 24) | (pairs >>> 16) | (pairs >>> 8) | pairs
  }
  return scanlines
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
