import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'

import { readBackendConfig } from '../appConfig'

const EXAMPLE_SETTINGS = parseEnv(readFileSync('.env.example', 'utf8'))
const REQUIRED_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'waterworks',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key'
}

function applySettings(settings) {
  Object.assign(process.env, EXAMPLE_SETTINGS, REQUIRED_SETTINGS, settings)
}

it('accepts .env.example with the required settings filled in', () => {
  applySettings({})

  expect(readBackendConfig()).toEqual({
    projectId: 'waterworks',
    apiKey: 'key',
    functionsRegion: 'us-central1',
    emulator: null
  })
})

it.each(Object.keys(REQUIRED_SETTINGS))('names a missing %s', (name) => {
  applySettings({})
  delete process.env[name]

  expect(readBackendConfig).toThrow(name)
})

it.each(Object.keys(REQUIRED_SETTINGS))('names an empty %s', (name) => {
  applySettings({ [name]: '' })

  expect(readBackendConfig).toThrow(name)
})

it('names an emulator host that is a URL', () => {
  applySettings({ EXPO_PUBLIC_EMULATOR_HOST: 'http://localhost:8080' })

  expect(readBackendConfig).toThrow('EXPO_PUBLIC_EMULATOR_HOST')
})
