import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createWriteStream, existsSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { createInterface } from 'node:readline'

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '@dev/environment'

import type { Stop } from './processes'

/** The CLI resolves the rules and the functions source against this file's directory. */
const CONFIG_PATH = 'firebase.dev.json'
const LOG_PATH = 'emulators.log'
const TERMINATION_SIGNALS = ['SIGTERM', 'SIGHUP']

function createEmulatorConfig(host: string): object {
  return {
    firestore: { rules: 'firestore.rules', indexes: 'firestore.indexes.json' },
    functions: { source: 'dev/functions', runtime: 'nodejs22', ignore: ['*.ts'] },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore },
      functions: { host, port: PORTS.functions },
      hub: { host: LOOPBACK_HOST, port: PORTS.hub },
      ui: { enabled: false },
      singleProjectMode: false
    }
  }
}

/** Starts the emulators with the data in `dataDirectory`, and saves it there when they stop. */
export async function startEmulators(host: string, dataDirectory: string | null): Promise<Stop> {
  await writeFile(CONFIG_PATH, JSON.stringify(createEmulatorConfig(host), null, 2))
  const args = ['emulators:start', '--config', CONFIG_PATH, '--project', PROJECT_ID]
  args.push('--only', 'auth,firestore,functions')
  if (dataDirectory) {
    args.push('--export-on-exit', dataDirectory)
    const hasData = existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'))
    if (hasData) args.push('--import', dataDirectory)
  }

  // A second interrupt makes the CLI skip its export, so it runs outside the terminal's group.
  const child = spawn('firebase', args, {
    detached: true,
    env: {
      ...process.env,
      DEV_HOST: host,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      npm_config_offline: 'true'
    }
  })
  const log = createWriteStream(LOG_PATH)
  for (const stream of [child.stdout, child.stderr]) stream.pipe(log, { end: false })
  const exit = once(child, 'exit')

  async function stopEmulators(): Promise<void> {
    if (!child.killed) child.kill('SIGINT')
    await exit
    for (const signal of TERMINATION_SIGNALS) process.off(signal, handleTermination)
  }

  function handleTermination(): void {
    void stopEmulators().then(() => process.exit(1))
  }

  for (const signal of TERMINATION_SIGNALS) process.on(signal, handleTermination)

  const isReady = await new Promise<boolean>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve(true)
    })
    void exit.then(() => resolve(false))
  })
  if (!isReady) throw new Error(`The emulators did not start:\n${await readFile(LOG_PATH, 'utf8')}`)
  return stopEmulators
}
