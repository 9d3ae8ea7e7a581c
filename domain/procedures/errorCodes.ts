export type ProcedureErrorCode = 'procedures.not_published'
