import { CanvasTexture, SRGBColorSpace, type Texture } from 'three'

import { ROOM_HALF_SIZE_M, ROOM_HEIGHT_M } from '@dev/pumpRoom/model/layout'
import { createSeededRandom } from '@domain/common/random'
import { renderTagImage } from '@domain/equipment/tag/tagImage'

import { createCanvasContext, traceCircle } from './canvas'

const ROOM_SIZE_M = 2 * ROOM_HALF_SIZE_M

function createTexture({ canvas }: CanvasRenderingContext2D): Texture {
  const texture = new CanvasTexture(canvas)
  texture.colorSpace = SRGBColorSpace
  return texture
}

/** The floor's shadows are painted in, so that its shader is a single texture read. */
export function createFloorTexture(): Texture {
  const sizePx = 1024
  const context = createCanvasContext(sizePx, sizePx)
  const random = createSeededRandom('floor')
  context.fillStyle = '#737a7d'
  context.fillRect(0, 0, sizePx, sizePx)
  for (const speckleColor of ['#ffffff0c', '#0000000e']) {
    context.fillStyle = speckleColor
    for (let index = 0; index < 6000; index++) {
      context.fillRect(random() * sizePx, random() * sizePx, 1 + random() * 2, 1 + random() * 2)
    }
  }

  context.translate(sizePx / 2, sizePx / 2)
  context.scale(sizePx / ROOM_SIZE_M, sizePx / ROOM_SIZE_M)
  context.fillStyle = '#00000030'
  for (const jointOffset of [-1.7, 1.7]) {
    context.fillRect(jointOffset, -ROOM_HALF_SIZE_M, 0.012, ROOM_SIZE_M)
    context.fillRect(-ROOM_HALF_SIZE_M, jointOffset, ROOM_SIZE_M, 0.012)
  }
  context.strokeStyle = '#e5b93a'
  context.lineWidth = 0.07
  context.strokeRect(-1.25, -0.8, 2.7, 1.6)
  drawFloorDrain(context)
  drawFloorShadows(context)
  return createTexture(context)
}

function drawFloorDrain(context: CanvasRenderingContext2D): void {
  context.fillStyle = '#949b9f'
  context.fillRect(0.3, 1, 0.34, 0.3)
  context.fillStyle = '#22262a'
  for (let index = 0; index < 7; index++) context.fillRect(0.325 + index * 0.044, 1.03, 0.024, 0.24)
}

/** Draws the shadows at a low resolution, where a blur is cheap. */
function drawFloorShadows(floorContext: CanvasRenderingContext2D): void {
  const sizePx = 170
  const context = createCanvasContext(sizePx, sizePx)
  context.translate(sizePx / 2, sizePx / 2)
  context.scale(sizePx / ROOM_SIZE_M, sizePx / ROOM_SIZE_M)
  context.filter = 'blur(1.5px)'
  context.fillStyle = '#0a0e14a0'
  context.fill(new Path2D('M-.91-.45h1.84v.9h-1.84z M.92-.14h.28v.28h-.28z M-3.05-3.05h.7v.7h-.7z'))
  context.filter = 'blur(3px)'
  context.fillStyle = '#0a0e1450'
  context.fill(new Path2D('M-.8-.3L-.5-.75L.1-.8L.2-1.1L.7-1.1L.7-.8L1.3-.9L1.4-.2L.9.4z'))
  context.strokeStyle = '#0a0e1470'
  context.lineWidth = 0.4
  context.strokeRect(-ROOM_HALF_SIZE_M, -ROOM_HALF_SIZE_M, ROOM_SIZE_M, ROOM_SIZE_M)
  floorContext.drawImage(
    context.canvas,
    -ROOM_HALF_SIZE_M,
    -ROOM_HALF_SIZE_M,
    ROOM_SIZE_M,
    ROOM_SIZE_M
  )
}

