import { MovOutputFormat, Mp4OutputFormat } from 'mediabunny'

import { BYTES_PER_MB } from '@domain/media/limits'

import { readVideoDurationMs } from '../readVideoDuration'
import { createVideoFile } from './createVideoFile'

async function measureFile(bytes) {
  const readRange = jest.fn(async (_key, start, end) => bytes.slice(start, end))
  const durationMs = await readVideoDurationMs({ readRange }, 'key', bytes.length)
  return { durationMs, rangeSizes: readRange.mock.calls.map(([, start, end]) => end - start) }
}

it.each([
  ['MP4', Mp4OutputFormat],
  ['MOV', MovOutputFormat]
])('reads the duration of an %s file', async (_name, Format) => {
  const { durationMs } = await measureFile(await createVideoFile(75, { Format }))

  expect(durationMs).toBe(75_000)
})

it('reads under 2 MB of a 30 MB file, in at most three requests', async () => {
  const bytes = await createVideoFile(30, { framePaddingBytes: BYTES_PER_MB })

  const { rangeSizes } = await measureFile(bytes)

  expect(rangeSizes.length).toBeLessThanOrEqual(3)
  expect(rangeSizes.reduce((sum, size) => sum + size)).toBeLessThan(2 * BYTES_PER_MB)
})

it('returns null for a file of another format', async () => {
  expect((await measureFile(new Uint8Array(100))).durationMs).toBeNull()
})

it('returns null for a recording that ends before its index', async () => {
  const bytes = await createVideoFile(10)

  expect((await measureFile(bytes.slice(0, bytes.length / 2))).durationMs).toBeNull()
})

it('throws if the store fails, so that the confirmation is retried', async () => {
  const readRange = () => Promise.reject(new Error('status 503'))

  await expect(readVideoDurationMs({ readRange }, 'key', 100)).rejects.toThrow('status 503')
})
