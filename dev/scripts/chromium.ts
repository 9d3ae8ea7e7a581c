import type { LaunchOptions } from '@playwright/test'

import { requireExecutable } from './prerequisites'

export function getChromiumPath(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome']
  return process.env.CHROMIUM_PATH ?? requireExecutable(names, 'Chromium or set CHROMIUM_PATH')
}

export function getLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: getChromiumPath(),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE *.localhost',
      '--enable-unsafe-swiftshader',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      ...extraArgs
    ]
  }
}
