import { checkIndexes } from '@dev/indexes/checkIndexes'

import { startTemporaryBackend } from './backend'
import { getChromiumPath } from './chromium'
import { startExportedPreview } from './exportedPreview'
import { runCommand, runScript, runWithService } from './processes'

const [suiteList = '', ...runnerArgs] = process.argv.slice(2)

function runJest(...projectNames: string[]): Promise<void> {
  return runCommand('jest', [...runnerArgs, '--selectProjects', ...projectNames])
}

function runPlaywright(projectName: string): Promise<void> {
  const env = { CHROMIUM_PATH: getChromiumPath() }
  return runWithService(startExportedPreview, () =>
    runCommand('playwright', ['test', ...runnerArgs, '--project', projectName], { env })
  )
}

const BACKEND_SUITES: Record<string, () => Promise<void>> = {
  emulator: () => runJest('emulator'),
  storage: () => runJest('storage'),
  e2e: () => runPlaywright('e2e'),
  relay: () => runPlaywright('relay'),
  screenshots: () => runPlaywright('screenshots-*')
}

runScript(async () => {
  const suiteNames = suiteList.split(',')
  if (suiteNames.includes('unit')) await runJest('domain', 'app', 'android')

  const backendSuites = suiteNames.flatMap((name) => BACKEND_SUITES[name] ?? [])
  if (backendSuites.length === 0) return
  await runWithService(startTemporaryBackend, async () => {
    for (const runSuite of backendSuites) await runSuite()
    await checkIndexes()
  })
})
