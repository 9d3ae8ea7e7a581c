import { daysInWeek } from 'date-fns/constants'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/core/Chip'
import { ChipRow } from '@/components/core/ChipRow'
import { DateField } from '@/components/core/DateField'
import { OnlineButton } from '@/components/core/OnlineButton'
import { PickerField } from '@/components/core/PickerField'
import { RestoredDraftNotice } from '@/components/core/RestoredDraftNotice'
import { Sheet } from '@/components/core/Sheet'
import { PublishedProcedurePickerSheet } from '@/components/jobs/form/PublishedProcedurePickerSheet'
import { MemberPickerSheet } from '@/components/team/MemberPickerSheet'
import { useJobSubject } from '@/lib/jobs/useJobSubject'
import { getSiteDate } from '@/lib/time/siteDate'
import { useNowMs } from '@/lib/time/useNowMs'
import { type AssignmentDefaults, useAssignmentForm } from '@/lib/training/useAssignmentForm'

import { PassScoreField } from './PassScoreField'

const QUICK_WEEK_COUNTS = [1, 2, 4]
const MAX_NAMED_MEMBER_COUNT = 2

interface AssignTrainingSheetProps {
  defaults: AssignmentDefaults
  onClose(): void
}

export function AssignTrainingSheet({ defaults, onClose }: AssignTrainingSheetProps): ReactNode {
  const { t } = useTranslation(['training', 'jobBoard'])
  const nowMs = useNowMs()
  const form = useAssignmentForm(defaults, onClose)
  const [pickerName, setPickerName] = useState<'procedure' | 'members' | null>(null)
  const subject = useJobSubject(form.procedureId).data
  const timeZone = subject?.siteTimeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone
  const { members, errors } = form
  const membersText =
    members.length > MAX_NAMED_MEMBER_COUNT
      ? t('assign.peopleCount', { count: members.length })
      : members.map(({ displayName }) => displayName).join(', ')

  return (
    <>
      <Sheet
        title={t('assign.title')}
        hasUnsavedChanges={form.draft.hasChanges}
        footer={
          <OnlineButton
            label={t('assign.submit')}
            isLoading={form.isPending}
            onPress={form.submitForm}
          />
        }
        onClose={form.closeForm}
      >
        <RestoredDraftNotice draft={form.draft} />
        <PickerField
          label={t('jobBoard:form.procedure')}
          value={subject ? `${subject.procedureTitle} · ${subject.tagCode}` : null}
          placeholder={t('jobBoard:form.chooseProcedure')}
          error={errors.procedureId && t('assign.procedureRequired')}
          onPress={() => setPickerName('procedure')}
        />
        <PickerField
          label={t('assign.people')}
          value={membersText || null}
          placeholder={t('assign.choosePeople')}
          hint={t('assign.peopleHint')}
          error={errors.members && t('assign.peopleRequired')}
          onPress={() => setPickerName('members')}
        />
        <View className="gap-1">
          <DateField
            label={t('assign.dueDate')}
            date={form.dueDate || null}
            today={getSiteDate(nowMs, timeZone)}
            error={errors.dueDate && t('assign.dueDateRequired')}
            onChange={form.setDueDate}
          />
          <ChipRow>
            {QUICK_WEEK_COUNTS.map((count) => {
              const date = getSiteDate(nowMs, timeZone, count * daysInWeek)
              return (
                <Chip
                  key={count}
                  label={t('assign.inWeeks', { count })}
                  isSelected={date === form.dueDate}
                  onPress={() => form.setDueDate(date)}
                />
              )
            })}
          </ChipRow>
        </View>
        <PassScoreField passScore={form.passScore} onChange={form.setPassScore} />
      </Sheet>
      {pickerName === 'procedure' && (
        <PublishedProcedurePickerSheet
          selectedId={form.procedureId}
          onSelect={form.setProcedureId}
          onClose={() => setPickerName(null)}
        />
      )}
      {pickerName === 'members' && (
        <MemberPickerSheet
          title={t('assign.choosePeople')}
          selectedIds={members.map(({ id }) => id)}
          onSelect={form.toggleMember}
          onClose={() => setPickerName(null)}
        />
      )}
    </>
  )
}
