import type { CallService } from '@/services/callService'
import type { CallTransport, JoinOptions, MediaTrack } from '@/services/callTransport'
import type { VideoSource } from '@domain/calls/channelMessages'
import { createPeer } from '@domain/calls/peers'
import type { CallPeer } from '@domain/calls/types'

const CANNED_VIDEO_TRACK: MediaTrack = { kind: 'video', enabled: true }
export const CANNED_FRAME_URI = 'data:image/jpeg;base64,/9j/2Q=='

interface FakeCallService extends CallService {
  /** What the device holds now. It is empty once everything is released. */
  openResources: Set<VideoSource | 'ringtone' | 'audioSession' | 'microphone' | 'transport'>
}

function getPeer({ userId, role }: JoinOptions): CallPeer {
  return createPeer(userId, role)
}

function reportConnection({ listener }: JoinOptions, peer: CallPeer): void {
  if (peer.role === 'caller') listener.onVideoTrack(CANNED_VIDEO_TRACK)
  listener.onConnectionState(peer, 'connected')
  listener.onChannelOpen(peer)
}

/** It connects to every member of `room` when it joins. */
function createFakeTransport(
  room: Set<JoinOptions>,
  openResources: FakeCallService['openResources']
): CallTransport {
  let member: JoinOptions | null = null

  return {
    async join(_roomName, options) {
      const remoteMembers = [...room]
      member = options
      room.add(member)
      openResources.add('transport')
      for (const remoteMember of remoteMembers) {
        reportConnection(member, getPeer(remoteMember))
        reportConnection(remoteMember, getPeer(member))
      }
    },
    connectPeer: async () => undefined,
    // Every peer receives `CANNED_VIDEO_TRACK` instead.
    publish: () => undefined,
    sendMessage(text, toPeerId) {
      for (const remoteMember of room) {
        if (!member || remoteMember === member) continue
        if (toPeerId && toPeerId !== getPeer(remoteMember).id) continue
        remoteMember.listener.onMessage(getPeer(member), text)
      }
    },
    leave() {
      if (member) room.delete(member)
      member = null
      openResources.delete('transport')
    }
  }
}

/** A call service with a canned stream, for screen tests. Devices that share `room` are connected. */
export function createFakeCallService(room = new Set<JoinOptions>()): FakeCallService {
  const openResources: FakeCallService['openResources'] = new Set()

  return {
    openResources,
    VideoView: () => null,
    createTransport: () => createFakeTransport(room, openResources),
    startRingtone() {
      openResources.add('ringtone')
      return () => void openResources.delete('ringtone')
    },
    async openMedia({ hasMicrophone }) {
      openResources.add('audioSession')
      if (hasMicrophone) openResources.add('microphone')
      return {
        microphone: hasMicrophone ? { kind: 'audio', enabled: true } : null,
        async captureVideo(source) {
          openResources.add(source)
          return {
            track: CANNED_VIDEO_TRACK,
            captureFrame: async () => CANNED_FRAME_URI,
            stopCapture: () => void openResources.delete(source)
          }
        },
        setSpeakerOn: () => undefined,
        closeMedia() {
          openResources.delete('microphone')
          openResources.delete('audioSession')
        }
      }
    }
  }
}
