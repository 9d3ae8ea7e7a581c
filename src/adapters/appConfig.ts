import Joi from 'joi'

import type { BackendConfig } from './firebaseBackend'

/** The Firebase CLI's default ports. */
const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 }

const settingsSchema = Joi.object({
  projectId: Joi.string().required().label('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
  apiKey: Joi.string().required().label('EXPO_PUBLIC_FIREBASE_API_KEY'),
  functionsRegion: Joi.string().empty('').default('us-central1'),
  emulatorHost: Joi.string().hostname().empty('').label('EXPO_PUBLIC_EMULATOR_HOST')
})

/** Throws an error that names each missing setting. Expo inlines the values at build time. */
export function readBackendConfig(): BackendConfig {
  const settings = {
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    functionsRegion: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    emulatorHost: process.env.EXPO_PUBLIC_EMULATOR_HOST
  }
  const { error, value } = settingsSchema.validate(settings, { abortEarly: false })
  if (error) throw new Error(`Invalid app configuration: ${error.message}`)

  const { emulatorHost, ...config } = value
  return {
    ...config,
    emulator: emulatorHost ? { host: emulatorHost, ports: EMULATOR_PORTS } : null
  }
}
