import { renderTagPng } from '@domain/equipment/tag/tagPng'
import { createTagSheetHtml } from '@domain/equipment/tag/tagSheet'

import { decodeTag } from './support/decodeTag'

function createSheetWithText(text: string) {
  return createTagSheetHtml({
    equipment: { id: 'pump-1', name: text, model: text, tagCode: text, tagLocation: text },
    siteName: text,
    labels: { rulerCaption: text, placementTitle: text, placementAdvice: [text] }
  })
}

function extractImage(html: string) {
  return Buffer.from(html.match(/base64,([^"]+)/)![1], 'base64')
}

it('prints a QR code that decodes to the equipment id', () => {
  expect(decodeTag(extractImage(createSheetWithText('Feed pump')))).toBe('pump-1')
})

it('prints the tracking image whatever the equipment is called', () => {
  const image = extractImage(createSheetWithText('Renamed pump'))

  expect(image.equals(renderTagPng('pump-1'))).toBe(true)
})

it('escapes markup in every text', () => {
  const html = createSheetWithText('<b>R&D</b>')

  expect(html).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;')
  expect(html).not.toContain('<b>')
})
