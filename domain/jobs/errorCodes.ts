export const REJECTION_REASONS = [
  'invalid_event',
  'already_taken',
  'job_not_accepted',
  'job_not_started',
  'job_paused',
  'job_done',
  'job_cancelled',
  'not_assignee',
  'not_holder',
  'role_removed',
  'unknown_step',
  'step_not_pending',
  'danger_step_pending',
  'danger_step_not_skippable',
  'evidence_required',
  'evidence_limit_reached',
  'video_too_long',
  'reading_required',
  'reading_not_expected',
  'reading_out_of_limits',
  'reason_required',
  'note_required',
  'text_too_long',
  'steps_pending',
  'steps_changed',
  'no_pending_step',
  'invalid_step_range',
  'offer_to_self',
  'offer_overlaps',
  'offer_closed',
  'not_offer_party'
] as const
export type RejectionReason = (typeof REJECTION_REASONS)[number]

export type ReadingError = 'reading_empty' | 'reading_invalid' | 'reading_ambiguous'

export type JobErrorCode = `jobs.${
  | RejectionReason
  | ReadingError
  | 'procedure_not_published'
  | 'procedure_archived'
  | 'already_created'
  | 'export_too_large'
  | 'report_too_large'
  | 'holder_not_eligible'}`
