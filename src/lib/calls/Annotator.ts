import { randomUUID } from 'expo-crypto'

import { showError } from '@/lib/feedback/toast'
import type { CallTool } from '@domain/calls/channelMessages'
import { getFrameId } from '@domain/calls/sharedState'
import { createStroke, type StrokeIdentity } from '@domain/calls/strokes'
import { assertAnnotationCount } from '@domain/calls/transitions'
import type { SpeakerRole } from '@domain/calls/types'
import type { NormalizedPoint, Point3 } from '@domain/spatial/types'

import type { CallChannel } from './CallChannel'
import type { CallStore } from './callStore'

/** As a fraction of the frame. A finger that moves less sends no message. */
const MIN_POINT_SPACING = 0.003

interface AnnotatorOptions {
  store: CallStore
  channel: CallChannel
  role: SpeakerRole
}

/** The annotation actions of the caller or the expert. */
export class Annotator {
  private readonly options: AnnotatorOptions
  private activeStroke: { identity: StrokeIdentity; points: NormalizedPoint[] } | null = null

  constructor(options: AnnotatorOptions) {
    this.options = options
  }

  selectTool(tool: CallTool): void {
    const { callerStatus, surface, requestedTool } = this.options.store.getState().shared
    if (!callerStatus || tool === (requestedTool ?? surface.tool)) return
    this.options.channel.sendMessage({ type: 'toolRequested', tool })
  }

  beginStroke(point: NormalizedPoint): void {
    if (!this.checkCapacity()) return
    const { store, role } = this.options
    const frameId = getFrameId(store.getState().shared)
    this.activeStroke = {
      identity: { id: randomUUID(), authorRole: role, frameId },
      points: [point]
    }
    this.sendStroke({ isFinal: false })
  }

  extendStroke(point: NormalizedPoint): void {
    const points = this.activeStroke?.points ?? []
    const lastPoint = points.at(-1)
    if (!lastPoint) return
    if (Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_SPACING) return
    points.push(point)
    this.sendStroke({ isFinal: false })
  }

  endStroke(): void {
    this.sendStroke({ isFinal: true })
    this.activeStroke = null
  }

  /** Asks the caller's device for a marker on the surface that the frozen frame shows at `point`. */
  requestMarker(frameId: string, point: NormalizedPoint): void {
    if (!this.checkCapacity()) return
    this.options.channel.sendMessage({ type: 'markerRequested', frameId, point })
  }

  /** `position` is in the tag frame. */
  addMarker({ x, y, z }: Point3): void {
    if (!this.checkCapacity()) return
    const { channel, role } = this.options
    const annotation = { id: randomUUID(), authorRole: role, type: 'marker', x, y, z } as const
    channel.sendMessage({ type: 'annotationUpdated', annotation, isFinal: true })
  }

  /** Removes this participant's latest visible annotation. */
  undoAnnotation(): void {
    const { store, channel, role } = this.options
    const { annotations } = store.getState().shared
    const ids = annotations.filter(({ authorRole }) => authorRole === role).map(({ id }) => id)
    channel.sendMessage({ type: 'annotationsRemoved', ids: ids.slice(-1) })
  }

  clearAnnotations(): void {
    const { store, channel } = this.options
    const ids = store.getState().shared.annotations.map(({ id }) => id)
    channel.sendMessage({ type: 'annotationsRemoved', ids })
  }

  requestSnapshot(): void {
    this.options.channel.sendMessage({ type: 'snapshotRequested' })
  }

  /** Returns false, and tells the user, if the call has no room for another annotation. */
  private checkCapacity(): boolean {
    try {
      assertAnnotationCount(this.options.store.getState().shared.annotationCount + 1)
      return true
    } catch (error) {
      showError(error)
      return false
    }
  }

  private sendStroke({ isFinal }: { isFinal: boolean }): void {
    if (!this.activeStroke) return
    const annotation = createStroke(this.activeStroke.identity, this.activeStroke.points)
    this.options.channel.sendMessage({ type: 'annotationUpdated', annotation, isFinal })
  }
}
