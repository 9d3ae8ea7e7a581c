import { execSync } from 'node:child_process'
import { copyFileSync } from 'node:fs'
import path from 'node:path'

// Writes the lockfile from which a deployment installs. npm reduces a copy of the project's lockfile
// to the dependencies of the package, so every version is one that the tests use.
const packageDirectory = process.argv[2] ?? 'functions'

copyFileSync('package-lock.json', path.join(packageDirectory, 'package-lock.json'))
execSync(
  'npm install --package-lock-only --offline --omit-lockfile-registry-resolved --no-audit --loglevel=error',
  { cwd: packageDirectory }
)
