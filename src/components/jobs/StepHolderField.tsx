import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PickerField } from '@/components/core/PickerField'
import { AssigneePickerSheet } from '@/components/training/AssigneePickerSheet'
import type { User } from '@domain/team/types'

interface StepHolderFieldProps {
  procedureId: string
  label: string
  placeholder: string
  /** Offers `placeholder` as a choice that clears the field. */
  isOptional?: boolean
  onChange(userId: string | null): void
}

/** Chooses an operator or an expert. It starts empty. */
export function StepHolderField({
  procedureId,
  isOptional = false,
  onChange,
  ...fieldProps
}: StepHolderFieldProps): ReactNode {
  const { t } = useTranslation('jobBoard')
  const [member, setMember] = useState<User | null>(null)
  const [isChoosing, setIsChoosing] = useState(false)

  function selectMember(selectedMember: User | null): void {
    setMember(selectedMember)
    onChange(selectedMember?.id ?? null)
  }

  const clearOption = { label: fieldProps.placeholder, onPress: () => selectMember(null) }
  return (
    <>
      <PickerField
        value={member?.displayName ?? null}
        onPress={() => setIsChoosing(true)}
        {...fieldProps}
      />
      {isChoosing && (
        <AssigneePickerSheet
          title={t('manage.assignTitle')}
          procedureId={procedureId}
          selectedId={member?.id}
          clearOption={isOptional ? clearOption : undefined}
          onSelect={selectMember}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}
