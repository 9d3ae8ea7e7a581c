import { randomUUID } from 'expo-crypto'
import type Joi from 'joi'
import { useEffect, useRef, useState } from 'react'
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useWatch
} from 'react-hook-form'

import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { isDeepEqual } from '@domain/common/isDeepEqual'

import { listChangedFields, type RestoredDraft } from './FormDraftStore'
import { useValidatedForm } from './useValidatedForm'

export interface FormDraftState {
  /** Null unless the form opened with a stored draft. `RestoredDraftNotice` shows it. */
  restoredDraft: RestoredDraft<FieldValues> | null
  /** Replaces `formState.isDirty`, which does not count restored values. */
  hasChanges: boolean
  /**
   * Resolves to the id for a create request, once the draft stores it. The id stays the same until
   * `resetForm`, also after a restart, so that a resubmission is idempotent.
   */
  reserveSubmissionId(): Promise<string>
  resetForm(): void
  /** Call it after a successful submit or a confirmed discard. Later changes are not stored. */
  removeDraft(): void
}

interface StoredForm<Values extends FieldValues> extends UseFormReturn<Values> {
  draft: FormDraftState
}

/**
 * A validated form whose changes are stored under `draftId` until `removeDraft`, and restored when
 * it mounts again. A field follows `initialValues` unless the user has edited it since mounting.
 */
export function useStoredForm<Values extends FieldValues>(
  draftId: string,
  schema: Joi.ObjectSchema<Values>,
  initialValues: NoInfer<Values>
): StoredForm<Values> {
  const { formDrafts } = useSyncEngine()
  const [restoredDraft, setRestoredDraft] = useState(() =>
    formDrafts.restoreDraft(draftId, initialValues)
  )
  const defaultValues = { ...initialValues, ...restoredDraft?.values } as DefaultValues<Values>
  const form = useValidatedForm(schema, defaultValues)
  const values = useWatch({ control: form.control })
  const baseValuesRef = useRef(initialValues)
  const isRemovedRef = useRef(false)
  const submissionIdRef = useRef(restoredDraft?.submissionId ?? null)

  useEffect(() => {
    const baseValues = baseValuesRef.current
    baseValuesRef.current = initialValues
    for (const name of listChangedFields(baseValues, initialValues)) {
      const uneditedValues = [baseValues[name], restoredDraft?.values[name]]
      if (uneditedValues.some((value) => isDeepEqual(value, form.getValues()[name])))
        form.setValue(name as Path<Values>, initialValues[name])
    }
    if (isRemovedRef.current) return
    void formDrafts.saveDraft(draftId, initialValues, form.getValues(), submissionIdRef.current)
  }, [draftId, form, formDrafts, initialValues, restoredDraft, values])

  const draft: FormDraftState = {
    restoredDraft,
    hasChanges: listChangedFields(initialValues, values).length > 0,
    async reserveSubmissionId() {
      const submissionId = submissionIdRef.current ?? randomUUID()
      submissionIdRef.current = submissionId
      if (!isRemovedRef.current)
        await formDrafts.saveDraft(draftId, initialValues, form.getValues(), submissionId)
      return submissionId
    },
    resetForm() {
      submissionIdRef.current = null
      form.reset(initialValues)
      setRestoredDraft(null)
    },
    removeDraft() {
      isRemovedRef.current = true
      void formDrafts.removeDraft(draftId)
    }
  }
  return { ...form, draft }
}
