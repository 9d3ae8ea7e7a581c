import type { CallFunction } from '@/services/backend'
import { appendAnnotationsCallable } from '@domain/calls/callables'
import type { Annotation } from '@domain/calls/types'

import { retryWhileUnreachable } from './retryWhileUnreachable'

const BATCH_DELAY_MS = 3000

/** Appends finished annotations to the call document in batches. */
export class AnnotationRecorder {
  private readonly callFunction: CallFunction
  private readonly callId: string
  private readonly unsentAnnotations: Annotation[] = []
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(callFunction: CallFunction, callId: string) {
    this.callFunction = callFunction
    this.callId = callId
  }

  addAnnotation(annotation: Annotation): void {
    this.unsentAnnotations.push(annotation)
    this.timer ??= setTimeout(() => this.flushBatch(), BATCH_DELAY_MS)
  }

  flushBatch(): void {
    clearTimeout(this.timer)
    this.timer = undefined
    if (this.unsentAnnotations.length === 0) return
    const request = {
      callId: this.callId,
      annotations: this.unsentAnnotations.splice(0),
      removedIds: []
    }
    void retryWhileUnreachable(() => this.callFunction(appendAnnotationsCallable, request))
  }
}
