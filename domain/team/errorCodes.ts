export type TeamErrorCode = 'team.invalid_invite_code'
