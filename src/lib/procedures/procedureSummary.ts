import { hasUnsyncedChanges, type LocalDraft } from '@/lib/procedures/drafts/localDraft'
import type { Procedure } from '@domain/procedures/types'

/** What lists and headers show of a procedure, including this device's unsent edits. */
export interface ProcedureSummary extends Pick<
  Procedure,
  'id' | 'equipmentId' | 'authorId' | 'title' | 'stepCount' | 'status' | 'version' | 'updatedAt'
> {
  /** The working draft differs from the latest published version. False before the first publish. */
  hasUnpublishedChanges: boolean
  isUnsent: boolean
}

function getDraftFields({
  draft,
  updatedAt
}: LocalDraft): Pick<ProcedureSummary, 'title' | 'stepCount' | 'updatedAt'> {
  return { title: draft.title, stepCount: draft.steps.length, updatedAt }
}

export function summarizeProcedure(
  procedure: Procedure,
  localDraft?: LocalDraft
): ProcedureSummary {
  const isUnsent = localDraft !== undefined && hasUnsyncedChanges(localDraft)
  const isEdited = isUnsent || procedure.draftRevision !== procedure.publishedDraftRevision
  return {
    ...procedure,
    ...(isUnsent && getDraftFields(localDraft)),
    hasUnpublishedChanges: procedure.version > 0 && isEdited,
    isUnsent
  }
}

/** Describes the latest published version, whatever the working draft contains. */
export function summarizePublishedVersion(procedure: Procedure): ProcedureSummary {
  return { ...summarizeProcedure(procedure), ...procedure.publishedSummary }
}

/** For a draft that has no server document yet. */
export function summarizeLocalDraft(localDraft: LocalDraft, authorId: string): ProcedureSummary {
  return {
    ...getDraftFields(localDraft),
    id: localDraft.procedureId,
    equipmentId: localDraft.equipmentId,
    authorId,
    status: 'draft',
    version: 0,
    hasUnpublishedChanges: false,
    isUnsent: true
  }
}
