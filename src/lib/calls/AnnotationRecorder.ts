import { SerialQueue } from '@/lib/sync/SerialQueue'
import type { CallFunction } from '@/services/backend'
import { appendAnnotationsCallable } from '@domain/calls/callables'
import type { ChannelMessage } from '@domain/calls/channelMessages'
import type { Annotation, AnnotationBatch, CallRole } from '@domain/calls/types'

import type { CallStore } from './callStore'
import { retryWhileUnreachable } from './retryWhileUnreachable'

export const BATCH_DELAY_MS = 3000

interface AnnotationRecorderOptions {
  store: CallStore
  role: CallRole
  callFunction: CallFunction
}

/** Appends this participant's finished annotations to the call document in batches. */
export class AnnotationRecorder {
  private readonly options: AnnotationRecorderOptions
  /** A removal must not reach the server before its annotation. */
  private readonly requests = new SerialQueue()
  private unsentBatch: AnnotationBatch | null = null
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(options: AnnotationRecorderOptions) {
    this.options = options
  }

  handleMessage(message: ChannelMessage): void {
    if (message.type === 'annotationUpdated' && message.isFinal) {
      this.addAnnotation(message.annotation)
    }
    // After the expert's restart, the caller still has the batch that was never sent.
    if (message.type === 'stateSynced') {
      for (const annotation of message.state.annotations) this.addAnnotation(annotation)
    }
    // The server keeps only the removal of markers, and all of those are the expert's.
    if (message.type === 'annotationsRemoved' && this.options.role === 'expert') {
      this.openBatch().removedIds.push(...message.ids)
    }
  }

  flushBatch(): void {
    if (!this.unsentBatch) return
    const { store, callFunction } = this.options
    const request = { ...this.unsentBatch, callId: store.getState().call.id }
    clearTimeout(this.timer)
    this.unsentBatch = null
    void this.requests.runTask(() =>
      retryWhileUnreachable(() => callFunction(appendAnnotationsCallable, request))
    )
  }

  private addAnnotation(annotation: Annotation): void {
    const { store, role } = this.options
    const isRecorded = [store.getState().call, this.unsentBatch].some((holder) =>
      holder?.annotations.some(({ id }) => id === annotation.id)
    )
    if (annotation.authorRole === role && !isRecorded) this.openBatch().annotations.push(annotation)
  }

  private openBatch(): AnnotationBatch {
    if (!this.unsentBatch) {
      this.unsentBatch = { annotations: [], removedIds: [] }
      this.timer = setTimeout(() => this.flushBatch(), BATCH_DELAY_MS)
    }
    return this.unsentBatch
  }
}
