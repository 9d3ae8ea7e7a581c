import { randomUUID } from 'expo-crypto'

import { encodeJpegDataUri } from '@/lib/media/encodeJpeg'
import { SerialQueue } from '@/lib/sync/SerialQueue'
import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import type { CallSurface, CallTool, ChannelMessage } from '@domain/calls/channelMessages'
import { REQUEST_FAILURE_CODES } from '@domain/calls/errorCodes'
import { getFrameId, VIDEO_SURFACE } from '@domain/calls/sharedState'
import type { Annotation } from '@domain/calls/types'
import { DomainError, hasErrorCode } from '@domain/common/errors'
import type { NormalizedPoint } from '@domain/spatial/types'

import type { CallChannel } from './CallChannel'
import { selectVideoSource } from './callSelectors'
import type { CallStore, CapturedFrame, JobRunBinding } from './callStore'
import type { VideoPublisher } from './VideoPublisher'

const FRAME_MAX_SIDE_PX = 1280
/** An SVG that unmounts never calls back, which would block every later request. */
const RENDER_TIMEOUT_MS = 5000

interface CallerResponderOptions {
  store: CallStore
  channel: CallChannel
  videoPublisher: VideoPublisher
}

/** Answers channel messages on the caller's device, which alone decides the surface. */
export class CallerResponder {
  private readonly options: CallerResponderOptions
  private readonly requests = new SerialQueue()
  private frozenFrame: CapturedFrame | null = null
  private renderAnnotatedFrame: (() => Promise<string>) | null = null

  constructor(options: CallerResponderOptions) {
    this.options = options
  }

  /** `renderFrame` returns an image URI of the frozen frame with its strokes. */
  setFrameRenderer(renderFrame: (() => Promise<string>) | null): void {
    this.renderAnnotatedFrame = renderFrame
  }

  handleMessage(message: ChannelMessage): void {
    switch (message.type) {
      case 'toolRequested':
        return this.enqueueRequest(() => this.selectTool(message.tool))
      case 'markerRequested':
        return this.enqueueRequest(() => this.placeMarker(message.frameId, message.point))
      case 'snapshotRequested':
        return this.enqueueRequest(() => this.saveSnapshot())
      case 'annotationUpdated':
        return this.showAnnotation(message.annotation, message.isFinal)
    }
  }

  private enqueueRequest(handleRequest: () => Promise<void>): void {
    this.requests.runTask(handleRequest).catch((error: unknown) => {
      const code = REQUEST_FAILURE_CODES.find((knownCode) => hasErrorCode(error, knownCode))
      if (!code) console.warn(error)
      this.options.channel.sendMessage({
        type: 'requestFailed',
        code: code ?? 'calls.capture_failed'
      })
    })
  }

  private showAnnotation({ id, type }: Annotation, isFinal: boolean): void {
    const { store, channel } = this.options
    const state = store.getState()
    if (state.isSurfaceHidden) store.setState({ isSurfaceHidden: false })
    const isOnScreen =
      selectVideoSource(state) === 'screen' && state.shared.surface.type === 'video'
    if (type === 'stroke' && isFinal && isOnScreen)
      channel.sendMessage({ type: 'strokeCaptured', id })
  }

  private requireJobRun(): JobRunBinding {
    const state = this.options.store.getState()
    if (state.jobRun && selectVideoSource(state)) return state.jobRun
    throw new DomainError('calls.no_video', 'The caller is not sharing video')
  }

  /** Requires shared video, so that the expert never gets a picture that the caller withholds. */
  private captureFrame(): Promise<CapturedFrame> {
    const jobRun = this.requireJobRun()
    if (jobRun.videoSource === 'screen') return jobRun.captureArFrame()
    return this.options.videoPublisher.captureFrame()
  }

  private setSurface(surface: CallSurface, frozenFrame: CapturedFrame | null = null): void {
    this.frozenFrame = frozenFrame
    this.options.store.setState({ isSurfaceHidden: false })
    this.options.channel.sendMessage({ type: 'surfaceChanged', surface })
  }

  private async selectTool(tool: CallTool): Promise<void> {
    if (tool === 'draw') return this.setSurface(VIDEO_SURFACE)
    const state = this.options.store.getState()
    const isArShared = state.jobRun?.isAligned && selectVideoSource(state) === 'screen'
    if (tool === 'marker' && !isArShared) return this.setSurface({ type: 'map', tool })

    const capturedFrame = await this.captureFrame()
    const isAlignmentLost = tool === 'marker' && !capturedFrame.findSurfacePoint
    if (isAlignmentLost) return this.setSurface({ type: 'map', tool })

    const { width, height } = capturedFrame
    const uri = await encodeJpegDataUri(capturedFrame.uri, FRAME_MAX_SIDE_PX)
    // The caller may have stopped the video during the capture.
    this.requireJobRun()
    const frame = { id: randomUUID(), uri, width, height }
    this.setSurface({ type: 'frame', tool, frame }, capturedFrame)
  }

  private async placeMarker(frameId: string, point: NormalizedPoint): Promise<void> {
    const { store, channel } = this.options
    const { shared, jobRun } = store.getState()
    if (frameId !== getFrameId(shared))
      throw new DomainError('calls.frame_changed', `frameId (${frameId}) is not the frozen frame`)

    const position = await this.frozenFrame?.findSurfacePoint?.(point, jobRun?.map ?? null)
    if (!position)
      throw new DomainError('calls.no_surface', `No surface at (${point.x}, ${point.y})`)

    const annotation: Annotation = {
      ...position,
      id: randomUUID(),
      authorRole: 'expert',
      type: 'marker'
    }
    channel.sendMessage({ type: 'annotationUpdated', annotation, isFinal: true })
    this.setSurface(VIDEO_SURFACE)
  }

  private async captureSnapshot(): Promise<string> {
    const { renderAnnotatedFrame, frozenFrame } = this
    if (renderAnnotatedFrame) return rejectAfterTimeout(renderAnnotatedFrame(), RENDER_TIMEOUT_MS)
    return (frozenFrame ?? (await this.captureFrame())).uri
  }

  private async saveSnapshot(): Promise<void> {
    const jobRun = this.requireJobRun()
    try {
      await jobRun.saveSnapshot(await this.captureSnapshot())
    } catch (error) {
      throw new DomainError('calls.snapshot_refused', `The snapshot was not saved: ${error}`)
    }
    this.options.channel.sendMessage({ type: 'snapshotSaved' })
  }
}