/** Painted blockwork with a darker lower band. */
export function createWallTexture(): Texture {
  const context = createCanvasContext(1024, 512)
  context.scale(1024 / ROOM_SIZE_M, 512 / ROOM_HEIGHT_M)
  context.fillStyle = '#a9b0b1'
  context.fillRect(0, 0, ROOM_SIZE_M, ROOM_HEIGHT_M)
  context.fillStyle = '#73858c'
  context.fillRect(0, ROOM_HEIGHT_M - 1.2, ROOM_SIZE_M, 1.2)
  context.fillStyle = '#00000014'
  for (let rowIndex = 0; rowIndex < ROOM_HEIGHT_M / 0.2; rowIndex++) {
    context.fillRect(0, rowIndex * 0.2, ROOM_SIZE_M, 0.01)
    for (let x = (rowIndex % 2) * 0.2; x < ROOM_SIZE_M; x += 0.4) {
      context.fillRect(x, rowIndex * 0.2, 0.01, 0.2)
    }
  }
  context.fillStyle = '#454d52'
  context.fillRect(0, ROOM_HEIGHT_M - 0.1, ROOM_SIZE_M, 0.1)

  const pipeShadow = context.createLinearGradient(0, 1.1, 0, 2.05)
  const cornerShadow = context.createLinearGradient(0, 0, ROOM_SIZE_M, 0)
  pipeShadow.addColorStop(0.5, '#0a0e1438')
  for (const offset of [0, 1]) pipeShadow.addColorStop(offset, '#0a0e1400')
  for (const offset of [0, 1]) cornerShadow.addColorStop(offset, '#0a0e1448')
  for (const offset of [0.14, 0.92]) cornerShadow.addColorStop(offset, '#0a0e1400')
  for (const shadow of [pipeShadow, cornerShadow]) {
    context.fillStyle = shadow
    context.fillRect(0, 0, ROOM_SIZE_M, ROOM_HEIGHT_M)
  }
  return createTexture(context)
}

export function createDialTexture(): Texture {
  const context = createCanvasContext(256, 256)
  context.translate(128, 128)
  context.fillStyle = '#f4f2ea'
  context.fill(traceCircle(0, 0, 128))
  context.fillStyle = '#17191c'
  context.font = 'bold 26px sans-serif'
  context.textAlign = 'center'
  context.textBaseline = 'middle'
  context.fillText('bar', 0, 78)
  for (let tickIndex = 0; tickIndex <= 20; tickIndex++) {
    const angle = (0.75 + (1.5 * tickIndex) / 20) * Math.PI
    const isLabelled = tickIndex % 4 === 0
    if (isLabelled) context.fillText(`${tickIndex / 2}`, 76 * Math.cos(angle), 76 * Math.sin(angle))
    context.rotate(angle)
    context.fillRect(118, -2, isLabelled ? -22 : -12, 4)
    context.rotate(-angle)
  }
  context.fillStyle = '#c81e28'
  context.fill(new Path2D('M-62-84L20 16L9 24z'))
  context.fill(traceCircle(0, 0, 12))
  return createTexture(context)
}

export function createWarningSignTexture(): Texture {
  const context = createCanvasContext(128, 128)
  const triangle = new Path2D('M64 14L120 112H8z')
  context.fillStyle = '#ffd21f'
  context.fill(triangle)
  context.lineWidth = 9
  context.lineJoin = 'round'
  context.stroke(triangle)
  context.lineCap = 'round'
  context.stroke(new Path2D('M64 50V80M64 96v1'))
  return createTexture(context)
}

export function createTagTexture(equipmentId: string): Texture {
  const { sizePx, pixels } = renderTagImage(equipmentId)
  const context = createCanvasContext(sizePx, sizePx)
  const image = context.createImageData(sizePx, sizePx)
  const rgbaPixels = new DataView(image.data.buffer)
  pixels.forEach((grey, index) => rgbaPixels.setUint32(index * 4, grey * 0x01010100 + 0xff))
  context.putImageData(image, 0, 0)
  return createTexture(context)
}
