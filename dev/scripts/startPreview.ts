import { LOOPBACK_HOST, PORTS, PREVIEW_URL } from '@dev/environment'

import { runCommand, runScript } from './processes'
import { runDevServer } from './runDevServer'

runScript(() =>
  runDevServer(LOOPBACK_HOST, () => {
    console.log(`\nPreview: ${PREVIEW_URL}`)
    console.log(`Phone and tablet side by side: ${PREVIEW_URL}/side-by-side.html\n`)
    return runCommand('expo', ['start', '--port', String(PORTS.preview)], {
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1' }
    })
  })
)
