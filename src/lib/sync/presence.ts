import {
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  serverTimestamp,
  setDoc
} from 'firebase/firestore'

import type { User } from '@domain/team/types'

import type { HeartbeatTransport } from './ConnectionMonitor'

type PresenceOwner = Pick<User, 'id' | 'orgId'>

/** A presence document without `isAvailableForCalls` counts as available. */
export function writePresence(
  firestore: Firestore,
  { id, orgId }: PresenceOwner,
  changes: { isAvailableForCalls?: boolean } = {}
): Promise<void> {
  const presence = { ...changes, orgId, lastSeenAt: serverTimestamp() }
  return setDoc(doc(firestore, 'presence', id), presence, { merge: true })
}

export function createHeartbeatTransport(
  firestore: Firestore,
  owner: PresenceOwner
): HeartbeatTransport {
  return {
    sendHeartbeat: () => writePresence(firestore, owner),
    async resetConnection() {
      await disableNetwork(firestore)
      await enableNetwork(firestore)
    }
  }
}
