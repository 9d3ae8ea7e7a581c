export type JobErrorCode = 'jobs.already_taken'
