import { createHash } from 'node:crypto'

import { PNG } from 'pngjs'

import { renderTagImage, TAG_FORMAT_VERSION } from '@domain/equipment/tag/tagImage'
import { renderTagPng } from '@domain/equipment/tag/tagPng'

import { decodeTag } from './support/decodeTag'

const EQUIPMENT_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7'
const DIGEST_BY_FORMAT_VERSION = {
  1: 'abdf83154eb078ed839a97617e7325998eb4aa5788b3d13e6e883d15ff31d518'
}

describe('renderTagImage', () => {
  it('keeps the pixels of tags that are already printed', () => {
    const { pixels } = renderTagImage(EQUIPMENT_ID)

    const digest = createHash('sha256').update(pixels).digest('hex')
    expect(digest).toBe(DIGEST_BY_FORMAT_VERSION[TAG_FORMAT_VERSION])
  })

  it('gives similar ids different patterns', () => {
    const first = renderTagImage('pump-1').pixels
    const second = renderTagImage('pump-2').pixels

    const differingPixelCount = first.filter((grey, index) => grey !== second[index]).length
    expect(differingPixelCount / first.length).toBeGreaterThan(0.5)
  })
})

describe('renderTagPng', () => {
  it.each([
    ['a short id', 'p1'],
    ['a UUID', EQUIPMENT_ID],
    ['the longest id', 'x'.repeat(128)]
  ])('contains a QR code that decodes to %s', (_name, equipmentId) => {
    expect(decodeTag(renderTagPng(equipmentId))).toBe(equipmentId)
  })

  it('has no alpha channel', () => {
    expect(PNG.sync.read(Buffer.from(renderTagPng(EQUIPMENT_ID))).alpha).toBe(false)
  })

  it('preserves every pixel', () => {
    const { data } = PNG.sync.read(Buffer.from(renderTagPng(EQUIPMENT_ID)))

    const redChannel = Buffer.from(data.filter((_, index) => index % 4 === 0))
    expect(redChannel.equals(renderTagImage(EQUIPMENT_ID).pixels)).toBe(true)
  })
})
