import { encode } from 'uqr'

import { createSeededRandom, type RandomSource } from '@domain/common/random'

import { createTagPayload } from './tagPayload'

export const TAG_SIZE_MM = 180

/** Any change to the pixels of `renderTagImage` is a new version and invalidates printed tags. */
export const TAG_FORMAT_VERSION = 1

/** A square image with one grey byte per pixel, in rows from the top. */
export interface TagImage {
  sizePx: number
  pixels: Uint8Array
}

interface Vertex {
  x: number
  y: number
}

const SIZE_PX = 720
const QR_MAX_SIZE_PX = 376
const QR_QUIET_ZONE_MODULES = 4
const BLACK = 0
const WHITE = 255
const GREY_LEVEL_COUNT = 4

/** Large triangles give image features at a distance, and small ones give them close up. */
const TRIANGLE_LAYERS = [
  { count: 70, radiusPx: 170 },
  { count: 260, radiusPx: 80 },
  { count: 620, radiusPx: 40 },
  { count: 800, radiusPx: 18 }
]

/**
 * Renders the square that is both printed and tracked. ARCore cannot track a bare QR code, so an
 * irregular pattern surrounds it. The code uses no trigonometry, whose results vary by JS engine.
 */
export function renderTagImage(equipmentId: string): TagImage {
  const pixels = new Uint8Array(SIZE_PX * SIZE_PX).fill(WHITE)
  drawPattern(pixels, createSeededRandom(`tag/${TAG_FORMAT_VERSION}/${equipmentId}`))
  drawQrCode(pixels, createTagPayload(equipmentId))
  return { sizePx: SIZE_PX, pixels }
}

function drawPattern(pixels: Uint8Array, random: RandomSource): void {
  const getInteger = (limit: number): number => Math.floor(random() * limit)

  for (const { count, radiusPx } of TRIANGLE_LAYERS) {
    for (let index = 0; index < count; index++) {
      const left = getInteger(SIZE_PX) - radiusPx
      const top = getInteger(SIZE_PX) - radiusPx
      const createVertex = (): Vertex => ({
        x: left + getInteger(2 * radiusPx),
        y: top + getInteger(2 * radiusPx)
      })
      const grey = (getInteger(GREY_LEVEL_COUNT) * WHITE) / (GREY_LEVEL_COUNT - 1)
      fillTriangle(pixels, [createVertex(), createVertex(), createVertex()], grey)
    }
  }
}

function fillTriangle(pixels: Uint8Array, vertices: [Vertex, Vertex, Vertex], grey: number): void {
  const [top, middle, bottom] = vertices.sort((a, b) => a.y - b.y || a.x - b.x)
  const endY = Math.min(bottom.y, SIZE_PX)

  for (let y = Math.max(top.y, 0); y < endY; y++) {
    const longEdgeX = interpolateX(top, bottom, y)
    const shortEdgeX = y < middle.y ? interpolateX(top, middle, y) : interpolateX(middle, bottom, y)
    const startX = Math.max(Math.min(longEdgeX, shortEdgeX), 0)
    const endX = Math.min(Math.max(longEdgeX, shortEdgeX), SIZE_PX)
    if (startX < endX) pixels.fill(grey, y * SIZE_PX + startX, y * SIZE_PX + endX)
  }
}

function interpolateX(from: Vertex, to: Vertex, y: number): number {
  return from.x + Math.floor(((to.x - from.x) * (y - from.y)) / (to.y - from.y))
}

function drawQrCode(pixels: Uint8Array, payload: string): void {
  const { size, data } = encode(payload, { ecc: 'M', border: QR_QUIET_ZONE_MODULES })
  const modulePx = Math.floor(QR_MAX_SIZE_PX / size)
  const offsetPx = Math.floor((SIZE_PX - size * modulePx) / 2)

  data.forEach((modules, rowIndex) => {
    const scanline = new Uint8Array(size * modulePx)
    modules.forEach((isDark, columnIndex) => {
      scanline.fill(isDark ? BLACK : WHITE, columnIndex * modulePx, (columnIndex + 1) * modulePx)
    })
    const top = offsetPx + rowIndex * modulePx
    for (let y = top; y < top + modulePx; y++) pixels.set(scanline, y * SIZE_PX + offsetPx)
  })
}
