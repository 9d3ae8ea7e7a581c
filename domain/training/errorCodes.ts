export type TrainingErrorCode =
  | 'training.procedure_unavailable'
  | 'training.due_date_past'
  | 'training.member_inactive'
  | 'training.already_passed'
