import { File, Paths } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print'
import { shareAsync, type SharingOptions } from 'expo-sharing'

import type { DocumentExporter } from '@/services/documentExporter'

import { writeFileAtomically, type FileWriter } from './writeFileAtomically'

const A4_SIZE_PT = { width: 595, height: 842 }
const LETTER_SIZE_PT = { width: 612, height: 792 }
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }
const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }

/** iOS renders before the user picks a paper size, and scales the page if the sizes differ. */
function createPrintOptions(html: string): FilePrintOptions {
  const isLetter = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '')
  // Android otherwise applies the system font scale to the document.
  return { html, textZoom: 100, ...(isLetter ? LETTER_SIZE_PT : A4_SIZE_PT) }
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE'
}

/** The file stays in the cache, because the receiving app may read it after the sheet closes. */
async function shareFile(fileName: string, type: SharingOptions, write: FileWriter): Promise<void> {
  const file = new File(Paths.cache, 'exports', fileName.replace(/[\\/:*?"<>|#%[\]^]/g, '-'))
  await writeFileAtomically(file, write)
  await shareAsync(file.uri, type)
}

export const expoDocumentExporter: DocumentExporter = {
  async printHtml(html) {
    try {
      await printAsync(createPrintOptions(html))
    } catch (error) {
      if (!isPrintCancellation(error)) throw error
    }
  },

  async sharePdf({ html, fileName, marginPt = 0 }) {
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt }
    const { uri } = await printToFileAsync({ ...createPrintOptions(html), margins })
    await shareFile(fileName, PDF_TYPE, (file) => new File(uri).move(file))
  },

  shareCsv: ({ csv, fileName }) => shareFile(fileName, CSV_TYPE, (file) => file.write(csv))
}
