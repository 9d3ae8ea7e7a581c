import { millisecondsInMinute } from 'date-fns/constants'

import { createInProcessServer } from '@dev/functions/createInProcessServer'

/** Runs every `onSchedule` function now and each minute, because the emulator never fires them. */
export function startScheduledFunctions(): () => void {
  const { scheduledFunctionNames, runFunction } = createInProcessServer()

  function runFunctions(): void {
    for (const name of scheduledFunctionNames) {
      runFunction(name).catch((error: unknown) => console.warn(`${name} failed:`, error))
    }
  }

  runFunctions()
  const timer = setInterval(runFunctions, millisecondsInMinute)
  return () => clearInterval(timer)
}
