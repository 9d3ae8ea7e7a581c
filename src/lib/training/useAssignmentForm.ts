import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { type FieldErrors, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { useValidatedForm } from '@/lib/forms/useValidatedForm'
import { useCallable } from '@/lib/query/useCallable'
import type { User } from '@domain/team/types'
import {
  ASSIGNEE_MAX_COUNT,
  assignTrainingCallable,
  type AssignTrainingRequest,
  DEFAULT_PASS_SCORE
} from '@domain/training/callables'

type AssignmentTerms = Pick<AssignTrainingRequest, 'procedureId' | 'dueDate' | 'passScore'>

export interface AssignmentDefaults extends Partial<AssignmentTerms> {
  members?: User[]
}

interface AssignmentForm extends AssignmentTerms {
  members: User[]
  errors: FieldErrors<AssignTrainingRequest>
  isDirty: boolean
  isPending: boolean
  setProcedureId(procedureId: string): void
  setDueDate(dueDate: string): void
  setPassScore(passScore: number): void
  toggleMember(member: User): void
  submitForm(): void
}

export function useAssignmentForm(
  { members: initialMembers = [], ...initialTerms }: AssignmentDefaults,
  onAssigned: () => void
): AssignmentForm {
  const { t } = useTranslation('training', { keyPrefix: 'assign' })
  const [requestId] = useState(() => randomUUID())
  const [members, setMembers] = useState(initialMembers)
  const { control, formState, handleSubmit, setValue } = useValidatedForm(
    assignTrainingCallable.requestSchema,
    {
      requestId,
      procedureId: '',
      dueDate: '',
      passScore: DEFAULT_PASS_SCORE,
      userIds: initialMembers.map(({ id }) => id),
      ...initialTerms
    }
  )
  const [procedureId, dueDate, passScore] = useWatch({
    control,
    name: ['procedureId', 'dueDate', 'passScore']
  })
  const { mutate, isPending } = useCallable(assignTrainingCallable, {
    onSuccess(_response, { userIds }) {
      showToast({ message: t('assigned', { count: userIds.length }) })
      onAssigned()
    }
  })
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted }

  function toggleMember(member: User): void {
    const otherMembers = members.filter(({ id }) => id !== member.id)
    const nextMembers = otherMembers.length < members.length ? otherMembers : [...members, member]
    if (nextMembers.length > ASSIGNEE_MAX_COUNT) {
      showToast({ type: 'warning', message: t('tooManyPeople', { limit: ASSIGNEE_MAX_COUNT }) })
      return
    }
    const userIds = nextMembers.map(({ id }) => id)
    setMembers(nextMembers)
    setValue('userIds', userIds, changeOptions)
  }

  return {
    procedureId,
    dueDate,
    passScore,
    members,
    errors: formState.errors,
    isDirty: formState.isDirty,
    isPending,
    setProcedureId: (value) => setValue('procedureId', value, changeOptions),
    setDueDate: (value) => setValue('dueDate', value, changeOptions),
    setPassScore: (value) => setValue('passScore', value, changeOptions),
    toggleMember,
    submitForm: handleSubmit((request) => mutate(request))
  }
}
