import { readFileSync } from 'node:fs'
import path from 'node:path'

export const LICENCES_PATH = 'src/lib/settings/licences.json'

/** Development dependencies whose font files ship as assets. */
const FONT_PACKAGE_NAMES = ['@expo-google-fonts/ibm-plex-mono', '@expo-google-fonts/ibm-plex-sans']

interface PackageManifest {
  license?: string
  dependencies?: Record<string, string>
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'))
}

function readLicence(packageName: string): string {
  const { license } = readManifest(path.join('node_modules', packageName))
  if (!license) throw new Error(`Package ${packageName} has no "license" field`)
  return license
}

/** Returns the SPDX expression of each direct dependency of the app, by package name. */
export function listLicences(): Record<string, string> {
  const { dependencies = {} } = readManifest('.')
  const packageNames = [...Object.keys(dependencies), ...FONT_PACKAGE_NAMES].sort()
  return Object.fromEntries(packageNames.map((name) => [name, readLicence(name)]))
}
