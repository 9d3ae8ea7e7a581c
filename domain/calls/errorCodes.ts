/** Why the caller's device could not carry out a request of the expert. */
export const REQUEST_FAILURE_CODES = [
  'calls.no_video',
  'calls.capture_failed',
  'calls.frame_changed',
  'calls.no_surface',
  'calls.snapshot_refused'
] as const

export type RequestFailureCode = (typeof REQUEST_FAILURE_CODES)[number]

export type CallErrorCode =
  | RequestFailureCode
  | 'calls.already_answered'
  | 'calls.already_in_call'
  | 'calls.annotation_limit_reached'
  | 'calls.audio_failed'
  | 'calls.ended'
  | 'calls.full'
  | 'calls.no_response'
  | 'calls.not_answered'
  | 'calls.not_connected'
  | 'calls.surface_pending'
