import { waitForDuration } from '@/lib/time/waitForDuration'
import type { CallService } from '@/services/callService'
import type { CallPeer, CallTransport, JoinOptions, MediaTrack } from '@/services/callTransport'
import type { VideoSource } from '@domain/calls/channelMessages'

const CANNED_VIDEO_TRACK: MediaTrack = { kind: 'video', enabled: true }
export const CANNED_FRAME_URI = 'data:image/jpeg;base64,/9j/2Q=='

interface FakeCallService extends CallService {
  /** What the device holds now. It is empty once everything is released. */
  openResources: Set<VideoSource | 'ringtone' | 'audioSession' | 'microphone' | 'transport'>
}

function connectPeer({ listener }: JoinOptions, { localPeer: peer }: JoinOptions): void {
  if (peer.role === 'caller') listener.onVideoTrack(CANNED_VIDEO_TRACK)
  listener.onPeerState(peer, 'connected')
  listener.onChannelOpen(peer)
}

function createFakeTransport(
  room: Set<JoinOptions>,
  openResources: FakeCallService['openResources']
): CallTransport {
  let member: JoinOptions | null = null

  function openLink({ userId }: CallPeer): void {
    const remoteMember = [...room].find(({ localPeer }) => localPeer.userId === userId)
    if (!member || !remoteMember) return
    connectPeer(member, remoteMember)
    connectPeer(remoteMember, member)
  }

  return {
    async join(_roomName, options) {
      member = options
      openResources.add('transport')
      return []
    },
    async connectPeers() {
      if (!member) throw new Error('connectPeers requires a joined room')
      room.add(member)
      member.remotePeers.forEach(openLink)
    },
    async reconnectPeer(peer) {
      // The peer enters `room` only after the response to its request.
      await waitForDuration(0)
      openLink(peer)
    },
    // Every peer receives `CANNED_VIDEO_TRACK` instead.
    publish: () => undefined,
    sendMessage(text, toUserId) {
      for (const { localPeer, listener } of room) {
        if (!member || localPeer === member.localPeer) continue
        if (!toUserId || toUserId === localPeer.userId) listener.onMessage(member.localPeer, text)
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
