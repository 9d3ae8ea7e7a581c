import type { Keyframe, Point3 } from '@domain/spatial/types'

export const WARNING_LEVELS = ['none', 'caution', 'danger'] as const
export type WarningLevel = (typeof WARNING_LEVELS)[number]

export const EVIDENCE_REQUIREMENTS = ['none', 'photo', 'video', 'note'] as const
export type EvidenceRequirement = (typeof EVIDENCE_REQUIREMENTS)[number]

export type ProcedureStatus = 'draft' | 'published' | 'archived'

export interface ReadingRequirement {
  unit: string
  min: number | null
  max: number | null
}

/** "Before you start". */
export interface Prerequisites {
  tools: string[]
  parts: string[]
  protectiveEquipment: string[]
}

/** In display order. */
export const PREREQUISITE_CATEGORIES = ['protectiveEquipment', 'tools', 'parts'] as const

/** A step of a working draft, which may still lack its title or anchor. */
export interface Step {
  id: string
  /** Starts at 1. */
  order: number
  title: string
  body: string
  warning: WarningLevel
  /** In the tag frame. */
  anchor: Point3 | null
  /** False only while `anchor` is a suggestion that was copied from other equipment. */
  isAnchorConfirmed: boolean
  /** The close-up taken when the anchor was placed in live AR. */
  keyframe: Keyframe | null
  mediaKeys: string[]
  evidenceRequired: EvidenceRequirement
  reading: ReadingRequirement | null
}

export type StepText = Pick<Step, 'title' | 'body'>

/** The content that an author edits. `steps` is sorted by `order`. */
export interface ProcedureDraft {
  title: string
  prerequisites: Prerequisites
  steps: Step[]
}

/** The `procedures/{procedureId}/steps` document. */
export interface StepDocument extends Step {
  orgId: string
  procedureId: string
}

export interface PublishedStep extends Step {
  anchor: Point3
}

export interface Procedure {
  id: string
  orgId: string
  equipmentId: string
  authorId: string
  title: string
  prerequisites: Prerequisites
  stepCount: number
  status: ProcedureStatus
  /** The latest published version; 0 before the first publish. */
  version: number
  draftRevision: number
  /** The `draftRevision` that `version` was published from. */
  publishedDraftRevision: number | null
  /** The title and size of `version`. Absent before the first publish, as clients cannot write it. */
  publishedSummary?: { title: string; stepCount: number }
  /** Identifies the save that wrote `draftRevision`, so that its retry is recognised. */
  saveId: string
  searchPrefixes: string[]
  updatedAt: number
}

/** The immutable `procedures/{procedureId}/versions/{version}` document. */
export interface ProcedureVersion {
  orgId: string
  procedureId: string
  version: number
  equipmentId: string
  spatialMapId: string
  title: string
  prerequisites: Prerequisites
  steps: PublishedStep[]
  changeNote: string
  publishedBy: string
  publishedAt: number
}
