import Joi from 'joi'

import { DraftRecords } from '@/lib/sync/DraftRecords'
import { MAX_STORED_TEXT_LENGTH, type RecordFormat, type UserStorage } from '@/lib/sync/UserStorage'
import { isDeepEqual } from '@domain/common/isDeepEqual'

type FormValues = Record<string, unknown>

interface FieldChange {
  name: string
  /** The field's initial value when the user changed it. */
  baseValue: unknown
  value: unknown
}

interface FormDraft {
  savedAt: number
  changes: FieldChange[]
  /** The client-generated id of a create request that was sent and not confirmed. */
  submissionId: string | null
}

export interface RestoredDraft<Values> extends Pick<FormDraft, 'savedAt' | 'submissionId'> {
  values: Partial<Values>
  /** True if a change is omitted from `values`, because its field has another initial value now. */
  hasConflicts: boolean
}

/** @storedFormat */
export const FORM_DRAFT_FORMAT: RecordFormat<FormDraft> = {
  name: 'formDrafts',
  version: 1,
  schema: Joi.object({
    savedAt: Joi.number(),
    changes: Joi.array().items({ name: Joi.string(), baseValue: Joi.any(), value: Joi.any() }),
    submissionId: Joi.string().allow(null)
  })
}

export function listChangedFields(baseValues: FormValues, values: FormValues): string[] {
  return Object.keys(baseValues).filter((name) => !isDeepEqual(baseValues[name], values[name]))
}

function truncateText(value: unknown): unknown {
  return typeof value === 'string' ? value.slice(0, MAX_STORED_TEXT_LENGTH) : value
}

/** One user's unsubmitted forms and dictations. A draft holds only the fields that were changed. */
export class FormDraftStore {
  private readonly records: DraftRecords<FormDraft>

  constructor(storage: UserStorage) {
    this.records = new DraftRecords(storage.openStore(FORM_DRAFT_FORMAT))
  }

  loadDrafts(): Promise<void> {
    return this.records.loadDrafts()
  }

  restoreDraft<Values extends FormValues>(
    draftId: string,
    initialValues: Values
  ): RestoredDraft<Values> | null {
    const draft = this.records.findDraft(draftId)
    if (!draft) return null
    const changes = draft.changes.filter(({ name, baseValue }) =>
      isDeepEqual(baseValue, initialValues[name])
    )
    return {
      savedAt: draft.savedAt,
      submissionId: changes.length > 0 ? draft.submissionId : null,
      values: Object.fromEntries(
        changes.map(({ name, value }) => [name, value])
      ) as Partial<Values>,
      hasConflicts: changes.length < draft.changes.length
    }
  }

  /** Writes nothing if the stored draft is the same, so `savedAt` is the last edit. */
  async saveDraft(
    draftId: string,
    initialValues: FormValues,
    values: FormValues,
    submissionId: string | null = null
  ): Promise<void> {
    const changes = listChangedFields(initialValues, values).map((name) => ({
      name,
      baseValue: initialValues[name],
      value: truncateText(values[name])
    }))
    const draft = this.records.findDraft(draftId)
    if (changes.length === 0) return draft ? this.removeDraft(draftId) : undefined
    if (draft?.submissionId === submissionId && isDeepEqual(changes, draft.changes)) return
    await this.records.saveDraft(draftId, { savedAt: Date.now(), changes, submissionId })
  }

  removeDraft(draftId: string): Promise<void> {
    return this.records.removeDraft(draftId)
  }
}
