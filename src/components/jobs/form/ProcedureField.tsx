import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon'
import { type ReactNode, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/core/Card'
import { Icon } from '@/components/core/Icon'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { PickerField } from '@/components/core/PickerField'
import { Skeleton } from '@/components/core/Skeleton'
import { JobHeading } from '@/components/jobs/JobHeading'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import type { JobFormValues } from '@/lib/jobs/jobForm'
import type { JobSubject } from '@/lib/jobs/useJobSubject'
import type { Loadable } from '@/lib/query/loadable'

import { PublishedProcedurePickerSheet } from './PublishedProcedurePickerSheet'

interface ProcedureFieldProps {
  control: Control<JobFormValues>
  subject: Loadable<JobSubject>
}

export function ProcedureField({ control, subject }: ProcedureFieldProps): ReactNode {
  const { t } = useTranslation('jobBoard', { keyPrefix: 'form' })
  const { field, fieldState } = useController({ control, name: 'procedureId' })
  const { value: procedureId, onChange: setProcedureId } = field
  const [isChoosing, setIsChoosing] = useState(false)

  const isLoading = procedureId !== '' && subject.status === 'loading'
  const validationError = fieldState.invalid ? t('procedureRequired') : undefined

  return (
    <>
      {subject.data || isLoading ? (
        <LabeledGroup label={t('procedure')}>
          {isLoading && <Skeleton rowCount={1} />}
          {subject.data && (
            <Card className="flex-row items-center gap-2 p-3" onPress={() => setIsChoosing(true)}>
              <View className="flex-1">
                <JobHeading job={subject.data} />
              </View>
              <Icon icon={ArrowDown01Icon} size={20} color="foreground-muted" />
            </Card>
          )}
        </LabeledGroup>
      ) : (
        <PickerField
          label={t('procedure')}
          value={null}
          placeholder={t('chooseProcedure')}
          error={subject.status === 'error' ? getErrorMessage(subject.error) : validationError}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <PublishedProcedurePickerSheet
          selectedId={procedureId}
          onSelect={setProcedureId}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}
