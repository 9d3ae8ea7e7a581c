import type { CallTransport } from '@/services/callTransport'
import { type ChannelMessage, parseChannelMessage } from '@domain/calls/channelMessages'
import { applyChannelMessage } from '@domain/calls/sharedState'
import type { CallPeer, CallRole } from '@domain/calls/types'

import type { CallStore } from './callStore'

interface CallChannelOptions {
  store: CallStore
  transport: CallTransport
  role: CallRole
  /** Called for this device's messages and for its peers', after each one is applied. */
  onMessage(message: ChannelMessage): void
}

/** Synchronises the store's `shared` state with the other participants. */
export class CallChannel {
  private readonly options: CallChannelOptions

  constructor(options: CallChannelOptions) {
    this.options = options
  }

  sendMessage(message: ChannelMessage): void {
    this.options.transport.sendMessage(JSON.stringify(message))
    this.applyMessage(message, this.options.role)
  }

  receiveMessage(peer: CallPeer, text: string): void {
    try {
      this.applyMessage(parseChannelMessage(text, peer.role), peer.role)
    } catch (error) {
      console.warn(`A channel message from peer ${peer.id} was discarded`, error)
    }
  }

  /** Sends a peer that has just connected the state that this device owns. */
  syncPeer(peer: CallPeer): void {
    const { store, transport, role } = this.options
    if (role === 'viewer') return
    const { shared } = store.getState()
    const message: ChannelMessage =
      role === 'caller'
        ? { type: 'stateSynced', state: shared }
        : { type: 'muteChanged', isMuted: shared.isMuted.expert }
    transport.sendMessage(JSON.stringify(message), peer.id)
  }

  private applyMessage(message: ChannelMessage, senderRole: CallRole): void {
    const { store, onMessage } = this.options
    store.setState(({ shared }) => ({ shared: applyChannelMessage(shared, message, senderRole) }))
    onMessage(message)
  }
}
