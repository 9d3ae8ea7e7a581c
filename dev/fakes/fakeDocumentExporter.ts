import type { DocumentExporter } from '@/services/documentExporter'

function createDocumentUrl(content: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` }))
}

/** The browser's own print dialog prints the new tab or saves it as a PDF. */
async function openHtml(html: string): Promise<void> {
  window.open(createDocumentUrl(html, 'text/html'))
}

export const fakeDocumentExporter: DocumentExporter = {
  printHtml: openHtml,
  sharePdf: ({ html }) => openHtml(html),
  async shareCsv({ csv, fileName }) {
    const link = document.createElement('a')
    link.href = createDocumentUrl(csv, 'text/csv')
    link.download = fileName
    link.click()
  }
}
