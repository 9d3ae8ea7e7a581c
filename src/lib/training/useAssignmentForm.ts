import Joi from 'joi'
import { type FieldErrors, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { type FormDraftState, useStoredForm } from '@/lib/forms/useStoredForm'
import { useCallable } from '@/lib/query/useCallable'
import { createMemberChoice, type MemberChoice, memberChoiceSchema } from '@/lib/team/memberChoice'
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

interface AssignmentFormValues extends AssignmentTerms {
  members: MemberChoice[]
}

const { requestSchema } = assignTrainingCallable
const assignmentFormSchema = Joi.object<AssignmentFormValues>({
  procedureId: requestSchema.extract('procedureId'),
  dueDate: requestSchema.extract('dueDate'),
  passScore: requestSchema.extract('passScore'),
  members: Joi.array().items(memberChoiceSchema.optional()).min(1)
})

interface AssignmentForm extends AssignmentFormValues {
  errors: FieldErrors<AssignmentFormValues>
  draft: FormDraftState
  isPending: boolean
  setProcedureId(procedureId: string): void
  setDueDate(dueDate: string): void
  setPassScore(passScore: number): void
  toggleMember(member: User): void
  submitForm(): void
  closeForm(): void
}

export function useAssignmentForm(
  { members: initialMembers = [], ...initialTerms }: AssignmentDefaults,
  onClose: () => void
): AssignmentForm {
  const { t } = useTranslation('training', { keyPrefix: 'assign' })
  const draftId = [
    'assignment',
    initialTerms.procedureId,
    ...initialMembers.map(({ id }) => id)
  ].join('/')
  const { control, draft, formState, handleSubmit, setValue } = useStoredForm(
    draftId,
    assignmentFormSchema,
    {
      procedureId: '',
      dueDate: '',
      passScore: DEFAULT_PASS_SCORE,
      members: initialMembers.map(createMemberChoice),
      ...initialTerms
    }
  )
  const [procedureId, dueDate, passScore, members] = useWatch({
    control,
    name: ['procedureId', 'dueDate', 'passScore', 'members']
  })

  function closeForm(): void {
    draft.removeDraft()
    onClose()
  }

  const { mutate, isPending } = useCallable(assignTrainingCallable, {
    onSuccess(_response, { userIds }) {
      showToast({ message: t('assigned', { count: userIds.length }) })
      closeForm()
    }
  })
  const changeOptions = { shouldValidate: formState.isSubmitted }

  function toggleMember(member: User): void {
    const otherMembers = members.filter(({ id }) => id !== member.id)
    const nextMembers =
      otherMembers.length < members.length ? otherMembers : [...members, createMemberChoice(member)]
    if (nextMembers.length > ASSIGNEE_MAX_COUNT) {
      showToast({ type: 'warning', message: t('tooManyPeople', { limit: ASSIGNEE_MAX_COUNT }) })
      return
    }
    setValue('members', nextMembers, changeOptions)
  }

  async function sendRequest({
    members: chosenMembers,
    ...terms
  }: AssignmentFormValues): Promise<void> {
    const requestId = await draft.reserveSubmissionId()
    mutate({ ...terms, requestId, userIds: chosenMembers.map(({ id }) => id) })
  }

  return {
    procedureId,
    dueDate,
    passScore,
    members,
    errors: formState.errors,
    draft,
    isPending,
    setProcedureId: (value) => setValue('procedureId', value, changeOptions),
    setDueDate: (value) => setValue('dueDate', value, changeOptions),
    setPassScore: (value) => setValue('passScore', value, changeOptions),
    toggleMember,
    submitForm: handleSubmit(sendRequest),
    closeForm
  }
}
