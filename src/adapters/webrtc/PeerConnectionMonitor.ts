import type { PeerConnectionState } from '@/services/callTransport'
import { type ConnectionStats, isConnectionWeak } from '@domain/calls/connectionQuality'

import type { PeerConnection } from './peerConnection'

const POLL_INTERVAL_MS = 2000

interface MonitorListener {
  onState(state: PeerConnectionState): void
  /** Called on every poll while the connection has no working route. */
  onDisconnected(): void
}

export class PeerConnectionMonitor {
  private readonly connection: PeerConnection
  private readonly listener: MonitorListener
  private readonly timer: ReturnType<typeof setInterval>
  /** Null until the connection has had a route. */
  private state: PeerConnectionState | null = null
  private isWeak = false
  private isStopped = false

  constructor(connection: PeerConnection, listener: MonitorListener) {
    this.connection = connection
    this.listener = listener
    this.timer = setInterval(() => this.pollConnection().catch(console.warn), POLL_INTERVAL_MS)
    connection.onconnectionstatechange = () => this.updateState()
  }

  stopPolling(): void {
    this.isStopped = true
    clearInterval(this.timer)
  }

  private async pollConnection(): Promise<void> {
    const { connectionState } = this.connection
    if (connectionState === 'disconnected' || connectionState === 'failed') {
      this.listener.onDisconnected()
    }
    if (connectionState === 'connected') {
      const entries: ConnectionStats[] = []
      const report = await this.connection.getStats()
      report.forEach((stats) => entries.push(stats))
      this.isWeak = isConnectionWeak(entries)
    }
    this.updateState()
  }

  private getState(): PeerConnectionState | null {
    if (this.connection.connectionState === 'connected') return this.isWeak ? 'weak' : 'connected'
    return this.state === null ? null : 'reconnecting'
  }

  private updateState(): void {
    const state = this.getState()
    if (this.isStopped || state === null || state === this.state) return
    this.state = state
    this.listener.onState(state)
  }
}
