import { spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import type { Server } from 'node:http'

export type Stop = () => Promise<void>

/** Runs a command in the foreground and rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  { env, cwd }: { env?: Record<string, string>; cwd?: SpawnOptions['cwd'] } = {}
): Promise<void> {
  const child = spawn(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', METADATA_SERVER_DETECTION: 'none', ...env }
  })
  const [exitCode] = await once(child, 'exit')
  if (exitCode !== 0) throw new Error(`${command} ${args.join(' ')} exited with code ${exitCode}`)
}

export async function startServer(server: Server, host: string, port: number): Promise<Stop> {
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new Error(`Cannot listen on ${host}:${port}. Is \`npm run dev\` running? (${error})`)
  })
  return async () => {
    server.closeAllConnections()
    await once(server.close(), 'close')
  }
}

/** Runs `action` while the service that `start` starts is running. */
export async function runWithService(
  start: () => Promise<Stop>,
  action: () => Promise<void>
): Promise<void> {
  const stop = await start()
  try {
    await action()
  } finally {
    await stop()
  }
}

/** The entry of a script: prints a failure as one message and sets the exit code. */
export function runScript(main: () => Promise<void>): void {
  // Ctrl+C also reaches the child processes; this process stays to let them shut down in order.
  process.on('SIGINT', () => console.log('\nStopping…'))
  main().then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error)
      process.exit(1)
    }
  )
}
