import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FormTextField } from '@/components/core/FormTextField'
import { OnlineButton } from '@/components/core/OnlineButton'
import { RestoredDraftNotice } from '@/components/core/RestoredDraftNotice'
import { Sheet } from '@/components/core/Sheet'
import { showError } from '@/lib/feedback/toast'
import { useStoredForm } from '@/lib/forms/useStoredForm'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { useCallable } from '@/lib/query/useCallable'
import { hasErrorCode } from '@domain/common/errors'
import { saveEquipmentCallable } from '@domain/equipment/callables'
import { equipmentFormSchema } from '@domain/equipment/schemas'
import type { Equipment } from '@domain/equipment/types'

import { SiteField } from './SiteField'

interface EquipmentFormSheetProps {
  /** Omit to add equipment. */
  equipment?: Equipment
  defaultSiteId?: string
  onSaved?(equipmentId: string): void
  onClose(): void
}

export function EquipmentFormSheet({
  equipment,
  defaultSiteId = '',
  onSaved,
  onClose
}: EquipmentFormSheetProps): ReactNode {
  const { t } = useTranslation('equipment')
  const { control, draft, handleSubmit, setError, setFocus } = useStoredForm(
    `equipment/${equipment?.id ?? 'new'}`,
    equipmentFormSchema,
    {
      name: equipment?.name ?? '',
      tagCode: equipment?.tagCode ?? '',
      model: equipment?.model ?? '',
      tagLocation: equipment?.tagLocation ?? '',
      siteId: equipment?.siteId ?? defaultSiteId
    }
  )

  function closeForm(): void {
    draft.removeDraft()
    onClose()
  }

  const saveEquipment = useCallable(saveEquipmentCallable, {
    onSuccess(_response, { equipmentId }) {
      closeForm()
      onSaved?.(equipmentId)
    },
    onError(error) {
      if (!hasErrorCode(error, 'equipment.duplicate_tag_code')) return showError(error)
      setError('tagCode', { message: getErrorMessage(error) }, { shouldFocus: true })
    }
  })
  const submitForm = handleSubmit(async (fields) => {
    const equipmentId = equipment?.id ?? (await draft.reserveSubmissionId())
    saveEquipment.mutate({ equipmentId, ...fields })
  })

  return (
    <Sheet
      title={t(equipment ? 'editEquipment' : 'addEquipment')}
      hasUnsavedChanges={draft.hasChanges}
      footer={
        <OnlineButton
          label={t('equipmentForm.save')}
          isLoading={saveEquipment.isPending}
          onPress={submitForm}
        />
      }
      onClose={closeForm}
    >
      <RestoredDraftNotice draft={draft} />
      <SiteField control={control} />
      <FormTextField
        control={control}
        name="name"
        label={t('equipmentForm.name')}
        placeholder={t('equipmentForm.namePlaceholder')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('tagCode')}
      />
      <FormTextField
        control={control}
        name="tagCode"
        label={t('equipmentForm.tagCode')}
        placeholder={t('equipmentForm.tagCodePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('model')}
      />
      <FormTextField
        control={control}
        name="model"
        label={t('equipmentForm.model')}
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('tagLocation')}
      />
      <FormTextField
        control={control}
        name="tagLocation"
        label={t('equipmentForm.tagLocation')}
        placeholder={t('equipmentForm.tagLocationPlaceholder')}
        autoCapitalize="none"
        enterKeyHint="done"
      />
    </Sheet>
  )
}
