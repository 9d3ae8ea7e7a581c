import type { Job } from '@domain/jobs/types'
import type { NormalizedPoint, Point3 } from '@domain/spatial/types'

export type CallStatus = 'ringing' | 'active' | 'ended' | 'missed'

export const OPEN_CALL_STATUSES: readonly CallStatus[] = ['ringing', 'active']

/** `cancelled`: the caller left before an answer. `abandoned`: the heartbeats stopped. */
export type CallEndCause = 'hung_up' | 'cancelled' | 'abandoned' | 'timeout'

/** The roles that send audio and annotate. */
export type SpeakerRole = 'caller' | 'expert'
export type CallRole = SpeakerRole | 'viewer'

interface AnnotationIdentity {
  id: string
  authorRole: SpeakerRole
}

/** A line that starts at (`x`, `y`). Its coordinates are normalised to the video or the frame. */
export interface StrokeAnnotation extends AnnotationIdentity, NormalizedPoint {
  type: 'stroke'
  /** The points after the first, as consecutive x, y pairs. */
  coordinates: number[]
  /** The frozen frame that it was drawn on, or null for the live video. */
  frameId: string | null
}

/** A position in the tag frame. */
export interface MarkerAnnotation extends AnnotationIdentity, Point3 {
  type: 'marker'
}

export type Annotation = StrokeAnnotation | MarkerAnnotation

export interface AnnotationBatch {
  annotations: Annotation[]
  /** Annotations of this batch or an earlier one that were undone or cleared. */
  removedIds: string[]
}

type CopiedJobFields = Pick<
  Job,
  'siteId' | 'siteName' | 'procedureTitle' | 'equipmentName' | 'tagCode' | 'coverMediaKey'
>

/** The `helpCalls` document. */
export interface HelpCall extends CopiedJobFields {
  id: string
  orgId: string
  jobId: string
  /** Equals `id`. */
  roomName: string
  /** Counts writes, so that a device can discard a snapshot that is older than a response. */
  revision: number
  status: CallStatus
  endCause: CallEndCause | null
  /** The step that the caller had open when they called. */
  stepOrder: number
  stepTitle: string
  callerId: string
  callerName: string
  expertId: string | null
  expertName: string | null
  /** The managers who are listening now. */
  viewerIds: string[]
  /** Display names by user id, for every manager who has joined at any time. */
  viewerNames: Record<string, string>
  /** The caller, the expert and `viewerIds`. */
  participantIds: string[]
  /** The experts who were online when the call started. */
  onlineExpertIds: string[]
  declinedExpertIds: string[]
  startedAt: number
  answeredAt: number | null
  endedAt: number | null
  /** When the server closes the call without an answer or a heartbeat. Null once it is closed. */
  expiresAt: number | null
  /** By user id: when a viewer is removed without another heartbeat. */
  viewerExpiresAt: Record<string, number>
  /** Counts each speaker's rejoins and withdrawn answers. A change makes their peers reconnect. */
  rejoinCounts: Record<SpeakerRole, number>
  /** Append-only: it keeps annotations that were undone or cleared. */
  annotations: Annotation[]
  /** The markers in `annotations` that were undone or cleared. */
  removedMarkerIds: string[]
}

/** An entry of `RTCConfiguration.iceServers`. */
export interface IceServer {
  urls: string[]
  username?: string
  credential?: string
}

export interface CallPeer {
  /** A speaker's role, which lets the caller address the expert before one answers, or a viewer's user id. */
  id: string
  role: CallRole
}

/** The `helpCalls/{callId}/signalingMessages` document. */
export interface SignalingMessage {
  orgId: string
  /** A user id. */
  fromId: string
  /** The rules check it against the call. */
  fromRole: CallRole
  /** A `CallPeer.id`. */
  toPeerId: string
  sequenceNumber: number
  /** JSON that only the transport interprets. */
  payload: string
}
