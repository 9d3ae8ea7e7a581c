import type { Role } from '@domain/team/types'

export const PUSH_PLATFORMS = ['ios', 'android'] as const
export type PushPlatform = (typeof PUSH_PLATFORMS)[number]

export interface PushDevice {
  /** The device's APNs or FCM token. */
  token: string
  platform: PushPlatform
}

export type PushKind =
  | 'handoff_offered'
  | 'handoff_accepted'
  | 'handoff_declined'
  | 'handoff_withdrawn'
  | 'handoff_expired'
  | 'handoff_ended'
  | 'job_assigned'
  | 'job_urgent'
  | 'job_cancelled'
  | 'steps_assigned'
  | 'steps_removed'
  | 'problem_reported'
  | 'work_not_applied'
  | 'message_posted'
  | 'photo_posted'
  | 'question_posted'
  | 'call_ringing'
  | 'call_missed'

export const PUSH_SCREENS = ['inbox', 'job', 'job_history'] as const

/** What the app opens when the notification is tapped. */
export interface PushTarget {
  screen: (typeof PUSH_SCREENS)[number]
  jobId: string
}

/** The `data` of a notification. FCM allows only flat string values. */
export interface PushData extends PushTarget {
  kind: PushKind
  /** Lets a shared device ignore a notification for its previous user. */
  recipientId: string
}

/** Values interpolated into the title and the body. */
export interface PushParams {
  actorName: string
  jobLabel: string
  /** The start of a message, or the step title of a call. */
  previewText?: string
}

/** A notification before it is addressed to one user and translated. */
export interface PushNotification {
  kind: PushKind
  params: PushParams
  target: PushTarget
  /** Active job readers who are in `userIds` or have `role`, except `excludedUserId`. */
  audience: { userIds: string[]; role: Role | null; excludedUserId: string | null }
}

export interface PushMessage {
  title: string
  body: string
  data: PushData
}

/** The `notifications/{userId}` document, which the open app shows as a banner. */
export interface LatestNotification extends PushMessage {
  orgId: string
  /** Distinguishes consecutive notifications with the same text. */
  deliveryId: string
}
