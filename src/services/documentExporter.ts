export interface DocumentExporter {
  printHtml(html: string): Promise<void>
  /**
   * Renders `html` as a PDF and opens the share sheet. `marginPt` repeats the document's `@page`
   * margin for iOS, which ignores that rule.
   */
  sharePdf(document: { html: string; fileName: string; marginPt?: number }): Promise<void>
  shareCsv(document: { csv: string; fileName: string }): Promise<void>
}
