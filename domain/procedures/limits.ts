export const PROCEDURE_TITLE_MAX_LENGTH = 80
export const STEP_TITLE_MAX_LENGTH = 80
export const STEP_BODY_MAX_LENGTH = 2000
export const STEP_MAX_COUNT = 200
export const STEP_MEDIA_MAX_COUNT = 6
export const READING_UNIT_MAX_LENGTH = 16
export const PREREQUISITE_MAX_LENGTH = 80
/** Applies to each list of `Prerequisites`. */
export const PREREQUISITE_MAX_COUNT = 30
/** Keeps a published version, with its metadata, under Firestore's 1 MiB document limit. */
export const VERSION_MAX_SIZE_KB = 900
