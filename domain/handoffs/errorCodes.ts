export type HandoffErrorCode =
  | 'handoffs.expired'
  | 'handoffs.withdrawn'
  | 'handoffs.job_changed'
  | 'handoffs.already_accepted'
  | 'handoffs.already_declined'
