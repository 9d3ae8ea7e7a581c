import Joi from 'joi'

import type { RecordFormat } from '@/lib/sync/UserStorage'
import { isDeepEqual } from '@domain/common/isDeepEqual'
import { diffDrafts } from '@domain/procedures/diffDrafts'
import {
  EVIDENCE_REQUIREMENTS,
  type Procedure,
  type ProcedureDraft,
  WARNING_LEVELS
} from '@domain/procedures/types'

import {
  type EditorInput,
  editorInputSchema,
  EMPTY_EDITOR_INPUT,
  selectStorableInput
} from './editorInput'

/** The device's copy of a working draft, with what a sync has to send. */
export interface LocalDraft {
  procedureId: string
  equipmentId: string
  draft: ProcedureDraft
  input: EditorInput
  /** When `draft` was last edited or downloaded on this device. */
  updatedAt: number
  /** The server's `draftRevision` that `draft` derives from; 0 until the first save is acknowledged. */
  baseRevision: number
  /** Identifies the current content while it is unsynced; null once the server has it. */
  saveId: string | null
  /** Saves that were sent without an acknowledgement, so the server may have any of them. */
  unacknowledgedSaveIds: string[]
  /** Steps that were added, edited or deleted since `baseRevision`. */
  dirtyStepIds: string[]
}

export type DraftEdit = Pick<LocalDraft, 'draft' | 'input'>

const textSchema = Joi.string().allow('')
const textListSchema = Joi.array().items(textSchema.optional())
const nullableObjectSchema = Joi.object().allow(null)

const storedStepSchema = Joi.object({
  id: Joi.string(),
  order: Joi.number(),
  title: textSchema,
  body: textSchema,
  warning: Joi.valid(...WARNING_LEVELS),
  anchor: nullableObjectSchema,
  isAnchorConfirmed: Joi.boolean(),
  keyframe: nullableObjectSchema,
  mediaKeys: textListSchema,
  evidenceRequired: Joi.valid(...EVIDENCE_REQUIREMENTS),
  reading: nullableObjectSchema
})

export const LOCAL_DRAFT_FORMAT: RecordFormat<LocalDraft> = {
  name: 'drafts',
  version: 1,
  schema: Joi.object({
    procedureId: Joi.string(),
    equipmentId: Joi.string(),
    draft: Joi.object({
      title: textSchema,
      prerequisites: Joi.object({
        tools: textListSchema,
        parts: textListSchema,
        protectiveEquipment: textListSchema
      }),
      steps: Joi.array().items(storedStepSchema.optional())
    }),
    input: editorInputSchema,
    updatedAt: Joi.number(),
    baseRevision: Joi.number().integer(),
    saveId: Joi.string().allow(null),
    unacknowledgedSaveIds: textListSchema,
    dirtyStepIds: textListSchema
  })
}

export function hasUnsyncedChanges(localDraft: LocalDraft): boolean {
  return localDraft.saveId !== null
}

/** True until the server acknowledges the first save. */
export function isLocalOnly(localDraft: LocalDraft): boolean {
  return localDraft.baseRevision === 0
}

export function hasUnpublishedChanges(localDraft: LocalDraft, procedure: Procedure): boolean {
  return (
    hasUnsyncedChanges(localDraft) || localDraft.baseRevision !== procedure.publishedDraftRevision
  )
}

export function createLocalDraft(
  fields: Pick<LocalDraft, 'procedureId' | 'equipmentId' | 'draft' | 'baseRevision' | 'saveId'>,
  input = EMPTY_EDITOR_INPUT
): LocalDraft {
  const dirtyStepIds = fields.saveId === null ? [] : fields.draft.steps.map((step) => step.id)
  return { ...fields, input, updatedAt: Date.now(), unacknowledgedSaveIds: [], dirtyStepIds }
}

function listDirtyStepIds(baseDraft: ProcedureDraft, draft: ProcedureDraft): string[] {
  const { changedSteps, deletedStepIds } = diffDrafts(baseDraft, draft)
  return [...changedSteps.map((step) => step.id), ...deletedStepIds]
}

/** An edit of only `input` leaves nothing to sync. */
export function applyEdit(localDraft: LocalDraft, edit: DraftEdit, saveId: string): LocalDraft {
  const { draft } = edit
  const input = selectStorableInput(edit.input, draft.steps)
  if (isDeepEqual(localDraft.draft, draft)) return { ...localDraft, input }
  const editedStepIds = listDirtyStepIds(localDraft.draft, draft)
  const dirtyStepIds = [...new Set([...localDraft.dirtyStepIds, ...editedStepIds])]
  return { ...localDraft, draft, input, saveId, dirtyStepIds, updatedAt: Date.now() }
}

/** Rebases `localDraft` on `sentDraft`. Edits made while the save was in flight stay unsynced. */
export function applyAcknowledgement(
  localDraft: LocalDraft,
  sentDraft: LocalDraft,
  draftRevision: number
): LocalDraft {
  return {
    ...localDraft,
    baseRevision: draftRevision,
    saveId: localDraft.saveId === sentDraft.saveId ? null : localDraft.saveId,
    unacknowledgedSaveIds: [],
    dirtyStepIds: listDirtyStepIds(sentDraft.draft, localDraft.draft)
  }
}

export function sortByRecency(localDrafts: LocalDraft[]): LocalDraft[] {
  return [...localDrafts].sort((first, second) => second.updatedAt - first.updatedAt)
}
