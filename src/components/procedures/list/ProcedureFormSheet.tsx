import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import Joi from 'joi'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { FormTextField } from '@/components/core/FormTextField'
import { PickerField } from '@/components/core/PickerField'
import { RestoredDraftNotice } from '@/components/core/RestoredDraftNotice'
import { Sheet } from '@/components/core/Sheet'
import { EquipmentPickerSheet } from '@/components/equipment/EquipmentPickerSheet'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { showError } from '@/lib/feedback/toast'
import { type FormDraftState, useStoredForm } from '@/lib/forms/useStoredForm'
import { idSchema } from '@domain/common/schemas'
import { PROCEDURE_TITLE_MAX_LENGTH } from '@domain/procedures/limits'
import { procedureTitleSchema } from '@domain/procedures/schemas'
import type { Procedure } from '@domain/procedures/types'

type ProcedureFormValues = Pick<Procedure, 'title' | 'equipmentId'>

const procedureFormSchema = Joi.object<ProcedureFormValues>({
  title: procedureTitleSchema,
  equipmentId: idSchema
})

interface ProcedureFormSheetProps {
  draftId: string
  title: string
  submitLabel: string
  defaultValues: ProcedureFormValues
  /** Shown while the chosen equipment differs from the default. */
  otherEquipmentHint?: string
  /** Resolves to the id of the new draft. */
  createProcedure(values: ProcedureFormValues, draft: FormDraftState): Promise<string>
  onClose(): void
}

/** Asks for the title and the equipment of a new draft, then opens it in the editor. */
export function ProcedureFormSheet({
  draftId,
  title,
  submitLabel,
  defaultValues,
  otherEquipmentHint,
  createProcedure,
  onClose
}: ProcedureFormSheetProps): ReactNode {
  const { t } = useTranslation('procedures', { keyPrefix: 'form' })
  const { control, draft, formState, handleSubmit } = useStoredForm(
    draftId,
    procedureFormSchema,
    defaultValues
  )
  const { value: equipmentId, onChange: setEquipmentId } = useController({
    control,
    name: 'equipmentId'
  }).field
  const equipment = useEquipment(equipmentId).data
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function closeForm(): void {
    draft.removeDraft()
    onClose()
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (values: ProcedureFormValues) => createProcedure(values, draft),
    onSuccess(procedureId) {
      closeForm()
      router.push(`/procedures/${procedureId}/editor`)
    },
    onError: showError
  })
  const submitForm = handleSubmit((values) => mutate(values))

  return (
    <>
      <Sheet
        title={title}
        hasUnsavedChanges={draft.hasChanges}
        footer={
          <Button size="large" label={submitLabel} isLoading={isPending} onPress={submitForm} />
        }
        onClose={closeForm}
      >
        <RestoredDraftNotice draft={draft} />
        <FormTextField
          autoFocus
          control={control}
          name="title"
          label={t('title')}
          placeholder={t('titlePlaceholder')}
          characterLimit={PROCEDURE_TITLE_MAX_LENGTH}
        />
        <PickerField
          label={t('equipment')}
          value={equipment ? `${equipment.name} ${equipment.tagCode}` : null}
          placeholder={t('equipmentPlaceholder')}
          hint={equipmentId === defaultValues.equipmentId ? undefined : otherEquipmentHint}
          error={formState.errors.equipmentId && t('equipmentRequired')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Sheet>
      {isPickerOpen && (
        <EquipmentPickerSheet
          title={t('equipment')}
          selectedId={equipmentId}
          onSelect={({ id }) => setEquipmentId(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}
