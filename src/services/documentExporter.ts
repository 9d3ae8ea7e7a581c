export interface DocumentExporter {
  printHtml(html: string): Promise<void>
  /** Renders `html` as a PDF and opens the share sheet. */
  sharePdf(document: { html: string; fileName: string }): Promise<void>
  shareCsv(document: { csv: string; fileName: string }): Promise<void>
}
