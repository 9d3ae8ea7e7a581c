/** What the queues need to know about the connection. */
export interface Connection {
  isOnline(): boolean
  /** Probes the server now, and resolves to whether it responded. */
  checkConnection(): Promise<boolean>
}
