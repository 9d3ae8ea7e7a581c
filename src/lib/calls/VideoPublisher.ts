import { AppState, Dimensions } from 'react-native'

import { showToast } from '@/lib/feedback/toast'
import { i18n } from '@/lib/i18n/i18n'
import { CAMERA_CLOSE_DELAY_MS } from '@/lib/spatial/useCameraRelease'
import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { waitForDuration } from '@/lib/time/waitForDuration'
import { type CallMedia, CAMERA_VIDEO_SIZE, type VideoCapture } from '@/services/callService'
import type { CallTransport } from '@/services/callTransport'
import type { PermissionService } from '@/services/permissionService'
import type { CallerStatus, VideoSource } from '@domain/calls/channelMessages'
import { isDeepEqual } from '@domain/common/isDeepEqual'
import type { Size } from '@domain/spatial/types'

import type { CallChannel } from './CallChannel'
import type { CallState, CallStore, CapturedFrame } from './callStore'

/** Screen capture has no timeout, because it can wait for the system's prompt. */
export const CAMERA_TIMEOUT_MS = 15_000

interface VideoPublisherOptions {
  store: CallStore
  channel: CallChannel
  transport: CallTransport
  media: CallMedia
  permissions: PermissionService
}

function getVideoSize(source: VideoSource | undefined): Size {
  const { width, height } = Dimensions.get('window')
  if (source === 'screen') return { width, height }
  if (width > height) return CAMERA_VIDEO_SIZE
  return { width: CAMERA_VIDEO_SIZE.height, height: CAMERA_VIDEO_SIZE.width }
}

/** The status while no capture runs. */
function getIdleVideoStatus(state: CallState): CallerStatus['video'] {
  if (state.isCameraDenied || state.isVideoDeclined) return 'off'
  return state.jobRun && AppState.currentState !== 'background' ? 'starting' : 'paused'
}

/** Publishes the video that the caller's state requires, and sends its status to the peers. */
export class VideoPublisher {
  private readonly options: VideoPublisherOptions
  private subscriptions: { remove(): void }[] = []
  private capture: (VideoCapture & { source: VideoSource }) | null = null
  private isOpeningCapture = false
  private isRunning = false

  constructor(options: VideoPublisherOptions) {
    this.options = options
  }

  startPublishing(): void {
    this.isRunning = true
    this.subscriptions = [
      { remove: this.options.store.subscribe(() => this.updateCapture()) },
      Dimensions.addEventListener('change', () => this.updateCapture()),
      // Clearing the flag checks the permission again, and the store's listener updates the capture.
      AppState.addEventListener('change', () =>
        this.options.store.setState({ isCameraDenied: false })
      )
    ]
    this.updateCapture()
  }

  stopPublishing(): void {
    this.isRunning = false
    for (const subscription of this.subscriptions) subscription.remove()
    this.setCapture(null)
  }

  async captureFrame(): Promise<CapturedFrame> {
    const { capture } = this
    if (!capture) throw new Error('captureFrame requires a running capture')
    return { uri: await capture.captureFrame(), ...getVideoSize(capture.source) }
  }

  private getRequiredSource(): VideoSource | null {
    const { jobRun, isCameraDenied, isVideoDeclined, isScreenCaptureAccepted } =
      this.options.store.getState()
    if (!this.isRunning || !jobRun || AppState.currentState === 'background') return null
    if (isCameraDenied || isVideoDeclined) return null
    return jobRun.videoSource === 'camera' || isScreenCaptureAccepted ? jobRun.videoSource : null
  }

  /** Stops a capture synchronously, so that no frame is sent once it is not required. */
  private updateCapture(): void {
    if (!this.isRunning) return
    const source = this.getRequiredSource()
    if (this.capture && this.capture.source !== source) this.setCapture(null)
    if (source && !this.capture && !this.isOpeningCapture) void this.startCapture(source)
    this.sendStatus()
  }

  private async startCapture(source: VideoSource): Promise<void> {
    this.isOpeningCapture = true
    try {
      const opening = this.openCapture(source)
      await (source === 'camera' ? rejectAfterTimeout(opening, CAMERA_TIMEOUT_MS) : opening)
    } catch (error) {
      console.warn(`Capture of source (${source}) failed`, error)
      if (this.isRunning) showToast({ type: 'warning', message: i18n.t('calls:videoFailed') })
      this.options.store.setState({ isVideoDeclined: true })
    }
    this.isOpeningCapture = false
    this.updateCapture()
  }

  private async openCapture(source: VideoSource): Promise<void> {
    const { store, media, permissions } = this.options
    if (source === 'camera') {
      const isCameraDenied = (await permissions.getStatus('camera')) !== 'granted'
      if (isCameraDenied) return store.setState({ isCameraDenied })
      await waitForDuration(CAMERA_CLOSE_DELAY_MS)
      if (this.getRequiredSource() !== source) return
    }

    const capture = await media.captureVideo(source, {
      onEnded: () => store.setState({ isVideoDeclined: true })
    })
    if (this.getRequiredSource() === source) this.setCapture({ ...capture, source })
    else capture.stopCapture()
  }

  private setCapture(capture: VideoPublisher['capture']): void {
    const videoTrack = capture?.track ?? null
    this.options.transport.publish('video', videoTrack)
    this.capture?.stopCapture()
    this.capture = capture
    this.options.store.setState({ videoTrack })
  }

  private sendStatus(): void {
    const { store, channel } = this.options
    const state = store.getState()
    const source = this.capture?.source
    const { stepOrder, stepTitle } = state.jobRun ?? state.shared.callerStatus ?? state.call
    const status: CallerStatus = {
      video: source ?? getIdleVideoStatus(state),
      videoSize: getVideoSize(source),
      stepOrder,
      stepTitle
    }
    if (isDeepEqual(status, state.shared.callerStatus)) return
    channel.sendMessage({ type: 'callerStatusChanged', status })
  }
}
