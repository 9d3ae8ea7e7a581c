import Joi from 'joi'

import type { MediaCache } from '@/lib/media/MediaCache'
import { listVersionMediaKeys, type MapKeyLoader } from '@/lib/procedures/listVersionMediaKeys'
import { type Download, runDownload } from '@/lib/sync/download'
import { SerialQueue } from '@/lib/sync/SerialQueue'
import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'
import type { ProcedureVersion } from '@domain/procedures/types'
import type { TrainingAssignment } from '@domain/training/types'

import { selectDownload, type StoredProcedure, type TrainingStore } from './trainingStore'

const ASSIGNMENTS_RECORD_ID = 'current'

/** @storedFormat */
export const ASSIGNMENTS_FORMAT: RecordFormat<TrainingAssignment[]> = {
  name: 'downloads/trainingAssignments',
  version: 1,
  schema: Joi.array().items(Joi.object().optional())
}

/** @storedFormat */
export const PROCEDURE_FORMAT: RecordFormat<StoredProcedure> = {
  name: 'downloads/trainingProcedures',
  version: 1,
  schema: Joi.object({
    procedureId: Joi.string(),
    isManual: Joi.boolean(),
    version: Joi.object().allow(null)
  })
}

interface TrainingCacheDependencies extends MapKeyLoader {
  store: TrainingStore
  storage: UserStorage
  mediaCache: MediaCache
}

function getPinOwnerId(procedureId: string): string {
  return `training/${procedureId}`
}

/** Keeps the user's assignments, and the procedures that they train on, on the device. */
export class TrainingCache {
  private readonly dependencies: TrainingCacheDependencies
  private readonly store: TrainingStore
  private readonly assignmentRecords: RecordStore<TrainingAssignment[]>
  private readonly procedureRecords: RecordStore<StoredProcedure>
  private readonly writes = new SerialQueue()

  constructor(dependencies: TrainingCacheDependencies) {
    this.dependencies = dependencies
    this.store = dependencies.store
    this.assignmentRecords = dependencies.storage.openStore(ASSIGNMENTS_FORMAT)
    this.procedureRecords = dependencies.storage.openStore(PROCEDURE_FORMAT)
  }

  async loadEntries(): Promise<void> {
    const procedures = await this.procedureRecords.readAll()
    this.store.setState({
      storedAssignments: await this.assignmentRecords.readRecord(ASSIGNMENTS_RECORD_ID),
      storedProcedures: Object.fromEntries(procedures.map((stored) => [stored.procedureId, stored]))
    })
  }

  storeAssignments(storedAssignments: TrainingAssignment[]): Promise<void> {
    this.store.setState({ storedAssignments })
    return this.writes.runTask(() =>
      this.assignmentRecords.writeRecord(ASSIGNMENTS_RECORD_ID, storedAssignments)
    )
  }

  /** Updates the store at once, and resolves when the record is on the device. */
  storeProcedure(procedureId: string, changes: Partial<StoredProcedure> = {}): Promise<void> {
    const { storedProcedures } = this.store.getState()
    const stored = storedProcedures[procedureId] ?? { procedureId, isManual: false, version: null }
    const updated = { ...stored, ...changes }
    this.store.setState({ storedProcedures: { ...storedProcedures, [procedureId]: updated } })
    return this.writes.runTask(() => this.procedureRecords.writeRecord(procedureId, updated))
  }

  /** Reports through `downloads`. It needs no connection for files that are on the device. */
  downloadVersion(version: ProcedureVersion): Promise<void> {
    this.updateDownload(version, {})
    return runDownload(
      selectDownload(this.store.getState(), version),
      (changes) => {
        if (this.isRequested(version)) this.updateDownload(version, changes)
      },
      (onProgress) => this.transferFiles(version, onProgress)
    )
  }

  async evictProcedures(retainedIds: string[]): Promise<void> {
    const storedIds = Object.keys(this.store.getState().storedProcedures)
    const unusedIds = storedIds.filter((procedureId) => !retainedIds.includes(procedureId))
    await Promise.all(unusedIds.map((procedureId) => this.removeProcedure(procedureId)))
  }

  private async transferFiles(
    version: ProcedureVersion,
    onProgress: (fraction: number) => void
  ): Promise<void> {
    const { procedureId } = version
    // The record precedes the pin, so that an interrupted download can be evicted.
    await this.storeProcedure(procedureId)
    const mediaKeys = await listVersionMediaKeys(this.dependencies, version)
    if (!this.isRequested(version)) return
    await this.dependencies.mediaCache.pinMedia(getPinOwnerId(procedureId), mediaKeys, onProgress)
    if (this.isRequested(version)) await this.storeProcedure(procedureId, { version })
  }

  private async removeProcedure(procedureId: string): Promise<void> {
    this.store.setState((state) => {
      const { [procedureId]: removedProcedure, ...storedProcedures } = state.storedProcedures
      const { [procedureId]: removedDownload, ...downloads } = state.downloads
      return { storedProcedures, downloads }
    })
    await Promise.all([
      this.dependencies.mediaCache.unpinMedia(getPinOwnerId(procedureId)),
      this.writes.runTask(() => this.procedureRecords.removeRecords([procedureId]))
    ])
  }

  /** False once the procedure is evicted or another version is requested. */
  private isRequested({ procedureId, version }: ProcedureVersion): boolean {
    return this.store.getState().downloads[procedureId]?.versionNumber === version
  }

  private updateDownload(version: ProcedureVersion, changes: Partial<Download>): void {
    this.store.setState((state) => {
      const download = {
        ...selectDownload(state, version),
        ...changes,
        versionNumber: version.version
      }
      return { downloads: { ...state.downloads, [version.procedureId]: download } }
    })
  }
}
