import type { Markup } from './markup'

export const REPORT_MARGIN_PT = 45

const RULES = `
* { margin: 0; padding: 0; box-sizing: border-box }
body { color: #0e141b; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
@media screen { body { max-width: 595pt; margin: auto; padding: ${REPORT_MARGIN_PT}pt } }
p, dd { white-space: pre-wrap }
h1 { margin-top: 16pt; font-size: 20pt; line-height: 1.2 }
h2 { margin-top: 18pt; padding-bottom: 4pt; border-bottom: 1pt solid; color: #17335c;
  font-size: 12pt; break-after: avoid }
h3 { flex: 1; font-size: 10.5pt }
header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 7pt;
  border-bottom: 2pt solid; color: #17335c; font-size: 10.5pt }
header span { flex: none }
footer { margin-top: 14pt; break-before: avoid; break-inside: avoid }
dt, time, figcaption, footer, .muted { color: #566375 }
dt, figcaption, footer, .small { font-size: 8pt }
dl { display: flex; flex-wrap: wrap; margin-top: 6pt }
dl div { flex: 1 1 auto; min-width: 33.3%; padding: 5pt 10pt 5pt 0; border-bottom: 0.5pt solid #d6dde6 }
dl div:not(:last-child) { flex-basis: 33.3% }
.subtitle { margin: 2pt 0 12pt; font-size: 11pt }
.row { display: flex; gap: 8pt; border-bottom: 0.5pt solid #d6dde6; break-inside: avoid }
.row > div { flex: 1; min-width: 0 }
.step { padding: 7pt 0 }
.step > b { width: 20pt; color: #17335c; font-size: 10.5pt; white-space: nowrap }
.entry { padding: 2.5pt 0; font-size: 8.5pt }
.entry time { width: 88pt; white-space: nowrap }
.heading { display: flex; align-items: flex-start; justify-content: space-between; gap: 4pt }
.badges { display: flex; flex-wrap: wrap; gap: 4pt; margin-top: 6pt }
.badge { flex: none; padding: 1pt 5pt; border-radius: 3pt; font-size: 8pt; font-weight: 700 }
.callout { margin-top: 5pt; padding: 4pt 8pt; border-radius: 3pt }
.callout p { color: #0e141b }
.callout.neutral b { font-size: 8pt; font-weight: 400 }
body > .callout { padding: 8pt 10pt; font-size: 10.5pt }
figure { display: inline-block; width: 150pt; margin: 6pt 6pt 0 0; vertical-align: top;
  break-inside: avoid }
figure img, figure div { display: flex; align-items: center; justify-content: center; width: 100%;
  height: 112pt; margin-bottom: 2pt; border-radius: 3pt; background: #eaeff5; object-fit: contain }
.neutral { color: #566375; background: #eaeff5 }
.info { color: #0a6580; background: #e0f6fc }
.success { color: #0a7350; background: #e1f5ec }
.caution { color: #8a5200; background: #fdf1d6 }
.danger { color: #b81d2d; background: #fde8ea }`

/** HTML escaping does not apply in a stylesheet, so `reference` is reduced to letters and digits. */
export function createReportStylesheet(reference: string): Markup {
  const pageRule = `
@page { margin: ${REPORT_MARGIN_PT}pt; color: #566375; font: 8pt Roboto, Helvetica, Arial, sans-serif;
  @bottom-left { content: "${reference.replace(/[^\p{L}\p{N}-]/gu, '')}" }
  @bottom-right { content: counter(page) " / " counter(pages) } }`
  return { html: pageRule + RULES }
}
