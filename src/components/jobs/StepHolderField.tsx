import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PickerField } from '@/components/core/PickerField'
import { AssigneePickerSheet } from '@/components/training/AssigneePickerSheet'
import { createMemberChoice, type MemberChoice } from '@/lib/team/memberChoice'

interface StepHolderFieldProps {
  procedureId: string
  label: string
  placeholder: string
  /** Offers `placeholder` as a choice that clears the field. */
  isOptional?: boolean
  member: MemberChoice | null
  onChange(member: MemberChoice | null): void
}

/** Chooses an operator or an expert. */
export function StepHolderField({
  procedureId,
  isOptional = false,
  member,
  onChange,
  ...fieldProps
}: StepHolderFieldProps): ReactNode {
  const { t } = useTranslation('jobBoard')
  const [isChoosing, setIsChoosing] = useState(false)

  const clearOption = { label: fieldProps.placeholder, onPress: () => onChange(null) }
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
          onSelect={(user) => onChange(createMemberChoice(user))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}
