import { createHmac } from 'node:crypto'

import type { IceServer } from '@domain/calls/types'

/** Each heartbeat renews the credentials, so this does not limit the length of a call. */
const TURN_CREDENTIAL_LIFETIME_SEC = 30 * 60

export interface IceConfig {
  stunUrls: string[]
  /** `secret` is coturn's `static-auth-secret`. */
  turn: { urls: string[]; secret: string } | null
}

/** Signs TURN credentials in the format of coturn's `use-auth-secret` mode. */
export function createIceServers(
  { stunUrls, turn }: IceConfig,
  userId: string,
  nowMs: number
): IceServer[] {
  const stunServers = stunUrls.length > 0 ? [{ urls: stunUrls }] : []
  if (!turn) return stunServers

  const username = `${Math.floor(nowMs / 1000) + TURN_CREDENTIAL_LIFETIME_SEC}:${userId}`
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64')
  return [...stunServers, { urls: turn.urls, username, credential }]
}
