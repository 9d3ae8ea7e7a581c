const REFERENCE_DIGIT_COUNT = 8

/** A short code, such as `J-3F9A21C0`, that ties a job's record to its report and its CSV row. */
export function getJobReference(jobId: string): string {
  return `J-${jobId.slice(0, REFERENCE_DIGIT_COUNT).toUpperCase()}`
}
