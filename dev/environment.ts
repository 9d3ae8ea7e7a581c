/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = 'demo-stepmark'
export const FUNCTIONS_REGION = 'us-central1'
export const LOOPBACK_HOST = '127.0.0.1'

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  tasks: 9499,
  hub: 4400,
  media: 9199,
  preview: 8081
}

export const MEDIA_BUCKET = 'stepmark'
export const TEST_PASSWORD = 'stepmark-dev'

export const DEV_BACKEND_CONFIG = {
  projectId: PROJECT_ID,
  apiKey: 'emulator',
  functionsRegion: FUNCTIONS_REGION,
  emulator: { host: LOOPBACK_HOST, ports: PORTS }
}

export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PORTS.preview}`
