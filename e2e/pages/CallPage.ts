import { expect, type Locator, type Page } from '@playwright/test'

import type { NormalizedPoint } from '@domain/spatial/types'

declare global {
  interface Window {
    /** Set by `CallPage.trackConnections`. */
    peerConnections: RTCPeerConnection[]
  }
}

/** One participant's side of a help call. */
export class CallPage {
  readonly callerBar: Locator
  readonly callScreen: Locator
  readonly video: Locator
  readonly frozenFrame: Locator
  readonly strokes: Locator

  constructor(readonly page: Page) {
    this.callerBar = page.getByRole('region', { name: 'Help call' })
    this.callScreen = page.getByRole('dialog', { name: 'Help call', exact: true })
    this.video = page.getByRole('img', { name: 'Live video' })
    this.frozenFrame = page.getByRole('img', { name: 'Frozen picture' })
    this.strokes = page.getByTestId('stroke')
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  /** Records the connections that the app opens from now on. */
  async trackConnections(): Promise<void> {
    await this.page.evaluate(() => {
      const { createDataChannel } = RTCPeerConnection.prototype
      window.peerConnections = []
      RTCPeerConnection.prototype.createDataChannel = function (...parameters) {
        window.peerConnections.push(this)
        return createDataChannel.apply(this, parameters)
      }
    })
  }

  /** Acts as a network without a direct route. */
  async requireRelay(): Promise<void> {
    await this.page.evaluate(() => {
      const setLocalDescription: (description?: RTCLocalSessionDescriptionInit) => Promise<void> =
        RTCPeerConnection.prototype.setLocalDescription
      // Candidate gathering starts here, after the app has set its own configuration.
      RTCPeerConnection.prototype.setLocalDescription = function (description) {
        this.setConfiguration({ ...this.getConfiguration(), iceTransportPolicy: 'relay' })
        return setLocalDescription.call(this, description)
      }
    })
  }

  async requestExpert(): Promise<void> {
    await this.getButton('Get expert').click()
  }

  /** Accepts the explanation that precedes screen capture in AR. */
  async shareView(): Promise<void> {
    await this.getButton('Share my view').click()
  }

  async answerCall(): Promise<void> {
    await this.getButton('Answer').click()
    await expect(this.callScreen).toBeVisible()
  }

  /** For the prompt that follows a restart. */
  async rejoinCall(): Promise<void> {
    await this.trackConnections()
    await this.getButton('Rejoin').click()
  }

  async endCall(): Promise<void> {
    await this.getButton('End').click()
  }

  async selectTool(name: 'Draw' | 'Pin' | 'Freeze'): Promise<void> {
    await this.page.getByRole('radio', { name }).click()
  }

  /** `points` are normalised to `picture`. */
  async drawStroke(points: NormalizedPoint[], picture = this.video): Promise<void> {
    const box = await picture.boundingBox()
    if (!box) throw new Error('picture is not visible')
    for (const [index, { x, y }] of points.entries()) {
      await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height)
      if (index === 0) await this.page.mouse.down()
    }
    await this.page.mouse.up()
  }

  /** Returns both ends of the only stroke, normalised to the window, which a shared screen fills. */
  getStrokeEnds(): Promise<NormalizedPoint[]> {
    return this.strokes.evaluate((path: SVGPathElement) =>
      [0, path.getTotalLength()].map((length) => {
        const { x, y } = path
          .getPointAtLength(length)
          .matrixTransform(path.getScreenCTM() ?? undefined)
        return { x: x / innerWidth, y: y / innerHeight }
      })
    )
  }

  /** Returns the WebRTC statistics of `type`. Requires `trackConnections`. */
  listStats(type: RTCStatsType): Promise<Record<string, string | number>[]> {
    return this.page.evaluate(async (expectedType) => {
      const reports = await Promise.all(
        window.peerConnections.map((connection) => connection.getStats())
      )
      return reports
        .flatMap((report) => [...report.values()])
        .filter((stats) => stats.type === expectedType)
    }, type)
  }

  /** Counts decoded video frames, or received audio packets. */
  async countReceived(kind: 'audio' | 'video'): Promise<number> {
    const field = kind === 'video' ? 'framesDecoded' : 'packetsReceived'
    const streams = (await this.listStats('inbound-rtp')).filter((stats) => stats.kind === kind)
    return streams.reduce((sum, stats) => sum + Number(stats[field] ?? 0), 0)
  }

  async expectReceiving(kind: 'audio' | 'video'): Promise<void> {
    const initialCount = await this.countReceived(kind)
    await expect.poll(() => this.countReceived(kind)).toBeGreaterThan(initialCount + 3)
  }
}
