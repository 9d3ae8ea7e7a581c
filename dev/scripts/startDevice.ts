import { DEV_BACKEND_CONFIG, LOOPBACK_HOST } from '@dev/environment'

import { runCommand, runScript } from './processes'
import { runDevServer } from './runDevServer'

const host = process.env.DEV_HOST ?? LOOPBACK_HOST

runScript(() =>
  runDevServer(host, () =>
    runCommand('expo', ['start', '--dev-client'], {
      env: {
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEV_BACKEND_CONFIG.projectId,
        EXPO_PUBLIC_FIREBASE_API_KEY: DEV_BACKEND_CONFIG.apiKey,
        EXPO_PUBLIC_FUNCTIONS_REGION: DEV_BACKEND_CONFIG.functionsRegion,
        EXPO_PUBLIC_EMULATOR_HOST: host
      }
    })
  )
)
