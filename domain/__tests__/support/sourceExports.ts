import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

/** Lists the exports under `directory` whose name the first group of `pattern` captures. */
export function findSourceExports(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .map((file) => path.resolve(directory, file))
    .flatMap((file) =>
      Array.from(readFileSync(file, 'utf8').matchAll(pattern), ([, name]) => ({
        name,
        value: jest.requireActual(file)[name]
      }))
    )
}
