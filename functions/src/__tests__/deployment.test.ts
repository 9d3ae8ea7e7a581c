import { execFileSync } from 'node:child_process'
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { isBuiltin } from 'node:module'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { PROJECT_ID } from '@dev/environment'

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'))
}

const functionsPackage = readJson('functions/package.json')

/** Builds the production entry into `outputDirectory` and returns the modules that it requires. */
function buildPackage(outputDirectory) {
  const metafilePath = path.join(outputDirectory, 'metafile.json')
  const bundlePath = path.join(outputDirectory, functionsPackage.main)
  const args = ['functions/src/index.ts', `--outfile=${bundlePath}`, `--metafile=${metafilePath}`]
  execFileSync('npm', ['run', '--silent', 'bundle:functions', '--', ...args])
  copyFileSync('functions/package.json', path.join(outputDirectory, 'package.json'))
  const [output] = Object.values(readJson(metafilePath).outputs)
  return output.imports.map((entry) => entry.path)
}

/** Runs the Firebase CLI's discovery step, which loads the package and contacts no server. */
function discoverManifest(packageDirectory) {
  const manifestPath = path.join(packageDirectory, 'manifest.json')
  execFileSync(process.execPath, [path.resolve('node_modules/.bin/firebase-functions')], {
    cwd: packageDirectory,
    env: {
      FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
      FUNCTIONS_CONTROL_API: 'true',
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
      GCLOUD_PROJECT: PROJECT_ID,
      METADATA_SERVER_DETECTION: 'none',
      NODE_PATH: path.resolve('node_modules')
    }
  })
  return readJson(manifestPath)
}

let packageDirectory
let requiredModules
let manifest

beforeAll(() => {
  packageDirectory = mkdtempSync(path.join(tmpdir(), 'stepmark-functions-'))
  requiredModules = buildPackage(packageDirectory)
  manifest = discoverManifest(packageDirectory)
})

afterAll(() => rmSync(packageDirectory, { recursive: true }))

function listDistinctValues(getValue) {
  return [...new Set(Object.values(manifest.endpoints).map(getValue))]
}

it('declares exactly the packages that the bundle requires', () => {
  const packageNames = requiredModules
    .filter((name) => !isBuiltin(name))
    .map((name) => name.split('/')[0])

  expect(new Set(packageNames)).toEqual(new Set(Object.keys(functionsPackage.dependencies)))
})

it('deploys the dependency versions that the tests use', () => {
  expect(readJson('package.json').devDependencies).toMatchObject(functionsPackage.dependencies)
})

it('locks only packages that are in the lockfile of the project', () => {
  const listHashes = (directory) =>
    Object.values(readJson(path.join(directory, 'package-lock.json')).packages).flatMap(
      ({ integrity }) => integrity ?? []
    )

  execFileSync('npx', ['tsx', 'dev/scripts/writeFunctionsLockfile.ts', packageDirectory])

  expect(listHashes(packageDirectory)).not.toEqual([])
  expect(listHashes('.')).toEqual(expect.arrayContaining(listHashes(packageDirectory)))
})

it('deploys every callable, trigger, schedule and task to REGION', () => {
  expect(listDistinctValues(({ region }) => String(region))).toEqual(['{{ params.REGION }}'])
})

it('binds SERVER_SECRETS to every function', () => {
  expect(listDistinctValues((endpoint) => endpoint.secretEnvironmentVariables?.[0].key)).toEqual([
    'SERVER_SECRETS'
  ])
})

it('lists every parameter in functions/.env.example', () => {
  const exampleNames = readFileSync('functions/.env.example', 'utf8').match(/^\w+(?==)/gm)
  const parameters = manifest.params.filter(({ type }) => type !== 'secret')

  expect(new Set(exampleNames)).toEqual(new Set(parameters.map(({ name }) => name)))
})
