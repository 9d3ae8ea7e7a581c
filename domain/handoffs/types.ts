import type { Step } from '@domain/procedures/types'

/** Step orders, both inclusive. */
export interface StepRange {
  fromOrder: number
  toOrder: number
}

/** The terms of a hand-off, as the job state and the log hold them. */
export interface HandoffOffer extends StepRange {
  id: string
  fromId: string
  toId: string
  expiresAt: number
}

export type HandoffStatus = 'offered' | 'accepted' | 'declined' | 'expired'

/** `job_changed`: the offered steps were finished or reassigned, or the job was cancelled. */
export type HandoffExpiryCause = 'timeout' | 'withdrawn' | 'job_changed'

export interface HandoffStep {
  order: number
  title: string
  warning: Step['warning']
  holderName: string | null
  doneByName: string | null
  /** Null while the step is pending. */
  doneAt: number | null
}

/** The `handoffs` document. Its step lists follow the job for as long as it is `offered`. */
export interface Handoff extends HandoffOffer {
  orgId: string
  jobId: string
  /** `[fromId, toId]`, so that one query lists a user's sent and received offers. */
  partyIds: string[]
  fromName: string
  toName: string
  /** May be empty. */
  note: string
  procedureTitle: string
  equipmentName: string
  tagCode: string
  coverMediaKey: string | null
  siteName: string
  siteTimeZone: string
  offeredSteps: HandoffStep[]
  doneDangerSteps: HandoffStep[]
  /** Danger steps before `fromOrder` that are still pending. */
  pendingDangerSteps: HandoffStep[]
  status: HandoffStatus
  expiryCause: HandoffExpiryCause | null
  createdAt: number
  withdrawnAt: number | null
  /** When `status` stopped being `offered`. */
  closedAt: number | null
}
