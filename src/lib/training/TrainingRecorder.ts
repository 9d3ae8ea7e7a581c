import Joi from 'joi'

import type { Outbox, OutboxChannel } from '@/lib/sync/Outbox'
import { SerialQueue } from '@/lib/sync/SerialQueue'
import type { RecordFormat, RecordStore, UserStorage } from '@/lib/sync/UserStorage'
import type { TrainingRun } from '@domain/training/types'

import type { TrainingStore } from './trainingStore'

export const TRAINING_RUN_CHANNEL: OutboxChannel<TrainingRun> = {
  kind: 'trainingRun',
  maxBatchSize: 1
}

/** The run that is recorded if the app stops now. */
export interface RunCheckpoint {
  run: TrainingRun
  procedureTitle: string
}

/** @storedFormat */
export const CHECKPOINT_FORMAT: RecordFormat<RunCheckpoint> = {
  name: 'trainingCheckpoints',
  version: 1,
  schema: Joi.object({ run: Joi.object(), procedureTitle: Joi.string() })
}

interface TrainingRecorderDependencies {
  store: TrainingStore
  storage: UserStorage
  outbox: Outbox
  /** Must accept a run that the server already has. */
  writeRun(run: TrainingRun): Promise<void>
}

/** Records every run that starts, including one that the app does not outlive. */
export class TrainingRecorder {
  private readonly dependencies: TrainingRecorderDependencies
  private readonly checkpoints: RecordStore<RunCheckpoint>
  private readonly writes = new SerialQueue()

  constructor(dependencies: TrainingRecorderDependencies) {
    this.dependencies = dependencies
    this.checkpoints = dependencies.storage.openStore(CHECKPOINT_FORMAT)
  }

  saveCheckpoint(checkpoint: RunCheckpoint): Promise<void> {
    return this.writes.runTask(() => this.checkpoints.writeRecord(checkpoint.run.id, checkpoint))
  }

  /** Saves `checkpoint` first, so that a recovery can only enqueue an identical run. */
  async recordRun(checkpoint: RunCheckpoint): Promise<void> {
    await this.saveCheckpoint(checkpoint)
    await this.writes.runTask(() => this.enqueueRun(checkpoint))
  }

  /** Records and returns the runs of earlier launches. Call it before any run starts. */
  recoverRuns(): Promise<TrainingRun[]> {
    return this.writes.runTask(async () => {
      const checkpoints = await this.checkpoints.readAll()
      for (const checkpoint of checkpoints) await this.enqueueRun(checkpoint)
      return checkpoints.map(({ run }) => run)
    })
  }

  /** Sends recorded runs until the returned function is called. */
  startSending(): () => void {
    const { outbox, store } = this.dependencies
    return outbox.registerSender(TRAINING_RUN_CHANNEL, async (runs) => {
      for (const run of runs) await this.dependencies.writeRun(run)
      store.setState(({ sentRuns }) => ({ sentRuns: [...sentRuns, ...runs] }))
    })
  }

  private async enqueueRun({ run, procedureTitle }: RunCheckpoint): Promise<void> {
    await this.dependencies.outbox.enqueueEntry(TRAINING_RUN_CHANNEL, {
      id: run.id,
      // The procedure's own id is the stream of its draft saves.
      streamId: `training/${run.procedureId}`,
      title: procedureTitle,
      payload: run
    })
    await this.checkpoints.removeRecords([run.id])
  }
}
