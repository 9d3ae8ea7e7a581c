export type TeamErrorCode =
  | 'team.already_in_organisation'
  | 'team.already_member'
  | 'team.invalid_invite_code'
  | 'team.invite_email_mismatch'
  | 'team.invite_expired'
  | 'team.last_admin'
  | 'team.member_deactivated'
  | 'team.too_many_attempts'
