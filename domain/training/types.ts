export interface TrainingAssignment {
  id: string
  orgId: string
  userId: string
  userName: string
  procedureId: string
  procedureTitle: string
  equipmentName: string
  tagCode: string
  coverMediaKey: string | null
  siteId: string
  siteTimeZone: string
  /** The last day to pass, as `YYYY-MM-DD` in `siteTimeZone`. */
  dueDate: string
  passScore: number
  status: 'open' | 'passed'
  /** The highest score of the finished runs for this assignment. */
  bestScore: number | null
  passedAt: number | null
  /** For a refresher, the passed assignment that it follows. */
  previousId: string | null
  /** True for exactly one assignment of each user and procedure. */
  isLatest: boolean
  /** The request that last set `dueDate` and `passScore`, so that its retry is recognised. */
  requestId: string
  assignedByName: string
  assignedAt: number
}

/** Immutable. Its owner writes it when a run ends, whether or not it was finished. */
export interface TrainingRun {
  id: string
  orgId: string
  userId: string
  procedureId: string
  procedureVersion: number
  /** The assignment that the device showed when the run started; null for practice. */
  assignmentId: string | null
  score: number
  wrongTapCount: number
  hintCount: number
  completedStepCount: number
  /** Only a finished run can pass or be a best score. */
  isFinished: boolean
  durationSec: number
  completedAt: number
}
