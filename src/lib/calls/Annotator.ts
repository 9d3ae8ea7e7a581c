import { randomUUID } from 'expo-crypto'

import { showError } from '@/lib/feedback/toast'
import type { CallTool, ChannelMessage, SharedState } from '@domain/calls/channelMessages'
import { getFrameId } from '@domain/calls/sharedState'
import { createStroke, normalizeCoordinate, type StrokeIdentity } from '@domain/calls/strokes'
import { assertAnnotationCount } from '@domain/calls/transitions'
import type { SpeakerRole } from '@domain/calls/types'
import { DomainError } from '@domain/common/errors'
import type { NormalizedPoint, Point3 } from '@domain/spatial/types'

import type { CallChannel } from './CallChannel'
import { selectIsCallerConnected } from './callSelectors'
import type { CallStore } from './callStore'

/** As a fraction of the frame. A finger that moves less sends no message. */
const MIN_POINT_SPACING = 0.003

interface AnnotatorOptions {
  store: CallStore
  channel: CallChannel
  role: SpeakerRole
}

function assertCanAnnotate({ requestedTool, annotationCount }: SharedState): void {
  assertAnnotationCount(annotationCount + 1)
  if (requestedTool === null) return
  throw new DomainError('calls.surface_pending', `requestedTool (${requestedTool}) has no surface`)
}

/** The annotation actions of the caller or the expert. An action that is refused shows its cause. */
export class Annotator {
  private readonly options: AnnotatorOptions
  private activeStroke: { identity: StrokeIdentity; points: NormalizedPoint[] } | null = null

  constructor(options: AnnotatorOptions) {
    this.options = options
  }

  selectTool(tool: CallTool): void {
    const { surface, requestedTool } = this.options.store.getState().shared
    if (tool !== (requestedTool ?? surface.tool)) this.sendMessage({ type: 'toolRequested', tool })
  }

  /** Requests a marker or begins a stroke, whichever the surface is for. */
  beginAnnotation(point: NormalizedPoint): void {
    if (!this.checkCanAnnotate()) return
    const { surface } = this.options.store.getState().shared
    const isMarkerFrame = surface.type === 'frame' && surface.tool === 'marker'
    if (isMarkerFrame) this.requestMarker(surface.frame.id, point)
    else this.beginStroke(point)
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

  /** The position is in the tag frame. */
  addMarker({ x, y, z }: Point3): void {
    if (!this.checkCanAnnotate()) return
    const { role } = this.options
    const annotation = { id: randomUUID(), authorRole: role, type: 'marker', x, y, z } as const
    this.sendMessage({ type: 'annotationUpdated', annotation, isFinal: true })
  }

  /** Removes this participant's latest visible annotation. */
  undoAnnotation(): void {
    const { store, role } = this.options
    const { annotations } = store.getState().shared
    const ids = annotations.filter(({ authorRole }) => authorRole === role).map(({ id }) => id)
    this.sendMessage({ type: 'annotationsRemoved', ids: ids.slice(-1) })
  }

  clearAnnotations(): void {
    const ids = this.options.store.getState().shared.annotations.map(({ id }) => id)
    this.sendMessage({ type: 'annotationsRemoved', ids })
  }

  requestSnapshot(): void {
    this.sendMessage({ type: 'snapshotRequested' })
  }

  /** Returns false, and shows the error, if the surface is changing or the call is at its limit. */
  private checkCanAnnotate(): boolean {
    try {
      assertCanAnnotate(this.options.store.getState().shared)
      return true
    } catch (error) {
      showError(error)
      return false
    }
  }

  /** The transport discards a message without an open channel. The caller applies its own locally. */
  private sendMessage(message: ChannelMessage): void {
    const { store, channel, role } = this.options
    if (role === 'caller' || selectIsCallerConnected(store.getState())) channel.sendMessage(message)
    else showError(new DomainError('calls.not_connected', `No channel for ${message.type}`))
  }

  /** A frame takes one marker, so a second touch is ignored while the first is pending. */
  private requestMarker(frameId: string, { x, y }: NormalizedPoint): void {
    if (this.options.store.getState().shared.requestedPoint !== null) return
    const point = { x: normalizeCoordinate(x), y: normalizeCoordinate(y) }
    this.sendMessage({ type: 'markerRequested', frameId, point })
  }

  private beginStroke(point: NormalizedPoint): void {
    const { store, role } = this.options
    const frameId = getFrameId(store.getState().shared)
    this.activeStroke = {
      identity: { id: randomUUID(), authorRole: role, frameId },
      points: [point]
    }
    this.sendStroke({ isFinal: false })
  }

  private sendStroke({ isFinal }: { isFinal: boolean }): void {
    if (!this.activeStroke) return
    const annotation = createStroke(this.activeStroke.identity, this.activeStroke.points)
    this.options.channel.sendMessage({ type: 'annotationUpdated', annotation, isFinal })
  }
}
