import { existsSync } from 'node:fs'
import path from 'node:path'

function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter)
  return directories.map((directory) => path.join(directory, name)).find(existsSync)
}

export function requireExecutable(names: string[], description: string): string {
  const executablePath = names.map(findExecutable).find((candidate) => candidate !== undefined)
  if (executablePath) return executablePath
  throw new Error(`${names[0]} is not on PATH. Install ${description}; the README lists versions.`)
}
