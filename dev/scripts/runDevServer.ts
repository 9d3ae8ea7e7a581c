import { FUNCTIONS_REGION, PORTS, PROJECT_ID, TEST_PASSWORD } from '@dev/environment'
import { seedOnce } from '@dev/seed/seedOnce'
import { TEST_LOGINS } from '@dev/seed/testLogins'
import { answerHelpCallCallable, startHelpCallCallable } from '@domain/calls/callables'
import { acceptJobCallable, submitJobEventsCallable } from '@domain/jobs/callables'
import { signDownloadsCallable } from '@domain/media/callables'

import { startPersistentBackend } from './backend'
import { runWithService } from './processes'
import { startScheduledFunctions } from './scheduledFunctions'

/** The emulator starts a function's process on its first call, even a refused one. */
async function warmUpFunctions(host: string): Promise<void> {
  const baseUrl = `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`
  const callables = [
    signDownloadsCallable,
    acceptJobCallable,
    submitJobEventsCallable,
    startHelpCallCallable,
    answerHelpCallCallable
  ]
  await Promise.all(callables.map(({ name }) => fetch(`${baseUrl}/${name}`, { method: 'OPTIONS' })))
}

function printTestLogins(): void {
  console.log(`\nTest logins (password: ${TEST_PASSWORD})`)
  for (const { email, roles } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(32)}${roles.join(', ')}`)
  }
}

/** Runs `startExpo` against a seeded local backend on `host`. */
export function runDevServer(host: string, startExpo: () => Promise<void>): Promise<void> {
  process.env.DEV_HOST = host
  return runWithService(
    () => startPersistentBackend(host),
    async () => {
      await Promise.all([seedOnce(), warmUpFunctions(host)])
      printTestLogins()
      const stopScheduledFunctions = startScheduledFunctions()
      await startExpo().finally(stopScheduledFunctions)
    }
  )
}
