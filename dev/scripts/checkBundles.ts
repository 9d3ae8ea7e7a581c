import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { type Bundle, findBundleProblems } from './findBundleProblems'
import { runScript } from './processes'

const PLATFORMS = ['android', 'ios']

const [exportDirectory = 'dist'] = process.argv.slice(2)

function readBundle(platform: string): Bundle {
  const { fileMetadata } = JSON.parse(readFileSync(join(exportDirectory, 'metadata.json'), 'utf8'))
  if (!fileMetadata[platform]) throw new Error(`${exportDirectory} has no ${platform} bundle`)
  const path = join(exportDirectory, fileMetadata[platform].bundle)
  const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8'))
  return { sizeBytes: statSync(path).size, sources }
}

runScript(async () => {
  const problems = PLATFORMS.flatMap((platform) => {
    const bundle = readBundle(platform)
    console.log(`${platform} bundle: ${bundle.sizeBytes} bytes`)
    return findBundleProblems(bundle).map((problem) => `${platform} bundle: ${problem}`)
  })
  if (problems.length > 0) throw new Error(problems.join('\n'))
})
