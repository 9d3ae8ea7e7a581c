import { rejectAfterTimeout } from '@/lib/time/rejectAfterTimeout'
import { selectIsOnline, useConnectionStore } from '@/state/connectionStore'
import { hasErrorCode } from '@domain/common/errors'

import type { Connection } from './connection'

// An unresponsive connection is noticed within the interval plus the timeout.
export const HEARTBEAT_INTERVAL_MS = 30_000
export const HEARTBEAT_TIMEOUT_MS = 12_000

export interface HeartbeatTransport {
  /** Settles when the server answers, however long that takes. */
  sendHeartbeat(): Promise<void>
  /** Replaces the connection, which skips the SDK's reconnection backoff. */
  resetConnection(): Promise<void>
}

/** Keeps `isServerResponding` current, because Firestore does not notice a silent connection. */
export class ConnectionMonitor implements Connection {
  private readonly transport: HeartbeatTransport
  private pendingHeartbeat: Promise<void> | null = null
  private timer: ReturnType<typeof setTimeout> | undefined
  private isRunning = false

  constructor(transport: HeartbeatTransport) {
    this.transport = transport
  }

  isOnline(): boolean {
    return selectIsOnline(useConnectionStore.getState())
  }

  /** Sends a heartbeat now and then periodically. */
  startMonitoring(): void {
    this.isRunning = true
    void this.checkConnection()
  }

  stopMonitoring(): void {
    this.isRunning = false
    clearTimeout(this.timer)
  }

  async resetConnection(): Promise<void> {
    // The check schedules the next attempt, so it must also run after a failure.
    await this.transport.resetConnection().catch(console.warn)
    await this.checkConnection()
  }

  async checkConnection(): Promise<boolean> {
    if (!this.isRunning || !useConnectionStore.getState().hasNetwork) return false
    const isServerResponding = await this.waitForHeartbeat()
    if (!this.isRunning) return false

    useConnectionStore.setState({ isServerResponding })
    clearTimeout(this.timer)
    this.timer = isServerResponding
      ? setTimeout(() => void this.checkConnection(), HEARTBEAT_INTERVAL_MS)
      : setTimeout(() => void this.resetConnection(), 0)
    return isServerResponding
  }

  private async waitForHeartbeat(): Promise<boolean> {
    // Firestore queues unsent writes, so an unanswered heartbeat is awaited again, not repeated.
    this.pendingHeartbeat ??= this.transport.sendHeartbeat().finally(() => {
      this.pendingHeartbeat = null
    })
    try {
      await rejectAfterTimeout(this.pendingHeartbeat, HEARTBEAT_TIMEOUT_MS)
      return true
    } catch (error) {
      // A refusal is also a response.
      return !hasErrorCode(error, 'common.unreachable')
    }
  }
}
