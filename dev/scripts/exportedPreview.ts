import { createServer } from 'node:http'

import sirv from 'sirv'

import { LOOPBACK_HOST, PORTS } from '@dev/environment'

import { runCommand, startServer, type Stop } from './processes'

/** Exports the dev entry in production mode and serves it at the preview's address. */
export async function startExportedPreview(): Promise<Stop> {
  await runCommand('expo', ['export', '--platform', 'web'], {
    cwd: 'dev',
    env: { EXPO_OFFLINE: '1' }
  })
  const server = createServer(sirv('dev/dist', { single: true, dotfiles: true }))
  return startServer(server, LOOPBACK_HOST, PORTS.preview)
}
