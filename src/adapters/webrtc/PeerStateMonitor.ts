import type { PeerState } from '@/services/callTransport'
import { type ConnectionStats, isConnectionWeak } from '@domain/calls/connectionQuality'

import type { PeerConnection } from './peerConnection'

const POLL_INTERVAL_MS = 2000
export const CONNECT_TIMEOUT_MS = 20_000
export const RECONNECT_TIMEOUT_MS = 45_000

interface MonitorListener {
  onState(state: PeerState): void
  /** Called on every poll while the connection has no working route. */
  onDisconnected(): void
}

export class PeerStateMonitor {
  private readonly connection: PeerConnection
  private readonly listener: MonitorListener
  private readonly timer: ReturnType<typeof setInterval>
  private state: PeerState = 'connecting'
  /** Null while connected. */
  private disconnectedAt: number | null = Date.now()
  private hasConnected = false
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

  private getState(): PeerState {
    if (this.disconnectedAt === null) return this.isWeak ? 'weak' : 'connected'
    const elapsedMs = Date.now() - this.disconnectedAt
    if (this.hasConnected) return elapsedMs < RECONNECT_TIMEOUT_MS ? 'reconnecting' : 'lost'
    return elapsedMs < CONNECT_TIMEOUT_MS ? 'connecting' : 'unreachable'
  }

  private updateState(): void {
    const isConnected = this.connection.connectionState === 'connected'
    this.hasConnected ||= isConnected
    this.disconnectedAt = isConnected ? null : (this.disconnectedAt ?? Date.now())

    const state = this.getState()
    if (this.isStopped || state === this.state) return
    this.state = state
    this.listener.onState(state)
  }
}
