import { escape as escapeHtml } from 'html-escaper'

import type { Equipment } from '@domain/equipment/types'

import { TAG_SIZE_MM } from './tagImage'
import { renderTagDataUri } from './tagPng'

interface TagSheetLabels {
  /** Asks the reader to check that the ruler is 100 mm long. */
  rulerCaption: string
  placementTitle: string
  /** The page fits four lines of about 100 characters. */
  placementAdvice: string[]
}

interface TagSheet {
  equipment: Pick<Equipment, 'id' | 'name' | 'model' | 'tagCode' | 'tagLocation'>
  siteName: string
  labels: TagSheetLabels
}

const RULER_LENGTH_MM = 100
const RULER_TICK_INTERVAL_MM = 5

/**
 * iOS ignores `@page` margins, so the body carries them. It also prints a CSS pixel as 0.8 pt
 * instead of 0.75 pt; the `@supports` rule matches only iOS and restores true scale.
 */
const STYLESHEET = `
@page { margin: 0 }
@supports (-webkit-touch-callout: none) { body { zoom: 0.9375 } }
* { margin: 0; padding: 0 }
body { width: ${TAG_SIZE_MM}mm; margin: 0 auto; padding-top: 12mm; color: #000;
  font: 3.4mm/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  -webkit-text-size-adjust: none }
img { display: block; width: ${TAG_SIZE_MM}mm; height: ${TAG_SIZE_MM}mm; image-rendering: pixelated }
header { max-height: 29mm; padding: 3.5mm 0; overflow: hidden; text-align: center;
  overflow-wrap: anywhere; border-bottom: 0.3mm dashed #777 }
h1 { font: 700 9mm/1.2 Menlo, monospace }
h2 { font-size: 4.4mm; line-height: 1.3 }
p { font-size: 3.2mm; line-height: 1.3 }
h3 { font-size: inherit }
figure { display: flex; align-items: center; gap: 8mm; margin: 4mm 0 2mm }
svg { flex: none; overflow: visible }
ul { padding-left: 4.5mm }`

/** Returns a self-contained page that fits both A4 and Letter. */
export function createTagSheetHtml({ equipment, siteName, labels }: TagSheet): string {
  const details = [equipment.model, siteName, equipment.tagLocation].filter(Boolean).join(' · ')
  const adviceItems = labels.placementAdvice.map((advice) => `<li>${escapeHtml(advice)}</li>`)

  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(equipment.tagCode)}</title>
<style>${STYLESHEET}</style>
</head>
<body>
<img alt="" src="${renderTagDataUri(equipment.id)}">
<header>
<h1>${escapeHtml(equipment.tagCode)}</h1>
<div><h2>${escapeHtml(equipment.name)}</h2><p>${escapeHtml(details)}</p></div>
</header>
<figure>${createRulerSvg()}<figcaption>${escapeHtml(labels.rulerCaption)}</figcaption></figure>
<h3>${escapeHtml(labels.placementTitle)}</h3>
<ul>${adviceItems.join('')}</ul>
</body>
</html>`
}

function createRulerSvg(): string {
  let path = `M0 0H${RULER_LENGTH_MM}`
  for (let x = 0; x <= RULER_LENGTH_MM; x += RULER_TICK_INTERVAL_MM) {
    path += `M${x} 0v${x % 10 === 0 ? 4 : 2}`
  }
  return `<svg width="${RULER_LENGTH_MM}mm" height="8mm" viewBox="0 0 ${RULER_LENGTH_MM} 8" font-size="3">
<path d="${path}" fill="none" stroke="#000" stroke-width="0.25"/>
<text y="7.5">0</text>
<text x="${RULER_LENGTH_MM}" y="7.5" text-anchor="end">${RULER_LENGTH_MM} mm</text>
</svg>`
}
