import { mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { LOOPBACK_HOST, PORTS } from '@dev/environment'
import { createMediaServer } from '@dev/media/mediaServer'

import { startEmulators } from './emulators'
import { requireExecutable } from './prerequisites'
import { runCommand, startServer, type Stop } from './processes'

const DATA_DIRECTORY = 'dev/.data'

interface BackendOptions {
  host: string
  mediaDirectory: string
  emulatorDirectory: string | null
}

async function startBackend(options: BackendOptions): Promise<Stop> {
  const { host, mediaDirectory, emulatorDirectory } = options
  requireExecutable(['firebase'], 'the Firebase CLI')
  requireExecutable(['java'], 'a JDK for the Firestore emulator')

  const stopMediaServer = await startServer(createMediaServer(mediaDirectory), host, PORTS.media)
  await runCommand('npm', ['run', '--silent', 'build:dev-functions'])
  console.log('Starting the Firebase emulators…')
  const stopEmulators = await startEmulators(host, emulatorDirectory)

  return async () => {
    await Promise.all([stopEmulators(), stopMediaServer()])
  }
}

/** A backend whose data survives a restart. */
export async function startPersistentBackend(host: string): Promise<Stop> {
  const mediaDirectory = path.join(DATA_DIRECTORY, 'media')
  await mkdir(mediaDirectory, { recursive: true })
  const emulatorDirectory = path.join(DATA_DIRECTORY, 'emulators')
  return startBackend({ host, mediaDirectory, emulatorDirectory })
}

/** An empty backend for tests and benchmarks. */
export async function startTemporaryBackend(): Promise<Stop> {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'stepmark-media-'))
  const stop = await startBackend({ host: LOOPBACK_HOST, mediaDirectory, emulatorDirectory: null })
  return async () => {
    await stop()
    await rm(mediaDirectory, { recursive: true })
  }
}
