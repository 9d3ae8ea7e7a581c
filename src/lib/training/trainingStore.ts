import { createStore, type StoreApi } from 'zustand'

import { type Download, WAITING_DOWNLOAD } from '@/lib/sync/download'
import type { ProcedureVersion } from '@domain/procedures/types'
import type { TrainingAssignment, TrainingRun } from '@domain/training/types'

export interface StoredProcedure {
  procedureId: string
  /** True if the user requested the download, which then needs no open assignment. */
  isManual: boolean
  /** The latest version whose files were all downloaded. */
  version: ProcedureVersion | null
}

export interface VersionDownload extends Download {
  versionNumber: number
}

export interface TrainingState {
  /** Null until the server has listed them once on this device. */
  storedAssignments: TrainingAssignment[] | null
  /** By `procedureId`, as is `downloads`. */
  storedProcedures: Record<string, StoredProcedure>
  downloads: Record<string, VersionDownload>
  /** Sent since the app started. The server applies a run to its assignment a moment later. */
  sentRuns: TrainingRun[]
}

export type TrainingStore = StoreApi<TrainingState>

export function createTrainingStore(): TrainingStore {
  return createStore<TrainingState>()(() => ({
    storedAssignments: null,
    storedProcedures: {},
    downloads: {},
    sentRuns: []
  }))
}

export function selectDownload(state: TrainingState, version: ProcedureVersion): Download {
  const download = state.downloads[version.procedureId]
  return download?.versionNumber === version.version ? download : WAITING_DOWNLOAD
}
