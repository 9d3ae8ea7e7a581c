import { File, Paths } from 'expo-file-system'
import { getLocales } from 'expo-localization'
import { printAsync, printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

import { expoDocumentExporter } from '@/adapters/expoDocumentExporter'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ regionCode: 'GB' }]) }))
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const HTML = '<p>Report</p>'

function rejectNextPrint(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }))
}

async function readSharedFile() {
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall
  const file = new File(uri)
  return { name: file.name, text: await file.text(), mimeType }
}

it.each([
  ['US', { width: 612, height: 792 }],
  ['DE', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }]
])('uses the paper size of region %s', async (regionCode, expectedSize) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode }])

  await expoDocumentExporter.printHtml(HTML)

  expect(printAsync).toHaveBeenLastCalledWith({ html: HTML, textZoom: 100, ...expectedSize })
})

it('resolves when the user closes the iOS print dialog', async () => {
  rejectNextPrint('ERR_PRINT_INCOMPLETE')

  await expect(expoDocumentExporter.printHtml(HTML)).resolves.toBeUndefined()
})

it('rejects when the print job fails', async () => {
  rejectNextPrint('ERR_PRINTING_JOB_FAILED')

  await expect(expoDocumentExporter.printHtml(HTML)).rejects.toThrow('ERR_PRINTING_JOB_FAILED')
})

it('shares a PDF under fileName', async () => {
  const renderedFile = new File(Paths.cache, 'rendered.pdf')
  renderedFile.write('%PDF')
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: renderedFile.uri, numberOfPages: 1 })

  await expoDocumentExporter.sharePdf({ html: HTML, fileName: 'P-101.pdf' })

  expect(await readSharedFile()).toEqual({
    name: 'P-101.pdf',
    text: '%PDF',
    mimeType: 'application/pdf'
  })
})

it('replaces an earlier export with the same fileName', async () => {
  await expoDocumentExporter.shareCsv({ csv: 'a,b', fileName: 'jobs.csv' })

  await expoDocumentExporter.shareCsv({ csv: 'c,d', fileName: 'jobs.csv' })

  expect(await readSharedFile()).toEqual({ name: 'jobs.csv', text: 'c,d', mimeType: 'text/csv' })
})

it('replaces reserved characters in fileName', async () => {
  await expoDocumentExporter.shareCsv({ csv: 'a,b', fileName: 'P-101 A/B #2.csv' })

  expect((await readSharedFile()).name).toBe('P-101 A-B -2.csv')
})
