import { createMarkup, type Markup } from './markup'
import { createReportStylesheet } from './reportStylesheet'
import type {
  Report,
  ReportBadge,
  ReportCallout,
  ReportEntry,
  ReportFact,
  ReportImages,
  ReportMedia,
  ReportSection,
  ReportStep
} from './types'

function renderBadge({ label, tone }: ReportBadge): Markup {
  return createMarkup`<span class="badge ${tone}">${label}</span>`
}

function renderCallout({ title, message, tone }: ReportCallout): Markup {
  return createMarkup`<div class="callout ${tone}"><b>${title}</b><p>${message}</p></div>`
}

function renderFact({ label, value }: ReportFact): Markup {
  return createMarkup`<div><dt>${label}</dt><dd>${value}</dd></div>`
}

function renderMedia({ mediaKey, caption }: ReportMedia, images: ReportImages): Markup {
  const dataUri = images.dataUrisByMediaKey.get(mediaKey)
  const content = dataUri
    ? createMarkup`<img alt="" src="${dataUri}">`
    : createMarkup`<div class="muted">${images.missingLabel}</div>`
  return createMarkup`<figure>${content}<figcaption>${caption}</figcaption></figure>`
}

function renderStep(step: ReportStep, images: ReportImages): Markup {
  return createMarkup`
<div class="row step">
  <b>${step.order}</b>
  <div>
    <div class="heading"><h3>${step.title}</h3>${step.badges.map(renderBadge)}</div>
    <p class="muted small">${step.instructions}</p>
    <p>${step.result}</p>
    ${step.callouts.map(renderCallout)}
    ${step.media.map((media) => renderMedia(media, images))}
  </div>
</div>`
}

function renderEntry(entry: ReportEntry, images: ReportImages): Markup {
  return createMarkup`
<div class="row entry">
  <time>${entry.time}</time>
  <div>
    <div class="heading"><p>${entry.text}</p>${entry.badge && renderBadge(entry.badge)}</div>
    ${entry.details.map((detail) => createMarkup`<p class="muted small">${detail}</p>`)}
    ${entry.note && createMarkup`<div class="callout neutral"><p>${entry.note}</p></div>`}
    ${entry.media && renderMedia(entry.media, images)}
  </div>
</div>`
}

function renderSection(section: ReportSection, images: ReportImages): Markup {
  const rows =
    section.type === 'steps'
      ? section.items.map((step) => renderStep(step, images))
      : section.items.map((entry) => renderEntry(entry, images))
  return createMarkup`<section><h2>${section.title}</h2>${rows}</section>`
}

/** Returns each media key in `report` once. */
export function listReportMediaKeys(report: Report): string[] {
  const media = report.sections.flatMap(({ items }) => items.flatMap((item) => item.media ?? []))
  return [...new Set(media.map(({ mediaKey }) => mediaKey))]
}

/** Returns a self-contained document that fits both A4 and Letter. */
export function createReportHtml(report: Report, images: ReportImages): string {
  const sections = report.sections.filter(({ items }) => items.length > 0)
  return createMarkup`<!DOCTYPE html>
<html lang="${report.language}">
<head>
<meta charset="utf-8">
<title>${report.documentName} ${report.reference}</title>
<style>${createReportStylesheet(report.reference)}</style>
</head>
<body>
<header><b>${report.organisationName}</b><span>${report.documentName} <b>${report.reference}</b></span></header>
<h1>${report.title}</h1>
<p class="subtitle muted">${report.subtitle}</p>
${renderCallout(report.outcome)}
<div class="badges">${report.badges.map(renderBadge)}</div>
<dl>${report.facts.map(renderFact)}</dl>
${sections.map((section) => renderSection(section, images))}
<footer>${report.closingNote}</footer>
</body>
</html>`.html
}
