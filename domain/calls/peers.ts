import type { CallPeer, CallRole, SpeakerRole } from './types'

interface SpeakerPeer extends CallPeer {
  id: SpeakerRole
  role: SpeakerRole
}

const CALLER_PEER: SpeakerPeer = { id: 'caller', role: 'caller' }
export const EXPERT_PEER: SpeakerPeer = { id: 'expert', role: 'expert' }

/** The peers to which each role makes offers. No pair appears twice, so two offers never cross. */
export const ANSWERING_PEERS: Record<CallRole, SpeakerPeer[]> = {
  caller: [EXPERT_PEER],
  expert: [],
  viewer: [CALLER_PEER, EXPERT_PEER]
}

export function createPeer(userId: string, role: CallRole): CallPeer {
  return { id: role === 'viewer' ? userId : role, role }
}
