import { createContext, use } from 'react'

import type { ArService } from './arCamera'
import type { Backend } from './backend'
import type { CallService } from './callService'
import type { DocumentExporter } from './documentExporter'
import type { FileStore } from './fileStore'
import type { Headset } from './headset'
import type { MediaCapture } from './mediaCapture'
import type { MediaStore } from './mediaStore'
import type { MotionSensor } from './motionSensor'
import type { PermissionService } from './permissionService'
import type { PushReceiver } from './pushReceiver'
import type { SpeechRecognizer } from './speechRecognizer'
import type { TagScanner } from './tagScanner'

/** The hardware and outside systems that an entry point passes to the app. */
export interface Services extends Backend {
  ar: ArService
  TagScanner: TagScanner
  calls: CallService
  documentExporter: DocumentExporter
  fileStore: FileStore
  /** Null on a phone or a tablet. */
  headset: Headset | null
  mediaCapture: MediaCapture
  mediaStore: MediaStore
  motionSensor: MotionSensor
  permissions: PermissionService
  pushReceiver: PushReceiver
  speechRecognizer: SpeechRecognizer
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext provider')
  return services
}
